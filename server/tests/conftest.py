from contextlib import ExitStack

import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from kitted.database import Base, create_database_engine, create_session_factory
from kitted.main import create_app
from kitted.settings import ProductionSettings, Settings
from tests.support.api import sign_in
from tests.support.fakes import RecordingChatModel, RecordingMailer


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database(Settings().database_url) as url:
        yield url


@pytest.fixture(autouse=True)
def isolate_settings(migrated_database_url, monkeypatch):
    """Keep the developer's environment and `.env` out of every test's settings."""
    for settings_class in (Settings, ProductionSettings):
        monkeypatch.setitem(settings_class.model_config, "env_file", None)
    for field_name in ProductionSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", migrated_database_url)


@pytest.fixture
def database_url(migrated_database_url):
    """The URL of a migrated database whose tables are empty."""
    with psycopg.connect(migrated_database_url) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(f'DELETE FROM "{table.name}"')
    return migrated_database_url


@pytest.fixture
def database(database_url):
    """A synchronous connection in autocommit mode, for arranging and inspecting rows."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
async def session_factory(database_url):
    """For tests that are marked with `pytest.mark.anyio`."""
    engine = create_database_engine(database_url)
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def chat_model():
    return RecordingChatModel()


@pytest.fixture
def create_client(settings, mailer, chat_model):
    """Start one worker on the test's database. Keyword arguments override its settings."""
    with ExitStack() as stack:

        def create(**overrides):
            app = create_app(Settings(**settings.model_dump() | overrides), mailer, chat_model)
            return stack.enter_context(TestClient(app))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def headers(client):
    """The Authorization header of a signed-in user."""
    return sign_in(client)
