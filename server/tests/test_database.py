import sqlite3
from contextlib import closing

import pytest
from sqlalchemy import text

from evenday.database import begin_write, db


@pytest.mark.parametrize(
    ("pragma", "expected"),
    [("journal_mode", "wal"), ("busy_timeout", 15_000), ("foreign_keys", 1), ("synchronous", 2)],
)
def test_default_database_is_sqlite_with_durable_concurrent_writes(build_app, pragma, expected):
    with build_app(database_url=None).app_context():
        assert db.session.scalar(text(f"PRAGMA {pragma}")) == expected


def test_write_transaction_excludes_other_writers_before_its_first_write(build_app):
    with (
        build_app(database_url=None).app_context(),
        begin_write(),
        closing(sqlite3.connect(db.engine.url.database, timeout=0)) as other_connection,
        pytest.raises(sqlite3.OperationalError, match="database is locked"),
    ):
        other_connection.execute("BEGIN IMMEDIATE")
