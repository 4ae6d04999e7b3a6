from collections.abc import AsyncIterator

from fastapi import Depends

from gateline.core.concurrency import EventSemaphores

# The database runs one upsert per event at a time, so a second request would only hold a session.
upsert_semaphores = EventSemaphores(max_requests_per_event=1)


async def acquire_upsert_semaphore(event_id: str) -> AsyncIterator[None]:
    async with upsert_semaphores.get_semaphore(event_id):
        yield


# List it in the route's `dependencies`, which FastAPI resolves before the route's session.
UpsertLimit = Depends(acquire_upsert_semaphore, scope="function")
