from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from gateline.core.limits import MAX_BYPASS_NOTE_LENGTH, MAX_CODE_LENGTH
from gateline.core.models import current_time_field, enum_check, enum_column, length_check


class ScanResult(StrEnum):
    VALID = "VALID"
    ALREADY_USED = "ALREADY_USED"
    WRONG_TYPE = "WRONG_TYPE"
    NOT_FOUND = "NOT_FOUND"
    WRONG_EVENT = "WRONG_EVENT"
    VOID = "VOID"
    BYPASS_ADMITTED = "BYPASS_ADMITTED"


class BypassReason(StrEnum):
    LOST_OR_DAMAGED_CODE = "lost_or_damaged_code"
    TYPE_MISMATCH_APPROVED = "type_mismatch_approved"
    DUPLICATE_APPROVED = "duplicate_approved"
    NOT_IN_LIST = "not_in_list"
    OTHER = "other"


# The device results that count as admissions.
ADMISSION_RESULTS = (ScanResult.VALID, ScanResult.BYPASS_ADMITTED)


class Scan(SQLModel, table=True):
    __table_args__ = (
        Index(None, "event_id", "scanned_at"),
        Index(None, "ticket_id", postgresql_where=text("ticket_id IS NOT NULL")),
        Index(
            "scan_unmatched_bypass_idx",
            "event_id",
            "raw_code",
            postgresql_where=text("ticket_id IS NULL AND device_result = 'BYPASS_ADMITTED'"),
        ),
        CheckConstraint(
            "CASE WHEN conflict THEN device_result = 'VALID' AND result = 'ALREADY_USED' "
            "ELSE result = device_result END",
            name="result",
        ),
        CheckConstraint("device_result <> 'VALID' OR ticket_id IS NOT NULL", name="valid_ticket"),
        CheckConstraint(
            "(device_result = 'BYPASS_ADMITTED') = (bypass_reason IS NOT NULL)", name="bypass"
        ),
        length_check("raw_code", MAX_CODE_LENGTH, min_length=0),
        length_check("bypass_note", MAX_BYPASS_NOTE_LENGTH, min_length=0),
        enum_check("device_result", ScanResult),
        enum_check("bypass_reason", BypassReason),
    )

    id: UUID = Field(primary_key=True)
    event_id: str = Field(foreign_key="event.id")
    device_id: str = Field(foreign_key="device.id")
    # Not a foreign key: the gate may be deleted before an offline phone uploads.
    gate_id: str
    ticket_id: str | None = Field(default=None, foreign_key="ticket.id")
    raw_code: str = Field(repr=False)
    # What the phone showed. `result` differs from it only for a conflict.
    device_result: ScanResult = Field(sa_column=enum_column(ScanResult))
    result: ScanResult = Field(sa_column=enum_column(ScanResult))
    conflict: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    bypass_reason: BypassReason | None = Field(
        default=None, sa_column=enum_column(BypassReason, nullable=True)
    )
    bypass_note: str | None = Field(default=None, repr=False)
    scanned_at: datetime
    received_at: datetime = current_time_field()
