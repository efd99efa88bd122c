"""Child processes for the production tests."""

import os
import signal
import socket
import subprocess
import time
from contextlib import ExitStack
from pathlib import Path

LOOPBACK = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[2]
# Generous, because several processes start at once on what may be a busy machine.
TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.05


def find_free_ports(port_count):
    with ExitStack() as stack:
        servers = [
            stack.enter_context(socket.create_server((LOOPBACK, 0))) for _ in range(port_count)
        ]
        return [server.getsockname()[1] for server in servers]


def wait_until(get_result, description):
    """Return the first truthy result of `get_result`, or fail after TIMEOUT_SECONDS."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"Timed out waiting for {description}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


class ProcessGroup:
    """A command and its children. It is ready when its output contains `ready_text`."""

    def __init__(self, command, environment, log_path, ready_text):
        self._command = command
        self._environment = environment
        self._log_path = log_path
        self._ready_text = ready_text
        self._process = None

    def start(self):
        with self._log_path.open("w") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                process_group=0,
            )

    def wait_until_ready(self):
        wait_until(self._is_ready, f"{self._ready_text!r} in {self._log_path}")

    def restart(self):
        self.kill()
        self.start()
        self.wait_until_ready()

    def suspend(self):
        """Stop the processes but leave their connections open, like a network partition."""
        os.killpg(self._process.pid, signal.SIGSTOP)

    def kill(self):
        if self._process.poll() is None:
            os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()

    def read_log(self):
        return self._log_path.read_text()

    def _is_ready(self):
        assert self._process.poll() is None, f"{self._command} exited:\n{self.read_log()}"
        return self._ready_text in self.read_log()
