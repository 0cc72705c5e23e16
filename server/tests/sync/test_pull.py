from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from evenday.sync.pull import PAGE_SIZE
from tests.support.api import get_error
from tests.support.records import (
    EPOCH,
    LATER,
    build_diary,
    build_pain_entry,
    build_reminder,
    list_records,
)


def push_full_page(device):
    """Store exactly one page of records, alternating between two collections."""
    for _ in range(PAGE_SIZE // 500):
        device.push_records(
            painEntries=[build_pain_entry() for _ in range(250)],
            reminders=[build_reminder() for _ in range(250)],
        )


def test_since_defaults_to_zero(device):
    device.push_records(**build_diary())

    assert device.send_request("GET", "/sync").json == device.pull_records(since=0)


def test_pull_with_nothing_new_is_empty(device):
    device.push_records(**build_diary())
    since = device.pull_records()["nextSince"]

    page = device.pull_records(since)

    assert (list_records(page), page["nextSince"], page["hasMore"]) == ([], since, False)


def test_late_push_of_an_old_record_is_pulled(device):
    device.push_records(painEntries=[build_pain_entry()])
    since = device.pull_records()["nextSince"]
    old_entry = build_pain_entry(updatedAt=EPOCH)

    device.push_records(painEntries=[old_entry])

    assert device.pull_records(since)["painEntries"] == [old_entry]


def test_record_is_pulled_after_the_server_clock_moves_back(clock, device):
    device.push_records(painEntries=[build_pain_entry()])
    since = device.pull_records()["nextSince"]
    entry = build_pain_entry()
    clock.shift(timedelta(minutes=-5))

    device.push_records(painEntries=[entry])

    assert device.pull_records(since)["painEntries"] == [entry]


def test_exactly_one_page_has_no_successor(device):
    push_full_page(device)

    page = device.pull_records()

    assert (len(list_records(page)), page["hasMore"]) == (PAGE_SIZE, False)


def test_records_stored_at_one_instant_span_pages_without_loss(clock, device):
    push_full_page(device)
    last_entry = build_pain_entry()
    device.push_records(painEntries=[last_entry])

    first_page = device.pull_records()
    second_page = device.pull_records(first_page["nextSince"])

    assert (len(list_records(first_page)), first_page["hasMore"]) == (PAGE_SIZE, True)
    assert (list_records(second_page), second_page["hasMore"]) == ([last_entry], False)


def test_record_edited_after_a_pull_is_pulled_again(device):
    entry = build_pain_entry()
    device.push_records(painEntries=[entry, build_pain_entry()])
    since = device.pull_records()["nextSince"]
    edited_entry = entry | {"level": 1, "updatedAt": LATER}

    device.push_records(painEntries=[edited_entry])

    assert device.pull_records(since)["painEntries"] == [edited_entry]


def test_pulls_during_concurrent_pushes_receive_each_record_once(device):
    diaries = [build_diary() for _ in range(20)]
    pulled_ids, since, is_pushing = [], 0, True

    with ThreadPoolExecutor(4) as executor:
        pushes = [executor.submit(device.push_records, **diary) for diary in diaries]
        while is_pushing:
            is_pushing = not all(push.done() for push in pushes)
            page = device.pull_records(since)
            pulled_ids += [record["id"] for record in list_records(page)]
            since = page["nextSince"]

    expected_ids = [record["id"] for diary in diaries for record in list_records(diary)]
    assert sorted(pulled_ids) == sorted(expected_ids)


@pytest.mark.parametrize("since", ["-1", "1.5", "yesterday", str(2**53)])
def test_invalid_since_is_refused(device, since):
    response = device.send_request("GET", "/sync", query_string={"since": since})

    assert get_error(response) == (422, "validation_failed")


def test_pull_is_not_cacheable(device):
    assert device.send_request("GET", "/sync").headers["Cache-Control"] == "no-store"
