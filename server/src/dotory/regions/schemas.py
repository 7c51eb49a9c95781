from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from dotory.achievements.schemas import Unlock
from dotory.schemas import CalendarDate, RequestModel, ResponseModel

VisitSource = Literal["auto", "manual"]


class RegionCheck(RequestModel):
    province: str = Field(max_length=40, examples=["서울특별시"])
    district: str = Field(max_length=40, examples=["종로구"])
    checked_on: CalendarDate


class Visit(ResponseModel):
    id: UUID
    province: str
    district: str
    first_visited_on: date
    source: VisitSource


class VisitList(ResponseModel):
    visits: list[Visit]


class RegionCheckResult(ResponseModel):
    visit: Visit
    is_new: bool
    new_unlocks: list[Unlock]
