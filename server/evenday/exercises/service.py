from pathlib import Path
from typing import Literal

from sqlalchemy import select

from evenday.database import begin_write, db
from evenday.exercises.errors import ContentError
from evenday.exercises.media import store_video
from evenday.exercises.models import ExerciseRow
from evenday.exercises.records import ExerciseRecord
from evenday.exercises.schemas import Exercise, ExerciseList

# The app caches the list as one storage value, which Android cannot read beyond 2 MB.
MAX_LIBRARY_BYTES = 1024 * 1024

ImportStatus = Literal["created", "updated", "unchanged"]


def list_exercises() -> ExerciseList:
    query = select(ExerciseRow).filter_by(is_retired=False).order_by(ExerciseRow.sort_index)
    return ExerciseList(exercises=[_build_exercise(row) for row in db.session.scalars(query)])


def list_stored_ids() -> set[str]:
    """Return the id of every exercise, including retired ones."""
    return set(db.session.scalars(select(ExerciseRow.id)))


def import_records(records: list[ExerciseRecord]) -> list[tuple[ExerciseRow, ImportStatus]]:
    """Store all of `records` or none. Videos, retirement and other exercises are unaffected."""
    with begin_write():
        results = [_import_record(record) for record in records]
        _validate_library_size()
    return results


def set_retired(exercise_id: str, *, is_retired: bool) -> None:
    with begin_write():
        _lock_row(exercise_id).is_retired = is_retired
        _validate_library_size()


def attach_video(exercise_id: str, video_path: Path, poster_path: Path) -> ExerciseRow:
    # The files are copied between two transactions, because SQLite's write lock blocks sync.
    with begin_write():
        _lock_row(exercise_id)
    video_id = store_video(video_path, poster_path)
    with begin_write():
        row = _lock_row(exercise_id)
        if row.video_id != video_id:
            row.video_id = video_id
            row.version += 1
    return row


def _build_exercise(row: ExerciseRow) -> Exercise:
    columns = {"id": row.id, "version": row.version, "videoId": row.video_id}
    return Exercise.model_validate(row.content | columns)


def _import_record(record: ExerciseRecord) -> tuple[ExerciseRow, ImportStatus]:
    content = record.build_content().model_dump()
    row = db.session.get(ExerciseRow, record.id, with_for_update=True)
    if row is None:
        row = ExerciseRow(id=record.id, sort_index=len(list_stored_ids()), content=content)
        db.session.add(row)
        return row, "created"
    if row.content == content:
        return row, "unchanged"
    row.content = content
    row.version += 1
    return row, "updated"


def _lock_row(exercise_id: str) -> ExerciseRow:
    row = db.session.get(ExerciseRow, exercise_id, with_for_update=True)
    if row is None:
        raise ContentError(f"no exercise has the id {exercise_id!r}")
    return row


def _validate_library_size() -> None:
    byte_count = len(list_exercises().model_dump_json().encode())
    if byte_count > MAX_LIBRARY_BYTES:
        raise ContentError(
            f"the library would be {byte_count} bytes, over the limit of {MAX_LIBRARY_BYTES}"
        )
