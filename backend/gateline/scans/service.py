"""Stores uploaded scans and applies the conflict rule."""

from collections.abc import Iterable, Sequence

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
UNKNOWN_REFERENCE_ERROR = "The event has no such ticketId or rawCode, or id is in another event"

scan_list_adapter = TypeAdapter(list[ScanUpload])


def store_scans(
    session: Session, device: Device, batch: Sequence[ScanUpload | MalformedScan]
) -> None:
    """Store the well-formed scans of `batch` that are new and refer to the device's event."""
    event_id = device.event_id
    cursor = _open_configured_cursor(session)
    scans = [scan for scan in batch if isinstance(scan, ScanUpload)]
    scans = _match_by_code(cursor, event_id, scans, filter(_is_unmatched_bypass, scans))
    ticket_ids = _lock_tickets(cursor, statements.LOCK_TICKETS, event_id, scans)

    if unmatched_scans := [scan for scan in scans if _lacks_ticket(scan, ticket_ids)]:
        # A ticket with the scanned code may be committing now. Under this lock, either the
        # ticket is visible here, or its trigger will see the bypass.
        cursor.execute(statements.LOCK_TICKET_CHANGES, [event_id])
        scans = _match_by_code(cursor, event_id, scans, unmatched_scans)
        ticket_ids = _lock_tickets(cursor, statements.LOCK_TICKETS_WITHOUT_WAITING, event_id, scans)

    scans = [scan for scan in scans if scan.ticket_id is None or scan.ticket_id in ticket_ids]
    scans_json = scan_list_adapter.dump_json(scans).decode()
    cursor.execute(
        statements.INSERT_SCANS, {"event_id": event_id, "device_id": device.id, "scans": scans_json}
    )
    cursor.execute(statements.RESOLVE_ADMISSIONS, [list(ticket_ids)])


def acknowledge_scans(
    session: Session, device: Device, batch: Sequence[ScanUpload | MalformedScan]
) -> ScanBatchResponse:
    """Report the stored result of each scan of `batch`, in order, with the affected tickets."""
    scan_ids = [str(scan.id) for scan in batch if isinstance(scan, ScanUpload)]
    rows = _open_configured_cursor(session).execute(statements.SELECT_STORED_SCANS, [scan_ids])
    stored_scans = {row["id"]: row for row in rows if row["event_id"] == device.event_id}
    ticket_ids = [row["ticket_id"] for row in stored_scans.values() if row["ticket_id"]]
    return ScanBatchResponse(
        results=[_acknowledge_scan(scan, stored_scans) for scan in batch],
        tickets=list_tickets_by_id(session, ticket_ids),
    )


def _open_configured_cursor(session: Session) -> Cursor[DictRow]:
    return open_cursor(session).execute(statements.CONFIGURE_TRANSACTION, [LOCK_TIMEOUT])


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


def _lacks_ticket(scan: ScanUpload, ticket_ids: set[str]) -> bool:
    # A ticket that is imported again after a database restore has the same code and a new id.
    has_unknown_ticket_id = scan.ticket_id is not None and scan.ticket_id not in ticket_ids
    return has_unknown_ticket_id or _is_unmatched_bypass(scan)


def _match_by_code(
    cursor: Cursor[DictRow],
    event_id: str,
    scans: list[ScanUpload],
    unmatched_scans: Iterable[ScanUpload],
) -> list[ScanUpload]:
    """Return `scans`, with the ticket_id of each of `unmatched_scans` whose code is known here."""
    codes_by_scan_id = {scan.id: scan.raw_code for scan in unmatched_scans}
    if not codes_by_scan_id:
        return scans
    codes = list(codes_by_scan_id.values())
    rows = cursor.execute(statements.FIND_TICKETS_BY_CODE, [event_id, codes])
    ticket_ids_by_code = {row["code"]: row["id"] for row in rows}
    return [
        scan.model_copy(update={"ticket_id": ticket_ids_by_code[scan.raw_code]})
        if scan.id in codes_by_scan_id and scan.raw_code in ticket_ids_by_code
        else scan
        for scan in scans
    ]


def _lock_tickets(
    cursor: Cursor[DictRow], statement: str, event_id: str, scans: list[ScanUpload]
) -> set[str]:
    """Lock the tickets of `scans`, and return the ids of those that belong to the event."""
    ticket_ids = [scan.ticket_id for scan in scans if scan.ticket_id]
    rows = cursor.execute(statement, [ticket_ids])
    return {row["id"] for row in rows if row["event_id"] == event_id}
