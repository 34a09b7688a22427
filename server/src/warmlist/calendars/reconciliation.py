"""Brings the stored meetings in line with one read of a feed."""

from collections import defaultdict
from copy import copy
from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import attrgetter
from uuid import UUID

from sqlmodel import col

from warmlist.calendars.attendance import Attendance
from warmlist.calendars.events import CalendarEvent, CalendarSnapshot, TimeRange
from warmlist.calendars.feeds import FILE_FEED_KEY, list_feeds
from warmlist.calendars.moved_events import MovedEventIndex
from warmlist.calendars.strangers import choose_suggested_emails
from warmlist.contacts.match_keys import hash_key
from warmlist.core.match_key_secrets import read_match_key_secret
from warmlist.core.text import fold_text
from warmlist.meetings.models import Meeting
from warmlist.meetings.store import MeetingState, load_meetings
from warmlist.sync.writes import WriteContext

# A feed was read a moment ago, when the read range began a little earlier.
MAX_READ_DELAY = timedelta(days=1)


@dataclass
class ReconciliationPlan:
    # Those that are not stored yet, in order of start.
    changed_meetings: list[MeetingState]
    attended_meetings: list[tuple[Attendance, MeetingState]]
    suggested_emails: set[str]

    def take_changed_meetings(self, max_count: int) -> list[MeetingState]:
        batch = self.changed_meetings[:max_count]
        del self.changed_meetings[:max_count]
        return batch


def plan_reconciliation(
    write: WriteContext,
    snapshot: CalendarSnapshot,
    attendances: list[Attendance],
    feed_key: str,
    import_id: UUID,
    *,
    is_phone_connection: bool,
) -> ReconciliationPlan:
    """New rows belong to `import_id`. A snapshot that was applied before changes nothing."""
    suggested_emails = choose_suggested_emails(write, attendances)
    reconciler = _Reconciler(write, feed_key, import_id, suggested_emails)
    reconciler.compare_sequences(snapshot.events)
    if feed_key == FILE_FEED_KEY:
        attendances = reconciler.exclude_moved_events(attendances)
    attended_meetings = reconciler.apply_attendances(attendances)
    reconciler.cancel_other_meetings(snapshot)
    if is_phone_connection:
        reconciler.cancel_moved_file_meetings()
    changed_meetings = sorted(reconciler.list_changed_meetings(), key=attrgetter("starts_at"))
    return ReconciliationPlan(changed_meetings, attended_meetings, suggested_emails)


