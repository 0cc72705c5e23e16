import pytest

from tests.support.api import OTHER_EMAIL, get_error, get_statuses
from tests.support.records import (
    EARLIER,
    LATER,
    build_activity_entry,
    build_block,
    build_category,
    build_diary,
    build_goal,
    build_pain_entry,
    build_plan,
    get_collections,
    list_records,
)

OWN_CATEGORY = build_category()
FOREIGN_CATEGORY = build_category()
FOREIGN_REASON = {"kind": "recovery", "minutes": None, "categoryId": FOREIGN_CATEGORY["id"]}


@pytest.fixture
def other_user(sign_in):
    return sign_in(OTHER_EMAIL)


def edit_diary(diary, **fields):
    return {name: [record | fields for record in records] for name, records in diary.items()}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("POST", "/sync"),
        ("GET", "/account"),
        ("PATCH", "/account"),
        ("DELETE", "/account"),
        ("PUT", "/account/password"),
    ],
)
def test_route_requires_an_access_token(client, method, path):
    assert get_error(client.open(path, method=method, json={})) == (401, "unauthorized")


def test_pull_returns_no_record_of_another_user(device, other_user):
    diary = build_diary()
    other_user.push_records(**build_diary())
    device.push_records(**diary)

    assert get_collections(device.pull_records()) == diary


def test_push_with_the_same_ids_does_not_overwrite_another_user(device, other_user):
    diary = build_diary()
    other_user.push_records(**diary)

    device.push_records(**edit_diary(diary, deleted=True, updatedAt=LATER))

    assert get_collections(other_user.pull_records()) == diary


def test_push_of_older_versions_does_not_return_records_of_another_user(device, other_user):
    diary = build_diary()
    other_user.push_records(**diary)

    body = device.push_records(**edit_diary(diary, updatedAt=EARLIER))

    assert set(get_statuses(body)) == {"accepted"}
    assert list_records(body["stored"]) == []


def test_user_id_in_a_record_is_ignored(device, other_user):
    entry = build_pain_entry()
    owner_fields = {"userId": other_user.user_id, "user_id": other_user.user_id}

    device.push_records(painEntries=[entry | owner_fields])

    assert device.pull_records()["painEntries"] == [entry]
    assert other_user.pull_records()["painEntries"] == []


@pytest.mark.parametrize(
    ("collection", "record"),
    [
        ("activityEntries", build_activity_entry(FOREIGN_CATEGORY)),
        ("goals", build_goal(categoryId=FOREIGN_CATEGORY["id"])),
        ("plans", build_plan(blocks=[build_block(FOREIGN_CATEGORY)])),
        ("plans", build_plan(blocks=[build_block(OWN_CATEGORY, reason=FOREIGN_REASON)])),
    ],
)
def test_reference_to_a_category_of_another_user_is_refused(device, other_user, collection, record):
    other_user.push_records(categories=[FOREIGN_CATEGORY])

    body = device.push_records(categories=[OWN_CATEGORY], **{collection: [record]})

    assert body["results"][-1]["error"]["code"] == "unknown_category"


def test_entry_does_not_restore_a_deleted_category_of_another_user(device, other_user):
    category = build_category()
    tombstone = category | {"deleted": True}
    device.push_records(categories=[category], activityEntries=[build_activity_entry(category)])

    other_user.push_records(categories=[tombstone])
    device.push_records(activityEntries=[build_activity_entry(category)])

    assert other_user.pull_records()["categories"] == [tombstone]


def test_account_changes_do_not_affect_another_user(device, other_user):
    expected_user = other_user.get_account().json

    device.send_request("PATCH", "/account", json={"id": other_user.user_id, "eligibleAt": LATER})
    device.set_password()
    device.delete_account()

    assert other_user.get_account().json == expected_user
