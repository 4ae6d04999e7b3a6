"""Reads ticket codes, and detects codes that a spreadsheet has altered."""

import re
from collections.abc import Iterable

from gateline.core.errors import InvalidInputError
from gateline.core.limits import MAX_CODE_LENGTH
from gateline.imports.parsing.text import CONTROL_CHARACTERS, quote_value

SPREADSHEET_PRECISION_DIGITS = 15
# Random digits end in this many zeros once in a million lists.
MIN_ZEROED_DIGIT_COUNT = 6

# Text copied from a web page or a chat can carry zero-width and directional characters.
INVISIBLE_CHARACTERS = re.compile("[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
# Both forms mark a cell as text for a spreadsheet: '004512 and ="004512".
TEXT_MARKER = re.compile(r"""'(?P<prefixed>[=+\-@\d].*)|="(?P<quoted>[^"]*)\"""")
ALPHANUMERIC_CHARACTER = re.compile(r"[^\W_]")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?[Ee]\+\d+")
REFORMATTED_VALUE = re.compile(
    r"""
    \d+[.,]00?                                  # decimal places
    | [1-9]\d{0,2}([,.'\xa0\u202f]\d{3})+       # thousands separators
    | \d{4}-\d\d-\d\d\ 00:00:00                 # a date cell
    | \#(N/A|REF!|VALUE!|NAME\?|NUM!|DIV/0!|NULL!|\#+)
    """,
    re.VERBOSE,
)
EXPORT_ADVICE = (
    "Export the list again from the shop, and import that file without saving it in a spreadsheet."
)


def parse_code(cell: str, row_number: int) -> str:
    code = INVISIBLE_CHARACTERS.sub("", cell).strip()
    if marked := TEXT_MARKER.fullmatch(code):
        code = (marked["prefixed"] or marked["quoted"]).strip()
    elif SCIENTIFIC_NOTATION.fullmatch(code):
        raise _create_rounding_error(code, row_number)
    elif REFORMATTED_VALUE.fullmatch(code):
        raise InvalidInputError(
            "altered_codes",
            f"Row {row_number} has the code {quote_value(code)}: a spreadsheet reformatted it. "
            f"{EXPORT_ADVICE} If the code is right, put an apostrophe before it.",
        )

    if not ALPHANUMERIC_CHARACTER.search(code):
        problem = "has no ticket code. Fill it in or delete the row"
    elif len(code) > MAX_CODE_LENGTH:
        problem = f"has a code longer than {MAX_CODE_LENGTH} characters, which devices cannot match"
    elif CONTROL_CHARACTERS.search(code):
        problem = "has a line break or another control character in its code"
    else:
        return code
    raise InvalidInputError("invalid_row", f"Row {row_number} {problem}.")


def check_precision(codes_with_row_numbers: Iterable[tuple[str, int]]) -> None:
    """Refuse a list in which every long numeric code has only zeros after its 15th digit."""
    long_codes = [
        (code, row_number)
        for code, row_number in codes_with_row_numbers
        if len(code) > SPREADSHEET_PRECISION_DIGITS and code.isdigit()
    ]
    excess_digits = "".join(code[SPREADSHEET_PRECISION_DIGITS:] for code, _ in long_codes)
    if len(excess_digits) >= MIN_ZEROED_DIGIT_COUNT and not excess_digits.strip("0"):
        raise _create_rounding_error(*long_codes[0])


def _create_rounding_error(code: str, row_number: int) -> InvalidInputError:
    return InvalidInputError(
        "altered_codes",
        f"Row {row_number} has the code {quote_value(code)}: a spreadsheet rounded the codes, "
        f"and their last digits are lost. {EXPORT_ADVICE}",
    )
