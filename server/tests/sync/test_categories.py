import pytest

from tests.support.records import LATER, build_activity_entry, build_category

CATEGORY = build_category()
TOMBSTONE = CATEGORY | {"deleted": True, "updatedAt": LATER}
RESTORED_CATEGORY = CATEGORY | {"archived": True, "updatedAt": LATER}


@pytest.fixture(autouse=True)
def _store_category(device):
    device.push_records(categories=[CATEGORY])


def test_entry_for_a_deleted_category_restores_it_as_archived(device):
    device.push_records(categories=[TOMBSTONE])

    body = device.push_records(activityEntries=[build_activity_entry(CATEGORY)])

    assert body["stored"]["categories"] == [RESTORED_CATEGORY]


def test_tombstone_of_a_category_with_an_entry_archives_it(device):
    device.push_records(activityEntries=[build_activity_entry(CATEGORY)])

    body = device.push_records(categories=[TOMBSTONE])

    assert body["stored"]["categories"] == [RESTORED_CATEGORY]


def test_restored_category_reaches_the_device_that_deleted_it(device, sign_in):
    device.push_records(categories=[TOMBSTONE])
    since = device.pull_records()["nextSince"]

    sign_in().push_records(activityEntries=[build_activity_entry(CATEGORY)])

    assert device.pull_records(since)["categories"] == [RESTORED_CATEGORY]


def test_repeated_tombstone_does_not_delete_the_restored_category(device):
    device.push_records(categories=[TOMBSTONE], activityEntries=[build_activity_entry(CATEGORY)])

    device.push_records(categories=[TOMBSTONE])

    assert device.pull_records()["categories"] == [RESTORED_CATEGORY]


def test_category_deleted_together_with_its_last_entry_stays_deleted(device):
    entry = build_activity_entry(CATEGORY)
    device.push_records(activityEntries=[entry])

    device.push_records(
        categories=[TOMBSTONE], activityEntries=[entry | {"deleted": True, "updatedAt": LATER}]
    )

    assert device.pull_records()["categories"] == [TOMBSTONE]
