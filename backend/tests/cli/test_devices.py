import pytest

from gateline.devices.service import list_devices


def test_printed_code_pairs_at_given_gate(run_command, client, event, gate):
    code = run_command("devices", "create", event.id, "--gate", gate.name).stdout.split()[-1]

    response = client.post("/pair", json={"code": code, "label": "North 1"})

    assert response.json()["device"]["gateId"] == gate.id


def test_list_shows_label_gate_and_state(run_command, event, device):
    row = run_command("devices", "list", event.id).stdout.splitlines()[-1]

    assert row.split() == [device.id, "North", "1", "North", "Offline", "0"]


@pytest.mark.parametrize(
    ("command", "expected_state"), [("reset", "unpaired"), ("revoke", "revoked")]
)
def test_command_changes_device_state(run_command, device, command, expected_state):
    run_command("devices", command, device.id)

    assert device.state == expected_state


@pytest.mark.parametrize("server_url", ["", "gates.example.org"])
def test_sheet_without_server_url_creates_no_codes(session, run_command, event, server_url):
    options = ["--sheet", "cards.html", "--server-url", server_url]

    result = run_command("devices", "create", event.id, *options, exit_code=1)

    assert "Set PUBLIC_URL or pass --server-url" in result.stderr
    assert list_devices(session, event.id) == []
