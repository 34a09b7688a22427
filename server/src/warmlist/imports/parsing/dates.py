"""Dates as exports and spreadsheets spell them.

General date libraries guess the order of day and month value by value and invent missing parts.
Here the order is an argument, decided once per column.
"""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from enum import StrEnum
from functools import cache, lru_cache
from typing import Final, NamedTuple

from babel.dates import get_month_names

from warmlist.core.text import fold_text, split_folded_words
from warmlist.imports.rows import IssueCode


class DateOrder(StrEnum):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"


class DateParts(NamedTuple):
    year: int | None
    month: int
    day: int


class DateError(ValueError):
    def __init__(self, code: IssueCode) -> None:
        super().__init__(code)
        self.code = code


MIN_YEAR = 1900
# Apple writes 1604 for an unknown year; other address books write 0, 1 or 4.
_UNKNOWN_YEARS = frozenset({0, 1, 4, 1604})
_LEAP_YEAR = 2000
_SPREADSHEET_EPOCH = date(1899, 12, 30)
_MAX_DATE_LENGTH = 60

_ENGLISH_LOCALES = ("en",)
# Croatian is excluded: its "listopad" is October, and the Polish and Czech one is November.
_MONTH_NAME_LOCALES = (
    *("en", "en_GB", "de", "de_AT", "fr", "es", "es_MX", "it", "pt", "nl", "sv", "da", "nb", "fi"),
    *("pl", "cs", "sk", "hu", "ro", "tr", "ru", "uk", "el"),
)
_NAME_WIDTHS: Final = ("wide", "abbreviated")
_NAME_CONTEXTS: Final = ("format", "stand-alone")
# Excel's German abbreviation of March, which the locale data lacks.
_SPREADSHEET_MONTHS = {"mrz": 3}

# Outlook writes 0/0/00 or 1/1/4501 for "no date".
_NO_DATE_PATTERN = re.compile(r"[0./ :-]*|0?1[./-]0?1[./-]4501|4501-01-01")
_TIME_PATTERN = re.compile(r"(?:,? (?:at )?\d{1,2}:\d\d|(?<=\d)T\d).*")
_YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[./年년-]? ?(\d\d|\d(?=\D))[./月월-]? ?(\d{1,2})[.日일]?")
_NO_YEAR_PATTERN = re.compile(r"--(\d\d)-?(\d\d)")
_SERIAL_NUMBER_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
_NUMERIC_PATTERN = re.compile(r"(\d{1,2})([./-]) ?(\d{1,2})(?:\2 ?(\d{4}|\d\d)?)?")


def parse_date_parts(text: str, order: DateOrder | None, today: date) -> DateParts | None:
    """Return None for an empty or placeholder `text`; raise DateError for an unusable one."""
    if _NO_DATE_PATTERN.fullmatch(text):
        return None
    if len(text) > _MAX_DATE_LENGTH:
        raise DateError(IssueCode.INVALID_DATE)
    return _parse_day(_TIME_PATTERN.sub("", text), order, today)


def parse_past_date(text: str, order: DateOrder | None, today: date) -> date | None:
    parts = parse_date_parts(text, order, today)
    if parts is None:
        return None
    if parts.year is None:
        raise DateError(IssueCode.INVALID_DATE)
    return date(parts.year, parts.month, parts.day)


def parse_birthday(text: str, order: DateOrder | None, today: date) -> str | None:
    """Return `YYYY-MM-DD`, or `--MM-DD` when the year is unknown."""
    parts = parse_date_parts(text, order, today)
    if parts is None:
        return None
    return f"{parts.year or '-'}-{parts.month:02}-{parts.day:02}"


def detect_date_order(values: Iterable[str]) -> DateOrder | None:
    """Return the order that `values` prove, or None when they leave it open or disagree."""
    proven_orders: set[DateOrder] = set()
    separators: set[str] = set()
    for match in filter(None, map(_match_numeric_date, values)):
        separators.add(match[2])
        first, second = int(match[1]), int(match[3])
        if second <= 12 < first <= 31:
            proven_orders.add(DateOrder.DAY_FIRST)
        elif first <= 12 < second <= 31:
            proven_orders.add(DateOrder.MONTH_FIRST)
    # Every locale that separates with dots writes the day first.
    if not proven_orders and separators == {"."}:
        return DateOrder.DAY_FIRST
    return proven_orders.pop() if len(proven_orders) == 1 else None


