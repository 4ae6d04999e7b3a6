import hashlib
import re

import pytest

EVENT = {
    "name": "Harbour Festival",
    "startsAt": "2030-05-01T20:00:00+02:00",
    "endsAt": "2030-05-02T02:00:00+02:00",
    "pin": "0042",
}


@pytest.fixture
def create_event(organizer_client):
    return lambda **overrides: organizer_client.post("/organizer/events", json=EVENT | overrides)


def hash_pin(event, pin):
    return hashlib.sha256((event["pinSalt"] + pin).encode()).hexdigest()


def test_create_event_generates_well_formed_id(create_event):
    assert re.fullmatch("evt_[a-z0-9]{12}", create_event().json()["id"])


def test_create_event_returns_utc_times_with_six_decimals(create_event):
    assert create_event().json()["startsAt"] == "2030-05-01T18:00:00.000000Z"


def test_create_event_hashes_salt_and_pin_with_sha256(create_event):
    event = create_event().json()

    assert event["pinHash"] == hash_pin(event, "0042")


def test_events_with_same_pin_have_different_hashes(create_event):
    assert create_event().json()["pinHash"] != create_event().json()["pinHash"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("pin", "123"),
        ("pin", "1234\n"),
        ("pin", 1234),
        ("startsAt", "2030-05-01T20:00:00"),
        ("timeZone", "../etc/Berlin"),
        ("organizerEmail", "a@example.com\r\nBcc: b@example.com"),
        ("timezone", "Europe/Berlin"),
    ],
)
def test_create_event_names_invalid_field(create_event, field, value):
    response = create_event(**{field: value})

    assert response.status_code == 422
    assert response.json()["error"]["details"][0]["field"] == f"body.{field}"


def test_create_event_refuses_end_before_start(create_event):
    response = create_event(endsAt="2030-05-01T10:00:00Z")

    assert response.json()["error"]["code"] == "invalid_period"


def test_get_event_returns_created_event(create_event, organizer_client):
    event = create_event(timeZone="Europe/Berlin", organizerEmail="team@example.com").json()

    assert organizer_client.get(f"/organizer/events/{event['id']}").json() == event


def test_get_unknown_event_returns_404(organizer_client):
    response = organizer_client.get("/organizer/events/evt_000000000000")

    assert (response.status_code, response.json()["error"]["code"]) == (404, "event_not_found")


def test_list_events_returns_latest_first(create_event, organizer_client):
    create_event(name="Earlier", startsAt="2030-04-01T00:00:00Z")
    create_event(name="Later")

    events = organizer_client.get("/organizer/events").json()["events"]

    assert [event["name"] for event in events] == ["Later", "Earlier"]


def test_update_event_changes_only_given_fields(create_event, organizer_client):
    event = create_event(organizerEmail="team@example.com").json()

    response = organizer_client.patch(
        f"/organizer/events/{event['id']}", json={"status": "ended", "name": None}
    )

    assert response.json() == event | {"status": "ended"}


def test_update_event_replaces_pin(organizer_client, event):
    body = organizer_client.patch(f"/organizer/events/{event.id}", json={"pin": "9999"}).json()

    assert body["pinHash"] == hash_pin(body, "9999")


def test_update_event_clears_email_with_null(create_event, organizer_client):
    event = create_event(organizerEmail="team@example.com").json()

    response = organizer_client.patch(
        f"/organizer/events/{event['id']}", json={"organizerEmail": None}
    )

    assert response.json()["organizerEmail"] is None


def test_update_event_refuses_end_before_stored_start(organizer_client, event):
    response = organizer_client.patch(
        f"/organizer/events/{event.id}", json={"endsAt": "2001-01-01T00:00:00Z"}
    )

    assert response.json()["error"]["code"] == "invalid_period"
