"""The publisher's commands: `flask exercises ...`."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from flask.cli import AppGroup

from evenday.exercises import service
from evenday.exercises.errors import ContentError
from evenday.exercises.import_file import read_records
from evenday.exercises.records import ExerciseRecord

CONTENT_DIRECTORY = Path(__file__).parent / "content"
EXISTING_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)

exercises_cli = AppGroup("exercises", help="Maintain the exercise library.")


@contextmanager
def _report_content_errors() -> Iterator[None]:
    try:
        yield
    except ContentError as error:
        raise click.ClickException(f"{error}\nNothing was changed.") from error


@exercises_cli.command("import")
@click.argument("file", type=EXISTING_FILE)
@_report_content_errors()
def import_file(file: Path) -> None:
    """Create or update the exercises in the JSON file FILE."""
    _import_records(read_records(file))


@exercises_cli.command("import-bundled")
@_report_content_errors()
def import_bundled_content() -> None:
    """Create the bundled exercises that the database lacks, with their videos."""
    stored_ids = service.list_stored_ids()
    records = read_records(CONTENT_DIRECTORY / "exercises.json")
    new_records = [record for record in records if record.id not in stored_ids]
    _import_records(new_records)
    for record in new_records:
        video_path = CONTENT_DIRECTORY / f"{record.id}.mp4"
        if video_path.exists():
            service.attach_video(record.id, video_path, video_path.with_suffix(".jpg"))


@exercises_cli.command("retire")
@click.argument("exercise_id")
@_report_content_errors()
def retire_exercise(exercise_id: str) -> None:
    """Remove an exercise from the app. Diary entries are kept."""
    service.set_retired(exercise_id, is_retired=True)
    click.echo(f"{exercise_id}: retired")


@exercises_cli.command("restore")
@click.argument("exercise_id")
@_report_content_errors()
def restore_exercise(exercise_id: str) -> None:
    """Return a retired exercise to the app."""
    service.set_retired(exercise_id, is_retired=False)
    click.echo(f"{exercise_id}: restored")


@exercises_cli.command("attach-video")
@click.argument("exercise_id")
@click.argument("video", type=EXISTING_FILE)
@click.argument("poster", type=EXISTING_FILE)
@_report_content_errors()
def attach_video(exercise_id: str, video: Path, poster: Path) -> None:
    """Set an exercise's video to the MP4 file VIDEO, with the image POSTER."""
    row = service.attach_video(exercise_id, video, poster)
    click.echo(f"{row.id}: video attached, version {row.version}")


def _import_records(records: list[ExerciseRecord]) -> None:
    for row, status in service.import_records(records):
        suffix = ", retired" if row.is_retired else ""
        click.echo(f"{row.id}: {status}, version {row.version}{suffix}")
