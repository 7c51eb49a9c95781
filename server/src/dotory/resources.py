from dataclasses import dataclass
from typing import Annotated

import httpx
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from dotory.auth.passwords import PasswordHasher
from dotory.auth.throttling import Throttler
from dotory.auth.tokens import TokenCodec
from dotory.banners.service import Creative, load_creative
from dotory.clock import Clock
from dotory.config import Config
from dotory.database import CONNECT_TIMEOUT_SECONDS, create_engine
from dotory.providers.http import create_provider_client
from dotory.providers.schemas import ProviderName
from dotory.providers.verification import ProviderVerifier, create_verifiers


@dataclass(frozen=True)
class Resources:
    """What the requests of one process share."""

    config: Config
    clock: Clock
    engine: AsyncEngine
    provider_client: httpx.AsyncClient
    verifiers: dict[ProviderName, ProviderVerifier]
    tokens: TokenCodec
    passwords: PasswordHasher
    throttler: Throttler
    creative: Creative | None

    async def close(self) -> None:
        await self.provider_client.aclose()
        await self.engine.dispose()


def create_resources(
    config: Config, clock: Clock, provider_transport: httpx.AsyncBaseTransport | None
) -> Resources:
    provider_client = create_provider_client(provider_transport)
    return Resources(
        config=config,
        clock=clock,
        engine=create_engine(
            config.database_url,
            pool_size=config.database_pool_size,
            max_overflow=0,
            pool_timeout=CONNECT_TIMEOUT_SECONDS,
        ),
        provider_client=provider_client,
        verifiers=create_verifiers(config, provider_client, clock),
        tokens=TokenCodec(config.session_secret.get_secret_value()),
        passwords=PasswordHasher(config.bcrypt_rounds, config.password_hash_thread_count),
        throttler=Throttler(config, clock),
        creative=load_creative(config.banner) if config.banner else None,
    )


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
