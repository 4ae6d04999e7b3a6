import pytest

from tests.imports.ticket_files import read_tickets, write_text_file


@pytest.fixture
def read_text(tmp_path):
    return lambda text, **options: read_tickets(write_text_file(tmp_path, text), **options)
