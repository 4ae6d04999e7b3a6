from datetime import timedelta

import pytest

from gateline.core.clock import get_current_time
from gateline.core.jobs import enqueue_job
from gateline.reports import tasks
from tests import factories
from tests.job_fixtures import set_settings
from tests.servers import find_free_port, wait_until


@pytest.fixture
def request_report(client, organizer_headers, event):
    path = f"/organizer/events/{event.id}/closing-report"
    return lambda: client.post(path, headers=organizer_headers)


@pytest.fixture
def ended_event(session):
    return factories.create_ended_event(session, organizer_email="organizer@example.org")


def test_requested_report_is_sent_inline_without_redis(
    session, ticket, device, inbox, request_report
):
    factories.create_scans(session, device, factories.build_scan(ticket))

    response = request_report()

    assert response.status_code == 202
    assert "1 of 1 checked in" in inbox.messages[0].get_content()


def test_requested_report_is_sent_inline_when_redis_is_down(inbox, monkeypatch, request_report):
    set_settings(monkeypatch, REDIS_URL=f"redis://127.0.0.1:{find_free_port()}")

    request_report()

    assert len(inbox.messages) == 1


def test_report_says_that_totals_are_provisional(session, event, inbox, request_report):
    factories.create_paired_device(session, event, label="South 2", pending_count=4)

    request_report()

    [message] = inbox.messages
    assert message["Subject"] == "Provisional closing report: Harbour Festival"
    assert "arrived yet from: South 2." in message.get_content()


def test_report_keeps_user_text_as_plain_text(session, event, inbox, request_report):
    factories.create_ticket_type(session, event, name="=1+1")
    factories.create_gate(session, event, name="<script>")

    request_report()

    [message] = inbox.messages
    assert message.get_content_type() == "text/plain"
    assert "- =1+1: 0 of 0" in message.get_content()
    assert "- <script>: 0 in" in message.get_content()


def test_request_reports_refusal_by_smtp_server(inbox, request_report):
    inbox.refusal_count = 1

    response = request_report()

    assert (response.status_code, response.json()["error"]["code"]) == (502, "mail_not_delivered")


def test_request_reports_missing_smtp_settings(request_report):
    assert request_report().json()["error"]["code"] == "mail_not_configured"


def test_request_reports_missing_organizer_email(session, event, inbox, request_report):
    event.organizer_email = None
    session.commit()

    assert request_report().json()["error"]["code"] == "no_organizer_email"


def test_scheduled_report_is_sent_once(ended_event, inbox):
    tasks.send_due_closing_reports()
    tasks.send_due_closing_reports()

    assert len(inbox.messages) == 1


def test_scheduled_report_waits_for_last_uploads(session, ended_event, inbox):
    ended_event.ends_at = get_current_time() - timedelta(minutes=5)
    session.commit()

    tasks.send_due_closing_reports()

    assert inbox.messages == []


def test_scheduled_report_is_sent_when_status_is_ended(session, event, inbox):
    event.status = "ended"
    session.commit()

    tasks.send_due_closing_reports()

    assert len(inbox.messages) == 1


def test_extended_event_gets_report_after_new_end(session, ended_event, inbox):
    ended_event.closing_report_sent_at = ended_event.ends_at - timedelta(hours=1)
    session.commit()

    tasks.send_due_closing_reports()

    assert len(inbox.messages) == 1


def test_event_ended_early_gets_no_second_report(session, ended_event, inbox):
    ended_event.status = "ended"
    ended_event.closing_report_sent_at = ended_event.ends_at - timedelta(hours=1)
    session.commit()

    tasks.send_due_closing_reports()

    assert inbox.messages == []


def test_requested_report_does_not_cancel_scheduled_report(ended_event, inbox):
    tasks.send_requested_closing_report(ended_event.id)

    tasks.send_due_closing_reports()

    assert len(inbox.messages) == 2


def test_refused_report_is_not_marked_as_sent(session, ended_event, inbox):
    inbox.refusal_count = 1

    tasks.send_due_closing_reports()

    session.refresh(ended_event)
    assert (inbox.refusal_count, ended_event.closing_report_sent_at) == (0, None)


def test_failure_of_one_event_does_not_block_other_reports(session, ended_event, inbox):
    ended_event.time_zone = "Not/A_Zone"
    factories.create_ended_event(session, organizer_email="other@example.org")

    tasks.send_due_closing_reports()

    assert [message["To"] for message in inbox.messages] == ["other@example.org"]


@pytest.mark.redis
def test_worker_retries_refused_report(inbox, celery_worker_process, request_report):
    inbox.refusal_count = 1

    response = request_report()

    wait_until(lambda: inbox.messages)
    assert (response.status_code, inbox.refusal_count) == (202, 0)


@pytest.mark.redis
def test_worker_runs_scheduled_task(ended_event, inbox, celery_worker_process):
    enqueue_job(tasks.send_due_closing_reports)

    wait_until(lambda: "succeeded" in celery_worker_process.read_text())
    assert inbox.messages[0]["Subject"] == "Closing report: Harbour Festival"
