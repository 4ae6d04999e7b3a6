"""The open streams of one event in this process."""

import asyncio
from datetime import datetime

import anyio
from sse_starlette import ServerSentEvent

from gateline.core.database import run_in_transaction
from gateline.core.logs import log_error
from gateline.devices.credentials import TokenClaims
from gateline.tickets.queries import get_change_time, get_latest_change_time, list_changed_tickets
from gateline.tickets.schemas import TicketChanges

MAX_TICKETS_PER_BURST = 500
MAX_QUEUED_MESSAGES = 200
# Changes within this interval share one query and one message.
BURST_INTERVAL_SECONDS = 0.1
RETRY_DELAY_SECONDS = 1

CONNECTED_MESSAGE = ServerSentEvent(comment="connected").encode()
REFRESH_MESSAGE = ServerSentEvent("{}", event="refresh").encode()


class Subscription:
    """The queue of encoded messages for one stream. Closing it ends the response."""

    def __init__(self, claims: TokenClaims) -> None:
        self.claims = claims
        self.is_open = True
        self._sender, self.messages = anyio.create_memory_object_stream[bytes](MAX_QUEUED_MESSAGES)
        self.send_message(CONNECTED_MESSAGE)

    def send_message(self, message: bytes) -> None:
        if not self.is_open:
            return
        try:
            self._sender.send_nowait(message)
        except (anyio.WouldBlock, anyio.BrokenResourceError):
            self.close()

    def close(self) -> None:
        self.is_open = False
        self._sender.close()


class EventFeed:
    """Queries and encodes each burst of ticket changes once, for all subscriptions."""

    def __init__(self, event_id: str, updated_after: datetime) -> None:
        self.subscriptions: list[Subscription] = []
        self._event_id = event_id
        self._updated_after = updated_after
        self._has_changes = asyncio.Event()
        self._task = asyncio.create_task(self._publish_continuously())

    def schedule_query(self) -> None:
        self._has_changes.set()

    def broadcast_message(self, message: bytes) -> None:
        for subscription in self.subscriptions:
            subscription.send_message(message)

    def stop(self) -> None:
        self._task.cancel()

    async def _publish_continuously(self) -> None:
        while True:
            await self._has_changes.wait()
            self._has_changes.clear()
            try:
                await self._publish_changes()
                await asyncio.sleep(BURST_INTERVAL_SECONDS)
            except Exception as error:  # noqa: BLE001 - the streams must outlive any failed query
                log_error(f"Reading the ticket changes of {self._event_id} failed", error)
                self.schedule_query()
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _publish_changes(self) -> None:
        tickets = await run_in_transaction(
            list_changed_tickets, self._event_id, self._updated_after, MAX_TICKETS_PER_BURST + 1
        )
        if len(tickets) > MAX_TICKETS_PER_BURST:
            self._updated_after = await run_in_transaction(get_latest_change_time, self._event_id)
            self.broadcast_message(REFRESH_MESSAGE)
        elif tickets:
            self._updated_after = get_change_time(tickets[-1])
            data = TicketChanges(tickets=tickets).model_dump_json(by_alias=True)
            self.broadcast_message(ServerSentEvent(data, event="tickets").encode())