class _Reconciler:
    def __init__(
        self, write: WriteContext, feed_key: str, import_id: UUID, suggested_emails: set[str]
    ) -> None:
        self._write = write
        self._secret = read_match_key_secret(write.session, write.user)
        self._feed_key = feed_key
        self._import_id = import_id
        self._suggested_emails = suggested_emails
        self._read_range = TimeRange.create_read_range(write.now)
        self._meetings = load_meetings(
            write, col(Meeting.starts_at) >= self._read_range.start - MAX_READ_DELAY
        )
        self._stored_meetings = {meeting.id: copy(meeting) for meeting in self._meetings}
        self._attended_ids: set[UUID] = set()
        # The meetings that this read knows less about than an earlier one.
        self._protected_ids: set[UUID] = set()
        self._meetings_by_key: dict[str, MeetingState] = {}
        self._meetings_by_start: dict[datetime, list[MeetingState]] = defaultdict(list)
        for meeting in sorted(self._meetings, key=lambda meeting: meeting.deleted_at is None):
            self._meetings_by_key.update(dict.fromkeys(meeting.event_keys.values(), meeting))
            self._meetings_by_start[meeting.starts_at].append(meeting)

    def compare_sequences(self, events: list[CalendarEvent]) -> None:
        """Let a file overrule neither a later revision nor a feed that is refreshed."""
        is_file = self._feed_key == FILE_FEED_KEY
        if is_file:
            refreshed_keys = {feed.key for feed in list_feeds(self._write)}
            self._protected_ids = {
                item.id for item in self._meetings if not refreshed_keys.isdisjoint(item.event_keys)
            }
        for event in events:
            meeting = self._meetings_by_key.get(self._build_event_key(event))
            if meeting is not None and event.sequence > meeting.sequence:
                meeting.sequence = event.sequence
                self._protected_ids.discard(meeting.id)
            elif meeting is not None and event.sequence < meeting.sequence and is_file:
                self._protected_ids.add(meeting.id)

    def exclude_moved_events(self, attendances: list[Attendance]) -> list[Attendance]:
        """Leave out a file's events that would add a phone's meeting again at another time."""
        phone_feed_keys = {feed.key for feed in list_feeds(self._write) if not feed.is_account}
        index = MovedEventIndex(self._meetings, phone_feed_keys, attendances, self._write.now)
        return [
            item
            for item in attendances
            if not index.has_moved(item, item.event.starts_at)
            or self._build_event_key(item.event) in self._meetings_by_key
            or self._find_equal_meeting(item, None)
        ]

    def apply_attendances(
        self, attendances: list[Attendance]
    ) -> list[tuple[Attendance, MeetingState]]:
        keyed_attendances = [(self._build_event_key(item.event), item) for item in attendances]
        # Known events move first, so that a new event cannot take the meeting of one that left.
        keyed_attendances.sort(key=lambda pair: pair[0] not in self._meetings_by_key)
        return [
            (attendance, meeting)
            for event_key, attendance in keyed_attendances
            if (meeting := self._apply_attendance(event_key, attendance))
        ]

    def cancel_other_meetings(self, snapshot: CalendarSnapshot) -> None:
        """Cancel the meetings whose event no longer counts, or is missing where it must appear."""
        listed_keys = {self._build_event_key(event) for event in snapshot.events}
        complete_hashes = {self._hash_series_id(item) for item in snapshot.complete_series_ids}
        unreadable_hashes = {self._hash_series_id(item) for item in snapshot.unreadable_series_ids}

        def is_missing(meeting: MeetingState) -> bool:
            event_key = meeting.event_keys.get(self._feed_key)
            if event_key is None or meeting.starts_at not in self._read_range:
                return False
            series_hash = event_key.partition(" ")[0]
            complete_range = snapshot.complete_range
            is_expected = complete_range is not None and meeting.starts_at in complete_range
            return series_hash not in unreadable_hashes and (
                is_expected or series_hash in complete_hashes
            )

        kept_ids = self._attended_ids | self._protected_ids
        for meeting in self._meetings:
            if meeting.id not in kept_ids and (
                not listed_keys.isdisjoint(meeting.event_keys.values()) or is_missing(meeting)
            ):
                meeting.cancel(self._write.now)

    def cancel_moved_file_meetings(self) -> None:
        """Cancel the meetings of earlier files that this phone has at another time.

        A refresh must not do this: its new events are new meetings, even with an old title.
        """
        index = MovedEventIndex(self._meetings, {self._feed_key}, (), self._write.now)
        for meeting in self._meetings:
            is_unconfirmed = set(meeting.event_keys) == {FILE_FEED_KEY} and not meeting.is_reviewed
            if is_unconfirmed and index.has_moved(meeting, meeting.starts_at):
                meeting.cancel(self._write.now)
                # With its key, the same file would restore it.
                meeting.event_keys = {}

    def list_changed_meetings(self) -> list[MeetingState]:
        return [item for item in self._meetings if item != self._stored_meetings.get(item.id)]

    def _apply_attendance(self, event_key: str, attendance: Attendance) -> MeetingState | None:
        """Return None for a repeated event, and for one with nobody whom Warmlist knows."""
        keyed_meeting = self._meetings_by_key.get(event_key)
        if keyed_meeting is not None and keyed_meeting.id in self._protected_ids:
            return keyed_meeting if keyed_meeting.deleted_at is None else None
        meeting = self._find_equal_meeting(attendance, keyed_meeting) or keyed_meeting
        if meeting is not None and meeting.id in self._attended_ids:
            return None
        contact_ids = attendance.contact_ids
        if meeting is not None and meeting.attendees_digest == attendance.attendees_digest:
            # A contact who has since changed their name or email was still there.
            contact_ids = contact_ids.union(meeting.contact_ids)
        if not contact_ids and self._suggested_emails.isdisjoint(attendance.stranger_names):
            return None

        event = attendance.event
        if meeting is None:
            meeting = MeetingState(event.starts_at, event.ends_at, self._import_id)
            self._meetings.append(meeting)
        if meeting.deleted_at is not None:
            # The feed that dropped the event must not cancel it again at each refresh.
            meeting.deleted_at, meeting.event_keys = None, {}
        if meeting.starts_at != event.starts_at and event.starts_at > self._write.now:
            meeting.is_reviewed = False
        meeting.title, meeting.contact_ids = attendance.title, sorted(contact_ids)
        meeting.starts_at, meeting.ends_at = event.starts_at, event.ends_at
        meeting.event_keys = meeting.event_keys | {self._feed_key: event_key}
        meeting.attendees_digest = attendance.attendees_digest
        meeting.sequence = max(meeting.sequence, event.sequence)
        self._attended_ids.add(meeting.id)
        self._meetings_by_key[event_key] = meeting
        self._meetings_by_start[meeting.starts_at].append(meeting)
        return meeting

    def _find_equal_meeting(
        self, attendance: Attendance, keyed_meeting: MeetingState | None
    ) -> MeetingState | None:
        """Find the same event under another id: a phone does not tell an event's UID."""
        for meeting in self._meetings_by_start.get(attendance.event.starts_at, ()):
            is_yet_to_move = (
                keyed_meeting is not None
                and self._feed_key in meeting.event_keys
                and meeting.id not in self._attended_ids
            )
            if (
                meeting is not keyed_meeting
                and not is_yet_to_move
                and _is_equal(meeting, attendance)
            ):
                return meeting
        return None

    def _build_event_key(self, event: CalendarEvent) -> str:
        return f"{self._hash_series_id(event.series_id)} {event.occurrence_id}"

    def _hash_series_id(self, series_id: str) -> str:
        return hash_key(self._secret, series_id)


def _is_equal(meeting: MeetingState, attendance: Attendance) -> bool:
    if meeting.deleted_at is not None or meeting.starts_at != attendance.event.starts_at:
        return False
    if meeting.attendees_digest == attendance.attendees_digest:
        return True
    if attendance.contact_ids.isdisjoint(meeting.contact_ids):
        return False
    is_same_title = fold_text(meeting.title) == fold_text(attendance.title)
    return is_same_title or attendance.contact_ids == set(meeting.contact_ids)
