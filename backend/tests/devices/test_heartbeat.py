from datetime import datetime, timedelta

import pytest

from gateline.core.clock import get_current_time
from tests import factories


@pytest.fixture
def send_heartbeat(client, session, device, device_headers):
    def send_request(**overrides):
        body = factories.build_heartbeat(**overrides)
        response = client.post(f"/devices/{device.id}/heartbeat", json=body, headers=device_headers)
        session.refresh(device)
        return response

    return send_request


def test_heartbeat_stores_device_status(send_heartbeat, device):
    send_heartbeat(batteryPct=None, pendingCount=7, appVersion="1.2.3")

    assert (device.battery_pct, device.pending_count, device.app_version) == (None, 7, "1.2.3")


def test_heartbeat_time_is_server_time(send_heartbeat, device):
    start_time = get_current_time()

    response = send_heartbeat(lastHeartbeatAt="2001-01-01T00:00:00Z")

    assert device.last_heartbeat_at >= start_time
    assert device.last_heartbeat_at == datetime.fromisoformat(response.json()["serverTime"])


def test_heartbeat_changes_gate(send_heartbeat, session, event, device):
    south_gate = factories.create_gate(session, event, name="South")

    send_heartbeat(gateId=south_gate.id)

    assert device.gate_id == south_gate.id


def test_heartbeat_without_gate_id_keeps_gate(send_heartbeat, device, gate):
    send_heartbeat()

    assert device.gate_id == gate.id


@pytest.mark.parametrize("gate_id", ["gat_deleted", None])
def test_heartbeat_with_deleted_or_null_gate_clears_gate(send_heartbeat, device, gate_id):
    response = send_heartbeat(gateId=gate_id)

    assert (response.status_code, device.gate_id) == (200, None)


def test_heartbeat_ends_notified_outage(send_heartbeat, session, device):
    device.offline_notified_at = get_current_time()
    session.commit()

    send_heartbeat()

    assert device.offline_notified_at is None


@pytest.mark.parametrize(("age_seconds", "expected"), [(120, True), (181, False)])
def test_device_is_listed_offline_after_three_minutes(
    organizer_client, session, event, age_seconds, expected
):
    heartbeat_time = get_current_time() - timedelta(seconds=age_seconds)
    factories.create_paired_device(session, event, last_heartbeat_at=heartbeat_time)

    [device] = organizer_client.get(f"/organizer/events/{event.id}/devices").json()["devices"]

    assert (device["state"], device["online"]) == ("paired", expected)
