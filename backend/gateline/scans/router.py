from fastapi import APIRouter
from sqlmodel import Session

from gateline.core.concurrency import EventSemaphores
from gateline.devices.dependencies import ClaimsDep, run_as_device
from gateline.devices.models import Device
from gateline.scans import service
from gateline.scans.schemas import ScanBatchRequest, ScanBatchResponse

# Less than half of MAX_ASYNC_TRANSACTIONS, so two blocked events still leave a remainder.
MAX_CONCURRENT_UPLOADS_PER_EVENT = 3

router = APIRouter(tags=["device"])
upload_semaphores = EventSemaphores(MAX_CONCURRENT_UPLOADS_PER_EVENT)


@router.post("/scans/batch")
async def upload_scans(claims: ClaimsDep, body: ScanBatchRequest) -> ScanBatchResponse:
    """Store scans, idempotently by id. A malformed scan is rejected alone."""
    async with upload_semaphores.get_semaphore(claims.event_id):
        return await run_as_device(claims, _process_batch, body)


def _process_batch(session: Session, device: Device, body: ScanBatchRequest) -> ScanBatchResponse:
    service.store_scans(session, device, body.scans)
    # Tickets get their updated_at at commit, and the app ignores a ticket that is not newer.
    session.commit()
    return service.acknowledge_scans(session, device, body.scans)
