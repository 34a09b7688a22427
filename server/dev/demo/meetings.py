from datetime import datetime, timedelta

from warmlist.calendars.feeds import FILE_FEED_KEY
from warmlist.calendars.phone_events import parse_phone_events
from warmlist.calendars.schemas import PhoneAttendee, PhoneEvent
from warmlist.calendars.snapshot_writer import SnapshotWriter
from warmlist.core.clock import get_utc_instant
from warmlist.imports.service import create_import
from warmlist.sync.writes import WriteContext

DURATION = timedelta(minutes=30)
# The title, the hours from now and the attendees.
TODAY_MEETINGS = [
    ("Coffee with Emeka", -2, ["Emeka Obi"]),
    ("Palma Travel proposal", 2, ["Gabriel Costa"]),
    ("Spring campaign review", 4, ["Camille Dubois", "Hana Sato"]),
]
# The title, the days from today and the attendees. Nobody here is due, so Today keeps its list.
OTHER_MEETINGS = [
    *(("Kestrel check-in", days, ["Elena Petrova"]) for days in (-25, -18, -11, -4, 3, 10)),
    *(("Retail pilot", days, ["Noor Siddiqui"]) for days in (-34, -20, -6)),
    ("Lunch with Darius", 1, ["Darius Whitfield"]),
    ("Budget review", 2, ["Anders Holm"]),
]
MEETING_HOUR = 14


def add_demo_meetings(write: WriteContext) -> None:
    day_start = get_utc_instant(write.today, write.user.timezone)
    current_hour = (write.now - day_start) // timedelta(hours=1)
    events = []
    for title, hour_offset, names in TODAY_MEETINGS:
        hour = min(max(current_hour + hour_offset, 0), 23)
        events.append(_build_event(title, day_start + timedelta(hours=hour), names))
    events += [
        _build_event(title, day_start + timedelta(days=day_offset, hours=MEETING_HOUR), names)
        for title, day_offset, names in OTHER_MEETINGS
    ]
    demo_import = create_import(write, "calendar", "other")
    demo_import.label = "Work.ics"
    snapshot = parse_phone_events(events, "", write.now)
    SnapshotWriter(write.session, write.user, snapshot, FILE_FEED_KEY).write_batch(
        write, demo_import
    )


def _build_event(title: str, starts_at: datetime, names: list[str]) -> PhoneEvent:
    return PhoneEvent(
        id=f"{title} {starts_at}",
        title=title,
        starts_at=starts_at.isoformat(),
        ends_at=(starts_at + DURATION).isoformat(),
        attendees=[
            PhoneAttendee(name=name, email=f"{name.lower().replace(' ', '-')}@example.com")
            for name in names
        ],
    )
