"""Lookups over catalog.json, the mirror that `tools.generate` writes."""

from collections import Counter
from pathlib import Path

from dotory.catalog.schemas import Catalog

CATALOG = Catalog.model_validate_json(Path(__file__).with_name("catalog.json").read_bytes())

ACHIEVEMENTS = CATALOG.achievements
CATEGORY_ID_BY_EVENT_TYPE = {entry.id: entry.category_id for entry in CATALOG.event_types}
GRADE_BY_QUALIFICATION_CODE = {entry.code: entry.grade for entry in CATALOG.qualifications}
DISTRICT_NAMES = {(entry.province, entry.district) for entry in CATALOG.districts}
DISTRICT_COUNT_BY_PROVINCE = Counter(entry.province for entry in CATALOG.districts)
