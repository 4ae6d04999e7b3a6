"""Error logging that keeps ticket codes, holder names, PINs and tokens out of the log."""

import logging
import traceback

import psycopg

logger = logging.getLogger("gateline")


def log_error(context: str, error: BaseException) -> None:
    """Log the type and stack of `error` and of its causes.

    Exception messages are omitted, because PostgreSQL and Pydantic quote row values in them.
    Only a connection failure keeps its message, which names the host and the cause.
    """
    logger.error("%s\n%s", context, _describe_error(error))


def _describe_error(error: BaseException) -> str:
    description = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.OperationalError) and error.sqlstate is None:
        description += f": {error}"
    elif isinstance(error, psycopg.Error):
        description += f" (SQLSTATE {error.sqlstate}, constraint {error.diag.constraint_name})"
    description += "\n" + "".join(traceback.format_tb(error.__traceback__))

    causes = list(error.exceptions) if isinstance(error, BaseExceptionGroup) else []
    if error.__cause__:
        causes.append(error.__cause__)
    return description + "".join(f"Caused by {_describe_error(cause)}" for cause in causes)
