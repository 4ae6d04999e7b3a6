from typing import Annotated

import typer

from gateline.cli.arguments import EventId, begin_event_session, resolve_ticket_type
from gateline.cli.output import print_message, print_result, print_table
from gateline.events import service
from gateline.events.colours import get_default_colour
from gateline.events.schemas import TicketTypeCreate, TicketTypeUpdate

app = typer.Typer(help="Create, edit and list an event's ticket types.", no_args_is_help=True)

Colour = Annotated[str | None, typer.Option(help='The colour in the app, such as "#20C7FF".')]


@app.command("create")
def create_ticket_type(
    event_id: EventId,
    name: Annotated[str, typer.Argument(help="The name that gate staff see.")],
    colour: Colour = None,
) -> None:
    """Create a ticket type and print its id."""
    with begin_event_session(event_id) as (session, event):
        colour = colour or get_default_colour(len(service.list_ticket_types(session, event.id)))
        request = TicketTypeCreate(name=name, colour=colour)
        ticket_type = service.create_ticket_type(session, event, request)
    print_message(f'Created the ticket type "{ticket_type.name}". No gate admits it yet.')
    print_result(ticket_type.id)


@app.command("edit")
def edit_ticket_type(
    event_id: EventId,
    ticket_type: Annotated[str, typer.Argument(help="The ticket type's name or id.")],
    name: Annotated[str | None, typer.Option(help="The new name.")] = None,
    colour: Colour = None,
) -> None:
    """Rename a ticket type or change its colour."""
    request = TicketTypeUpdate(name=name, colour=colour)
    with begin_event_session(event_id) as (session, event):
        record = resolve_ticket_type(session, event, ticket_type)
        service.update_ticket_type(session, record, request)
    print_message(f'Saved the ticket type "{record.name}".')


@app.command("list")
def list_ticket_types(event_id: EventId) -> None:
    """List the ticket types, with the gates that admit each."""
    with begin_event_session(event_id) as (session, event):
        gates = service.list_gates(session, event.id)
        ticket_types = service.list_ticket_types(session, event.id)

    rows = []
    for ticket_type in ticket_types:
        gate_names = [gate.name for gate in gates if ticket_type.id in gate.ticket_type_ids]
        rows.append(
            (ticket_type.id, ticket_type.name, ticket_type.colour, ", ".join(gate_names) or "none")
        )
    print_table(
        ["Id", "Name", "Colour", "Gates"],
        rows,
        "No ticket types yet. Import tickets, or run `gateline ticket-types create`.",
    )
