from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

AchievementType = Literal["region", "record", "cumulative"]


class CatalogModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class RecordCountRule(CatalogModel):
    kind: Literal["recordCount"]
    min_count: int
    category_id: str | None = None
    event_type: str | None = None
    grades: tuple[str, ...] | None = None


class RecordDistanceRule(CatalogModel):
    kind: Literal["recordDistance"]
    category_id: str
    min_distance_km: float


class VisitCountRule(CatalogModel):
    kind: Literal["districtCount", "provinceCount"]
    min_count: int


class ProvinceCompleteRule(CatalogModel):
    kind: Literal["provinceComplete"]
    province: str | None = None
    min_district_count: int = 1


class StreakRule(CatalogModel):
    kind: Literal["streak"]
    min_day_count: int


class CategoryAllClearRule(CatalogModel):
    kind: Literal["categoryAllClear"]
    category_id: str


Rule = (
    RecordCountRule
    | RecordDistanceRule
    | VisitCountRule
    | ProvinceCompleteRule
    | StreakRule
    | CategoryAllClearRule
)


class Achievement(CatalogModel):
    id: str
    category_id: str
    type: AchievementType
    rule: Annotated[Rule, Field(discriminator="kind")]


class EventType(CatalogModel):
    id: str
    category_id: str


class Qualification(CatalogModel):
    code: str
    grade: str


class District(CatalogModel):
    code: str
    province: str
    district: str


class Catalog(CatalogModel):
    """The fields of the app's catalog that the server needs."""

    achievements: list[Achievement]
    event_types: list[EventType]
    qualifications: list[Qualification]
    districts: list[District]
