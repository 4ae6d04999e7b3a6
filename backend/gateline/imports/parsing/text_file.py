"""Reads delimiter-separated text."""

import codecs
import csv
import io
from collections.abc import Iterator
from functools import partial
from itertools import islice
from pathlib import Path
from typing import TextIO

from charset_normalizer import CharsetMatch, from_path

from gateline.core.errors import InvalidInputError
from gateline.imports import limits
from gateline.imports.parsing.table import HEADER_SEARCH_ROW_COUNT, Row, Table, is_empty

DELIMITERS = ",;\t|"
LEGACY_ENCODING = "cp1252"
# With more single-byte candidates, a short Windows-1252 file matches an unrelated code page.
ENCODINGS = ["utf_8", "utf_16", LEGACY_ENCODING]


def read_text_tables(path: Path) -> list[Table]:
    """Return one table per delimiter. Header recognition decides which one applies."""
    decoded_file = _decode_file(path)
    # Concatenated exports have a byte order mark before each header.
    content = decoded_file.output().replace(codecs.BOM_UTF8, b"")
    return [
        Table(
            sheet_name=None,
            leading_rows=_read_leading_rows(_open_lines(content), delimiter),
            read_rows_below=partial(_read_data_rows, content, delimiter),
            is_unicode=decoded_file.encoding != LEGACY_ENCODING,
        )
        for delimiter in DELIMITERS
    ]


def _decode_file(path: Path) -> CharsetMatch:
    # The library rates how much a sample resembles prose, and on codes and names that rating can
    # prefer Windows-1252 to valid UTF-8. An empty sample leaves the choice to which one decodes.
    match = from_path(
        path, cp_isolation=ENCODINGS, steps=1, chunk_size=0, preemptive_behaviour=False
    ).best()
    if match is None:
        raise InvalidInputError(
            "unsupported_file", "The file is not readable text. Save it as CSV (UTF-8) or XLSX."
        )
    return match


def _open_lines(content: bytes) -> TextIO:
    return io.TextIOWrapper(io.BytesIO(content), encoding="utf-8", newline="")


def _read_leading_rows(
    lines: TextIO, delimiter: str, row_count: int = HEADER_SEARCH_ROW_COUNT
) -> list[Row]:
    rows: list[Row] = []
    try:
        for row in islice(csv.reader(lines, delimiter=delimiter, skipinitialspace=True), row_count):
            rows.append(row)
    except csv.Error:
        # A wrong delimiter can produce an oversized field. With the right one, the same error
        # recurs in _read_data_rows, which reports it.
        pass
    return rows


def _read_data_rows(content: bytes, delimiter: str, header_row_number: int) -> Iterator[Row]:
    line_count = max(content.count(b"\n"), content.count(b"\r"))
    if line_count > limits.MAX_ROW_COUNT:
        _check_row_count(_parse_rows(content, delimiter, header_row_number))
    return _parse_rows(content, delimiter, header_row_number)


def _check_row_count(rows: Iterator[Row]) -> None:
    filled_rows = (row for row in rows if not is_empty(row))
    limits.check_row_count(sum(1 for _ in islice(filled_rows, limits.MAX_ROW_COUNT + 1)))


def _parse_rows(content: bytes, delimiter: str, header_row_number: int) -> Iterator[Row]:
    lines = _open_lines(content)
    column_count = len(_read_leading_rows(lines, delimiter, header_row_number)[-1])
    row_number = header_row_number + 1
    try:
        # Strict parsing keeps an unclosed quotation mark from absorbing the rows below it.
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            if len(row) > column_count and not is_empty(row[column_count:]):
                raise InvalidInputError(
                    "invalid_row",
                    f"Row {row_number} has more values than the header has columns. "
                    f"Put quotation marks around a value that contains {delimiter!r}.",
                )
            yield row
            row_number += 1
    except csv.Error as error:
        raise InvalidInputError(
            "invalid_row",
            f"Row {row_number} has an unmatched quotation mark or an oversized value ({error}).",
        ) from error
