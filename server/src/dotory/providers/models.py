from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dotory.database import Base


class NonceRow(Base):
    __tablename__ = "nonces"

    nonce_hash: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RevocationRow(Base):
    """A deleted account's link to Kakao or Apple, kept until the worker has revoked it."""

    __tablename__ = "revocations"

    provider: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    encrypted_apple_grant: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
