from apscheduler.triggers.cron import CronTrigger
from sqlmodel import col, select

from warmlist.accounts.service import PURGE_ACCOUNT_TASK, encrypt_match_key_secret, purge_account
from warmlist.accounts.sign_in_codes import delete_expired_codes
from warmlist.auth.sessions import delete_expired_auth_sessions
from warmlist.core.context import AppContext
from warmlist.core.database import JOB_TIMEOUTS, set_transaction_timeouts
from warmlist.core.errors import UnavailableError
from warmlist.core.match_key_secrets import list_users_to_encrypt, require_matching_secret_key
from warmlist.core.rate_limits import delete_expired_counters
from warmlist.core.users import User
from warmlist.jobs.definitions import ScheduledJob, TaskDefinition
from warmlist.jobs.models import Task
from warmlist.jobs.scheduler import write_for_each_user
from warmlist.sync.edit_log import delete_old_edit_outcomes
from warmlist.sync.stored_files import delete_orphaned_files


def run_account_purge(context: AppContext, task: Task) -> None:
    with context.open_session() as session:
        purge_account(session, context.storage, task.user_id)


def delete_expired_data(context: AppContext) -> None:
    with context.open_session() as session:
        delete_expired_codes(session)
        delete_expired_auth_sessions(session)
        delete_expired_counters(session)
        delete_old_edit_outcomes(session)
        deleted_user_ids = session.exec(
            select(User.id).where(col(User.deleted_at).is_not(None))
        ).all()
    # Covers the accounts whose purge task ran out of attempts.
    for user_id in deleted_user_ids:
        with context.open_session() as session:
            set_transaction_timeouts(session, JOB_TIMEOUTS)
            purge_account(session, context.storage, user_id)
    context.storage.delete_abandoned_files()
    delete_orphaned_files(context)


def encrypt_match_key_secrets(context: AppContext) -> None:
    """Raise if an account is left, because success lets an operator remove PREVIOUS_SECRET_KEY."""
    with context.open_session() as session:
        require_matching_secret_key(session)
        user_ids = list_users_to_encrypt(session)
    write_for_each_user(context, user_ids, encrypt_match_key_secret)
    with context.open_session() as session:
        remaining_count = len(list_users_to_encrypt(session))
    if remaining_count > 0:
        raise UnavailableError(
            f"{remaining_count} accounts are not encrypted under SECRET_KEY yet:"
            " keep PREVIOUS_SECRET_KEY, and run the job again"
        )


TASKS = [TaskDefinition(PURGE_ACCOUNT_TASK, run_account_purge, timeout_seconds=600)]
SCHEDULED_JOBS = [
    ScheduledJob("cleanup", delete_expired_data, CronTrigger(minute=40)),
    ScheduledJob("encrypt-match-secrets", encrypt_match_key_secrets, CronTrigger(minute="*/15")),
]
