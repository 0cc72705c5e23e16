import pytest
import requests

from evenday.config import MAX_REQUEST_BYTES
from tests.support.api import get_error, get_statuses
from tests.support.records import build_pain_entry, build_reminder, list_records


def post_body(device, body, path="/sync"):
    return device.send_request("POST", path, data=body, content_type="application/json")


def test_push_of_500_records_is_accepted(device):
    body = device.push_records(painEntries=[build_pain_entry() for _ in range(500)])

    assert get_statuses(body) == ["accepted"] * 500


def test_push_of_501_records_over_all_collections_stores_nothing(device):
    batch = {"painEntries": [build_pain_entry()] * 500, "reminders": [build_reminder()]}

    response = device.send_request("POST", "/sync", json=batch)

    assert get_error(response) == (413, "too_many_records")
    assert list_records(device.pull_records()) == []


def test_body_at_the_size_limit_is_accepted(device):
    assert post_body(device, "{}".ljust(MAX_REQUEST_BYTES)).status_code == 200


@pytest.mark.parametrize("path", ["/sync", "/auth/code/request"])
def test_body_over_the_size_limit_is_refused(device, path):
    response = post_body(device, "{}".ljust(MAX_REQUEST_BYTES + 1), path)

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (1000, 413)])
def test_chunked_body_has_the_same_size_limit(device, start_server, excess_bytes, expected_status):
    chunks = iter([b"{}".rjust(MAX_REQUEST_BYTES + excess_bytes)])

    response = requests.post(f"{start_server().url}/sync", data=chunks, headers=device.headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/sync", "/auth/code/request"])
def test_deeply_nested_body_is_refused(device, path):
    response = post_body(device, "[" * 100_000 + "]" * 100_000, path)

    assert get_error(response) == (400, "malformed_request")


def test_deeply_nested_record_is_refused_by_itself(device):
    response = post_body(device, '{"plans": [' + "[" * 500 + "]" * 500 + "]}")

    assert get_statuses(response.json) == ["refused"]


@pytest.mark.parametrize("body", [b"", b'{"goals": [', b"\xff\xfe\xfd"])
def test_invalid_json_is_refused(device, body):
    assert get_error(post_body(device, body)) == (400, "malformed_request")


@pytest.mark.parametrize("body", ["[]", '"text"', '{"goals": {}}', '{"goals": null}'])
def test_body_of_the_wrong_shape_is_refused(device, body):
    assert get_error(post_body(device, body)) == (422, "validation_failed")
