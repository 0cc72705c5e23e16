from typing import Annotated, Literal, TypeVar

from pydantic import ConfigDict, Field, WrapValidator

from evenday.errors import ErrorDetail
from evenday.schemas import ApiSchema, ResponseSchema
from evenday.sync.records import ActivityEntry, Category, Goal, PainEntry, Plan, Reminder

MAX_SAFE_INTEGER = 2**53 - 1

CollectionName = Literal[
    "goals", "categories", "activityEntries", "painEntries", "plans", "reminders"
]

RecordType = TypeVar("RecordType")
# Unlike SkipValidation, this keeps the OpenAPI reference to the record's component.
Unvalidated = Annotated[RecordType, WrapValidator(lambda value, _handler: value)]


class RecordSet(ResponseSchema):
    goals: list[Goal]
    categories: list[Category]
    activity_entries: list[ActivityEntry]
    pain_entries: list[PainEntry]
    plans: list[Plan]
    reminders: list[Reminder]


class PullQuery(ApiSchema):
    since: int = Field(
        default=0, ge=0, le=MAX_SAFE_INTEGER, description="`nextSince` of the previous pull."
    )


class PullResponse(RecordSet):
    next_since: int
    has_more: bool


class PushRequest(ApiSchema):
    """At most 500 records in total. Each is validated separately and gets its own result."""

    # Ignoring a misspelt collection would drop its records without an error.
    model_config = ConfigDict(extra="forbid")

    goals: list[Unvalidated[Goal]] = Field(default_factory=list)
    categories: list[Unvalidated[Category]] = Field(default_factory=list)
    activity_entries: list[Unvalidated[ActivityEntry]] = Field(default_factory=list)
    pain_entries: list[Unvalidated[PainEntry]] = Field(default_factory=list)
    plans: list[Unvalidated[Plan]] = Field(default_factory=list)
    reminders: list[Unvalidated[Reminder]] = Field(default_factory=list)


class PushResult(ResponseSchema):
    collection: CollectionName
    index: int = Field(description="The record's index in its array of the request.")
    id: str | None = Field(description="Null if the record has no valid id.")
    status: Literal["accepted", "superseded", "refused"]
    error: ErrorDetail | None = None


class PushResponse(ResponseSchema):
    results: list[PushResult]
    stored: RecordSet = Field(
        description="Stored records that superseded pushed ones, and restored categories."
    )
