"""Runs the commands of docs/organizers.md in a shell, as they are written."""

import csv
import os
import re
import subprocess
import sysconfig
from pathlib import Path

from tests import factories
from tests.databases import create_temporary_database
from tests.servers import start_server

GUIDE_PATH = Path(__file__).parents[3] / "docs" / "organizers.md"


def read_code_blocks(heading, language):
    guide = GUIDE_PATH.read_text("utf-8")
    section = guide.split(f"\n## {heading}\n")[1].split("\n## ")[0]
    return "".join(re.findall(rf"```{language}\n(.*?)```", section, re.DOTALL))


def run_section(heading, working_directory, **environment):
    search_path = os.pathsep.join([sysconfig.get_path("scripts"), os.environ["PATH"]])
    process = subprocess.run(
        ["sh", "-eu", "-c", read_code_blocks(heading, "sh") + 'echo "$EVENT"'],
        cwd=working_directory,
        env=os.environ | environment | {"PATH": search_path},
        # Without a controlling terminal, the PIN prompt reads standard input.
        start_new_session=True,
        input="4821\n",
        capture_output=True,
        text=True,
    )
    assert process.returncode == 0, process.stderr
    return process.stdout


def admit_ticket(client, device_code, ticket_code):
    pairing = client.post("/pair", json={"code": device_code, "label": "North 1"}).json()
    headers = {"Authorization": f"Bearer {pairing['token']}"}
    bundle = client.get(f"/events/{pairing['event']['id']}/bundle", headers=headers).json()
    [ticket_id] = [ticket["id"] for ticket in bundle["tickets"] if ticket["code"] == ticket_code]
    scan = factories.build_scan(
        ticketId=ticket_id, rawCode=ticket_code, result="VALID", gateId=pairing["device"]["gateId"]
    )
    client.post("/scans/batch", json={"scans": [scan]}, headers=headers).raise_for_status()


def count_csv_rows(path):
    with path.open(encoding="utf-8-sig", newline="") as file:
        return len(list(csv.DictReader(file)))


def test_guide_leads_from_empty_database_to_exported_totals(tmp_path):
    (tmp_path / "tickets.csv").write_text(read_code_blocks("Before the event", "csv"), "utf-8")

    with create_temporary_database() as database_url:
        setup_output = run_section("Before the event", tmp_path, DATABASE_URL=database_url)
        environment = {"DATABASE_URL": database_url, "EVENT": setup_output.splitlines()[-1]}
        device_code = re.search(r"dev_\w+ +(\w{8})", setup_output)[1]
        with start_server(DATABASE_URL=database_url) as server:
            admit_ticket(server.client, device_code, "HL-0001")
        run_section("During the event", tmp_path, **environment)
        closing_output = run_section("After the event", tmp_path, **environment)

    assert "1 of 3 checked in" in closing_output
    assert count_csv_rows(tmp_path / "attendance.csv") == 5
    assert count_csv_rows(tmp_path / "scans.csv") == 1
