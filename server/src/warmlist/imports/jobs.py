from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from apscheduler.triggers.interval import IntervalTrigger
from sqlalchemy import Text, cast
from sqlmodel import col, delete, exists, select

from warmlist.core.clock import get_current_time, get_local_date
from warmlist.core.context import AppContext
from warmlist.core.errors import AccountBusyError
from warmlist.core.users import User
from warmlist.imports.dependencies import ImportServices
from warmlist.imports.errors import ImportInputError
from warmlist.imports.history.deleted_rows import RESTORATION_TASK
from warmlist.imports.history.retention import delete_expired_history
from warmlist.imports.history.undo import UNDO_TASK, undo_import
from warmlist.imports.inputs import open_input, require_contacts
from warmlist.imports.models import Import
from warmlist.imports.network_messages import add_message_history
from warmlist.imports.row_list import ParsedImport
from warmlist.imports.runner import run_import, run_restoration
from warmlist.imports.service import IMPORT_TASK, fail_import, load_request
from warmlist.jobs.definitions import ScheduledJob, TaskDefinition
from warmlist.jobs.models import Task
from warmlist.sync.writes import begin_write

IMPORT_TIMEOUT_SECONDS = 900
REFRESH_RETENTION = timedelta(days=1)


def run_import_task(context: AppContext[ImportServices], task: Task) -> None:
    import_id = UUID(task.payload["import_id"])
    try:
        parsed_import = _parse_stored_request(context, import_id)
    except ImportInputError as error:
        _record_failure(context, task.user_id, import_id, error.code)
        return
    if parsed_import is not None:
        run_import(context, import_id, parsed_import)


def fail_import_task(context: AppContext, task: Task) -> None:
    _record_failure(context, task.user_id, UUID(task.payload["import_id"]), "import_failed")


def run_restoration_task(context: AppContext[ImportServices], task: Task) -> None:
    run_restoration(context, UUID(task.payload["import_id"]))


def run_undo_task(context: AppContext, task: Task) -> None:
    with context.open_session() as session:
        write = begin_write(session, task.user_id)
        target_import = session.get_one(Import, UUID(task.payload["import_id"]))
        if target_import.undo_status == "running":
            undo_import(write, target_import)


def fail_undo_task(context: AppContext, task: Task) -> None:
    """An Undo is one transaction, so after a failure the import is whole and can be undone."""
    with context.open_session() as session:
        target_import = session.get(Import, UUID(task.payload["import_id"]))
        if target_import is not None and target_import.undo_status == "running":
            target_import.undo_status = None


def sweep_imports(context: AppContext) -> None:
    """Fail the running imports that no task will continue, and delete what has expired."""
    has_task = exists().where(
        col(Task.user_id) == Import.user_id,
        col(Task.payload)["import_id"].astext == cast(Import.id, Text),
    )
    with context.open_session() as session:
        abandoned_imports = session.exec(
            select(Import.user_id, Import.id)
            .join(User)
            .where(Import.status == "importing", ~has_task, col(User.deleted_at).is_(None))
        ).all()
        session.exec(
            delete(Import).where(
                col(Import.is_refresh),
                col(Import.status) != "importing",
                col(Import.progressed_at) < get_current_time() - REFRESH_RETENTION,
            )
        )
        delete_expired_history(session)
    for user_id, import_id in abandoned_imports:
        with suppress(AccountBusyError):
            _record_failure(context, user_id, import_id, "import_interrupted")


def _parse_stored_request(context: AppContext, import_id: UUID) -> ParsedImport | None:
    with context.open_session() as session:
        request = load_request(session, import_id)
        if request is None:
            return None
        stored_import = session.get_one(Import, import_id)
        user = session.get_one(User, stored_import.user_id)
    today = get_local_date(get_current_time(), user.timezone)
    parsed_import = open_input(stored_import.kind, request, user.phone_region, today).parse()
    require_contacts(parsed_import)
    if request.messages:
        add_message_history(parsed_import.rows, request.messages, get_current_time())
    return parsed_import


def _record_failure(context: AppContext, user_id: UUID, import_id: UUID, error_code: str) -> None:
    with context.open_session() as session:
        fail_import(begin_write(session, user_id), import_id, error_code)


TASKS = [
    TaskDefinition(IMPORT_TASK, run_import_task, IMPORT_TIMEOUT_SECONDS, fail_import_task),
    TaskDefinition(
        RESTORATION_TASK, run_restoration_task, IMPORT_TIMEOUT_SECONDS, fail_import_task
    ),
    TaskDefinition(UNDO_TASK, run_undo_task, IMPORT_TIMEOUT_SECONDS, fail_undo_task),
]
SCHEDULED_JOBS = [ScheduledJob("import-sweep", sweep_imports, IntervalTrigger(minutes=1))]
