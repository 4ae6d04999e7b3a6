from http import HTTPStatus
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse, HTMLResponse

from gateline.core.database import SessionDep
from gateline.core.jobs import enqueue_job
from gateline.core.security import OrganizerAuth
from gateline.core.settings import get_settings
from gateline.events.dependencies import EventDep
from gateline.reports import mails, monitor_access, responses, service
from gateline.reports.dependencies import MonitoredEventDep
from gateline.reports.exports import Export
from gateline.reports.schemas import EventSummary, MailReceipt, MonitorKey
from gateline.reports.tasks import send_requested_closing_report

# FastAPI would document the error responses with the media type of a CSV response_class.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/csv": {"schema": {"type": "string"}}}}
}

organizer_router = APIRouter(
    prefix="/organizer/events/{event_id}", tags=["organizer"], dependencies=[OrganizerAuth]
)
monitor_router = APIRouter(include_in_schema=False)


@organizer_router.get("/summary")
def get_summary(session: SessionDep, event: EventDep) -> EventSummary:
    return service.get_summary(session, event)


@organizer_router.get("/scans.csv", response_class=Response, responses=CSV_RESPONSES)
def export_scans(session: SessionDep, event: EventDep) -> Response:
    return responses.create_export_response(session, event, Export.SCANS)


@organizer_router.get("/attendance.csv", response_class=Response, responses=CSV_RESPONSES)
def export_attendance(session: SessionDep, event: EventDep) -> Response:
    return responses.create_export_response(session, event, Export.ATTENDANCE)


@organizer_router.post("/monitor-key", status_code=HTTPStatus.CREATED)
def issue_monitor_key(request: Request, session: SessionDep, event: EventDep) -> MonitorKey:
    """Issue the key of the event's read-only monitor page. The previous key stops working."""
    base_url = get_settings().public_url or str(request.base_url)
    return MonitorKey(
        key=monitor_access.issue_monitor_key(session, event),
        url=monitor_access.get_monitor_url(base_url, event),
    )


@organizer_router.post("/closing-report", status_code=HTTPStatus.ACCEPTED)
def request_closing_report(session: SessionDep, event: EventDep) -> MailReceipt:
    """Mail the current totals to the event's organizerEmail."""
    recipient = mails.get_recipient(event)
    # Returns the connection to the pool, because an inline job takes one of its own.
    session.commit()
    enqueue_job(send_requested_closing_report, event.id)
    return MailReceipt(recipient=recipient)


@monitor_router.get("/organizer/events/{event_id}/monitor")
def get_monitor(session: SessionDep, event: MonitoredEventDep) -> HTMLResponse:
    return responses.create_monitor_response(session, event)


@monitor_router.get("/monitor-assets/{name}")
def get_monitor_asset(name: str) -> FileResponse:
    return responses.create_asset_response(name)
