"""Expressions that name a period, or a part of it: "early next week", "in Q2", "mid March"."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import SA, relativedelta

from warmlist.voice_notes.patterns import build_alternation, compile_phrase, join_alternatives
from warmlist.voice_notes.spoken_dates.day_rules import PHRASE_END
from warmlist.voice_notes.spoken_dates.rule import DateRule, Groups, build_day_rule
from warmlist.voice_notes.spoken_dates.vocabulary import (
    BARE_DATE_LEAD,
    MONTH,
    MONTHS,
    PERIOD_LEAD,
    parse_number,
)

MONTH_COUNTS = {"month": 1, "quarter": 3, "year": 12}
# Meteorological seasons of the northern hemisphere.
SEASON_FIRST_MONTHS = {"spring": 3, "summer": 6, "fall": 9, "autumn": 9, "winter": 12}
MIDDLE_DAY_OF_MONTH = 15


@dataclass(frozen=True)
class Period:
    first_day: date
    middle_day: date
    last_day: date


def build_month_period(first_day: date, month_count: int) -> Period:
    middle_day = first_day + relativedelta(
        months=month_count // 2, day=MIDDLE_DAY_OF_MONTH if month_count % 2 else 1
    )
    return Period(first_day, middle_day, first_day + relativedelta(months=month_count, days=-1))


def build_yearly_period(first_month: int, month_count: int, groups: Groups, today: date) -> Period:
    """Return the earliest such period that has not ended, or that starts later after "next"."""
    if groups.get("year"):
        year = today.year + 1 if groups["year"] == "next year" else int(groups["year"])
        return build_month_period(date(year, first_month, 1), month_count)
    periods = (
        build_month_period(date(year, first_month, 1), month_count)
        for year in range(today.year - 1, today.year + 2)
    )
    if groups.get("next"):
        return next(period for period in periods if period.first_day > today)
    return next(period for period in periods if period.last_day >= today)


def get_work_week(groups: Groups, today: date) -> Period:
    is_weekend = today.weekday() >= SA.weekday
    week_offset = 2 if groups.get("after_next") else int(bool(groups.get("next")) or is_weekend)
    monday = today + timedelta(days=-today.weekday(), weeks=week_offset)
    return Period(monday, monday + timedelta(days=2), monday + timedelta(days=4))


def get_relative_period(groups: Groups, today: date) -> Period:
    month_count = MONTH_COUNTS[groups["unit"]]
    first_month = today.month - (today.month - 1) % month_count
    offset = relativedelta(months=month_count if groups.get("next") else 0)
    return build_month_period(date(today.year, first_month, 1) + offset, month_count)


def get_named_month(groups: Groups, today: date) -> Period:
    return build_yearly_period(MONTHS[groups["month"]], 1, groups, today)


def get_named_quarter(groups: Groups, today: date) -> Period:
    return build_yearly_period(parse_number(groups["quarter"]) * 3 - 2, 3, groups, today)


def get_season(groups: Groups, today: date) -> Period:
    return build_yearly_period(SEASON_FIRST_MONTHS[groups["season"]], 3, groups, today)


def get_new_year(_groups: Groups, today: date) -> Period:
    return build_month_period(date(today.year + (today.month > 1), 1, 1), 1)


def select_day(period: Period, groups: Groups, today: date) -> date:
    """Return the named part of `period`. A period in progress is due by its last day."""
    if groups.get("late"):
        return period.last_day
    day = period.middle_day if groups.get("middle") else period.first_day
    if groups.get("week_number"):
        day += timedelta(weeks=parse_number(groups["week_number"]) - 1)
    if groups.get("early") and day <= today <= period.middle_day:
        return period.middle_day
    return day if day > today else period.last_day


def build_period_rule(
    example: str,
    pattern: str,
    get_period: Callable[[Groups, date], Period],
    *,
    is_vague: bool = False,
) -> DateRule:
    def resolve_period(groups: Groups, today: date) -> date:
        return select_day(get_period(groups, today), groups, today)

    return DateRule(example, compile_phrase(pattern), resolve_period, is_vague)


def resolve_weekend(_groups: Groups, today: date) -> date:
    return today + relativedelta(weekday=SA)


def resolve_after_weekend(_groups: Groups, today: date) -> date:
    return today + relativedelta(days=1, weekday=0)


EARLY = build_alternation(
    "early, early in, start of, beginning of, top of, first thing, first half of"
)
MIDDLE = build_alternation("mid, middle of, halfway through, second half of")
LATE = build_alternation(
    "late, late in, later, later in, end of, end, close of, last week of, last day of"
)
NUMBERED_WEEK = r"(?P<week_number>first|second|third|1st|2nd|3rd) week(?: of| in)?"
PART_NAME = rf"(?:(?P<early>{EARLY})|(?P<middle>{MIDDLE})|(?P<late>{LATE})|{NUMBERED_WEEK})"
# "early", "the very end of", "the second week of"
PART = rf"(?:the )?(?:very )?{PART_NAME}[ -]?"
THIS_OR_NEXT = r"(?:this coming|this|the coming|(?P<next>next))"
# "moved to | March", "set for | Q2"
RESCHEDULED_LEAD = join_alternatives(
    f"(?<={words} )" for words in ("[^e]ed to", "ed for", "back to", "set for", r"\bdue")
)
# Not "send him March figures".
BARE_MONTH_LEAD = rf"{BARE_DATE_LEAD}(?=\w+{PHRASE_END})"
NAMED_PERIOD_LEAD = rf"(?:{PART}|{PERIOD_LEAD}|{RESCHEDULED_LEAD}|{BARE_MONTH_LEAD})"
YEAR = r"(?: (?:of )?(?P<year>20\d\d|next year))?"
NAMED_MONTH = rf"(?P<month>{MONTH})(?!'s|(?<=may) (?:be|have|not)\b){YEAR}"
QUARTER = rf"(?:q|q\.|queue|cue) ?(?P<quarter>[1-4]|one|two|to|too|three|four|for){YEAR}"
SPELLED_QUARTER = rf"(?:the )?(?P<quarter>first|second|third|fourth) quarter{YEAR}"
SEASON = rf"(?P<season>{join_alternatives(SEASON_FIRST_MONTHS)})"

PERIOD_RULES = [
    build_period_rule("early next week", rf"(?:{PART})?{THIS_OR_NEXT} week", get_work_week),
    build_period_rule("end of the week", rf"{PART}(?:the )?week", get_work_week),
    build_period_rule(
        "the week after next", r"(?:the )?(?P<after_next>week after next)", get_work_week
    ),
    build_period_rule(
        "before the weekend", r"(?P<late>before the weekend|within the week)", get_work_week
    ),
    build_period_rule(
        "next month", rf"(?:{PART})?{THIS_OR_NEXT} (?P<unit>month|quarter)", get_relative_period
    ),
    build_period_rule(
        "next year",
        rf"(?:{PART})?{THIS_OR_NEXT} (?P<unit>year)",
        get_relative_period,
        is_vague=True,
    ),
    build_period_rule(
        "end of the quarter", rf"{PART}(?:the )?(?P<unit>month|quarter|year)", get_relative_period
    ),
    build_period_rule(
        "month end", r"(?P<unit>month|quarter|year)[ -](?P<late>end)", get_relative_period
    ),
    build_period_rule(
        "mid March",
        rf"(?:{NAMED_PERIOD_LEAD}|(?:this|(?P<next>next)) (?!may)){NAMED_MONTH}",
        get_named_month,
    ),
    build_period_rule("in Q2", rf"{NAMED_PERIOD_LEAD}{QUARTER}", get_named_quarter),
    build_period_rule(
        "in the second quarter", rf"(?:{PART}|{PERIOD_LEAD}){SPELLED_QUARTER}", get_named_quarter
    ),
    build_period_rule(
        "this summer",
        rf"(?:(?:{PART}|{PERIOD_LEAD})(?:the )?|{THIS_OR_NEXT} ){SEASON}",
        get_season,
        is_vague=True,
    ),
    build_period_rule(
        "for March", rf"(?<=\bfor ){NAMED_MONTH}{PHRASE_END}", get_named_month, is_vague=True
    ),
    build_period_rule(
        "in the new year",
        r"in the new year|after the (?:holidays|new year)",
        get_new_year,
        is_vague=True,
    ),
    build_day_rule(
        "over the weekend", r"(?:this|next|over the|at the|on the|by the) weekend", resolve_weekend
    ),
    build_day_rule("after the weekend", r"after the weekend", resolve_after_weekend),
]
