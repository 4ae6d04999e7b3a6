import json
import stat

import pytest
from typer.testing import CliRunner

from gateline.cli.main import app
from gateline.reports import exports
from tests import factories
from tests.job_fixtures import set_settings


@pytest.fixture
def run_report(event):
    return lambda command, *options: CliRunner().invoke(
        app, ["reports", command, event.id, *map(str, options)]
    )


@pytest.fixture
def admission(session, gate, ticket, device):
    factories.create_scans(session, device, factories.build_scan(ticket, gateId=gate.id))


def test_summary_prints_checked_in_count(admission, run_report):
    assert "Harbour Festival: 1 of 1 checked in" in run_report("summary").stdout


def test_summary_prints_json(admission, run_report):
    assert json.loads(run_report("summary", "--json").stdout)["admissionCount"] == 1


def test_summary_warns_of_provisional_totals(session, event, run_report):
    factories.create_paired_device(session, event, pending_count=2)

    assert "Totals are provisional" in run_report("summary").stderr


@pytest.mark.parametrize("name", ["scans", "attendance"])
def test_export_file_equals_download(
    admission, client, organizer_headers, event, run_report, tmp_path, name
):
    path = tmp_path / "export.csv"

    run_report(name, "--output", path)

    response = client.get(f"/organizer/events/{event.id}/{name}.csv", headers=organizer_headers)
    assert path.read_bytes() == response.content


def test_only_owner_can_read_export(run_report, tmp_path):
    path = tmp_path / "export.csv"

    run_report("attendance", "--output", path)

    assert stat.S_IMODE(path.stat().st_mode) == 0o600


def test_export_keeps_existing_file(run_report, tmp_path):
    path = tmp_path / "tickets.csv"
    path.write_text("original")

    result = run_report("attendance", "--output", path)

    assert "exists. Choose another file name." in result.stderr
    assert path.read_text() == "original"


def test_failed_export_leaves_no_file(admission, run_report, tmp_path, monkeypatch):
    def raise_disk_full(text):
        raise OSError("No space left on device")

    monkeypatch.setattr(exports, "escape_cell", raise_disk_full)

    result = run_report("scans", "--output", tmp_path / "scans.csv")

    assert result.exit_code == 1
    assert list(tmp_path.iterdir()) == []


def test_printed_key_opens_printed_monitor_url(client, run_report, monkeypatch):
    set_settings(monkeypatch, PUBLIC_URL=str(client.base_url))

    result = run_report("monitor-key")

    url = result.stderr.split()[1]
    assert client.get(url, auth=("anyone", result.stdout.strip())).status_code == 200


def test_send_mails_closing_report(session, event, inbox, run_report):
    event.organizer_email = "organizer@example.org"
    session.commit()

    run_report("send")

    assert inbox.messages[0]["Subject"] == "Closing report: Harbour Festival"
