"""Seeds the demo event, and writes its summary and its page of QR codes for the preview."""

import json
from pathlib import Path
from typing import TypedDict
from urllib.parse import urlencode

import segno
from jinja2 import Template
from sqlmodel import Session, select

from dev.demo.definition import DEMO
from dev.demo.event import prepare_demo_event
from gateline.core.database import begin_session
from gateline.core.settings import get_settings
from gateline.events.models import Event, Gate
from gateline.events.service import list_gates
from gateline.reports.monitor_access import issue_monitor_key
from gateline.tickets.models import Ticket, TicketStatus

DEMO_DIRECTORY = Path(__file__).parent
OUTPUT_DIRECTORY = DEMO_DIRECTORY.parent / "public" / "demo"


class Sample(TypedDict):
    label: str
    codes: list[str]


def classify_ticket(ticket: Ticket, gate: Gate) -> str:
    if ticket.status == TicketStatus.VOID:
        return "Void"
    if ticket.ticket_type_id not in gate.ticket_type_ids:
        return "Wrong type"
    return "Already used" if ticket.first_scan_at else "Valid"


def list_samples(session: Session, event: Event, gate: Gate) -> list[Sample]:
    """List the codes that give each result at `gate`."""
    codes_by_label: dict[str, list[str]] = {
        "Valid": [],
        "Already used": [],
        "Wrong type": [],
        "Void": [],
        "Not found": [f"{event.id}:NOSUCHTICKET"],
        "Wrong event": ["evt_winterfair26:7KQ4M2XW9RTD"],
    }
    for ticket in session.exec(select(Ticket).where(Ticket.event_id == event.id)):
        codes_by_label[classify_ticket(ticket, gate)].append(ticket.code)
    return [Sample(label=label, codes=codes) for label, codes in codes_by_label.items()]


def write_ticket_page(event: Event, gate: Gate, samples: list[Sample]) -> None:
    template = Template((DEMO_DIRECTORY / "tickets.html.jinja").read_text(), autoescape=True)
    page = template.render(event=event, gate=gate, samples=samples, make_qr=segno.make_qr)
    (OUTPUT_DIRECTORY / "tickets.html").write_text(page, encoding="utf-8")


def write_summary(event: Event, samples: list[Sample], monitor_key: str) -> None:
    """Write the file that dev/demo/summary.ts describes."""
    server_url = get_settings().public_url
    summary = {
        "eventName": event.name,
        "pin": DEMO.pin,
        "devices": [
            {
                "code": code,
                "gateName": gate_name or "No gate",
                "pairingLink": f"gateline://pair?{urlencode({'server': server_url, 'code': code})}",
            }
            for code, gate_name in DEMO.gate_names_by_device_code.items()
        ],
        "samples": samples,
        "monitor": {"url": f"{server_url}/organizer/events/{event.id}/monitor", "key": monitor_key},
    }
    (OUTPUT_DIRECTORY / "summary.json").write_text(json.dumps(summary))


def main() -> None:
    with begin_session() as session:
        event = prepare_demo_event(session)
        monitor_key = issue_monitor_key(session, event)

    with begin_session() as session:
        first_gate = list_gates(session, event.id)[0]
        samples = list_samples(session, event, first_gate)

    OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    write_ticket_page(event, first_gate, samples)
    write_summary(event, samples, monitor_key)


if __name__ == "__main__":
    main()
