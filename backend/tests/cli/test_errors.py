import os
import subprocess
import sysconfig
from pathlib import Path

from typer.testing import CliRunner

from gateline.cli.main import app
from tests import factories
from tests.databases import build_database_url, create_temporary_database

EXECUTABLE_PATH = Path(sysconfig.get_path("scripts"), "gateline")


def get_process_error(working_directory, **environment):
    """Run `gateline events list` in a process of its own, and return its one line of stderr."""
    process = subprocess.run(
        [EXECUTABLE_PATH, "events", "list"],
        cwd=working_directory,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )
    assert process.returncode == 1
    [message] = process.stderr.splitlines()
    return message


def test_missing_setting_is_named(tmp_path):
    assert "SECRET_KEY: Field required" in get_process_error(tmp_path, SECRET_KEY="")


def test_missing_database_is_reported(tmp_path):
    database_url = build_database_url("gateline_test_missing")

    assert "DATABASE_URL" in get_process_error(tmp_path, DATABASE_URL=database_url)


def test_unmigrated_database_suggests_migrate(tmp_path):
    with create_temporary_database() as database_url:
        assert "Run `gateline migrate`" in get_process_error(tmp_path, DATABASE_URL=database_url)


def test_unknown_event_is_reported(run_command):
    result = run_command("gates", "list", "evt_mistyped", exit_code=1)

    assert result.stderr == "Error: No event has the id 'evt_mistyped'.\n"


def test_unwritable_sheet_is_reported(run_command, event, ticket_type):
    options = ["--type", "General", "--count", "1", "--sheet", "missing/sheet.html"]

    result = run_command("tickets", "issue", event.id, *options, exit_code=1)

    assert result.stderr == "Error: missing/sheet.html: No such file or directory.\n"


def test_stored_text_is_not_read_as_markup_or_terminal_escape(session, run_command):
    factories.create_event(session, name="[/bold] :tada: \x1b[2J")

    assert "[/bold] :tada: \ufffd[2J" in run_command("events", "list").stdout


def test_error_message_is_not_read_as_markup_or_terminal_escape(run_command, event):
    result = run_command("gates", "delete", event.id, "[/bold]\x1b[2J", exit_code=1)

    assert '"[/bold]\ufffd[2J"' in result.stderr


def test_text_outside_output_encoding_is_escaped(session):
    factories.create_event(session, name="Fête")

    assert r"F\xeate" in CliRunner(charset="ascii").invoke(app, ["events", "list"]).stdout
