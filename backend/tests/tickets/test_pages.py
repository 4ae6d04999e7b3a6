from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from gateline.tickets.service import void_tickets
from tests import factories
from tests.databases import insert_ticket


@pytest.fixture
def get_page(client, event, device_headers):
    path = f"/events/{event.id}/bundle"
    return lambda cursor="": client.get(
        path, params={"cursor": cursor}, headers=device_headers
    ).json()


@pytest.fixture
def get_delta(client, event, device_headers):
    path = f"/events/{event.id}/tickets"
    return lambda page: client.get(
        path, params={"updatedAfter": page["nextCursor"]}, headers=device_headers
    ).json()


def download_pages(get_page, cursor=""):
    pages = [get_page(cursor)]
    while pages[-1]["hasMore"]:
        pages.append(get_page(pages[-1]["nextCursor"]))
    return pages


def list_codes(*pages):
    return [ticket["code"] for page in pages for ticket in page["tickets"]]


@pytest.mark.parametrize(
    ("ticket_count", "page_sizes"), [(0, [0]), (500, [500]), (1001, [500, 500, 1])]
)
def test_bundle_has_pages_of_500(get_page, session, event, ticket_type, ticket_count, page_sizes):
    codes = factories.create_tickets(session, event, ticket_type, ticket_count)

    pages = download_pages(get_page)

    assert [len(page["tickets"]) for page in pages] == page_sizes
    assert {page["ticketCount"] for page in pages} == {ticket_count}
    assert sorted(list_codes(*pages)) == sorted(codes)


def test_bundle_excludes_other_events(get_page, session, ticket, gate, ticket_type):
    other_event = factories.create_event(session)
    factories.create_gate(session, other_event)
    factories.create_ticket(session, factories.create_ticket_type(session, other_event))

    page = get_page()

    assert list_codes(page) == [ticket.code]
    assert [row["id"] for row in page["gates"] + page["ticketTypes"]] == [gate.id, ticket_type.id]


def test_resumed_bundle_ends_with_changes_and_exact_count(get_page, session, event, ticket_type):
    factories.create_tickets(session, event, ticket_type, 600)
    first_page = get_page()
    voided_code = list_codes(first_page)[0]
    factories.create_ticket(session, ticket_type)
    void_tickets(session, event, [voided_code])
    session.commit()

    [last_page] = download_pages(get_page, first_page["nextCursor"])

    last_ticket = last_page["tickets"][-1]
    assert (last_ticket["code"], last_ticket["status"]) == (voided_code, "void")
    assert last_page["ticketCount"] == 601


@pytest.mark.usefixtures("ticket")
def test_delta_without_changes_keeps_cursor(get_page, get_delta):
    page = get_page()

    assert get_delta(page) == page | {"tickets": []}


def test_delta_of_empty_event_returns_first_ticket(get_page, get_delta, session, ticket_type):
    page = get_page()
    ticket = factories.create_ticket(session, ticket_type)

    assert list_codes(get_delta(page)) == [ticket.code]


def test_delta_carries_new_configuration(get_page, get_delta, session, event):
    page = get_page()
    event.name = "Renamed"
    factories.create_gate(session, event, name="South")

    delta = get_delta(page)

    assert delta["event"]["name"] == "Renamed"
    assert [gate["name"] for gate in delta["gates"]] == ["North", "South"]


def test_delta_includes_late_commit(database_url, get_page, get_delta, session, ticket_type):
    with psycopg.connect(database_url) as slow_connection:
        insert_ticket(slow_connection, ticket_type, "WRITTEN-FIRST")
        factories.create_ticket(session, ticket_type, code="COMMITTED-FIRST")
        page = get_page()

    assert list_codes(page, get_delta(page)) == ["COMMITTED-FIRST", "WRITTEN-FIRST"]


def test_delta_misses_no_change_of_concurrent_writers(
    database_url, get_page, get_delta, ticket_type
):
    def insert_tickets(writer_index):
        with psycopg.connect(database_url, autocommit=True) as connection:
            for index in range(50):
                insert_ticket(connection, ticket_type, f"{writer_index}-{index}")

    pages = [get_page()]
    with ThreadPoolExecutor(6) as pool:
        writers = [pool.submit(insert_tickets, writer_index) for writer_index in range(6)]
        while not all(writer.done() for writer in writers):
            pages.append(get_delta(pages[-1]))
    pages.append(get_delta(pages[-1]))

    assert len(list_codes(*pages)) == 300


@pytest.mark.parametrize("cursor", ["2030-05-01T18:00:00Z", "-1", "9" * 18])
def test_invalid_cursor_is_refused(get_page, cursor):
    assert get_page(cursor)["error"]["code"] == "invalid_request"
