from datetime import timedelta

import pytest
from sqlmodel import select

from gateline.core.database import begin_session
from gateline.imports import jobs
from gateline.imports.models import ImportFileChunk
from gateline.imports.schemas import ImportOptions
from gateline.imports.tasks import expire_imports, run_import
from gateline.tickets.models import Ticket
from tests.factories import save_row
from tests.imports.ticket_files import write_text_file


@pytest.fixture
def job(session, event, tmp_path):
    path = write_text_file(tmp_path, "code,type\nA1,Floor\n")
    return save_row(session, jobs.create_job(session, event.id, path, ImportOptions()))


@pytest.fixture
def overdue_job(session, job):
    job.created_at -= timedelta(minutes=jobs.JOB_TIMEOUT_MINUTES + 1)
    return save_row(session, job)


def test_second_delivery_keeps_first_result(session, job):
    run_import(job.id)
    run_import(job.id)

    session.refresh(job)
    assert (job.status, job.result["added"]) == ("succeeded", 1)


def test_redelivery_finishes_job_of_stopped_worker(session, job):
    jobs.start_job(session, job.id)
    session.commit()

    run_import(job.id)

    session.refresh(job)
    assert job.status == "succeeded"


def test_lost_job_is_reported_as_expired(session, overdue_job):
    job = jobs.get_job(session, overdue_job.id)

    assert (job.status, job.error["code"]) == ("failed", "import_expired")


def test_scheduled_task_deletes_file_of_lost_job(session, overdue_job):
    expire_imports()

    assert session.exec(select(ImportFileChunk)).all() == []


def test_late_delivery_imports_nothing(session, overdue_job):
    run_import(overdue_job.id)

    assert session.exec(select(Ticket)).all() == []


def test_executing_job_does_not_expire(session, overdue_job):
    with begin_session() as worker_session:
        jobs.execute_job(worker_session, overdue_job.id)

        assert jobs.get_job(session, overdue_job.id).error is None
