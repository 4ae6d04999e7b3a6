from alembic import context
from sqlalchemy import text
from sqlmodel import SQLModel

import gateline.application  # noqa: F401 - registers the tables of every domain
from gateline.core.database import create_database_engine
from gateline.core.migrations import check_database_encoding
from gateline.core.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_database_engine(database_url)
try:
    with engine.begin() as connection:
        check_database_encoding(connection)
        # Several servers may migrate at the same time during a deployment.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('migrations'), 0)"))
        context.configure(connection=connection, target_metadata=SQLModel.metadata)
        context.run_migrations()
finally:
    engine.dispose()
