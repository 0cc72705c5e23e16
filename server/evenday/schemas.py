"""Base classes and field types shared by the API's schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaValue

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9999, 1, 1, tzinfo=UTC)


class ApiSchema(BaseModel):
    """A schema with snake_case attributes and camelCase JSON keys. Unknown keys are ignored."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def _require_all_properties(schema: JsonSchemaValue) -> None:
    schema["required"] = list(schema["properties"])


class ResponseSchema(ApiSchema):
    """A schema whose OpenAPI component requires every field, since responses omit none."""

    model_config = ConfigDict(json_schema_extra=_require_all_properties)


def format_instant(value: datetime) -> str:
    """Format `value` like JavaScript's toISOString. The results sort chronologically."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# Pydantic's lax mode would read numbers and numeric strings as Unix time.
def _parse_datetime(value: object) -> object:
    return datetime.fromisoformat(value) if isinstance(value, str) else value


def _parse_date(value: object) -> object:
    return date.fromisoformat(value) if isinstance(value, str) else value


Instant = Annotated[
    AwareDatetime,
    Field(strict=True, ge=EPOCH, le=MAX_INSTANT),
    BeforeValidator(_parse_datetime),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, Field(strict=True), BeforeValidator(_parse_date)]
