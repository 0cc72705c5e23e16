from collections import Counter

import pytest

from tests.exercises.support import EXERCISE_ID, PACE, build_record, list_exercises, list_values
from tests.support.api import get_error


def get_etag(device):
    return device.send_request("GET", "/exercises").headers["ETag"]


def revalidate_list(device, etag):
    return device.client.get("/exercises", headers=device.headers | {"If-None-Match": etag})


def test_list_requires_a_token(client):
    assert get_error(client.get("/exercises")) == (401, "unauthorized")


def test_imported_record_is_served_with_step_texts_and_timings(publisher, device):
    publisher.import_records(build_record())

    assert list_exercises(device) == [
        build_record(
            version=1,
            videoId=None,
            steps=["Roll your shoulders.", "Breathe slowly."],
            stepTimings=[
                {"durationSec": 80, "breathingPace": None},
                {"durationSec": 40, "breathingPace": PACE},
            ],
            source={"publisher": "Example Health", "url": None},
        )
    ]


@pytest.mark.parametrize("prefix", ["", "W/"], ids=["strong", "weakened by a proxy"])
def test_current_etag_gets_304_without_a_body(publisher, device, prefix):
    publisher.import_records(build_record())

    response = revalidate_list(device, prefix + get_etag(device))

    assert (response.status_code, response.data) == (304, b"")


def test_stale_etag_gets_the_new_list(publisher, device):
    publisher.import_records(build_record())
    etag = get_etag(device)

    publisher.import_records(build_record(title="Shoulder circles"))

    assert revalidate_list(device, etag).json["exercises"][0]["title"] == "Shoulder circles"


def test_only_a_changed_record_gets_a_new_version(publisher, device):
    publisher.import_records(build_record(id="a"), build_record(id="b"))

    result = publisher.import_records(build_record(id="a"), build_record(id="b", title="New"))

    assert list_values(device, "version") == [1, 2]
    assert result.output == "a: unchanged, version 1\nb: updated, version 2\n"


def test_later_import_appends_to_the_library(publisher, device):
    publisher.import_records(build_record(id="c"), build_record(id="b"))

    publisher.import_records(build_record(id="a"))

    assert list_values(device, "id") == ["c", "b", "a"]


def test_retired_exercise_is_not_listed(publisher, device):
    publisher.import_records(build_record(id="a"), build_record(id="b"))

    publisher.run_command("retire", "a")

    assert list_values(device, "id") == ["b"]


def test_import_keeps_an_exercise_retired(publisher, device):
    publisher.import_records(build_record())
    publisher.run_command("retire", EXERCISE_ID)

    result = publisher.import_records(build_record(title="New"))

    assert list_exercises(device) == []
    assert result.output == f"{EXERCISE_ID}: updated, version 2, retired\n"


def test_restored_exercise_is_listed(publisher, device):
    publisher.import_records(build_record())
    publisher.run_command("retire", EXERCISE_ID)

    publisher.run_command("restore", EXERCISE_ID)

    assert list_values(device, "id") == [EXERCISE_ID]


def test_retiring_an_unknown_id_fails(publisher):
    result = publisher.run_command("retire", "missing")

    assert result.exit_code == 1
    assert "no exercise has the id 'missing'" in result.output


def test_bundled_library_has_six_exercises_of_each_kind(publisher, device):
    publisher.run_command("import-bundled")

    assert Counter(list_values(device, "kind")) == {"rehab": 6, "relaxation": 6, "mindfulness": 6}


def test_bundled_library_has_a_video(publisher, device):
    publisher.run_command("import-bundled")

    assert [item["id"] for item in list_exercises(device) if item["videoId"]] == ["even-breathing"]


def test_repeated_bundled_import_keeps_the_publishers_changes(publisher, device):
    publisher.run_command("import-bundled")
    publisher.import_records(build_record(id="knee-rolls"))
    publisher.run_command("retire", "neck-turn")
    expected = list_exercises(device)

    publisher.run_command("import-bundled")

    assert list_exercises(device) == expected
