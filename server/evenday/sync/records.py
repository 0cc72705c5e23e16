"""The record types that devices sync, with their validation limits."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictInt

from evenday.schemas import EPOCH, CalendarDate, Instant, ResponseSchema

MAX_INT32 = 2**31 - 1


def _reject_nul(value: str) -> str:
    # PostgreSQL cannot store U+0000. Pydantic itself rejects lone surrogates.
    if "\x00" in value:
        raise ValueError("text must not contain U+0000")
    return value


# Text lengths count Unicode code points.
GoalText = Annotated[str, Field(min_length=1, max_length=120), AfterValidator(_reject_nul)]
Name = Annotated[str, Field(min_length=1, max_length=40), AfterValidator(_reject_nul)]
Note = Annotated[str, Field(max_length=500), AfterValidator(_reject_nul)]
PushToken = Annotated[str, Field(max_length=512), AfterValidator(_reject_nul)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
DurationMinutes = Annotated[StrictInt, Field(ge=1, le=720)]
UtcOffsetMinutes = Annotated[StrictInt, Field(ge=-14 * 60, le=14 * 60)]
Int32 = Annotated[StrictInt, Field(ge=-MAX_INT32, le=MAX_INT32)]


class Record(ResponseSchema):
    id: UUID
    updated_at: Instant = EPOCH
    deleted: StrictBool = False

    def get_category_ids(self) -> set[UUID]:
        """Return the ids of the categories that this record refers to."""
        return set()

    def get_past_instants(self) -> dict[str, datetime]:
        """Return the instants that must not be in the future, by field name."""
        return {}


class Goal(Record):
    text: GoalText
    category_id: UUID | None = None
    target_minutes_per_day: DurationMinutes | None = None
    order: Int32

    def get_category_ids(self) -> set[UUID]:
        return {self.category_id} if self.category_id else set()


class Category(Record):
    name: Name
    type: Literal["rest", "light", "moderate", "demanding"]
    colour: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")
    icon: Name = "activity"
    archived: StrictBool = False


class ActivityEntry(Record):
    updated_at: Instant
    category_id: UUID
    start: Instant
    utc_offset_min: UtcOffsetMinutes = 0
    duration_min: DurationMinutes
    effort: StrictInt = Field(ge=1, le=5)
    note: Note | None = None
    source: Literal["manual", "plan", "exercise"]
    exercise_id: Annotated[str, Field(max_length=100), AfterValidator(_reject_nul)] | None = None

    def get_category_ids(self) -> set[UUID]:
        return {self.category_id}

    def get_past_instants(self) -> dict[str, datetime]:
        return {"start": self.start}


class PainEntry(Record):
    updated_at: Instant
    at: Instant
    utc_offset_min: UtcOffsetMinutes = 0
    level: StrictInt = Field(ge=0, le=10)
    note: Note | None = None

    def get_past_instants(self) -> dict[str, datetime]:
        return {"at": self.at}


class BlockReason(ResponseSchema):
    kind: Literal["trimmed", "goal", "floor", "split", "recovery", "flare", "added"]
    minutes: Int32 | None = None
    category_id: UUID | None = None


class PlanBlock(ResponseSchema):
    id: UUID
    category_id: UUID
    start: TimeOfDay
    duration_min: DurationMinutes
    status: Literal["planned", "done", "skipped"]
    reason: BlockReason | None = None


class Plan(Record):
    date: CalendarDate
    status: Literal["draft", "active", "closed"]
    blocks: list[PlanBlock] = Field(max_length=200, fail_fast=True)

    def get_category_ids(self) -> set[UUID]:
        reasons = [block.reason for block in self.blocks if block.reason]
        reason_ids = {reason.category_id for reason in reasons if reason.category_id}
        return {block.category_id for block in self.blocks} | reason_ids


class Reminder(Record):
    time: TimeOfDay
    enabled: StrictBool
    push_token: PushToken | None = None
