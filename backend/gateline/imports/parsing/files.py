"""Selects the reader by a file's content: file extensions are often wrong or missing."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from gateline.core.errors import InvalidInputError
from gateline.imports import limits
from gateline.imports.parsing.table import Table
from gateline.imports.parsing.text_file import read_text_tables
from gateline.imports.parsing.workbook import open_workbook_tables

ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_SIGNATURES = {
    b"\xd0\xcf\x11\xe0": "an XLS workbook or a password-protected workbook",
    b"%PDF": "a PDF document",
    b"{\\rt": "an RTF document",
    # Some shops export these with the extension .xls.
    **dict.fromkeys([b"<htm", b"<!DO", b"<!do", b"<tab", b"<?xm"], "an HTML or XML document"),
}


@contextmanager
def open_tables(path: Path) -> Iterator[list[Table]]:
    limits.check_size(path.stat().st_size)
    with path.open("rb") as file:
        signature = file.read(len(ZIP_SIGNATURE))

    if signature in UNSUPPORTED_SIGNATURES:
        raise InvalidInputError(
            "unsupported_file",
            f"The file is {UNSUPPORTED_SIGNATURES[signature]}. "
            "Save the list as CSV, or as XLSX without a password.",
        )
    if signature == ZIP_SIGNATURE:
        with open_workbook_tables(path) as tables:
            yield tables
    else:
        yield read_text_tables(path)
