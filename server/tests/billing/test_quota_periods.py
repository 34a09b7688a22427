from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from warmlist.plans.models import QuotaKind
from warmlist.plans.quota_periods import QuotaPeriod, compute_current_period

FIXED_OFFSET_TIMEZONES = [f"Etc/GMT{offset:+d}" for offset in range(-14, 13)]


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


@pytest.mark.parametrize(
    ("kind", "now", "timezone", "expected_end"),
    [
        (QuotaKind.DRAFTS, "2027-01-10T18:00", "America/New_York", "2027-01-11T05:00"),
        (QuotaKind.DRAFTS, "2027-01-10T18:00", "Asia/Tokyo", "2027-01-11T15:00"),
        (QuotaKind.DRAFTS, "2027-03-14T05:00", "America/New_York", "2027-03-15T04:00"),
        (QuotaKind.DRAFTS, "2027-09-04T12:00", "America/Santiago", "2027-09-05T04:00"),
        (QuotaKind.VOICE_EXTRACTIONS, "2027-01-31T12:00", "Europe/Berlin", "2027-01-31T23:00"),
        (QuotaKind.VOICE_EXTRACTIONS, "2027-12-31T23:30", "Europe/Berlin", "2028-01-31T23:00"),
    ],
)
def test_first_period_ends_at_local_midnight(kind, now, timezone, expected_end):
    period = compute_current_period(kind, parse_utc(now), timezone, None)

    assert period.ends_at == parse_utc(expected_end)


def test_used_period_keeps_its_end_in_a_new_timezone():
    used_period = QuotaPeriod(parse_utc("2027-01-11T05:00"), "America/New_York")
    now = parse_utc("2027-01-10T18:00")

    assert compute_current_period(QuotaKind.DRAFTS, now, "Asia/Tokyo", used_period) == used_period


def test_period_after_a_used_one_is_not_shortened_by_a_new_timezone():
    used_period = QuotaPeriod(parse_utc("2027-01-11T05:00"), "America/New_York")
    now = parse_utc("2027-01-11T05:30")

    period = compute_current_period(QuotaKind.DRAFTS, now, "America/Chicago", used_period)

    assert period.ends_at == parse_utc("2027-01-12T05:00")


def test_new_timezone_applies_after_an_unused_day():
    used_period = QuotaPeriod(parse_utc("2027-01-11T05:00"), "America/New_York")
    now = parse_utc("2027-01-12T09:00")

    period = compute_current_period(QuotaKind.DRAFTS, now, "Europe/London", used_period)

    assert period == QuotaPeriod(parse_utc("2027-01-13T00:00"), "Europe/London")


@given(st.lists(st.tuples(st.integers(0, 30), st.sampled_from(FIXED_OFFSET_TIMEZONES))))
def test_resets_are_a_day_apart_under_any_timezone_changes(steps):
    now = parse_utc("2027-01-10T12:30")
    period = compute_current_period(QuotaKind.DRAFTS, now, "UTC", None)
    for elapsed_hours, timezone in steps:
        now += timedelta(hours=elapsed_hours)
        next_period = compute_current_period(QuotaKind.DRAFTS, now, timezone, period)
        assert next_period == period or next_period.ends_at - period.ends_at >= timedelta(days=1)
        period = next_period
