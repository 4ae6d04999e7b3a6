import os
import re
from urllib.parse import urljoin

import pytest

from gateline.scans.models import BypassReason
from tests import factories
from tests.factories import build_bypass, build_scan, create_scans

ORGANIZER_ROUTES = [
    ("GET", "summary"),
    ("GET", "scans.csv"),
    ("GET", "attendance.csv"),
    ("POST", "monitor-key"),
    ("POST", "closing-report"),
]


@pytest.fixture
def issue_key(client, organizer_headers, event):
    path = f"/organizer/events/{event.id}/monitor-key"
    return lambda: client.post(path, headers=organizer_headers).json()


@pytest.fixture
def monitor(issue_key):
    return issue_key()


@pytest.fixture
def get_page(client, monitor):
    return lambda: client.get(monitor["url"], auth=("anyone", monitor["key"]))


def test_monitor_asks_browser_for_credentials(client, monitor):
    response = client.get(monitor["url"])

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"].startswith("Basic ")


def test_monitor_refuses_empty_password_before_key_is_issued(client, event):
    assert client.get(f"/organizer/events/{event.id}/monitor", auth=("a", "")).status_code == 401


def test_monitor_refuses_organizer_key(client, monitor):
    response = client.get(monitor["url"], auth=("a", os.environ["ORGANIZER_API_KEY"]))

    assert response.status_code == 401


def test_monitor_refuses_key_of_other_event(session, client, organizer_headers, monitor):
    path = f"/organizer/events/{factories.create_event(session).id}/monitor-key"
    other_key = client.post(path, headers=organizer_headers).json()["key"]

    assert client.get(monitor["url"], auth=("a", other_key)).status_code == 401


def test_new_key_revokes_previous_key(get_page, issue_key):
    issue_key()

    assert get_page().status_code == 401


@pytest.mark.parametrize(("method", "route"), ORGANIZER_ROUTES)
def test_report_route_accepts_only_organizer_key(
    client, event, monitor, device_headers, method, route
):
    path = f"/organizer/events/{event.id}/{route}"

    responses = [
        client.request(method, path, auth=("a", monitor["key"])),
        client.request(method, path, headers={"Authorization": f"Bearer {monitor['key']}"}),
        client.request(method, path, headers=device_headers),
    ]

    assert [response.status_code for response in responses] == [401, 401, 401]


def test_monitor_explains_event_without_data(get_page):
    page = get_page().text

    assert "No arrivals yet" in page
    assert "No device has paired yet" in page


def test_monitor_names_devices_that_make_totals_provisional(session, event, get_page):
    factories.create_paired_device(session, event, label="South 2", pending_count=4)

    assert "may not have arrived yet from: South 2." in get_page().text


@pytest.mark.parametrize("reason", BypassReason)
def test_monitor_shows_bypass_with_any_reason(session, device, get_page, reason):
    create_scans(session, device, build_bypass(bypassReason=reason, bypassNote="Seen at the desk"))

    assert re.search(r"\w: <bdi>Seen at the desk", get_page().text)


@pytest.mark.parametrize(("code", "suffix"), [("GL-7K2M-9QX4-PDT7B2", "PDT7B2"), ("WXYZ", "YZ")])
def test_monitor_shows_only_code_suffix(session, ticket_type, device, get_page, code, suffix):
    ticket = factories.create_ticket(session, ticket_type, code=code)
    create_scans(session, device, build_scan(ticket), build_scan(ticket), build_bypass(ticket))

    page = get_page().text

    assert page.count(f"…<bdi>{suffix}</bdi>") == 2
    assert code not in page


def test_monitor_omits_pin_hash_and_salt(event, get_page):
    page = get_page().raise_for_status().text

    assert event.pin_hash not in page
    assert event.pin_salt not in page


def test_monitor_escapes_user_text(session, event, get_page):
    markup = "<script>"
    event.name = markup
    ticket_type = factories.create_ticket_type(session, event, name=markup)
    gate = factories.create_gate(session, event, name=markup)
    device = factories.create_paired_device(
        session, event, label=markup, gate_id=gate.id, app_version=markup
    )
    ticket = factories.create_ticket(session, ticket_type, holder_name=markup)
    create_scans(session, device, build_bypass(ticket, bypassNote=markup), build_scan(ticket))

    page = get_page().text

    assert "&lt;script&gt;" in page
    assert markup not in page


def test_monitor_allows_only_its_own_script(get_page):
    response = get_page()

    [nonce] = re.findall(r'<script nonce="(.+?)"', response.text)
    policy = response.headers["Content-Security-Policy"]
    assert policy.startswith(f"default-src 'none'; script-src 'nonce-{nonce}';")


def test_server_serves_every_asset_of_monitor(client, monitor, get_page):
    references = re.findall(r'(?:href|src)="(.+?)"', get_page().text)

    statuses = {client.get(urljoin(monitor["url"], path)).status_code for path in references}

    assert statuses == {200}


def test_unknown_asset_is_not_found(client):
    assert client.get("/monitor-assets/missing.css").status_code == 404
