"""Normalization of the text in cells."""

import re
import unicodedata
from collections.abc import Iterable

CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")
ANSI_COLOUR_SEQUENCES = re.compile(r"\x1b\[[0-9;]*m")
NON_ALPHANUMERIC_CHARACTERS = re.compile(r"[\W_]+")
# Exporters put an apostrophe before text that a spreadsheet would read as a formula.
FORMULA_ESCAPE = re.compile(r"^'(?=[=+\-@])")
MAX_QUOTED_LENGTH = 40
MAX_QUOTED_COUNT = 40


def normalize_text(cell: str) -> str:
    """Return the cell as one line of composed characters with single spaces."""
    if not cell.isprintable():
        cell = CONTROL_CHARACTERS.sub(" ", ANSI_COLOUR_SEQUENCES.sub("", cell))
    return FORMULA_ESCAPE.sub("", unicodedata.normalize("NFC", " ".join(cell.split())))


def normalize_keyword(cell: str) -> str:
    """Return the comparison key of a status word or ticket type name."""
    return unicodedata.normalize("NFKC", normalize_text(cell)).casefold().rstrip(".")


def normalize_header(cell: str) -> str:
    """Return the comparison key of a column name: "Barcode #" becomes "barcodenumber"."""
    return NON_ALPHANUMERIC_CHARACTERS.sub("", normalize_keyword(cell).replace("#", "number"))


def quote_value(cell: str) -> str:
    text = normalize_text(cell)
    return f'"{text}"' if len(text) <= MAX_QUOTED_LENGTH else f'"{text[:MAX_QUOTED_LENGTH]}…"'


def quote_values(cells: Iterable[str]) -> str:
    values = [cell for cell in cells if cell.strip()]
    listed = ", ".join(quote_value(value) for value in values[:MAX_QUOTED_COUNT])
    omitted_count = len(values) - MAX_QUOTED_COUNT
    return f"{listed} and {omitted_count:,} more" if omitted_count > 0 else listed
