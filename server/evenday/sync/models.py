"""Tables of synced records.

Ids, instants and dates are stored in their JSON form. The server only relays and orders them,
so they round-trip byte for byte and a pull converts nothing.
"""

from pydantic import JsonValue
from sqlalchemy import JSON, BigInteger, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from evenday.database import Base, UuidText


def _build_pull_index() -> UniqueConstraint:
    return UniqueConstraint("user_id", "server_timestamp")


def _build_category_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(["user_id", "category_id"], ["categories.user_id", "categories.id"])


class RecordRow(Base):
    __abstract__ = True

    user_id: Mapped[UuidText] = mapped_column(
        ForeignKey("users.id"), primary_key=True, sort_order=-2
    )
    id: Mapped[UuidText] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[str]
    deleted: Mapped[bool]
    # Unix time of the write in microseconds, strictly increasing per user across all tables.
    server_timestamp: Mapped[int] = mapped_column(BigInteger)


class CategoryRow(RecordRow):
    __tablename__ = "categories"
    __table_args__ = (_build_pull_index(),)

    name: Mapped[str]
    type: Mapped[str]
    colour: Mapped[str]
    icon: Mapped[str]
    archived: Mapped[bool]


class GoalRow(RecordRow):
    __tablename__ = "goals"
    __table_args__ = (_build_pull_index(), _build_category_foreign_key())

    text: Mapped[str]
    category_id: Mapped[UuidText | None]
    target_minutes_per_day: Mapped[int | None]
    order: Mapped[int]


class ActivityEntryRow(RecordRow):
    __tablename__ = "activity_entries"
    __table_args__ = (
        _build_pull_index(),
        _build_category_foreign_key(),
        Index(None, "user_id", "category_id"),
    )

    category_id: Mapped[UuidText]
    start: Mapped[str]
    utc_offset_min: Mapped[int]
    duration_min: Mapped[int]
    effort: Mapped[int]
    note: Mapped[str | None]
    source: Mapped[str]
    exercise_id: Mapped[str | None]


class PainEntryRow(RecordRow):
    __tablename__ = "pain_entries"
    __table_args__ = (_build_pull_index(),)

    at: Mapped[str]
    utc_offset_min: Mapped[int]
    level: Mapped[int]
    note: Mapped[str | None]


class PlanRow(RecordRow):
    __tablename__ = "plans"
    __table_args__ = (_build_pull_index(),)

    date: Mapped[str]
    status: Mapped[str]
    blocks: Mapped[list[JsonValue]] = mapped_column(JSON)


class ReminderRow(RecordRow):
    __tablename__ = "reminders"
    __table_args__ = (_build_pull_index(),)

    time: Mapped[str]
    enabled: Mapped[bool]
    push_token: Mapped[str | None]
