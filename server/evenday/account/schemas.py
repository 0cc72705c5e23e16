from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from evenday.schemas import ApiSchema, CalendarDate, Instant, ResponseSchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# Not checked against the IANA database: Android also reports identifiers such as "GMT+01:00".
TimeZoneName = Annotated[str, Field(pattern=r"^[A-Za-z0-9_+:/-]{1,64}$")]


class User(ResponseSchema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    created_at: Instant
    eligible_at: Instant | None
    disclaimer_accepted_at: Instant | None
    baseline_start: CalendarDate | None
    timezone: str
    deletion_requested_at: Instant | None
    has_password: bool


class AccountUpdate(ApiSchema):
    """An omitted field keeps its stored value."""

    eligible_at: Instant | None = None
    disclaimer_accepted_at: Instant | None = None
    baseline_start: CalendarDate | None = None
    timezone: TimeZoneName = "UTC"


class PasswordUpdate(ApiSchema):
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
