"""Printable HTML sheets. Each is one file with its fonts and images embedded."""

import base64
from collections.abc import Iterable, Sequence
from importlib.resources import files
from pathlib import Path
from typing import NamedTuple
from urllib.parse import quote, urlencode

import segno
from jinja2 import Environment, PackageLoader, StrictUndefined

from gateline.cli.files import create_private_file
from gateline.devices.schemas import DeviceCode
from gateline.events.models import Event, Gate, TicketType
from gateline.reports.formatting import format_period
from gateline.tickets.models import Ticket
from gateline.tickets.schemas import TicketRow

EMBEDDED_ASSETS = {
    "inter_latin": ("reports/static/inter-latin.woff2", "font/woff2"),
    "inter_latin_ext": ("reports/static/inter-latin-ext.woff2", "font/woff2"),
    "jetbrains_mono": ("cli/static/jetbrains-mono-ascii.woff2", "font/woff2"),
    "mark": ("reports/static/mark.svg", "image/svg+xml"),
}


class DeviceCard(NamedTuple):
    device_id: str
    code: str
    gate_name: str | None
    pairing_link: str


class TicketCard(NamedTuple):
    code: str
    holder_name: str | None
    ticket_type: TicketType


def write_device_sheet(
    path: Path, event: Event, gate: Gate | None, devices: Iterable[DeviceCode], server_url: str
) -> None:
    gate_name = gate.name if gate else None
    cards = [
        DeviceCard(device.id, device.code, gate_name, build_pairing_link(server_url, device.code))
        for device in devices
    ]
    _write_sheet(path, "device_codes.html", event, cards=cards, server_url=server_url)


def write_ticket_sheet(
    path: Path,
    event: Event,
    ticket_types: Sequence[TicketType],
    tickets: Iterable[Ticket | TicketRow],
) -> None:
    types_by_id = {ticket_type.id: ticket_type for ticket_type in ticket_types}
    cards = (
        TicketCard(ticket.code, ticket.holder_name, types_by_id[ticket.ticket_type_id])
        for ticket in tickets
    )
    _write_sheet(path, "tickets.html", event, cards=cards)


def build_pairing_link(server_url: str, code: str) -> str:
    return f"gateline://pair?{urlencode({'server': server_url, 'code': code}, quote_via=quote)}"


def _write_sheet(path: Path, template_name: str, event: Event, **variables: object) -> None:
    environment = Environment(
        loader=PackageLoader("gateline.cli"),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters["qr_code"] = _render_qr_code
    assets = {name: _encode_asset(*source) for name, source in EMBEDDED_ASSETS.items()}
    chunks = environment.get_template(template_name).generate(
        event_name=event.name, event_period=format_period(event), **assets, **variables
    )
    with create_private_file(path) as file:
        file.writelines(chunk.encode() for chunk in chunks)


def _render_qr_code(content: str) -> str:
    return segno.make_qr(content, error="M").svg_data_uri(omitsize=True, light="#fff")


def _encode_asset(package_path: str, media_type: str) -> str:
    content = files("gateline").joinpath(package_path).read_bytes()
    return f"data:{media_type};base64,{base64.b64encode(content).decode()}"
