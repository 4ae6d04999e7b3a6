"""Delivers the notifications of the database triggers to the open streams of this process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg

from gateline.core.database import CONNECTION_OPTIONS, get_engine, run_in_transaction
from gateline.core.errors import RateLimitError, UnauthorizedError
from gateline.core.limits import MAX_STREAMS_PER_DEVICE
from gateline.core.logs import log_error
from gateline.devices.credentials import TokenClaims
from gateline.devices.service import authenticate_device
from gateline.tickets.feed import REFRESH_MESSAGE, RETRY_DELAY_SECONDS, EventFeed, Subscription
from gateline.tickets.queries import get_latest_change_time

NOTIFICATION_CHANNEL = "gateline_changes"
LISTENER_APPLICATION_NAME = "gateline-listener"


class ChangeBroadcaster:
    def __init__(self) -> None:
        self._feeds: dict[str, EventFeed] = {}

    async def listen_continuously(self) -> None:
        """Hold the process's LISTEN connection, and reopen it whenever it is lost."""
        while True:
            try:
                await self._listen_for_notifications()
            except Exception as error:  # noqa: BLE001 - the streams must outlive any failure
                log_error("The LISTEN connection failed; reconnecting", error)
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    @asynccontextmanager
    async def subscribe(self, claims: TokenClaims) -> AsyncIterator[Subscription]:
        await run_in_transaction(authenticate_device, claims)
        updated_after = await run_in_transaction(get_latest_change_time, claims.event_id)
        self._check_stream_limit(claims.device_id)

        if claims.event_id not in self._feeds:
            self._feeds[claims.event_id] = EventFeed(claims.event_id, updated_after)
        feed = self._feeds[claims.event_id]
        subscription = Subscription(claims)
        feed.subscriptions.append(subscription)
        try:
            # A change or a revocation may have been notified during the two queries above.
            feed.schedule_query()
            await run_in_transaction(authenticate_device, claims)
            yield subscription
        finally:
            subscription.close()
            subscription.messages.close()
            feed.subscriptions.remove(subscription)
            if not feed.subscriptions:
                self._feeds.pop(claims.event_id).stop()

    async def _listen_for_notifications(self) -> None:
        url = get_engine().url.set(drivername="postgresql").render_as_string(hide_password=False)
        async with await psycopg.AsyncConnection.connect(
            url, autocommit=True, application_name=LISTENER_APPLICATION_NAME, **CONNECTION_OPTIONS
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            await self._recover_missed_notifications()
            async for notification in connection.notifies():
                self._dispatch_notification(notification.payload)

    def _dispatch_notification(self, payload: str) -> None:
        match payload.split(":", 1):
            case ["tickets", event_id] if event_id in self._feeds:
                self._feeds[event_id].schedule_query()
            case ["configuration", event_id] if event_id in self._feeds:
                self._feeds[event_id].broadcast_message(REFRESH_MESSAGE)
            case ["revocation", device_id]:
                for subscription in self._list_device_subscriptions(device_id):
                    subscription.close()

    async def _recover_missed_notifications(self) -> None:
        for subscription in self._list_subscriptions():
            try:
                await run_in_transaction(authenticate_device, subscription.claims)
            except UnauthorizedError:
                subscription.close()
        for feed in self._feeds.values():
            feed.broadcast_message(REFRESH_MESSAGE)
            feed.schedule_query()

    def _check_stream_limit(self, device_id: str) -> None:
        subscriptions = self._list_device_subscriptions(device_id)
        if len(subscriptions) >= MAX_STREAMS_PER_DEVICE:
            # A phone that changes networks leaves half-open streams behind. Closing the oldest
            # lets its next attempt succeed.
            subscriptions[0].close()
            message = f"A device may have at most {MAX_STREAMS_PER_DEVICE} open streams."
            raise RateLimitError("too_many_streams", message, RETRY_DELAY_SECONDS)

    def _list_subscriptions(self) -> list[Subscription]:
        return [
            subscription
            for feed in self._feeds.values()
            for subscription in feed.subscriptions
            if subscription.is_open
        ]

    def _list_device_subscriptions(self, device_id: str) -> list[Subscription]:
        return [
            subscription
            for subscription in self._list_subscriptions()
            if subscription.claims.device_id == device_id
        ]
