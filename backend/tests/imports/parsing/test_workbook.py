import zipfile
from datetime import date

import pytest

from gateline.core.errors import ServiceError
from gateline.imports import limits
from tests.imports.ticket_files import build_workbook, read_tickets, save_workbook, write_workbook

ROWS = [["Code", "Type"], ["A1", "Floor"], ["B2", "Floor"]]
TICKETS = [("A1", None, "Floor", None), ("B2", None, "Floor", None)]
SHEET_ENTRY = "xl/worksheets/sheet1.xml"


def edit_sheet_xml(path, old, new):
    with zipfile.ZipFile(path) as archive:
        entries = {name: archive.read(name) for name in archive.namelist()}
    assert old in entries[SHEET_ENTRY]
    entries[SHEET_ENTRY] = entries[SHEET_ENTRY].replace(old, new)
    with zipfile.ZipFile(path, "w") as archive:
        for name, content in entries.items():
            archive.writestr(name, content)


def test_finds_offset_table_on_later_sheet(tmp_path):
    offset_rows = [[], *([None, *row] for row in ROWS)]
    path = write_workbook(tmp_path, Notes=[["Doors open at 19:00"]], Guests=offset_rows)

    assert read_tickets(path) == TICKETS


def test_recognizes_workbook_with_csv_extension(tmp_path):
    path = write_workbook(tmp_path, Guests=ROWS).rename(tmp_path / "tickets.csv")

    assert read_tickets(path) == TICKETS


def test_refuses_several_ticket_sheets(tmp_path):
    path = write_workbook(tmp_path, Friday=ROWS, Saturday=ROWS)

    with pytest.raises(ServiceError, match=r'"Friday", "Saturday". Choose one with --worksheet'):
        read_tickets(path)


def test_reads_chosen_sheet(tmp_path):
    path = write_workbook(tmp_path, Friday=[["Code", "Type"], ["F1", "Floor"]], Saturday=ROWS)

    assert read_tickets(path, worksheet="Saturday") == TICKETS


def test_refuses_unknown_sheet(tmp_path):
    with pytest.raises(ServiceError, match='Sheets found: "Friday"'):
        read_tickets(write_workbook(tmp_path, Friday=ROWS), worksheet="Sunday")


@pytest.mark.parametrize(
    ("value", "number_format", "expected_code"),
    [
        (781, "General", "781"),
        (781, "000000", "000781"),
        (4006381333931, "0", "4006381333931"),
        (12, '"T-"0000', "T-0012"),
        (1234567, r"000\-000", "1234-567"),
        (7300, "#,##0", "7300"),
    ],
)
def test_reads_numeric_code_as_displayed(tmp_path, value, number_format, expected_code):
    workbook = build_workbook(Guests=[["Code"], [value]])
    workbook["Guests"]["A2"].number_format = number_format

    assert read_tickets(save_workbook(tmp_path, workbook))[0][0] == expected_code


@pytest.mark.parametrize(
    ("value", "expected_message"),
    [(1234567890123456, "rounded"), (date(2027, 3, 1), "reformatted"), ("#REF!", "reformatted")],
)
def test_refuses_code_cell_altered_by_spreadsheet(tmp_path, value, expected_message):
    with pytest.raises(ServiceError, match=f"Row 2 .* {expected_message}"):
        read_tickets(write_workbook(tmp_path, Guests=[["Code"], [value]]))


def test_reads_rows_outside_declared_range(tmp_path):
    path = write_workbook(tmp_path, Guests=ROWS)
    edit_sheet_xml(path, b'ref="A1:B3"', b'ref="A1:A2"')

    assert read_tickets(path) == TICKETS


def test_refuses_malformed_sheet(tmp_path):
    path = write_workbook(tmp_path, Guests=ROWS)
    edit_sheet_xml(path, b"</sheetData>", b"")

    with pytest.raises(ServiceError, match="damaged"):
        read_tickets(path)


def test_refuses_declared_range_over_row_limit(tmp_path):
    path = write_workbook(tmp_path, Guests=ROWS)
    edit_sheet_xml(path, b'ref="A1:B3"', b'ref="A1:B1000002"')

    with pytest.raises(ServiceError, match="more than 1,000,000 rows"):
        read_tickets(path)


def test_refuses_undeclared_rows_over_row_limit(tmp_path, monkeypatch):
    monkeypatch.setattr(limits, "MAX_ROW_COUNT", 1)
    path = write_workbook(tmp_path, Guests=ROWS)
    edit_sheet_xml(path, b'ref="A1:B3"', b'ref="A1:A1"')

    with pytest.raises(ServiceError, match="more than 1 rows"):
        read_tickets(path)


def test_refuses_workbook_over_unpacked_size_limit(tmp_path, monkeypatch):
    path = write_workbook(tmp_path, Guests=ROWS)
    monkeypatch.setattr(limits, "MAX_UPLOAD_BYTES", path.stat().st_size)

    with pytest.raises(ServiceError, match="The unpacked workbook is larger"):
        read_tickets(path)
