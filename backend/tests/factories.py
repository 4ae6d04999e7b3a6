"""Each `create_` function commits one row with defaults, which keyword arguments override."""

import uuid
from datetime import timedelta

from gateline.core.clock import get_current_time
from gateline.core.identifiers import generate_code
from gateline.devices import service as device_service
from gateline.devices.credentials import encode_token
from gateline.devices.models import Device
from gateline.devices.schemas import DevicesCreate
from gateline.events import service as event_service
from gateline.events.models import Gate, TicketType
from gateline.events.schemas import EventCreate
from gateline.scans.schemas import ScanUpload
from gateline.scans.service import store_scans
from gateline.tickets.models import Ticket
from gateline.tickets.service import issue_tickets


def save_row(session, row):
    session.add(row)
    session.commit()
    return row


def create_event(session, **overrides):
    now = get_current_time()
    defaults = {
        "name": "Harbour Festival",
        "starts_at": now - timedelta(hours=2),
        "ends_at": now + timedelta(hours=6),
        "pin": "4821",
    }
    event = event_service.create_event(session, EventCreate(**defaults | overrides))
    return save_row(session, event)


def create_ended_event(session, **overrides):
    now = get_current_time()
    period = {"starts_at": now - timedelta(hours=9), "ends_at": now - timedelta(hours=1)}
    return create_event(session, **period | overrides)


def create_ticket_type(session, event, **overrides):
    defaults = {"event_id": event.id, "name": "General", "colour": "#3366FF"}
    return save_row(session, TicketType(**defaults | overrides))


def create_gate(session, event, **overrides):
    defaults = {"event_id": event.id, "name": "North", "ticket_type_ids": []}
    return save_row(session, Gate(**defaults | overrides))


def create_ticket(session, ticket_type, **overrides):
    defaults = {
        "event_id": ticket_type.event_id,
        "ticket_type_id": ticket_type.id,
        "code": generate_code(16),
        "holder_name": "Ana de la Cruz",
    }
    return save_row(session, Ticket(**defaults | overrides))


def create_tickets(session, event, ticket_type, ticket_count):
    """Create `ticket_count` tickets and return their codes."""
    rows = issue_tickets(session, event, ticket_type.id, [None] * ticket_count)
    session.commit()
    return [row.code for row in rows]


def create_device_code(session, event, **overrides):
    """Create an unpaired device and return its id and pairing code."""
    request = DevicesCreate(device_count=1, **overrides)
    [device_code] = device_service.create_devices(session, event, request)
    session.commit()
    return device_code


def create_paired_device(session, event, **overrides):
    defaults = {
        "event_id": event.id,
        "code_hash": uuid.uuid4().hex,
        "label": "North 1",
        "paired_at": get_current_time(),
    }
    return save_row(session, Device(**defaults | overrides))


def build_device_headers(device):
    return {"Authorization": f"Bearer {encode_token(device)}"}


def build_scan(ticket=None, **overrides):
    """Build the JSON of an uploaded scan: VALID for `ticket`, or NOT_FOUND without one."""
    defaults = {
        "id": str(uuid.uuid4()),
        "gateId": "gat_north",
        "ticketId": ticket.id if ticket else None,
        "rawCode": ticket.code if ticket else "UNKNOWN-CODE",
        "result": "VALID" if ticket else "NOT_FOUND",
        "bypassReason": None,
        "bypassNote": None,
        "scannedAt": get_current_time().isoformat(),
    }
    return defaults | overrides


def build_bypass(ticket=None, **overrides):
    defaults = {"result": "BYPASS_ADMITTED", "bypassReason": "not_in_list"}
    return build_scan(ticket, **defaults | overrides)


def build_heartbeat(**overrides):
    defaults = {
        "lastHeartbeatAt": get_current_time().isoformat(),
        "batteryPct": 80,
        "pendingCount": 0,
        "appVersion": "1.0.0",
    }
    return defaults | overrides


def create_scans(session, device, *scans):
    """Store the results of `build_scan` and `build_bypass` as an upload of `device`."""
    store_scans(session, device, [ScanUpload.model_validate(scan) for scan in scans])
    session.commit()
