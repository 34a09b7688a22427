from datetime import UTC, datetime

import pytest

from tests.calendars.builders import build_ics, build_vevent
from warmlist.calendars import ics
from warmlist.calendars.events import Attendee, TimeRange
from warmlist.calendars.ics_lines import compact_ics_file
from warmlist.imports.errors import ImportInputError

READ_RANGE = TimeRange.create_read_range(datetime(2027, 1, 12, 9, tzinfo=UTC))
BERLIN_START = ";TZID=Europe/Berlin:20261019T100000"


def parse_content(content):
    return ics.parse_ics_text(compact_ics_file(content, "US"), READ_RANGE, "America/New_York")


def parse_components(*components):
    return parse_content(build_ics(*components).encode())


def list_start_times(*components):
    return sorted(
        f"{event.starts_at:%Y-%m-%dT%H:%M}" for event in parse_components(*components).events
    )


def build_custom_timezone(offset, *lines):
    return "\r\n".join([
        "BEGIN:VTIMEZONE", "TZID:Customized Time Zone", "BEGIN:STANDARD", "DTSTART:16010101T000000",
        f"TZOFFSETFROM:{offset}", f"TZOFFSETTO:{offset}", *lines, "END:STANDARD", "END:VTIMEZONE",
    ])  # fmt: skip


def test_series_keeps_its_local_time_across_daylight_saving():
    event = build_vevent("RRULE:FREQ=WEEKLY;COUNT=2", start=BERLIN_START)

    assert list_start_times(event) == ["2026-10-19T08:00", "2026-10-26T09:00"]


def test_series_without_a_zone_follows_the_users_daylight_saving():
    series = build_vevent(
        "RRULE:FREQ=WEEKLY;UNTIL=20261116T100000", "EXDATE:20261109T100000", start="20261026T100000"
    )
    exception = build_vevent("RECURRENCE-ID:20261116T100000", start="20261117T100000")

    start_times = list_start_times(series, exception)

    assert start_times == ["2026-10-26T14:00", "2026-11-02T15:00", "2026-11-17T15:00"]


def test_excluded_occurrence_is_left_out():
    event = build_vevent(
        "RRULE:FREQ=WEEKLY;COUNT=3", "EXDATE;TZID=Europe/Berlin:20261026T100000", start=BERLIN_START
    )

    assert list_start_times(event) == ["2026-10-19T08:00", "2026-11-02T09:00"]


def test_moved_occurrence_keeps_its_id():
    series = build_vevent("RRULE:FREQ=WEEKLY;COUNT=2", start=BERLIN_START)
    exception = build_vevent("RECURRENCE-ID:20261026T090000Z", start="20261028T120000Z")

    events = parse_components(series, exception).events

    assert {event.occurrence_id: event.starts_at.day for event in events} == {
        "2026-10-19": 19,
        "2026-10-26": 28,
    }


def test_exception_has_its_own_status():
    series = build_vevent("RRULE:FREQ=DAILY;COUNT=2")
    exception = build_vevent(
        "RECURRENCE-ID:20270106T150000Z", "STATUS:CANCELLED", start="20270106T150000Z"
    )

    events = parse_components(exception, series).events

    assert {event.starts_at.day: event.is_cancelled for event in events} == {5: False, 6: True}


def test_endless_series_covers_a_year_back_and_two_weeks_ahead():
    start_times = list_start_times(build_vevent("RRULE:FREQ=DAILY", start="20100101T150000Z"))

    assert (start_times[0], start_times[-1]) == ("2026-01-12T15:00", "2027-01-25T15:00")


@pytest.mark.parametrize(
    ("start", "expected_time"),
    [
        ("20270105T100000", "2027-01-05T15:00"),
        (";TZID=No/Such_Zone:20270105T100000", "2027-01-05T15:00"),
        (";TZID=W. Europe Standard Time:20260705T100000", "2026-07-05T08:00"),
        (';TZID="Asia/Kolkata":20270105T100000', "2027-01-05T04:30"),
    ],
)
@pytest.mark.parametrize("end_line", ["DURATION:PT1H", "DTEND:20270105T160000Z"])
def test_start_is_read_in_its_zone_or_else_the_users(start, expected_time, end_line):
    assert list_start_times(build_vevent(end_line, start=start)) == [expected_time]


@pytest.mark.parametrize(
    ("name", "expected_time"), [("Asia/Tokyo", "2027-01-05T01:00"), ("/Asia", "2027-01-05T15:00")]
)
def test_calendars_zone_applies_to_a_time_without_one(name, expected_time):
    event = build_vevent(start="20270105T100000")

    assert list_start_times(f"X-WR-TIMEZONE:{name}", event) == [expected_time]


def test_custom_zone_applies_only_to_its_own_calendar():
    event = build_vevent(start=";TZID=Customized Time Zone:20270105T100000")

    assert list_start_times(event, build_custom_timezone("+0300")) == ["2027-01-05T07:00"]
    assert list_start_times(build_custom_timezone("+0100"), event) == ["2027-01-05T09:00"]


def test_custom_zone_with_an_endless_rule_is_ignored():
    event = build_vevent(start=";TZID=Customized Time Zone:20270105T100000")
    timezone = build_custom_timezone("+0300", "RRULE:FREQ=SECONDLY")

    assert list_start_times(timezone, event) == ["2027-01-05T15:00"]


