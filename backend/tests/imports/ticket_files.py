"""Writes ticket lists for tests."""

from openpyxl import Workbook

from gateline.imports.parsing.ticket_list import read_ticket_list
from gateline.imports.schemas import ImportOptions


def write_text_file(directory, text, encoding="utf-8"):
    path = directory / "tickets.csv"
    path.write_bytes(text.encode(encoding))
    return path


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(directory, workbook):
    path = directory / "tickets.xlsx"
    workbook.save(path)
    return path


def write_workbook(directory, **rows_by_sheet_name):
    return save_workbook(directory, build_workbook(**rows_by_sheet_name))


def read_tickets(path, **options):
    """Return each ticket as (code, holder_name, type_name, status)."""
    ticket_list = read_ticket_list(path, ImportOptions(**options))
    return [ticket[1:] for ticket in ticket_list.tickets]
