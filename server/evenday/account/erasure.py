"""Erasure of the accounts whose deletion was requested."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update

from evenday.account.models import UserRow
from evenday.database import Base, begin_write, db

USER_ROW_RETENTION = timedelta(days=28)


def erase_deleted_accounts() -> None:
    """Erase health data now, and each user row once `USER_ROW_RETENTION` has elapsed."""
    is_expired = UserRow.deletion_requested_at <= datetime.now(UTC) - USER_ROW_RETENTION
    user_ids = db.session.scalars(
        select(UserRow.id).where(UserRow.deletion_requested_at.is_not(None))
    ).all()
    # One transaction per user keeps SQLite's write lock short.
    for user_id in user_ids:
        with begin_write():
            _erase_health_data(user_id)
            db.session.execute(delete(UserRow).where(UserRow.id == user_id, is_expired))


def _erase_health_data(user_id: str) -> None:
    for table in reversed(Base.metadata.sorted_tables):
        if "user_id" in table.columns:
            db.session.execute(delete(table).where(table.columns.user_id == user_id))
    db.session.execute(
        update(UserRow)
        .where(UserRow.id == user_id)
        .values(eligible_at=None, disclaimer_accepted_at=None, baseline_start=None)
    )
