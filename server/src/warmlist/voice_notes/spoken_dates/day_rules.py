"""Expressions that name one day: "Friday", "March third", "in two weeks", "Easter"."""

from calendar import monthrange
from collections.abc import Sequence
from datetime import date, timedelta

from dateutil.easter import easter
from dateutil.relativedelta import MO, TH, relativedelta
from dateutil.rrule import DAILY, rrule

from warmlist.voice_notes.patterns import build_alternation, join_alternatives
from warmlist.voice_notes.spoken_dates.rule import RECENT_PAST_DAYS, Groups, build_day_rule
from warmlist.voice_notes.spoken_dates.vocabulary import (
    BARE_DATE_LEAD,
    CARDINAL,
    COUNT,
    MONTH,
    MONTHS,
    ORDINAL,
    PERIOD_LEAD,
    WEEKDAY,
    WEEKDAYS,
    parse_number,
)

DAY_OFFSETS = {
    "today": 0,
    "tonight": 0,
    "this afternoon": 0,
    "this evening": 0,
    "end of day": 0,
    "end of the day": 0,
    "tomorrow": 1,
    "first thing in the morning": 1,
    "day after tomorrow": 2,
}
UNIT_LENGTHS = {
    "hour": relativedelta(hours=1),
    "day": relativedelta(days=1),
    "week": relativedelta(days=7),
    "fortnight": relativedelta(days=14),
    "month": relativedelta(months=1),
    "year": relativedelta(months=12),
}
HOLIDAYS = {
    "christmas": relativedelta(month=12, day=25),
    "new year's": relativedelta(month=1, day=1),
    "valentine's day": relativedelta(month=2, day=14),
    "labor day": relativedelta(month=9, day=1, weekday=MO(1)),
    "memorial day": relativedelta(month=5, day=31, weekday=MO(-1)),
    "halloween": relativedelta(month=10, day=31),
    "thanksgiving": relativedelta(month=11, day=1, weekday=TH(4)),
}


def resolve_named_day(groups: Groups, today: date) -> date:
    return today + timedelta(days=DAY_OFFSETS[groups["name"]])


def resolve_next_morning(_groups: Groups, today: date) -> date:
    return today + timedelta(days=1)


def resolve_weekday(groups: Groups, today: date) -> date:
    weekday = WEEKDAYS[groups["weekday"]]
    return today + relativedelta(days=1, weekday=weekday)


def resolve_weekday_after_next(groups: Groups, today: date) -> date:
    return resolve_weekday(groups, today) + timedelta(weeks=1)


def resolve_weekday_of_next_week(groups: Groups, today: date) -> date:
    return today + timedelta(days=7 - today.weekday() + WEEKDAYS[groups["weekday"]])


