from typing import Annotated

import typer
from sqlmodel import Session

from gateline.cli.arguments import EventId, begin_event_session, resolve_gate, resolve_ticket_type
from gateline.cli.output import print_message, print_result, print_table
from gateline.core.errors import InvalidInputError
from gateline.events import service
from gateline.events.models import Event
from gateline.events.schemas import GateCreate, GateUpdate

app = typer.Typer(help="Create, edit, list and delete an event's gates.", no_args_is_help=True)

GateName = Annotated[str, typer.Argument(help="The gate's name or id.")]
TypeNames = Annotated[
    list[str] | None,
    typer.Option("--type", help="A ticket type that the gate admits. Repeat it for several."),
]
AllTypes = Annotated[
    bool, typer.Option("--all-types", help="Admit every ticket type that exists now.")
]


@app.command("create")
def create_gate(
    event_id: EventId,
    name: Annotated[str, typer.Argument(help="The name that gate staff see.")],
    type_names: TypeNames = None,
    all_types: AllTypes = False,
) -> None:
    """Create a gate and print its id."""
    with begin_event_session(event_id) as (session, event):
        type_ids = _resolve_type_ids(session, event, type_names, all_types)
        if not type_ids:
            message = "Create or import ticket types, then choose them with --type or --all-types."
            raise InvalidInputError("no_ticket_types", f"The gate would admit nobody. {message}")
        gate = service.create_gate(session, event, GateCreate(name=name, ticket_type_ids=type_ids))
    print_message(f'Created the gate "{gate.name}".')
    print_result(gate.id)


@app.command("edit")
def edit_gate(
    event_id: EventId,
    gate: GateName,
    name: Annotated[str | None, typer.Option(help="The new name.")] = None,
    type_names: TypeNames = None,
    all_types: AllTypes = False,
) -> None:
    """Rename a gate, or replace the ticket types that it admits."""
    with begin_event_session(event_id) as (session, event):
        type_ids = _resolve_type_ids(session, event, type_names, all_types)
        request = GateUpdate(name=name, ticket_type_ids=type_ids or None)
        service.update_gate(session, resolve_gate(session, event, gate), request)
    list_gates(event_id)


@app.command("delete")
def delete_gate(event_id: EventId, gate: GateName) -> None:
    """Delete a gate. Its scans are kept."""
    with begin_event_session(event_id) as (session, event):
        record = resolve_gate(session, event, gate)
        service.delete_gate(session, record)
    print_message(f'Deleted the gate "{record.name}". Its devices need another gate to scan.')


@app.command("list")
def list_gates(event_id: EventId) -> None:
    """List the gates, with the ticket types that each admits."""
    with begin_event_session(event_id) as (session, event):
        gates = service.list_gates(session, event.id)
        ticket_types = service.list_ticket_types(session, event.id)

    rows = []
    for gate in gates:
        type_names = [record.name for record in ticket_types if record.id in gate.ticket_type_ids]
        rows.append((gate.id, gate.name, ", ".join(type_names) or "none"))
    print_table(
        ["Id", "Name", "Admits"], rows, "No gates yet. Create one with `gateline gates create`."
    )


def _resolve_type_ids(
    session: Session, event: Event, type_names: list[str] | None, all_types: bool
) -> list[str]:
    if all_types and type_names:
        raise InvalidInputError("conflicting_options", "Use either --type or --all-types.")
    if all_types:
        return [ticket_type.id for ticket_type in service.list_ticket_types(session, event.id)]
    return [resolve_ticket_type(session, event, name).id for name in type_names or []]
