from gateline.core.database import begin_session
from gateline.core.jobs import celery_app
from gateline.core.logs import log_error
from gateline.imports import jobs


@celery_app.task(name="imports.run_import")
def run_import(job_id: str) -> None:
    # The first transaction makes the running status visible during the import.
    with begin_session() as session:
        jobs.start_job(session, job_id)
    try:
        with begin_session() as session:
            jobs.execute_job(session, job_id)
    except Exception as error:  # noqa: BLE001 - Celery would log the message, with row values
        log_error(f"Import job {job_id} failed", error)
        with begin_session() as session:
            jobs.abort_job(session, job_id)


@celery_app.task(name="imports.expire_imports")
def expire_imports() -> None:
    with begin_session() as session:
        jobs.expire_jobs(session)