def resolve_duration(groups: Groups, today: date) -> date:
    origin = today + timedelta(days=DAY_OFFSETS.get(groups.get("origin", ""), 0))
    if groups.get("weekday"):
        origin = resolve_weekday(groups, today)
    count = parse_number(groups["count"])
    if groups["business"] and groups["unit"] == "day":
        business_days = rrule(DAILY, dtstart=origin + timedelta(days=1), byweekday=range(5))
        return business_days[max(count - 1, 0)].date()
    length = UNIT_LENGTHS[groups["unit"]]
    if groups["unit"] == "hour":
        return origin + timedelta(days=count // 24)
    half_length = ((origin + length) - origin) // 2 if groups["half"] else timedelta()
    return origin + length * count + half_length


def resolve_calendar_date(groups: Groups, today: date) -> date | None:
    month = MONTHS.get(groups["month"]) or int(groups["month"])
    day = parse_number(groups["day"])
    # Eight years always hold a 29 February.
    years: Sequence[int] = range(today.year - 1, today.year + 9)
    if groups["year"]:
        years = [today.year + 1 if groups["year"] == "next year" else int(groups["year"])]
    dates = [date(year, month, day) for year in years if 1 <= day <= monthrange(year, month)[1]]
    earliest_date = today - timedelta(days=RECENT_PAST_DAYS)
    return next((value for value in dates if groups["year"] or value >= earliest_date), None)


def resolve_day_of_month(groups: Groups, today: date) -> date | None:
    day = parse_number(groups["day"])
    first_offset = 1 if groups["next"] else 0
    dates = (today + relativedelta(months=offset, day=day) for offset in range(first_offset, 4))
    # Said on the 1st, "the 1st" is next month's, as "Monday" on a Monday is next week's.
    return next((value for value in dates if value.day == day and value > today), None)


def resolve_numbered_weekday(groups: Groups, today: date) -> date:
    weekday = WEEKDAYS[groups["weekday"]]
    if groups["number"] == "last":
        offset = relativedelta(day=31, days=-6, weekday=weekday)
    else:
        offset = relativedelta(weeks=parse_number(groups["number"]) - 1, weekday=weekday)
    month = MONTHS[groups["month"]]
    dates = (date(year, month, 1) + offset for year in (today.year, today.year + 1))
    return next(value for value in dates if value >= today)


def resolve_holiday(groups: Groups, today: date) -> date:
    years = (today.year, today.year + 1)
    if groups["name"] == "easter":
        dates = [easter(year) for year in years]
    else:
        dates = [date(year, 1, 1) + HOLIDAYS[groups["name"]] for year in years]
    return next(value for value in dates if value >= today)


DAY_PART = (
    r"(?: (?:in the )?(?:morning|afternoon|evening|night|lunchtime)| first thing| end of day"
    r"| [ap]m)?"
)
END_OF_DAY = r"(?:the )?end of (?:the )?(?:day|play)"
NAMED_WEEKDAY = rf"(?P<weekday>{WEEKDAY})"
LEADING_WEEKDAY = rf"(?:(?:this |next )?{WEEKDAY},? )?"
UNIT = join_alternatives(UNIT_LENGTHS)
APPROXIMATION = r"(?:about |around |roughly |like |maybe |say )"
# "two", "two or three", "2-3"
COUNT_RANGE = rf"(?P<count>{COUNT})(?:(?: or | to |-){CARDINAL})?"
# "business days", "week and a half"
DURATION_UNIT = rf"(?P<business>business |working )?(?P<unit>{UNIT})s?(?P<half> and a half)?"
DURATION = rf"{APPROXIMATION}?{COUNT_RANGE} (?:more )?{DURATION_UNIT}(?: or (?:so|two))?"
YEAR = r"(?:,? (?P<year>20\d\d|next year))?"
# The number in "in March 20 people came" is no day.
NOT_A_QUANTITY = rf"(?! (?:{UNIT}s?|percent|hundred|thousand|million|people|o'clock|[ap]m)\b|[%:])"
# "We may first ask"
NOT_MODAL_MAY = r"(?<!\bi )(?<!\bwe )(?<!\bhe )(?<!\bshe )(?<!\bthey )(?<!\bit )(?<!\byou )"
# "The second" is a date only if no noun follows; "the fifteenth" is unless a ranked noun does.
LOW_ORDINAL = build_alternation("first, second, third, fourth, forth, fifth")
AFTER_DATE_WORD = build_alternation(
    """and, but, so, or, at, to, about, for, with, in, if, when, because, then, also, i, we, he,
    she, they, it, the, her, his, their, is, which, that, oh, remind, need, send, call, ask, stop,
    get, make, don't, should, must, please, email, book, bring, wish, check,
    actually, no, sorry, wait, instead, too, before, after, once, unless, follow, confirm, text"""
)
PHRASE_END = rf"(?= ?(?:$|[,.;:()\u2022])| (?:{AFTER_DATE_WORD}|re)\b)"
RANKED_NOUN = build_alternation(
    """floor, time, hole, anniversary, birthday, century, street, avenue, grade, year, edition,
    place, hire, employee, person, one, annual, hour, version, round, of (?!th|next)"""
)
# Not "the second quote"
NOT_A_LOW_RANK = rf"(?!{LOW_ORDINAL} (?!{AFTER_DATE_WORD}\b|of (?:the|this|next) month))"
OF_MONTH = r"(?: of (?:the|this|(?P<next>next)) month)?"
# "fifteenth", "3rd of next month", but not "tenth floor"
DAY_OF_MONTH = rf"{NOT_A_LOW_RANK}(?P<day>{ORDINAL})(?! {RANKED_NOUN}\b){OF_MONTH}"


DAY_RULES = [
    build_day_rule(
        "tomorrow morning",
        rf"(?:the |later )?(?P<name>{join_alternatives(DAY_OFFSETS)}){DAY_PART}",
        resolve_named_day,
    ),
    build_day_rule("end of day Friday", rf"{END_OF_DAY} (?:on )?{NAMED_WEEKDAY}", resolve_weekday),
    build_day_rule(
        "end of day tomorrow", rf"{END_OF_DAY} (?P<name>today|tomorrow)", resolve_named_day
    ),
    build_day_rule(
        "this Friday",
        rf"(?:(?:this coming|this|next|the coming) )?{NAMED_WEEKDAY}(?: this week)?{DAY_PART}"
        rf"(?:(?: or |/|-){WEEKDAY})?",
        resolve_weekday,
    ),
    build_day_rule(
        "this week, on Friday",
        rf"(?:later )?this week,? (?:on |by )?{NAMED_WEEKDAY}{DAY_PART}",
        resolve_weekday,
    ),
    build_day_rule(
        "the Friday after next",
        rf"(?:the )?{NAMED_WEEKDAY} (?:after next|week)",
        resolve_weekday_after_next,
    ),
    build_day_rule(
        "the following Friday", rf"the following {NAMED_WEEKDAY}", resolve_weekday_after_next
    ),
    build_day_rule(
        "Friday of next week",
        rf"{NAMED_WEEKDAY}(?: or {WEEKDAY})?{DAY_PART} (?:of )?next week",
        resolve_weekday_of_next_week,
    ),
    build_day_rule(
        "next week, maybe Friday",
        rf"next week,? (?:on |by |maybe |probably |say )?{NAMED_WEEKDAY}{DAY_PART}",
        resolve_weekday_of_next_week,
    ),
    build_day_rule(
        "in two weeks",
        rf"(?:in|within|(?:in|within|over) the next) {DURATION}(?:'?s? time| from now)?",
        resolve_duration,
    ),
    build_day_rule(
        "check back 6 months",
        rf"{BARE_DATE_LEAD}(?!to |for |an? hour){DURATION}(?! before| after){PHRASE_END}",
        resolve_duration,
    ),
    build_day_rule(
        "give it a week",
        rf"(?:(?:give|leave) (?:it|her|him|them)|wait) {DURATION}",
        resolve_duration,
    ),
    build_day_rule(
        "a week from Friday",
        rf"(?:in )?{DURATION} (?:out|away|(?:from|on) (?:now|(?P<origin>today|tomorrow)"
        rf"|(?:this |next )?{NAMED_WEEKDAY}))",
        resolve_duration,
    ),
    build_day_rule(
        "March third",
        rf"{NOT_MODAL_MAY}{LEADING_WEEKDAY}(?P<month>{MONTH}) (?:the )?"
        rf"(?P<day>{ORDINAL}|{CARDINAL}){NOT_A_QUANTITY}{YEAR}",
        resolve_calendar_date,
    ),
    build_day_rule(
        "the 3rd of March",
        rf"{LEADING_WEEKDAY}(?:the )?(?P<day>{ORDINAL}|\d\d?) (?:of )?(?P<month>{MONTH})"
        rf"(?! (?:be|have|not)\b){YEAR}",
        resolve_calendar_date,
    ),
    build_day_rule(
        "the first Monday in March",
        rf"the (?P<number>first|second|third|fourth|last) {NAMED_WEEKDAY} (?:in|of) "
        rf"(?P<month>{MONTH})",
        resolve_numbered_weekday,
    ),
    build_day_rule(
        "2027-03-03",
        r"(?P<year>20\d\d)-(?P<month>0[1-9]|1[0-2])-(?P<day>\d\d)",
        resolve_calendar_date,
    ),
    build_day_rule(
        "the fifteenth",
        rf"(?<!with )(?:{LEADING_WEEKDAY}the|{WEEKDAY}) {DAY_OF_MONTH}",
        resolve_day_of_month,
    ),
    build_day_rule(
        "due 15th",
        rf"(?<!the )(?<!his )(?<!their )(?=\d){DAY_OF_MONTH}{PHRASE_END}",
        resolve_day_of_month,
    ),
    build_day_rule(
        "before Christmas",
        rf"{PERIOD_LEAD}(?P<name>easter|{join_alternatives(HOLIDAYS)})",
        resolve_holiday,
    ),
    # "Call him in the morning" has a due date, and "she runs in the morning" is no event.
    build_day_rule(
        "in the morning", r"(?<!\d )(?<!early )in the morning", resolve_next_morning, is_vague=True
    ),
]
