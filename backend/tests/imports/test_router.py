import socket

import pytest
from sqlmodel import select

from gateline.core.settings import get_settings
from gateline.imports import jobs, limits, storage
from gateline.imports.models import ImportFileChunk, ImportJob
from gateline.tickets.models import Ticket
from tests.imports.ticket_files import write_workbook
from tests.servers import wait_until

CONTENT = b"code,name,type\nA1,Edda,Floor\nB2,Nils,Floor\n"


@pytest.fixture
def upload_file(client, event, organizer_headers):
    def post_file(content=CONTENT, event_id=event.id, headers=organizer_headers, **fields):
        url = f"/organizer/events/{event_id}/imports"
        return client.post(url, files={"file": ("list", content)}, data=fields, headers=headers)

    return post_file


@pytest.fixture
def get_job(client, organizer_headers):
    return lambda job_id: client.get(f"/organizer/imports/{job_id}", headers=organizer_headers)


def get_codes(session):
    return sorted(session.exec(select(Ticket.code)))


def test_upload_without_redis_imports_inline(session, upload_file):
    response = upload_file()

    assert (response.status_code, response.json()["status"]) == (202, "succeeded")
    assert get_codes(session) == ["A1", "B2"]


def test_job_route_returns_result(upload_file, get_job):
    job = get_job(upload_file().json()["id"]).json()

    assert (job["result"]["added"], job["result"]["createdTicketTypes"]) == (2, ["Floor"])


def test_upload_reassembles_workbook_from_chunks(session, upload_file, tmp_path, monkeypatch):
    monkeypatch.setattr(storage, "CHUNK_SIZE_BYTES", 1000)
    path = write_workbook(tmp_path, Guests=[["Code", "Type"], ["A1", "Floor"]])

    upload_file(path.read_bytes())

    assert get_codes(session) == ["A1"]


def test_upload_applies_form_options(session, upload_file):
    response = upload_file(
        b"Nr,A,B,status\nK1,Edda,Holm,pending\n",
        codeColumn="Nr",
        nameColumns=["A", "B"],
        validStatuses=["pending"],
        defaultType="Floor",
        dryRun="true",
    )

    result = response.json()["result"]
    assert (result["added"], result["columns"]["holderName"]) == (1, ["A", "B"])
    assert get_codes(session) == []


def test_upload_refuses_misspelled_option(session, upload_file):
    assert upload_file(dryrun="true").status_code == 422
    assert get_codes(session) == []


def test_refused_list_fails_job_with_reason(upload_file):
    job = upload_file(b"code,type\nA1,Floor\nA1,Floor\n").json()

    assert (job["status"], job["error"]["code"]) == ("failed", "duplicate_code")
    assert "Rows 2 and 3" in job["error"]["message"]


@pytest.mark.parametrize("content", [CONTENT, b"no header"], ids=["succeeded", "failed"])
def test_finished_job_keeps_no_file(session, upload_file, content):
    assert upload_file(content).json()["finishedAt"] is not None
    assert session.exec(select(ImportFileChunk)).all() == []


def test_unexpected_error_fails_job_without_logging_values(upload_file, monkeypatch, caplog):
    def raise_error(session, event, ticket_list, options):
        raise RuntimeError(ticket_list.tickets[0].holder_name)

    monkeypatch.setattr(jobs, "import_ticket_list", raise_error)

    job = upload_file().json()

    assert job["error"]["code"] == "internal_error"
    assert "RuntimeError" in caplog.text
    assert "Edda" not in caplog.text


def test_oversized_upload_creates_no_job(session, upload_file, monkeypatch):
    monkeypatch.setattr(limits, "MAX_UPLOAD_BYTES", len(CONTENT) - 1)

    assert upload_file().status_code == 413
    assert session.exec(select(ImportJob)).all() == []


def test_upload_to_unknown_event_is_not_found(upload_file):
    assert upload_file(event_id="evt_000000000000").json()["error"]["code"] == "event_not_found"


def test_unknown_job_is_not_found(get_job):
    assert get_job("imp_000000000000").json()["error"]["code"] == "import_not_found"


def test_device_token_opens_no_import_route(client, upload_file, device_headers):
    job_id = upload_file().json()["id"]

    assert upload_file(headers=device_headers).status_code == 401
    assert client.get(f"/organizer/imports/{job_id}", headers=device_headers).status_code == 401


def test_upload_imports_inline_when_redis_is_unreachable(upload_file, monkeypatch):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        monkeypatch.setenv("REDIS_URL", f"redis://127.0.0.1:{closed_socket.getsockname()[1]}")
        get_settings.cache_clear()

        assert upload_file().json()["status"] == "succeeded"


@pytest.mark.redis
def test_worker_process_runs_uploaded_import(
    session, celery_worker_process, upload_file, get_job, monkeypatch
):
    # Only the worker, which is another process, still has a working import.
    monkeypatch.delattr(jobs, "import_ticket_list")

    job_id = upload_file().json()["id"]
    wait_until(lambda: get_job(job_id).json()["finishedAt"])

    assert get_job(job_id).json()["status"] == "succeeded"
    assert get_codes(session) == ["A1", "B2"]
