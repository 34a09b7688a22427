from apscheduler.triggers.cron import CronTrigger
from sqlmodel import col, select

from warmlist.connectors.account_import import READERS, run_account_import
from warmlist.connectors.models import ConnectorAccount
from warmlist.connectors.service import get_task_name, queue_due_refreshes
from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.jobs.definitions import ScheduledJob, TaskDefinition
from warmlist.jobs.scheduler import write_for_each_user

ACCOUNT_IMPORT_TIMEOUT_SECONDS = 20 * 60


def refresh_due_accounts(context: AppContext) -> None:
    with context.open_session() as session:
        user_ids = session.exec(
            select(ConnectorAccount.user_id)
            .where(col(ConnectorAccount.next_refresh_at) <= get_current_time())
            .distinct()
        ).all()
    write_for_each_user(context, user_ids, queue_due_refreshes)


# After a timeout or the last attempt, the import sweep fails the import that has no task left.
TASKS = [
    TaskDefinition(
        get_task_name(kind, is_refresh=is_refresh),
        run_account_import,
        timeout_seconds=ACCOUNT_IMPORT_TIMEOUT_SECONDS,
    )
    for kind in READERS
    for is_refresh in (False, True)
]
SCHEDULED_JOBS = [ScheduledJob("account-refresh", refresh_due_accounts, CronTrigger(minute="*"))]
