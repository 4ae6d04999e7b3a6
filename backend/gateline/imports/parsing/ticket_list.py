"""Reads and validates a whole ticket list."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from operator import attrgetter
from pathlib import Path
from typing import NamedTuple

from gateline.core.errors import InvalidInputError
from gateline.core.limits import MAX_HOLDER_NAME_LENGTH
from gateline.imports.parsing.codes import check_precision, parse_code
from gateline.imports.parsing.files import open_tables
from gateline.imports.parsing.header import Header, find_header
from gateline.imports.parsing.statuses import StatusParser
from gateline.imports.parsing.table import Row, Table, is_empty
from gateline.imports.parsing.text import normalize_text, quote_value, quote_values
from gateline.imports.schemas import ImportColumns, ImportOptions
from gateline.tickets.models import TicketStatus

PROGRESS_INTERVAL_ROWS = 1_000
TOTALS_LABEL = re.compile(r"\s*(grand )?totals?\s*(:.*)?", re.IGNORECASE)

ProgressCallback = Callable[[int], None]

# The rows of one ticket type then share one string.
_normalize_type_name = lru_cache(maxsize=256)(normalize_text)


class ListedTicket(NamedTuple):
    """One row of a list. A value that the row does not state is None."""

    row_number: int
    code: str
    holder_name: str | None
    type_name: str | None
    status: TicketStatus | None


@dataclass(frozen=True)
class TicketList:
    columns: ImportColumns
    tickets: list[ListedTicket]
    warnings: list[str]


def read_ticket_list(
    path: Path, options: ImportOptions, on_progress: ProgressCallback | None = None
) -> TicketList:
    """Return the file's tickets. `on_progress` receives the number of tickets read so far."""
    tickets: list[ListedTicket] = []
    with open_tables(path) as tables:
        header = find_header(tables, options)
        for ticket in _parse_tickets(header, options):
            tickets.append(ticket)
            if on_progress and len(tickets) % PROGRESS_INTERVAL_ROWS == 0:
                on_progress(len(tickets))
    if not tickets:
        raise InvalidInputError("no_tickets", "The file has column names but no tickets.")
    # Rounding also makes codes equal, so it is checked first.
    check_precision((ticket.code, ticket.row_number) for ticket in tickets)
    _check_duplicates(tickets)

    columns = ImportColumns(
        code=header.get_names(header.columns.code),
        holder_name=header.get_names(header.columns.name),
        ticket_type=header.get_names(header.columns.ticket_type),
        status=header.get_names(header.columns.status_indexes),
    )
    warnings = _list_encoding_warnings(header.table, tickets)
    if not options.worksheet:
        warnings += _list_sheet_warnings(header.table, tables)
    return TicketList(columns, tickets, warnings)


def _check_duplicates(tickets: list[ListedTicket]) -> None:
    # Sorting needs less than half the memory of a dictionary of all codes.
    for ticket, next_ticket in pairwise(sorted(tickets, key=attrgetter("code"))):
        if ticket.code == next_ticket.code:
            raise InvalidInputError(
                "duplicate_code",
                f"Rows {ticket.row_number} and {next_ticket.row_number} share the code "
                f"{quote_value(ticket.code)}. Each ticket needs its own code.",
            )


def _list_encoding_warnings(table: Table, tickets: list[ListedTicket]) -> list[str]:
    """Show a decoded name: a file in another single-byte encoding also decodes as Windows-1252."""
    if table.is_unicode:
        return []
    for ticket in tickets:
        if ticket.holder_name and not ticket.holder_name.isascii():
            return [
                f"The file was read as Windows-1252, so row {ticket.row_number} has the name "
                f"{quote_value(ticket.holder_name)}. If that is misspelled, save the list as "
                '"CSV UTF-8" or XLSX and import it again.'
            ]
    return []


def _list_sheet_warnings(selected_table: Table, tables: list[Table]) -> list[str]:
    skipped_names = [
        table.sheet_name
        for table in tables
        if table.sheet_name
        and table is not selected_table
        and not all(map(is_empty, table.leading_rows))
    ]
    if not skipped_names:
        return []
    return [f"Sheets skipped, with no recognized code column: {quote_values(skipped_names)}."]


def _parse_tickets(header: Header, options: ImportOptions) -> Iterator[ListedTicket]:
    columns = header.columns
    status_parser = StatusParser(columns, options)

    for row_number, row in _read_ticket_rows(header):
        yield ListedTicket(
            row_number=row_number,
            code=parse_code(row[columns.code[0]], row_number),
            holder_name=_parse_holder_name(_join_cells(row, columns.name), row_number),
            type_name=_normalize_type_name(_join_cells(row, columns.ticket_type)) or None,
            status=status_parser.parse_status(row, row_number),
        )

    status_parser.check_unknown_words()


def _read_ticket_rows(header: Header) -> Iterator[tuple[int, Row]]:
    """Yield the numbered rows that have a value in a ticket's columns, padded to full width."""
    indexes = header.columns.indexes
    rows = header.table.read_rows_below(header.row_number)
    for row_number, row in enumerate(rows, start=header.row_number + 1):
        padded_row = row + [""] * (len(header.cells) - len(row))
        is_repeated_header = row == header.cells
        is_totals_row = TOTALS_LABEL.fullmatch(padded_row[header.columns.code[0]])
        if _join_cells(padded_row, indexes).strip() and not (is_repeated_header or is_totals_row):
            yield row_number, padded_row


def _join_cells(row: Row, indexes: list[int]) -> str:
    return " ".join([row[index] for index in indexes])


def _parse_holder_name(text: str, row_number: int) -> str | None:
    holder_name = normalize_text(text)
    if len(holder_name) > MAX_HOLDER_NAME_LENGTH:
        raise InvalidInputError(
            "invalid_row",
            f"Row {row_number} has a holder name longer than {MAX_HOLDER_NAME_LENGTH} characters.",
        )
    return holder_name or None
