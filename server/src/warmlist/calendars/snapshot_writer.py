"""Stores one read of a calendar in batches, between which the user's own writes get the lock."""

from sqlalchemy import exists, or_, select
from sqlmodel import Session, col

from warmlist.calendars.attendance import Attendance, list_attendances
from warmlist.calendars.events import CalendarSnapshot
from warmlist.calendars.feeds import FILE_FEED_KEY, find_feed, list_feeds, remove_feed
from warmlist.calendars.reconciliation import ReconciliationPlan, plan_reconciliation
from warmlist.calendars.strangers import save_suggestions
from warmlist.contacts.models import Contact
from warmlist.core.models import SyncedRow
from warmlist.core.users import User
from warmlist.imports.models import Import
from warmlist.imports.reports import store_report
from warmlist.imports.service import end_import
from warmlist.meetings.events import MeetingsChanged
from warmlist.meetings.matching import ContactMatcher
from warmlist.meetings.models import CalendarFeed, ContactSuggestion, Meeting
from warmlist.meetings.store import save_meetings
from warmlist.meetings.suggestions import resolve_suggestions
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext

BATCH_SIZE = 2000


class SnapshotWriter:
    """Plans again when another write has changed what the plan was computed from."""

    def __init__(
        self, session: Session, user: User, snapshot: CalendarSnapshot, feed_key: str
    ) -> None:
        """Match the attendees, which is slow and needs no lock."""
        self._snapshot = snapshot
        self._feed_key = feed_key
        self._plan: ReconciliationPlan | None = None
        self._known_version, self._known_epoch = user.sync_version, user.sync_epoch
        self._matcher, self._attendances = self._match_attendees(session, user)

    def write_batch(self, write: WriteContext, running_import: Import) -> bool:
        """Return True once the last batch is written, which ends the import."""
        feed = find_feed(write, self._feed_key)
        owner_id = feed.import_id if feed and running_import.is_refresh else running_import.id
        if self._has_new_rows(write, Contact):
            self._matcher, self._attendances = self._match_attendees(write.session, write.user)
            self._plan = None
        if self._plan is None or self._has_new_rows(write, Meeting, ContactSuggestion):
            if feed is None and self._feed_key != FILE_FEED_KEY:
                _add_feed(write, self._feed_key, running_import)
            resolve_suggestions(write, self._matcher)
            is_phone = self._feed_key != FILE_FEED_KEY and not running_import.is_account
            self._plan = plan_reconciliation(
                write,
                self._snapshot,
                self._attendances,
                self._feed_key,
                owner_id,
                is_phone_connection=is_phone and not running_import.is_refresh,
            )
        self._known_version, self._known_epoch = write.version, write.user.sync_epoch

        batch = self._plan.take_changed_meetings(BATCH_SIZE)
        running_import.touch_count += save_meetings(write, batch)
        if batch:
            publish_event(write, MeetingsChanged())
        if self._plan.changed_meetings:
            return False
        save_suggestions(write, self._plan.attended_meetings, self._plan.suggested_emails, owner_id)
        self._store_counts(running_import, self._plan)
        is_first_read = feed is None and not running_import.is_refresh
        end_import(write, running_import, self._find_empty_cause() if is_first_read else None)
        return True

    def _match_attendees(
        self, session: Session, user: User
    ) -> tuple[ContactMatcher, list[Attendance]]:
        matcher = ContactMatcher.load(session, user)
        return matcher, list_attendances(self._snapshot, user, matcher)

    def _has_new_rows(self, write: WriteContext, *models: type[SyncedRow]) -> bool:
        # An Undo removes rows without leaving tombstones, and changes the epoch.
        if write.user.sync_epoch != self._known_epoch:
            return True
        conditions = (
            exists().where(
                col(model.user_id) == write.user.id, col(model.version) > self._known_version
            )
            for model in models
        )
        return bool(write.session.scalar(select(or_(*conditions))))

    def _store_counts(self, running_import: Import, plan: ReconciliationPlan) -> None:
        store_report(running_import, self._snapshot.report)
        running_import.total_count = running_import.processed_count = len(self._snapshot.events)
        running_import.meeting_count = len(plan.attended_meetings)
        running_import.applied_count = len(
            {item for _, meeting in plan.attended_meetings for item in meeting.contact_ids}
        )

    def _find_empty_cause(self) -> str | None:
        if any(event.attendees for event in self._snapshot.events):
            return None
        return "no_attendees_found" if self._snapshot.has_events else "no_events_found"


def _add_feed(write: WriteContext, feed_key: str, first_import: Import) -> None:
    if first_import.is_account:
        for replaced_feed in list_feeds(write, col(CalendarFeed.is_account)):
            remove_feed(write, replaced_feed)
    write.session.add(
        CalendarFeed(
            user_id=write.user.id,
            key=feed_key,
            is_account=first_import.is_account,
            import_id=first_import.id,
        )
    )
