import pytest
from sqlmodel import func, select

from gateline.scans.models import Scan
from tests import factories
from tests.factories import build_bypass, build_scan


@pytest.fixture
def upload_scans(client, device_headers):
    def send_request(*scans):
        response = client.post("/scans/batch", json={"scans": scans}, headers=device_headers)
        assert response.status_code == 200, response.text
        return response.json()

    return send_request


def count_scans(session):
    return session.exec(select(func.count()).select_from(Scan)).one()


def list_statuses(body):
    return [result["status"] for result in body["results"]]


def test_upload_acknowledges_valid_scan(upload_scans, ticket):
    scan = build_scan(ticket)

    body = upload_scans(scan)

    assert body["results"] == [
        {"id": scan["id"], "status": "stored", "result": "VALID", "conflict": False, "error": None}
    ]


def test_upload_returns_ticket_with_first_scan(upload_scans, ticket, device):
    body = upload_scans(build_scan(ticket, scannedAt="2030-05-01T20:00:00+02:00"))

    [returned_ticket] = body["tickets"]
    assert returned_ticket["firstScanAt"] == "2030-05-01T18:00:00.000000Z"
    assert returned_ticket["firstScanDeviceId"] == device.id
    assert returned_ticket["firstScanDeviceLabel"] == device.label


def test_upload_returns_ticket_with_committed_updated_at(
    upload_scans, client, ticket, device_headers
):
    body = upload_scans(build_scan(ticket))

    page = client.get(f"/events/{ticket.event_id}/bundle", headers=device_headers).json()
    assert body["tickets"] == page["tickets"]


def test_upload_takes_event_and_device_from_token(upload_scans, session, device):
    upload_scans(build_scan(eventId="evt_000000000000", deviceId="dev_other"))

    scan = session.exec(select(Scan)).one()
    assert (scan.event_id, scan.device_id) == (device.event_id, device.id)


def test_repeated_upload_changes_nothing(upload_scans, session, ticket):
    scan = build_scan(ticket)
    first_body = upload_scans(scan)

    second_body = upload_scans(scan)

    assert second_body == first_body
    assert count_scans(session) == 1


def test_known_scan_id_returns_stored_result(upload_scans, ticket):
    scan = build_scan(ticket, result="WRONG_TYPE")
    upload_scans(scan)

    body = upload_scans(scan | {"result": "VALID"})

    assert body["results"][0]["result"] == "WRONG_TYPE"
    assert body["tickets"][0]["firstScanAt"] is None


def test_scan_repeated_in_one_batch_is_stored_once(upload_scans, session, ticket):
    scan = build_scan(ticket)

    body = upload_scans(scan, scan)

    assert [result["result"] for result in body["results"]] == ["VALID", "VALID"]
    assert count_scans(session) == 1


@pytest.mark.parametrize(
    "malformed_scan",
    [
        build_scan(rawCode="\x00" + "x" * 5000),
        build_scan(id="not-a-uuid"),
        build_scan(result="MAYBE"),
        build_scan(result="VALID"),
        build_scan(gateId="gate\x00"),
        build_scan(ticketId="tkt_unknown"),
        build_scan(scannedAt="2030-05-01T20:00:00"),
        build_scan(scannedAt="0001-01-01T00:00:00+10:00"),
        build_scan(bypassReason="not_in_list"),
        build_bypass(bypassReason=None),
        build_bypass(bypassReason="other", bypassNote=" "),
        build_bypass(bypassNote="x" * 201),
        "not an object",
        None,
    ],
)
def test_malformed_scan_is_rejected_alone(upload_scans, session, ticket, malformed_scan):
    body = upload_scans(build_scan(ticket), malformed_scan, build_scan())

    assert list_statuses(body) == ["stored", "rejected", "stored"]
    assert count_scans(session) == 2


def test_rejection_names_scan_and_field(upload_scans):
    scan = build_scan(rawCode="x" * 257)

    [result] = upload_scans(scan)["results"]

    assert result["id"] == scan["id"]
    assert result["error"].startswith("rawCode: ")


def test_nul_in_code_is_stored_as_replacement_character(upload_scans, session):
    upload_scans(build_scan(rawCode="A\x00B"))

    assert session.exec(select(Scan.raw_code)).one() == "A\ufffdB"


def test_scan_of_deleted_gate_is_stored(upload_scans, session, ticket, gate):
    scan = build_scan(ticket, gateId=gate.id)
    session.delete(gate)
    session.commit()

    assert list_statuses(upload_scans(scan)) == ["stored"]


def test_scan_with_unknown_ticket_id_is_matched_by_code(upload_scans, ticket, device):
    body = upload_scans(build_scan(ticket, ticketId="tkt_before_restore"))

    [returned_ticket] = body["tickets"]
    assert (returned_ticket["id"], returned_ticket["firstScanDeviceId"]) == (ticket.id, device.id)


def test_scan_of_other_events_ticket_is_rejected(upload_scans, session):
    other_type = factories.create_ticket_type(session, factories.create_event(session))
    other_ticket = factories.create_ticket(session, other_type)

    body = upload_scans(build_scan(other_ticket))

    assert list_statuses(body) == ["rejected"]
    assert body["tickets"] == []


def test_scan_id_of_other_event_reveals_nothing(upload_scans, session):
    other_event = factories.create_event(session)
    other_type = factories.create_ticket_type(session, other_event)
    other_scan = build_scan(factories.create_ticket(session, other_type))
    factories.create_scans(
        session, factories.create_paired_device(session, other_event), other_scan
    )

    body = upload_scans(build_scan(id=other_scan["id"]))

    assert list_statuses(body) == ["rejected"]
    assert body["tickets"] == []


def test_valid_scan_of_void_ticket_is_kept(upload_scans, session, ticket_type):
    void_ticket = factories.create_ticket(session, ticket_type, status="void")

    body = upload_scans(build_scan(void_ticket))

    assert body["results"][0]["result"] == "VALID"
    assert body["tickets"][0]["status"] == "void"


def test_upload_is_accepted_after_event_has_ended(client, session):
    device = factories.create_paired_device(session, factories.create_ended_event(session))

    response = client.post(
        "/scans/batch",
        json={"scans": [build_scan()]},
        headers=factories.build_device_headers(device),
    )

    assert list_statuses(response.json()) == ["stored"]
