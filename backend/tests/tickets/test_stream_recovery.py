import asyncio
from contextlib import contextmanager

import psycopg
import pytest

from gateline.application import create_app
from gateline.devices.credentials import TokenClaims
from gateline.tickets import router
from gateline.tickets.broadcaster import LISTENER_APPLICATION_NAME
from gateline.tickets.feed import MAX_QUEUED_MESSAGES, REFRESH_MESSAGE, Subscription
from tests.databases import OTHER_CONNECTIONS, count_connections, execute_on_cluster, insert_ticket
from tests.servers import WAIT_TIMEOUT_SECONDS, wait_until
from tests.streams import open_stream


@pytest.fixture
def simulate_outage(database_url, session):
    """End all connections and refuse new ones, as a restart does, except for the yielded one."""

    @contextmanager
    def block_connections():
        session.expunge_all()
        session.close()
        with psycopg.connect(database_url, autocommit=True) as connection:
            alter_database = f"ALTER DATABASE {connection.info.dbname} ALLOW_CONNECTIONS"
            execute_on_cluster(f"{alter_database} false")
            try:
                connection.execute(f"SELECT pg_terminate_backend(pid, 5000) {OTHER_CONNECTIONS}")
                yield connection
            finally:
                execute_on_cluster(f"{alter_database} true")

    return block_connections


@pytest.fixture
def stream(database_url, server, device):
    is_listening = f"application_name = '{LISTENER_APPLICATION_NAME}' AND query LIKE 'LISTEN%'"
    wait_until(lambda: count_connections(database_url, is_listening) == 1)
    with open_stream(server, device) as stream:
        yield stream


def test_stream_sends_refresh_after_outage(stream, simulate_outage):
    with simulate_outage():
        pass

    assert stream.read_event() == ("refresh", {})


def test_stream_sends_ticket_written_during_outage(stream, simulate_outage, session, ticket_type):
    session.refresh(ticket_type)

    with simulate_outage() as connection:
        insert_ticket(connection, ticket_type, "DURING-OUTAGE")

    assert stream.read_tickets()[0]["code"] == "DURING-OUTAGE"


def test_revocation_during_outage_closes_stream(stream, simulate_outage):
    with simulate_outage() as connection:
        connection.execute("UPDATE device SET revoked_at = now()")

    assert "tickets" not in dict(stream.read_until_end())


def test_request_during_outage_gets_503(server, simulate_outage):
    with simulate_outage():
        response = server.client.get("/health")

    assert response.status_code == 503
    assert response.json()["error"]["code"] == "database_unavailable"


def test_log_names_cause_of_connection_failure(server, simulate_outage):
    with simulate_outage():
        server.client.get("/health")

    assert "psycopg.OperationalError: connection failed" in server.read_log()


def test_first_request_after_outage_succeeds(server, simulate_outage):
    server.client.get("/health")
    with simulate_outage():
        pass

    assert server.client.get("/health").json() == {"status": "ok"}


def test_subscription_closes_when_its_queue_is_full():
    subscription = Subscription(TokenClaims("dev_1", "evt_1", 0))

    with subscription.messages:
        for _ in range(MAX_QUEUED_MESSAGES):
            subscription.send_message(REFRESH_MESSAGE)

    assert not subscription.is_open


def test_client_that_stops_reading_is_dropped(device, device_headers, monkeypatch, caplog):
    monkeypatch.setattr(router, "SEND_TIMEOUT_SECONDS", 0.05)
    scope = {
        "type": "http",
        "method": "GET",
        "path": f"/events/{device.event_id}/changes",
        "query_string": b"",
        "headers": [(b"authorization", device_headers["Authorization"].encode())],
    }

    # The ASGI server blocks `send` once the socket's buffer is full.
    async def block_forever(*_):
        await asyncio.Future()

    response = create_app()(scope, block_forever, block_forever)
    asyncio.run(asyncio.wait_for(response, WAIT_TIMEOUT_SECONDS))

    assert "Dropped a stream client that stopped reading" in caplog.text
