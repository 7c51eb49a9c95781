from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

TODAY = date(2027, 1, 10)
NOON_IN_SEOUL = datetime(2027, 1, 10, 3, tzinfo=UTC)


def format_days_ago(day_count):
    return (TODAY - timedelta(days=day_count)).isoformat()


@dataclass
class FixedClock:
    now: datetime = NOON_IN_SEOUL

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
