"""Events, and the ticket types and gates that configure them."""

import secrets
from collections.abc import Iterable, Sequence
from datetime import datetime

from passlib.hash import hex_sha256
from sqlmodel import Session, col, select

from gateline.core.errors import ConflictError, InvalidInputError, NotFoundError
from gateline.events.models import Event, Gate, TicketType
from gateline.events.schemas import (
    EventCreate,
    EventUpdate,
    GateCreate,
    GateUpdate,
    TicketTypeCreate,
    TicketTypeUpdate,
)

PIN_SALT_BYTES = 16


def create_event(session: Session, request: EventCreate) -> Event:
    _check_period(request.starts_at, request.ends_at)
    event = Event(**request.model_dump(exclude={"pin"}))
    _set_pin(event, request.pin)
    session.add(event)
    session.flush()
    return event


def get_event(session: Session, event_id: str) -> Event:
    event = session.get(Event, event_id)
    if event is None:
        raise NotFoundError("event_not_found", f"No event has the id {event_id!r}.")
    return event


def list_events(session: Session) -> Sequence[Event]:
    return session.exec(select(Event).order_by(col(Event.starts_at).desc(), Event.id)).all()


def update_event(session: Session, event: Event, request: EventUpdate) -> Event:
    _check_period(request.starts_at or event.starts_at, request.ends_at or event.ends_at)
    event.sqlmodel_update(request.model_dump(exclude={"pin"}, exclude_none=True))
    if "organizer_email" in request.model_fields_set:
        event.organizer_email = request.organizer_email
    if request.pin is not None:
        _set_pin(event, request.pin)
    session.flush()
    return event


def create_ticket_type(session: Session, event: Event, request: TicketTypeCreate) -> TicketType:
    _check_name_is_unused(request.name, list_ticket_types(session, event.id))
    ticket_type = TicketType(event_id=event.id, **request.model_dump())
    session.add(ticket_type)
    session.flush()
    return ticket_type


def get_ticket_type(session: Session, event_id: str, ticket_type_id: str) -> TicketType:
    ticket_type = session.get(TicketType, ticket_type_id)
    if ticket_type is None or ticket_type.event_id != event_id:
        message = f"The event has no ticket type with the id {ticket_type_id!r}."
        raise NotFoundError("ticket_type_not_found", message)
    return ticket_type


def list_ticket_types(session: Session, event_id: str) -> Sequence[TicketType]:
    statement = select(TicketType).where(TicketType.event_id == event_id)
    return session.exec(statement.order_by(col(TicketType.created_at), TicketType.id)).all()


def update_ticket_type(
    session: Session, ticket_type: TicketType, request: TicketTypeUpdate
) -> TicketType:
    if request.name and request.name != ticket_type.name:
        _check_name_is_unused(request.name, list_ticket_types(session, ticket_type.event_id))
    ticket_type.sqlmodel_update(request.model_dump(exclude_none=True))
    session.flush()
    return ticket_type


def check_ticket_types_exist(
    session: Session, event_id: str, ticket_type_ids: Iterable[str]
) -> None:
    known_ids = {ticket_type.id for ticket_type in list_ticket_types(session, event_id)}
    if unknown_ids := set(ticket_type_ids) - known_ids:
        message = f"The event has no ticket type with the id {min(unknown_ids)!r}."
        raise InvalidInputError("unknown_ticket_type", message)


def create_gate(session: Session, event: Event, request: GateCreate) -> Gate:
    _check_name_is_unused(request.name, list_gates(session, event.id))
    gate = Gate(event_id=event.id, name=request.name, ticket_type_ids=[])
    _assign_ticket_types(session, gate, request.ticket_type_ids)
    session.add(gate)
    session.flush()
    return gate


def find_gate(session: Session, event_id: str, gate_id: str) -> Gate | None:
    """Find a gate of the event, and prevent its deletion until the transaction ends."""
    statement = select(Gate).where(Gate.id == gate_id, Gate.event_id == event_id)
    return session.exec(statement.with_for_update(read=True, key_share=True)).first()


def get_gate(session: Session, event_id: str, gate_id: str) -> Gate:
    gate = find_gate(session, event_id, gate_id)
    if gate is None:
        raise NotFoundError("gate_not_found", f"The event has no gate with the id {gate_id!r}.")
    return gate


def list_gates(session: Session, event_id: str) -> Sequence[Gate]:
    statement = select(Gate).where(Gate.event_id == event_id)
    return session.exec(statement.order_by(col(Gate.created_at), Gate.id)).all()


def update_gate(session: Session, gate: Gate, request: GateUpdate) -> Gate:
    if request.name and request.name != gate.name:
        _check_name_is_unused(request.name, list_gates(session, gate.event_id))
        gate.name = request.name
    if request.ticket_type_ids is not None:
        _assign_ticket_types(session, gate, request.ticket_type_ids)
    session.flush()
    return gate


def delete_gate(session: Session, gate: Gate) -> None:
    """Delete `gate`. Its devices are left without a gate, and its scans keep their gate_id."""
    session.delete(gate)
    session.flush()


def _assign_ticket_types(session: Session, gate: Gate, ticket_type_ids: list[str]) -> None:
    check_ticket_types_exist(session, gate.event_id, ticket_type_ids)
    gate.ticket_type_ids = list(dict.fromkeys(ticket_type_ids))


def _set_pin(event: Event, pin: str) -> None:
    event.pin_salt = secrets.token_hex(PIN_SALT_BYTES)
    event.pin_hash = hex_sha256.hash(event.pin_salt + pin)


def _check_period(starts_at: datetime, ends_at: datetime) -> None:
    if ends_at <= starts_at:
        raise InvalidInputError("invalid_period", "The event must end later than it starts.")


def _check_name_is_unused(name: str, siblings: Iterable[Gate | TicketType]) -> None:
    if any(sibling.name == name for sibling in siblings):
        raise ConflictError("name_in_use", f"The name {name!r} is already in use in this event.")
