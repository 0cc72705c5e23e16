import pytest
from sqlalchemy import text

from evenday.database import db


@pytest.mark.parametrize(
    ("pragma", "expected"),
    [("journal_mode", "wal"), ("busy_timeout", 15_000), ("foreign_keys", 1), ("synchronous", 2)],
)
def test_default_database_is_sqlite_with_durable_concurrent_writes(build_app, pragma, expected):
    with build_app(database_url=None).app_context():
        assert db.session.scalar(text(f"PRAGMA {pragma}")) == expected
