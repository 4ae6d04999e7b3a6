"""Writes CSV exports from a server-side cursor, so memory use does not depend on the row count."""

import codecs
import csv
import re
from datetime import datetime
from enum import Enum
from typing import IO
from zoneinfo import ZoneInfo

from psycopg.rows import tuple_row
from sqlmodel import Session

from gateline.core.database import open_cursor, raise_work_memory
from gateline.events.models import Event
from gateline.reports import statements

# Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
CSV_ENCODING = "utf-8-sig"
FETCH_ROW_COUNT = 2000

FORMULA_START = r"""[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20]"""
LOSSY_NUMBER = r"(?:0\d+|\d{12,}|\d+[eE]\d+)$"
UNSAFE_START = re.compile(rf"'|{FORMULA_START}|{LOSSY_NUMBER}")
# A spreadsheet whose list separator is not the comma also starts a cell inside a value.
SEPARATOR_BEFORE_FORMULA = re.compile(rf"[;\t\r\n](?={FORMULA_START})")


class Export(Enum):
    SCANS = statements.EXPORT_SCANS
    ATTENDANCE = statements.EXPORT_ATTENDANCE


def write_export(session: Session, event: Event, export: Export, file: IO[bytes]) -> int:
    """Write `export` to `file`, and return the row count."""
    time_zone = ZoneInfo(event.time_zone)
    writer = csv.writer(codecs.getwriter(CSV_ENCODING)(file))
    row_count = 0
    raise_work_memory(session)
    with open_cursor(session).connection.cursor("export", row_factory=tuple_row) as cursor:
        cursor.execute(export.value, {"event_id": event.id})
        writer.writerow(column.name for column in cursor.description or ())
        while rows := cursor.fetchmany(FETCH_ROW_COUNT):
            writer.writerows([_format_cell(value, time_zone) for value in row] for row in rows)
            row_count += len(rows)
    return row_count


def escape_cell(text: str) -> str:
    """Insert an apostrophe where a spreadsheet would evaluate a formula or alter a number."""
    escaped_text = SEPARATOR_BEFORE_FORMULA.sub(lambda separator: f"{separator[0]}'", text)
    return f"'{escaped_text}" if UNSAFE_START.match(text) else escaped_text


def _format_cell(value: str | datetime | None, time_zone: ZoneInfo) -> str:
    if isinstance(value, datetime):
        return value.astimezone(time_zone).isoformat(timespec="seconds")
    return escape_cell(value) if value else ""
