import pytest
from sqlmodel import select

from gateline.core.errors import ServiceError
from gateline.events.models import TicketType
from gateline.tickets.models import Ticket

TWO_TYPE_LIST = "code,type\nA,Floor\nB,Lounge\n"


def get_type_names(session):
    statement = select(Ticket.code, TicketType.name).where(Ticket.ticket_type_id == TicketType.id)
    return dict(session.exec(statement).all())


def test_type_names_match_ignoring_case(import_text, ticket_type):
    result = import_text("code,type\nA,GENERAL\nB,Circle\nC,circle\n")

    assert result.created_ticket_types == ["Circle"]


def test_file_without_type_column_uses_sole_type(session, import_text, ticket_type):
    import_text("code\nA\n")

    assert get_type_names(session) == {"A": "General"}


def test_new_ticket_without_type_is_refused_with_several_types(import_text):
    import_text(TWO_TYPE_LIST)

    with pytest.raises(ServiceError, match=r"Row 3 .* --default-type"):
        import_text("code\nA\nC\n")


@pytest.mark.parametrize("text", ["code\nA\nB\n", "code,type\nA,Floor\nB,\n"])
def test_row_without_type_keeps_stored_type(session, import_text, text):
    import_text(TWO_TYPE_LIST)

    import_text(text)

    assert get_type_names(session) == {"A": "Floor", "B": "Lounge"}


def test_default_type_applies_only_to_new_tickets(session, import_text):
    import_text(TWO_TYPE_LIST)

    import_text("code\nB\nC\n", default_type="Guest")

    assert get_type_names(session) == {"A": "Floor", "B": "Lounge", "C": "Guest"}


def test_stated_type_overrides_default_type(session, import_text):
    import_text("code,type\nA,Floor\nB,\n", default_type="Guest")

    assert get_type_names(session) == {"A": "Floor", "B": "Guest"}


def test_import_refuses_implausible_number_of_new_types(import_text):
    rows = "".join(f"A{index},Seat {index}\n" for index in range(201))

    with pytest.raises(ServiceError, match="more than 200 ticket types"):
        import_text("code,type\n" + rows)
