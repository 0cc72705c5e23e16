from datetime import timedelta

import jwt
import pytest

from tests.support.api import build_auth_headers, get_error, refresh_session

INVALID_REFRESH_TOKEN = (401, "invalid_refresh_token")


def get_account(client, token):
    return client.get("/account", headers=build_auth_headers(token))


def sign_out(client, refresh_token):
    return client.post("/auth/sign-out", json={"refreshToken": refresh_token})


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_expires_after_15_minutes(clock, device, age_seconds, expected_status):
    clock.shift(timedelta(seconds=age_seconds))

    assert device.get_account().status_code == expected_status


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_refresh_token_expires_after_90_days(clock, client, device, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert refresh_session(client, device.refresh_token).status_code == expected_status


def test_refresh_replaces_an_expired_access_token(clock, client, device):
    clock.shift(timedelta(hours=1))

    tokens = refresh_session(client, device.refresh_token).json

    assert get_account(client, tokens["accessToken"]).json["id"] == device.user_id


def test_refresh_rotates_the_refresh_token(clock, client, device):
    tokens = refresh_session(client, device.refresh_token).json

    assert tokens["refreshToken"] != device.refresh_token


def test_refresh_token_is_valid_until_its_successor_is_used(client, device):
    refresh_session(client, device.refresh_token)

    successor = refresh_session(client, device.refresh_token).json["refreshToken"]

    assert refresh_session(client, successor).status_code == 200


def test_reuse_after_the_successor_was_used_revokes_the_session(client, device):
    successor = refresh_session(client, device.refresh_token).json["refreshToken"]
    tokens = refresh_session(client, successor).json

    response = refresh_session(client, device.refresh_token)

    assert get_error(response) == INVALID_REFRESH_TOKEN
    assert get_error(refresh_session(client, tokens["refreshToken"])) == INVALID_REFRESH_TOKEN
    assert get_account(client, tokens["accessToken"]).status_code == 401


def test_refresh_token_is_not_an_access_token(client, device):
    assert get_error(get_account(client, device.refresh_token)) == (401, "unauthorized")


def test_access_token_is_not_a_refresh_token(client, device):
    assert get_error(refresh_session(client, device.access_token)) == INVALID_REFRESH_TOKEN


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_refused(client, device, key, algorithm):
    claims = jwt.decode(device.access_token, options={"verify_signature": False})

    assert get_account(client, jwt.encode(claims, key, algorithm)).status_code == 401


def test_sign_out_revokes_only_its_own_session(client, device, sign_in):
    second_device = sign_in()

    sign_out(client, device.refresh_token)

    assert device.get_account().status_code == 401
    assert get_error(refresh_session(client, device.refresh_token)) == INVALID_REFRESH_TOKEN
    assert second_device.get_account().status_code == 200


def test_sign_out_is_idempotent(client, device):
    sign_out(client, device.refresh_token)

    assert sign_out(client, device.refresh_token).status_code == 204
