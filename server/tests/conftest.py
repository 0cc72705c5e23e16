"""Each test gets an empty database: on PostgreSQL if TEST_DATABASE_URL is set, else on SQLite."""

import os
from contextlib import ExitStack
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import create_engine
from sqlalchemy.schema import CreateSchema, DropSchema

from evenday import create_app
from evenday.config import Settings
from evenday.database import db
from evenday.extensions import mail
from tests.support.api import EMAIL, Device, read_code, request_code, verify_code
from tests.support.processes import run_server


@pytest.fixture(autouse=True)
def _clear_settings_environment(monkeypatch):
    for name in list(os.environ):
        if name.startswith("EVENDAY_"):
            monkeypatch.delenv(name)


@pytest.fixture
def database_url(tmp_path):
    if "TEST_DATABASE_URL" not in os.environ:
        yield f"sqlite:///{tmp_path}/evenday.db"
        return
    engine = create_engine(os.environ["TEST_DATABASE_URL"], isolation_level="AUTOCOMMIT")
    schema_name = f"test_{uuid4().hex}"
    with engine.connect() as connection:
        connection.execute(CreateSchema(schema_name))
        url = engine.url.update_query_dict({"options": f"-csearch_path={schema_name}"})
        yield url.render_as_string(hide_password=False)
        connection.execute(DropSchema(schema_name, cascade=True))
    engine.dispose()


@pytest.fixture
def build_app(tmp_path, database_url):
    """Return a factory of applications on this test's database. Its arguments are settings."""
    apps = []

    def create_test_app(*, create_tables=True, **overrides):
        defaults = {"env": "development", "data_directory": tmp_path, "database_url": database_url}
        app = create_app(Settings(**defaults | overrides))
        # Mail is only recorded, unless the test names the port of its own SMTP server.
        app.config["MAIL_SUPPRESS_SEND"] = "mail_port" not in overrides
        mail.init_app(app)
        if create_tables:
            with app.app_context():
                db.create_all()
        apps.append(app)
        return app

    yield create_test_app
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(build_app):
    return build_app()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def outbox():
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def sign_in(client, outbox):
    def sign_in_with_code(email=EMAIL):
        request_code(client, email)
        return Device(client, verify_code(client, read_code(outbox[-1].body), email).json)

    return sign_in_with_code


@pytest.fixture
def device(sign_in):
    return sign_in()


@pytest.fixture
def process_settings(app, tmp_path, database_url):
    """Return the settings with which a subprocess shares the database and secret key of `app`."""
    return {"data_directory": tmp_path, "database_url": database_url}


@pytest.fixture
def start_server(process_settings):
    """Return a function that starts gunicorn on this test's database, with extra settings."""
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(run_server(process_settings | overrides))


@pytest.fixture
def clock(time_machine):
    """Freeze the time at 2025-03-01T12:00Z. `clock.shift(timedelta)` moves it."""
    time_machine.move_to(datetime(2025, 3, 1, 12, tzinfo=UTC), tick=False)
    return time_machine
