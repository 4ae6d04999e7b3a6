"""Ticket listings for organizers."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, literal, literal_column, select

from gateline.tickets.models import Ticket, TicketStatus

COMBINING_MARKS = "[\u0300-\u036f]"


def search_tickets(session: Session, event_id: str, text: str, limit: int) -> Sequence[Ticket]:
    """List the tickets whose code or holder name has each word of `text`, in any order."""
    ticket_text = _fold_text(func.concat_ws(" ", Ticket.code, Ticket.holder_name))
    statement = select(Ticket).where(
        Ticket.event_id == event_id,
        *(func.strpos(ticket_text, _fold_text(literal(word))) > 0 for word in text.split()),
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


def _fold_text(text: ColumnElement[str]) -> ColumnElement[str]:
    """Remove case and accents."""
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    return func.lower(func.regexp_replace(decomposed_text, COMBINING_MARKS, "", "g"))
