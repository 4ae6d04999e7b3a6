"""Conditions that do not prevent an import, but that the organizer should know of."""

from collections.abc import Iterable

from sqlmodel import Session, select

from gateline.events.models import Event, TicketType
from gateline.events.service import list_gates
from gateline.imports.parsing.ticket_list import TicketList
from gateline.tickets.models import Ticket, TicketStatus


def list_gate_warnings(
    session: Session, event: Event, ticket_types: Iterable[TicketType]
) -> list[str]:
    gates = list_gates(session, event.id)
    admitted_ids = {type_id for gate in gates for type_id in gate.ticket_type_ids}
    names = dict.fromkeys(record.name for record in ticket_types if record.id not in admitted_ids)
    return [f'No gate admits "{name}". Its holders are refused until one does.' for name in names]


def list_status_warnings(session: Session, event: Event, ticket_list: TicketList) -> list[str]:
    """Compare the list with the stored tickets. Call this before saving it."""
    if not ticket_list.columns.status:
        return ["No status column was recognized, so every new ticket is valid."]

    statement = select(Ticket.code).where(
        Ticket.event_id == event.id, Ticket.status == TicketStatus.VOID
    )
    void_codes = set(session.exec(statement))
    row_numbers = [
        ticket.row_number
        for ticket in ticket_list.tickets
        if ticket.status is TicketStatus.VALID and ticket.code in void_codes
    ]
    if not row_numbers:
        return []
    return [
        f"Void tickets that the file makes valid again: {len(row_numbers):,}. "
        f"The first is in row {row_numbers[0]}."
    ]
