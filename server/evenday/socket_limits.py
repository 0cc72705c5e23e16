"""WSGI middleware that bounds the threads and memory that sockets can occupy."""

from collections.abc import Iterable
from socket import socket
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from evenday.errors import ApiError, format_http_error

# A client sends only its token and heartbeats, which reach this total after about two days.
MAX_RECEIVED_BYTES = 64 * 1024


class _BoundedSocket:
    """A socket that reports end of stream after `MAX_RECEIVED_BYTES`.

    Engine.IO checks the size of a WebSocket message only after buffering all of it.
    """

    def __init__(self, connection: socket) -> None:
        self._connection = connection
        self._received_bytes = 0

    def recv(self, size: int) -> bytes:
        data = self._connection.recv(size)
        self._received_bytes += len(data)
        return data if self._received_bytes <= MAX_RECEIVED_BYTES else b""

    def __getattr__(self, name: str) -> object:
        return getattr(self._connection, name)


def limit_sockets(wsgi_app: WSGIApplication, max_sockets: int) -> WSGIApplication:
    """Refuse sockets beyond `max_sockets`. A socket's WSGI call lasts until it closes."""
    semaphore = BoundedSemaphore(max_sockets)

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return wsgi_app(environ, start_response)
        if connection := environ.get("gunicorn.socket"):
            environ["gunicorn.socket"] = _BoundedSocket(connection)
        if not semaphore.acquire(blocking=False):
            error = ApiError(503, "too_many_sockets", f"{max_sockets} sockets are already open.")
            return format_http_error(error)(environ, start_response)
        try:
            return wsgi_app(environ, start_response)
        finally:
            semaphore.release()

    return handle_request
