"""A real Celery worker and a local SMTP server. Tests marked `redis` run only with REDIS_URL."""

import email.policy
import os
import subprocess
import sys
import uuid

import pytest
import redis
from aiosmtpd.controller import Controller

from gateline.core.settings import get_settings
from tests.servers import find_free_port, wait_until

# Read at import, before the fixtures remove it from the environment.
REDIS_URL = os.environ.get("REDIS_URL")


def pytest_collection_modifyitems(config, items):
    if not REDIS_URL:
        config.hook.pytest_deselected(items=[item for item in items if requires_redis(item)])
        items[:] = [item for item in items if not requires_redis(item)]


def requires_redis(item):
    return item.get_closest_marker("redis") is not None


def set_settings(monkeypatch, **environment):
    for name, value in environment.items():
        monkeypatch.setenv(name, str(value))
    get_settings.cache_clear()


@pytest.fixture
def celery_worker_process(monkeypatch, tmp_path):
    """Start a worker with the test's environment. Request it after fixtures that set settings."""
    key_prefix = f"gateline-test-{uuid.uuid4().hex}:"
    set_settings(monkeypatch, REDIS_URL=REDIS_URL, REDIS_KEY_PREFIX=key_prefix)
    log_path = tmp_path / "worker.log"
    command = [sys.executable, "-m", "celery", "-A", "gateline.worker", "worker"]
    options = ["--pool=solo", "--loglevel=INFO", "--without-mingle", "--without-gossip"]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            command + options, cwd=tmp_path, stdout=log_file, stderr=log_file
        ) as worker,
    ):
        try:
            wait_until(lambda: "ready." in log_path.read_text() or worker.poll() is not None)
            assert worker.poll() is None, log_path.read_text()
            yield log_path
        finally:
            worker.kill()
    with redis.from_url(REDIS_URL) as connection:
        for key in connection.scan_iter(f"{key_prefix}*"):
            connection.delete(key)


class Inbox:
    """An aiosmtpd handler that refuses the next `refusal_count` mails and keeps the others."""

    def __init__(self):
        self.messages = []
        self.refusal_count = 0
        self.on_receive = lambda: None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.on_receive()
        if self.refusal_count:
            self.refusal_count -= 1
            return "451 Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def inbox(monkeypatch):
    inbox = Inbox()
    controller = Controller(
        inbox, hostname="127.0.0.1", port=find_free_port(), server_hostname="localhost"
    )
    controller.start()
    set_settings(
        monkeypatch,
        SMTP_HOST=controller.hostname,
        SMTP_PORT=controller.port,
        SMTP_SECURITY="none",
        SMTP_SENDER="Gateline <gateline@example.org>",
    )
    yield inbox
    controller.stop()
