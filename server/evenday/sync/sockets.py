"""Socket.IO handlers. A socket carries no records; it only signals that a pull is due."""

from typing import Protocol, cast

from flask import request
from flask_socketio import ConnectionRefusedError, join_room

from evenday.auth.sessions import lock_user
from evenday.auth.sockets import add_socket, remove_socket
from evenday.auth.tokens import decode_token
from evenday.database import begin_write
from evenday.errors import ApiError
from evenday.extensions import socketio


class _SocketRequest(Protocol):
    """Flask-SocketIO adds `sid` to the request during an event handler."""

    sid: str


def register_socket_handlers() -> None:
    socketio.on_event("connect", _handle_connect)
    socketio.on_event("disconnect", _handle_disconnect)


def emit_pull_due(user_id: str) -> None:
    socketio.emit("pull_due", to=user_id)


def _handle_connect(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    identity = decode_token(token, "access") if isinstance(token, str) else None
    if identity is None:
        raise ConnectionRefusedError("unauthorized")
    try:
        with begin_write():
            lock_user(identity)
            add_socket(_get_socket_id(), identity.session_id)
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from error
    join_room(identity.user_id)


def _handle_disconnect(_reason: str) -> None:
    remove_socket(_get_socket_id())


def _get_socket_id() -> str:
    return cast(_SocketRequest, request).sid
