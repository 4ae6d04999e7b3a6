from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import psycopg
from sqlmodel import Session, select

from gateline.core.database import get_engine
from gateline.scans.models import Scan
from gateline.scans.schemas import ScanUpload
from gateline.scans.service import store_scans
from gateline.tickets.models import Ticket
from gateline.tickets.schemas import TicketRow
from gateline.tickets.service import upsert_tickets
from tests import factories
from tests.databases import insert_ticket, wait_for_blocked_query
from tests.factories import build_bypass, build_scan, create_scans

CODE = "SOLD-LATER"
BYPASS_TIME = datetime(2030, 5, 1, 18, tzinfo=UTC)


def build_unknown_bypass():
    return build_bypass(rawCode=CODE, scannedAt=BYPASS_TIME.isoformat())


def get_first_scan_time(session):
    return session.exec(select(Ticket.first_scan_at).where(Ticket.code == CODE)).one()


def test_bypass_stores_reason_and_note(session, device):
    create_scans(session, device, build_bypass(bypassReason="other", bypassNote="Artist's guest"))

    scan = session.exec(select(Scan)).one()
    assert (scan.bypass_reason, scan.bypass_note) == ("other", "Artist's guest")


def test_bypass_marks_void_ticket_used_and_leaves_it_void(session, ticket_type, device):
    ticket = factories.create_ticket(session, ticket_type, status="void")

    create_scans(session, device, build_bypass(ticket))

    assert (ticket.status, ticket.first_scan_device_id) == ("void", device.id)


def test_bypass_of_unknown_code_counts_for_existing_ticket(session, ticket_type, device):
    factories.create_ticket(session, ticket_type, code=CODE)

    create_scans(session, device, build_unknown_bypass())

    assert get_first_scan_time(session) == BYPASS_TIME


def test_bypass_counts_for_ticket_upserted_later(session, event, ticket_type, device):
    create_scans(session, device, build_unknown_bypass())

    upsert_tickets(session, event, [TicketRow(CODE, ticket_type.id)])
    session.commit()

    assert get_first_scan_time(session) == BYPASS_TIME
    assert session.exec(select(Scan.ticket_id)).one() == session.exec(select(Ticket.id)).one()


def test_earliest_bypass_counts_for_ticket_inserted_with_sql(
    database_url, session, ticket_type, device
):
    later_bypass = build_bypass(rawCode=CODE, scannedAt="2030-05-01T19:00:00Z")
    create_scans(session, device, later_bypass, build_unknown_bypass())

    with psycopg.connect(database_url) as connection:
        insert_ticket(connection, ticket_type, CODE)

    assert get_first_scan_time(session) == BYPASS_TIME


def test_refusal_of_unknown_code_does_not_count_for_later_ticket(session, ticket_type, device):
    create_scans(session, device, build_scan(rawCode=CODE))

    factories.create_ticket(session, ticket_type, code=CODE)

    assert get_first_scan_time(session) is None


def test_bypass_does_not_count_for_other_events_ticket(session, device):
    create_scans(session, device, build_unknown_bypass())
    other_type = factories.create_ticket_type(session, factories.create_event(session))

    factories.create_ticket(session, other_type, code=CODE)

    assert get_first_scan_time(session) is None


def test_uncommitted_bypass_counts_for_ticket_that_commits_meanwhile(
    database_url, session, ticket_type, device
):
    with (
        ThreadPoolExecutor() as pool,
        psycopg.connect(database_url) as connection,
        Session(get_engine()) as upload_session,
    ):
        store_scans(upload_session, device, [ScanUpload.model_validate(build_unknown_bypass())])
        insert_ticket(connection, ticket_type, CODE)
        pool.submit(connection.commit)
        wait_for_blocked_query(database_url)

        upload_session.commit()

    assert get_first_scan_time(session) == BYPASS_TIME


def test_bypass_counts_for_ticket_that_is_committing(database_url, session, ticket_type, device):
    with ThreadPoolExecutor() as pool, psycopg.connect(database_url) as connection:
        insert_ticket(connection, ticket_type, CODE)
        connection.execute("SET CONSTRAINTS ticket_stamp IMMEDIATE")
        pool.submit(create_scans, session, device, build_unknown_bypass())
        wait_for_blocked_query(database_url)

        connection.commit()

    assert get_first_scan_time(session) == BYPASS_TIME
