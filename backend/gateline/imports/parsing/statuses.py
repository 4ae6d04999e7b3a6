"""Translates a shop's status words into valid or void."""

from functools import lru_cache

from gateline.core.errors import InvalidInputError
from gateline.imports.parsing.columns import Columns
from gateline.imports.parsing.table import Row
from gateline.imports.parsing.text import normalize_keyword, quote_value, quote_values
from gateline.imports.schemas import ImportOptions
from gateline.tickets.models import TicketStatus

VALID_WORDS = ["valid", "paid", "attending", "checked in", "active"]
VOID_WORDS = [
    *("void", "voided", "canceled", "cancelled", "expired", "blocked"),
    *("not attending", "refunded"),
]
TRUE_WORDS = {"yes", "true", "1"}
FALSE_WORDS = {"no", "false", "0"}

# A list has few distinct status words, and each one occurs in many rows.
_normalize_word = lru_cache(maxsize=256)(normalize_keyword)


class StatusParser:
    """Collects unknown words across rows, so that one refusal can name all of them."""

    def __init__(self, columns: Columns, options: ImportOptions) -> None:
        valid_words = set(map(normalize_keyword, options.valid_statuses))
        void_words = set(map(normalize_keyword, options.void_statuses))
        if contradictory_words := sorted(valid_words & void_words):
            raise InvalidInputError(
                "contradictory_status",
                f"{quote_values(contradictory_words)} cannot mean both valid and void.",
            )
        self._columns = columns
        self._statuses_by_word = {
            **dict.fromkeys(VALID_WORDS, TicketStatus.VALID),
            **dict.fromkeys(VOID_WORDS, TicketStatus.VOID),
            **dict.fromkeys(valid_words, TicketStatus.VALID),
            **dict.fromkeys(void_words, TicketStatus.VOID),
        }
        self._row_numbers_by_unknown_word: dict[str, int] = {}

    def parse_status(self, row: Row, row_number: int) -> TicketStatus | None:
        """Return None if the row states no status. Void in any status column takes precedence."""
        words = self._get_words(row)
        if any(self._statuses_by_word.get(word) is TicketStatus.VOID for word in words):
            return TicketStatus.VOID
        for word in words:
            if word not in self._statuses_by_word:
                self._row_numbers_by_unknown_word.setdefault(word, row_number)
        return TicketStatus.VALID if words else None

    def check_unknown_words(self) -> None:
        if not self._row_numbers_by_unknown_word:
            return
        first_word, row_number = next(iter(self._row_numbers_by_unknown_word.items()))
        raise InvalidInputError(
            "unknown_status",
            f"Unknown status: {quote_values(self._row_numbers_by_unknown_word)}. "
            f"Row {row_number} is the first with {quote_value(first_word)}. Say what each word "
            "means with --valid-status or --void-status "
            "(validStatuses or voidStatuses in the API).",
        )

    def _get_words(self, row: Row) -> list[str]:
        words = [_normalize_word(row[index]) for index in self._columns.status]
        for index in self._columns.void_flags:
            words.append(_translate_void_flag(_normalize_word(row[index])))
        # Any other value under "Paid" is an amount or a date, which says nothing about validity.
        for index in self._columns.paid_flag:
            if _normalize_word(row[index]) in ("no", "false"):
                words.append("unpaid")
        return [word for word in words if word]


def _translate_void_flag(flag: str) -> str:
    if flag in TRUE_WORDS:
        return "void"
    return "valid" if not flag or flag in FALSE_WORDS else flag
