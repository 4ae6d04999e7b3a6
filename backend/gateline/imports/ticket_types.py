"""Matches the type names in a list to the event's ticket types, creating the missing ones."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlmodel import Session, select

from gateline.core.errors import InvalidInputError
from gateline.core.limits import MAX_NAME_LENGTH
from gateline.events.colours import get_default_colour
from gateline.events.models import Event, TicketType
from gateline.events.schemas import TicketTypeCreate
from gateline.events.service import create_ticket_type, list_ticket_types
from gateline.imports.parsing.text import normalize_keyword, normalize_text
from gateline.imports.parsing.ticket_list import ListedTicket, TicketList
from gateline.imports.schemas import ImportOptions
from gateline.tickets.models import Ticket

# More new types than this indicate that the wrong column was read.
MAX_NEW_TYPE_COUNT = 200


class ResolvedTypes(NamedTuple):
    # The key None stands for the rows that name no type.
    by_listed_name: dict[str | None, TicketType]
    created_names: list[str]


def resolve_ticket_types(
    session: Session, event: Event, tickets: Iterable[ListedTicket], default_name: str | None
) -> ResolvedTypes:
    existing_types = list_ticket_types(session, event.id)
    types_by_exact_name = {ticket_type.name: ticket_type for ticket_type in existing_types}
    types_by_key = {normalize_keyword(name): record for name, record in types_by_exact_name.items()}
    resolved = ResolvedTypes(by_listed_name={}, created_names=[])

    for ticket in tickets:
        if ticket.type_name in resolved.by_listed_name:
            continue
        name = _validate_name(ticket.type_name or default_name, ticket.row_number)
        key = normalize_keyword(name)
        if key not in types_by_key:
            _check_new_type_count(len(resolved.created_names) + 1)
            request = TicketTypeCreate(name=name, colour=get_default_colour(len(types_by_key)))
            types_by_key[key] = create_ticket_type(session, event, request)
            resolved.created_names.append(name)
        resolved.by_listed_name[ticket.type_name] = types_by_exact_name.get(name, types_by_key[key])
    return resolved


def get_default_type_name(
    session: Session, event: Event, ticket_list: TicketList, options: ImportOptions
) -> str | None:
    """Return the type of new tickets whose rows name none."""
    if options.default_type:
        return normalize_text(options.default_type)
    existing_types = list_ticket_types(session, event.id)
    if not ticket_list.columns.ticket_type and len(existing_types) == 1:
        return existing_types[0].name
    return None


def get_retained_type_ids(
    session: Session, event: Event, ticket_list: TicketList
) -> dict[str, str]:
    """Return the type id, by code, of each stored ticket whose row names no type."""
    codes = {ticket.code for ticket in ticket_list.tickets if ticket.type_name is None}
    if not codes:
        return {}
    statement = select(Ticket.code, Ticket.ticket_type_id).where(Ticket.event_id == event.id)
    return {code: type_id for code, type_id in session.exec(statement) if code in codes}


def _validate_name(name: str | None, row_number: int) -> str:
    if not name:
        raise InvalidInputError(
            "missing_ticket_type",
            f"Row {row_number} is a new ticket without a type. Name the column of types with "
            "--type-column, or a type for such rows with --default-type "
            "(typeColumn or defaultType in the API).",
        )
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidInputError(
            "invalid_row",
            f"Row {row_number} has a ticket type longer than {MAX_NAME_LENGTH} characters.",
        )
    return name


def _check_new_type_count(new_type_count: int) -> None:
    if new_type_count > MAX_NEW_TYPE_COUNT:
        raise InvalidInputError(
            "too_many_ticket_types",
            f"The list would create more than {MAX_NEW_TYPE_COUNT} ticket types. "
            "Name the column of types with --type-column (typeColumn in the API).",
        )
