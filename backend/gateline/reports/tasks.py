"""The Celery tasks of the reports. gateline.worker schedules those without parameters."""

from collections.abc import Callable
from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, select

from gateline.core.clock import get_current_time
from gateline.core.database import begin_session
from gateline.core.jobs import celery_app
from gateline.core.logs import log_error, logger
from gateline.core.mail import MailDeliveryError, is_mail_configured
from gateline.events.models import Event
from gateline.events.service import get_event
from gateline.reports import mails

MAX_MAIL_RETRIES = 8
FIRST_RETRY_DELAY_SECONDS = 5


@celery_app.task(
    name="reports.send_requested_closing_report",
    autoretry_for=(MailDeliveryError,),
    max_retries=MAX_MAIL_RETRIES,
    retry_backoff=FIRST_RETRY_DELAY_SECONDS,
)
def send_requested_closing_report(event_id: str) -> None:
    with begin_session() as session:
        mails.send_closing_report(session, get_event(session, event_id))


@celery_app.task(name="reports.send_due_closing_reports")
def send_due_closing_reports() -> None:
    _send_due_mails(mails.is_closing_report_due, mails.send_due_closing_report)


@celery_app.task(name="reports.send_offline_alerts")
def send_offline_alerts() -> None:
    _send_due_mails(mails.is_offline_alert_due, mails.send_offline_alert)


def _send_due_mails(
    is_due: Callable[[datetime], ColumnElement[bool]],
    send_event_mail: Callable[[Session, Event, datetime], None],
) -> None:
    """Mail each due event in its own transaction. A failed mail stays due for the next run."""
    if not is_mail_configured():
        return
    now = get_current_time()
    due_events = select(Event).where(col(Event.organizer_email).is_not(None), is_due(now))
    with begin_session() as session:
        event_ids = [event.id for event in session.exec(due_events)]

    for event_id in event_ids:
        try:
            with begin_session() as session:
                if not _try_lock(session, f"{send_event_mail.__name__}:{event_id}"):
                    continue
                # Another worker may have sent the mail since the first query.
                if event := session.exec(due_events.where(Event.id == event_id)).first():
                    send_event_mail(session, event, now)
        except MailDeliveryError as error:
            logger.warning("The mail for event %s will be retried. %s", event_id, error.message)
        except Exception as error:  # noqa: BLE001 - one event must not block the others' mails
            log_error(f"The mail for event {event_id} failed", error)


def _try_lock(session: Session, name: str) -> bool:
    # An advisory lock, because a row lock would make heartbeats and pairing wait for SMTP.
    lock = func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0))
    return bool(session.exec(select(lock)).one())
