"""Builds the monitor page."""

from psycopg.rows import DictRow
from sqlmodel import Session

from gateline.core.database import open_cursor
from gateline.events.models import Event
from gateline.reports import statements
from gateline.reports.arrivals import build_arrival_chart
from gateline.reports.rendering import render_template
from gateline.reports.service import get_summary
from gateline.scans.models import ScanResult

CHART_BAR_COUNT = 48
RECENT_SCAN_COUNT = 8


def render_monitor(session: Session, event: Event, script_nonce: str) -> str:
    summary = get_summary(session, event)
    return render_template(
        "monitor/page.html",
        summary,
        chart=build_arrival_chart(summary, CHART_BAR_COUNT),
        conflicts=_list_recent_scans(session, event, ScanResult.ALREADY_USED, conflict=True),
        bypasses=_list_recent_scans(session, event, ScanResult.BYPASS_ADMITTED, conflict=False),
        nonce=script_nonce,
    )


def _list_recent_scans(
    session: Session, event: Event, result: ScanResult, *, conflict: bool
) -> list[DictRow]:
    parameters = {
        "event_id": event.id,
        "result": result.value,
        "conflict": conflict,
        "limit": RECENT_SCAN_COUNT,
    }
    return open_cursor(session).execute(statements.SELECT_RECENT_SCANS, parameters).fetchall()
