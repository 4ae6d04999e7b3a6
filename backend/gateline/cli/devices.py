from pathlib import Path
from typing import Annotated

import typer
from pydantic import HttpUrl, ValidationError

from gateline.cli.arguments import EventId, begin_event_session, resolve_gate
from gateline.cli.output import format_count, print_message, print_table
from gateline.cli.sheets import write_device_sheet
from gateline.core.database import begin_session
from gateline.core.errors import InvalidInputError
from gateline.core.limits import MAX_DEVICES_PER_REQUEST
from gateline.core.settings import get_settings
from gateline.devices import service
from gateline.devices.schemas import DevicesCreate
from gateline.events.service import list_gates
from gateline.reports.formatting import format_device_state

app = typer.Typer(help="Create, list, reset and revoke device codes.", no_args_is_help=True)

DeviceId = Annotated[str, typer.Argument(help="The device's id, from `gateline devices list`.")]


@app.command("create")
def create_devices(
    event_id: EventId,
    count: Annotated[
        int, typer.Option(min=1, max=MAX_DEVICES_PER_REQUEST, help="One code pairs one phone.")
    ] = 1,
    gate: Annotated[str | None, typer.Option(help="The gate that the phones start at.")] = None,
    sheet: Annotated[
        Path | None, typer.Option(help="A new HTML file for printable pairing cards.")
    ] = None,
    server_url: Annotated[
        str | None, typer.Option(help="The server address on the cards. Default: PUBLIC_URL.")
    ] = None,
) -> None:
    """Create device codes. They are shown only once."""
    with begin_event_session(event_id) as (session, event):
        record = resolve_gate(session, event, gate) if gate else None
        request = DevicesCreate(device_count=count, gate_id=record.id if record else None)
        device_codes = service.create_devices(session, event, request)
        # A sheet that cannot be written rolls the codes back.
        if sheet:
            write_device_sheet(sheet, event, record, device_codes, _get_server_url(server_url))

    print_table(["Id", "Code"], [(device.id, device.code) for device in device_codes])
    print_message(f"Created {format_count(count, 'device code')}. A code cannot be shown again.")
    if sheet:
        print_message(f"Open {sheet} in a browser to print the cards.")


@app.command("list")
def list_devices(event_id: EventId) -> None:
    """List the devices and their states."""
    with begin_event_session(event_id) as (session, event):
        gate_names = {gate.id: gate.name for gate in list_gates(session, event.id)}
        devices = service.list_devices(session, event.id)

    rows = [
        (
            device.id,
            device.label,
            gate_names[device.gate_id] if device.gate_id else None,
            format_device_state(device),
            device.pending_count,
        )
        for device in devices
    ]
    print_table(
        ["Id", "Label", "Gate", "State", "Pending scans"],
        rows,
        "No device codes yet. Create some with `gateline devices create`.",
    )


@app.command("reset")
def reset_device(device_id: DeviceId) -> None:
    """Unpair a phone and free its code for another one."""
    with begin_session() as session:
        service.reset_device(session, service.get_device(session, device_id))
    print_message(f"Reset {device_id}. Its code can be paired again.")


@app.command("revoke")
def revoke_device(device_id: DeviceId) -> None:
    """Unpair a phone and disable its code permanently."""
    with begin_session() as session:
        service.revoke_device(session, service.get_device(session, device_id))
    print_message(f"Revoked {device_id}. Its code no longer works.")


def _get_server_url(option_value: str | None) -> str:
    try:
        return str(HttpUrl(option_value or get_settings().public_url or "")).rstrip("/")
    except ValidationError as error:
        raise InvalidInputError(
            "invalid_server_url",
            "The cards need the address at which phones reach this server, such as "
            "https://gates.example.org. Set PUBLIC_URL or pass --server-url.",
        ) from error
