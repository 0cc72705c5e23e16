import pytest

from tests.support.api import OTHER_EMAIL, get_error, request_code, verify_code, verify_password

LIMIT = "1 per minute"
RATE_LIMITED = (429, "rate_limited")
OTHER_CLIENT = {"REMOTE_ADDR": "192.0.2.7"}

per_address_limits = pytest.mark.parametrize(
    ("setting", "send_request"),
    [("code_limit_per_address", request_code), ("sign_in_limit_per_address", verify_password)],
)
per_client_limits = pytest.mark.parametrize(
    ("setting", "send_request"),
    [("code_limit_per_client", request_code), ("sign_in_limit_per_client", verify_password)],
)


@pytest.fixture
def limited_client(build_app, setting, send_request):
    """Return a client that has made the one request that `setting` allows."""
    client = build_app(**{setting: LIMIT}).test_client()
    assert send_request(client).status_code != 429
    return client


@per_address_limits
def test_address_limit_covers_every_client_and_spelling(limited_client, send_request):
    response = send_request(limited_client, email=" SAM@example.com", environ_base=OTHER_CLIENT)

    assert get_error(response) == RATE_LIMITED


@per_address_limits
def test_address_limit_does_not_affect_another_address(limited_client, send_request):
    assert send_request(limited_client, email=OTHER_EMAIL).status_code != 429


@per_client_limits
def test_client_limit_covers_every_address(limited_client, send_request):
    assert get_error(send_request(limited_client, email=OTHER_EMAIL)) == RATE_LIMITED


@per_client_limits
def test_client_limit_does_not_affect_another_client(limited_client, send_request):
    assert send_request(limited_client, environ_base=OTHER_CLIENT).status_code != 429


def test_code_attempts_are_limited_per_client(build_app):
    client = build_app(sign_in_limit_per_client=LIMIT).test_client()
    verify_code(client, "123456")

    assert get_error(verify_code(client, "123456", OTHER_EMAIL)) == RATE_LIMITED


def test_sixth_code_request_is_refused_with_retry_after_by_default(client):
    responses = [request_code(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert int(responses[-1].headers["Retry-After"]) > 0
