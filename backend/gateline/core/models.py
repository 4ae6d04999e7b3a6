"""Column definitions that the tables of all domains share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, Column, Enum, String, text
from sqlmodel import Field, SQLModel

from gateline.core.clock import get_current_time
from gateline.core.identifiers import ID_RANDOM_LENGTH, generate_id

# PostgreSQL's own default names, so that migrations can refer to every constraint.
SQLModel.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    "ck": "%(table_name)s_%(constraint_name)s_check",
}

# Like sqlmodel.Field, the field factories return Any, to be assignable to an annotated attribute.


def id_field(prefix: str, database_random_length: int = ID_RANDOM_LENGTH) -> Any:
    """A primary key that the database also generates, for rows that are inserted with SQL."""
    default = text(f"'{prefix}_' || left(md5(gen_random_uuid()::text), {database_random_length})")
    return Field(
        default_factory=lambda: generate_id(prefix),
        sa_column=Column(String, primary_key=True, server_default=default),
    )


def current_time_field() -> Any:
    return Field(
        default_factory=get_current_time,
        sa_column_kwargs={"server_default": text("clock_timestamp()")},
    )


def enum_column(
    enum_type: type[StrEnum], default: StrEnum | None = None, *, nullable: bool = False
) -> Column[str]:
    """A text column that stores the values of `enum_type`. Pair it with `enum_check`."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=nullable, server_default=default and default.value)


def enum_check(column_name: str, enum_type: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in enum_type)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def length_check(column_name: str, max_length: int, min_length: int = 1) -> CheckConstraint:
    return CheckConstraint(
        f"length({column_name}) BETWEEN {min_length} AND {max_length}",
        name=f"{column_name}_length",
    )
