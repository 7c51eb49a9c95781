from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import jwt

from dotory.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionKey:
    """The primary key of the session row that a token names."""

    user_id: UUID
    session_id: UUID


class TokenCodec:
    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, ALGORITHM)

    def encode_token(self, session: SessionKey, expires_at: datetime) -> str:
        claims = {"sub": str(session.user_id), "sid": str(session.session_id), "exp": expires_at}
        return jwt.encode(claims, self._key)

    def decode_token(self, token: str, now: datetime) -> SessionKey:
        try:
            # PyJWT would compare `exp` with the system clock instead of `now`.
            claims = jwt.decode(
                token,
                self._key,
                algorithms=[ALGORITHM],
                options={"require": ["sub", "sid", "exp"], "verify_exp": False},
            )
        except jwt.InvalidTokenError as error:
            raise ApiError(ErrorCode.SESSION_EXPIRED) from error
        if claims["exp"] <= now.timestamp():
            raise ApiError(ErrorCode.SESSION_EXPIRED)
        return SessionKey(UUID(claims["sub"]), UUID(claims["sid"]))
