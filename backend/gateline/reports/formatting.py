"""The wording of values that the monitor, the mails, the sheets and the command line share."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from gateline.devices.models import Device, DeviceState
from gateline.events.models import Event
from gateline.reports.schemas import DeviceStatus, EventSummary

MISSING_VALUE = "\N{EN DASH}"


def format_number(value: int) -> str:
    return f"{value:,}"


def format_battery(battery_pct: int | None) -> str:
    return MISSING_VALUE if battery_pct is None else f"{battery_pct}%"


def format_device_state(device: Device | DeviceStatus) -> str:
    if device.state == DeviceState.PAIRED:
        return "Online" if device.online else "Offline"
    return device.state.capitalize()


def format_duration(duration: timedelta) -> str:
    minutes = duration // timedelta(minutes=1)
    return f"{minutes} min" if minutes < 60 else f"{minutes // 60} h"


def format_date_time(instant: datetime, event: Event | EventSummary) -> str:
    local_time = instant.astimezone(ZoneInfo(event.time_zone))
    return f"{local_time:%a} {local_time.day} {local_time:%b %Y, %H:%M}"


def format_period(event: Event | EventSummary) -> str:
    start = format_date_time(event.starts_at, event)
    if event.ends_at - event.starts_at < timedelta(days=1):
        return f"{start} to {event.ends_at.astimezone(ZoneInfo(event.time_zone)):%H:%M}"
    return f"{start} to {format_date_time(event.ends_at, event)}"


def format_precise_time(instant: datetime, summary: EventSummary) -> str:
    return f"{instant.astimezone(ZoneInfo(summary.time_zone)):%H:%M:%S}"


def format_short_time(instant: datetime | None, summary: EventSummary) -> str:
    """Format `instant` in the event's time zone, with its date unless it is within a day."""
    if instant is None:
        return MISSING_VALUE
    local_time = instant.astimezone(ZoneInfo(summary.time_zone))
    if abs(summary.generated_at - instant) < timedelta(days=1):
        return f"{local_time:%H:%M}"
    return f"{local_time.day} {local_time:%b %H:%M}"


def format_provisional_reason(summary: EventSummary) -> str:
    devices = [device for device in summary.devices if device.may_have_unreported_scans]
    labels = ", ".join(device.label or device.id for device in devices)
    return f"Some scans may not have arrived yet from: {labels}."
