import pytest

from tests.support.api import get_error
from tests.support.records import EARLIER, LATER


def update_account(device, **fields):
    return device.send_request("PATCH", "/account", json=fields)


def test_updated_fields_reach_a_second_device(device, sign_in):
    fields = {
        "eligibleAt": EARLIER,
        "disclaimerAcceptedAt": LATER,
        "baselineStart": "2025-03-01",
        "timezone": "Europe/London",
    }

    update_account(device, **fields)

    assert sign_in().get_account().json.items() >= fields.items()


def test_omitted_field_keeps_its_value(device):
    user = update_account(device, eligibleAt=EARLIER, timezone="Europe/London").json

    updated_user = update_account(device, baselineStart="2025-03-01").json

    assert updated_user == user | {"baselineStart": "2025-03-01"}


def test_null_clears_a_field(device):
    update_account(device, baselineStart="2025-03-01")

    assert update_account(device, baselineStart=None).json["baselineStart"] is None


def test_read_only_and_unknown_fields_are_ignored(device):
    user = device.get_account().json

    update_account(device, email="new@example.com", deletionRequestedAt=EARLIER, isAdult=True)

    assert device.get_account().json == user


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("eligibleAt", "yesterday"),
        ("baselineStart", "2025-02-30"),
        ("baselineStart", 0),
        ("timezone", None),
        ("timezone", "Europe/London\n"),
    ],
)
def test_invalid_value_is_refused_by_field_name(device, field_name, value):
    response = update_account(device, **{field_name: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["error"]["fields"]) == [field_name]
