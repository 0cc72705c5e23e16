"""Factories of valid records in their JSON form, for the tests and the benchmarks."""

from uuid import uuid4

from evenday.sync.collections import JsonObject

Diary = dict[str, list[JsonObject]]

EPOCH = "1970-01-01T00:00:00.000Z"
EARLIER = "2025-03-01T09:00:00.000Z"
UPDATED_AT = "2025-03-01T10:00:00.120Z"
LATER = "2025-03-01T10:00:00.121Z"
COLLECTION_NAMES = ["categories", "goals", "activityEntries", "painEntries", "plans", "reminders"]


def _build_record(overrides: JsonObject, **fields: object) -> JsonObject:
    return {"id": str(uuid4()), "updatedAt": UPDATED_AT, "deleted": False, **fields, **overrides}


def build_category(**overrides: object) -> JsonObject:
    return _build_record(
        overrides,
        name="Gardening",
        type="demanding",
        colour="#3A9D5C",
        icon="sprout",
        archived=False,
    )


def build_goal(**overrides: object) -> JsonObject:
    return _build_record(
        overrides, text="Walk to the shops", categoryId=None, targetMinutesPerDay=None, order=0
    )


def build_activity_entry(category: JsonObject, **overrides: object) -> JsonObject:
    return _build_record(
        overrides,
        categoryId=category["id"],
        start=EARLIER,
        utcOffsetMin=60,
        durationMin=45,
        effort=3,
        note=None,
        source="manual",
        exerciseId=None,
    )


def build_pain_entry(**overrides: object) -> JsonObject:
    return _build_record(overrides, at=EARLIER, utcOffsetMin=-360, level=6, note="Stiff back")


def build_block(category: JsonObject, **overrides: object) -> JsonObject:
    return {
        "id": str(uuid4()),
        "categoryId": category["id"],
        "start": "09:30",
        "durationMin": 40,
        "status": "planned",
        "reason": {"kind": "trimmed", "minutes": 5, "categoryId": None},
        **overrides,
    }


def build_plan(**overrides: object) -> JsonObject:
    return _build_record(overrides, date="2025-03-01", status="draft", blocks=[])


def build_reminder(**overrides: object) -> JsonObject:
    return _build_record(overrides, time="09:00", enabled=True, pushToken=None)


def build_diary() -> Diary:
    """Return one record of each collection, keyed by collection name."""
    category = build_category()
    return {
        "categories": [category],
        "goals": [build_goal(categoryId=category["id"], targetMinutesPerDay=30)],
        "activityEntries": [build_activity_entry(category)],
        "painEntries": [build_pain_entry()],
        "plans": [build_plan(blocks=[build_block(category)])],
        "reminders": [build_reminder()],
    }


def get_collections(page: Diary) -> Diary:
    return {name: page[name] for name in COLLECTION_NAMES}


def list_records(page: Diary) -> list[JsonObject]:
    return [record for name in COLLECTION_NAMES for record in page[name]]
