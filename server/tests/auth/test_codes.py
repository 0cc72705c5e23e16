from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.api import EMAIL, OTHER_EMAIL, get_error, read_code, request_code, verify_code
from tests.support.database import read_tables


@pytest.fixture
def code(clock, client, outbox):
    request_code(client)
    return read_code(outbox[-1].body)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_verified_code_creates_the_account(client, code):
    user = verify_code(client, code).json["user"]

    assert user == {
        "id": user["id"],
        "email": EMAIL,
        "createdAt": "2025-03-01T12:00:00.000Z",
        "eligibleAt": None,
        "disclaimerAcceptedAt": None,
        "baselineStart": None,
        "timezone": "UTC",
        "deletionRequestedAt": None,
        "hasPassword": False,
    }


def test_unverified_code_creates_no_account(app, code):
    assert read_tables(app)["users"] == []


def test_address_is_trimmed_and_lower_cased(device, sign_in):
    assert sign_in(" Sam@Example.COM ").user_id == device.user_id


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "{}\u00a0{}"])
def test_pasted_code_with_separators_is_accepted(client, code, template):
    assert verify_code(client, template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize(
    "email",
    ["", "sam", "sam@", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com", "\ud83d", 5],
)
def test_invalid_address_is_refused_by_field_name(client, email):
    response = request_code(client, email)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["error"]["fields"]) == ["email"]


def test_code_request_does_not_reveal_whether_the_account_exists(client, device):
    existing, unknown = request_code(client, EMAIL), request_code(client, OTHER_EMAIL)

    assert (existing.status_code, existing.data) == (unknown.status_code, unknown.data)


def test_code_is_stored_hashed(app, code):
    (row,) = read_tables(app)["sign_in_codes"]

    assert code not in row
    assert len(row.code_hash) == 64


def test_codes_differ_between_requests(client, outbox):
    for _ in range(3):
        request_code(client)

    assert len({read_code(message.body) for message in outbox}) > 1


def test_wrong_code_is_refused(client, wrong_code):
    assert get_error(verify_code(client, wrong_code)) == (401, "invalid_code")


def test_code_of_another_address_is_refused(client, code):
    assert get_error(verify_code(client, code, OTHER_EMAIL)) == (401, "code_expired")


def test_code_is_single_use(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (401, "code_expired")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_10_minutes(clock, client, code, age_seconds, expected_status):
    clock.shift(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_5_attempts(client, code, wrong_code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, wrong_code)

    assert verify_code(client, code).status_code == expected_status


def test_concurrent_attempts_do_not_exceed_the_limit(client, wrong_code):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: verify_code(client, wrong_code), range(16))

    assert [get_error(response) for response in responses].count((401, "invalid_code")) == 5


def test_new_code_resets_the_attempt_count(client, outbox, wrong_code):
    for _ in range(5):
        verify_code(client, wrong_code)

    request_code(client)

    assert verify_code(client, read_code(outbox[-1].body)).status_code == 200
