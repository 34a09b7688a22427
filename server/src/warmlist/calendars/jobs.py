from uuid import UUID

from warmlist.calendars import service
from warmlist.calendars.events import CalendarSnapshot, TimeRange
from warmlist.calendars.feeds import FILE_FEED_KEY, build_account_feed_key, build_phone_feed_key
from warmlist.calendars.ics import parse_ics_text
from warmlist.calendars.phone_events import parse_phone_events
from warmlist.calendars.readers import read_calendar
from warmlist.calendars.snapshot_writer import SnapshotWriter
from warmlist.connectors.account_import import (
    confirm_account,
    load_account_access,
    load_queued_import,
    record_failure,
)
from warmlist.connectors.dependencies import ConnectorServices
from warmlist.connectors.errors import ConnectorError
from warmlist.connectors.service import get_task_name
from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.core.users import User
from warmlist.imports.errors import ImportInputError
from warmlist.imports.jobs import fail_import_task
from warmlist.imports.service import fail_import, find_running_import
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.models import Task
from warmlist.sync.writes import begin_write

TIMEOUT_SECONDS = 5 * 60


def import_stored_calendar(context: AppContext, task: Task) -> None:
    import_id = UUID(task.payload["import_id"])
    with context.open_session() as session:
        calendar = service.load_calendar(session, import_id)
        user = session.get_one(User, task.user_id)
    if calendar is None:
        return
    now = get_current_time()
    if calendar.ics_text is None:
        snapshot = parse_phone_events(calendar.events, calendar.device_id, now)
        with context.open_session() as session:
            feed_key = build_phone_feed_key(session, user, calendar.device_id)
        _apply_snapshot(context, task, snapshot, feed_key)
        return
    try:
        snapshot = parse_ics_text(
            calendar.ics_text, TimeRange.create_read_range(now), user.timezone
        )
    except ImportInputError as error:
        with context.open_session() as session:
            fail_import(begin_write(session, task.user_id), import_id, error.code)
    else:
        _apply_snapshot(context, task, snapshot, FILE_FEED_KEY)


def import_calendar_account(context: AppContext[ConnectorServices], task: Task) -> None:
    queued_import = load_queued_import(context, task)
    if queued_import is None:
        return
    account_id = UUID(task.payload["account_id"])
    try:
        access = load_account_access(context, account_id)
        snapshot = read_calendar(access.policy, access.credentials, access.user, get_current_time())
        confirm_account(context, queued_import, account_id)
    except ConnectorError as error:
        record_failure(context, queued_import, account_id, error)
    else:
        with context.open_session() as session:
            feed_key = build_account_feed_key(session, access.user, access.credentials)
        _apply_snapshot(context, task, snapshot, feed_key)


def _apply_snapshot(
    context: AppContext, task: Task, snapshot: CalendarSnapshot, feed_key: str
) -> None:
    with context.open_session() as session:
        writer = SnapshotWriter(session, session.get_one(User, task.user_id), snapshot, feed_key)
    while True:
        with context.open_session() as session:
            write = begin_write(session, task.user_id)
            running_import = find_running_import(write, UUID(task.payload["import_id"]))
            if running_import is None or writer.write_batch(write, running_import):
                return


TASKS = [
    TaskDefinition(name, run, TIMEOUT_SECONDS, fail_import_task)
    for name, run in (
        (service.CALENDAR_IMPORT_TASK, import_stored_calendar),
        (get_task_name("calendar", is_refresh=False), import_calendar_account),
        (get_task_name("calendar", is_refresh=True), import_calendar_account),
    )
]
