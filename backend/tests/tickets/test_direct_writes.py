import psycopg
import pytest

from tests import factories
from tests.databases import insert_ticket


@pytest.fixture
def connection(database_url, session):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.mark.usefixtures("ticket")
@pytest.mark.parametrize("statement", ["DELETE FROM ticket", "UPDATE ticket SET code = 'OTHER'"])
def test_database_refuses_to_delete_ticket_or_change_code(connection, statement):
    with pytest.raises(psycopg.errors.RestrictViolation):
        connection.execute(statement)


@pytest.mark.parametrize("code", ["", " PADDED", "x" * 257])
def test_database_refuses_code_that_cannot_be_scanned(connection, ticket_type, code):
    with pytest.raises(psycopg.errors.CheckViolation):
        insert_ticket(connection, ticket_type, code)


def test_database_refuses_duplicate_code(connection, ticket_type, ticket):
    with pytest.raises(psycopg.errors.UniqueViolation):
        insert_ticket(connection, ticket_type, ticket.code)


@pytest.mark.usefixtures("ticket")
def test_database_refuses_ticket_type_of_other_event(connection, session):
    other_type = factories.create_ticket_type(session, factories.create_event(session))

    with pytest.raises(psycopg.errors.ForeignKeyViolation):
        connection.execute("UPDATE ticket SET ticket_type_id = %s", [other_type.id])


def test_update_overrides_backdated_updated_at(connection, session, ticket):
    previous_updated_at = ticket.updated_at

    connection.execute("UPDATE ticket SET status = 'void', updated_at = '2001-01-01Z'")

    session.refresh(ticket)
    assert ticket.updated_at > previous_updated_at


def test_updated_at_keeps_increasing_when_clock_is_behind(connection, session, ticket_type, ticket):
    connection.execute("UPDATE ticket SET updated_at = now() + interval '1 hour'")

    later_ticket = factories.create_ticket(session, ticket_type)

    assert later_ticket.updated_at > ticket.updated_at
