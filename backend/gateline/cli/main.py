import typer

from gateline.cli.errors import ErrorReportingGroup
from gateline.cli.output import print_message
from gateline.core.migrations import apply_migrations
from gateline.core.settings import DatabaseSettings, load_settings

app = typer.Typer(
    cls=ErrorReportingGroup,
    no_args_is_help=True,
    add_completion=False,
    # Local variables can hold ticket codes, holder names and keys.
    pretty_exceptions_show_locals=False,
)


@app.callback()
def describe() -> None:
    """Run events on a Gateline server."""


@app.command("migrate")
def migrate_database() -> None:
    """Create the database's tables, or upgrade them to this release."""
    apply_migrations(load_settings(DatabaseSettings).database_url)
    print_message("The database is up to date.")
