from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.vocabulary import MONTHS, ORDINALS, WEEKDAYS

WEDNESDAY = date(2027, 1, 13)
recording_days = st.dates(date(2020, 1, 1), date(2080, 12, 31))
GRAMMAR_WORDS = [
    *MONTHS,
    *WEEKDAYS,
    *list(ORDINALS)[::5],
    *["in", "the", "next", "this", "end of", "early", "mid", "week", "weeks", "month", "quarter"],
    *["q2", "a", "two", "0", "31", "999", "2027", "2/30", "from", "by", "business", "days", "of"],
]


def resolve_dates(text, today=WEDNESDAY):
    return [mention.value for mention in find_date_mentions(text, today)]


@pytest.mark.parametrize(
    ("phrase", "expected_date"),
    [
        ("tonight", "2027-01-13"),
        ("tomorrow morning", "2027-01-14"),
        ("the day after tomorrow", "2027-01-15"),
        ("Friday", "2027-01-15"),
        ("next Friday", "2027-01-15"),
        ("Wednesday", "2027-01-20"),
        ("Friday next week", "2027-01-22"),
        ("a week from Friday", "2027-01-22"),
        ("in two weeks", "2027-01-27"),
        ("in a couple of days", "2027-01-15"),
        ("in a week and a half", "2027-01-23"),
        ("in three business days", "2027-01-18"),
        ("within 48 hours", "2027-01-15"),
        ("March third", "2027-03-03"),
        ("the 3rd of March", "2027-03-03"),
        ("May twenty first", "2027-05-21"),
        ("February 29", "2028-02-29"),
        ("the second Tuesday in May", "2027-05-11"),
        ("2027-06-01", "2027-06-01"),
        ("the fifteenth", "2027-01-15"),
        ("on the second", "2027-02-02"),
        ("early next week", "2027-01-18"),
        ("end of next week", "2027-01-22"),
        ("this week", "2027-01-15"),
        ("the week after next", "2027-01-25"),
        ("over the weekend", "2027-01-16"),
        ("end of the month", "2027-01-31"),
        ("next month", "2027-02-01"),
        ("mid March", "2027-03-15"),
        ("in May", "2027-05-01"),
        ("in Q2", "2027-04-01"),
        ("in q two", "2027-04-01"),
        ("in Q1", "2027-03-31"),
        ("end of the third quarter", "2027-09-30"),
        ("before Easter", "2027-03-28"),
    ],
)
def test_phrase_resolves_from_the_recording_day(phrase, expected_date):
    assert resolve_dates(phrase) == [date.fromisoformat(expected_date)]


@pytest.mark.parametrize(
    "text",
    [
        "we may go ahead",
        "we may first need a quote",
        "they march to their own drum",
        "give me a second",
        "on the second floor",
        "the twenty first floor",
        "April from accounts",
        "the Q2 numbers",
        "last Friday",
        "every Tuesday",
        "closed on Fridays",
        "January fifth",
        "March 3, 2026",
        "February 30",
    ],
)
def test_text_holds_no_upcoming_date(text):
    assert resolve_dates(text) == []


def test_mention_span_includes_its_preposition():
    text = "send it sometime before Friday at the latest please"

    [mention] = find_date_mentions(text, WEDNESDAY)

    assert text[mention.start : mention.end] == "sometime before Friday at the latest"


@given(recording_days, st.sampled_from(list(WEEKDAYS)), st.sampled_from(["", "next "]))
def test_weekday_is_the_first_one_after_the_recording_day(today, name, prefix):
    [value] = resolve_dates(prefix + name, today)

    assert value.weekday() == WEEKDAYS[name]
    assert 1 <= (value - today).days <= 7


@given(recording_days, st.integers(1, 99))
def test_duration_in_weeks_adds_seven_days_each(today, week_count):
    assert resolve_dates(f"in {week_count} weeks", today) == [today + timedelta(weeks=week_count)]


@given(recording_days, st.integers(0, 340))
def test_spoken_month_and_day_round_trip(today, day_offset):
    expected_date = today + timedelta(days=day_offset)
    ordinal = next(word for word, value in ORDINALS.items() if value == expected_date.day)

    assert resolve_dates(f"{expected_date:%B} {ordinal}", today) == [expected_date]


@given(recording_days)
def test_end_of_the_month_is_its_last_day(today):
    [value] = resolve_dates("end of the month", today)

    assert (value.month, (value + timedelta(days=1)).day) == (today.month, 1)


@given(recording_days, st.lists(st.sampled_from(GRAMMAR_WORDS), max_size=12).map(" ".join))
def test_no_mention_is_before_the_recording_day(today, text):
    assert all(value >= today for value in resolve_dates(text, today))


@given(recording_days, st.lists(st.sampled_from(GRAMMAR_WORDS), max_size=12).map(" ".join))
def test_mentions_are_ordered_and_disjoint(today, text):
    mentions = find_date_mentions(text, today)
    offsets = [offset for mention in mentions for offset in (mention.start, mention.end)]

    assert offsets == sorted(offsets)
