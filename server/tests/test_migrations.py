import json
from pathlib import Path

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from evenday.database import Base, db

# The rows of a database at the first revision, and the API responses that they must produce.
FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


@pytest.fixture
def app(build_app):
    return build_app(create_tables=False)


def test_migrations_produce_the_schema_of_the_models(app):
    with app.app_context():
        flask_migrate.upgrade()
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(app):
    with app.app_context():
        flask_migrate.upgrade()
        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_data_of_the_first_revision_is_served_after_every_migration(app, sign_in):
    with app.app_context():
        flask_migrate.upgrade(revision="0001")
        with db.engine.begin() as connection:
            for statement in (FIXTURE_DIRECTORY / "revision_0001.sql").read_text().split(";\n\n"):
                connection.exec_driver_sql(statement)
        flask_migrate.upgrade()

    device = sign_in()

    expected = json.loads((FIXTURE_DIRECTORY / "revision_0001.json").read_text())
    assert {"account": device.get_account().json, "sync": device.pull_records()} == expected
