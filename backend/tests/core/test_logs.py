import pytest
from sqlalchemy import text

from tests import factories
from tests.servers import start_server
from tests.streams import open_stream

MARKER_CODE = "MARKER-CODE-7F3A"
MARKER_NAME = "Marker Holdername"
# Longer than a valid PIN, so that no port or line number can match it.
MARKER_PIN = "pin-9137-marker"


@pytest.fixture
def failing_writes(session):
    """Make PostgreSQL refuse void tickets and all scans, with the row in its error message."""
    session.exec(text("ALTER TABLE ticket ADD CONSTRAINT failure CHECK (status <> 'void')"))
    session.exec(text("ALTER TABLE scan ADD CONSTRAINT failure CHECK (false)"))
    session.commit()
    yield
    session.exec(text("ALTER TABLE ticket DROP CONSTRAINT failure"))
    session.exec(text("ALTER TABLE scan DROP CONSTRAINT failure"))
    session.commit()


@pytest.mark.usefixtures("failing_writes")
def test_log_and_errors_hold_no_code_name_pin_or_token(
    session, event, ticket_type, device, device_headers, organizer_headers
):
    event_path = f"/organizer/events/{event.id}"
    void_ticket = {"code": MARKER_CODE, "ticketTypeId": ticket_type.id, "status": "void"}
    scan = factories.build_bypass(rawCode=MARKER_CODE, bypassNote=MARKER_NAME)
    requests = [
        ("PUT", f"{event_path}/tickets", {"tickets": [void_ticket]}, organizer_headers),
        ("PUT", f"{event_path}/tickets", {"tickets": [{"code": MARKER_CODE}]}, organizer_headers),
        ("PATCH", event_path, {"pin": MARKER_PIN}, organizer_headers),
        ("POST", "/scans/batch", {"scans": [scan]}, device_headers),
        ("POST", "/pair", {"code": MARKER_CODE, "label": MARKER_NAME}, {}),
    ]

    with start_server("--log-level", "debug") as server, open_stream(server, device) as stream:
        factories.create_ticket(session, ticket_type, code=MARKER_CODE, holder_name=MARKER_NAME)
        stream.read_tickets()
        responses = [
            server.client.request(method, path, json=body, headers=headers)
            for method, path, body, headers in requests
        ]
        log = server.read_log()

    assert [response.status_code for response in responses] == [500, 422, 422, 500, 404]
    assert log.count("CheckViolation (SQLSTATE 23514, constraint failure)") == 2
    output = log + "".join(response.text for response in responses)
    tokens = [
        headers["Authorization"].split()[1] for headers in (device_headers, organizer_headers)
    ]
    secrets = [MARKER_CODE, MARKER_NAME, MARKER_PIN, *tokens]
    assert [secret for secret in secrets if secret in output] == []
