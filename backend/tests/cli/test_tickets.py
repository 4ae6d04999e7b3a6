import json

from sqlmodel import select

from gateline.tickets.models import Ticket
from tests import factories
from tests.imports.ticket_files import write_text_file


def list_tickets(session):
    return session.exec(select(Ticket).order_by(Ticket.holder_name)).all()


def test_import_prints_counts_and_warnings(run_command, event, tmp_path):
    path = write_text_file(tmp_path, "code,type,status\nA1,Floor,valid\nB2,Floor,valid\n")

    result = run_command("tickets", "import", event.id, str(path))

    assert result.stdout.splitlines()[-1].split() == ["2", "0", "0", "0"]
    assert 'Warning: No gate admits "Floor"' in result.stderr


def test_import_applies_mapping_options(session, run_command, event, tmp_path):
    path = write_text_file(tmp_path, "Nr;A;B;Art;Zustand\nK1;Edda;Holm;Box;ok\nK2;Nils;Vos;Box;x\n")
    options = (
        "--code-column Nr --name-column A --name-column B --type-column Art "
        "--status-column Zustand --valid-status ok --void-status x"
    )

    run_command("tickets", "import", event.id, str(path), *options.split())

    tickets = [(ticket.code, ticket.holder_name, ticket.status) for ticket in list_tickets(session)]
    assert tickets == [("K1", "Edda Holm", "valid"), ("K2", "Nils Vos", "void")]


def test_dry_run_reports_missing_ticket_as_json(run_command, event, ticket, tmp_path):
    path = write_text_file(tmp_path, "code\nA1\n")
    options = ["--dry-run", "--void-missing", "--json"]

    result = run_command("tickets", "import", event.id, str(path), *options)

    assert (json.loads(result.stdout)["voided"], ticket.status) == (1, "valid")


def test_import_prints_refusal(run_command, event, tmp_path):
    path = write_text_file(tmp_path, "code\nA1\nA1\n")

    result = run_command("tickets", "import", event.id, str(path), exit_code=1)

    assert result.stderr.startswith('Error: Rows 2 and 3 share the code "A1".')


def test_issue_creates_one_ticket_per_holder(session, run_command, event, ticket_type):
    holders = ["--holder", "Edda", "--holder", "Nils"]

    run_command("tickets", "issue", event.id, "--type", "General", *holders)

    assert [ticket.holder_name for ticket in list_tickets(session)] == ["Edda", "Nils"]


def test_issue_creates_unnamed_tickets(session, run_command, event, ticket_type):
    run_command("tickets", "issue", event.id, "--type", "General", "--count", "3")

    assert [ticket.holder_name for ticket in list_tickets(session)] == [None] * 3


def test_issue_requires_holder_or_count(run_command, event, ticket_type):
    result = run_command("tickets", "issue", event.id, "--type", "General", exit_code=1)

    assert "either --holder or --count" in result.stderr


def test_list_matches_search_as_text(session, run_command, event, ticket_type, ticket):
    factories.create_ticket(session, ticket_type, code="B2", holder_name="100% Crew")

    rows = run_command("tickets", "list", event.id, "--search", "%").stdout.splitlines()[2:]

    assert [row.split() for row in rows] == [["100%", "Crew", "B2", "General", "valid", "no"]]


def test_void_changes_ticket_status(run_command, event, ticket):
    run_command("tickets", "void", event.id, ticket.code)

    assert ticket.status == "void"


def test_restore_makes_void_ticket_valid(run_command, event, ticket):
    run_command("tickets", "void", event.id, ticket.code)

    run_command("tickets", "restore", event.id, ticket.code)

    assert ticket.status == "valid"


def test_void_with_unknown_code_changes_nothing(run_command, event, ticket):
    result = run_command("tickets", "void", event.id, ticket.code, "MISTYPED", exit_code=1)

    assert "MISTYPED" in result.stderr
    assert ticket.status == "valid"
