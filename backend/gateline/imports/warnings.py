"""Conditions that do not prevent an import, but that the organizer should know of."""

from collections import defaultdict
from collections.abc import Iterable

from sqlmodel import Session, select

from gateline.events.models import Event, TicketType
from gateline.events.service import list_gates
from gateline.imports.parsing.ticket_list import TicketList
from gateline.tickets.models import Ticket, TicketStatus

RESTORED_WARNING = "Void tickets that the file makes valid again"
KEPT_VOID_WARNING = "Tickets that are valid in the file, but were voided here and stay void"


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

    statement = select(Ticket.code, Ticket.is_voided_by_import).where(
        Ticket.event_id == event.id, Ticket.status == TicketStatus.VOID
    )
    is_restorable_by_code = dict(session.exec(statement).all())
    row_numbers_by_warning: dict[str, list[int]] = defaultdict(list)
    for ticket in ticket_list.tickets:
        if ticket.status is TicketStatus.VALID and ticket.code in is_restorable_by_code:
            warning = RESTORED_WARNING if is_restorable_by_code[ticket.code] else KEPT_VOID_WARNING
            row_numbers_by_warning[warning].append(ticket.row_number)
    return [
        f"{warning}: {len(row_numbers):,}. The first is in row {row_numbers[0]}."
        for warning, row_numbers in row_numbers_by_warning.items()
    ]
