"""Server subprocesses on the loopback interface, for the tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

import requests

from evenday.config import SERVER_DIRECTORY

TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Server:
    url: str
    process: subprocess.Popen[bytes]


def build_environment(settings: Mapping[str, object]) -> dict[str, str]:
    variables = {f"EVENDAY_{name.upper()}": str(value) for name, value in settings.items()}
    return {"EVENDAY_ENV": "development", **variables}


@contextmanager
def run_module(
    arguments: Sequence[str], settings: Mapping[str, object], pass_fds: Sequence[int] = ()
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `arguments`, and kill it on exit."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | build_environment(settings),
        pass_fds=pass_fds,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        kill_process_group(process)


@contextmanager
def run_server(settings: Mapping[str, object]) -> Iterator[Server]:
    """Run gunicorn with the shipped configuration on a port that the system assigns."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["gunicorn", "--bind", f"fd://{listener.fileno()}", "--log-level", "warning"]
        with run_module(arguments, settings, [listener.fileno()]) as process:
            listener.close()
            requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
            yield Server(url, process)


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    if process.poll() is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def wait_until(condition: Callable[[], bool]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(0.02)
