from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint, func, true
from sqlalchemy.orm import Mapped, mapped_column

from dotory.database import Base


class UserRow(Base):
    """An account with its settings. Writes to the account's data lock this row first."""

    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("auth_provider", "provider_subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    auth_provider: Mapped[str]
    created_at: Mapped[datetime]

    login_id: Mapped[str | None]
    password_hash: Mapped[str | None]
    recovery_code_hash: Mapped[bytes | None]

    provider_subject: Mapped[str | None]
    encrypted_apple_grant: Mapped[bytes | None]

    timezone: Mapped[str]
    auto_location: Mapped[bool] = mapped_column(server_default=true())
    notifications: Mapped[bool] = mapped_column(server_default=true())
    last_auto_check_date: Mapped[date | None]
    last_manual_check_at: Mapped[datetime | None]

    # A pull cursor is these two values. Replacing the epoch invalidates every issued cursor.
    sync_epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    last_change_number: Mapped[int] = mapped_column(BigInteger, server_default="0")


Index("uq_users_login_id", func.lower(UserRow.login_id), unique=True)
