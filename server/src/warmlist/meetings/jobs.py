from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import text
from sqlmodel import select

from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.jobs.definitions import ScheduledJob
from warmlist.jobs.scheduler import write_for_each_user
from warmlist.meetings.models import IS_PENDING, Meeting
from warmlist.meetings.service import log_ended_meetings


def log_meetings(context: AppContext) -> None:
    with context.open_session() as session:
        user_ids = session.exec(
            select(Meeting.user_id)
            .where(text(IS_PENDING), Meeting.ends_at <= get_current_time())
            .distinct()
        ).all()
    write_for_each_user(context, user_ids, log_ended_meetings)


SCHEDULED_JOBS = [ScheduledJob("log-meetings", log_meetings, CronTrigger(minute="*"))]
