"""A real SMTP server on the loopback interface that stores what it receives."""

import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(**options):
    controller = Controller(RecordingHandler(), "127.0.0.1", find_free_port(), **options)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
