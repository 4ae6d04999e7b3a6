from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from gateline.core.database import begin_session
from gateline.core.errors import ServiceError
from gateline.events.service import get_event, list_ticket_types
from gateline.imports.parsing.ticket_list import read_ticket_list
from gateline.imports.schemas import ImportOptions
from gateline.imports.service import import_ticket_list
from gateline.tickets.models import Ticket
from gateline.tickets.service import issue_tickets
from tests import factories
from tests.imports.ticket_files import write_text_file

HEADER = "code,name,type,status\n"


def get_tickets(session):
    return {ticket.code: ticket for ticket in session.exec(select(Ticket))}


def get_counts(result):
    return result.added, result.changed, result.voided, result.unchanged


def test_import_stores_tickets(session, import_text, ticket_type):
    import_text(HEADER + "000781,Edda Holm,General,void\n")

    ticket = get_tickets(session)["000781"]
    assert (ticket.holder_name, ticket.status) == ("Edda Holm", "void")
    assert ticket.ticket_type_id == ticket_type.id


def test_import_counts_added_changed_voided_and_unchanged(import_text):
    import_text(HEADER + "A,Edda,Floor,valid\nB,Nils,Floor,valid\nC,Piet,Floor,valid\n")

    result = import_text(
        HEADER + "A,Edda,Floor,valid\nB,Lou,Floor,valid\nC,Piet,Floor,refunded\nD,Kai,Floor,valid\n"
    )

    assert get_counts(result) == (1, 1, 1, 1)


def test_reimport_does_not_touch_unchanged_ticket(session, import_text, ticket_type):
    ticket = factories.create_ticket(session, ticket_type, code="A", holder_name="Edda")
    expected_updated_at = ticket.updated_at

    import_text(HEADER + "A,Edda,General,valid\nB,Nils,General,valid\n")

    assert ticket.updated_at == expected_updated_at


def test_reimport_keeps_admission_of_changed_ticket(session, import_text, ticket, device):
    factories.create_scans(session, device, factories.build_scan(ticket))

    import_text(HEADER + f"{ticket.code},Edda,Lounge,valid\n")

    assert (ticket.holder_name, ticket.first_scan_device_id) == ("Edda", device.id)


def test_file_without_name_and_status_keeps_stored_values(session, import_text, ticket_type):
    ticket = factories.create_ticket(session, ticket_type, holder_name="Edda", status="void")

    import_text(f"code,type\n{ticket.code},General\n")

    assert (ticket.holder_name, ticket.status) == ("Edda", "void")


def test_empty_name_cell_clears_holder_name(import_text, ticket):
    import_text(HEADER + f"{ticket.code},,General,valid\n")

    assert ticket.holder_name is None


@pytest.mark.parametrize(("void_missing", "expected_status"), [(False, "valid"), (True, "void")])
def test_missing_ticket_is_voided_only_on_request(
    import_text, ticket, void_missing, expected_status
):
    import_text(HEADER + "A,Edda,General,valid\n", void_missing=void_missing)

    assert ticket.status == expected_status


def test_void_missing_keeps_issued_ticket(session, event, import_text, ticket_type):
    [issued] = issue_tickets(session, event, ticket_type.id, ["Luz"])

    import_text(HEADER + "A,Edda,General,valid\n", void_missing=True)

    assert get_tickets(session)[issued.code].status == "valid"


def test_void_missing_applies_row_of_issued_ticket(session, event, import_text, ticket_type):
    [issued] = issue_tickets(session, event, ticket_type.id, ["Luz"])

    import_text(HEADER + f"{issued.code},Luz,General,void\n", void_missing=True)

    assert get_tickets(session)[issued.code].status == "void"


def test_dry_run_reports_counts_and_saves_nothing(session, event, import_text, ticket):
    result = import_text(HEADER + "A,Edda,Lounge,valid\n", dry_run=True, void_missing=True)

    assert (get_counts(result), result.created_ticket_types) == ((1, 0, 1, 0), ["Lounge"])
    assert [stored.status for stored in get_tickets(session).values()] == ["valid"]
    assert len(list_ticket_types(session, event.id)) == 1


def test_refused_import_saves_nothing(session, event, import_text):
    with pytest.raises(ServiceError, match="Row 3 is a new ticket without a type"):
        import_text(HEADER + "A,Edda,Floor,valid\nB,Nils,,valid\n")

    assert get_tickets(session) == {}
    assert list_ticket_types(session, event.id) == []


def test_concurrent_imports_add_each_ticket_once(event, tmp_path):
    event_id = event.id
    options = ImportOptions()
    ticket_list = read_ticket_list(write_text_file(tmp_path, "code,type\nA,Floor\n"), options)

    def run_import(_):
        with begin_session() as session:
            return import_ticket_list(session, get_event(session, event_id), ticket_list, options)

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(run_import, range(4)))

    assert sorted(result.added for result in results) == [0, 0, 0, 1]
