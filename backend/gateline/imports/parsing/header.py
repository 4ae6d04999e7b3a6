"""Locates the header row among a file's tables."""

from dataclasses import dataclass

from gateline.core.errors import InvalidInputError
from gateline.imports.parsing.columns import Columns, match_columns
from gateline.imports.parsing.table import Row, Table, is_empty
from gateline.imports.parsing.text import normalize_header, quote_value, quote_values
from gateline.imports.schemas import ImportOptions


@dataclass(frozen=True)
class Header:
    table: Table
    row_number: int
    cells: Row
    columns: Columns

    def get_names(self, indexes: list[int]) -> list[str]:
        return [self.cells[index].strip() for index in indexes]


def find_header(tables: list[Table], options: ImportOptions) -> Header:
    """Return the leading row that best matches a header, or refuse an ambiguous file."""
    candidates = [
        Header(table, row_number, row, match_columns(row, options))
        for table in _select_tables(tables, options.worksheet)
        for row_number, row in enumerate(table.leading_rows, start=1)
        if not is_empty(row)
    ]
    if not candidates:
        raise InvalidInputError("no_tickets", "The file is empty. Export the list again.")

    header = max(candidates, key=_score_header)
    _check_explicit_columns(header, options)
    _check_code_column(header)
    _check_unique_columns(header)
    _check_single_sheet(candidates)
    return header


def _select_tables(tables: list[Table], sheet_name: str | None) -> list[Table]:
    sheet_names = [table.sheet_name for table in tables if table.sheet_name]
    if not sheet_name or not sheet_names:
        return tables
    if sheet_name not in sheet_names:
        raise InvalidInputError(
            "sheet_not_found",
            f"There is no sheet {quote_value(sheet_name)}. "
            f"Sheets found: {quote_values(sheet_names)}.",
        )
    return [table for table in tables if table.sheet_name == sheet_name]


def _score_header(header: Header) -> tuple[int, int]:
    filled_cell_count = sum(1 for cell in header.cells if cell.strip())
    matched_column_count = len(header.columns.indexes) if header.columns.code else 0
    return matched_column_count, filled_cell_count


def _check_explicit_columns(header: Header, options: ImportOptions) -> None:
    keys = {normalize_header(cell) for cell in header.cells}
    names = [options.code_column, *options.name_columns, options.type_column, options.status_column]
    for name in filter(None, names):
        if normalize_header(name) not in keys:
            raise InvalidInputError(
                "column_not_found",
                f"There is no column {quote_value(name)}. "
                f"Columns found: {quote_values(header.cells)}.",
            )


def _check_code_column(header: Header) -> None:
    if not header.columns.code:
        raise InvalidInputError(
            "code_column_not_found",
            f"No column of ticket codes was recognized. Columns found: "
            f"{quote_values(header.cells)}. Name the one that holds the text of the barcode "
            "with --code-column (codeColumn in the API).",
        )


def _check_unique_columns(header: Header) -> None:
    keys = [normalize_header(cell) for cell in header.cells]
    for index in header.columns.indexes:
        if keys.count(keys[index]) > 1:
            raise InvalidInputError(
                "ambiguous_column",
                f"Several columns are named {quote_value(header.cells[index])}. "
                "Rename all but the one to import.",
            )


def _check_single_sheet(candidates: list[Header]) -> None:
    sheet_names = dict.fromkeys(
        header.table.sheet_name
        for header in candidates
        if header.table.sheet_name and header.columns.code
    )
    if len(sheet_names) > 1:
        raise InvalidInputError(
            "ambiguous_sheet",
            f"Several sheets have a column of ticket codes: {quote_values(sheet_names)}. "
            "Choose one with --worksheet (worksheet in the API).",
        )
