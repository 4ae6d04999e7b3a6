import itertools
import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from gateline.scans.models import Scan
from gateline.tickets.models import Ticket
from tests import factories
from tests.factories import build_bypass, build_device_headers, build_scan, create_scans

START_TIME = datetime(2030, 5, 1, 18, tzinfo=UTC)


def format_minute(minute):
    return (START_TIME + timedelta(minutes=minute)).isoformat()


def list_outcomes(session):
    statement = select(Scan.result, Scan.conflict).order_by(Scan.scanned_at, Scan.id)
    return session.exec(statement).all()


@pytest.fixture
def devices(session, event):
    return [factories.create_paired_device(session, event) for _ in range(3)]


@pytest.mark.parametrize("upload_order", list(itertools.permutations(range(3))))
def test_earliest_scan_stays_valid_in_every_upload_order(session, ticket, devices, upload_order):
    for index in upload_order:
        create_scans(session, devices[index], build_scan(ticket, scannedAt=format_minute(index)))

    assert list_outcomes(session) == [
        ("VALID", False),
        ("ALREADY_USED", True),
        ("ALREADY_USED", True),
    ]
    assert (ticket.first_scan_at, ticket.first_scan_device_id) == (START_TIME, devices[0].id)


def test_conflict_keeps_device_result(session, ticket, device):
    create_scans(session, device, build_scan(ticket), build_scan(ticket))

    assert session.exec(select(Scan.device_result)).all() == ["VALID", "VALID"]


def test_upload_acknowledges_later_valid_scan_as_conflict(
    client, session, ticket, devices, device_headers
):
    create_scans(session, devices[0], build_scan(ticket, scannedAt=format_minute(0)))
    later_scan = build_scan(ticket, scannedAt=format_minute(1))

    response = client.post("/scans/batch", json={"scans": [later_scan]}, headers=device_headers)

    [result] = response.json()["results"]
    assert (result["status"], result["result"], result["conflict"]) == (
        "stored",
        "ALREADY_USED",
        True,
    )


def test_lower_scan_id_wins_when_times_are_equal(session, ticket, devices):
    for index in (1, 0):
        scan = build_scan(ticket, id=str(uuid.UUID(int=index)), scannedAt=format_minute(0))
        create_scans(session, devices[index], scan)

    assert list_outcomes(session) == [("VALID", False), ("ALREADY_USED", True)]
    assert ticket.first_scan_device_id == devices[0].id


@pytest.mark.parametrize("result", ["ALREADY_USED", "WRONG_TYPE", "VOID"])
def test_earlier_refusal_does_not_displace_valid_scan(session, ticket, device, result):
    create_scans(session, device, build_scan(ticket, scannedAt=format_minute(1)))

    create_scans(session, device, build_scan(ticket, result=result, scannedAt=format_minute(0)))

    assert list_outcomes(session) == [(result, False), ("VALID", False)]
    assert ticket.first_scan_at == START_TIME + timedelta(minutes=1)


def test_earlier_bypass_makes_valid_scan_a_conflict(session, ticket, device):
    create_scans(session, device, build_scan(ticket, scannedAt=format_minute(1)))

    create_scans(session, device, build_bypass(ticket, scannedAt=format_minute(0)))

    assert list_outcomes(session) == [("BYPASS_ADMITTED", False), ("ALREADY_USED", True)]


def test_later_bypass_is_not_remarked(session, ticket, device):
    create_scans(session, device, build_scan(ticket, scannedAt=format_minute(0)))

    create_scans(session, device, build_bypass(ticket, scannedAt=format_minute(1)))

    assert list_outcomes(session) == [("VALID", False), ("BYPASS_ADMITTED", False)]


def test_later_scan_keeps_first_scan_time_written_by_dashboard(session, ticket_type, device):
    ticket = factories.create_ticket(session, ticket_type, first_scan_at=START_TIME)

    create_scans(session, device, build_scan(ticket, scannedAt=format_minute(5)))

    assert ticket.first_scan_at == START_TIME


def test_concurrent_uploads_leave_only_earliest_scans_valid(server, session, event, ticket_type):
    factories.create_tickets(session, event, ticket_type, 20)
    tickets = session.exec(select(Ticket)).all()
    uploads = [
        {
            "headers": build_device_headers(factories.create_paired_device(session, event)),
            # Each batch starts at another ticket, which would deadlock unordered row locks.
            "json": {
                "scans": [
                    build_scan(ticket, scannedAt=format_minute(minute))
                    for ticket in [*tickets[minute:], *tickets[:minute]]
                ]
            },
        }
        for minute in (5, 2, 7, 0, 3, 6, 1, 4)
    ]

    with ThreadPoolExecutor(len(uploads)) as pool:
        responses = pool.map(lambda upload: server.client.post("/scans/batch", **upload), uploads)

    assert {response.status_code for response in responses} == {200}
    assert list_outcomes(session) == [("VALID", False)] * 20 + [("ALREADY_USED", True)] * 140
    assert set(session.exec(select(Ticket.first_scan_at))) == {START_TIME}
