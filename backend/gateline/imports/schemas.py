from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from gateline.core.limits import MAX_NAME_LENGTH
from gateline.core.schemas import (
    CamelModel,
    ErrorContent,
    OrganizerRequest,
    StorableText,
    Timestamp,
)
from gateline.imports.models import ImportStatus
from gateline.tickets.schemas import UpsertCounts

MAX_OPTION_VALUE_COUNT = 50

OptionText = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), StorableText]
OptionList = Annotated[list[OptionText], Field(max_length=MAX_OPTION_VALUE_COUNT)]


class ImportOptions(OrganizerRequest):
    code_column: OptionText | None = Field(None, description="The column of ticket codes.")
    name_columns: OptionList = Field(
        [], description="A column of holder names. Repeat it to join several."
    )
    type_column: OptionText | None = Field(None, description="The column of ticket types.")
    status_column: OptionText | None = Field(None, description="The column of status words.")
    valid_statuses: OptionList = Field(
        [], description="A status word that means valid. Repeatable."
    )
    void_statuses: OptionList = Field([], description="A status word that means void. Repeatable.")
    default_type: OptionText | None = Field(
        None, description="The type of new tickets that name none."
    )
    worksheet: OptionText | None = Field(None, description="The worksheet to read from a workbook.")
    void_missing: bool = Field(
        False, description="Void the tickets that the file lacks, except issued ones."
    )
    dry_run: bool = Field(False, description="Report the result without saving it.")


class ImportUpload(ImportOptions):
    file: UploadFile = Field(description="A CSV, tab-separated or XLSX file.", exclude=True)


class ImportColumns(CamelModel):
    """The names of the columns that each field was read from."""

    code: list[str]
    holder_name: list[str]
    ticket_type: list[str]
    status: list[str]


class ImportResult(UpsertCounts):
    dry_run: bool
    row_count: int
    columns: ImportColumns
    created_ticket_types: list[str]
    warnings: list[str]


class ImportJobResponse(CamelModel):
    id: str
    event_id: str
    status: ImportStatus
    result: ImportResult | None = Field(description="Set when the job has succeeded.")
    error: ErrorContent | None = Field(description="Set when the job has failed.")
    created_at: Timestamp
    finished_at: Timestamp | None
