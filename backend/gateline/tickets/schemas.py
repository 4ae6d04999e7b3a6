from typing import Annotated, Literal, NamedTuple

from pydantic import Field, StringConstraints, with_config
from typing_extensions import TypedDict

from gateline.core.limits import MAX_CODE_LENGTH, MAX_HOLDER_NAME_LENGTH, MAX_TICKETS_PER_REQUEST
from gateline.core.schemas import (
    CAMEL_CASE_CONFIG,
    CamelModel,
    Identifier,
    OrganizerRequest,
    StorableText,
    TimestampText,
)
from gateline.events.schemas import EventResponse, GateResponse, TicketTypeResponse
from gateline.tickets.models import TicketStatus

TicketCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CODE_LENGTH),
    StorableText,
]
HolderName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_HOLDER_NAME_LENGTH), StorableText
]


class TicketRow(NamedTuple):
    """A ticket to upsert. None keeps the stored value, and an empty holder_name clears it."""

    code: str
    ticket_type_id: str
    holder_name: str | None = None
    status: TicketStatus | None = None


class TicketInput(OrganizerRequest):
    """An omitted or null field keeps its stored value. An empty `holderName` clears it."""

    code: TicketCode
    ticket_type_id: Identifier
    holder_name: HolderName | None = None
    status: TicketStatus | None = None


class TicketsUpsert(OrganizerRequest):
    tickets: Annotated[list[TicketInput], Field(min_length=1, max_length=MAX_TICKETS_PER_REQUEST)]


class UpsertCounts(CamelModel):
    added: int
    changed: int
    voided: int
    unchanged: int


# A TypedDict, so that a page of database rows needs no model instance per row.
@with_config(CAMEL_CASE_CONFIG)
class TicketResponse(TypedDict):
    id: str
    event_id: str
    code: str
    ticket_type_id: str
    holder_name: str | None
    # Not TicketStatus: Pydantic serializes an enum through a Python call per row.
    status: Literal["valid", "void"]
    first_scan_at: TimestampText | None
    first_scan_device_id: str | None
    first_scan_device_label: str | None
    updated_at: TimestampText


class EventConfiguration(CamelModel):
    event: EventResponse
    gates: list[GateResponse]
    ticket_types: list[TicketTypeResponse]


class TicketPage(EventConfiguration):
    tickets: list[TicketResponse]
    ticket_count: int = Field(
        description="All tickets of the event, void ones included. Exact on the last page."
    )
    next_cursor: str
    has_more: bool


class TicketChanges(CamelModel):
    tickets: list[TicketResponse]
