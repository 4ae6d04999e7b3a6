"""Arguments that several commands share, and their resolution to stored records."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Annotated, TypeVar

import typer
from sqlmodel import Session

from gateline.core.database import begin_session
from gateline.core.errors import NotFoundError
from gateline.events.models import Event, Gate, TicketType
from gateline.events.service import get_event, list_gates, list_ticket_types

EventId = Annotated[str, typer.Argument(help="The event's id, from `gateline events list`.")]

RecordT = TypeVar("RecordT", Gate, TicketType)


@contextmanager
def begin_event_session(event_id: str) -> Iterator[tuple[Session, Event]]:
    with begin_session() as session:
        yield session, get_event(session, event_id)


def resolve_gate(session: Session, event: Event, name_or_id: str) -> Gate:
    return _resolve_record(list_gates(session, event.id), name_or_id, "gate")


def resolve_ticket_type(session: Session, event: Event, name_or_id: str) -> TicketType:
    return _resolve_record(list_ticket_types(session, event.id), name_or_id, "ticket type")


def _resolve_record(records: Sequence[RecordT], name_or_id: str, noun: str) -> RecordT:
    matches = [record for record in records if name_or_id in (record.id, record.name)] or [
        record for record in records if record.name.casefold() == name_or_id.casefold()
    ]
    if len(matches) == 1:
        return matches[0]
    names = ", ".join(f'"{record.name}"' for record in records) or "none"
    raise NotFoundError("not_found", f'The event has no {noun} "{name_or_id}". It has: {names}.')
