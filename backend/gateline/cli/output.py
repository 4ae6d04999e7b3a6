"""Terminal output. Results go to stdout and messages to stderr, so that scripts can capture ids."""

import io
import re
import sys
from collections.abc import Iterable, Sequence

from rich import box
from rich.console import Console
from rich.progress import Progress, SpinnerColumn, TextColumn, TimeElapsedColumn
from rich.table import Column, Table
from rich.text import Text

# Control characters and bidirectional overrides let stored text rewrite the terminal's content.
UNSAFE_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
# Piped output has no width to fit, and a wrapped row cannot be filtered by line.
PIPED_OUTPUT_WIDTH = 10_000


def configure_stdout() -> None:
    """Escape the characters that stdout's encoding lacks, as Python does for stderr."""
    if isinstance(sys.stdout, io.TextIOWrapper):
        sys.stdout.reconfigure(errors="backslashreplace")


def escape_text(value: str, style: str = "") -> Text:
    """Return `value` as literal text, with neither rich markup nor terminal escapes."""
    return Text(UNSAFE_CHARACTERS.sub("\N{REPLACEMENT CHARACTER}", value), style)


def print_result(value: str) -> None:
    Console(soft_wrap=True).print(escape_text(value))


def print_message(message: str, style: str = "") -> None:
    Console(stderr=True, soft_wrap=True).print(escape_text(message, style))


def print_warning(message: str) -> None:
    print_message(f"Warning: {message}", "yellow")


def print_table(
    headers: Sequence[str], rows: Iterable[Sequence[object]], empty_message: str = ""
) -> None:
    """Print `rows`, with None as an empty cell. Ids are never wrapped, and nothing is cut."""
    columns = [Column(header, no_wrap=header == "Id", overflow="fold") for header in headers]
    table = Table(*columns, box=box.SIMPLE_HEAD, show_edge=False, pad_edge=False)
    for row in rows:
        table.add_row(*(escape_text("" if value is None else str(value)) for value in row))
    if not table.row_count:
        print_message(empty_message)
        return
    console = Console()
    if not console.is_terminal:
        console.width = PIPED_OUTPUT_WIDTH
    console.print(table)


def create_progress() -> Progress:
    """Create a progress line that shows only in a terminal and is erased afterwards."""
    console = Console(stderr=True)
    return Progress(
        SpinnerColumn(),
        TextColumn("{task.description}", markup=False),
        TimeElapsedColumn(),
        console=console,
        disable=not console.is_terminal,
        transient=True,
    )


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"
