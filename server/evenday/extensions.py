from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_socketio import SocketIO

from evenday.mail import VerifiedMail

limiter = Limiter(get_remote_address)
mail = VerifiedMail()
socketio = SocketIO()


def init_extensions(app: Flask) -> None:
    limiter.init_app(app)
    mail.init_app(app)
    socketio.init_app(
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=app.config["SOCKETIO_MESSAGE_QUEUE"],
        # An empty list turns CORS handling off: sockets authenticate by token, never by cookie.
        cors_allowed_origins=[],
    )
