"""Saves a ticket list. The command and the upload job both call this."""

from collections.abc import Iterator
from itertools import chain

from sqlmodel import Session, text

from gateline.events.models import Event
from gateline.imports.parsing.ticket_list import TicketList
from gateline.imports.schemas import ImportOptions, ImportResult
from gateline.imports.ticket_types import (
    ResolvedTypes,
    get_default_type_name,
    get_retained_type_ids,
    resolve_ticket_types,
)
from gateline.imports.warnings import list_gate_warnings, list_status_warnings
from gateline.tickets.schemas import TicketRow
from gateline.tickets.search import list_issued_tickets
from gateline.tickets.service import upsert_tickets

LOCK_EVENT_IMPORTS = text("SELECT pg_advisory_xact_lock(hashtext('import'), hashtext(:event_id))")


def import_ticket_list(
    session: Session, event: Event, ticket_list: TicketList, options: ImportOptions
) -> ImportResult:
    """Apply the whole list. An error or a dry run leaves the session's transaction unchanged."""
    with session.begin_nested() as savepoint:
        # Concurrent imports would otherwise both create the same ticket type.
        session.connection().execute(LOCK_EVENT_IMPORTS, {"event_id": event.id})
        retained_type_ids = get_retained_type_ids(session, event, ticket_list)
        ticket_types = resolve_ticket_types(
            session,
            event,
            (ticket for ticket in ticket_list.tickets if ticket.code not in retained_type_ids),
            get_default_type_name(session, event, ticket_list, options),
        )
        warnings = [
            *ticket_list.warnings,
            *list_status_warnings(session, event, ticket_list),
            *list_gate_warnings(session, event, ticket_types.by_listed_name.values()),
        ]

        rows = _build_rows(ticket_list, ticket_types, retained_type_ids)
        if options.void_missing:
            rows = chain(rows, _list_unlisted_issued_rows(session, event, ticket_list))
        counts = upsert_tickets(
            session, event, rows, void_missing=options.void_missing, is_import=True
        )
        if options.dry_run:
            savepoint.rollback()

    return ImportResult(
        **counts.model_dump(),
        dry_run=options.dry_run,
        row_count=len(ticket_list.tickets),
        columns=ticket_list.columns,
        created_ticket_types=ticket_types.created_names,
        warnings=warnings,
    )


def _build_rows(
    ticket_list: TicketList, ticket_types: ResolvedTypes, retained_type_ids: dict[str, str]
) -> Iterator[TicketRow]:
    type_ids = {name: record.id for name, record in ticket_types.by_listed_name.items()}
    # An empty cell clears a stored holder name. A file without the column keeps it.
    missing_name = "" if ticket_list.columns.holder_name else None
    for ticket in ticket_list.tickets:
        yield TicketRow(
            code=ticket.code,
            ticket_type_id=retained_type_ids.get(ticket.code) or type_ids[ticket.type_name],
            holder_name=ticket.holder_name or missing_name,
            status=ticket.status,
        )


def _list_unlisted_issued_rows(
    session: Session, event: Event, ticket_list: TicketList
) -> list[TicketRow]:
    """Return rows that exempt issued tickets from void_missing: no shop's export has them."""
    listed_codes = {ticket.code for ticket in ticket_list.tickets}
    return [
        TicketRow(ticket.code, ticket.ticket_type_id)
        for ticket in list_issued_tickets(session, event.id)
        if ticket.code not in listed_codes
    ]
