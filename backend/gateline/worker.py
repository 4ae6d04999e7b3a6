"""The job worker's entry point: `celery -A gateline.worker worker --beat`."""

from gateline.core.jobs import celery_app
from gateline.core.settings import get_settings
from gateline.imports.tasks import expire_imports
from gateline.reports.tasks import send_due_closing_reports, send_offline_alerts

SCHEDULE_INTERVAL_SECONDS = 60

settings = get_settings()
if not settings.redis_url:
    raise SystemExit("REDIS_URL is not set. The worker needs it, e.g. redis://localhost:6379/0.")

celery_app.conf.update(
    broker_url=settings.redis_url,
    broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
    broker_connection_max_retries=None,
    beat_schedule={
        task.name: {
            "task": task.name,
            "schedule": SCHEDULE_INTERVAL_SECONDS,
            # Each run finds all due work, so a run that missed its turn is redundant.
            "options": {"expires": SCHEDULE_INTERVAL_SECONDS},
        }
        for task in (send_offline_alerts, send_due_closing_reports, expire_imports)
    },
)
