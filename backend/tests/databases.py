import os
import uuid
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

from tests.servers import wait_until

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/gateline"
# Excludes autovacuum workers, which only a superuser may terminate.
OWN_CONNECTIONS = "FROM pg_stat_activity WHERE usename = current_user"
OTHER_CONNECTIONS = (
    f"{OWN_CONNECTIONS} AND datname = current_database() AND pid <> pg_backend_pid()"
)

# Read at import, before the fixtures point DATABASE_URL at the run's own database.
CLUSTER_URL = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def build_database_url(database_name):
    url = CLUSTER_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def execute_on_cluster(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database(options="ENCODING UTF8"):
    """Yield the URL of a new, empty database, and drop the database afterwards."""
    database_name = f"gateline_test_{uuid.uuid4().hex}"
    execute_on_cluster(f"CREATE DATABASE {database_name} TEMPLATE template0 {options}")
    try:
        yield build_database_url(database_name)
    finally:
        # DROP DATABASE WITH (FORCE) requires a superuser while autovacuum is running.
        execute_on_cluster(
            f"SELECT pg_terminate_backend(pid) {OWN_CONNECTIONS} AND datname = '{database_name}'"
        )
        execute_on_cluster(f"DROP DATABASE {database_name}")


def insert_ticket(connection, ticket_type, code):
    """Insert a ticket with SQL, as an external dashboard does."""
    connection.execute(
        "INSERT INTO ticket (event_id, ticket_type_id, code) VALUES (%s, %s, %s)",
        [ticket_type.event_id, ticket_type.id, code],
    )


def count_connections(database_url, condition):
    """Count the other connections whose pg_stat_activity row meets the SQL `condition`."""
    with psycopg.connect(database_url) as connection:
        return connection.execute(f"SELECT {OTHER_CONNECTIONS} AND {condition}").rowcount


def count_blocked_queries(database_url):
    return count_connections(database_url, "wait_event_type = 'Lock'")


def wait_for_blocked_query(database_url):
    wait_until(lambda: count_blocked_queries(database_url) > 0)
