import os
import secrets

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlmodel import Session, SQLModel

from gateline.application import create_app
from gateline.core.database import get_engine
from gateline.core.migrations import apply_migrations
from gateline.core.settings import Settings, get_settings
from tests import factories
from tests.databases import create_temporary_database
from tests.servers import start_server

pytest_plugins = ["tests.job_fixtures"]


@pytest.fixture(scope="session")
def database_url():
    """Create and migrate this run's database, and point the settings at it."""
    with create_temporary_database() as url, pytest.MonkeyPatch.context() as patch:
        patch.setitem(Settings.model_config, "env_file", None)
        for name in Settings.model_fields:
            patch.delenv(name.upper(), raising=False)
        patch.setenv("DATABASE_URL", url)
        patch.setenv("SECRET_KEY", secrets.token_urlsafe(32))
        patch.setenv("ORGANIZER_API_KEY", secrets.token_urlsafe(32))
        get_settings.cache_clear()
        apply_migrations(url)
        yield url
        get_engine().dispose()


@pytest.fixture(autouse=True)
def reset_settings(database_url):
    """Make a test's `monkeypatch.setenv` take effect, for that test only."""
    get_engine()
    get_settings.cache_clear()
    yield
    get_settings.cache_clear()


@pytest.fixture
def session():
    """A session on emptied tables. The factories commit, so other connections see their rows."""
    with Session(get_engine()) as session:
        session.exec(text(f"TRUNCATE {', '.join(SQLModel.metadata.tables)}"))
        session.commit()
        yield session


@pytest.fixture
def client(session):
    """An in-process API client with no credentials."""
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def organizer_headers():
    return {"Authorization": f"Bearer {os.environ['ORGANIZER_API_KEY']}"}


@pytest.fixture
def organizer_client(client, organizer_headers):
    """`client`, with the organizer key as its default credentials."""
    client.headers.update(organizer_headers)
    return client


@pytest.fixture(scope="module")
def server(database_url):
    """A uvicorn process on this run's database."""
    with start_server() as server:
        yield server


@pytest.fixture
def event(session):
    return factories.create_event(session)


@pytest.fixture
def ticket_type(session, event):
    return factories.create_ticket_type(session, event)


@pytest.fixture
def gate(session, event, ticket_type):
    return factories.create_gate(session, event, ticket_type_ids=[ticket_type.id])


@pytest.fixture
def ticket(session, ticket_type):
    return factories.create_ticket(session, ticket_type)


@pytest.fixture
def device(session, event, gate):
    return factories.create_paired_device(session, event, gate_id=gate.id)


@pytest.fixture
def device_headers(device):
    return factories.build_device_headers(device)
