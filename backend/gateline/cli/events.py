from datetime import datetime
from getpass import getpass
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from gateline.cli.arguments import EventId, begin_event_session
from gateline.cli.output import print_message, print_result, print_table
from gateline.core.database import begin_session
from gateline.core.errors import InvalidInputError
from gateline.events import service
from gateline.events.models import Event, EventStatus
from gateline.events.schemas import EventCreate, EventUpdate, check_time_zone

app = typer.Typer(help="Create, edit and list events.", no_args_is_help=True)

START_OPTION = typer.Option(help='The local start time, such as "2031-07-19 16:00".')
END_OPTION = typer.Option(help="The local end time. Pairing stops then, scanning 12 hours later.")
TIME_ZONE_OPTION = typer.Option(help="The venue's time zone, such as Europe/Berlin.")
EMAIL_OPTION = typer.Option(help="The address for offline alerts and the closing report.")


@app.command("create")
def create_event(
    name: Annotated[str, typer.Argument(help="The name that gate staff see.")],
    starts_at: Annotated[str, START_OPTION],
    ends_at: Annotated[str, END_OPTION],
    time_zone: Annotated[str, TIME_ZONE_OPTION],
    pin: Annotated[
        str | None, typer.Option(help="The supervisors' 4-digit PIN. Asked for if omitted.")
    ] = None,
    organizer_email: Annotated[str | None, EMAIL_OPTION] = None,
    status: EventStatus = EventStatus.LIVE,
) -> None:
    """Create an event and print its id."""
    request = EventCreate(
        name=name,
        starts_at=_parse_time(starts_at, time_zone),
        ends_at=_parse_time(ends_at, time_zone),
        time_zone=time_zone,
        # Typer's prompt writes to stdout, which a script captures for the id.
        pin=pin or getpass("Supervisor PIN (4 digits): "),
        organizer_email=organizer_email,
        status=status,
    )
    with begin_session() as session:
        event = service.create_event(session, request)
    print_message(f'Created the event "{event.name}".')
    print_result(event.id)


@app.command("edit")
def edit_event(
    event_id: EventId,
    name: Annotated[str | None, typer.Option(help="The new name.")] = None,
    starts_at: Annotated[str | None, START_OPTION] = None,
    ends_at: Annotated[str | None, END_OPTION] = None,
    time_zone: Annotated[str | None, TIME_ZONE_OPTION] = None,
    pin: Annotated[str | None, typer.Option(help="The new 4-digit PIN.")] = None,
    organizer_email: Annotated[str | None, EMAIL_OPTION] = None,
    status: EventStatus | None = None,
) -> None:
    """Change the given values of an event. An empty --organizer-email removes the address."""
    with begin_event_session(event_id) as (session, event):
        time_zone = time_zone or event.time_zone
        if organizer_email is None:
            organizer_email = event.organizer_email
        request = EventUpdate(
            name=name,
            starts_at=None if starts_at is None else _parse_time(starts_at, time_zone),
            ends_at=None if ends_at is None else _parse_time(ends_at, time_zone),
            time_zone=time_zone,
            pin=pin,
            organizer_email=organizer_email or None,
            status=status,
        )
        service.update_event(session, event, request)
    _print_events([event])


@app.command("list")
def list_events() -> None:
    """List all events, latest first."""
    with begin_session() as session:
        _print_events(list(service.list_events(session)))


def _parse_time(text: str, time_zone: str) -> datetime:
    """Parse an ISO 8601 time. One without an offset is local to `time_zone`."""
    try:
        zone = ZoneInfo(check_time_zone(time_zone))
    except ValueError as error:
        raise InvalidInputError("invalid_time_zone", f"--time-zone {error}.") from error

    message = f'"{text}" is not a date and time. Write it like "2031-07-19 16:00".'
    # A bare date would mean midnight, and end an event before its last day.
    if ":" not in text:
        raise InvalidInputError("invalid_time", message)
    try:
        time = datetime.fromisoformat(text)
    except ValueError as error:
        raise InvalidInputError("invalid_time", message) from error
    return time if time.tzinfo else time.replace(tzinfo=zone)


def _print_events(events: list[Event]) -> None:
    rows = [
        (
            event.id,
            event.name,
            f"{event.starts_at.astimezone(ZoneInfo(event.time_zone)):%Y-%m-%d %H:%M}",
            f"{event.ends_at.astimezone(ZoneInfo(event.time_zone)):%Y-%m-%d %H:%M}",
            event.time_zone,
            event.status,
        )
        for event in events
    ]
    headers = ["Id", "Name", "Starts", "Ends", "Time zone", "Status"]
    print_table(headers, rows, "No events yet. Create one with `gateline events create`.")
