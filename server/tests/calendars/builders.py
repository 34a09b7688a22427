from datetime import datetime, timedelta

from tests.support.imports import complete_import, import_file

MAYA = {"name": "Maya Okafor", "email": "maya@example.com"}
BEN = {"name": "Ben Carter", "email": "ben@example.com"}
NOOR = {"name": "Noor Haddad", "email": "noor@example.com"}
USER = {"email": "jo@work.example", "isCurrentUser": True}
MAYA_LINE = "ATTENDEE;CN=Maya Okafor:mailto:maya@example.com"


def build_vevent(*lines, uid="review", start="20270105T150000Z", attendee=MAYA_LINE):
    """`start` is a UTC or floating time, or starts with parameters."""
    start_line = f"DTSTART{start}" if start.startswith(";") else f"DTSTART:{start}"
    has_end = any(line.startswith(("DTEND", "DURATION")) for line in lines)
    has_title = any(line.startswith("SUMMARY") for line in lines)
    defaults = ["DURATION:PT1H"] * (not has_end) + ["SUMMARY:Review"] * (not has_title)
    body = [f"UID:{uid}", "DTSTAMP:20260101T000000Z", start_line, attendee, *defaults, *lines]
    return "\r\n".join(["BEGIN:VEVENT", *filter(None, body), "END:VEVENT"])


def build_ics(*components):
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Test//EN", *components, "END:VCALENDAR"]
    return "\r\n".join([*lines, ""])


def build_phone_event(starts_at="2027-01-05T15:00Z", attendees=(MAYA,), **fields):
    ends_at = datetime.fromisoformat(starts_at) + timedelta(hours=1)
    return {
        "id": "1",
        "title": "Review",
        "startsAt": starts_at,
        "endsAt": ends_at.isoformat(),
        "attendees": [USER, *attendees],
        **fields,
    }


def build_weekly_events(event_count, attendees):
    first_start = datetime.fromisoformat("2027-01-05T15:00Z")
    return [
        build_phone_event(
            (first_start - timedelta(weeks=index)).isoformat(), attendees, id=str(index)
        )
        for index in range(event_count)
    ]


def import_events(account, *events, **body):
    return complete_import(account, "calendar", events=events, **body)


def import_ics(account, *components):
    return import_file(account, "calendar", build_ics(*components).encode())


def list_touch_times(account):
    """Return the UTC times of the live touches, to the minute."""
    return sorted(touch["at"][:16] for touch in account.list_records("touches"))


def get_only_record(account, collection):
    (record,) = account.list_records(collection)
    return record
