"""The mails to an event's organizer. A mail is marked as sent only after the server accepts it."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, func, or_, select, update

from gateline.core.errors import ConflictError
from gateline.core.mail import check_mail_is_configured, send_mail
from gateline.devices.models import OFFLINE_THRESHOLD, Device
from gateline.events.models import Event, EventStatus
from gateline.reports.arrivals import build_arrival_chart
from gateline.reports.rendering import render_template
from gateline.reports.service import get_summary

# Leaves time for the devices' last uploads.
CLOSING_REPORT_DELAY = timedelta(minutes=30)
CLOSING_REPORT_BAR_COUNT = 48


def get_recipient(event: Event) -> str:
    """Return the organizer's address, or raise the reason that mail cannot be sent to it."""
    if event.organizer_email is None:
        raise ConflictError("no_organizer_email", "The event has no organizer email address.")
    check_mail_is_configured()
    return event.organizer_email


def send_closing_report(session: Session, event: Event) -> None:
    recipient = get_recipient(event)
    summary = get_summary(session, event)
    chart = build_arrival_chart(summary, CLOSING_REPORT_BAR_COUNT)
    title = "Provisional closing report" if summary.is_provisional else "Closing report"
    body = render_template("mail/closing_report.txt", summary, chart=chart)
    send_mail(recipient, f"{title}: {event.name}", body)


def is_closing_report_due(now: datetime) -> ColumnElement[bool]:
    is_unsent = col(Event.closing_report_sent_at).is_(None)
    was_extended_since_report = col(Event.closing_report_sent_at) < Event.ends_at
    return or_(
        and_(Event.status == EventStatus.ENDED, is_unsent),
        and_(
            Event.status != EventStatus.ENDED,
            Event.ends_at <= now - CLOSING_REPORT_DELAY,
            or_(is_unsent, was_extended_since_report),
        ),
    )


def send_due_closing_report(session: Session, event: Event, now: datetime) -> None:
    send_closing_report(session, event)
    event.closing_report_sent_at = now


def is_offline_alert_due(now: datetime) -> ColumnElement[bool]:
    return and_(
        Event.status != EventStatus.ENDED,
        Event.starts_at <= now,
        Event.ends_at > now,
        col(Event.id).in_(select(Device.event_id).where(_has_unreported_outage(now))),
    )


def send_offline_alert(session: Session, event: Event, now: datetime) -> None:
    is_affected = and_(Device.event_id == event.id, _has_unreported_outage(now))
    device_ids = session.exec(select(Device.id).where(is_affected)).all()
    if not device_ids:
        return
    summary = get_summary(session, event)
    devices = [device for device in summary.devices if device.id in device_ids]
    subject = devices[0].label if len(devices) == 1 else f"{len(devices)} devices"
    body = render_template("mail/offline_alert.txt", summary, devices=devices)
    send_mail(get_recipient(event), f"{subject} offline: {event.name}", body)
    # A device that reported during the send no longer matches, so its next outage is mailed.
    session.exec(update(Device).where(is_affected).values(offline_notified_at=now))


def _has_unreported_outage(now: datetime) -> ColumnElement[bool]:
    """Match paired, silent devices. A heartbeat clears offline_notified_at."""
    return and_(
        col(Device.paired_at).is_not(None),
        col(Device.revoked_at).is_(None),
        col(Device.offline_notified_at).is_(None),
        func.coalesce(Device.last_heartbeat_at, Device.paired_at) < now - OFFLINE_THRESHOLD,
    )
