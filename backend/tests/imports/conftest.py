import pytest

from gateline.imports.parsing.ticket_list import read_ticket_list
from gateline.imports.schemas import ImportOptions
from gateline.imports.service import import_ticket_list
from tests.imports.ticket_files import read_tickets, write_text_file


@pytest.fixture
def read_text(tmp_path):
    return lambda text, **options: read_tickets(write_text_file(tmp_path, text), **options)


@pytest.fixture
def import_text(session, event, tmp_path):
    def run_import(text, **option_values):
        options = ImportOptions(**option_values)
        ticket_list = read_ticket_list(write_text_file(tmp_path, text), options)
        try:
            return import_ticket_list(session, event, ticket_list, options)
        finally:
            # The commit after a refusal shows that the import undid its own writes.
            session.commit()

    return run_import
