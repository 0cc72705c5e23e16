"""Two server processes that share a database and the Redis at TEST_REDIS_URL."""

import os
from contextlib import closing
from uuid import uuid4

import pytest
import requests
from redis import Redis

from tests.support.processes import wait_until
from tests.support.records import build_diary
from tests.support.sockets import DISCONNECT_PACKET, PULL_DUE_PACKET, open_socket

REDIS_URL = os.environ.get("TEST_REDIS_URL")

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="TEST_REDIS_URL is not set")


def count_subscribers():
    with Redis.from_url(REDIS_URL) as redis:
        return redis.pubsub_numsub("flask-socketio")[0][1]


@pytest.fixture
def socket_on_other_server(device, start_server):
    server = start_server(redis_url=REDIS_URL)
    previous_count = count_subscribers()
    with closing(open_socket(server.url, device.access_token)) as socket:
        # A server subscribes in the background when its first socket connects.
        wait_until(lambda: count_subscribers() > previous_count)
        yield socket


def test_push_signals_a_socket_on_another_server(device, start_server, socket_on_other_server):
    server = start_server(redis_url=REDIS_URL)

    requests.post(f"{server.url}/sync", json=build_diary(), headers=device.headers)

    assert socket_on_other_server.recv() == PULL_DUE_PACKET


def test_deletion_closes_a_socket_on_another_server(device, start_server, socket_on_other_server):
    server = start_server(redis_url=REDIS_URL)

    requests.delete(f"{server.url}/account", headers=device.headers)

    assert socket_on_other_server.recv() == DISCONNECT_PACKET


def test_servers_share_rate_limit_counters(start_server):
    limits = {"sign_in_limit_per_address": "1 per minute", "sign_in_limit_per_client": "9/second"}
    servers = [start_server(redis_url=REDIS_URL, **limits) for _ in range(2)]
    body = {"email": f"{uuid4()}@example.com", "password": "incorrect"}

    responses = [requests.post(f"{server.url}/auth/password", json=body) for server in servers]

    assert [response.status_code for response in responses] == [401, 429]
