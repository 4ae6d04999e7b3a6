import pytest

from gateline.tickets.search import search_tickets
from tests import factories


@pytest.mark.parametrize("text", ["joao", "JOÃO", "silva joão", "order-7"])
def test_search_ignores_case_accents_and_word_order(session, event, ticket_type, text):
    factories.create_ticket(session, ticket_type, code="ORDER-7", holder_name="João da Silva")
    factories.create_ticket(session, ticket_type, code="ORDER-8", holder_name="Ana Silva")

    tickets = search_tickets(session, event.id, text, limit=10)

    assert [ticket.code for ticket in tickets] == ["ORDER-7"]
