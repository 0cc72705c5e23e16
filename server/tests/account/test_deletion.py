import runpy
from datetime import timedelta

import pytest

from evenday.extensions import socketio
from tests.support.api import (
    EMAIL,
    OTHER_EMAIL,
    get_error,
    read_code,
    refresh_session,
    request_code,
    verify_code,
    verify_password,
)
from tests.support.database import read_tables
from tests.support.processes import build_environment, run_module, wait_until
from tests.support.records import EARLIER, build_diary, list_records

PUBLIC_TABLES = ["exercises"]


@pytest.fixture
def sweep_task(process_settings, monkeypatch):
    """Return the task that beat schedules, from a worker module loaded on this test's database."""
    for name, value in build_environment(process_settings).items():
        monkeypatch.setenv(name, value)
    celery_app = runpy.run_module("evenday.worker")["celery_app"]
    return celery_app.tasks[celery_app.conf.beat_schedule["sweep"]["task"]]


@pytest.fixture
def populate_account(app, client, sign_in):
    """Return a function that gives an address a row in every table but `PUBLIC_TABLES`."""

    def create_rows(email):
        device = sign_in(email)
        device.push_records(**build_diary())
        device.send_request("PATCH", "/account", json={"eligibleAt": EARLIER})
        socketio.test_client(app, auth={"token": device.access_token})
        request_code(client, email)
        empty_tables = [name for name, rows in read_tables(app).items() if not rows]
        assert empty_tables == PUBLIC_TABLES, "add a row to each new table, to test its erasure"
        return device

    return create_rows


def list_populated_tables(app):
    return [name for name, rows in read_tables(app).items() if rows]


def test_deletion_revokes_the_access_token_of_every_device(device, sign_in):
    second_device = sign_in()

    assert device.delete_account().status_code == 204

    assert device.get_account().status_code == 401
    assert second_device.get_account().status_code == 401


def test_refresh_reports_the_deletion(client, device):
    device.delete_account()

    assert get_error(refresh_session(client, device.refresh_token)) == (401, "account_deleted")


def test_sign_in_by_code_is_refused_after_deletion(client, device, outbox):
    device.delete_account()
    request_code(client)

    response = verify_code(client, read_code(outbox[-1].body))

    assert get_error(response) == (403, "account_deleted")


def test_sign_in_by_password_is_refused_after_deletion(client, device):
    device.set_password()
    device.delete_account()

    assert get_error(verify_password(client)) == (403, "account_deleted")


def test_wrong_password_does_not_reveal_the_deletion(client, device):
    device.delete_account()

    assert get_error(verify_password(client)) == (401, "invalid_credentials")


def test_next_sweep_leaves_only_a_user_row_without_health_data(
    clock, app, sweep_task, populate_account
):
    populate_account(EMAIL).delete_account()
    clock.shift(timedelta(minutes=15))

    sweep_task()

    assert list_populated_tables(app) == ["users"]
    assert read_tables(app)["users"][0].eligible_at is None


@pytest.mark.parametrize(
    ("age", "expected_tables"),
    [(timedelta(days=28, seconds=-1), ["users"]), (timedelta(days=28), [])],
)
def test_sweep_empties_every_table_after_28_days(
    clock, app, sweep_task, populate_account, age, expected_tables
):
    populate_account(EMAIL).delete_account()
    clock.shift(age)

    sweep_task()

    assert list_populated_tables(app) == expected_tables


def test_sweep_is_idempotent(app, sweep_task, populate_account):
    populate_account(EMAIL).delete_account()
    sweep_task()
    tables = read_tables(app)

    sweep_task()

    assert read_tables(app) == tables


def test_sweep_keeps_the_records_of_another_user(clock, sweep_task, populate_account, sign_in):
    page = populate_account(OTHER_EMAIL).pull_records()
    populate_account(EMAIL).delete_account()
    clock.shift(timedelta(days=28))

    sweep_task()

    assert sign_in(OTHER_EMAIL).pull_records() == page


def test_erased_address_can_create_an_empty_account(clock, sweep_task, populate_account, sign_in):
    erased_device = populate_account(EMAIL)
    erased_device.delete_account()
    clock.shift(timedelta(days=28))
    sweep_task()

    device = sign_in()

    assert device.user_id != erased_device.user_id
    assert list_records(device.pull_records()) == []


@pytest.mark.parametrize(("idle_days", "expected_count"), [(89, 1), (90, 0)])
def test_sweep_deletes_a_session_90_days_after_its_last_refresh(
    clock, app, client, sweep_task, device, idle_days, expected_count
):
    clock.shift(timedelta(days=30))
    refresh_session(client, device.refresh_token)
    clock.shift(timedelta(days=idle_days))

    sweep_task()

    assert len(read_tables(app)["sessions"]) == expected_count


def test_worker_process_runs_a_queued_sweep(app, sweep_task, device, process_settings):
    device.push_records(**build_diary())
    device.delete_account()

    sweep_task.delay()
    with run_module(["celery", "--app", "evenday.worker", "worker"], process_settings):
        wait_until(lambda: "pain_entries" not in list_populated_tables(app))

    assert list_populated_tables(app) == ["users"]
