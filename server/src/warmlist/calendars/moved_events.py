"""Recognises a file's event that a phone reports at another time. A phone does not tell a UID."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime, timedelta
from operator import attrgetter
from uuid import UUID

from warmlist.calendars.attendance import Attendance
from warmlist.calendars.phone_events import MIN_PHONE_HISTORY
from warmlist.core.text import fold_text
from warmlist.meetings.store import MeetingState

MAX_MOVE_DISTANCE = timedelta(days=30)

MatchKey = tuple[str, frozenset[UUID]]


class MovedEventIndex:
    """The start times of the meetings that only phones report, by title and contacts."""

    def __init__(
        self,
        meetings: Iterable[MeetingState],
        phone_feed_keys: set[str],
        file_attendances: Iterable[Attendance],
        now: datetime,
    ) -> None:
        file_occurrences = {
            (_build_match_key(item), item.event.starts_at) for item in file_attendances
        }
        # Before this instant, a phone may have dropped an event that took place.
        self._history_start = now - MIN_PHONE_HISTORY
        self._start_times: dict[MatchKey, list[datetime]] = defaultdict(list)
        for meeting in sorted(meetings, key=attrgetter("starts_at")):
            if meeting.deleted_at is not None or phone_feed_keys.isdisjoint(meeting.event_keys):
                continue
            self._history_start = min(self._history_start, meeting.starts_at)
            match_key = _build_match_key(meeting)
            is_in_file = (match_key, meeting.starts_at) in file_occurrences
            if phone_feed_keys.issuperset(meeting.event_keys) and not is_in_file:
                self._start_times[match_key].append(meeting.starts_at)

    def has_moved(self, item: MeetingState | Attendance, starts_at: datetime) -> bool:
        """`item` is a file's event, which starts at `starts_at`."""
        if starts_at < self._history_start or not (item.title and item.contact_ids):
            return False
        start_times = self._start_times.get(_build_match_key(item), [])
        index = bisect_left(start_times, starts_at - MAX_MOVE_DISTANCE)
        return index < len(start_times) and start_times[index] <= starts_at + MAX_MOVE_DISTANCE


def _build_match_key(item: MeetingState | Attendance) -> MatchKey:
    return fold_text(item.title), frozenset(item.contact_ids)
