"""The size limits of a ticket list."""

from http import HTTPStatus

from gateline.core.errors import ServiceError
from gateline.core.limits import MAX_UPLOAD_BYTES

MAX_ROW_COUNT = 1_000_000
BYTES_PER_MB = 1024 * 1024


def check_size(size_bytes: int, subject: str = "The file") -> None:
    if size_bytes > MAX_UPLOAD_BYTES:
        raise ServiceError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "file_too_large",
            f"{subject} is larger than {MAX_UPLOAD_BYTES // BYTES_PER_MB} MB. "
            "Export fewer columns, or split the list.",
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ServiceError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "too_many_rows",
            f"The list has more than {MAX_ROW_COUNT:,} rows. "
            "Delete unused rows, or split the list.",
        )
