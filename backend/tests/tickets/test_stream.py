"""The change stream of a uvicorn process. The tests write from this process."""

from contextlib import ExitStack

import psycopg
import pytest

from gateline.core.database import POOL_OVERFLOW, POOL_SIZE
from gateline.devices.service import reset_device, revoke_device
from tests import factories
from tests.databases import insert_ticket
from tests.servers import start_server
from tests.streams import open_stream


@pytest.fixture
def stream(server, session, device, ticket):
    with open_stream(server, device) as stream:
        # The first change may be read by the stream's initial query. The second needs LISTEN,
        # so after it no notification of the fixtures' rows is pending.
        for holder_name in ("First Change", "Second Change"):
            ticket.holder_name = holder_name
            session.commit()
            stream.read_tickets()
        yield stream


def test_stream_starts_at_once_without_compression(server, device):
    with open_stream(server, device) as stream:
        assert next(stream.lines) == ": connected"
        assert stream.response.headers["Content-Type"].startswith("text/event-stream")
        assert "Content-Encoding" not in stream.response.headers


def test_scan_uploaded_to_one_process_reaches_stream_of_another(stream, session, event, ticket):
    other_device = factories.create_paired_device(session, event, label="South 2")

    with start_server() as other_server:
        response = other_server.client.post(
            "/scans/batch",
            json={"scans": [factories.build_scan(ticket)]},
            headers=factories.build_device_headers(other_device),
        )

    assert stream.read_event() == ("tickets", {"tickets": response.json()["tickets"]})
    assert response.json()["tickets"][0]["firstScanDeviceLabel"] == "South 2"


def test_stream_sends_only_changed_tickets_of_its_event(database_url, stream, session, ticket_type):
    other_type = factories.create_ticket_type(session, factories.create_event(session))

    with psycopg.connect(database_url) as connection:
        insert_ticket(connection, other_type, "OTHER-EVENT")
        insert_ticket(connection, ticket_type, "OWN-EVENT")

    assert [ticket["code"] for ticket in stream.read_tickets()] == ["OWN-EVENT"]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE event SET ends_at = ends_at + interval '1 hour'",
        "UPDATE event SET pin_salt = 'new', pin_hash = encode(sha256('new1234'), 'hex')",
        "INSERT INTO gate (event_id, name) SELECT id, 'South' FROM event",
        "DELETE FROM gate",
        "UPDATE ticket_type SET name = 'Standing'",
    ],
)
def test_direct_configuration_change_sends_refresh(database_url, stream, statement):
    with psycopg.connect(database_url) as connection:
        connection.execute(statement)

    assert stream.read_event() == ("refresh", {})


def test_large_burst_sends_refresh_instead_of_tickets(stream, session, event, ticket_type):
    factories.create_tickets(session, event, ticket_type, 501)
    first_event = stream.read_event()

    later_ticket = factories.create_ticket(session, ticket_type)

    assert first_event == ("refresh", {})
    assert [ticket["id"] for ticket in stream.read_tickets()] == [later_ticket.id]


@pytest.mark.parametrize("revoke_token", [reset_device, revoke_device])
def test_revocation_closes_stream(stream, session, device, revoke_token):
    revoke_token(session, device)
    session.commit()

    assert stream.read_until_end() == []


def test_revocation_of_other_device_leaves_stream_open(stream, session, event, ticket_type):
    revoke_device(session, factories.create_paired_device(session, event))

    ticket = factories.create_ticket(session, ticket_type)

    assert stream.read_tickets()[0]["id"] == ticket.id


def test_more_streams_than_pooled_connections_receive_change(server, session, event, ticket_type):
    stream_count = 2 * (POOL_SIZE + POOL_OVERFLOW)
    devices = [factories.create_paired_device(session, event) for _ in range(stream_count)]
    with ExitStack() as stack:
        streams = [stack.enter_context(open_stream(server, device)) for device in devices]

        ticket = factories.create_ticket(session, ticket_type)

        assert {stream.read_tickets()[0]["id"] for stream in streams} == {ticket.id}


def test_sixth_stream_is_refused_and_frees_oldest_for_retry(server, device):
    with ExitStack() as stack:
        streams = [stack.enter_context(open_stream(server, device)) for _ in range(7)]

        assert [stream.response.status_code for stream in streams] == [200] * 5 + [429, 200]
        assert "too_many_streams" in streams[5].response.read().decode()
        assert "tickets" not in dict(streams[0].read_until_end())
