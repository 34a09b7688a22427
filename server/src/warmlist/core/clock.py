from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Drop the precision that JavaScript clients cannot send back."""
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def format_instant(instant: datetime) -> str:
    """Format like JavaScript's `toISOString`, whose fixed width lets devices compare as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_utc_instant(local_date: date, timezone: str, hour: int = 0) -> datetime:
    """Return the instant at which `hour` starts on `local_date` in `timezone`.

    An hour that daylight saving skips resolves to the following hour.
    """
    return datetime.combine(local_date, time(hour), ZoneInfo(timezone)).astimezone(UTC)
