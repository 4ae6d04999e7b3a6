from datetime import datetime
from enum import StrEnum

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    Column,
    ForeignKeyConstraint,
    Index,
    String,
    UniqueConstraint,
    false,
)
from sqlmodel import Field, SQLModel

from gateline.core.limits import MAX_CODE_LENGTH, MAX_HOLDER_NAME_LENGTH, MAX_ID_LENGTH
from gateline.core.models import (
    current_time_field,
    enum_check,
    enum_column,
    id_field,
    length_check,
)


class TicketStatus(StrEnum):
    VALID = "valid"
    VOID = "void"


class Ticket(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("event_id", "code"),
        Index(None, "event_id", "updated_at"),
        ForeignKeyConstraint(
            ["event_id", "ticket_type_id"], ["ticket_type.event_id", "ticket_type.id"]
        ),
        # The app trims every read, so an untrimmed code could never be scanned.
        CheckConstraint(r"code = btrim(code, E' \t\r\n')", name="code_trimmed"),
        length_check("id", MAX_ID_LENGTH),
        length_check("code", MAX_CODE_LENGTH),
        length_check("holder_name", MAX_HOLDER_NAME_LENGTH, min_length=0),
        enum_check("status", TicketStatus),
    )

    # 80 random bits, because imports insert millions of rows.
    id: str = id_field("tkt", database_random_length=20)
    event_id: str
    code: str = Field(repr=False)
    ticket_type_id: str
    holder_name: str | None = Field(default=None, repr=False)
    status: TicketStatus = Field(
        default=TicketStatus.VALID, sa_column=enum_column(TicketStatus, TicketStatus.VALID)
    )
    # An import restores only these: a shop's export does not know of a void made here.
    is_voided_by_import: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    first_scan_at: datetime | None = None
    first_scan_device_id: str | None = Field(default=None, foreign_key="device.id")
    # The ticket_stamp trigger overwrites this at commit: unique per event, in commit order.
    updated_at: datetime = current_time_field()


class TicketWrite(SQLModel, table=True):
    """The tickets of one statement that await their updated_at. Only the triggers use this table,
    and they delete each row in the transaction that inserted it."""

    __tablename__ = "ticket_write"

    id: int = Field(sa_column=Column(BigInteger, primary_key=True))
    event_id: str
    ticket_ids: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    is_insert: bool
