"""Renders the monitor's and the mails' templates."""

from collections.abc import Callable
from datetime import datetime

from jinja2 import Environment, PackageLoader, StrictUndefined, pass_context, select_autoescape
from jinja2.runtime import Context

from gateline.reports import formatting
from gateline.reports.schemas import EventSummary


def render_template(name: str, summary: EventSummary, **variables: object) -> str:
    return _environment.get_template(name).render(summary=summary, **variables)


def _calculate_percentage(count: int, total: int) -> float:
    # Rounding down keeps 100% for the case in which nobody is missing.
    return 10_000 * count // total / 100 if total else 0


def _create_time_filter(
    format_time: Callable[[datetime, EventSummary], str],
) -> Callable[[Context, datetime], str]:
    return pass_context(lambda context, instant: format_time(instant, context["summary"]))


_environment = Environment(
    loader=PackageLoader("gateline.reports"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters.update(
    battery=formatting.format_battery,
    date_time=_create_time_filter(formatting.format_date_time),
    device_state=formatting.format_device_state,
    duration=formatting.format_duration,
    number=formatting.format_number,
    percentage=_calculate_percentage,
    period=formatting.format_period,
    precise_time=_create_time_filter(formatting.format_precise_time),
    provisional_reason=formatting.format_provisional_reason,
    short_time=_create_time_filter(formatting.format_short_time),
)
