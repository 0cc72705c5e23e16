import logging

from sqlalchemy import text

from evenday.database import begin_write, db
from tests.support.api import (
    EMAIL,
    PASSWORD,
    Device,
    get_error,
    read_code,
    refresh_session,
    request_code,
    verify_code,
    verify_password,
)
from tests.support.records import build_pain_entry
from tests.support.smtp import run_smtp_server

NOTE = "Could not sleep"


def push_with_database_error(app, device):
    with app.app_context(), begin_write():
        db.session.execute(text("ALTER TABLE pain_entries DROP COLUMN level"))
    return device.send_request("POST", "/sync", json={"painEntries": [build_pain_entry(note=NOTE)]})


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/missing").json == {"error": {"code": "not_found", "message": "Not Found"}}


def test_unsupported_method_has_the_error_shape(client):
    response = client.put("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


def test_unhandled_exception_has_the_error_shape_without_details(app, device):
    response = push_with_database_error(app, device)

    assert response.status_code == 500
    assert response.json["error"] == {"code": "internal_error", "message": "Internal Server Error"}


def test_logged_database_error_has_no_diary_content(app, device, caplog):
    push_with_database_error(app, device)

    assert "INSERT INTO pain_entries" in caplog.text
    assert NOTE not in caplog.text


def test_debug_logs_have_no_address_code_token_or_password(build_app, monkeypatch, caplog, capsys):
    monkeypatch.setenv("FLASK_DEBUG", "1")
    # "mail.log" is the logger of the test's own SMTP server.
    caplog.set_level(logging.ERROR, logger="mail.log")
    caplog.set_level(logging.DEBUG)

    with run_smtp_server() as server:
        client = build_app(mail_port=server.port, mail_security="none").test_client()
        request_code(client)
    code = read_code(server.handler.messages[0].get_payload())
    device = Device(client, verify_code(client, code).json)
    device.set_password()
    verify_password(client)
    refresh_session(client, device.refresh_token)
    request_code(client)

    output = caplog.text + "".join(capsys.readouterr())
    assert "SMTP delivery failed" in output
    for secret in (EMAIL, code, PASSWORD, device.access_token, device.refresh_token):
        assert secret not in output


def test_push_with_an_unknown_collection_names_it(device):
    response = device.send_request("POST", "/sync", json={"painEntry": [build_pain_entry()]})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["error"]["fields"]) == ["painEntry"]
