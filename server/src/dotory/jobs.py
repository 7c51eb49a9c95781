"""The Celery application. Its tasks take no arguments: PostgreSQL holds all of their state."""

import asyncio

import httpx
from celery import Celery
from sqlalchemy import NullPool

from dotory.cleanup import delete_expired_rows
from dotory.clock import Clock, read_system_clock
from dotory.config import WorkerConfig
from dotory.database import create_engine
from dotory.logs import configure_logging
from dotory.providers.http import create_provider_client
from dotory.providers.revocation import send_due_revocations

REVOCATION_TASK = "send_due_revocations"
CLEANUP_TASK = "delete_expired_rows"
SCHEDULE_INTERVAL_SECONDS = 60


def create_celery_app(
    config: WorkerConfig,
    clock: Clock = read_system_clock,
    provider_transport: httpx.AsyncBaseTransport | None = None,
) -> Celery:
    configure_logging(config.log_level)
    # Each task runs its own event loop, which cannot reuse another loop's pooled connections.
    engine = create_engine(config.database_url, poolclass=NullPool)
    app = Celery("dotory", broker=config.redis_url)
    app.conf.update(
        broker_transport_options={"global_keyprefix": config.redis_key_prefix},
        task_ignore_result=True,
        worker_enable_remote_control=False,
        # Celery would otherwise turn the JSON log lines into its own warnings.
        worker_redirect_stdouts=False,
        beat_schedule={
            name: {
                "task": name,
                "schedule": SCHEDULE_INTERVAL_SECONDS,
                "options": {"expires": SCHEDULE_INTERVAL_SECONDS},
            }
            for name in (REVOCATION_TASK, CLEANUP_TASK)
        },
    )

    async def send_revocations() -> None:
        async with create_provider_client(provider_transport) as client:
            await send_due_revocations(engine, client, config, clock)

    @app.task(name=REVOCATION_TASK, shared=False)
    def run_revocations() -> None:
        asyncio.run(send_revocations())

    @app.task(name=CLEANUP_TASK, shared=False)
    def run_cleanup() -> None:
        asyncio.run(delete_expired_rows(engine, clock()))

    return app