@pytest.mark.parametrize(
    "bad_event",
    [
        build_vevent(uid="bad", start="tomorrow"),
        build_vevent(uid="bad", start="20271345T990000Z"),
        build_vevent(uid="bad").replace("DTSTART", "X-START"),
        build_vevent("DURATION:soon", uid="bad"),
        build_vevent("DURATION:P99999999W", uid="bad"),
        build_vevent("RRULE:weekly", uid="bad"),
        build_vevent("RRULE:FREQ=SECONDLY", uid="bad"),
        build_vevent("RRULE:FREQ=DAILY;INTERVAL=0", uid="bad"),
        build_vevent("RRULE:FREQ=DAILY;BYHOUR=1,2;BYMINUTE=1,2", uid="bad"),
        build_vevent("RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", uid="bad"),
        build_vevent("RRULE:FREQ=DAILY", uid="bad", start="00010101T000000Z"),
        build_vevent("RRULE:FREQ=DAILY", "EXDATE:never", uid="bad"),
    ],
)
def test_bad_event_is_reported_and_the_next_is_read(bad_event):
    snapshot = parse_components(bad_event, build_vevent())

    assert [event.series_id for event in snapshot.events] == ["review"]
    assert snapshot.report.counts == {"unreadable_event": 1}


def test_event_without_an_end_line_does_not_hide_the_next():
    unterminated_event = build_vevent(uid="first").removesuffix("END:VEVENT")

    assert len(list_start_times(unterminated_event, build_vevent())) == 2


def test_file_with_carriage_returns_alone_is_read():
    content = build_ics(build_vevent()).replace("\r\n", "\r").encode()

    assert len(parse_content(content).events) == 1


def test_alarm_adds_no_attendee():
    alarm = "BEGIN:VALARM\r\nATTENDEE:mailto:alarm@example.com\r\nEND:VALARM"

    (event,) = parse_components(build_vevent(alarm)).events

    assert event.attendees == (Attendee("Maya Okafor", "maya@example.com"),)


@pytest.mark.parametrize(
    ("line", "expected_attendees"),
    [
        (
            "ATTENDEE;CN=Ann Lee;EMAIL=Ann@X.org:/123/principal/",
            (Attendee("Ann Lee", "ann@x.org"),),
        ),
        ("ATTENDEE;CN=Lee, Ann:MAILTO:ann@x.org", (Attendee("Lee, Ann", "ann@x.org"),)),
        ("ATTENDEE;CN=ann@x.org:mailto:ann@x.org", (Attendee("", "ann@x.org"),)),
        ("ATTENDEE;CN=Ann Lee:invalid:nomail", (Attendee("Ann Lee", None),)),
        ("ORGANIZER;CN=Ann\r\n  Lee:mailto:ann@x.org", (Attendee("Ann Lee", "ann@x.org"),)),
        ("ATTENDEE;PARTSTAT=DECLINED:mailto:ann@x.org", (Attendee("", "ann@x.org", False, True),)),
        ("ATTENDEE;CUTYPE=ROOM;CN=Board Room:mailto:room@x.org", ()),
        ("ATTENDEE:mailto:c_18@resource.calendar.google.com", ()),
    ],
)
def test_attendee_line_is_read(line, expected_attendees):
    (event,) = parse_components(build_vevent(attendee=line)).events

    assert event.attendees == expected_attendees


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "windows-1252"])
def test_title_is_decoded_and_unescaped(encoding):
    content = build_ics(build_vevent(r"SUMMARY:Café\, déjeuner à côté")).encode(encoding)

    assert parse_content(content).events[0].title == "Café, déjeuner à côté"


def test_compact_file_holds_no_description():
    content = build_ics(build_vevent("DESCRIPTION:Dial\r\n 555", "LOCATION:Clinic")).encode()

    text = compact_ics_file(content, "US")

    assert "555" not in text
    assert "Clinic" not in text


def test_too_many_occurrences_are_refused():
    series = [
        build_vevent("RRULE:FREQ=DAILY", uid=str(index), start="20260101T150000Z")
        for index in range(60)
    ]

    with pytest.raises(ImportInputError, match="at most 20000"):
        parse_components(*series)


def test_slow_expansion_is_refused(monkeypatch):
    monkeypatch.setattr(ics, "MAX_EXPANSION_SECONDS", -1)

    with pytest.raises(ImportInputError, match="expanding the recurrences"):
        parse_components(build_vevent())


def test_exception_without_attendees_or_title_has_those_of_its_series():
    series = build_vevent("RRULE:FREQ=DAILY;COUNT=1")
    exception = build_vevent(
        "RECURRENCE-ID:20270105T150000Z", start="20270106T150000Z", attendee=None
    ).replace("SUMMARY:Review\r\n", "")

    (event,) = parse_components(exception, series).events

    assert (event.starts_at.day, event.title) == (6, "Review")
    assert event.attendees == (Attendee("Maya Okafor", "maya@example.com"),)


def test_end_wins_over_a_duration():
    series = build_vevent("RRULE:FREQ=DAILY;COUNT=1", "DTEND:20270105T170000Z", "DURATION:PT0S")

    (event,) = parse_components(series).events

    assert event.ends_at == datetime(2027, 1, 5, 17, tzinfo=UTC)
