from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dotory.database import Base, UserOwned


class SessionRow(UserOwned, Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class KnownAddressRow(UserOwned, Base):
    """An IP address that signed in to the account, and so is exempt from its per-login limit."""

    __tablename__ = "known_addresses"

    address_hash: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AttemptCounterRow(Base):
    __tablename__ = "attempt_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
