import datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Double,
    Index,
    Text,
    UniqueConstraint,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dotory.database import Base, UserOwned


class RecordRow(UserOwned, Base):
    """A record, or its tombstone: the same row with `is_deleted` set and all content NULL."""

    __tablename__ = "records"
    __table_args__ = (
        UniqueConstraint("user_id", "change_number"),
        CheckConstraint(
            "num_nulls(revision, category_id, title, date, event_types, created_at, updated_at)"
            " = CASE WHEN is_deleted THEN 7 ELSE 0 END",
            name="content_matches_is_deleted",
        ),
        # These cover the streak and rule queries, so neither reads titles or notes. The second
        # is in the order of the rule query's GROUP BY, which then needs no sort or hash.
        Index("ix_records_date", "user_id", "date", postgresql_where=text("NOT is_deleted")),
        Index(
            "ix_records_kind",
            "user_id",
            "category_id",
            "qualification_code",
            "event_types",
            postgresql_include=["distance_km"],
            postgresql_where=text("NOT is_deleted"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    change_number: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool] = mapped_column(server_default=false())

    revision: Mapped[UUID | None]
    category_id: Mapped[str | None]
    title: Mapped[str | None]
    date: Mapped[datetime.date | None]
    note: Mapped[str | None]
    distance_km: Mapped[float | None] = mapped_column(Double)
    qualification_code: Mapped[str | None]
    event_types: Mapped[list[str] | None] = mapped_column(ARRAY(Text, dimensions=1))
    created_at: Mapped[datetime.datetime | None]
    updated_at: Mapped[datetime.datetime | None]
