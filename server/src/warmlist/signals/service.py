from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import not_, union
from sqlmodel import Session, col, select

from warmlist.contacts.models import Contact
from warmlist.contacts.visibility import IS_ACTIVE_CLAUSE
from warmlist.core.clock import get_local_date
from warmlist.core.users import User
from warmlist.signals.milestones import has_milestone, is_expired_milestone
from warmlist.signals.models import ProfileObservation, Signal

MAX_LISTED_SIGNALS = 1000


def list_visible_signals(session: Session, user_id: UUID) -> Sequence[Signal]:
    """Return the newest signals that are not dismissed. Sync delivers all of them."""
    return session.exec(
        select(Signal)
        .join(Contact)
        .where(
            Signal.user_id == user_id,
            col(Signal.deleted_at).is_(None),
            not_(col(Signal.dismissed)),
            IS_ACTIVE_CLAUSE,
        )
        .order_by(col(Signal.detected_at).desc(), col(Signal.id))
        .limit(MAX_LISTED_SIGNALS)
    ).all()


def list_users_to_check(session: Session, now: datetime) -> Sequence[UUID]:
    """Return the users with a pending observation, a milestone today or an expired milestone."""
    timezones_by_date: dict[date, list[str]] = defaultdict(list)
    for timezone in session.exec(select(User.timezone).distinct()):
        timezones_by_date[get_local_date(now, timezone)].append(timezone)
    user_ids = union(
        select(Contact.user_id).join(ProfileObservation).where(ProfileObservation.is_pending),
        select(Signal.user_id).where(is_expired_milestone(now)),
        *(
            select(Contact.user_id)
            .join(User)
            .where(col(User.timezone).in_(timezones), has_milestone(day))
            for day, timezones in timezones_by_date.items()
        ),
    )
    return session.exec(
        select(User.id).where(col(User.id).in_(user_ids), col(User.deleted_at).is_(None))
    ).all()
