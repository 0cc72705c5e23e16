"""Validation of a single pushed record."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import ValidationError

from evenday.errors import ErrorDetail
from evenday.sync.records import Record

MAX_CLOCK_SKEW_MINUTES = 10


def validate_record(
    schema: type[Record], item: object, category_ids: set[UUID]
) -> Record | ErrorDetail:
    """Return `item` as a record, or why it is refused. `category_ids` are the user's own."""
    try:
        record = schema.model_validate(item)
    except ValidationError as error:
        fields = {
            ".".join(map(str, issue["loc"])) or "_schema": [issue["msg"]]
            for issue in error.errors()
        }
        return ErrorDetail(code="validation_failed", message="Validation error", fields=fields)
    return _check_instants(record) or _check_categories(record, category_ids) or record


def find_record_id(item: object) -> str | None:
    """Return the id of a refused `item`, or None if it has no valid id."""
    if not isinstance(item, dict) or not isinstance(item.get("id"), str):
        return None
    try:
        return str(UUID(item["id"]))
    except ValueError:
        return None


def _check_instants(record: Record) -> ErrorDetail | None:
    # A tombstone is exempt, so that an entry refused for its time can still be deleted.
    if record.deleted:
        return None
    latest_instant = datetime.now(UTC) + timedelta(minutes=MAX_CLOCK_SKEW_MINUTES)
    for field_name, instant in record.get_past_instants().items():
        if instant > latest_instant:
            message = f"{field_name} is over {MAX_CLOCK_SKEW_MINUTES} minutes in the future."
            return ErrorDetail(code="future_time", message=message, fields={field_name: [message]})
    return None


def _check_categories(record: Record, category_ids: set[UUID]) -> ErrorDetail | None:
    unknown_ids = record.get_category_ids() - category_ids
    if not unknown_ids:
        return None
    message = f"categoryId {min(unknown_ids)} is not one of the user's categories."
    return ErrorDetail(code="unknown_category", message=message, fields={"categoryId": [message]})
