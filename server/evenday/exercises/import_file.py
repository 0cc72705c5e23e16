"""Reads an import file: a JSON array of exercise records."""

import json
from collections import Counter
from collections.abc import Iterable
from pathlib import Path

from pydantic import ValidationError

from evenday.exercises.errors import ContentError
from evenday.exercises.records import ExerciseRecord

MAX_FILE_BYTES = 1024 * 1024
EXCERPT_RADIUS = 20


def read_records(path: Path) -> list[ExerciseRecord]:
    """Return the records in `path`, or raise a ContentError that lists every invalid field."""
    records = []
    messages = []
    for number, item in enumerate(_read_array(path), start=1):
        try:
            records.append(ExerciseRecord.model_validate(item))
        except ValidationError as error:
            messages += _format_errors(number, item, error)
    for exercise_id in _find_duplicates(record.id for record in records):
        messages.append(f"id {exercise_id!r} is used by more than one record")
    if messages:
        raise ContentError("\n".join([f"{path} is invalid:", *messages]))
    return records


def _read_array(path: Path) -> list[object]:
    file_size = path.stat().st_size
    if not 0 < file_size <= MAX_FILE_BYTES:
        raise ContentError(f"{path} has {file_size} bytes; it must have 1 to {MAX_FILE_BYTES}")
    try:
        document = json.loads(path.read_bytes(), object_pairs_hook=_build_object)
    except UnicodeDecodeError as error:
        raise ContentError(f"{path} must be saved as UTF-8: {error}") from error
    except json.JSONDecodeError as error:
        excerpt = error.doc[max(0, error.pos - EXCERPT_RADIUS) : error.pos + EXCERPT_RADIUS]
        raise ContentError(f"{path} is not valid JSON: {error}, near {excerpt!r}") from error
    except (ValueError, RecursionError) as error:
        raise ContentError(f"{path} is not valid JSON: {error}") from error
    if not isinstance(document, list) or not document:
        raise ContentError(f"{path} must contain a JSON array of one or more records")
    return document


def _build_object(pairs: list[tuple[str, object]]) -> dict[str, object]:
    """Reject a repeated key, of which `json.loads` would keep only the last value."""
    fields = dict(pairs)
    if keys := _find_duplicates(key for key, _ in pairs):
        first_key, first_value = pairs[0]
        raise ValueError(
            f"key {keys[0]!r} is repeated in the object with {first_key} {first_value!r}"
        )
    return fields


def _find_duplicates(values: Iterable[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]


def _format_errors(number: int, item: object, error: ValidationError) -> list[str]:
    label = f"record {number}"
    if isinstance(item, dict) and "id" in item:
        label += f" ({item['id']!r})"
    return [
        f"{label}{_format_location(detail['loc'])}: {detail['msg'].removeprefix('Value error, ')}"
        for detail in error.errors()
    ]


def _format_location(location: tuple[int | str, ...]) -> str:
    """Format a field path. List items are numbered from 1, like records."""
    parts = [str(part + 1) if isinstance(part, int) else part for part in location]
    return f", field {'.'.join(parts)}" if parts else ""
