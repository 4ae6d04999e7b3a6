from fastapi import APIRouter

from gateline.core.database import SessionDep
from gateline.devices.dependencies import DeviceDep
from gateline.scans import service
from gateline.scans.schemas import ScanBatchRequest, ScanBatchResponse

router = APIRouter(tags=["device"])


@router.post("/scans/batch")
def upload_scans(
    device: DeviceDep, session: SessionDep, body: ScanBatchRequest
) -> ScanBatchResponse:
    """Store scans, idempotently by id. A malformed scan is rejected alone."""
    service.store_scans(session, device, body.scans)
    # Tickets get their updated_at at commit, and the app ignores a ticket that is not newer.
    session.commit()
    return service.acknowledge_scans(session, device, body.scans)
