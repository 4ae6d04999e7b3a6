"""Reports the errors that a user can correct, without a traceback."""

from typing import Any

import psycopg
import typer
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import DBAPIError
from typer.core import TyperGroup

from gateline.cli.output import print_message
from gateline.core.errors import ServiceError
from gateline.core.settings import ConfigurationError

# Pydantic describes these fields' errors with a regular expression.
FORMAT_HINTS = {"pin": "Use exactly 4 digits", "colour": 'Write it like "#20C7FF"'}


class ErrorReportingGroup(TyperGroup):
    # Depending on the Typer release, the context is Click's class or a private copy of it.
    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except Exception as error:
            message = describe_error(error)
            if message is None:
                raise
            print_message(f"Error: {message}", "red")
            raise typer.Exit(1) from error


def describe_error(error: BaseException | None) -> str | None:
    """Return None for an error that indicates a defect."""
    match error:
        case ServiceError():
            return error.message
        case ConfigurationError():
            return f"{error}. Set them in the environment or in a .env file."
        case ValidationError():
            return _describe_invalid_values(error)
        case DBAPIError():
            return describe_error(error.orig)
        case psycopg.errors.UndefinedTable() | psycopg.errors.UndefinedColumn():
            return "The database's tables are missing or out of date. Run `gateline migrate`."
        case psycopg.OperationalError() | psycopg.errors.InsufficientPrivilege():
            reason = str(error).partition("\n")[0]
            return f"Cannot use the database in DATABASE_URL: {reason}"
        case OSError() if error.filename:
            return f"{error.filename}: {error.strerror}."
    return None


def _describe_invalid_values(error: ValidationError) -> str:
    descriptions = []
    for problem in error.errors():
        field_name = to_snake(str(problem["loc"][0])).replace("_", " ")
        reason = problem["msg"].removeprefix("Value error, ").rstrip(".")
        descriptions.append(f"Invalid {field_name}: {FORMAT_HINTS.get(field_name, reason)}.")
    return " ".join(descriptions)
