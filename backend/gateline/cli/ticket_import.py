import json
from pathlib import Path
from typing import Annotated

import typer

from gateline.cli.arguments import EventId, begin_event_session
from gateline.cli.output import (
    create_progress,
    format_count,
    print_message,
    print_result,
    print_table,
    print_warning,
)
from gateline.imports.parsing.ticket_list import read_ticket_list
from gateline.imports.schemas import ImportOptions, ImportResult
from gateline.imports.service import import_ticket_list


def _create_option(flag: str, field_name: str) -> object:
    return typer.Option(flag, help=ImportOptions.model_fields[field_name].description)


def import_tickets(
    event_id: EventId,
    path: Annotated[
        Path,
        typer.Argument(
            metavar="FILE", exists=True, dir_okay=False, help="A CSV, tab-separated or XLSX file."
        ),
    ],
    dry_run: Annotated[bool, _create_option("--dry-run", "dry_run")] = False,
    void_missing: Annotated[bool, _create_option("--void-missing", "void_missing")] = False,
    code_column: Annotated[str | None, _create_option("--code-column", "code_column")] = None,
    name_columns: Annotated[
        list[str] | None, _create_option("--name-column", "name_columns")
    ] = None,
    type_column: Annotated[str | None, _create_option("--type-column", "type_column")] = None,
    status_column: Annotated[str | None, _create_option("--status-column", "status_column")] = None,
    valid_statuses: Annotated[
        list[str] | None, _create_option("--valid-status", "valid_statuses")
    ] = None,
    void_statuses: Annotated[
        list[str] | None, _create_option("--void-status", "void_statuses")
    ] = None,
    default_type: Annotated[str | None, _create_option("--default-type", "default_type")] = None,
    worksheet: Annotated[str | None, _create_option("--worksheet", "worksheet")] = None,
    as_json: Annotated[bool, typer.Option("--json", help="Print the result as JSON.")] = False,
) -> None:
    """Add and update tickets from a shop's export. Either all rows are imported, or none."""
    options = ImportOptions(
        dry_run=dry_run,
        void_missing=void_missing,
        code_column=code_column,
        name_columns=name_columns or [],
        type_column=type_column,
        status_column=status_column,
        valid_statuses=valid_statuses or [],
        void_statuses=void_statuses or [],
        default_type=default_type,
        worksheet=worksheet,
    )
    with create_progress() as progress, begin_event_session(event_id) as (session, event):
        task_id = progress.add_task("Opening the file")
        ticket_list = read_ticket_list(
            path,
            options,
            on_progress=lambda count: progress.update(task_id, description=f"Read {count:,} rows"),
        )
        ticket_count = format_count(len(ticket_list.tickets), "ticket")
        progress.update(task_id, description=f"Importing {ticket_count}")
        result = import_ticket_list(session, event, ticket_list, options)

    if as_json:
        print_result(json.dumps(result.model_dump(by_alias=True)))
    else:
        _print_import_result(result)


def _print_import_result(result: ImportResult) -> None:
    columns_by_field = {
        "Codes": result.columns.code,
        "Holder names": result.columns.holder_name,
        "Ticket types": result.columns.ticket_type,
        "Statuses": result.columns.status,
    }
    for field_name, columns in columns_by_field.items():
        print_message(f"{field_name}: {', '.join(columns) or 'no column'}", "dim")

    counts = [result.added, result.changed, result.voided, result.unchanged]
    print_table(["Added", "Changed", "Voided", "Unchanged"], [[f"{count:,}" for count in counts]])
    if result.created_ticket_types:
        print_message(f"New ticket types: {', '.join(result.created_ticket_types)}")
    for warning in result.warnings:
        print_warning(warning)
    if result.dry_run:
        print_message("Dry run: nothing was saved.", "bold")
    else:
        print_message(f"Imported {format_count(result.row_count, 'row')}.", "green")
