import re

import pytest
from sqlmodel import select

from gateline.core.errors import NotFoundError
from gateline.tickets.models import Ticket
from gateline.tickets.schemas import TicketRow
from gateline.tickets.service import issue_tickets, upsert_tickets, void_tickets
from tests import factories

NO_CHANGES = {"added": 0, "changed": 0, "voided": 0, "unchanged": 0}


@pytest.fixture
def put_tickets(organizer_client, session, event, ticket_type):
    def send_request(*tickets):
        body = {"tickets": [{"ticketTypeId": ticket_type.id} | ticket for ticket in tickets]}
        response = organizer_client.put(f"/organizer/events/{event.id}/tickets", json=body)
        session.expire_all()
        return response.json()

    return send_request


def list_codes(session):
    return session.exec(select(Ticket.code).order_by(Ticket.code)).all()


def test_put_reports_each_kind_of_change(put_tickets):
    put_tickets({"code": "SAME"}, {"code": "RENAMED"}, {"code": "REFUNDED"})

    counts = put_tickets(
        {"code": "SAME"},
        {"code": "RENAMED", "holderName": "Søren Díaz"},
        {"code": "REFUNDED", "status": "void"},
        {"code": "NEW"},
    )

    assert counts == {"added": 1, "changed": 1, "voided": 1, "unchanged": 1}


def test_put_does_not_restamp_unchanged_ticket(put_tickets, ticket):
    updated_at = ticket.updated_at

    put_tickets({"code": ticket.code, "holderName": ticket.holder_name, "status": "valid"})

    assert ticket.updated_at == updated_at


def test_put_keeps_admission(put_tickets, session, ticket, device):
    factories.create_scans(session, device, factories.build_scan(ticket))

    put_tickets({"code": ticket.code, "holderName": "New Holder"})

    assert (ticket.holder_name, ticket.first_scan_device_id) == ("New Holder", device.id)


def test_put_keeps_omitted_status_and_holder_name(put_tickets, session, ticket_type):
    ticket = factories.create_ticket(session, ticket_type, status="void")

    assert put_tickets({"code": ticket.code}) == NO_CHANGES | {"unchanged": 1}


def test_put_restores_void_ticket(put_tickets, session, ticket_type):
    ticket = factories.create_ticket(session, ticket_type, status="void")

    counts = put_tickets({"code": ticket.code, "status": "valid"})

    assert (counts["changed"], ticket.status) == (1, "valid")


def test_put_clears_holder_name_with_empty_text(put_tickets, ticket):
    put_tickets({"code": ticket.code, "holderName": ""})

    assert ticket.holder_name is None


def test_put_stores_codes_as_trimmed_case_sensitive_text(put_tickets, session):
    put_tickets({"code": " 007 "}, {"code": "ab"}, {"code": "AB"}, {"code": "a\tb\\N'"})

    assert set(list_codes(session)) == {"007", "ab", "AB", "a\tb\\N'"}


@pytest.mark.parametrize(
    ("second_ticket", "error_code"),
    [
        ({"code": "FIRST"}, "duplicate_ticket_code"),
        ({"code": "SECOND", "ticketTypeId": "typ_unknown"}, "unknown_ticket_type"),
    ],
)
def test_put_with_invalid_ticket_stores_nothing(put_tickets, session, second_ticket, error_code):
    body = put_tickets({"code": "FIRST"}, second_ticket)

    assert body["error"]["code"] == error_code
    assert list_codes(session) == []


def test_upsert_leaves_same_code_of_other_event(session, event, ticket_type):
    other_type = factories.create_ticket_type(session, factories.create_event(session))
    other_ticket = factories.create_ticket(session, other_type)

    counts = upsert_tickets(
        session, event, [TicketRow(other_ticket.code, ticket_type.id)], void_missing=True
    )

    assert counts.model_dump() == NO_CHANGES | {"added": 1}


@pytest.mark.parametrize(("void_missing", "status"), [(False, "valid"), (True, "void")])
def test_upsert_voids_missing_tickets_only_on_request(
    session, event, ticket_type, ticket, void_missing, status
):
    counts = upsert_tickets(session, event, [TicketRow("NEW", ticket_type.id)], void_missing)
    session.commit()

    assert ticket.status == status
    assert counts.model_dump() == NO_CHANGES | {"added": 1, "voided": int(void_missing)}


def test_issued_code_starts_with_event_id(session, event, ticket_type):
    [row] = issue_tickets(session, event, ticket_type.id, ["Ana"])

    assert re.fullmatch(f"{event.id}:[A-Z2-9]{{16}}", row.code)
    assert list_codes(session) == [row.code]


def test_void_tickets_counts_only_valid_tickets(session, event, ticket_type, ticket):
    void_ticket = factories.create_ticket(session, ticket_type, status="void")

    voided_count = void_tickets(session, event, [ticket.code, void_ticket.code])

    assert (voided_count, ticket.status) == (1, "void")


def test_void_tickets_with_unknown_code_voids_none(session, event, ticket):
    with pytest.raises(NotFoundError, match="UNKNOWN"):
        void_tickets(session, event, [ticket.code, "UNKNOWN"])

    assert ticket.status == "valid"
