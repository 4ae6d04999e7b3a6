import asyncio
from weakref import WeakValueDictionary


class EventSemaphores:
    """One semaphore per event, for requests that may wait for the locks of a long import.

    Requests past the limit wait in the event loop, without a thread or a database connection,
    so they cannot exhaust the pool that other requests need.
    """

    def __init__(self, max_requests_per_event: int) -> None:
        self._max_requests_per_event = max_requests_per_event
        self._semaphores: WeakValueDictionary[str, asyncio.Semaphore] = WeakValueDictionary()

    def get_semaphore(self, event_id: str) -> asyncio.Semaphore:
        return self._semaphores.setdefault(
            event_id, asyncio.Semaphore(self._max_requests_per_event)
        )
