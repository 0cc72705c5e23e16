import json

from evenday.exercises.cli import CONTENT_DIRECTORY

VIDEO_PATH = CONTENT_DIRECTORY / "even-breathing.mp4"
POSTER_PATH = CONTENT_DIRECTORY / "even-breathing.jpg"
EXERCISE_ID = "shoulder-rolls"
PACE = {"inhaleSec": 4, "exhaleSec": 6}


def build_record(**overrides):
    return {
        "id": EXERCISE_ID,
        "kind": "rehab",
        "title": "Shoulder rolls",
        "purpose": "Loosens the shoulders.",
        "position": "Sitting",
        "durationMin": 2,
        "steps": [
            {"text": "Roll your shoulders.", "durationSec": 80},
            {"text": "Breathe slowly.", "durationSec": 40, "breathingPace": PACE},
        ],
        "easierVersion": "Make smaller circles.",
        "cautions": ["Stop if it hurts."],
        "source": {"publisher": "Example Health"},
    } | overrides


class Publisher:
    """Runs `flask exercises` commands."""

    def __init__(self, app, directory):
        self.runner = app.test_cli_runner()
        self.import_path = directory / "import.json"

    def run_command(self, *arguments):
        return self.runner.invoke(args=["exercises", *map(str, arguments)], catch_exceptions=False)

    def import_bytes(self, content):
        self.import_path.write_bytes(content)
        return self.run_command("import", self.import_path)

    def import_records(self, *records):
        return self.import_bytes(json.dumps(records).encode())

    def attach_video(self, exercise_id=EXERCISE_ID, video=VIDEO_PATH, poster=POSTER_PATH):
        return self.run_command("attach-video", exercise_id, video, poster)


def list_exercises(device):
    return device.send_request("GET", "/exercises").json["exercises"]


def list_values(device, field):
    return [exercise[field] for exercise in list_exercises(device)]
