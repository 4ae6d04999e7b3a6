"""Connections and transactions. Service functions take a session and never commit it."""

from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated, Any, Concatenate, ParamSpec, TypeVar, cast

import psycopg
from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from psycopg.rows import DictRow, dict_row
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

from gateline.core.settings import get_settings

POOL_SIZE = 10
POOL_OVERFLOW = 5
POOL_TIMEOUT_SECONDS = 10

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
def begin_session() -> Iterator[Session]:
    """Open a session that commits on exit, or rolls back on an exception."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


def open_cursor(session: Session) -> psycopg.Cursor[DictRow]:
    """Open a driver cursor in the session's transaction, for statements over many rows."""
    session.flush()
    # SQLAlchemy types the driver connection as Any; the engine's driver is always psycopg.
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    return connection.cursor(row_factory=dict_row)


async def run_in_transaction(
    function: Callable[Concatenate[Session, Params], ResultT],
    *args: Params.args,
    **kwargs: Params.kwargs,
) -> ResultT:
    """Call a service function from async code, in a worker thread and its own transaction."""

    def run_function() -> ResultT:
        with begin_session() as session:
            return function(session, *args, **kwargs)

    return await run_in_threadpool(run_function)


async def provide_session(request: Request) -> AsyncIterator[Session]:
    # Requests queue on the semaphore, not on the pool. Otherwise a burst fills the thread pool
    # with requests that await a connection, and those that hold one cannot get a thread.
    async with (
        request.app.state.session_semaphore,
        contextmanager_in_threadpool(begin_session()) as session,
    ):
        yield session


# The "function" scope commits before the response is sent.
SessionDep = Annotated[Session, Depends(provide_session, scope="function")]
