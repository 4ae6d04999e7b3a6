import os
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02
# A reused connection fails if uvicorn closes it at the same moment for being idle.
CLIENT_HEADERS = {"Connection": "close"}


@dataclass
class Server:
    url: str
    client: httpx2.Client
    log_path: Path

    def read_log(self):
        return self.log_path.read_text()


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, "The condition was not met before the timeout"
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def start_server(*uvicorn_arguments, **environment):
    """Run the API in a uvicorn process, with `environment` added to this process's."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    command = [sys.executable, "-m", "uvicorn", "gateline.main:app", "--port", str(port)]
    with (
        tempfile.TemporaryDirectory() as directory,
        open(Path(directory, "server.log"), "w") as log_file,
        httpx2.Client(
            base_url=url, headers=CLIENT_HEADERS, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        ) as client,
        subprocess.Popen(
            [*command, *uvicorn_arguments],
            cwd=directory,
            env=os.environ | environment,
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        server = Server(url, client, Path(log_file.name))
        try:
            wait_until(lambda: "Uvicorn running" in server.read_log() or process.poll() is not None)
            assert process.poll() is None, server.read_log()
            yield server
        finally:
            process.kill()
