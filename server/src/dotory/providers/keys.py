import asyncio
import re
from datetime import UTC, datetime, timedelta

import httpx
import structlog
from joserfc.errors import JoseError
from joserfc.jwk import KeySet

from dotory.clock import Clock
from dotory.errors import ApiError, ErrorCode

logger = structlog.get_logger()

DEFAULT_LIFETIME = timedelta(hours=1)
MIN_REFETCH_INTERVAL = timedelta(seconds=60)
RETRY_INTERVAL = timedelta(seconds=5)
DISTANT_PAST = datetime.min.replace(tzinfo=UTC)


def get_cache_lifetime(response: httpx.Response) -> timedelta:
    match = re.search(r"max-age=([0-9]{1,8})", response.headers.get("Cache-Control", ""))
    lifetime = timedelta(seconds=int(match[1])) if match else DEFAULT_LIFETIME
    return max(lifetime, MIN_REFETCH_INTERVAL)


class KeyCache:
    """A provider's signing keys. Fetches are spaced out, because providers block frequent ones."""

    def __init__(self, url: str, client: httpx.AsyncClient, clock: Clock) -> None:
        self._url = url
        self._client = client
        self._clock = clock
        self._lock = asyncio.Lock()
        self._key_set: KeySet | None = None
        self._expires_at = DISTANT_PAST
        self._next_fetch_at = DISTANT_PAST
        self._has_last_fetch_failed = False

    async def get_keys(self) -> KeySet:
        if self._key_set is not None and self._clock() < self._expires_at:
            return self._key_set
        return await self.refresh_keys()

    async def refresh_keys(self) -> KeySet:
        """Fetch the keys, or repeat the outcome of the last fetch if that was too recent."""
        async with self._lock:
            if self._clock() >= self._next_fetch_at:
                await self._fetch_keys()
        if self._key_set is None or self._has_last_fetch_failed:
            raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE)
        return self._key_set

    async def _fetch_keys(self) -> None:
        try:
            response = (await self._client.get(self._url)).raise_for_status()
            self._key_set = KeySet.import_key_set(response.json())
        except (httpx.HTTPError, JoseError, KeyError, TypeError, ValueError) as error:
            logger.warning("key_fetch_failed", url=self._url, error_type=type(error).__name__)
            self._has_last_fetch_failed = True
            self._next_fetch_at = self._clock() + RETRY_INTERVAL
        else:
            self._has_last_fetch_failed = False
            self._next_fetch_at = self._clock() + MIN_REFETCH_INTERVAL
            self._expires_at = self._clock() + get_cache_lifetime(response)
