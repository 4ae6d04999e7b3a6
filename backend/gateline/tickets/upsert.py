"""The bulk upsert: copy the rows to a temporary table, compute the difference, and apply it."""

from collections import Counter
from collections.abc import Iterable

from psycopg import Cursor
from psycopg.rows import DictRow
from sqlmodel import Session

from gateline.core.database import open_cursor, raise_work_memory
from gateline.core.errors import InvalidInputError
from gateline.events.models import Event
from gateline.events.service import check_ticket_types_exist
from gateline.tickets.schemas import TicketRow, UpsertCounts

LOCK_EVENT_UPSERTS = "SELECT pg_advisory_xact_lock(hashtext('ticket_upsert'), hashtext(%s))"

CREATE_TEMPORARY_TABLES = """
    CREATE TEMPORARY TABLE ticket_input (
        code text, ticket_type_id text, holder_name text, status text
    );
    CREATE TEMPORARY TABLE ticket_difference (
        LIKE ticket_input, id text, kind text, is_in_input boolean, is_voided_by_import boolean
    )
"""

FIND_DUPLICATE_CODE = "SELECT code FROM ticket_input GROUP BY code HAVING count(*) > 1 LIMIT 1"

# A full join is always a hash or merge join, so it stays linear with stale table statistics.
COMPUTE_DIFFERENCE = """
    INSERT INTO ticket_difference
    SELECT code, merged.*, stored.id,
           CASE WHEN stored.id IS NULL THEN 'added'
                WHEN stored.status = 'valid' AND merged.status = 'void' THEN 'voided'
                ELSE 'changed'
           END,
           input.code IS NOT NULL,
           CASE WHEN merged.status = stored.status THEN stored.is_voided_by_import
                ELSE merged.status = 'void' AND %(is_import)s
           END
    FROM ticket_input AS input
    FULL JOIN (SELECT * FROM ticket WHERE event_id = %(event_id)s) AS stored USING (code),
    LATERAL (
        SELECT coalesce(input.ticket_type_id, stored.ticket_type_id) AS ticket_type_id,
               nullif(coalesce(input.holder_name, stored.holder_name), '') AS holder_name,
               CASE WHEN input.code IS NULL AND %(void_missing)s THEN 'void'
                    WHEN stored.status = 'void' AND %(is_import)s AND NOT stored.is_voided_by_import
                        THEN 'void'
                    ELSE coalesce(input.status, stored.status, 'valid')
               END AS status
    ) AS merged
    WHERE (merged.ticket_type_id, merged.holder_name, merged.status)
          IS DISTINCT FROM (stored.ticket_type_id, nullif(stored.holder_name, ''), stored.status)
"""

# Scan uploads also lock tickets in id order, which prevents a deadlock with them.
APPLY_DIFFERENCE = """
    SELECT count(*) FROM (
        SELECT FROM ticket WHERE id IN (SELECT id FROM ticket_difference WHERE id IS NOT NULL)
        ORDER BY id FOR NO KEY UPDATE
    ) AS locked;

    UPDATE ticket
    SET ticket_type_id = difference.ticket_type_id,
        holder_name = difference.holder_name,
        status = difference.status,
        is_voided_by_import = difference.is_voided_by_import
    FROM ticket_difference AS difference
    WHERE ticket.id = difference.id
"""

INSERT_NEW_TICKETS = """
    INSERT INTO ticket (event_id, code, ticket_type_id, holder_name, status, is_voided_by_import)
    SELECT %s, code, ticket_type_id, holder_name, status, is_voided_by_import
    FROM ticket_difference WHERE id IS NULL
"""

COUNT_DIFFERENCE = """
    SELECT kind, count(*) AS row_count, count(*) FILTER (WHERE is_in_input) AS input_row_count
    FROM ticket_difference GROUP BY kind
"""


def upsert_tickets(
    session: Session,
    event: Event,
    rows: Iterable[TicketRow],
    void_missing: bool = False,
    is_import: bool = False,
) -> UpsertCounts:
    """Insert or update tickets by code. Unchanged tickets and admissions are not touched.

    `rows` is streamed to the database, so iterating it must not use `session`.
    With `void_missing`, the event's tickets that are not in `rows` are voided.
    With `is_import`, a void ticket becomes valid only if an import voided it.
    """
    raise_work_memory(session)
    cursor = open_cursor(session)
    cursor.execute(CREATE_TEMPORARY_TABLES)
    row_counts_by_type = _copy_rows(cursor, rows)
    check_ticket_types_exist(session, event.id, row_counts_by_type)
    if duplicate := cursor.execute(FIND_DUPLICATE_CODE).fetchone():
        message = f"The ticket code {duplicate['code']!r} appears more than once."
        raise InvalidInputError("duplicate_ticket_code", message)

    cursor.execute(LOCK_EVENT_UPSERTS, [event.id])
    cursor.execute(
        COMPUTE_DIFFERENCE,
        {"event_id": event.id, "void_missing": void_missing, "is_import": is_import},
    )
    cursor.execute("ANALYZE ticket_difference (id)")
    # Inserting first keeps existing tickets locked for the shortest time.
    cursor.execute(INSERT_NEW_TICKETS, [event.id])
    cursor.execute(APPLY_DIFFERENCE)

    counts = _count_difference(cursor, row_counts_by_type.total())
    cursor.execute("DROP TABLE ticket_input, ticket_difference")
    return counts


def _copy_rows(cursor: Cursor[DictRow], rows: Iterable[TicketRow]) -> Counter[str]:
    """Copy `rows` to ticket_input and return the row count of each ticket type id."""
    row_counts_by_type: Counter[str] = Counter()
    with cursor.copy("COPY ticket_input FROM STDIN") as copy:
        copy.set_types(["text"] * len(TicketRow._fields))
        for row in rows:
            copy.write_row(row)
            row_counts_by_type[row.ticket_type_id] += 1
    cursor.execute("ANALYZE ticket_input (code)")
    return row_counts_by_type


def _count_difference(cursor: Cursor[DictRow], input_row_count: int) -> UpsertCounts:
    groups = cursor.execute(COUNT_DIFFERENCE).fetchall()
    row_counts = Counter({group["kind"]: group["row_count"] for group in groups})
    return UpsertCounts(
        added=row_counts["added"],
        changed=row_counts["changed"],
        voided=row_counts["voided"],
        unchanged=input_row_count - sum(group["input_row_count"] for group in groups),
    )
