from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dotory.database import Base, UserOwned


class UnlockRow(UserOwned, Base):
    __tablename__ = "unlocks"

    achievement_id: Mapped[str] = mapped_column(primary_key=True)
    unlocked_at: Mapped[datetime]
    trigger_type: Mapped[str]
    # Not a foreign key: it names a record or a visit, and the unlock outlives either.
    trigger_id: Mapped[UUID | None]
    seen: Mapped[bool]
