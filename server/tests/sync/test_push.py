from concurrent.futures import ThreadPoolExecutor

from tests.support.api import get_statuses
from tests.support.records import (
    EARLIER,
    EPOCH,
    LATER,
    build_category,
    build_diary,
    build_goal,
    build_pain_entry,
    build_plan,
    build_reminder,
    get_collections,
    list_records,
)


def test_every_record_type_reaches_a_second_device_unchanged(device, sign_in):
    diary = build_diary()

    device.push_records(**diary)

    assert get_collections(sign_in().pull_records()) == diary


def test_accepted_record_gets_a_result_and_is_not_returned(device):
    entry = build_pain_entry()

    body = device.push_records(painEntries=[entry])

    result = {"collection": "painEntries", "index": 0, "id": entry["id"], "status": "accepted"}
    assert body["results"] == [result | {"error": None}]
    assert list_records(body["stored"]) == []


def test_newer_version_replaces_the_stored_one(device):
    entry = build_pain_entry()
    edited_entry = entry | {"level": 2, "updatedAt": LATER}
    device.push_records(painEntries=[entry])

    device.push_records(painEntries=[edited_entry])

    assert device.pull_records()["painEntries"] == [edited_entry]


def test_older_version_is_superseded_by_the_stored_one(device):
    entry = build_pain_entry()
    device.push_records(painEntries=[entry])

    body = device.push_records(painEntries=[entry | {"level": 2, "updatedAt": EARLIER}])

    assert get_statuses(body) == ["superseded"]
    assert body["stored"]["painEntries"] == [entry]


def test_stored_version_wins_a_tie(device):
    entry = build_pain_entry()
    device.push_records(painEntries=[entry])

    body = device.push_records(painEntries=[entry | {"level": 2}])

    assert get_statuses(body) == ["superseded"]
    assert body["stored"]["painEntries"] == [entry]


def test_repeated_push_changes_nothing(device):
    diary = build_diary()
    device.push_records(**diary)
    page = device.pull_records()

    device.push_records(**diary)

    assert device.pull_records() == page


def test_newest_of_several_versions_in_one_push_is_stored(device):
    entry = build_pain_entry()
    newest_entry = entry | {"level": 2, "updatedAt": LATER}

    body = device.push_records(painEntries=[entry, newest_entry, entry])

    assert get_statuses(body) == ["accepted", "accepted", "superseded"]
    assert device.pull_records()["painEntries"] == [newest_entry]


def test_tombstone_keeps_its_fields(device):
    entry = build_pain_entry()
    tombstone = entry | {"deleted": True, "updatedAt": LATER}
    device.push_records(painEntries=[entry])

    device.push_records(painEntries=[tombstone])

    assert device.pull_records()["painEntries"] == [tombstone]


def test_updated_at_from_a_fast_clock_is_not_rewritten(device):
    entry = build_pain_entry(updatedAt="2099-01-01T00:00:00.001Z")

    device.push_records(painEntries=[entry])

    assert device.pull_records()["painEntries"] == [entry]


def test_generated_record_with_the_epoch_as_updated_at_is_stored(device):
    category = build_category(updatedAt=EPOCH)

    device.push_records(categories=[category])

    assert device.pull_records()["categories"] == [category]


def test_generated_plan_does_not_replace_an_edited_one(device):
    edited_plan = build_plan(status="active")
    device.push_records(plans=[edited_plan])

    device.push_records(plans=[edited_plan | {"status": "draft", "updatedAt": EPOCH}])

    assert device.pull_records()["plans"] == [edited_plan]


def test_goals_and_reminders_beyond_the_app_limits_are_kept(device):
    device.push_records(
        goals=[build_goal() for _ in range(6)], reminders=[build_reminder() for _ in range(4)]
    )

    page = device.pull_records()
    assert (len(page["goals"]), len(page["reminders"])) == (6, 4)


def test_concurrent_pushes_lose_no_record(device):
    entries = [build_pain_entry() for _ in range(80)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda entry: device.push_records(painEntries=[entry]), entries))

    assert len(device.pull_records()["painEntries"]) == len(entries)


def test_newest_of_concurrent_versions_is_stored(device):
    entry = build_pain_entry()
    versions = [entry | {"updatedAt": f"2025-03-01T10:00:{59 - age}.000Z"} for age in range(40)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda version: device.push_records(painEntries=[version]), versions))

    assert device.pull_records()["painEntries"] == [versions[0]]
