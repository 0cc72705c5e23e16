import socket
import ssl
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
import trustme

from tests.support.api import EMAIL, get_error, read_code, request_code, verify_code
from tests.support.records import build_diary
from tests.support.smtp import find_free_port, run_smtp_server

MAIL_UNAVAILABLE = (503, "mail_unavailable")

tls_modes = pytest.mark.parametrize(
    ("security", "context_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_smtp_server(certificate_authority, context_option):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    with run_smtp_server(**{context_option: context}) as server:
        yield server


@pytest.fixture
def unresponsive_listener():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.settimeout(30)
        yield listener


@pytest.fixture
def build_client(build_app):
    def create_client(port, security="none", **overrides):
        return build_app(mail_port=port, mail_security=security, **overrides).test_client()

    return create_client


def test_code_delivered_by_smtp_signs_in(build_client):
    with run_smtp_server() as server:
        client = build_client(server.port)
        request_code(client)

    (message,) = server.handler.messages
    assert message["To"] == EMAIL
    assert verify_code(client, read_code(message.get_payload())).status_code == 200


@tls_modes
def test_server_with_a_trusted_certificate_receives_the_code(
    build_client, tls_smtp_server, security, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        request_code(build_client(tls_smtp_server.port, security))

    assert len(tls_smtp_server.handler.messages) == 1


@tls_modes
def test_server_with_an_untrusted_certificate_is_refused(build_client, tls_smtp_server, security):
    response = request_code(build_client(tls_smtp_server.port, security))

    assert get_error(response) == MAIL_UNAVAILABLE
    assert tls_smtp_server.handler.messages == []


def test_stopped_smtp_server_gives_an_error(build_client):
    assert get_error(request_code(build_client(find_free_port()))) == MAIL_UNAVAILABLE


def test_delivered_code_is_valid_after_a_failed_resend(build_client):
    with run_smtp_server() as server:
        client = build_client(server.port)
        request_code(client)
    code = read_code(server.handler.messages[0].get_payload())

    assert get_error(request_code(client)) == MAIL_UNAVAILABLE
    assert verify_code(client, code).status_code == 200


def test_unresponsive_smtp_server_times_out(build_client, unresponsive_listener):
    client = build_client(unresponsive_listener.getsockname()[1], mail_timeout_seconds=0.1)

    assert get_error(request_code(client)) == MAIL_UNAVAILABLE


def test_push_succeeds_while_a_code_request_waits_for_smtp(
    device, start_server, unresponsive_listener
):
    server = start_server(mail_port=unresponsive_listener.getsockname()[1], mail_timeout_seconds=60)

    with ThreadPoolExecutor() as executor:
        url = f"{server.url}/auth/code/request"
        code_request = executor.submit(requests.post, url, json={"email": EMAIL})
        smtp_connection, _address = unresponsive_listener.accept()
        with smtp_connection:
            push = requests.post(f"{server.url}/sync", json=build_diary(), headers=device.headers)

            assert push.status_code == 200
            assert not code_request.done()
