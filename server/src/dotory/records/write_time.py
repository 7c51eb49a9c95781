from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from dotory.clock import get_local_date

MAX_DEVICE_LEAD = timedelta(minutes=10)
MAX_DEVICE_LAG = timedelta(days=400)


@dataclass(frozen=True)
class WriteTime:
    instant: datetime
    today: date


def resolve_write_time(written_at: datetime | None, now: datetime, timezone: str) -> WriteTime:
    """Use the device's `written_at` when it is plausible, and otherwise `now` in `timezone`."""
    if written_at is not None and -MAX_DEVICE_LAG <= written_at - now <= MAX_DEVICE_LEAD:
        return WriteTime(written_at.astimezone(UTC), written_at.date())
    return WriteTime(now, get_local_date(now, timezone))
