"""The life cycle of an uploaded import. A running job holds the lock on its row."""

from datetime import timedelta
from pathlib import Path

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from gateline.core.clock import get_current_time
from gateline.core.errors import NotFoundError, ServiceError
from gateline.events.service import get_event
from gateline.imports import limits, storage
from gateline.imports.models import ImportJob, ImportStatus
from gateline.imports.parsing.ticket_list import read_ticket_list
from gateline.imports.schemas import ImportOptions
from gateline.imports.service import import_ticket_list

# A list that waited longer than this could overwrite newer ticket data.
JOB_TIMEOUT_MINUTES = 15


def create_job(session: Session, event_id: str, path: Path, options: ImportOptions) -> ImportJob:
    limits.check_size(path.stat().st_size)
    job = ImportJob(event_id=get_event(session, event_id).id, options=options.model_dump())
    session.add(job)
    session.flush()
    storage.store_file(session, job.id, path)
    return job


def get_job(session: Session, job_id: str) -> ImportJob:
    expire_jobs(session)
    job = session.get(ImportJob, job_id)
    if job is None:
        raise NotFoundError("import_not_found", f"No import has the id {job_id!r}.")
    return job


def start_job(session: Session, job_id: str) -> None:
    expire_jobs(session)
    if job := _lock_unfinished_job(session, job_id):
        job.status = ImportStatus.RUNNING


def execute_job(session: Session, job_id: str) -> None:
    """Import the job's file and record the outcome. Do nothing if the job has finished."""
    job = _lock_unfinished_job(session, job_id)
    if job is None:
        return
    options = ImportOptions.model_validate(job.options)
    try:
        with storage.retrieve_file(session, job.id) as path:
            ticket_list = read_ticket_list(path, options)
        result = import_ticket_list(session, get_event(session, job.event_id), ticket_list, options)
    except ServiceError as error:
        _record_failure(session, job, error.code, error.message)
    else:
        job.result = result.model_dump()
        _finish_job(session, job, ImportStatus.SUCCEEDED)


def abort_job(session: Session, job_id: str) -> None:
    if job := _lock_unfinished_job(session, job_id):
        message = "The server failed during the import and saved nothing. Upload the file again."
        _record_failure(session, job, "internal_error", message)


def expire_jobs(session: Session) -> None:
    """Fail the overdue jobs that no worker is executing, such as those that Redis has lost."""
    deadline = get_current_time() - timedelta(minutes=JOB_TIMEOUT_MINUTES)
    statement = _select_unfinished_jobs().where(ImportJob.created_at < deadline)
    message = (
        f"No worker ran the import within {JOB_TIMEOUT_MINUTES} minutes, and nothing was saved. "
        "Check the worker, then upload the file again."
    )
    for job in session.exec(statement.with_for_update(skip_locked=True)).all():
        _record_failure(session, job, "import_expired", message)


def _select_unfinished_jobs() -> SelectOfScalar[ImportJob]:
    return select(ImportJob).where(col(ImportJob.finished_at).is_(None))


def _lock_unfinished_job(session: Session, job_id: str) -> ImportJob | None:
    statement = _select_unfinished_jobs().where(ImportJob.id == job_id)
    return session.exec(statement.with_for_update()).first()


def _record_failure(session: Session, job: ImportJob, code: str, message: str) -> None:
    job.error = {"code": code, "message": message}
    _finish_job(session, job, ImportStatus.FAILED)


def _finish_job(session: Session, job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    job.finished_at = get_current_time()
    storage.delete_file(session, job.id)
    session.flush()
