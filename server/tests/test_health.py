from tests.support.api import get_error


def test_health_is_ok_without_a_token(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_fails_on_a_database_that_is_not_migrated(build_app):
    response = build_app(create_tables=False).test_client().get("/health")

    assert get_error(response) == (503, "database_unavailable")
