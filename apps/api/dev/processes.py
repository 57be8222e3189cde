"""Child processes for the deployment tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping
from contextlib import suppress
from pathlib import Path
from typing import Self, TypeVar

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(get_result: Callable[[], Result], timeout_seconds: float = 120) -> Result:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} had no result within {timeout_seconds} seconds.")
        time.sleep(0.05)
    return result


class Process:
    """A shell command in a process group of its own, which writes to `log_path` and runs beside it."""

    def __init__(self, command: str, environment: Mapping[str, str], log_path: Path) -> None:
        self.command = command
        self.environment = environment
        self.log_path = log_path

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.child = subprocess.Popen(
                f"exec {self.command}",
                shell=True,
                env=self.environment,
                cwd=self.log_path.parent,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.child.pid, signal.SIGKILL)
        self.child.wait()

    def read_log(self) -> str:
        return self.log_path.read_text()

    def list_child_ids(self) -> list[int]:
        listing = subprocess.run(["pgrep", "-P", str(self.child.pid)], capture_output=True, text=True)
        return [int(line) for line in listing.stdout.split()]

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_details: object) -> None:
        self.kill()


def build_redis_process(port: int, directory: Path) -> Process:
    return Process(
        f"redis-server --bind 127.0.0.1 --port {port} --save ''", os.environ, directory / "redis.log"
    )
