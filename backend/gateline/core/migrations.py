from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, text

from gateline.core.errors import ConflictError


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "gateline:migrations")
    return config


def apply_migrations(database_url: str) -> None:
    """Upgrade the database to the latest packaged migration, in one transaction."""
    command.upgrade(build_alembic_config(database_url), "head")


def check_database_encoding(connection: Connection) -> None:
    """Require UTF8. Any other encoding refuses some valid scans, and with them their batches."""
    encoding = connection.scalar(text("SHOW server_encoding"))
    if encoding != "UTF8":
        raise ConflictError(
            "unsupported_encoding",
            f"The database in DATABASE_URL has the encoding {encoding}. "
            "Create it with `createdb --encoding=UTF8 --template=template0`.",
        )
