from pathlib import Path
from typing import Annotated

import typer

from gateline.cli.arguments import EventId, begin_event_session
from gateline.cli.files import create_private_file
from gateline.cli.output import (
    create_progress,
    format_count,
    print_message,
    print_result,
    print_table,
    print_warning,
)
from gateline.core.settings import get_settings
from gateline.reports import formatting, mails, monitor_access, service
from gateline.reports.arrivals import build_arrival_chart
from gateline.reports.exports import Export, write_export
from gateline.reports.schemas import EventSummary

ARRIVAL_ROW_COUNT = 12

app = typer.Typer(help="Get an event's totals, exports and live monitor.", no_args_is_help=True)

OutputFile = Annotated[Path, typer.Option("--output", "-o", help="A new CSV file.")]


@app.command("summary")
def print_summary(
    event_id: EventId,
    as_json: Annotated[bool, typer.Option("--json", help="Print the API's JSON.")] = False,
) -> None:
    """Show the totals by ticket type, gate, time and device."""
    with begin_event_session(event_id) as (session, event):
        summary = service.get_summary(session, event)

    if as_json:
        typer.echo(summary.model_dump_json(by_alias=True, indent=2))
        return
    print_result(
        f"{summary.event_name}: "
        f"{summary.used_ticket_count:,} of {summary.ticket_count:,} checked in"
    )
    _print_totals(summary)
    _print_arrivals(summary)
    _print_devices(summary)
    if summary.is_provisional:
        print_warning(f"Totals are provisional. {formatting.format_provisional_reason(summary)}")


@app.command("scans")
def export_scans(event_id: EventId, output: OutputFile) -> None:
    """Export every scan as CSV."""
    row_count = _write_export_file(event_id, Export.SCANS, output)
    print_message(f"Wrote {format_count(row_count, 'scan')} to {output}.")


@app.command("attendance")
def export_attendance(event_id: EventId, output: OutputFile) -> None:
    """Export every ticket, and whether it was used, as CSV."""
    row_count = _write_export_file(event_id, Export.ATTENDANCE, output)
    print_message(f"Wrote {format_count(row_count, 'ticket')} to {output}.")


@app.command("monitor-key")
def issue_monitor_key(event_id: EventId) -> None:
    """Print a new key for the live monitor. The previous key stops working."""
    with begin_event_session(event_id) as (session, event):
        key = monitor_access.issue_monitor_key(session, event)

    url = monitor_access.get_monitor_url(get_settings().public_url or "<server address>", event)
    print_result(key)
    print_message(f"Open {url}")
    print_message("Enter any user name, and this key as the password. It cannot be shown again.")


@app.command("send")
def send_closing_report(event_id: EventId) -> None:
    """Mail the closing report to the event's organizer now."""
    with begin_event_session(event_id) as (session, event):
        mails.send_closing_report(session, event)
    print_message(f"Sent the closing report to {event.organizer_email}.")


def _write_export_file(event_id: str, export: Export, path: Path) -> int:
    with (
        begin_event_session(event_id) as (session, event),
        create_private_file(path) as file,
        create_progress() as progress,
    ):
        progress.add_task(f"Writing {path}")
        return write_export(session, event, export, file)


def _print_section(headers: list[str], rows: list[list[object]]) -> None:
    if rows:
        print_result("")
        print_table(headers, rows)


def _print_totals(summary: EventSummary) -> None:
    _print_section(
        ["Total", "Count"],
        [
            ["Admissions", summary.admission_count],
            ["Conflicts", summary.conflict_count],
            ["Bypasses", summary.bypass_count],
            ["Void tickets admitted", summary.admitted_void_ticket_count],
            ["Refused scans", summary.refusal_count],
        ],
    )
    _print_section(
        ["Ticket type", "Checked in", "Tickets"],
        [[row.name, row.used_ticket_count, row.ticket_count] for row in summary.ticket_types],
    )
    _print_section(
        ["Gate", "Admissions", "Conflicts", "Bypasses", "Refused"],
        [
            [row.name, row.admission_count, row.conflict_count, row.bypass_count, row.refusal_count]
            for row in summary.gates
        ],
    )


def _print_arrivals(summary: EventSummary) -> None:
    if chart := build_arrival_chart(summary, ARRIVAL_ROW_COUNT):
        _print_section(
            [f"From ({summary.time_zone})", "Admissions"],
            [
                [formatting.format_short_time(bar.starts_at, summary), bar.admission_count]
                for bar in chart.bars
            ],
        )


def _print_devices(summary: EventSummary) -> None:
    _print_section(
        ["Device", "Status", "Gate", "Admitted", "Waiting", "Battery", "Last seen", "Version"],
        [
            [
                device.label,
                formatting.format_device_state(device),
                device.gate_name,
                device.admission_count,
                device.pending_count,
                formatting.format_battery(device.battery_pct),
                formatting.format_short_time(device.last_heartbeat_at, summary),
                device.app_version,
            ]
            for device in summary.labelled_devices
        ],
    )
