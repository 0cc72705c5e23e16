import pytest
from pydantic import ValidationError

from evenday import create_app
from tests.support.api import get_error, request_code

HTTPS_HEADERS = {"X-Forwarded-Proto": "https"}


@pytest.fixture
def app(build_app):
    return build_app(env="production", secret_key="k" * 32, code_limit_per_client="1 per minute")


def request_code_through_proxy(client, forwarded_for):
    return request_code(client, headers=HTTPS_HEADERS | {"X-Forwarded-For": forwarded_for})


def test_server_does_not_start_without_a_secret_key():
    with pytest.raises(ValidationError, match="EVENDAY_SECRET_KEY is required"):
        create_app()


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("EVENDAY_SECRET_KEY", "guessable")

    with pytest.raises(ValidationError, match="at least 32") as error:
        create_app()

    assert "guessable" not in str(error.value)


def test_development_secret_key_differs_between_data_directories(build_app, tmp_path):
    first_app = build_app(data_directory=tmp_path / "first")
    second_app = build_app(data_directory=tmp_path / "second")

    assert first_app.secret_key != second_app.secret_key


@pytest.mark.parametrize("path", ["/health", "/sync", "/socket.io/?EIO=4&transport=websocket"])
def test_plain_http_is_refused(client, path):
    assert get_error(client.get(path)) == (403, "https_required")


@pytest.mark.parametrize("path", ["/health", "/missing"])
def test_https_response_has_hsts(client, path):
    response = client.get(path, headers=HTTPS_HEADERS)

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


def test_clients_behind_one_proxy_have_separate_rate_limits(client):
    request_code_through_proxy(client, "192.0.2.1")

    assert request_code_through_proxy(client, "192.0.2.2").status_code == 204


def test_rate_limit_ignores_addresses_that_the_client_prepends(client):
    request_code_through_proxy(client, "192.0.2.1")

    assert request_code_through_proxy(client, "198.51.100.9, 192.0.2.1").status_code == 429
