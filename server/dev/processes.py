"""A server in a child process on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import IO

import httpx2

from kitted.settings import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 60


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"the condition was still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_server_process(
    module: str, environment: dict[str, str], log_file: IO[str] | int = subprocess.DEVNULL
) -> Iterator[str]:
    """Run `python -m module`, and yield its base URL once `/health` answers."""
    port = find_free_port()
    base_url = f"http://{LOOPBACK_HOST}:{port}"
    defaults = {"HOST": LOOPBACK_HOST, "PORT": str(port), "ENV_FILE": os.devnull}
    process = subprocess.Popen(
        [sys.executable, "-m", module],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **defaults, **environment},
        stdout=log_file,
        stderr=subprocess.STDOUT,
    )

    def is_ready() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"`python -m {module}` exited with status {process.returncode}")
        try:
            return httpx2.get(f"{base_url}/health").is_success
        except httpx2.TransportError:
            return False

    try:
        wait_until(is_ready)
        yield base_url
    finally:
        process.terminate()
        process.wait()
