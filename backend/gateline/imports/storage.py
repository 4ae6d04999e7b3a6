"""Keeps an uploaded file in PostgreSQL, which API processes and workers on any host can reach."""

from collections.abc import Iterator
from contextlib import contextmanager
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlmodel import Session, col, delete, insert, select

from gateline.imports.models import ImportFileChunk

CHUNK_SIZE_BYTES = 1024 * 1024
TEMPORARY_DIRECTORY_PREFIX = "gateline-import-"


def store_file(session: Session, job_id: str, path: Path) -> None:
    with path.open("rb") as file:
        chunks = iter(lambda: file.read(CHUNK_SIZE_BYTES), b"")
        for chunk_index, content in enumerate(chunks):
            values = {"job_id": job_id, "chunk_index": chunk_index, "content": content}
            session.exec(insert(ImportFileChunk), params=values)


@contextmanager
def retrieve_file(session: Session, job_id: str) -> Iterator[Path]:
    """Yield the path of a temporary local copy of the job's file."""
    statement = select(ImportFileChunk.content).where(ImportFileChunk.job_id == job_id)
    with TemporaryDirectory(prefix=TEMPORARY_DIRECTORY_PREFIX) as directory:
        path = Path(directory, job_id)
        with path.open("wb") as file:
            for chunk_index in count():
                chunk_statement = statement.where(ImportFileChunk.chunk_index == chunk_index)
                content = session.exec(chunk_statement).first()
                if content is None:
                    break
                file.write(content)
        yield path


def delete_file(session: Session, job_id: str) -> None:
    session.exec(delete(ImportFileChunk).where(col(ImportFileChunk.job_id) == job_id))
