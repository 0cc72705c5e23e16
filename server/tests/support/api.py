"""Requests that tests make as a user of the app."""

import re

EMAIL = "sam@example.com"
OTHER_EMAIL = "alex@example.com"
PASSWORD = "a long walk by the river"


class Device:
    """A signed-in session on the Flask test client."""

    def __init__(self, client, sign_in_body):
        self.client = client
        self.user_id = sign_in_body["user"]["id"]
        self.access_token = sign_in_body["accessToken"]
        self.refresh_token = sign_in_body["refreshToken"]
        self.headers = build_auth_headers(self.access_token)

    def send_request(self, method, path, **options):
        return self.client.open(path, method=method, headers=self.headers, **options)

    def get_account(self):
        return self.send_request("GET", "/account")

    def delete_account(self):
        return self.send_request("DELETE", "/account")

    def set_password(self, password=PASSWORD):
        return self.send_request("PUT", "/account/password", json={"password": password})

    def push_records(self, **collections):
        response = self.send_request("POST", "/sync", json=collections)
        assert response.status_code == 200, response.text
        return response.json

    def pull_records(self, since=0):
        response = self.send_request("GET", "/sync", query_string={"since": since})
        assert response.status_code == 200, response.text
        return response.json


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def request_code(client, email=EMAIL, **options):
    return client.post("/auth/code/request", json={"email": email}, **options)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def verify_password(client, password=PASSWORD, email=EMAIL, **options):
    return client.post("/auth/password", json={"email": email, "password": password}, **options)


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def read_code(message_body):
    return re.search(r"code is (\d{6})", message_body)[1]


def get_error(response):
    """Return the status code and the error code of `response`."""
    return response.status_code, response.json["error"]["code"]


def get_statuses(push_body):
    return [result["status"] for result in push_body["results"]]
