import json
from datetime import date, timedelta

import pytest

from dotory.achievements.rules import find_new_unlocks
from dotory.achievements.summary import summarize_activity
from dotory.catalog.service import CATALOG
from tools.generate import CATALOG_DIRECTORY

VECTORS = json.loads((CATALOG_DIRECTORY / "rule-vectors.json").read_bytes())
PROVINCE_BY_CODE = {district.code: district.province for district in CATALOG.districts}


def summarize_vector(vector):
    groups, dates = [], []
    for record in vector["records"]:
        day_count = record.get("consecutiveDayCount", 1)
        last_date = date.fromisoformat(record["date"])
        dates += [last_date - timedelta(days=offset) for offset in range(day_count)]
        groups.append(
            (
                record["categoryId"],
                record.get("qualificationCode"),
                record.get("eventTypes", []),
                day_count * record.get("repeatCount", 1),
                record.get("distanceKm"),
            )
        )
    provinces = [PROVINCE_BY_CODE[code] for code in set(vector["visits"])]
    return summarize_activity(groups, dates, provinces, date.fromisoformat(vector["today"]))


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_engine_matches_shared_vector(vector):
    new_unlocks = find_new_unlocks(summarize_vector(vector), set(vector["unlockedIds"]))

    assert [achievement.id for achievement in new_unlocks] == vector["expectedNewIds"]
