"""Stores uploaded scans and applies the conflict rule."""

from collections.abc import Sequence

from psycopg import Cursor
from psycopg.rows import DictRow
from pydantic import TypeAdapter
from sqlmodel import Session

from gateline.core.database import open_cursor
from gateline.devices.models import Device
from gateline.scans import statements
from gateline.scans.models import ScanResult
from gateline.scans.schemas import (
    MalformedScan,
    ScanAcknowledgement,
    ScanBatchResponse,
    ScanUpload,
)
from gateline.tickets.queries import list_tickets_by_id

LOCK_TIMEOUT = "10s"
UNKNOWN_REFERENCE_ERROR = "ticketId is not a ticket of this event, or id is used in another event"

scan_list_adapter = TypeAdapter(list[ScanUpload])


def store_scans(
    session: Session, device: Device, batch: Sequence[ScanUpload | MalformedScan]
) -> None:
    """Store the well-formed scans of `batch` that are new and refer to the device's event."""
    cursor = open_cursor(session)
    cursor.execute(statements.CONFIGURE_TRANSACTION, [LOCK_TIMEOUT])
    scans = [scan for scan in batch if isinstance(scan, ScanUpload)]
    scans = _match_bypasses(cursor, device.event_id, scans)
    ticket_ids = _lock_tickets(cursor, device.event_id, scans)

    if any(map(_is_unmatched_bypass, scans)):
        # A ticket with the bypassed code may be committing now. Under this lock, either the
        # ticket is visible here, or its trigger will see the bypass.
        cursor.execute(statements.LOCK_TICKET_CHANGES, [device.event_id])
        scans = _match_bypasses(cursor, device.event_id, scans)
        ticket_ids = _lock_tickets(cursor, device.event_id, scans)

    scans = [scan for scan in scans if scan.ticket_id is None or scan.ticket_id in ticket_ids]
    scans_json = scan_list_adapter.dump_json(scans).decode()
    cursor.execute(
        statements.INSERT_SCANS,
        {"event_id": device.event_id, "device_id": device.id, "scans": scans_json},
    )
    cursor.execute(statements.RESOLVE_ADMISSIONS, [list(ticket_ids)])


def acknowledge_scans(
    session: Session, device: Device, batch: Sequence[ScanUpload | MalformedScan]
) -> ScanBatchResponse:
    """Report the stored result of each scan of `batch`, in order, with the affected tickets."""
    scan_ids = [str(scan.id) for scan in batch if isinstance(scan, ScanUpload)]
    rows = open_cursor(session).execute(statements.SELECT_STORED_SCANS, [scan_ids])
    stored_scans = {row["id"]: row for row in rows if row["event_id"] == device.event_id}
    ticket_ids = [row["ticket_id"] for row in stored_scans.values() if row["ticket_id"]]
    return ScanBatchResponse(
        results=[_acknowledge_scan(scan, stored_scans) for scan in batch],
        tickets=list_tickets_by_id(session, ticket_ids),
    )


def _acknowledge_scan(
    scan: ScanUpload | MalformedScan, stored_scans: dict[str, DictRow]
) -> ScanAcknowledgement:
    scan_id = str(scan.id)
    if row := stored_scans.get(scan_id):
        return ScanAcknowledgement(
            id=scan_id, status="stored", result=row["result"], conflict=row["conflict"], error=None
        )
    error = scan.error if isinstance(scan, MalformedScan) else UNKNOWN_REFERENCE_ERROR
    return ScanAcknowledgement(
        id=scan_id, status="rejected", result=None, conflict=False, error=error
    )


def _is_unmatched_bypass(scan: ScanUpload) -> bool:
    return scan.ticket_id is None and scan.result == ScanResult.BYPASS_ADMITTED


def _match_bypasses(
    cursor: Cursor[DictRow], event_id: str, scans: list[ScanUpload]
) -> list[ScanUpload]:
    """Set the ticket_id of each bypass whose code was unknown to the phone but is known here."""
    codes = [scan.raw_code for scan in scans if _is_unmatched_bypass(scan)]
    if not codes:
        return scans
    rows = cursor.execute(statements.FIND_TICKETS_BY_CODE, [event_id, codes])
    ticket_ids_by_code = {row["code"]: row["id"] for row in rows}
    return [
        scan.model_copy(update={"ticket_id": ticket_ids_by_code.get(scan.raw_code)})
        if _is_unmatched_bypass(scan)
        else scan
        for scan in scans
    ]


def _lock_tickets(cursor: Cursor[DictRow], event_id: str, scans: list[ScanUpload]) -> set[str]:
    """Lock the tickets of `scans`, and return the ids of those that belong to the event."""
    ticket_ids = [scan.ticket_id for scan in scans if scan.ticket_id]
    rows = cursor.execute(statements.LOCK_TICKETS, [ticket_ids])
    return {row["id"] for row in rows if row["event_id"] == event_id}
