"""Reads XLSX workbooks row by row."""

import re
import warnings
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import partial
from itertools import islice
from pathlib import Path
from typing import Any

from openpyxl import load_workbook
from openpyxl.cell.read_only import ReadOnlyCell

from gateline.core.errors import InvalidInputError
from gateline.imports import limits
from gateline.imports.parsing.table import HEADER_SEARCH_ROW_COUNT, Row, Table

# Spreadsheets keep 15 significant digits of a number.
SMALLEST_ROUNDED_NUMBER = 10**15
# A digit placeholder or literal text in a number format, such as "T-"0000 or 000\-000.
FORMAT_TOKEN = re.compile(r'0|"[^"]*"|\\.|[- ]')
# openpyxl has no error type of its own for malformed content. SyntaxError covers XML errors.
MALFORMED_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    EOFError,
    LookupError,
    OSError,
    SyntaxError,
    TypeError,
    ValueError,
)

# The type stubs describe read-only worksheets as ordinary ones, which lack reset_dimensions.
ReadOnlyWorksheet = Any


@contextmanager
def open_workbook_tables(path: Path) -> Iterator[list[Table]]:
    """Yield one table per visible worksheet."""
    with path.open("rb") as file:
        with _translate_errors(), warnings.catch_warnings():
            # openpyxl warns about styles and extensions that do not affect cell values.
            warnings.simplefilter("ignore", UserWarning)
            with zipfile.ZipFile(file) as archive:
                unpacked_size_bytes = sum(entry.file_size for entry in archive.infolist())
            limits.check_size(unpacked_size_bytes, "The unpacked workbook")
            workbook = load_workbook(file, read_only=True, data_only=True, keep_links=False)
        with closing(workbook):
            yield [
                _create_table(sheet)
                for sheet in workbook.worksheets
                if sheet.sheet_state == "visible"
            ]


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except MALFORMED_WORKBOOK_ERRORS as error:
        raise InvalidInputError(
            "unsupported_file",
            "The file is damaged or is not an XLSX workbook. Save it again as XLSX or CSV.",
        ) from error


def _create_table(sheet: ReadOnlyWorksheet) -> Table:
    declared_row_count = sheet.max_row or 0
    # Some exporters declare too small a range, at which openpyxl would stop reading.
    sheet.reset_dimensions()
    return Table(
        sheet_name=sheet.title,
        leading_rows=list(islice(_read_rows(sheet, 1), HEADER_SEARCH_ROW_COUNT)),
        read_rows_below=partial(_read_data_rows, sheet, declared_row_count),
    )


def _read_data_rows(
    sheet: ReadOnlyWorksheet, declared_row_count: int, header_row_number: int
) -> Iterator[Row]:
    limits.check_row_count(declared_row_count - header_row_number)
    for row_count, row in enumerate(_read_rows(sheet, header_row_number + 1), start=1):
        limits.check_row_count(row_count)
        yield row


def _read_rows(sheet: ReadOnlyWorksheet, first_row_number: int) -> Iterator[Row]:
    with _translate_errors():
        for cells in sheet.iter_rows(min_row=first_row_number):
            yield [_format_cell(cell) for cell in cells]


def _format_cell(cell: ReadOnlyCell) -> str:
    """Return the text that a spreadsheet would save for the cell in a CSV file."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value)
    if abs(value) >= SMALLEST_ROUNDED_NUMBER:
        return f"{value:.5E}"
    if value != int(value):
        return str(value)
    return _format_integer(int(value), cell.number_format or "")


def _format_integer(value: int, number_format: str) -> str:
    """Apply a format of digit placeholders and literal text. Ignore any other format."""
    tokens = FORMAT_TOKEN.findall(number_format)
    if "0" not in tokens or "".join(tokens) != number_format:
        return str(value)
    digits = str(value).zfill(tokens.count("0"))
    # The first placeholder also takes the digits that exceed the format.
    first_length = len(digits) - tokens.count("0") + 1
    digit_groups = iter([digits[:first_length], *digits[first_length:]])
    return "".join(next(digit_groups) if token == "0" else token.strip('"\\') for token in tokens)
