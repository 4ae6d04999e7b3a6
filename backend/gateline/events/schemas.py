from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from gateline.core.limits import MAX_TICKET_TYPES_PER_GATE
from gateline.core.schemas import (
    CamelModel,
    Identifier,
    Name,
    OrganizerRequest,
    Timestamp,
    TimestampInput,
)
from gateline.events.models import COLOUR_PATTERN, DEFAULT_TIME_ZONE, EventStatus

get_time_zone_names = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Europe/Berlin")
    return name


Pin = Annotated[str, StringConstraints(pattern="^[0-9]{4}$")]
Colour = Annotated[str, StringConstraints(pattern=COLOUR_PATTERN)]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
TicketTypeIds = Annotated[list[Identifier], Field(max_length=MAX_TICKET_TYPES_PER_GATE)]


class EventCreate(OrganizerRequest):
    name: Name
    starts_at: TimestampInput
    ends_at: TimestampInput
    pin: Pin = Field(repr=False)
    status: EventStatus = EventStatus.LIVE
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE
    organizer_email: EmailStr | None = None


class EventUpdate(OrganizerRequest):
    """An omitted or null field is unchanged, except that null clears `organizerEmail`."""

    name: Name | None = None
    starts_at: TimestampInput | None = None
    ends_at: TimestampInput | None = None
    pin: Pin | None = Field(default=None, repr=False)
    status: EventStatus | None = None
    time_zone: TimeZoneName | None = None
    organizer_email: EmailStr | None = None


class EventResponse(CamelModel):
    id: str
    name: str
    starts_at: Timestamp
    ends_at: Timestamp
    pin_hash: str
    pin_salt: str
    status: EventStatus


class OrganizerEventResponse(EventResponse):
    time_zone: str
    organizer_email: str | None


class EventList(CamelModel):
    events: list[OrganizerEventResponse]


class TicketTypeCreate(OrganizerRequest):
    name: Name
    colour: Colour


class TicketTypeUpdate(OrganizerRequest):
    name: Name | None = None
    colour: Colour | None = None


class TicketTypeResponse(CamelModel):
    id: str
    event_id: str
    name: str
    colour: str


class TicketTypeList(CamelModel):
    ticket_types: list[TicketTypeResponse]


class GateCreate(OrganizerRequest):
    name: Name
    ticket_type_ids: TicketTypeIds


class GateUpdate(OrganizerRequest):
    name: Name | None = None
    ticket_type_ids: TicketTypeIds | None = None


class GateResponse(CamelModel):
    id: str
    event_id: str
    name: str
    ticket_type_ids: list[str]


class GateList(CamelModel):
    gates: list[GateResponse]
