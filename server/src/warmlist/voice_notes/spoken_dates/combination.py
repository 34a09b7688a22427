"""Resolves two dates together where one qualifies the other: "Tuesday in two weeks"."""

from dataclasses import replace
from datetime import date, timedelta
from re import Match

from dateutil.relativedelta import relativedelta

from warmlist.voice_notes.patterns import compile_pattern
from warmlist.voice_notes.spoken_dates.day_rules import UNIT, UNIT_LENGTHS
from warmlist.voice_notes.spoken_dates.rule import DateMention
from warmlist.voice_notes.spoken_dates.vocabulary import COUNT, MONTH, WEEKDAY, parse_number

LEAD = r"(?:\w+ )*?"
# "on Tuesday", "(Tuesday pm)"
BARE_WEEKDAY = compile_pattern(rf"\(?{LEAD}(?:{WEEKDAY})(?: morning| afternoon| [ap]m)?\)?")
# "in two weeks", but not "for two weeks"
WEEK = compile_pattern(r"(?!.*\b(?:before|after(?! next)|until|for|about)\b).*\bweeks?\b.*")
# "on the 5th", without a month
BARE_DAY = compile_pattern(rf"\(?(?!.*\b{MONTH}\b){LEAD}(?:the \w+|\d\d?(?:st|nd|rd|th))\)?")
BARE_MONTH = compile_pattern(rf"(?:in |this |next ){MONTH}|next month")
OFFSET = rf"\b(?:the |(?P<count>{COUNT}) )?(?P<unit>{UNIT})s? "
# "two days | before the 25th"
OFFSET_LEAD = compile_pattern(rf"{OFFSET}$")
# "the day after the wedding | on March 3"
EVENT_OFFSET_LEAD = compile_pattern(
    rf"{OFFSET}(?P<direction>before|after) (?!that |then |and |to |i |s?he )(?:[^ ,.;]+ ){{1,3}}$"
)
MAX_OFFSET_LENGTH = 60
DIRECTIONS = {"before": -1, "ahead of": -1, "after": 1, "from": 1}


def combine_mentions(text: str, mentions: list[DateMention], today: date) -> list[DateMention]:
    combined: list[DateMention] = []
    for mention in mentions:
        previous = combined[-1] if combined else None
        is_adjacent = previous and not text[previous.end : mention.start].strip(" ,")
        if previous and is_adjacent and (value := _resolve_pair(text, previous, mention)):
            combined[-1] = replace(previous, end=mention.end, value=value, is_modifier=False)
        else:
            combined.append(_apply_offset(text, mention, previous.end if previous else 0))
    return [replace(mention, value=max(mention.value, today)) for mention in combined]


def _resolve_pair(text: str, first: DateMention, second: DateMention) -> date | None:
    """Either mention may name the day: "Tuesday in two weeks" or "in two weeks on Tuesday"."""
    return _resolve_day(text, first, second) or _resolve_day(text, second, first)


def _resolve_day(text: str, day: DateMention, anchor: DateMention) -> date | None:
    """Return the weekday or day of the month that `day` names, counted from `anchor`."""
    day_text, anchor_text = text[day.start : day.end], text[anchor.start : anchor.end]
    is_weekday = BARE_WEEKDAY.fullmatch(day_text)
    # "Tuesday | in two weeks"
    if is_weekday and WEEK.fullmatch(anchor_text):
        monday = anchor.value - timedelta(days=anchor.value.weekday())
        return monday + timedelta(days=day.value.weekday())
    # "the Friday | before the 9th"
    if is_weekday and day.is_modifier and anchor.preposition in DIRECTIONS:
        return _find_weekday(day.value.weekday(), anchor.value, DIRECTIONS[anchor.preposition])
    # "on the 5th | in March"
    if BARE_DAY.fullmatch(day_text) and BARE_MONTH.fullmatch(anchor_text):
        return anchor.value + relativedelta(day=day.value.day)
    return None


def _find_weekday(weekday: int, origin: date, direction: int) -> date:
    """Return the nearest `weekday` after `origin`, or before it if `direction` is -1."""
    days = (origin + timedelta(days=direction * distance) for distance in range(1, 8))
    return next(day for day in days if day.weekday() == weekday)


def _apply_offset(text: str, mention: DateMention, previous_end: int) -> DateMention:
    """Resolve "two days before the 25th" and "the day after the wedding on March 3"."""
    lead_range = (max(previous_end, mention.start - MAX_OFFSET_LENGTH), mention.start)
    if mention.preposition in DIRECTIONS and (offset := OFFSET_LEAD.search(text, *lead_range)):
        value = mention.value + DIRECTIONS[mention.preposition] * get_offset_length(offset)
        return replace(mention, start=offset.start(), value=value, preposition="on")
    if mention.preposition in ("on", "") and (
        offset := EVENT_OFFSET_LEAD.search(text, *lead_range)
    ):
        length = DIRECTIONS[offset["direction"].lower()] * get_offset_length(offset)
        return replace(mention, value=mention.value + length)
    return mention


def get_offset_length(offset: Match[str]) -> relativedelta:
    """Return the whole days or months that the groups `count` and `unit` of `offset` name."""
    count, unit = parse_number((offset["count"] or "one").lower()), offset["unit"].lower()
    return relativedelta(days=count // 24) if unit == "hour" else UNIT_LENGTHS[unit] * count
