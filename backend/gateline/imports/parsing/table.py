"""The rows of a file, independent of its format."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass

# The header must be among this many leading rows; titles and export details may precede it.
HEADER_SEARCH_ROW_COUNT = 50

Row = list[str]


@dataclass(frozen=True)
class Table:
    """One worksheet of a workbook, or a text file split at one candidate delimiter."""

    sheet_name: str | None
    leading_rows: list[Row]
    # Takes the header's 1-based row number and yields every row below it, empty ones included.
    read_rows_below: Callable[[int], Iterator[Row]]
    is_unicode: bool = True


def is_empty(row: Row) -> bool:
    return not "".join(row).strip()
