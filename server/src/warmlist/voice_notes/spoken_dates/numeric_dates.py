"""Spells out dates such as "2/1", whose meaning depends on the user's region."""

from functools import cache
from re import Match

from babel import Locale, UnknownLocaleError
from babel.dates import get_month_names

from warmlist.voice_notes.patterns import build_alternation, compile_pattern

MONTH_NAMES = get_month_names(locale="en")
# Before one of these, the numbers are a fraction or a size.
MEASURE = build_alternation(
    """of, off, inch(?:es)?, days?, hours?, hrs?, acres?, miles?, tons?, hp,
    price, baths?, cups?, lbs?, down, up ?front, deposit, paid, done, split, share, pipe, ply,
    plywood, copper, pex, drywall, thick, size, full, page, stars?, arm, time, way, now, units?"""
)
# Not part of a path, a price or a score ("rated 4/5"), and not "24/7".
DATE_START = r"(?<![\w/.$#-])(?<!size )(?<!rated )(?<!pain )(?<!scored )(?<!\ba )(?!24/7\b)"
# Not "3/4 inch"
DATE_END = rf"(?![\w/\"\u201d%]|[ -]{MEASURE}\b)"
NUMERIC_DATE = compile_pattern(
    rf"{DATE_START}(?P<first>\d\d?)/(?P<second>\d\d?)(?:/(?:20)?(?P<year>\d\d))?{DATE_END}"
)


@cache
def is_month_first(region: str) -> bool:
    try:
        pattern = Locale.parse(f"und_{region}").date_formats["short"].pattern
    except (UnknownLocaleError, ValueError):
        return False
    return bool(pattern.index("M") < pattern.index("d"))


def spell_numeric_date(match: Match[str], region: str) -> str:
    """Turn a match of NUMERIC_DATE into "February 1". A number above 12 is always the day."""
    first, second = int(match["first"]), int(match["second"])
    is_first_month = second > 12 or (first <= 12 and is_month_first(region))
    month, day = (first, second) if is_first_month else (second, first)
    if month not in MONTH_NAMES or not 1 <= day <= 31:
        return match.group()
    return f"{MONTH_NAMES[month]} {day}" + (f" 20{match['year']}" if match["year"] else "")
