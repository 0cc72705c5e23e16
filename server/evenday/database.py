"""The SQLAlchemy extension, shared column types and write transactions."""

import sqlite3
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, nullcontext
from datetime import UTC, datetime
from threading import Lock
from typing import Annotated
from uuid import uuid4

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, DateTime, Dialect, MetaData, String, TypeDecorator, event
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.pool import ConnectionPoolEntry

from evenday.config import SERVER_DIRECTORY

SQLITE_BUSY_TIMEOUT_MS = 15_000

UuidText = Annotated[str, mapped_column(String(36))]


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored as naive UTC because SQLite has no time zone type."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})

# SQLite's busy handler polls and keeps no order, so under load a thread could wait until
# busy_timeout while later ones wrote. This lock queues the writers of one process.
_sqlite_write_lock = Lock()


def generate_id() -> str:
    return str(uuid4())


def init_database(app: Flask) -> None:
    db.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    with app.app_context():
        if _is_sqlite():
            event.listen(db.engine, "connect", _configure_sqlite_connection)
            event.listen(db.engine, "begin", _begin_sqlite_transaction)


@contextmanager
def begin_write() -> Iterator[None]:
    """End any read transaction and run the block in a write transaction.

    The transaction commits on exit and rolls back on an exception. On SQLite it holds the
    database's write lock throughout; on PostgreSQL the block locks rows with `with_for_update`.
    """
    db.session.close()
    with _sqlite_write_lock if _is_sqlite() else nullcontext(), db.session.begin():
        db.session.connection(execution_options={"is_write": True})
        yield


def upsert_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows` with one statement, replacing stored rows that have the same primary key."""
    if not rows:
        return
    table = Base.metadata.tables[model.__tablename__]
    insert = sqlite.insert(table) if _is_sqlite() else postgresql.insert(table)
    new_values = {column.name: column for column in insert.excluded if not column.primary_key}
    upsert = insert.on_conflict_do_update(index_elements=table.primary_key, set_=new_values)
    db.session.execute(upsert, rows)


def _is_sqlite() -> bool:
    return db.engine.dialect.name == "sqlite"


def _configure_sqlite_connection(
    connection: sqlite3.Connection, _pool_entry: ConnectionPoolEntry
) -> None:
    # None disables the driver's implicit BEGIN in favour of _begin_sqlite_transaction.
    connection.isolation_level = None
    connection.execute(f"PRAGMA busy_timeout = {SQLITE_BUSY_TIMEOUT_MS}")
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.execute("PRAGMA secure_delete = ON")


def _begin_sqlite_transaction(connection: Connection) -> None:
    # A deferred transaction that reads and then writes fails without waiting for busy_timeout.
    is_write = connection.get_execution_options().get("is_write", False)
    connection.exec_driver_sql("BEGIN IMMEDIATE" if is_write else "BEGIN")
