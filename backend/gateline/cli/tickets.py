from pathlib import Path
from typing import Annotated

import typer

from gateline.cli.arguments import EventId, begin_event_session, resolve_ticket_type
from gateline.cli.output import (
    create_progress,
    format_count,
    print_message,
    print_table,
    print_warning,
)
from gateline.cli.sheets import write_ticket_sheet
from gateline.cli.ticket_import import import_tickets
from gateline.core.errors import InvalidInputError, NotFoundError
from gateline.events.service import list_ticket_types
from gateline.imports.warnings import list_gate_warnings
from gateline.tickets import service
from gateline.tickets.search import list_issued_tickets, search_tickets

MAX_ISSUE_COUNT = 10_000
MAX_LISTED_TICKETS = 100

TicketCodes = Annotated[list[str], typer.Argument(help="The tickets' codes.")]

app = typer.Typer(help="Import, issue, find, void and restore tickets.", no_args_is_help=True)
app.command("import")(import_tickets)


@app.command("issue")
def issue_tickets(
    event_id: EventId,
    type_name: Annotated[str, typer.Option("--type", help="The ticket type's name or id.")],
    holder_names: Annotated[
        list[str] | None,
        typer.Option("--holder", help="Issue a ticket to this person. Repeat it for several."),
    ] = None,
    count: Annotated[
        int | None,
        typer.Option(min=1, max=MAX_ISSUE_COUNT, help="Issue this many tickets without a name."),
    ] = None,
    sheet: Annotated[
        Path | None, typer.Option(help="A new HTML file for the printable tickets.")
    ] = None,
) -> None:
    """Issue tickets with new codes, such as guest passes."""
    if bool(holder_names) == bool(count):
        raise InvalidInputError("conflicting_options", "Use either --holder or --count.")
    names: list[str | None] = [*holder_names] if holder_names else [None] * (count or 0)

    with create_progress() as progress, begin_event_session(event_id) as (session, event):
        progress.add_task(f"Issuing {format_count(len(names), 'ticket')}")
        ticket_type = resolve_ticket_type(session, event, type_name)
        tickets = service.issue_tickets(session, event, ticket_type.id, names)
        warnings = list_gate_warnings(session, event, [ticket_type])
        # A sheet that cannot be written rolls the tickets back.
        if sheet:
            write_ticket_sheet(sheet, event, [ticket_type], tickets)

    print_table(["Code", "Holder"], [(ticket.code, ticket.holder_name) for ticket in tickets])
    print_message(f"Issued {format_count(len(tickets), 'ticket')}.")
    if sheet:
        print_message(f"Open {sheet} in a browser to print the tickets.")
    for warning in warnings:
        print_warning(warning)


@app.command("sheet")
def write_sheet(
    event_id: EventId,
    path: Annotated[Path, typer.Argument(metavar="FILE", help="The new HTML file.")],
) -> None:
    """Write a printable sheet of all valid tickets that this server issued."""
    with create_progress() as progress, begin_event_session(event_id) as (session, event):
        tickets = list_issued_tickets(session, event.id)
        if not tickets:
            message = "The event has no issued tickets. Issue some with `gateline tickets issue`."
            raise NotFoundError("no_tickets", message)
        progress.add_task(f"Writing {format_count(len(tickets), 'ticket')}")
        write_ticket_sheet(path, event, list_ticket_types(session, event.id), tickets)
    print_message(f"Open {path} in a browser to print {format_count(len(tickets), 'ticket')}.")


@app.command("list")
def list_tickets(
    event_id: EventId,
    search: Annotated[str, typer.Option(help="Any part of a code or holder name.")] = "",
) -> None:
    """Find tickets and their codes."""
    with begin_event_session(event_id) as (session, event):
        tickets = search_tickets(session, event.id, search, MAX_LISTED_TICKETS + 1)
        type_names = {record.id: record.name for record in list_ticket_types(session, event.id)}

    rows = [
        (
            ticket.holder_name,
            ticket.code,
            type_names[ticket.ticket_type_id],
            ticket.status,
            "yes" if ticket.first_scan_at else "no",
        )
        for ticket in tickets[:MAX_LISTED_TICKETS]
    ]
    print_table(["Holder", "Code", "Type", "Status", "Used"], rows, "No tickets found.")
    if len(tickets) > MAX_LISTED_TICKETS:
        print_message(f"These are the first {MAX_LISTED_TICKETS}. Narrow the list with --search.")


@app.command("void")
def void_tickets(event_id: EventId, codes: TicketCodes) -> None:
    """Void tickets, so that the gates refuse them."""
    with begin_event_session(event_id) as (session, event):
        voided_count = service.void_tickets(session, event, codes)
    print_message(f"Voided {format_count(voided_count, 'ticket')}.")
    if already_void_count := len(set(codes)) - voided_count:
        print_message(f"Already void: {format_count(already_void_count, 'ticket')}.")


@app.command("restore")
def restore_tickets(event_id: EventId, codes: TicketCodes) -> None:
    """Make void tickets valid again."""
    with begin_event_session(event_id) as (session, event):
        restored_count = service.restore_tickets(session, event, codes)
    print_message(f"Restored {format_count(restored_count, 'ticket')}.")
