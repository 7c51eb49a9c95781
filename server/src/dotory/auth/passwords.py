import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext
from zxcvbn.frequency_lists import FREQUENCY_LISTS

from dotory.errors import ApiError, ErrorCode

COMMON_PASSWORDS = frozenset(FREQUENCY_LISTS["passwords"])


def reject_common_password(password: str) -> None:
    if password.lower() in COMMON_PASSWORDS:
        raise ApiError(ErrorCode.PASSWORD_TOO_COMMON)


class PasswordHasher:
    """Hashes on a few threads, so a burst of sign-ins leaves CPU for other requests.

    Callers must not hold a database connection while they wait.
    """

    def __init__(self, rounds: int, thread_count: int) -> None:
        # Plain bcrypt reads only 72 bytes, which is 24 Hangul syllables.
        self._context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="password-hash")

    async def hash_password(self, password: str) -> str:
        return await asyncio.wrap_future(self._executor.submit(self._context.hash, password))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """Without `password_hash`, passlib verifies a dummy hash, so the duration is the same."""
        future = self._executor.submit(self._context.verify, password, password_hash)
        return await asyncio.wrap_future(future)
