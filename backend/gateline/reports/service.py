"""Computes an event's totals."""

from collections.abc import Sequence
from datetime import datetime

from psycopg.rows import DictRow
from sqlmodel import Session

from gateline.core.clock import get_current_time
from gateline.core.database import open_cursor
from gateline.devices.models import Device, DeviceState
from gateline.devices.service import list_devices
from gateline.events.models import Event
from gateline.events.service import list_gates
from gateline.reports import statements
from gateline.reports.schemas import (
    ARRIVAL_INTERVAL,
    ArrivalCount,
    DeviceStatus,
    EventSummary,
    GateTotals,
    ScanCounts,
    TicketTypeTotals,
)

DELETED_GATES_NAME = "Deleted gates"


def get_summary(session: Session, event: Event) -> EventSummary:
    now = get_current_time()
    # Devices are read before scans, so that totals called final include the last upload.
    devices = list_devices(session, event.id)
    gate_names = {gate.id: gate.name for gate in list_gates(session, event.id)}

    cursor = open_cursor(session)
    parameters = {"event_id": event.id, "interval": ARRIVAL_INTERVAL}
    scan_rows = cursor.execute(statements.COUNT_SCANS_BY_GATE_AND_DEVICE, parameters).fetchall()
    type_rows = cursor.execute(statements.COUNT_TICKETS_BY_TYPE, parameters).fetchall()
    arrival_rows = cursor.execute(statements.COUNT_ARRIVALS, parameters).fetchall()

    ticket_types = [TicketTypeTotals(**row) for row in type_rows]
    device_statuses = [
        _build_device_status(device, event, gate_names, scan_rows, now) for device in devices
    ]
    return EventSummary(
        event_id=event.id,
        event_name=event.name,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        time_zone=event.time_zone,
        generated_at=now,
        is_provisional=any(status.may_have_unreported_scans for status in device_statuses),
        ticket_count=sum(totals.ticket_count for totals in ticket_types),
        used_ticket_count=sum(totals.used_ticket_count for totals in ticket_types),
        admitted_void_ticket_count=sum(t.admitted_void_ticket_count for t in ticket_types),
        **_sum_scan_counts(scan_rows),
        gates=_build_gate_totals(gate_names, scan_rows),
        ticket_types=ticket_types,
        arrivals=[ArrivalCount(**row) for row in arrival_rows],
        devices=device_statuses,
    )


def _sum_scan_counts(scan_rows: Sequence[DictRow]) -> dict[str, int]:
    return {name: sum(row[name] for row in scan_rows) for name in ScanCounts.model_fields}


def _build_gate_totals(
    gate_names: dict[str, str], scan_rows: Sequence[DictRow]
) -> list[GateTotals]:
    totals = []
    for gate_id, name in gate_names.items():
        counts = _sum_scan_counts([row for row in scan_rows if row["gate_id"] == gate_id])
        totals.append(GateTotals(id=gate_id, name=name, **counts))
    if orphaned_rows := [row for row in scan_rows if row["gate_id"] not in gate_names]:
        counts = _sum_scan_counts(orphaned_rows)
        totals.append(GateTotals(id=None, name=DELETED_GATES_NAME, **counts))
    return totals


def _build_device_status(
    device: Device,
    event: Event,
    gate_names: dict[str, str],
    scan_rows: Sequence[DictRow],
    now: datetime,
) -> DeviceStatus:
    device_rows = [row for row in scan_rows if row["device_id"] == device.id]
    pending_count = max(device.pending_count - sum(row["drained_count"] for row in device_rows), 0)
    is_online = device.is_online_at(now)
    has_reported_since_end = (
        device.last_heartbeat_at is not None and device.last_heartbeat_at >= event.ends_at
    )
    may_be_scanning_offline = (
        device.state == DeviceState.PAIRED and not is_online and not has_reported_since_end
    )
    return DeviceStatus(
        id=device.id,
        label=device.label,
        state=device.state,
        online=is_online,
        gate_id=device.gate_id,
        gate_name=gate_names.get(device.gate_id) if device.gate_id else None,
        battery_pct=device.battery_pct,
        app_version=device.app_version,
        last_heartbeat_at=device.last_heartbeat_at,
        admission_count=sum(row["admission_count"] for row in device_rows),
        pending_count=pending_count,
        may_have_unreported_scans=pending_count > 0 or may_be_scanning_offline,
    )
