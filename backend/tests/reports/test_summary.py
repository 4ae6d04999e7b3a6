from collections import Counter

import pytest

from gateline.tickets.service import void_tickets
from tests import factories
from tests.factories import build_bypass, build_scan, create_scans


@pytest.fixture
def partly_used_tickets(session, event, ticket_type, device):
    tickets = [factories.create_ticket(session, ticket_type) for _ in range(14)]
    create_scans(session, device, *map(build_scan, tickets[:7]))
    void_tickets(session, event, [tickets[-1].code])
    session.commit()


def test_summary_total_excludes_void_tickets(partly_used_tickets, get_summary):
    summary = get_summary()

    assert (summary["usedTicketCount"], summary["ticketCount"]) == (7, 13)


def test_attendance_export_agrees_with_summary(partly_used_tickets, get_export_rows):
    counts = Counter(row["attendance"] for row in get_export_rows("attendance"))

    assert counts == {"checked_in": 7, "not_checked_in": 6, "void": 1}


def test_summary_counts_conflict_and_bypass_as_admissions(
    session, event, ticket, device, get_summary
):
    other_device = factories.create_paired_device(session, event)
    create_scans(session, device, build_scan(ticket), build_bypass())
    create_scans(session, other_device, build_scan(ticket))

    summary = get_summary()

    expected = {"usedTicketCount": 1, "admissionCount": 3, "conflictCount": 1, "bypassCount": 1}
    assert {name: summary[name] for name in expected} == expected


def test_summary_reports_admitted_void_ticket_separately(session, ticket_type, device, get_summary):
    ticket = factories.create_ticket(session, ticket_type, status="void")
    create_scans(session, device, build_scan(ticket))

    summary = get_summary()

    assert (summary["usedTicketCount"], summary["ticketCount"]) == (0, 0)
    assert (summary["admittedVoidTicketCount"], summary["admissionCount"]) == (1, 1)


def test_summary_counts_scans_by_gate(session, event, gate, ticket, device, get_summary):
    factories.create_gate(session, event, name="South")
    create_scans(session, device, build_scan(ticket, gateId=gate.id), build_scan(gateId=gate.id))

    gates = get_summary()["gates"]

    counts = [(row["name"], row["admissionCount"], row["refusalCount"]) for row in gates]
    assert counts == [("North", 1, 1), ("South", 0, 0)]


def test_summary_keeps_admissions_of_deleted_gate(session, ticket, device, get_summary):
    create_scans(session, device, build_scan(ticket, gateId="gat_deleted"))

    totals = get_summary()["gates"][-1]

    assert (totals["id"], totals["admissionCount"]) == (None, 1)


def test_summary_counts_tickets_by_type(session, event, ticket, device, get_summary):
    factories.create_ticket_type(session, event, name="VIP")
    create_scans(session, device, build_scan(ticket))

    ticket_types = get_summary()["ticketTypes"]

    counts = [(row["name"], row["usedTicketCount"], row["ticketCount"]) for row in ticket_types]
    assert counts == [("General", 1, 1), ("VIP", 0, 0)]


def test_summary_counts_admissions_by_five_minutes(session, device, get_summary):
    times = ["18:00:00", "18:04:59", "18:15:00"]
    create_scans(session, device, *(build_bypass(scannedAt=f"2030-06-01T{t}Z") for t in times))
    create_scans(session, device, build_scan(scannedAt="2030-06-01T18:01:00Z"))

    assert get_summary()["arrivals"] == [
        {"startsAt": "2030-06-01T18:00:00.000000Z", "admissionCount": 2},
        {"startsAt": "2030-06-01T18:15:00.000000Z", "admissionCount": 1},
    ]


def test_summary_excludes_other_events(session, get_summary):
    other_event = factories.create_event(session)
    ticket = factories.create_ticket(session, factories.create_ticket_type(session, other_event))
    create_scans(session, factories.create_paired_device(session, other_event), build_scan(ticket))

    summary = get_summary()

    assert summary["ticketCount"] == summary["admissionCount"] == 0
    assert summary["arrivals"] == summary["devices"] == []
