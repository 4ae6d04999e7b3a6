from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from sse_starlette import EventSourceResponse

from gateline.core.database import SessionDep
from gateline.core.security import OrganizerAuth
from gateline.devices.dependencies import ClaimsDep, run_as_device
from gateline.events.dependencies import EventDep
from gateline.tickets import service
from gateline.tickets.broadcaster import ChangeBroadcaster
from gateline.tickets.cursors import CURSOR_PATTERN, decode_cursor
from gateline.tickets.dependencies import UpsertLimit
from gateline.tickets.feed import Subscription
from gateline.tickets.schemas import TicketChanges, TicketPage, TicketsUpsert, UpsertCounts

PING_INTERVAL_SECONDS = 10
SEND_TIMEOUT_SECONDS = 15

device_router = APIRouter(prefix="/events/{event_id}", tags=["device"])
organizer_router = APIRouter(prefix="/organizer", tags=["organizer"], dependencies=[OrganizerAuth])


@device_router.get("/bundle")
async def get_bundle(
    event_id: str,
    claims: ClaimsDep,
    cursor: Annotated[str, Query(pattern=CURSOR_PATTERN)] = "",
) -> TicketPage:
    """Get a page of the full download. `cursor` is the previous page's `nextCursor`."""
    return await run_as_device(claims, service.get_ticket_page, decode_cursor(cursor))


@device_router.get("/tickets")
async def get_delta(
    event_id: str,
    claims: ClaimsDep,
    cursor: Annotated[str, Query(alias="updatedAfter", pattern=CURSOR_PATTERN)] = "",
) -> TicketPage:
    """Get a page of changed tickets. `updatedAfter` is the latest `nextCursor`."""
    return await run_as_device(claims, service.get_ticket_page, decode_cursor(cursor))


async def provide_subscription(request: Request, claims: ClaimsDep) -> AsyncIterator[Subscription]:
    broadcaster: ChangeBroadcaster = request.app.state.broadcaster
    async with broadcaster.subscribe(claims) as subscription:
        yield subscription


@device_router.get(
    "/changes",
    response_class=Response,
    responses={
        200: {
            "model": TicketChanges,
            "description": "Server-sent events. The schema is the data of a `tickets` event.",
            "content": {"text/event-stream": {}},
        }
    },
)
async def stream_changes(
    event_id: str, subscription: Annotated[Subscription, Depends(provide_subscription)]
) -> EventSourceResponse:
    """Stream `tickets` events with changed tickets, and `refresh` events that ask for a delta."""
    return EventSourceResponse(
        subscription.messages, ping=PING_INTERVAL_SECONDS, send_timeout=SEND_TIMEOUT_SECONDS
    )


@organizer_router.put("/events/{event_id}/tickets", dependencies=[UpsertLimit])
def upsert_tickets(session: SessionDep, event: EventDep, body: TicketsUpsert) -> UpsertCounts:
    """Insert or update tickets by code, all or none."""
    return service.save_tickets(session, event, body.tickets)
