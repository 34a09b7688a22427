"""Decides which contacts are active and which are held over the free plan's limit."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, or_, select, update

from warmlist.contacts.models import Contact
from warmlist.core.errors import ConflictError, NotFoundError, PlanLimitError
from warmlist.sync.writes import WriteContext, reset_sync_epoch

FREE_CONTACT_LIMIT = 50

LAST_CONTACTED_AT = func.greatest(Contact.last_touch_at, Contact.connected_on)
MOST_RECENT_FIRST: tuple[Any, ...] = (
    LAST_CONTACTED_AT.desc().nulls_last(),
    Contact.name,
    Contact.id,
)
LEAST_RECENT_FIRST: tuple[Any, ...] = (LAST_CONTACTED_AT.nulls_first(), Contact.name, Contact.id)


def count_live_contacts(session: Session, user_id: UUID, *, is_held: bool) -> int:
    """Count the live contacts that are held over the plan limit, or those that are active."""
    statement = select(func.count()).where(
        *_build_live_filters(user_id), Contact.is_over_plan_limit == is_held
    )
    return session.exec(statement).one()


def count_free_contact_slots(write: WriteContext) -> int | None:
    """Return how many more contacts may be active, or None if the plan has no limit."""
    if write.user.plan == "pro":
        return None
    return max(
        0, FREE_CONTACT_LIMIT - count_live_contacts(write.session, write.user.id, is_held=False)
    )


def require_contact_slot(write: WriteContext) -> None:
    if count_free_contact_slots(write) == 0:
        raise build_contact_limit_error()


def build_contact_limit_error() -> PlanLimitError:
    return PlanLimitError(
        f"the free plan allows {FREE_CONTACT_LIMIT} active contacts", details={"limit": "contacts"}
    )


def activate_held_contacts(write: WriteContext) -> None:
    """Fill the free slots with the most recently touched or connected contacts; all on pro."""
    held_ids = (
        select(Contact.id)
        .where(*_build_live_filters(write.user.id), col(Contact.is_over_plan_limit))
        .order_by(*MOST_RECENT_FIRST)
        .limit(count_free_contact_slots(write))
    )
    _set_held(write, col(Contact.id).in_(held_ids), is_held=False)


def swap_active_contacts(
    write: WriteContext, activated_ids: Collection[UUID], held_ids: Collection[UUID]
) -> None:
    """Apply both changes or neither. A downgraded user keeps the slots that they occupy."""
    if write.user.plan == "pro":
        raise ConflictError("every contact is active on the pro plan", code="plan_has_no_limit")
    _require_live_contacts(write, {*activated_ids, *held_ids})
    slot_count = max(
        FREE_CONTACT_LIMIT, count_live_contacts(write.session, write.user.id, is_held=False)
    )
    _set_held(write, col(Contact.id).in_(held_ids), is_held=True)
    _set_held(write, col(Contact.id).in_(activated_ids), is_held=False)
    if count_live_contacts(write.session, write.user.id, is_held=False) > slot_count:
        raise build_contact_limit_error()


def search_contacts(
    session: Session, user_id: UUID, *, is_held: bool, query: str, offset: int, limit: int
) -> Sequence[Contact]:
    """Return contacts that have each word of `query` in their name, company, title or email.

    The likeliest to be swapped come first: recent held contacts, and neglected active ones.
    """
    searched_columns = (Contact.name, Contact.company, Contact.title, Contact.email)
    word_filters = (
        or_(*(col(column).icontains(word, autoescape=True) for column in searched_columns))
        for word in query.split()
    )
    return session.exec(
        select(Contact)
        .where(*_build_live_filters(user_id), Contact.is_over_plan_limit == is_held, *word_filters)
        .order_by(*(MOST_RECENT_FIRST if is_held else LEAST_RECENT_FIRST))
        .offset(offset)
        .limit(limit)
    ).all()


def _build_live_filters(user_id: UUID) -> tuple[ColumnElement[bool], ...]:
    return col(Contact.user_id) == user_id, col(Contact.deleted_at).is_(None)


def _require_live_contacts(write: WriteContext, contact_ids: set[UUID]) -> None:
    found_ids = write.session.exec(
        select(Contact.id).where(
            *_build_live_filters(write.user.id), col(Contact.id).in_(contact_ids)
        )
    )
    missing_ids = contact_ids.difference(found_ids)
    if missing_ids:
        raise NotFoundError(f"Contact {min(missing_ids)} does not exist")


def _set_held(write: WriteContext, condition: ColumnElement[bool], *, is_held: bool) -> None:
    changed_count = write.session.exec(
        update(Contact)
        .where(
            col(Contact.user_id) == write.user.id,
            col(Contact.is_over_plan_limit) != is_held,
            condition,
        )
        .values(is_over_plan_limit=is_held, version=write.version)
    ).rowcount
    if changed_count > 0:
        # A contact's children change visibility with it, which only a full pull conveys.
        reset_sync_epoch(write)
