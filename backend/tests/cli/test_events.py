from datetime import UTC, datetime

import pytest

from gateline.events.models import Event
from gateline.events.service import list_gates, list_ticket_types
from tests import factories

EVENT_OPTIONS = {
    "--starts-at": "2031-07-19 16:00",
    "--ends-at": "2031-07-19 23:30",
    "--time-zone": "Europe/Berlin",
    "--pin": "4821",
}


def build_create_arguments(overrides=None):
    options = EVENT_OPTIONS | (overrides or {})
    return ["events", "create", "Gala", *(f"{name}={value}" for name, value in options.items())]


def test_create_event_reads_times_in_its_time_zone(session, run_command):
    event_id = run_command(*build_create_arguments()).stdout.strip()

    assert session.get(Event, event_id).starts_at == datetime(2031, 7, 19, 14, tzinfo=UTC)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"--starts-at": "19/07/2031 16:00"}, 'Write it like "2031-07-19 16:00"'),
        ({"--ends-at": "2031-07-20"}, "is not a date and time"),
        ({"--ends-at": "2031-07-19 15:00"}, "must end later than it starts"),
        ({"--time-zone": "Berlin"}, "such as Europe/Berlin"),
        ({"--pin": "12"}, "Invalid pin: Use exactly 4 digits."),
        ({"--organizer-email": "doors"}, "Invalid organizer email"),
    ],
)
def test_create_event_explains_invalid_option(run_command, overrides, expected_message):
    assert expected_message in run_command(*build_create_arguments(overrides), exit_code=1).stderr


def test_edit_event_keeps_omitted_values(session, run_command):
    event = factories.create_event(session, organizer_email="doors@example.org")

    run_command("events", "edit", event.id, "--name", "Gala")

    assert (event.name, event.organizer_email) == ("Gala", "doors@example.org")


def test_edit_event_removes_email_on_empty_value(session, run_command):
    event = factories.create_event(session, organizer_email="doors@example.org")

    run_command("events", "edit", event.id, "--organizer-email", "")

    assert event.organizer_email is None


def test_list_events_shows_local_times(run_command):
    run_command(*build_create_arguments())

    assert "2031-07-19 16:00" in run_command("events", "list").stdout


def test_new_ticket_types_get_different_colours(session, run_command, event):
    run_command("ticket-types", "create", event.id, "Floor")
    run_command("ticket-types", "create", event.id, "Lounge")

    assert len({record.colour for record in list_ticket_types(session, event.id)}) == 2


def test_edit_ticket_type_finds_it_by_name_ignoring_case(run_command, event, ticket_type):
    run_command("ticket-types", "edit", event.id, "general", "--colour", "#112233")

    assert ticket_type.colour == "#112233"


def test_list_ticket_types_shows_admitting_gates(run_command, event, gate):
    assert gate.name in run_command("ticket-types", "list", event.id).stdout


def test_create_gate_assigns_named_types(session, run_command, event, ticket_type):
    factories.create_ticket_type(session, event, name="Lounge")

    run_command("gates", "create", event.id, "North", "--type", "General")

    assert list_gates(session, event.id)[0].ticket_type_ids == [ticket_type.id]


def test_create_gate_lists_types_after_unknown_name(run_command, event, ticket_type):
    result = run_command("gates", "create", event.id, "North", "--type", "Genral", exit_code=1)

    assert 'no ticket type "Genral". It has: "General".' in result.stderr


def test_create_gate_refuses_gate_without_types(run_command, event):
    result = run_command("gates", "create", event.id, "North", exit_code=1)

    assert "would admit nobody" in result.stderr


def test_edit_gate_assigns_all_types(session, run_command, event, gate, ticket_type):
    lounge = factories.create_ticket_type(session, event, name="Lounge")

    run_command("gates", "edit", event.id, gate.name, "--all-types")

    assert gate.ticket_type_ids == [ticket_type.id, lounge.id]


def test_rename_gate_keeps_its_types(run_command, event, gate, ticket_type):
    run_command("gates", "edit", event.id, gate.id, "--name", "South")

    assert (gate.name, gate.ticket_type_ids) == ("South", [ticket_type.id])


def test_delete_gate_removes_it(session, run_command, event, gate):
    run_command("gates", "delete", event.id, gate.name)

    assert list_gates(session, event.id) == []
