import asyncio
from contextlib import AsyncExitStack

import httpx
import pytest
from sqlalchemy import delete

from dev.database import prepare_database
from dev.provider_stand_in import generate_signing_key
from dotory.app import create_app
from dotory.database import create_engine
from dotory.models import metadata
from tests.support.api import Server
from tests.support.clock import FixedClock
from tests.support.config import build_config
from tests.support.database import build_temporary_database_url, drop_database
from tests.support.providers import RecordingProviders


@pytest.fixture(scope="session")
def database_url():
    url = build_temporary_database_url()
    prepare_database(url)
    yield url
    asyncio.run(drop_database(url))


@pytest.fixture(scope="session")
async def shared_engine(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT")
    yield engine
    await engine.dispose()


@pytest.fixture
async def database(shared_engine):
    """An autocommit connection to the emptied test database."""
    async with shared_engine.connect() as connection:
        for table in metadata.sorted_tables:
            await connection.execute(delete(table))
        yield connection


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture(scope="session")
def signing_key():
    return generate_signing_key()


@pytest.fixture(scope="session")
def other_signing_key():
    return generate_signing_key()


@pytest.fixture
def config(database_url):
    return build_config(database_url)


@pytest.fixture
def providers(config, clock, signing_key):
    return RecordingProviders(config, clock, signing_key)


@pytest.fixture
async def start_server(config, database, clock, providers):
    """Start one more instance of the production app, with `overrides` applied to its config."""
    async with AsyncExitStack() as stack:

        def start(**overrides):
            transport = httpx.MockTransport(providers.handle_request)
            app = create_app(config.model_copy(update=overrides), clock, transport)
            stack.push_async_callback(app.state.resources.close)
            return Server(app, providers)

        yield start


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def client(server):
    return server.create_client()


@pytest.fixture
async def user(server):
    """A client signed in to a new password account."""
    return await server.sign_up()
