from datetime import timedelta

import pytest

from gateline.core.clock import get_current_time
from gateline.reports import service
from tests import factories


def create_device(session, event, silence=timedelta(), **overrides):
    last_heartbeat_at = get_current_time() - silence
    return factories.create_paired_device(
        session, event, last_heartbeat_at=last_heartbeat_at, **overrides
    )


def test_summary_lists_reported_device_values(session, event, gate, get_summary):
    create_device(
        session, event, gate_id=gate.id, battery_pct=41, pending_count=3, app_version="1.2.0"
    )

    [status] = get_summary()["devices"]

    expected = {"gateName": "North", "batteryPct": 41, "pendingCount": 3, "appVersion": "1.2.0"}
    assert {name: status[name] for name in expected} == expected


@pytest.mark.parametrize(("silence_seconds", "expected"), [(180, True), (181, False)])
def test_device_is_offline_after_three_minutes(
    session, event, monkeypatch, silence_seconds, expected
):
    now = create_device(session, event).last_heartbeat_at + timedelta(seconds=silence_seconds)
    monkeypatch.setattr(service, "get_current_time", lambda: now)

    assert service.get_summary(session, event).devices[0].online is expected


def test_totals_are_final_with_online_device_and_unused_code(session, event):
    create_device(session, event)
    factories.create_device_code(session, event)

    assert not service.get_summary(session, event).is_provisional


def test_totals_are_provisional_while_device_has_backlog(session, event):
    create_device(session, event, pending_count=2)

    assert service.get_summary(session, event).is_provisional


def test_totals_are_provisional_while_device_is_offline(session, event):
    create_device(session, event, silence=timedelta(minutes=10))

    assert service.get_summary(session, event).is_provisional


def test_totals_are_provisional_when_reset_device_had_backlog(session, event):
    create_device(session, event, paired_at=None, pending_count=3)

    assert service.get_summary(session, event).is_provisional


def test_totals_are_final_when_offline_device_reported_after_event_end(session):
    event = factories.create_ended_event(session)
    create_device(session, event, silence=timedelta(minutes=10))

    assert not service.get_summary(session, event).is_provisional


def test_backlog_shrinks_by_older_scans_received_since_heartbeat(session, event):
    older_scan = factories.build_scan()
    device = create_device(session, event, pending_count=3)
    factories.create_scans(session, device, older_scan, factories.build_scan())

    assert service.get_summary(session, event).devices[0].pending_count == 2
