from functools import partial

from apscheduler.triggers.cron import CronTrigger

from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.jobs.definitions import ScheduledJob
from warmlist.jobs.scheduler import write_for_each_user
from warmlist.signals.check import check_user_signals
from warmlist.signals.dependencies import SignalServices
from warmlist.signals.service import list_users_to_check


def check_signals(context: AppContext[SignalServices]) -> None:
    with context.open_session() as session:
        user_ids = list_users_to_check(session, get_current_time())
    check_user = partial(check_user_signals, services=context.services)
    write_for_each_user(context, user_ids, check_user)


# Hourly, because each user's day starts at a different time and birthdays must make the shortlist.
SCHEDULED_JOBS = [ScheduledJob("signal-check", check_signals, CronTrigger(minute=0))]
