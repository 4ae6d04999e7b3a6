from typing import Annotated, Literal, NamedTuple, Self
from uuid import UUID

from pydantic import (
    BeforeValidator,
    Field,
    GetPydanticSchema,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from gateline.core.limits import (
    MAX_BYPASS_NOTE_LENGTH,
    MAX_CODE_LENGTH,
    MAX_ID_LENGTH,
    MAX_SCANS_PER_BATCH,
)
from gateline.core.schemas import (
    CamelModel,
    Identifier,
    TimestampInput,
    describe_validation_error,
    replace_unstorable_characters,
)
from gateline.scans.models import BypassReason, ScanResult
from gateline.tickets.schemas import TicketResponse


def repair_text(value: object) -> object:
    return replace_unstorable_characters(value) if isinstance(value, str) else value


# A rejected scan is a lost record, so unstorable characters are replaced instead.
RepairedText = BeforeValidator(repair_text)
RawCode = Annotated[str, StringConstraints(max_length=MAX_CODE_LENGTH), RepairedText]
BypassNote = Annotated[str, StringConstraints(max_length=MAX_BYPASS_NOTE_LENGTH), RepairedText]


class ScanUpload(CamelModel):
    id: UUID
    gate_id: Identifier
    ticket_id: Identifier | None
    raw_code: RawCode = Field(repr=False)
    result: ScanResult
    bypass_reason: BypassReason | None
    bypass_note: BypassNote | None = Field(repr=False)
    scanned_at: TimestampInput

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.result == ScanResult.VALID and self.ticket_id is None:
            raise ValueError("ticketId is required when result is VALID")
        if (self.result == ScanResult.BYPASS_ADMITTED) != (self.bypass_reason is not None):
            raise ValueError("bypassReason must be set if and only if result is BYPASS_ADMITTED")
        if self.bypass_reason == BypassReason.OTHER and not (self.bypass_note or "").strip():
            raise ValueError("bypassNote is required when bypassReason is other")
        return self


class MalformedScan(NamedTuple):
    id: str
    error: str


def parse_scan(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Validate one scan without failing its batch."""
    try:
        return validate(value)
    except ValidationError as error:
        scan_id = value.get("id") if isinstance(value, dict) else None
        return MalformedScan(
            id=replace_unstorable_characters(str(scan_id or "")[:MAX_ID_LENGTH]),
            error=describe_validation_error(error),
        )


# Documented and validated as a ScanUpload; an item that fails becomes a MalformedScan.
BatchItem = Annotated[
    ScanUpload | MalformedScan,
    GetPydanticSchema(lambda _, handler: handler(ScanUpload)),
    WrapValidator(parse_scan),
]


class ScanBatchRequest(CamelModel):
    scans: Annotated[list[BatchItem], Field(min_length=1, max_length=MAX_SCANS_PER_BATCH)]


class ScanAcknowledgement(CamelModel):
    id: str
    status: Literal["stored", "rejected"]
    result: ScanResult | None
    conflict: bool
    error: str | None


class ScanBatchResponse(CamelModel):
    results: list[ScanAcknowledgement]
    tickets: list[TicketResponse]
