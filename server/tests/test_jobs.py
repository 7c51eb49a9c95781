"""A Celery worker on a real Redis, under a key prefix of its own."""

import asyncio
import secrets

import httpx
import pytest
from celery.contrib.testing.worker import start_worker
from redis import Redis
from sqlalchemy import select

from dotory.auth.models import SessionRow
from dotory.jobs import create_celery_app
from dotory.providers import apple, kakao
from dotory.providers.models import RevocationRow
from tests.support.database import count_rows

pytestmark = pytest.mark.worker

TIMEOUT_SECONDS = 30


@pytest.fixture
def celery_app(config, clock, providers, database):
    prefix = f"dotory-test-{secrets.token_hex(4)}:"
    app = create_celery_app(
        config.model_copy(update={"redis_key_prefix": prefix}),
        clock,
        httpx.MockTransport(providers.handle_request),
    )
    with Redis.from_url(config.redis_url) as redis:
        redis.ping()
        with app, start_worker(app, perform_ping_check=False):
            yield app
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


async def run_schedule_until(celery_app, is_done):
    """Publish the scheduled tasks as Celery beat does, without its one-minute interval."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await is_done():
            for entry in celery_app.conf.beat_schedule.values():
                celery_app.send_task(entry["task"], **entry["options"])
            await asyncio.sleep(0.2)


async def run_schedule_until_row_count(celery_app, database, model, expected_count):
    async def has_expected_count():
        return await count_rows(database, model) == expected_count

    await run_schedule_until(celery_app, has_expected_count)


@pytest.mark.parametrize(
    ("provider", "url"), [("kakao", kakao.UNLINK_URL), ("apple", apple.REVOKE_URL)]
)
async def test_worker_retries_a_revocation_until_the_provider_recovers(
    celery_app, server, providers, database, clock, provider, url
):
    await (await server.sign_in_with(provider)).delete("/account")
    providers.overrides[url] = httpx.Response(503)
    await run_schedule_until(
        celery_app, lambda: database.scalar(select(RevocationRow.attempt_count))
    )

    providers.overrides.clear()
    clock.advance(minutes=1)
    await run_schedule_until_row_count(celery_app, database, RevocationRow, 0)

    assert len(providers.get_forms_sent_to(url)) == 2


async def test_worker_deletes_only_expired_sessions(celery_app, server, user, database, clock):
    clock.advance(days=90)
    new_device = await server.sign_in()

    await run_schedule_until_row_count(celery_app, database, SessionRow, 1)

    assert (await new_device.get("/book")).status_code == 200
