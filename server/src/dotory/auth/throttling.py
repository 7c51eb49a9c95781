"""Fixed-window attempt limits, kept in PostgreSQL so that every process enforces the same ones."""

import hmac
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from dotory.auth.models import AttemptCounterRow, KnownAddressRow
from dotory.clock import Clock
from dotory.config import Config
from dotory.errors import RateLimitedError

WINDOW = timedelta(minutes=15)
KNOWN_ADDRESS_LIFETIME = timedelta(days=365)

# The maximum attempt count for each counter key.
Limits = dict[bytes, int]

DECREMENT_COUNTER = (
    update(AttemptCounterRow)
    .where(AttemptCounterRow.key_hash == bindparam("key"), AttemptCounterRow.attempt_count > 0)
    .values(attempt_count=AttemptCounterRow.attempt_count - 1)
)


class Throttler:
    """Counts an attempt before it is checked, so parallel guesses cannot exceed a limit.

    Counters are always locked in key order, which prevents deadlocks.
    """

    def __init__(self, config: Config, clock: Clock) -> None:
        self._config = config
        self._clock = clock
        secret = config.session_secret.get_secret_value().encode()
        self._hash_key = hmac.digest(secret, b"throttling", "sha256")

    def _hash_parts(self, *parts: object) -> bytes:
        return hmac.digest(self._hash_key, "|".join(map(str, parts)).encode(), "sha256")

    def build_address_limits(self, action: str, address: str) -> Limits:
        return {self._hash_parts(action, "address", address): self._config.max_attempts_per_address}

    def build_session_limits(self, session_id: UUID) -> Limits:
        key = self._hash_parts("session", session_id)
        return {key: self._config.max_attempts_per_login_and_address}

    async def build_login_limits(
        self,
        connection: AsyncConnection,
        action: str,
        address: str,
        login_id: str,
        user_id: UUID | None,
    ) -> Limits:
        """Build the limits for guessing a secret of `login_id`, whether or not it exists."""
        login_key = self._hash_parts(action, "login", login_id.lower())
        pair_key = self._hash_parts(action, "pair", login_id.lower(), address)
        limits = self.build_address_limits(action, address)
        limits[pair_key] = self._config.max_attempts_per_login_and_address
        is_known_address = exists().where(
            KnownAddressRow.user_id == user_id,
            KnownAddressRow.address_hash == self._hash_parts(user_id, address),
        )
        if not await connection.scalar(select(is_known_address)):
            limits[login_key] = self._config.max_attempts_per_login
        return limits

    async def count_attempt(self, connection: AsyncConnection, limits: Limits) -> None:
        """Raise RateLimitedError past any limit. The rollback then leaves the attempt uncounted."""
        now = self._clock()
        is_expired = AttemptCounterRow.expires_at <= now
        new_counters = [
            {"key_hash": key, "attempt_count": 1, "expires_at": now + WINDOW}
            for key in sorted(limits)
        ]
        counters = await connection.execute(
            insert(AttemptCounterRow)
            .values(new_counters)
            .on_conflict_do_update(
                index_elements=[AttemptCounterRow.key_hash],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=AttemptCounterRow.attempt_count + 1
                    ),
                    "expires_at": case(
                        (is_expired, now + WINDOW), else_=AttemptCounterRow.expires_at
                    ),
                },
            )
            .returning(AttemptCounterRow)
        )
        expiries = [row.expires_at for row in counters if row.attempt_count > limits[row.key_hash]]
        if expiries:
            raise RateLimitedError(max(expiries) - now)

    async def refund_attempt(self, connection: AsyncConnection, limits: Limits) -> None:
        """Uncount an attempt that succeeded."""
        await connection.execute(DECREMENT_COUNTER, [{"key": key} for key in sorted(limits)])

    async def save_known_address(
        self, connection: AsyncConnection, user_id: UUID, address: str
    ) -> None:
        expiry = {"expires_at": self._clock() + KNOWN_ADDRESS_LIFETIME}
        await connection.execute(
            insert(KnownAddressRow)
            .values(user_id=user_id, address_hash=self._hash_parts(user_id, address), **expiry)
            .on_conflict_do_update(constraint="pk_known_addresses", set_=expiry)
        )
