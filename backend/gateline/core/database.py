"""Connections and transactions. Service functions take a session and never commit it."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated, Any, Concatenate, ParamSpec, TypeVar, cast

import anyio
import psycopg
from fastapi import Depends
from psycopg.rows import DictRow, dict_row
from sqlalchemy import URL, Connection, Engine, make_url
from sqlmodel import Session, create_engine

from gateline.core.settings import get_settings

POOL_SIZE = 10
POOL_OVERFLOW = 6
POOL_TIMEOUT_SECONDS = 10
# run_in_transaction, which serves paired devices, and SessionDep have separate shares of the pool,
# so neither can starve the other. The remainder serves streamed exports and inline jobs.
MAX_ASYNC_TRANSACTIONS = 8
MAX_REQUEST_SESSIONS = 5
BULK_WORK_MEMORY = "64MB"

# The keepalives detect a database host that vanished without closing the connection.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "client_encoding": "utf8",
}

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")

transaction_limiter = anyio.CapacityLimiter(MAX_ASYNC_TRANSACTIONS)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        connect_args=CONNECTION_OPTIONS,
        hide_parameters=True,
        isolation_level="READ COMMITTED",
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_use_lifo=True,
    )


@cache
def get_engine() -> Engine:
    return create_database_engine(get_settings().database_url)


@contextmanager
def begin_session(connection: Connection | None = None) -> Iterator[Session]:
    """Open a session that commits on exit, or rolls back on an exception."""
    with Session(connection or get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


def open_cursor(session: Session) -> psycopg.Cursor[DictRow]:
    """Open a driver cursor in the session's transaction, for statements over many rows."""
    session.flush()
    # SQLAlchemy types the driver connection as Any; the engine's driver is always psycopg.
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    return connection.cursor(row_factory=dict_row)


def raise_work_memory(session: Session) -> None:
    """Let this transaction sort and join all rows of a large event without temporary files."""
    open_cursor(session).execute("SELECT set_config('work_mem', %s, true)", [BULK_WORK_MEMORY])


async def run_in_transaction(
    function: Callable[Concatenate[Session, Params], ResultT],
    *args: Params.args,
    **kwargs: Params.kwargs,
) -> ResultT:
    """Call a service function from async code, in a worker thread and its own transaction."""

    def run_function() -> ResultT:
        # The session keeps this connection if `function` commits, which saves a checkout and ping.
        with get_engine().connect() as connection, begin_session(connection) as session:
            return function(session, *args, **kwargs)

    return await anyio.to_thread.run_sync(run_function, limiter=transaction_limiter)


def provide_session() -> Iterator[Session]:
    with begin_session() as session:
        yield session


# The "function" scope commits before the response is sent. Without max_concurrency, a burst fills
# the thread pool with requests that await a connection, and those that hold one get no thread.
SessionDep = Annotated[
    Session, Depends(provide_session, scope="function", max_concurrency=MAX_REQUEST_SESSIONS)
]
