import codecs

import pytest

from gateline.reports import exports
from tests import factories
from tests.factories import build_bypass, build_scan, create_scans


def test_scan_export_describes_conflict_in_event_time_zone(
    session, gate, ticket, device, get_export_rows
):
    later_scan = build_scan(ticket, gateId=gate.id, scannedAt="2030-06-01T18:05:00Z")
    create_scans(session, device, later_scan, build_scan(ticket, scannedAt="2030-06-01T18:00:00Z"))

    _, row = get_export_rows("scans")

    assert row.pop("received_at").endswith("+05:30")
    assert row == {
        "scan_id": later_scan["id"],
        "scanned_at": "2030-06-01T23:35:00+05:30",
        "result": "ALREADY_USED",
        "device_result": "VALID",
        "admitted": "true",
        "conflict": "true",
        "code": ticket.code,
        "holder_name": "Ana de la Cruz",
        "ticket_type": "General",
        "ticket_status": "valid",
        "gate": "North",
        "device": "North 1",
        "bypass_reason": "",
        "bypass_note": "",
    }


def test_scan_export_includes_bypass_of_unknown_code(session, device, get_export_rows):
    note = 'Said "guest of the band",\nlet in'
    create_scans(session, device, build_bypass(bypassReason="other", bypassNote=note))

    [row] = get_export_rows("scans")

    assert (row["code"], row["bypass_reason"], row["bypass_note"]) == (
        "UNKNOWN-CODE",
        "other",
        note,
    )


def test_attendance_export_marks_admitted_void_ticket(
    session, ticket_type, device, get_export_rows
):
    ticket = factories.create_ticket(session, ticket_type, status="void")
    create_scans(session, device, build_scan(ticket))

    [row] = get_export_rows("attendance")

    assert (row["attendance"], row["first_scan_device"]) == ("void_admitted", "North 1")


def test_export_contains_rows_of_every_fetch(
    session, event, ticket_type, monkeypatch, get_export_rows
):
    monkeypatch.setattr(exports, "FETCH_ROW_COUNT", 2)
    codes = factories.create_tickets(session, event, ticket_type, 5)

    assert sorted(row["code"] for row in get_export_rows("attendance")) == sorted(codes)


@pytest.mark.parametrize("name", ["scans", "attendance"])
def test_export_excludes_other_events(session, get_export_rows, name):
    other_event = factories.create_event(session)
    ticket = factories.create_ticket(session, factories.create_ticket_type(session, other_event))
    create_scans(session, factories.create_paired_device(session, other_event), build_scan(ticket))

    assert get_export_rows(name) == []


def test_empty_export_has_byte_order_mark_and_header(client, organizer_headers, event):
    response = client.get(f"/organizer/events/{event.id}/attendance.csv", headers=organizer_headers)

    assert response.content.startswith(codecs.BOM_UTF8 + b"code,holder_name,")


@pytest.mark.parametrize("name", ["scans", "attendance"])
@pytest.mark.parametrize(("holder_name", "expected"), [("=1+1", "'=1+1"), ("<script>", "<script>")])
def test_export_keeps_holder_name_as_text(
    session, ticket_type, device, get_export_rows, name, holder_name, expected
):
    ticket = factories.create_ticket(session, ticket_type, holder_name=holder_name)
    create_scans(session, device, build_scan(ticket))

    assert get_export_rows(name)[0]["holder_name"] == expected


@pytest.mark.parametrize(
    "text", ["+1", "-1", "@SUM(A1)", " =1", "\t=1", "\uff1d1", "007", "4006381333931", "12E3", "'a"]
)
def test_escape_prefixes_text_that_spreadsheet_would_alter(text):
    assert exports.escape_cell(text).startswith(f"'{text[0]}")


def test_escape_neutralizes_formula_after_other_list_separator():
    assert exports.escape_cell("Ana;=1+1") == "Ana;'=1+1"


@pytest.mark.parametrize("text", ["Zoë O'Brien-Müller", "12345", "a=b", "Cruz; Ana"])
def test_escape_keeps_ordinary_text(text):
    assert exports.escape_cell(text) == text
