from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

import jwt

from dotory.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionKey:
    """The primary key of the session row that a token names."""

    user_id: UUID
    session_id: UUID


# A device sends its requests in bursts. Expiry and revocation are still checked on each one.
@lru_cache(maxsize=4096)
def verify_token(token: str, key: jwt.Key) -> tuple[SessionKey, int]:
    """Verify the signature, and return the session with the token's expiry timestamp."""
    try:
        claims = jwt.decode(
            token,
            key,
            algorithms=[ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.SESSION_EXPIRED) from error
    return SessionKey(UUID(claims["sub"]), UUID(claims["sid"])), claims["exp"]


class TokenCodec:
    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, ALGORITHM)

    def encode_token(self, session: SessionKey, expires_at: datetime) -> str:
        claims = {"sub": str(session.user_id), "sid": str(session.session_id), "exp": expires_at}
        return jwt.encode(claims, self._key)

    def decode_token(self, token: str, now: datetime) -> SessionKey:
        session, expiry_timestamp = verify_token(token, self._key)
        if expiry_timestamp <= now.timestamp():
            raise ApiError(ErrorCode.SESSION_EXPIRED)
        return session
