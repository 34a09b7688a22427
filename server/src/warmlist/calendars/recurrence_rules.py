"""Refuses the recurrence rules whose expansion would take unbounded time."""

import calendar
from datetime import date, datetime

from dateutil.rrule import rrulestr
from icalendar import vRecur

SUPPORTED_FREQUENCIES = ("DAILY", "WEEKLY", "MONTHLY", "YEARLY")
TIME_OF_DAY_PARTS = ("BYHOUR", "BYMINUTE", "BYSECOND")
MIN_START_YEAR = 1970
# Holds every layout of a year, and ends soon before the last year that dateutil searches.
PROBE_YEARS = range(9989, 9949, -1)


def validate_event_rule(rule: vRecur, start: date) -> None:
    """Raise `ValueError` unless `rule` occurs, at most once a day."""
    if start.year < MIN_START_YEAR:
        raise ValueError(f"a series must start in {MIN_START_YEAR} or later, got {start.year}")
    validate_rule(rule, start, SUPPORTED_FREQUENCIES)


def validate_rule(rule: vRecur, start: date, frequencies: tuple[str, ...]) -> None:
    if rule.get("FREQ", [None])[0] not in frequencies:
        raise ValueError(f"FREQ must be one of {frequencies}, got {rule.get('FREQ')}")
    if rule.get("INTERVAL", [1])[0] < 1:
        raise ValueError(f"INTERVAL must be positive, got {rule['INTERVAL']}")
    if any(len(rule.get(part, ())) > 1 for part in TIME_OF_DAY_PARTS):
        raise ValueError(f"each of {TIME_OF_DAY_PARTS} must have at most one value")
    if not _has_occurrence(rule, start):
        raise ValueError("the rule matches no date")


def _has_occurrence(rule: vRecur, start: date) -> bool:
    """Search from a late year, because dateutil gives up on 30 February only in the year 9999."""
    layout = calendar.monthrange(start.year, 2)
    year = next(year for year in PROBE_YEARS if calendar.monthrange(year, 2) == layout)
    endless_rule = vRecur({name: rule[name] for name in rule if name not in ("COUNT", "UNTIL")})
    probe_start = datetime(year, start.month, start.day)  # noqa: DTZ001 (only dates matter)
    occurrences = rrulestr(endless_rule.to_ical().decode(), dtstart=probe_start)
    return next(iter(occurrences), None) is not None
