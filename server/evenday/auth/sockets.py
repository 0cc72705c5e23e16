"""The open sockets of each session."""

from collections.abc import Iterable

from sqlalchemy import delete

from evenday.auth.models import SocketRow
from evenday.database import begin_write, db
from evenday.extensions import socketio


def add_socket(socket_id: str, session_id: str) -> None:
    """Add a socket to the current write transaction."""
    db.session.add(SocketRow(id=socket_id, session_id=session_id))


def remove_socket(socket_id: str) -> None:
    with begin_write():
        db.session.execute(delete(SocketRow).where(SocketRow.id == socket_id))


def disconnect_sockets(socket_ids: Iterable[str]) -> None:
    """Call this outside a write transaction: the disconnect handler starts its own."""
    for socket_id in socket_ids:
        socketio.server.disconnect(socket_id)
