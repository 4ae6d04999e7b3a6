from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, CheckConstraint, Column, String, UniqueConstraint
from sqlmodel import Field, SQLModel

from gateline.core.limits import MAX_ID_LENGTH, MAX_NAME_LENGTH
from gateline.core.models import (
    current_time_field,
    enum_check,
    enum_column,
    id_field,
    length_check,
)

COLOUR_PATTERN = "^#[0-9A-Fa-f]{6}$"
DEFAULT_TIME_ZONE = "UTC"


class EventStatus(StrEnum):
    DRAFT = "draft"
    LIVE = "live"
    ENDED = "ended"


class Event(SQLModel, table=True):
    __table_args__ = (
        CheckConstraint("id ~ '^evt_[a-z0-9]{12}$'", name="id"),
        CheckConstraint("ends_at > starts_at", name="period"),
        CheckConstraint("pin_hash ~ '^[0-9a-f]{64}$'", name="pin_hash"),
        length_check("name", MAX_NAME_LENGTH),
        enum_check("status", EventStatus),
    )

    id: str = id_field("evt")
    name: str
    starts_at: datetime
    ends_at: datetime
    pin_hash: str = Field(repr=False)
    pin_salt: str = Field(repr=False)
    status: EventStatus = Field(
        default=EventStatus.LIVE, sa_column=enum_column(EventStatus, EventStatus.LIVE)
    )
    time_zone: str = Field(
        default=DEFAULT_TIME_ZONE, sa_column_kwargs={"server_default": DEFAULT_TIME_ZONE}
    )
    organizer_email: str | None = None
    monitor_key_hash: str | None = Field(default=None, repr=False)
    closing_report_sent_at: datetime | None = None

    def has_ended(self, now: datetime) -> bool:
        return self.status == EventStatus.ENDED or now >= self.ends_at


class TicketType(SQLModel, table=True):
    __tablename__ = "ticket_type"
    __table_args__ = (
        # The target of the ticket's foreign key, which keeps a ticket and its type in one event.
        UniqueConstraint("event_id", "id"),
        UniqueConstraint("event_id", "name"),
        CheckConstraint(f"colour ~ '{COLOUR_PATTERN}'", name="colour"),
        length_check("id", MAX_ID_LENGTH),
        length_check("name", MAX_NAME_LENGTH),
    )

    id: str = id_field("typ")
    event_id: str = Field(foreign_key="event.id")
    name: str
    colour: str
    created_at: datetime = current_time_field()


class Gate(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("event_id", "name"),
        CheckConstraint("array_position(ticket_type_ids, NULL) IS NULL", name="ticket_type_ids"),
        length_check("id", MAX_ID_LENGTH),
        length_check("name", MAX_NAME_LENGTH),
    )

    id: str = id_field("gat")
    event_id: str = Field(foreign_key="event.id")
    name: str
    ticket_type_ids: list[str] = Field(
        sa_column=Column(ARRAY(String), nullable=False, server_default="{}")
    )
    created_at: datetime = current_time_field()
