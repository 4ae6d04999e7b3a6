import pytest

from gateline.imports.parsing.ticket_list import read_ticket_list
from gateline.imports.schemas import ImportOptions
from gateline.imports.service import import_ticket_list
from gateline.tickets.service import void_tickets
from tests.imports.ticket_files import write_text_file, write_workbook


@pytest.fixture
def get_warnings(session, event, gate):
    def import_file(path, **option_values):
        options = ImportOptions(**option_values)
        return import_ticket_list(session, event, read_ticket_list(path, options), options).warnings

    return import_file


@pytest.fixture
def workbook_path(tmp_path):
    return write_workbook(
        tmp_path,
        Friday=[["Code", "Status"], ["A1", "valid"]],
        Saturday=[["Ticket no."], ["B2"]],
        Empty=[],
    )


def test_import_warns_of_type_that_no_gate_admits(import_text, gate):
    result = import_text("code,type,status\nA,General,valid\nB,Lounge,valid\n")

    assert result.warnings == ['No gate admits "Lounge". Its holders are refused until one does.']


def test_import_warns_of_missing_status_column(import_text, gate):
    result = import_text("code,Zustand\nA,storniert\n")

    assert result.warnings == ["No status column was recognized, so every new ticket is valid."]


def test_import_warns_of_void_ticket_that_becomes_valid(import_text, gate):
    import_text("code,status\nA,void\n")

    result = import_text("code,status\nA,valid\n")

    assert result.warnings == [
        "Void tickets that the file makes valid again: 1. The first is in row 2."
    ]


def test_import_warns_of_ticket_that_stays_void(import_text, session, event, gate):
    import_text("code,status\nA,valid\n")
    void_tickets(session, event, ["A"])

    result = import_text("code,status\nA,valid\n")

    assert result.unchanged == 1
    assert result.warnings == [
        "Tickets that are valid in the file, but were voided here and stay void: 1. "
        "The first is in row 2."
    ]


def test_import_restores_ticket_that_was_voided_as_missing(import_text, gate):
    import_text("code,status\nA,valid\nB,valid\n")
    import_text("code,status\nB,valid\n", void_missing=True)

    result = import_text("code,status\nA,valid\nB,valid\n")

    assert result.changed == 1


def test_import_warns_of_skipped_sheet_with_content(get_warnings, workbook_path):
    assert get_warnings(workbook_path) == [
        'Sheets skipped, with no recognized code column: "Saturday".'
    ]


def test_chosen_worksheet_gives_no_warning(get_warnings, workbook_path):
    assert get_warnings(workbook_path, worksheet="Friday") == []


def test_import_shows_name_decoded_as_windows_1252(get_warnings, tmp_path):
    path = write_text_file(tmp_path, "code,name,status\nA1,Renée,valid\n", "mac_roman")

    [warning] = get_warnings(path)

    assert 'Windows-1252, so row 2 has the name "RenŽe"' in warning


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_unicode_file_gives_no_warning(get_warnings, tmp_path, encoding):
    path = write_text_file(tmp_path, "code,name,status\nA1,Renée,valid\n", encoding)

    assert get_warnings(path) == []
