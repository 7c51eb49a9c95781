from datetime import date
from uuid import UUID

from sqlalchemy import UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from dotory.database import Base, UserOwned


class VisitRow(UserOwned, Base):
    __tablename__ = "region_visits"
    __table_args__ = (UniqueConstraint("user_id", "province", "district"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    province: Mapped[str]
    district: Mapped[str]
    first_visited_on: Mapped[date]
    source: Mapped[str]
