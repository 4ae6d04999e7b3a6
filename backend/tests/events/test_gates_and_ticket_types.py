import pytest

from tests import factories


@pytest.fixture
def event_path(event):
    return f"/organizer/events/{event.id}"


def test_ticket_types_are_listed_in_creation_order(organizer_client, event_path):
    for name in ("VIP", "General"):
        organizer_client.post(
            f"{event_path}/ticket-types", json={"name": name, "colour": "#AA00FF"}
        )

    ticket_types = organizer_client.get(f"{event_path}/ticket-types").json()["ticketTypes"]

    assert [ticket_type["name"] for ticket_type in ticket_types] == ["VIP", "General"]


def test_create_ticket_type_refuses_colour_name(organizer_client, event_path):
    body = {"name": "VIP", "colour": "red"}

    assert organizer_client.post(f"{event_path}/ticket-types", json=body).status_code == 422


def test_create_ticket_type_refuses_duplicate_name(organizer_client, event_path, ticket_type):
    body = {"name": ticket_type.name, "colour": "#AA00FF"}

    response = organizer_client.post(f"{event_path}/ticket-types", json=body)

    assert (response.status_code, response.json()["error"]["code"]) == (409, "name_in_use")


def test_update_ticket_type_changes_colour(organizer_client, event_path, ticket_type):
    body = {"name": ticket_type.name, "colour": "#000000"}

    response = organizer_client.patch(f"{event_path}/ticket-types/{ticket_type.id}", json=body)

    assert response.json()["colour"] == "#000000"


def test_update_ticket_type_of_other_event_returns_404(organizer_client, session, event_path):
    other_type = factories.create_ticket_type(session, factories.create_event(session))

    response = organizer_client.patch(f"{event_path}/ticket-types/{other_type.id}", json={})

    assert response.status_code == 404


def test_create_gate_lists_each_ticket_type_once(organizer_client, event_path, ticket_type):
    body = {"name": "South", "ticketTypeIds": [ticket_type.id, ticket_type.id]}

    response = organizer_client.post(f"{event_path}/gates", json=body)

    assert response.json()["ticketTypeIds"] == [ticket_type.id]


def test_create_gate_refuses_ticket_type_of_other_event(organizer_client, session, event_path):
    other_type = factories.create_ticket_type(session, factories.create_event(session))
    body = {"name": "South", "ticketTypeIds": [other_type.id]}

    response = organizer_client.post(f"{event_path}/gates", json=body)

    assert response.json()["error"]["code"] == "unknown_ticket_type"


def test_update_gate_replaces_ticket_types(organizer_client, event_path, gate):
    organizer_client.patch(f"{event_path}/gates/{gate.id}", json={"ticketTypeIds": []})

    [listed_gate] = organizer_client.get(f"{event_path}/gates").json()["gates"]
    assert (listed_gate["name"], listed_gate["ticketTypeIds"]) == (gate.name, [])


def test_update_gate_refuses_duplicate_name(organizer_client, session, event, event_path, gate):
    factories.create_gate(session, event, name="South")

    response = organizer_client.patch(f"{event_path}/gates/{gate.id}", json={"name": "South"})

    assert response.json()["error"]["code"] == "name_in_use"


def test_delete_gate_leaves_its_devices_without_gate(
    organizer_client, session, event_path, gate, device
):
    response = organizer_client.delete(f"{event_path}/gates/{gate.id}")

    session.refresh(device)
    assert (response.status_code, device.gate_id) == (204, None)


def test_delete_gate_of_other_event_returns_404(organizer_client, session, event_path):
    other_gate = factories.create_gate(session, factories.create_event(session))

    assert organizer_client.delete(f"{event_path}/gates/{other_gate.id}").status_code == 404
