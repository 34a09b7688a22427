from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, not_, union
from sqlmodel import Session, col, select

from warmlist.contacts.models import Contact
from warmlist.contacts.ordering import TIER_INDEX
from warmlist.contacts.visibility import IS_SUGGESTIBLE_CLAUSE
from warmlist.core.users import User
from warmlist.signals.milestones import is_expired_milestone, list_users_with_new_milestones
from warmlist.signals.models import ProfileObservation, Signal

MAX_LISTED_SIGNALS = 1000

FEED_ORDER = (
    TIER_INDEX,
    col(Contact.relevance).desc(),
    col(Signal.detected_at).desc(),
    col(Contact.name),
    col(Signal.id),
)


def list_visible_signals(session: Session, user_id: UUID) -> Sequence[Signal]:
    """Return the first signals of the feed that are not dismissed. Sync delivers all of them."""
    return session.exec(
        select(Signal)
        .join(Contact)
        .where(
            Signal.user_id == user_id,
            col(Signal.deleted_at).is_(None),
            not_(col(Signal.dismissed)),
            IS_SUGGESTIBLE_CLAUSE,
        )
        .order_by(*FEED_ORDER)
        .limit(MAX_LISTED_SIGNALS)
    ).all()


def list_users_to_check(session: Session, now: datetime) -> Sequence[UUID]:
    """Return the users with a pending observation, or a new or expired milestone."""
    user_ids = union(
        select(Contact.user_id).join(ProfileObservation).where(ProfileObservation.is_pending),
        select(Signal.user_id).where(is_expired_milestone(now)),
    )
    milestone_user_ids = list(list_users_with_new_milestones(session, now))
    return session.exec(
        select(User.id).where(
            col(User.id).in_(user_ids)
            | (col(User.id) == any_(literal(milestone_user_ids, ARRAY(Uuid)))),
            col(User.deleted_at).is_(None),
        )
    ).all()
