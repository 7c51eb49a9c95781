from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dotory.catalog.schemas import AchievementType
from dotory.schemas import NoNul, RequestModel, ResponseModel


class Unlock(ResponseModel):
    achievement_id: str
    unlocked_at: datetime
    trigger_type: AchievementType
    trigger_id: UUID | None
    seen: bool


class Book(ResponseModel):
    unlocks: list[Unlock]
    streak_day_count: int
    record_count: int


class SeenUnlocks(RequestModel):
    achievement_ids: list[Annotated[str, Field(max_length=100), NoNul]]
