"""Requests that meet the locks of an import or of another writer."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psycopg
import pytest
from sqlmodel import select, text

from gateline.core.database import POOL_OVERFLOW, POOL_SIZE
from gateline.scans import service
from gateline.scans.models import Scan
from gateline.scans.router import MAX_CONCURRENT_UPLOADS_PER_EVENT
from gateline.tickets.upsert import LOCK_EVENT_UPSERTS
from tests import factories
from tests.databases import count_blocked_queries
from tests.factories import build_bypass, build_device_headers, build_scan
from tests.servers import WAIT_TIMEOUT_SECONDS, wait_until

REQUEST_COUNT = POOL_SIZE + POOL_OVERFLOW


@pytest.fixture
def disable_lock_timeout(monkeypatch):
    monkeypatch.setattr(service, "LOCK_TIMEOUT", "0")


@pytest.fixture
def block_writes(
    database_url, organizer_client, event, ticket_type, device_headers, disable_lock_timeout
):
    """Hold the locks of a committing import while more writes of each kind arrive than the pool
    has connections. Yield their futures."""
    event_path = f"/organizer/events/{event.id}"
    tickets_body = {"tickets": [{"code": "SOLD-NOW", "ticketTypeId": ticket_type.id}]}

    def upload_scan():
        body = {"scans": [build_bypass()]}
        return organizer_client.post("/scans/batch", json=body, headers=device_headers)

    def put_ticket():
        return organizer_client.put(f"{event_path}/tickets", json=tickets_body)

    def import_file():
        files = {"file": b"Code\nIMPORTED\n"}
        return organizer_client.post(f"{event_path}/imports", files=files)

    write_functions = [upload_scan, put_ticket, import_file] * REQUEST_COUNT

    @contextmanager
    def hold_locks():
        with (
            ThreadPoolExecutor(len(write_functions)) as pool,
            psycopg.connect(database_url) as connection,
        ):
            connection.execute(LOCK_EVENT_UPSERTS, [event.id])
            connection.execute("SELECT lock_ticket_changes(%s)", [event.id])
            writes = [pool.submit(write) for write in write_functions]
            expected_count = MAX_CONCURRENT_UPLOADS_PER_EVENT + 1
            wait_until(lambda: count_blocked_queries(database_url) >= expected_count)
            yield writes

    return hold_locks


def send_with_timeout(client, method, path, **options):
    """TestClient ignores `timeout`, so a blocked request would hang the test."""
    pool = ThreadPoolExecutor(1)
    response = pool.submit(client.request, method, path, **options)
    pool.shutdown(wait=False)
    return response.result(WAIT_TIMEOUT_SECONDS)


def test_import_does_not_block_download(block_writes, client, event, device_headers):
    with block_writes():
        path = f"/events/{event.id}/bundle"
        response = send_with_timeout(client, "GET", path, headers=device_headers)

    assert response.status_code == 200


def test_import_does_not_block_pairing(block_writes, client, session, event):
    body = {"code": factories.create_device_code(session, event).code, "label": "North 2"}

    with block_writes():
        response = send_with_timeout(client, "POST", "/pair", json=body)

    assert response.status_code == 200


def test_import_does_not_block_upload_of_other_event(block_writes, client, session):
    other_device = factories.create_paired_device(session, factories.create_event(session))
    options = {"json": {"scans": [build_bypass()]}, "headers": build_device_headers(other_device)}

    with block_writes():
        response = send_with_timeout(client, "POST", "/scans/batch", **options)

    assert response.status_code == 200


def test_blocked_writes_succeed_after_import(block_writes):
    with block_writes() as writes:
        pass

    assert {write.result().status_code for write in writes} == {200, 202}


def test_upload_past_lock_timeout_gets_503_and_stores_nothing(
    client, session, ticket, device_headers, monkeypatch
):
    monkeypatch.setattr(service, "LOCK_TIMEOUT", "50ms")
    session.exec(text("SELECT lock_ticket_changes(id) FROM event"))

    body = {"scans": [build_scan(ticket)]}
    response = client.post("/scans/batch", json=body, headers=device_headers)

    assert (response.status_code, session.exec(select(Scan)).all()) == (503, [])


@pytest.mark.usefixtures("disable_lock_timeout")
def test_upload_that_would_deadlock_with_writer_gets_503(
    database_url, client, ticket, device_headers
):
    body = {"scans": [build_scan(ticket, ticketId="tkt_before_restore")]}

    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM ticket FOR NO KEY UPDATE")
        response = send_with_timeout(
            client, "POST", "/scans/batch", json=body, headers=device_headers
        )

    assert response.status_code == 503