def is_ambiguous_date(text: str) -> bool:
    match = _match_numeric_date(text)
    return match is not None and _is_ambiguous_pair(int(match[1]), int(match[3]))


def _match_numeric_date(text: str) -> re.Match[str] | None:
    return _NUMERIC_PATTERN.fullmatch(_TIME_PATTERN.sub("", text[:_MAX_DATE_LENGTH]))


def _is_ambiguous_pair(first: int, second: int) -> bool:
    return first != second and 1 <= first <= 12 and 1 <= second <= 12


@lru_cache(maxsize=16_384)
def _parse_day(text: str, order: DateOrder | None, today: date) -> DateParts:
    year, month, day = _split_day(text, order, today)
    if year in _UNKNOWN_YEARS:
        year = None
    try:
        parsed_date = date(year or _LEAP_YEAR, month, day)
    except ValueError:
        raise DateError(IssueCode.INVALID_DATE) from None
    if parsed_date.year < MIN_YEAR:
        raise DateError(IssueCode.INVALID_DATE)
    # The exporting system's time zone can be a day ahead of the user's.
    if parsed_date > today + timedelta(days=1):
        raise DateError(IssueCode.FUTURE_DATE)
    return DateParts(year, month, day)


def _split_day(text: str, order: DateOrder | None, today: date) -> DateParts:
    if match := _SERIAL_NUMBER_PATTERN.fullmatch(text):
        serial_date = _SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
        return DateParts(serial_date.year, serial_date.month, serial_date.day)
    if match := _YEAR_FIRST_PATTERN.fullmatch(text):
        return DateParts(int(match[1]), int(match[2]), int(match[3]))
    if match := _NO_YEAR_PATTERN.fullmatch(text):
        return DateParts(None, int(match[1]), int(match[2]))
    if match := _NUMERIC_PATTERN.fullmatch(text):
        month, day = _order_month_and_day(int(match[1]), int(match[3]), order)
        return DateParts(_expand_year(match[4], today), month, day)
    return _split_day_with_month_name(text, today)


def _order_month_and_day(first: int, second: int, order: DateOrder | None) -> tuple[int, int]:
    if not _is_ambiguous_pair(first, second):
        return min(first, second), max(first, second)
    if order is None:
        raise DateError(IssueCode.AMBIGUOUS_DATE)
    return (second, first) if order is DateOrder.DAY_FIRST else (first, second)


def _split_day_with_month_name(text: str, today: date) -> DateParts:
    words = split_folded_words(re.sub(r"\d+", " ", text))
    # The other locales' data takes 20 MB, so it is loaded only for a word that needs it.
    months_by_name = _load_months_by_name(_ENGLISH_LOCALES)
    if not all(word in months_by_name for word in words):
        months_by_name = _load_months_by_name(_MONTH_NAME_LOCALES)
    months = [months_by_name[word] for word in words if word in months_by_name]
    numbers = re.findall(r"\d+", text)
    if numbers and len(numbers[0]) == 4:
        numbers.reverse()
    if not months or not 1 <= len(numbers) <= 2 or len(numbers[0]) > 2:
        raise DateError(IssueCode.INVALID_DATE)
    year_text = numbers[1] if len(numbers) == 2 else None
    return DateParts(_expand_year(year_text, today), months[-1], int(numbers[0]))


@cache
def _load_months_by_name(locales: tuple[str, ...]) -> dict[str, int]:
    return _SPREADSHEET_MONTHS | {
        fold_text(name): month
        for locale in locales
        for width in _NAME_WIDTHS
        for context in _NAME_CONTEXTS
        for month, name in get_month_names(width, context, locale).items()
    }


def expand_short_year(short_year: int, today: date) -> int:
    """Read a two-digit year as the latest one that is not after `today`."""
    return today.year - (today.year - short_year) % 100


def _expand_year(year_text: str | None, today: date) -> int | None:
    if year_text is None:
        return None
    if len(year_text) == 2:
        return expand_short_year(int(year_text), today)
    if len(year_text) != 4:
        raise DateError(IssueCode.INVALID_DATE)
    return int(year_text)
