from collections.abc import Sequence
from http import HTTPStatus

from sqlmodel import Session, col, select

from gateline.core.clock import get_current_time
from gateline.core.errors import ConflictError, NotFoundError, ServiceError, UnauthorizedError
from gateline.devices.credentials import (
    TokenClaims,
    encode_token,
    generate_pairing_code,
    hash_pairing_code,
)
from gateline.devices.models import Device, DeviceState
from gateline.devices.schemas import (
    DeviceCode,
    DeviceResponse,
    DevicesCreate,
    HeartbeatRequest,
    HeartbeatResponse,
    PairRequest,
    PairResponse,
)
from gateline.events.models import Event
from gateline.events.schemas import EventResponse
from gateline.events.service import find_gate, get_event, get_gate


def create_devices(session: Session, event: Event, request: DevicesCreate) -> list[DeviceCode]:
    """Create devices with random codes. Only hashes are stored, so the codes appear only here."""
    gate_id = get_gate(session, event.id, request.gate_id).id if request.gate_id else None
    return [
        create_device(session, event, generate_pairing_code(), gate_id)
        for _ in range(request.device_count)
    ]


def create_device(session: Session, event: Event, code: str, gate_id: str | None) -> DeviceCode:
    device = Device(event_id=event.id, gate_id=gate_id, code_hash=hash_pairing_code(code))
    session.add(device)
    session.flush()
    return DeviceCode(id=device.id, code=code)


def get_device(session: Session, device_id: str) -> Device:
    device = session.get(Device, device_id)
    if device is None:
        raise NotFoundError("device_not_found", f"No device has the id {device_id!r}.")
    return device


def list_devices(session: Session, event_id: str) -> Sequence[Device]:
    statement = select(Device).where(Device.event_id == event_id)
    return session.exec(statement.order_by(col(Device.created_at), Device.id)).all()


def pair_device(session: Session, request: PairRequest) -> PairResponse:
    # The row lock lets only one of two racing phones claim the code.
    statement = select(Device).where(Device.code_hash == hash_pairing_code(request.code))
    device = session.exec(statement.with_for_update(key_share=True)).first()
    if device is None or device.state == DeviceState.REVOKED:
        raise NotFoundError("code_not_found", "Code not found")
    event = get_event(session, device.event_id)
    _check_pairing_is_allowed(device, event, request)

    now = get_current_time()
    if device.state == DeviceState.UNPAIRED:
        device.paired_at = now
        device.installation_id = request.installation_id
        device.last_heartbeat_at = None
        device.offline_notified_at = None
    device.label = request.label
    session.flush()
    return PairResponse(
        token=encode_token(device),
        device=DeviceResponse.model_validate(device),
        event=EventResponse.model_validate(event),
        server_time=now,
    )


def authenticate_device(session: Session, claims: TokenClaims) -> Device:
    device = session.get(Device, claims.device_id)
    if (
        device is None
        or device.state != DeviceState.PAIRED
        or (device.event_id, device.token_version) != (claims.event_id, claims.token_version)
    ):
        raise UnauthorizedError("The device token has been revoked.")
    return device


def record_heartbeat(
    session: Session, device: Device, request: HeartbeatRequest
) -> HeartbeatResponse:
    if "gate_id" in request.model_fields_set:
        gate = find_gate(session, device.event_id, request.gate_id) if request.gate_id else None
        device.gate_id = gate.id if gate else None
    now = get_current_time()
    device.last_heartbeat_at = now
    device.battery_pct = request.battery_pct
    device.pending_count = request.pending_count
    device.app_version = request.app_version
    device.offline_notified_at = None
    session.flush()
    return HeartbeatResponse(server_time=now)


def reset_device(session: Session, device: Device) -> Device:
    """Revoke the device's token and free its code for another phone."""
    _lock_device(session, device)
    if device.state == DeviceState.REVOKED:
        raise ConflictError("device_revoked", "A revoked code cannot be reset. Create a new one.")
    device.token_version += 1
    device.paired_at = None
    device.installation_id = None
    session.flush()
    return device


def revoke_device(session: Session, device: Device) -> Device:
    """Revoke the device's token and disable its code permanently."""
    _lock_device(session, device)
    device.token_version += 1
    device.revoked_at = device.revoked_at or get_current_time()
    session.flush()
    return device


def _lock_device(session: Session, device: Device) -> None:
    session.refresh(device, with_for_update={"key_share": True})


def _check_pairing_is_allowed(device: Device, event: Event, request: PairRequest) -> None:
    if request.expected_event_id not in (None, event.id):
        raise ConflictError("event_mismatch", "Code belongs to another event")
    # A phone that pairs again may still hold scans, so the end of the event does not stop it.
    if request.expected_event_id is None and event.has_ended(get_current_time()):
        raise ServiceError(HTTPStatus.GONE, "event_ended", "Event has ended")
    is_same_phone = (
        request.installation_id is not None and request.installation_id == device.installation_id
    )
    if device.state == DeviceState.PAIRED and not is_same_phone:
        raise ConflictError("code_already_paired", "Code already paired to another device")
