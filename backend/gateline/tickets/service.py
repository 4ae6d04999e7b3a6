from collections.abc import Iterable, Sequence

from sqlmodel import Session, col, select

from gateline.core.errors import NotFoundError
from gateline.core.identifiers import generate_code
from gateline.devices.models import Device
from gateline.events.models import Event
from gateline.tickets.cursors import PageCursor, encode_cursor
from gateline.tickets.models import Ticket, TicketStatus
from gateline.tickets.queries import (
    count_tickets,
    get_change_time,
    get_configuration,
    list_changed_tickets,
)
from gateline.tickets.schemas import TicketInput, TicketPage, TicketRow, UpsertCounts
from gateline.tickets.upsert import upsert_tickets as upsert_tickets

PAGE_SIZE = 500
ISSUED_CODE_RANDOM_LENGTH = 16


def get_ticket_page(session: Session, device: Device, cursor: PageCursor) -> TicketPage:
    """Get the tickets that changed after `cursor`, with the event's current configuration."""
    event_id = device.event_id
    tickets = list_changed_tickets(session, event_id, cursor.updated_after, PAGE_SIZE + 1)
    has_more = len(tickets) > PAGE_SIZE
    tickets = tickets[:PAGE_SIZE]

    ticket_count = cursor.ticket_count
    if ticket_count is None or not has_more:
        ticket_count = count_tickets(session, event_id)
    next_cursor = PageCursor(
        updated_after=get_change_time(tickets[-1]) if tickets else cursor.updated_after,
        ticket_count=ticket_count if has_more else None,
    )
    # The configuration is read after the tickets, so that it includes every ticket's type.
    configuration = get_configuration(session, event_id)
    # model_construct skips a second validation of the tickets, which the table constrains.
    return TicketPage.model_construct(
        **dict(configuration),
        tickets=tickets,
        ticket_count=ticket_count,
        next_cursor=encode_cursor(next_cursor),
        has_more=has_more,
    )


def save_tickets(session: Session, event: Event, tickets: Iterable[TicketInput]) -> UpsertCounts:
    return upsert_tickets(session, event, map(_convert_to_row, tickets))


def issue_tickets(
    session: Session, event: Event, ticket_type_id: str, holder_names: Sequence[str | None]
) -> list[TicketRow]:
    """Create one ticket with a random code for each item of `holder_names`."""
    tickets = [
        TicketInput(
            code=f"{event.id}:{generate_code(ISSUED_CODE_RANDOM_LENGTH)}",
            ticket_type_id=ticket_type_id,
            holder_name=holder_name,
            status=TicketStatus.VALID,
        )
        for holder_name in holder_names
    ]
    save_tickets(session, event, tickets)
    return [_convert_to_row(ticket) for ticket in tickets]


def void_tickets(session: Session, event: Event, codes: Sequence[str]) -> int:
    return _set_status(session, event, codes, TicketStatus.VOID)


def restore_tickets(session: Session, event: Event, codes: Sequence[str]) -> int:
    return _set_status(session, event, codes, TicketStatus.VALID)


def _set_status(session: Session, event: Event, codes: Sequence[str], status: TicketStatus) -> int:
    """Set `status` for all of `codes`, or for none if one is unknown. Return how many changed."""
    statement = select(Ticket).where(Ticket.event_id == event.id, col(Ticket.code).in_(codes))
    tickets = session.exec(statement.order_by(Ticket.id).with_for_update(key_share=True)).all()
    if unknown_codes := set(codes) - {ticket.code for ticket in tickets}:
        message = f"The event has no ticket with the code {min(unknown_codes)!r}."
        raise NotFoundError("ticket_not_found", message)

    changed_count = sum(ticket.status != status for ticket in tickets)
    for ticket in tickets:
        ticket.status = status
        ticket.is_voided_by_import = False
    session.flush()
    return changed_count


def _convert_to_row(ticket: TicketInput) -> TicketRow:
    return TicketRow(ticket.code, ticket.ticket_type_id, ticket.holder_name, ticket.status)
