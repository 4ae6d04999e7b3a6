from datetime import timedelta

import pytest

from gateline.core.clock import get_current_time
from gateline.reports import tasks
from tests import factories


def create_silent_device(session, event, silence_minutes=4, **overrides):
    last_heartbeat_at = get_current_time() - timedelta(minutes=silence_minutes)
    return factories.create_paired_device(
        session, event, last_heartbeat_at=last_heartbeat_at, **overrides
    )


def send_heartbeat(client, device_id, headers):
    response = client.post(
        f"/devices/{device_id}/heartbeat", json=factories.build_heartbeat(), headers=headers
    )
    response.raise_for_status()


def test_alert_describes_offline_device(session, event, gate, inbox):
    create_silent_device(session, event, gate_id=gate.id, battery_pct=7)

    tasks.send_offline_alerts()

    [message] = inbox.messages
    assert message["To"] == "organizer@example.org"
    assert message["Subject"] == "North 1 offline: Harbour Festival"
    assert "North 1 (North)" in message.get_content()
    assert "Battery: 7%" in message.get_content()


def test_alert_is_sent_once_per_outage(session, event, inbox):
    create_silent_device(session, event)

    tasks.send_offline_alerts()
    tasks.send_offline_alerts()

    assert len(inbox.messages) == 1


def test_second_outage_gets_second_alert(session, event, client, inbox, monkeypatch):
    device = create_silent_device(session, event)
    tasks.send_offline_alerts()
    send_heartbeat(client, device.id, factories.build_device_headers(device))
    monkeypatch.setattr(
        tasks, "get_current_time", lambda: get_current_time() + timedelta(minutes=4)
    )

    tasks.send_offline_alerts()

    assert len(inbox.messages) == 2


def test_simultaneous_outages_share_one_alert(session, event, inbox):
    create_silent_device(session, event)
    create_silent_device(session, event, label="North 2")

    tasks.send_offline_alerts()

    assert [message["Subject"] for message in inbox.messages] == [
        "2 devices offline: Harbour Festival"
    ]


def test_refused_alert_is_sent_by_next_run(session, event, inbox):
    create_silent_device(session, event)
    inbox.refusal_count = 1

    tasks.send_offline_alerts()
    tasks.send_offline_alerts()

    assert (inbox.refusal_count, len(inbox.messages)) == (0, 1)


def test_heartbeat_during_send_is_not_blocked_or_overwritten(session, event, client, inbox):
    device = create_silent_device(session, event)
    device_id, headers = device.id, factories.build_device_headers(device)
    inbox.on_receive = lambda: send_heartbeat(client, device_id, headers)

    tasks.send_offline_alerts()

    session.refresh(device)
    assert len(inbox.messages) == 1
    assert device.offline_notified_at is None


def test_overlapping_runs_send_one_alert(session, event, inbox):
    create_silent_device(session, event)
    inbox.on_receive = tasks.send_offline_alerts

    tasks.send_offline_alerts()

    assert len(inbox.messages) == 1


@pytest.mark.parametrize(
    "overrides", [{"silence_minutes": 2}, {"paired_at": None}, {"revoked_at": get_current_time()}]
)
def test_no_alert_for_online_unpaired_or_revoked_device(session, event, inbox, overrides):
    create_silent_device(session, event, **overrides)

    tasks.send_offline_alerts()

    assert inbox.messages == []


@pytest.mark.parametrize(
    "overrides",
    [
        {"starts_at": get_current_time() + timedelta(hours=3)},
        {"ends_at": get_current_time() - timedelta(minutes=1)},
        {"status": "ended"},
    ],
)
def test_no_alert_outside_event(session, inbox, overrides):
    event = factories.create_event(session, organizer_email="organizer@example.org", **overrides)
    create_silent_device(session, event)

    tasks.send_offline_alerts()

    assert inbox.messages == []
