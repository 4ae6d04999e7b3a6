"""Creates the demo event through the server's own services."""

import random
import uuid
from datetime import timedelta

from faker import Faker
from sqlmodel import Session, select

from dev.demo.definition import DEMO
from gateline.core.clock import get_current_time
from gateline.devices.credentials import generate_pairing_code
from gateline.devices.schemas import PairRequest
from gateline.devices.service import create_device, get_device, pair_device
from gateline.events import service as events
from gateline.events.models import Event, EventStatus, Gate
from gateline.events.schemas import EventCreate, EventUpdate, GateCreate, TicketTypeCreate
from gateline.scans.models import ScanResult
from gateline.scans.schemas import ScanUpload
from gateline.scans.service import store_scans
from gateline.tickets.models import Ticket, TicketStatus
from gateline.tickets.service import issue_tickets, void_tickets

ELAPSED_DURATION = timedelta(hours=DEMO.elapsed_hours)
REMAINING_DURATION = timedelta(hours=DEMO.remaining_hours)
NAME_LOCALE_WEIGHTS = {
    "en_GB": 40,
    "en_IN": 10,
    "en_IE": 8,
    "es_ES": 8,
    "fr_FR": 8,
    "de_DE": 6,
    "pl_PL": 6,
    "sv_SE": 5,
    "tr_TR": 5,
    "uk_UA": 2,
    "el_GR": 2,
}
UNNAMED_TICKET_RATIO = 0.03
RANDOM_SEED = 1


def prepare_demo_event(session: Session) -> Event:
    """Create the demo event unless it exists, and move its times so that it is running now."""
    now = get_current_time()
    starts_at, ends_at = now - ELAPSED_DURATION, now + REMAINING_DURATION
    for event in events.list_events(session):
        if event.name == DEMO.name:
            update = EventUpdate(
                starts_at=starts_at, ends_at=ends_at, status=EventStatus.LIVE, pin=DEMO.pin
            )
            return events.update_event(session, event, update)

    event = events.create_event(
        session, EventCreate(name=DEMO.name, starts_at=starts_at, ends_at=ends_at, pin=DEMO.pin)
    )
    generator = random.Random(RANDOM_SEED)
    ticket_type_ids = create_tickets(session, event, generator)
    gates = create_gates(session, event, ticket_type_ids)
    for code, gate_name in DEMO.gate_names_by_device_code.items():
        create_device(session, event, code, gates[gate_name].id if gate_name else None)
    for gate in DEMO.gates:
        if gate.has_arrivals:
            record_arrivals(session, event, gates[gate.name], generator)
    return event


def create_tickets(session: Session, event: Event, generator: random.Random) -> dict[str, str]:
    """Create the ticket types with their tickets, and return the types' ids by name."""
    Faker.seed(RANDOM_SEED)
    fakers = [Faker(locale) for locale in NAME_LOCALE_WEIGHTS]
    weights = list(NAME_LOCALE_WEIGHTS.values())
    ticket_type_ids = {}
    for ticket_type in DEMO.ticket_types:
        name, ticket_count = ticket_type.name, ticket_type.ticket_count
        request = TicketTypeCreate(name=name, colour=ticket_type.colour)
        ticket_type_ids[name] = events.create_ticket_type(session, event, request).id
        holder_names = [
            f"{faker.first_name()} {faker.last_name()}"
            if generator.random() >= UNNAMED_TICKET_RATIO
            else None
            for faker in generator.choices(fakers, weights, k=ticket_count)
        ]
        tickets = issue_tickets(session, event, ticket_type_ids[name], holder_names)
        voided_tickets = generator.sample(tickets, round(ticket_count * DEMO.void_ticket_ratio))
        void_tickets(session, event, [ticket.code for ticket in voided_tickets])
    return ticket_type_ids


def create_gates(
    session: Session, event: Event, ticket_type_ids: dict[str, str]
) -> dict[str, Gate]:
    gates = {}
    for gate in DEMO.gates:
        admitted_ids = [ticket_type_ids[name] for name in gate.ticket_type_names]
        request = GateCreate(name=gate.name, ticket_type_ids=admitted_ids)
        gates[gate.name] = events.create_gate(session, event, request)
    return gates


def record_arrivals(session: Session, event: Event, gate: Gate, generator: random.Random) -> None:
    """Pair a device at `gate`, and upload the admissions that it made since the event began."""
    device_code = create_device(session, event, generate_pairing_code(), gate.id)
    pair_device(session, PairRequest(code=device_code.code, label=f"{gate.name} 1"))
    tickets = session.exec(select(Ticket).where(Ticket.event_id == event.id))
    scans = [
        ScanUpload(
            id=uuid.uuid4(),
            gate_id=gate.id,
            ticket_id=ticket.id,
            raw_code=ticket.code,
            result=ScanResult.VALID,
            bypass_reason=None,
            bypass_note=None,
            scanned_at=event.starts_at + ELAPSED_DURATION * generator.triangular(0, 1, 0.65),
        )
        for ticket in tickets
        if ticket.status == TicketStatus.VALID
        and ticket.ticket_type_id in gate.ticket_type_ids
        and generator.random() < DEMO.arrived_ticket_ratio
    ]
    store_scans(session, get_device(session, device_code.id), scans)
