from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from dotory.achievements.streak import count_longest_unbroken_streak
from dotory.catalog.service import GRADE_BY_QUALIFICATION_CODE

# Category ID, qualification code, event types, record count and maximum distance in km.
RecordGroup = tuple[str, str | None, Sequence[str], int, float | None]


class RecordKind(NamedTuple):
    """The attributes of a record that a count rule can filter on."""

    category_id: str
    grade: str | None
    event_types: frozenset[str]


@dataclass(frozen=True)
class ActivitySummary:
    record_count_by_kind: Counter[RecordKind]
    max_distance_km_by_category: dict[str, float]
    visit_count_by_province: Counter[str]
    streak_day_count: int


def summarize_activity(
    record_groups: Iterable[RecordGroup],
    record_dates: Iterable[date],
    visit_provinces: Iterable[str],
    today: date,
) -> ActivitySummary:
    """`visit_provinces` has one entry for each visited district."""
    record_counts: Counter[RecordKind] = Counter()
    max_distances: dict[str, float] = {}
    for category_id, code, event_types, record_count, distance_km in record_groups:
        grade = GRADE_BY_QUALIFICATION_CODE.get(code) if code else None
        record_counts[RecordKind(category_id, grade, frozenset(event_types))] += record_count
        if distance_km is not None:
            max_distances[category_id] = max(distance_km, max_distances.get(category_id, 0))
    return ActivitySummary(
        record_count_by_kind=record_counts,
        max_distance_km_by_category=max_distances,
        visit_count_by_province=Counter(visit_provinces),
        streak_day_count=count_longest_unbroken_streak(set(record_dates), today),
    )
