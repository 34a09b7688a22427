"""Starts, completes and ends the imports of calendars."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, delete, func, select

from warmlist.calendars.feeds import (
    build_phone_feed_key,
    find_feed,
    list_feeds,
)
from warmlist.calendars.schemas import StoredCalendar
from warmlist.connectors.errors import ConnectorErrorCode
from warmlist.connectors.service import delete_accounts
from warmlist.contacts.models import Touch
from warmlist.core.errors import ConflictError
from warmlist.imports.models import Import
from warmlist.imports.payloads import load_payload, store_payload
from warmlist.imports.service import create_import, end_import, find_source_connection
from warmlist.jobs.queue import enqueue_task
from warmlist.meetings.models import CalendarFeed, Meeting
from warmlist.meetings.store import cancel_meetings
from warmlist.meetings.suggestions import delete_suggestions, update_suggestion_counts
from warmlist.sync.bulk import is_among
from warmlist.sync.writes import WriteContext

CALENDAR_IMPORT_TASK = "import-calendar"


def load_calendar(session: Session, import_id: UUID) -> StoredCalendar | None:
    """Return None when the import has ended."""
    content = load_payload(session, import_id)
    return None if content is None else StoredCalendar.decompress(content)


def queue_phone_refresh(write: WriteContext, content: bytes, device_id: str) -> Import:
    if find_feed(write, build_phone_feed_key(write.session, write.user, device_id)) is not None:
        return queue_import(write, content, is_refresh=True)
    # This can be the phone's first import, and an error would make the phone disconnect itself.
    if running_imports := _list_running_imports(write, is_refresh=False, is_account=False):
        return running_imports[0]
    raise ConflictError(
        "the calendar of this device_id is not connected", code="calendar_not_connected"
    )


def delete_unconnected_account(write: WriteContext) -> None:
    """Erase an account that failed and was never read, so that its error leaves the source."""
    connection = find_source_connection(write, "calendar")
    has_failed = connection is not None and connection.status == "failed"
    if has_failed and not list_feeds(write, col(CalendarFeed.is_account)):
        _delete_account(write)


def queue_import(
    write: WriteContext, content: bytes, *, label: str | None = None, is_refresh: bool = False
) -> Import:
    new_import = create_import(write, "calendar", "other", is_refresh=is_refresh)
    new_import.label = label
    store_payload(write.session, new_import.id, content)
    payload = {"import_id": str(new_import.id)}
    enqueue_task(write.session, CALENDAR_IMPORT_TASK, write.user.id, payload)
    return new_import


def disconnect_calendars(write: WriteContext) -> None:
    """Erase the credentials, the upcoming meetings and the suggestions. History stays."""
    _end_running_imports(write)
    _delete_account(write)
    write.session.exec(delete(CalendarFeed).filter_by(user_id=write.user.id))
    delete_suggestions(write)
    has_no_contact = func.cardinality(Meeting.contact_ids) == 0
    cancel_meetings(write, ~col(Meeting.has_ended) | has_no_contact)
    if connection := find_source_connection(write, "calendar"):
        connection.deleted_at, connection.last_sync_at = write.now, None
        write.save_row(connection)


def undo_calendar_import(write: WriteContext, import_id: UUID) -> None:
    """Cancel the import's meetings and disconnect its feed, whose refresh would add them again."""
    for feed in list_feeds(write, col(CalendarFeed.import_id) == import_id):
        _end_running_imports(write, is_refresh=True)
        write.session.delete(feed)
        if feed.is_account:
            _delete_account(write)
    cancel_meetings(write, col(Meeting.import_id) == import_id)
    # Not a subquery: right after the import, stale statistics make that join quadratic.
    meeting_ids = write.session.exec(
        select(Meeting.id).filter_by(user_id=write.user.id, import_id=import_id)
    ).all()
    # Only the touches that the user deleted still name these meetings, whose rows go next.
    write.update_rows(Touch, is_among(col(Touch.meeting_id), meeting_ids), meeting_id=None)
    update_suggestion_counts(write)


def _delete_account(write: WriteContext) -> None:
    delete_accounts(write, "calendar")
    if connection := find_source_connection(write, "calendar"):
        connection.account_label = None
        write.save_row(connection)


def _list_running_imports(write: WriteContext, **filters: object) -> Sequence[Import]:
    statement = select(Import).filter_by(
        user_id=write.user.id, kind="calendar", status="importing", **filters
    )
    return write.session.exec(statement).all()


def _end_running_imports(write: WriteContext, **filters: object) -> None:
    for running_import in _list_running_imports(write, **filters):
        end_import(write, running_import, ConnectorErrorCode.ACCOUNT_DISCONNECTED.value)
