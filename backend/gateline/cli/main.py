import typer

from gateline.cli import devices, events, gates, reports, ticket_types, tickets
from gateline.cli.errors import ErrorReportingGroup
from gateline.cli.output import configure_stdout, print_message
from gateline.core.migrations import apply_migrations
from gateline.core.settings import DatabaseSettings, load_settings

app = typer.Typer(
    cls=ErrorReportingGroup,
    help="Run events on a Gateline server.",
    callback=configure_stdout,
    no_args_is_help=True,
    add_completion=False,
    # Local variables can hold ticket codes, holder names and keys.
    pretty_exceptions_show_locals=False,
)
app.add_typer(events.app, name="events")
app.add_typer(tickets.app, name="tickets")
app.add_typer(ticket_types.app, name="ticket-types")
app.add_typer(gates.app, name="gates")
app.add_typer(devices.app, name="devices")
app.add_typer(reports.app, name="reports")


@app.command("migrate")
def migrate_database() -> None:
    """Create the database's tables, or upgrade them to this release."""
    apply_migrations(load_settings(DatabaseSettings).database_url)
    print_message("The database is up to date.")
