"""A blocking Socket.IO connection without background threads, for the tests and benchmarks."""

import json

from websocket import WebSocket, create_connection

from tests.support.processes import TIMEOUT_SECONDS

CONNECT_PACKET = "40"
DISCONNECT_PACKET = "41"
PING_PACKET = "2"
PONG_PACKET = "3"
PULL_DUE_PACKET = '42["pull_due"]'


def open_socket(server_url: str, access_token: str) -> WebSocket:
    url = f"{server_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
    connection: WebSocket = create_connection(url, timeout=TIMEOUT_SECONDS)
    connection.recv()  # The Engine.IO handshake.
    connection.send(CONNECT_PACKET + json.dumps({"token": access_token}))
    reply = str(connection.recv())
    if not reply.startswith(CONNECT_PACKET):
        raise ConnectionError(f"expected a connect packet, received {reply!r}")
    return connection
