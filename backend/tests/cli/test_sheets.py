import html
import re
import stat

import pytest
import segno

from gateline.devices.service import list_devices
from tests import factories

SHEET_OPTIONS = ["--sheet", "sheet.html", "--server-url", "https://gates.example.org/"]


@pytest.fixture
def sheet_path(tmp_path):
    return tmp_path / "sheet.html"


@pytest.fixture
def issue_ticket(run_command, event, ticket_type):
    return lambda holder_name, *options: run_command(
        "tickets", "issue", event.id, "--type", ticket_type.id, "--holder", holder_name, *options
    )


def read_qr_codes(path):
    sources = re.findall(r'class="qr-code" src="([^"]+)"', path.read_text("utf-8"))
    return [html.unescape(source) for source in sources]


def build_qr_code(content):
    return segno.make_qr(content, error="M").svg_data_uri(omitsize=True, light="#fff")


def test_device_sheet_encodes_pairing_link(run_command, event, sheet_path):
    code = run_command("devices", "create", event.id, *SHEET_OPTIONS).stdout.split()[-1]

    expected_link = f"gateline://pair?server=https%3A%2F%2Fgates.example.org&code={code}"
    assert read_qr_codes(sheet_path) == [build_qr_code(expected_link)]


def test_ticket_sheet_has_only_valid_issued_tickets(
    session, run_command, event, ticket_type, sheet_path
):
    issued = factories.create_ticket(session, ticket_type, code=f"{event.id}:VALID")
    factories.create_ticket(session, ticket_type, code=f"{event.id}:VOID", status="void")
    factories.create_ticket(session, ticket_type, code="FROM-A-SHOP")

    run_command("tickets", "sheet", event.id, "sheet.html")

    assert read_qr_codes(sheet_path) == [build_qr_code(issued.code)]


@pytest.mark.parametrize(
    ("holder_name", "expected_html"), [("<script>", ">&lt;script&gt;<"), ("=1+1", ">=1+1<")]
)
def test_holder_name_stays_text(issue_ticket, sheet_path, holder_name, expected_html):
    issue_ticket(holder_name, "--sheet", "sheet.html")

    assert expected_html in sheet_path.read_text("utf-8")


def test_event_and_gate_names_stay_text(session, run_command, sheet_path):
    event = factories.create_event(session, name="</title><script>")
    gate = factories.create_gate(session, event, name="<script>")

    run_command("devices", "create", event.id, "--gate", gate.id, *SHEET_OPTIONS)

    assert "<script" not in sheet_path.read_text("utf-8")


def test_sheet_loads_no_other_file(issue_ticket, sheet_path):
    issue_ticket("Edda", "--sheet", "sheet.html")

    schemes = re.findall(r"""(?:src="|href="|url\(')(\w*)""", sheet_path.read_text("utf-8"))
    assert set(schemes) == {"data"}


def test_only_owner_can_read_sheet(issue_ticket, sheet_path):
    issue_ticket("Edda", "--sheet", "sheet.html")

    assert stat.S_IMODE(sheet_path.stat().st_mode) == 0o600


def test_existing_sheet_is_kept_and_no_code_is_created(session, run_command, event, sheet_path):
    sheet_path.write_text("earlier codes")

    run_command("devices", "create", event.id, *SHEET_OPTIONS, exit_code=1)

    assert sheet_path.read_text() == "earlier codes"
    assert list_devices(session, event.id) == []
