"""Recognizes the columns of a header row."""

from dataclasses import dataclass

from gateline.imports.parsing.table import Row
from gateline.imports.parsing.text import normalize_header
from gateline.imports.schemas import ImportOptions

# Each list is in order of preference. A bare "ID" is absent on purpose: in several shops it
# differs from the barcode.
CODE_HEADERS = [
    *("Secret", "Ticket secret", "Barcode #", "Barcode", "Ticket barcode", "Public ID"),
    *("QR code", "Ticket code", "Code"),
]
FULL_NAME_HEADERS = ["Holder name", "Attendee name", "Guest name", "Ticket holder", "Full name"]
FIRST_NAME_HEADERS = ["Attendee first name", "First name", "Given name", "Forename"]
LAST_NAME_HEADERS = ["Attendee last name", "Last name", "Family name", "Surname"]
GENERIC_NAME_HEADERS = ["Name", "Holder", "Attendee", "Guest"]
TYPE_HEADERS = [
    *("Ticket type", "Ticket type name", "Ticket class", "Ticket tier", "Ticket name"),
    *("Product name", "Product", "Type", "Ticket category", "Category", "Tier"),
]
# All of these are read, because an active attendee can belong to a refunded order.
STATUS_HEADERS = [
    *("Attendee status", "Ticket status", "Status"),
    *("Order status", "Payment status", "Void status"),
]
VOID_FLAG_HEADERS = ["Blocked", "Canceled", "Cancelled", "Refunded", "Void", "Voided"]
PAID_FLAG_HEADERS = ["Paid"]


@dataclass(frozen=True)
class Columns:
    """The 0-based column indexes of each field. A field that the file lacks has none."""

    code: list[int]
    name: list[int]
    ticket_type: list[int]
    status: list[int]
    void_flags: list[int]
    paid_flag: list[int]

    @property
    def indexes(self) -> list[int]:
        return self.code + self.name + self.ticket_type + self.status_indexes

    @property
    def status_indexes(self) -> list[int]:
        return self.status + self.void_flags + self.paid_flag


def match_columns(row: Row, options: ImportOptions) -> Columns:
    keys = [normalize_header(cell) for cell in row]
    return Columns(
        code=_find_first(keys, _get_candidates(options.code_column, CODE_HEADERS)),
        name=_find_all(keys, options.name_columns) if options.name_columns else _find_name(keys),
        ticket_type=_find_first(keys, _get_candidates(options.type_column, TYPE_HEADERS)),
        status=_find_all(keys, _get_candidates(options.status_column, STATUS_HEADERS)),
        void_flags=_find_all(keys, VOID_FLAG_HEADERS),
        paid_flag=_find_all(keys, PAID_FLAG_HEADERS),
    )


def _get_candidates(explicit_header: str | None, known_headers: list[str]) -> list[str]:
    return [explicit_header] if explicit_header else known_headers


def _find_all(keys: list[str], headers: list[str]) -> list[int]:
    return [keys.index(key) for key in map(normalize_header, headers) if key in keys]


def _find_first(keys: list[str], headers: list[str]) -> list[int]:
    return _find_all(keys, headers)[:1]


def _find_name(keys: list[str]) -> list[int]:
    if full_name := _find_first(keys, FULL_NAME_HEADERS):
        return full_name
    first_name = _find_first(keys, FIRST_NAME_HEADERS)
    last_name = _find_first(keys, LAST_NAME_HEADERS)
    # Beside only one name part, as in "Name, Surname", the generic column is the other part.
    generic_name = _find_first(keys, GENERIC_NAME_HEADERS)
    if first_name:
        return first_name + (last_name or generic_name)
    return generic_name + last_name
