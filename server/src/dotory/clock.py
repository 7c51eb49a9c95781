from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo, available_timezones

Clock = Callable[[], datetime]

DEFAULT_TIMEZONE = "Asia/Seoul"
TIMEZONE_NAMES = frozenset(available_timezones())


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def resolve_timezone(name: str | None) -> str:
    """A device's unknown zone must not block its sign-up, so it gets the default."""
    return name if name is not None and name in TIMEZONE_NAMES else DEFAULT_TIMEZONE
