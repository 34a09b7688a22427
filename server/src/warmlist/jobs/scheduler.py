from collections.abc import Callable, Iterable
from contextlib import suppress
from dataclasses import replace
from datetime import UTC
from uuid import UUID

import structlog
from apscheduler.schedulers.background import BackgroundScheduler
from psycopg.errors import LockNotAvailable, QueryCanceled
from sqlalchemy.exc import OperationalError
from sqlmodel import func, select

from warmlist.core.context import AppContext
from warmlist.core.database import REQUEST_TIMEOUTS, set_transaction_timeouts
from warmlist.core.errors import AccountDeletedError
from warmlist.jobs.definitions import ScheduledJob
from warmlist.sync.writes import WriteContext, begin_write

# The transaction that holds a job's lock is idle for as long as the job runs.
JOB_LOCK_TIMEOUTS = replace(REQUEST_TIMEOUTS, idle_in_transaction_session_timeout="1h")

logger = structlog.get_logger(__name__)


def create_scheduler(context: AppContext, jobs: Iterable[ScheduledJob]) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job in jobs:
        scheduler.add_job(run_scheduled_job, job.trigger, args=(context, job), name=job.name)
    return scheduler


def run_scheduled_job(context: AppContext, job: ScheduledJob) -> bool:
    """Run `job` and return True, or return False if another process is running it."""
    with context.open_session() as session:
        set_transaction_timeouts(session, JOB_LOCK_TIMEOUTS)
        # PostgreSQL releases the lock when this transaction ends, also after a crash.
        if not session.exec(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))).one():
            return False
        job.run(context)
        return True


def write_for_each_user(
    context: AppContext, user_ids: Iterable[UUID], action: Callable[[WriteContext], object]
) -> None:
    """Run `action` in one transaction per user. One user's failure does not stop the others."""
    for user_id in user_ids:
        if context.shutdown_event.is_set():
            return
        try:
            with suppress(AccountDeletedError), context.open_session() as session:
                action(begin_write(session, user_id))
        except Exception as error:
            if _is_database_outage(error):
                raise
            logger.exception("job_failed_for_user", user_id=str(user_id))


def _is_database_outage(error: Exception) -> bool:
    timeout_types = (LockNotAvailable, QueryCanceled)
    return isinstance(error, OperationalError) and not isinstance(error.orig, timeout_types)
