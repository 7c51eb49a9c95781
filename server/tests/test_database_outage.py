import asyncio

import pytest
from sqlalchemy import NullPool, select, text

from dotory.account.models import UserRow
from dotory.database import create_engine
from tests.support.api import build_record, get_error
from tests.support.database import build_temporary_database_url
from tests.support.tcp_proxy import DatabaseProxy

UNAVAILABLE = (503, "service_unavailable")
# Selects this test database's backends that wait for a lock.
BLOCKED_BACKENDS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def proxy(database_url, database):
    proxy = DatabaseProxy(database_url)
    await proxy.start(database)
    yield proxy
    await proxy.stop()


@pytest.fixture
def server(start_server, proxy):
    return start_server(database_url=proxy.database_url)


async def wait_until_a_backend_is_blocked(database):
    async with asyncio.timeout(10):
        while not await database.scalar(text(f"SELECT count(*) {BLOCKED_BACKENDS}")):  # noqa: ASYNC110
            await asyncio.sleep(0.02)


async def test_health_reports_ok(client):
    assert await client.get_json("/health") == {"status": "ok"}


async def test_requests_give_503_while_the_database_is_down(user, proxy):
    await proxy.stop()

    responses = [await user.post_record(), await user.get("/health"), await user.post_password()]

    assert [get_error(response) for response in responses] == [UNAVAILABLE] * 3


async def test_requests_succeed_once_the_database_is_back(user, proxy, database):
    await asyncio.gather(*(user.get("/book") for _ in range(5)))
    await proxy.stop()
    await user.get("/book")

    await proxy.start(database)

    assert {(await user.post_record()).status_code for _ in range(5)} == {201}


async def test_banner_works_while_the_database_is_down(client, proxy):
    await proxy.stop()

    assert (await client.get("/banner")).status_code == 200


async def test_write_terminated_mid_transaction_gives_503_and_can_be_retried(
    user, database, database_url
):
    body = build_record()
    engine = create_engine(database_url, poolclass=NullPool)
    async with engine.begin() as lock_holder:
        await lock_holder.execute(select(UserRow).with_for_update())
        write = asyncio.create_task(user.post("/records", json=body))
        await wait_until_a_backend_is_blocked(database)
        await database.execute(text(f"SELECT pg_terminate_backend(pid) {BLOCKED_BACKENDS}"))
        assert get_error(await write) == UNAVAILABLE

    assert (await user.post("/records", json=body)).status_code == 201


async def test_missing_database_gives_503(start_server):
    client = start_server(database_url=build_temporary_database_url()).create_client()

    assert get_error(await client.get("/health")) == UNAVAILABLE
