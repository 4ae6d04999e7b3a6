from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Column, Field, SQLModel

from gateline.core.models import current_time_field, enum_check, enum_column, id_field


class ImportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ImportJob(SQLModel, table=True):
    """An uploaded ticket list. The JSON columns hold the API schemas of the same names."""

    __tablename__ = "import_job"
    __table_args__ = (enum_check("status", ImportStatus),)

    id: str = id_field("imp")
    event_id: str = Field(foreign_key="event.id")
    status: ImportStatus = Field(default=ImportStatus.QUEUED, sa_column=enum_column(ImportStatus))
    options: dict[str, Any] = Field(sa_column=Column(JSONB, nullable=False))
    result: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    error: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    created_at: datetime = current_time_field()
    finished_at: datetime | None = None


class ImportFileChunk(SQLModel, table=True):
    """A part of an unfinished job's file."""

    __tablename__ = "import_file_chunk"

    job_id: str = Field(foreign_key="import_job.id", primary_key=True, ondelete="CASCADE")
    chunk_index: int = Field(primary_key=True)
    content: bytes = Field(repr=False)
