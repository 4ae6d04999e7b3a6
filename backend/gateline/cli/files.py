"""Creates the sheets and exports that commands write."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO

from gateline.core.errors import ConflictError

# These files hold codes that admit people, so only their owner may read them.
PRIVATE_FILE_MODE = 0o600


@contextmanager
def create_private_file(path: Path) -> Iterator[IO[bytes]]:
    """Yield a new file at `path`, and delete it if writing fails."""
    try:
        descriptor = os.open(path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, PRIVATE_FILE_MODE)
    except FileExistsError as error:
        # The existing file may be the only record of earlier device codes.
        raise ConflictError("file_exists", f"{path} exists. Choose another file name.") from error
    try:
        with open(descriptor, "wb") as file:
            yield file
    except BaseException:
        # A truncated file would read as a complete one with fewer rows.
        path.unlink()
        raise
