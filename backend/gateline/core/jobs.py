"""The Celery application, and the dispatch of requested jobs."""

import logging
from typing import Any

from celery import Celery, Task
from kombu import Producer
from kombu.exceptions import OperationalError

from gateline.core.settings import get_settings

BROKER_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)

celery_app = Celery("gateline")
celery_app.conf.update(task_ignore_result=True, task_acks_late=True, worker_prefetch_multiplier=1)


def enqueue_job(task: "Task[Any, None]", *arguments: str) -> None:
    """Publish `task` to the worker, or run it inline if Redis is not configured or unreachable.

    Commit first: the task opens its own session. It must tolerate being delivered twice.
    """
    settings = get_settings()
    if settings.redis_url:
        transport_options = {
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        }
        try:
            with celery_app.connection_for_write(
                settings.redis_url, transport_options=transport_options
            ) as connection:
                task.apply_async(arguments, producer=Producer(connection), retry=False)
            return
        except OperationalError:
            logger.warning("REDIS_URL is unreachable; running task %s inline", task.name)
    task(*arguments)
