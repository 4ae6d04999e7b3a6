from datetime import timedelta

import psycopg
import pytest

from gateline.core.clock import get_current_time
from tests import factories
from tests.databases import insert_ticket


@pytest.fixture
def connection(database_url, session):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


def get_updated_at(connection, ticket):
    statement = "SELECT updated_at FROM ticket WHERE id = %s"
    return connection.execute(statement, [ticket.id]).fetchone()[0]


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


def test_update_overrides_backdated_updated_at(connection, ticket):
    previous_updated_at = ticket.updated_at

    connection.execute("UPDATE ticket SET status = 'void', updated_at = '2001-01-01Z'")

    assert get_updated_at(connection, ticket) > previous_updated_at


@pytest.mark.usefixtures("ticket")
def test_updated_at_keeps_increasing_when_clock_is_behind(connection, session, ticket_type):
    future_time = get_current_time() + timedelta(hours=1)
    connection.execute("SET gateline.is_stamping = on")
    connection.execute("UPDATE ticket SET updated_at = %s", [future_time])

    later_ticket = factories.create_ticket(session, ticket_type)

    assert later_ticket.updated_at > future_time


@pytest.mark.usefixtures("ticket")
def test_insert_on_conflict_stamps_inserted_and_updated_tickets(connection):
    [start_time] = connection.execute("SELECT clock_timestamp()").fetchone()

    connection.execute("""
        INSERT INTO ticket (event_id, ticket_type_id, code, updated_at)
        SELECT event_id, ticket_type_id, unnest(ARRAY[code, 'NEW']), '2001-01-01Z' FROM ticket
        ON CONFLICT (event_id, code) DO UPDATE SET status = 'void'
    """)

    stamps = connection.execute("SELECT DISTINCT updated_at FROM ticket").fetchall()
    assert [stamp > start_time for [stamp] in stamps] == [True, True]


@pytest.mark.usefixtures("ticket")
def test_commit_leaves_no_ticket_write_row(connection):
    assert connection.execute("SELECT FROM ticket_write").rowcount == 0


def test_update_by_dashboard_trigger_is_stamped(connection, ticket):
    previous_updated_at = ticket.updated_at
    connection.execute("""
        CREATE TEMPORARY TABLE refund (code text);
        CREATE FUNCTION pg_temp.void_ticket() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN UPDATE ticket SET status = 'void' WHERE code = NEW.code; RETURN NULL; END
        $$;
        CREATE TRIGGER void_ticket AFTER INSERT ON refund
        FOR EACH ROW EXECUTE FUNCTION pg_temp.void_ticket()
    """)

    connection.execute("INSERT INTO refund VALUES (%s)", [ticket.code])

    assert get_updated_at(connection, ticket) > previous_updated_at


def test_every_update_is_stamped_with_immediate_constraints(connection, ticket):
    with connection.transaction():
        connection.execute("SET CONSTRAINTS ALL IMMEDIATE")
        connection.execute("UPDATE ticket SET holder_name = 'First Change'")
        first_updated_at = get_updated_at(connection, ticket)

        connection.execute("UPDATE ticket SET holder_name = 'Second Change'")

    assert get_updated_at(connection, ticket) > first_updated_at


def test_update_is_stamped_again_after_rollback_to_savepoint(connection, ticket):
    previous_updated_at = ticket.updated_at

    with connection.transaction():
        connection.execute("UPDATE ticket SET status = 'void'")
        with connection.transaction(force_rollback=True):
            connection.execute("SET CONSTRAINTS ALL IMMEDIATE")

    assert get_updated_at(connection, ticket) > previous_updated_at
