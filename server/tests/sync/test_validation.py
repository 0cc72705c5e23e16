import pytest

from tests.support.api import get_statuses
from tests.support.records import build_block, build_diary, build_pain_entry

DIARY = build_diary()
BLOCK = build_block(DIARY["categories"][0])


def push_record(device, collection, record):
    """Push `record` with the diary's category and return its result."""
    body = device.push_records(**{"categories": DIARY["categories"], collection: [record]})
    return body["results"][-1]


@pytest.mark.parametrize(
    ("collection", "field_name", "valid_values", "invalid_values"),
    [
        ("painEntries", "level", [0, 10], [-1, 11, 5.5, "5", True, None, 10**30]),
        ("painEntries", "note", ["", "🌱" * 500], ["a" * 501, "a\x00b", "a\ud83d", 5]),
        ("painEntries", "utcOffsetMin", [-840, 840], [-841, 841]),
        ("painEntries", "at", [], ["2025-03-01T09:00:00", "2025-03-01", 1740819600, "\ud83d"]),
        ("painEntries", "updatedAt", [], ["0001-01-01T00:00+14:00", "9999-12-31T23:59-14:00"]),
        ("painEntries", "id", [], ["1", None, "\ud83d"]),
        ("painEntries", "deleted", [True], ["false", 0]),
        ("activityEntries", "durationMin", [1, 720], [0, 721]),
        ("activityEntries", "effort", [1, 5], [0, 6]),
        ("activityEntries", "source", ["plan", "exercise"], ["import", "\ud83d"]),
        ("categories", "name", ["a", "🌱" * 40], ["", "a" * 41, "\x00"]),
        ("categories", "colour", ["#aabbcc"], ["red", "#abc", "#aabbcc\n"]),
        ("goals", "text", ["a" * 120], ["", "a" * 121]),
        ("goals", "targetMinutesPerDay", [None, 1, 720], [0, 721]),
        ("goals", "order", [2**31 - 1], [2**31]),
        ("plans", "date", ["2024-02-29"], ["2025-02-29"]),
        ("plans", "blocks", [[BLOCK] * 200], [[BLOCK] * 201]),
        ("reminders", "time", ["00:00", "23:59"], ["24:00", "9:00", "09:60"]),
    ],
)
def test_field_limits(device, collection, field_name, valid_values, invalid_values):
    (record,) = DIARY[collection]

    for value in valid_values:
        assert push_record(device, collection, record | {field_name: value})["error"] is None
    for value in invalid_values:
        error = push_record(device, collection, record | {field_name: value})["error"]
        assert (error["code"], list(error["fields"])) == ("validation_failed", [field_name])


def test_invalid_record_does_not_fail_the_batch(device):
    first_entry, invalid_entry = build_pain_entry(), build_pain_entry(level=11)

    body = device.push_records(painEntries=[first_entry, invalid_entry, build_pain_entry()])

    assert get_statuses(body) == ["accepted", "refused", "accepted"]
    assert body["results"][1]["id"] == invalid_entry["id"]
    assert len(device.pull_records()["painEntries"]) == 2


@pytest.mark.parametrize("item", [None, 5, "text", [], {}, {"\ud83d": 1}])
def test_item_that_is_not_a_record_is_refused_without_an_id(device, item):
    result = push_record(device, "painEntries", item)

    assert (result["status"], result["id"]) == ("refused", None)


@pytest.mark.parametrize(
    ("collection", "field_name"), [("painEntries", "at"), ("activityEntries", "start")]
)
def test_entry_may_be_at_most_10_minutes_in_the_future(clock, device, collection, field_name):
    (record,) = DIARY[collection]

    at_limit = push_record(device, collection, record | {field_name: "2025-03-01T12:10:00.000Z"})
    over_limit = push_record(device, collection, record | {field_name: "2025-03-01T12:10:00.001Z"})

    assert at_limit["status"] == "accepted"
    assert over_limit["error"]["code"] == "future_time"


def test_tombstone_of_a_future_entry_is_accepted(device):
    tombstone = build_pain_entry(at="2099-01-01T00:00:00.000Z", deleted=True)

    assert push_record(device, "painEntries", tombstone)["status"] == "accepted"


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2025-03-01T09:00:00Z", "2025-03-01T09:00:00.000Z"),
        ("2025-03-01T03:00:00.123456-06:00", "2025-03-01T09:00:00.123Z"),
    ],
)
def test_instant_is_returned_as_utc_with_milliseconds(device, instant, expected):
    device.push_records(painEntries=[build_pain_entry(at=instant)])

    assert device.pull_records()["painEntries"][0]["at"] == expected


def test_note_is_stored_verbatim(device):
    note = ' sore, "sharp"\nå 🌱 \'); DROP TABLE users; -- %s :id {{ 1 }} '

    device.push_records(painEntries=[build_pain_entry(note=note)])

    assert device.pull_records()["painEntries"][0]["note"] == note


@pytest.mark.parametrize(
    ("collection", "defaults"),
    [
        ("activityEntries", {"utcOffsetMin": 0, "exerciseId": None}),
        ("categories", {"icon": "activity", "deleted": False}),
        ("reminders", {"pushToken": None, "updatedAt": "1970-01-01T00:00:00.000Z"}),
    ],
)
def test_omitted_optional_fields_are_returned_with_defaults(device, collection, defaults):
    (record,) = DIARY[collection]

    push_record(device, collection, {key: record[key] for key in record.keys() - defaults.keys()})

    assert device.pull_records()[collection] == [record | defaults]
