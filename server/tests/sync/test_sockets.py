from contextlib import closing
from datetime import timedelta

import pytest
import requests
from websocket import ABNF, WebSocketBadStatusException, WebSocketConnectionClosedException

from evenday.extensions import socketio
from evenday.socket_limits import MAX_RECEIVED_BYTES
from tests.support.api import OTHER_EMAIL
from tests.support.database import read_tables
from tests.support.processes import wait_until
from tests.support.records import build_diary
from tests.support.sockets import PULL_DUE_PACKET, open_socket


@pytest.fixture
def connect_socket(app):
    return lambda device: socketio.test_client(app, auth={"token": device.access_token})


def list_events(socket):
    return [event["name"] for event in socket.get_received()]


def test_push_signals_a_second_device_over_a_websocket(device, sign_in, start_server):
    server = start_server()

    with closing(open_socket(server.url, sign_in().access_token)) as socket:
        requests.post(f"{server.url}/sync", json=build_diary(), headers=device.headers)

        assert socket.recv() == PULL_DUE_PACKET


def test_push_signals_only_its_own_user(device, sign_in, connect_socket):
    own_socket, other_socket = connect_socket(sign_in()), connect_socket(sign_in(OTHER_EMAIL))

    device.push_records(**build_diary())

    assert (list_events(own_socket), list_events(other_socket)) == (["pull_due"], [])


def test_push_that_changes_nothing_sends_no_signal(device, connect_socket):
    diary = build_diary()
    device.push_records(**diary)
    socket = connect_socket(device)

    device.push_records(**diary)

    assert list_events(socket) == []


@pytest.mark.parametrize("auth", [None, "text", {"token": 5}, {"token": "x"}, {"token": "\ud83d"}])
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_socket_with_an_expired_token_is_refused(clock, device, connect_socket):
    clock.shift(timedelta(minutes=15))

    assert not connect_socket(device).is_connected()


def test_socket_of_a_deleted_account_is_refused(device, connect_socket):
    device.delete_account()

    assert not connect_socket(device).is_connected()


def test_deletion_disconnects_only_the_sockets_of_that_user(device, sign_in, connect_socket):
    sockets = [connect_socket(owner) for owner in (device, sign_in(), sign_in(OTHER_EMAIL))]

    device.delete_account()

    assert [socket.is_connected() for socket in sockets] == [False, False, True]


def test_password_change_disconnects_only_the_other_sessions(device, sign_in, connect_socket):
    sockets = [connect_socket(device), connect_socket(sign_in())]

    device.set_password()

    assert [socket.is_connected() for socket in sockets] == [True, False]


def test_sign_out_disconnects_its_socket(client, device, connect_socket):
    socket = connect_socket(device)

    client.post("/auth/sign-out", json={"refreshToken": device.refresh_token})

    assert not socket.is_connected()


def test_closed_socket_leaves_no_row(app, device, connect_socket):
    connect_socket(device).disconnect()

    assert read_tables(app)["sockets"] == []


def test_polling_transport_is_refused(client):
    assert client.get("/socket.io/?EIO=4&transport=polling").status_code == 400


def test_http_is_served_while_the_socket_limit_is_reached(device, start_server):
    server = start_server(max_sockets=40)
    sockets = [open_socket(server.url, device.access_token) for _ in range(40)]

    with pytest.raises(WebSocketBadStatusException, match="too_many_sockets"):
        open_socket(server.url, device.access_token)

    assert requests.get(f"{server.url}/health", timeout=30).status_code == 200
    assert all(socket.connected for socket in sockets)


def test_closed_socket_no_longer_counts_towards_the_limit(device, start_server):
    server = start_server(max_sockets=1)

    open_socket(server.url, device.access_token).close()
    wait_until(lambda: requests.get(f"{server.url}/socket.io/").status_code != 503)

    assert open_socket(server.url, device.access_token).connected


def test_socket_is_closed_before_an_oversized_message_ends(device, start_server):
    socket = open_socket(start_server().url, device.access_token)

    socket.send_frame(ABNF.create_frame("x" * MAX_RECEIVED_BYTES, ABNF.OPCODE_TEXT, fin=0))

    with pytest.raises((WebSocketConnectionClosedException, ConnectionResetError)):
        socket.recv()
