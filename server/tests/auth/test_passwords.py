import pytest

from tests.support.api import OTHER_EMAIL, get_error, refresh_session, verify_password
from tests.support.database import read_tables


def test_password_signs_in_to_the_same_account(client, device):
    device.set_password()

    user = verify_password(client, email=" Sam@Example.COM ").json["user"]

    assert (user["id"], user["hasPassword"]) == (device.user_id, True)


def test_password_is_stored_as_an_argon2_hash(app, device):
    device.set_password()

    assert read_tables(app)["users"][0].password_hash.startswith("$argon2id$")


def test_refusal_does_not_reveal_whether_the_account_or_its_password_exists(client, device):
    without_account = verify_password(client, email=OTHER_EMAIL)
    without_password = verify_password(client)
    device.set_password()
    with_wrong_password = verify_password(client, "another password")

    assert get_error(with_wrong_password) == (401, "invalid_credentials")
    assert without_account.json == without_password.json == with_wrong_password.json


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 204), (128, 204), (129, 422)]
)
def test_password_has_8_to_128_code_points(device, length, expected_status):
    assert device.set_password("🌱" * length).status_code == expected_status


def test_composed_and_decomposed_accents_are_the_same_password(client, device):
    device.set_password("caf\u00e9 au lait")

    assert verify_password(client, "cafe\u0301 au lait").status_code == 200


def test_previous_password_is_refused_after_a_change(client, device):
    device.set_password("first password")
    device.set_password("second password")

    assert verify_password(client, "first password").status_code == 401


def test_forgotten_password_is_replaced_after_a_sign_in_by_code(client, device, sign_in):
    device.set_password("forgotten password")

    sign_in().set_password("second password")

    assert verify_password(client, "second password").status_code == 200


def test_change_revokes_only_the_other_sessions(client, device, sign_in):
    second_device = sign_in()

    device.set_password()

    assert device.get_account().status_code == 200
    assert second_device.get_account().status_code == 401
    assert refresh_session(client, second_device.refresh_token).status_code == 401
