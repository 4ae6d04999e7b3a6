"""The position of a client in an event's tickets, which are ordered by updated_at."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
CURSOR_PATTERN = "^([0-9]{1,17}(-[0-9]{1,10})?)?$"


class PageCursor(NamedTuple):
    updated_after: datetime = EPOCH
    # Carried between the pages of one download, to avoid counting the tickets for each page.
    ticket_count: int | None = None


def encode_cursor(cursor: PageCursor) -> str:
    microseconds = str((cursor.updated_after - EPOCH) // MICROSECOND)
    return microseconds if cursor.ticket_count is None else f"{microseconds}-{cursor.ticket_count}"


def decode_cursor(text: str) -> PageCursor:
    """Decode `text`, which matches CURSOR_PATTERN. Empty text is the start of the list."""
    microseconds, _, ticket_count = text.partition("-")
    return PageCursor(
        updated_after=EPOCH + int(microseconds or 0) * MICROSECOND,
        ticket_count=int(ticket_count) if ticket_count else None,
    )
