"""WSGI middleware. It wraps Socket.IO too, whose requests never reach Flask's request hooks."""

from collections.abc import Iterable
from typing import Protocol, cast
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from evenday.config import MAX_REQUEST_BYTES, Settings
from evenday.errors import ApiError, format_http_error
from evenday.socket_limits import limit_sockets

HSTS_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


class _WrappableApp(Protocol):
    """Flask documents assignment to `wsgi_app` but declares it as a method."""

    wsgi_app: WSGIApplication


def init_middleware(app: Flask, settings: Settings) -> None:
    wsgi_app = limit_sockets(app.wsgi_app, settings.max_sockets)
    app.before_request(_reject_oversized_body)
    app.after_request(_set_default_cache_control)
    if settings.env == "production":
        wsgi_app = ProxyFix(_require_https(wsgi_app), x_for=settings.proxy_count, x_proto=1)
        app.after_request(_set_hsts)
    cast(_WrappableApp, app).wsgi_app = wsgi_app


def _require_https(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["wsgi.url_scheme"] in ("https", "wss"):
            return wsgi_app(environ, start_response)
        error = ApiError(403, "https_required", "The request scheme must be https.")
        return format_http_error(error)(environ, start_response)

    return handle_request


def _reject_oversized_body() -> None:
    # A chunked body has no Content-Length, so its size is known only after it is read.
    byte_count = request.content_length or len(request.get_data())
    if byte_count > MAX_REQUEST_BYTES:
        raise ApiError(413, "request_too_large", f"The body exceeds {MAX_REQUEST_BYTES} bytes.")


def _set_default_cache_control(response: Response) -> Response:
    """Keep tokens and diary content out of the phone's HTTP cache, which outlives a sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def _set_hsts(response: Response) -> Response:
    response.headers["Strict-Transport-Security"] = f"max-age={HSTS_MAX_AGE_SECONDS}"
    return response
