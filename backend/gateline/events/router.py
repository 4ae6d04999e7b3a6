from http import HTTPStatus

from fastapi import APIRouter

from gateline.core.database import SessionDep
from gateline.core.security import OrganizerAuth
from gateline.events import service
from gateline.events.dependencies import EventDep
from gateline.events.schemas import (
    EventCreate,
    EventList,
    EventUpdate,
    GateCreate,
    GateList,
    GateResponse,
    GateUpdate,
    OrganizerEventResponse,
    TicketTypeCreate,
    TicketTypeList,
    TicketTypeResponse,
    TicketTypeUpdate,
)

router = APIRouter(prefix="/organizer/events", tags=["organizer"], dependencies=[OrganizerAuth])


@router.post("", status_code=HTTPStatus.CREATED)
def create_event(session: SessionDep, body: EventCreate) -> OrganizerEventResponse:
    return OrganizerEventResponse.model_validate(service.create_event(session, body))


@router.get("")
def list_events(session: SessionDep) -> EventList:
    return EventList.model_validate({"events": service.list_events(session)})


@router.get("/{event_id}")
def get_event(event: EventDep) -> OrganizerEventResponse:
    return OrganizerEventResponse.model_validate(event)


@router.patch("/{event_id}")
def update_event(session: SessionDep, event: EventDep, body: EventUpdate) -> OrganizerEventResponse:
    return OrganizerEventResponse.model_validate(service.update_event(session, event, body))


@router.post("/{event_id}/ticket-types", status_code=HTTPStatus.CREATED)
def create_ticket_type(
    session: SessionDep, event: EventDep, body: TicketTypeCreate
) -> TicketTypeResponse:
    return TicketTypeResponse.model_validate(service.create_ticket_type(session, event, body))


@router.get("/{event_id}/ticket-types")
def list_ticket_types(session: SessionDep, event: EventDep) -> TicketTypeList:
    ticket_types = service.list_ticket_types(session, event.id)
    return TicketTypeList.model_validate({"ticket_types": ticket_types})


@router.patch("/{event_id}/ticket-types/{ticket_type_id}")
def update_ticket_type(
    session: SessionDep, event: EventDep, ticket_type_id: str, body: TicketTypeUpdate
) -> TicketTypeResponse:
    ticket_type = service.get_ticket_type(session, event.id, ticket_type_id)
    return TicketTypeResponse.model_validate(service.update_ticket_type(session, ticket_type, body))


@router.post("/{event_id}/gates", status_code=HTTPStatus.CREATED)
def create_gate(session: SessionDep, event: EventDep, body: GateCreate) -> GateResponse:
    return GateResponse.model_validate(service.create_gate(session, event, body))


@router.get("/{event_id}/gates")
def list_gates(session: SessionDep, event: EventDep) -> GateList:
    return GateList.model_validate({"gates": service.list_gates(session, event.id)})


@router.patch("/{event_id}/gates/{gate_id}")
def update_gate(
    session: SessionDep, event: EventDep, gate_id: str, body: GateUpdate
) -> GateResponse:
    gate = service.get_gate(session, event.id, gate_id)
    return GateResponse.model_validate(service.update_gate(session, gate, body))


@router.delete("/{event_id}/gates/{gate_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_gate(session: SessionDep, event: EventDep, gate_id: str) -> None:
    service.delete_gate(session, service.get_gate(session, event.id, gate_id))
