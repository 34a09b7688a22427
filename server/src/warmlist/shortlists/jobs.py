import asyncio
from uuid import UUID

import structlog
from apscheduler.triggers.cron import CronTrigger
from sqlmodel import Session, col, func, select, update

from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.core.mail import (
    DeliveryUnconfirmedError,
    MessageDeferredError,
    MessageRejectedError,
    RecipientRefusedError,
    RelayFailedError,
)
from warmlist.core.models import get_table
from warmlist.core.users import User
from warmlist.jobs.definitions import ScheduledJob
from warmlist.jobs.scheduler import write_for_each_user
from warmlist.shortlists.models import Shortlist
from warmlist.shortlists.morning_email import compose_morning_email
from warmlist.shortlists.service import build_scheduled_shortlist

logger = structlog.get_logger(__name__)


def build_due_shortlists(context: AppContext) -> None:
    with context.open_session() as session:
        user_ids = session.exec(
            select(User.id).where(
                User.next_shortlist_at <= get_current_time(), col(User.deleted_at).is_(None)
            )
        ).all()
    write_for_each_user(context, user_ids, build_scheduled_shortlist)


def send_morning_emails(context: AppContext) -> None:
    with context.open_session() as session:
        shortlists = session.exec(
            select(Shortlist)
            .where(get_table(Shortlist).c.is_email_pending)
            # A failure that is mistaken for the relay's must not block the same users every run.
            .order_by(func.random())
        ).all()
    for shortlist in shortlists:
        if context.shutdown_event.is_set():
            return
        try:
            _send_morning_email(context, shortlist)
        except RelayFailedError as error:
            logger.warning("morning_emails_postponed", message=error.message)
            return


def _send_morning_email(context: AppContext, shortlist: Shortlist) -> None:
    # The flag is cleared before sending, so that a crash cannot cause a second email.
    with context.open_session() as session:
        if not _set_email_pending(session, shortlist.id, is_pending=False):
            return
        user = session.get_one(User, shortlist.user_id)
        email = compose_morning_email(session, context.settings, user, shortlist.date)
    if email is None:
        return
    if context.settings.public_url is None and user.server_url is None:
        logger.warning(
            "unsubscribe_link_omitted", user_id=str(user.id), message="PUBLIC_URL is not set"
        )
    try:
        asyncio.run(context.services.mailer.send_mail(email))
    except (RecipientRefusedError, MessageRejectedError) as error:
        logger.warning("morning_email_refused", user_id=str(user.id), message=error.message)
    except DeliveryUnconfirmedError as error:
        logger.warning("morning_email_unconfirmed", user_id=str(user.id), message=error.message)
    except MessageDeferredError as error:
        logger.warning("morning_email_deferred", user_id=str(user.id), message=error.message)
        _requeue_email(context, shortlist.id)
    except RelayFailedError:
        _requeue_email(context, shortlist.id)
        raise


def _requeue_email(context: AppContext, shortlist_id: UUID) -> None:
    with context.open_session() as session:
        _set_email_pending(session, shortlist_id, is_pending=True)


def _set_email_pending(session: Session, shortlist_id: UUID, *, is_pending: bool) -> bool:
    """Return whether the flag changed."""
    result = session.exec(
        update(Shortlist)
        .where(col(Shortlist.id) == shortlist_id, col(Shortlist.is_email_pending) != is_pending)
        .values(is_email_pending=is_pending)
    )
    return result.rowcount == 1


SCHEDULED_JOBS = [
    ScheduledJob("build-shortlists", build_due_shortlists, CronTrigger(second=0)),
    ScheduledJob("morning-email", send_morning_emails, CronTrigger(second=30)),
]
