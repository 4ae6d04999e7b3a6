from http import HTTPStatus
from pathlib import Path
from typing import Annotated

import aiofiles
from fastapi import APIRouter, File, UploadFile
from fastapi.concurrency import run_in_threadpool

from gateline.core.database import SessionDep, run_in_transaction
from gateline.core.jobs import enqueue_job
from gateline.core.security import OrganizerAuth
from gateline.imports import jobs
from gateline.imports.schemas import ImportJobResponse, ImportUpload
from gateline.imports.storage import CHUNK_SIZE_BYTES, TEMPORARY_DIRECTORY_PREFIX
from gateline.imports.tasks import run_import
from gateline.tickets.dependencies import UpsertLimit

router = APIRouter(prefix="/organizer", tags=["organizer"], dependencies=[OrganizerAuth])


@router.post(
    "/events/{event_id}/imports", status_code=HTTPStatus.ACCEPTED, dependencies=[UpsertLimit]
)
async def create_import(
    event_id: str, upload: Annotated[ImportUpload, File()]
) -> ImportJobResponse:
    """Start an import. Without a reachable Redis, it finishes before the response is sent."""
    async with aiofiles.tempfile.TemporaryDirectory(prefix=TEMPORARY_DIRECTORY_PREFIX) as directory:
        path = Path(directory, "upload")
        await _write_upload(upload.file, path)
        job = await run_in_transaction(jobs.create_job, event_id, path, upload)
    await run_in_threadpool(enqueue_job, run_import, job.id)
    return ImportJobResponse.model_validate(await run_in_transaction(jobs.get_job, job.id))


@router.get("/imports/{import_id}")
def get_import(session: SessionDep, import_id: str) -> ImportJobResponse:
    return ImportJobResponse.model_validate(jobs.get_job(session, import_id))


async def _write_upload(upload: UploadFile, path: Path) -> None:
    async with aiofiles.open(path, "wb") as file:
        while chunk := await upload.read(CHUNK_SIZE_BYTES):
            await file.write(chunk)
