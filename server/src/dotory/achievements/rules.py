"""The rule engine. The app has its counterpart, and both run catalog/rule-vectors.json."""

from collections.abc import Set
from typing import assert_never

from dotory.achievements.summary import ActivitySummary
from dotory.catalog.schemas import Achievement, ProvinceCompleteRule, RecordCountRule, Rule
from dotory.catalog.service import ACHIEVEMENTS, DISTRICT_COUNT_BY_PROVINCE


def count_matching_records(rule: RecordCountRule, summary: ActivitySummary) -> int:
    return sum(
        record_count
        for kind, record_count in summary.record_count_by_kind.items()
        if (rule.category_id is None or rule.category_id == kind.category_id)
        and (rule.event_type is None or rule.event_type in kind.event_types)
        and (rule.grades is None or kind.grade in rule.grades)
    )


def has_complete_province(rule: ProvinceCompleteRule, summary: ActivitySummary) -> bool:
    return any(
        visit_count >= DISTRICT_COUNT_BY_PROVINCE[province] >= rule.min_district_count
        for province, visit_count in summary.visit_count_by_province.items()
        if rule.province is None or rule.province == province
    )


def is_category_clear(category_id: str, unlocked_ids: Set[str]) -> bool:
    return all(
        achievement.id in unlocked_ids
        for achievement in ACHIEVEMENTS
        if achievement.category_id == category_id and achievement.type != "cumulative"
    )


def is_rule_met(rule: Rule, summary: ActivitySummary, unlocked_ids: Set[str]) -> bool:
    match rule.kind:
        case "recordCount":
            return count_matching_records(rule, summary) >= rule.min_count
        case "recordDistance":
            distance_km = summary.max_distance_km_by_category.get(rule.category_id, 0)
            return distance_km >= rule.min_distance_km
        case "districtCount":
            return summary.visit_count_by_province.total() >= rule.min_count
        case "provinceCount":
            return len(summary.visit_count_by_province) >= rule.min_count
        case "provinceComplete":
            return has_complete_province(rule, summary)
        case "streak":
            return summary.streak_day_count >= rule.min_day_count
        case "categoryAllClear":
            return is_category_clear(rule.category_id, unlocked_ids)
        case _:
            assert_never(rule)


def find_new_unlocks(summary: ActivitySummary, unlocked_ids: Set[str]) -> list[Achievement]:
    """Find the locked achievements whose rules hold, in catalog order."""
    locked = [achievement for achievement in ACHIEVEMENTS if achievement.id not in unlocked_ids]
    met_ids = {entry.id for entry in locked if is_rule_met(entry.rule, summary, unlocked_ids)}
    if not met_ids:
        return []
    # The second pass lets an all-clear count the unlocks of the first.
    all_ids = met_ids.union(unlocked_ids)
    return [entry for entry in locked if is_rule_met(entry.rule, summary, all_ids)]
