"""Ticket listings for organizers."""

from collections.abc import Sequence

from sqlmodel import Session, col, select

from gateline.tickets.models import Ticket, TicketStatus


def search_tickets(session: Session, event_id: str, text: str, limit: int) -> Sequence[Ticket]:
    """List the tickets whose code or holder name contains `text`, ignoring case."""
    statement = select(Ticket).where(
        Ticket.event_id == event_id,
        col(Ticket.code).icontains(text, autoescape=True)
        | col(Ticket.holder_name).icontains(text, autoescape=True),
    )
    return session.exec(statement.order_by(col(Ticket.holder_name), Ticket.code).limit(limit)).all()


def list_issued_tickets(session: Session, event_id: str) -> Sequence[Ticket]:
    """List the valid tickets whose codes this server generated."""
    statement = select(Ticket).where(
        Ticket.event_id == event_id,
        Ticket.status == TicketStatus.VALID,
        col(Ticket.code).startswith(f"{event_id}:", autoescape=True),
    )
    return session.exec(statement.order_by(col(Ticket.holder_name), Ticket.code)).all()
