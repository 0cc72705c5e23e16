"""Gunicorn loads this file from the working directory, in development and in production."""

from evenday.config import Settings

HTTP_THREAD_COUNT = 32

wsgi_app = "evenday:create_app()"
bind = "127.0.0.1:8000"
worker_class = "gthread"
# Each open socket occupies a thread, so HTTP requests need threads beyond the socket limit.
threads = Settings().max_sockets + HTTP_THREAD_COUNT
worker_connections = threads + 1000
# Longer than the idle timeout of common clients, which could otherwise reuse a closing connection.
keepalive = 75
# Open sockets never finish by themselves, so a shutdown lasts this long while one is connected.
graceful_timeout = 5
control_socket_disable = True
