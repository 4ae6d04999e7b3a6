from http import HTTPStatus

from fastapi import APIRouter, Request

from gateline.core.database import SessionDep
from gateline.core.security import OrganizerAuth
from gateline.devices import service
from gateline.devices.dependencies import ClaimsDep, run_as_device
from gateline.devices.rate_limit import PairingRateLimiter
from gateline.devices.schemas import (
    DeviceCodeList,
    DeviceList,
    DevicesCreate,
    HeartbeatRequest,
    HeartbeatResponse,
    OrganizerDeviceResponse,
    PairRequest,
    PairResponse,
)
from gateline.events.dependencies import EventDep

device_router = APIRouter(tags=["device"])
organizer_router = APIRouter(prefix="/organizer", tags=["organizer"], dependencies=[OrganizerAuth])


@device_router.post("/pair")
def pair_device(request: Request, session: SessionDep, body: PairRequest) -> PairResponse:
    rate_limiter: PairingRateLimiter = request.app.state.pairing_rate_limiter
    with rate_limiter.track_attempt(request.client.host if request.client else ""):
        return service.pair_device(session, body)


@device_router.post("/devices/{device_id}/heartbeat")
async def record_heartbeat(
    device_id: str, claims: ClaimsDep, body: HeartbeatRequest
) -> HeartbeatResponse:
    return await run_as_device(claims, service.record_heartbeat, body)


@device_router.post("/devices/{device_id}/unpair", status_code=HTTPStatus.NO_CONTENT)
async def unpair_device(device_id: str, claims: ClaimsDep) -> None:
    """Revoke the calling device's token and free its code."""
    await run_as_device(claims, service.reset_device)


@organizer_router.post("/events/{event_id}/devices", status_code=HTTPStatus.CREATED)
def create_devices(session: SessionDep, event: EventDep, body: DevicesCreate) -> DeviceCodeList:
    """Create device codes. The codes cannot be read again."""
    return DeviceCodeList(devices=service.create_devices(session, event, body))


@organizer_router.get("/events/{event_id}/devices")
def list_devices(session: SessionDep, event: EventDep) -> DeviceList:
    return DeviceList.model_validate({"devices": service.list_devices(session, event.id)})


@organizer_router.post("/devices/{device_id}/reset")
def reset_device(session: SessionDep, device_id: str) -> OrganizerDeviceResponse:
    """Revoke the device's token and free its code for another phone."""
    device = service.get_device(session, device_id)
    return OrganizerDeviceResponse.model_validate(service.reset_device(session, device))


@organizer_router.post("/devices/{device_id}/revoke")
def revoke_device(session: SessionDep, device_id: str) -> OrganizerDeviceResponse:
    """Revoke the device's token and disable its code permanently."""
    device = service.get_device(session, device_id)
    return OrganizerDeviceResponse.model_validate(service.revoke_device(session, device))
