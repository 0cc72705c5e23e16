"""Alembic environment. Flask-Migrate runs it inside the application context."""

from typing import Literal

from alembic import context
from flask import current_app

from evenday.database import Base, UtcDateTime, db


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render UtcDateTime as its storage type, so that migrations import no application code."""
    return "sa.DateTime()" if isinstance(item, UtcDateTime) else False


with db.engine.execution_options(is_write=True).begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_item=render_item,
        **current_app.extensions["migrate"].configure_args,
    )
    context.run_migrations()
