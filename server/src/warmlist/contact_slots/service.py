"""Decides which contacts are active and which are over the plan limit."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, or_, select

from warmlist.contacts.models import Contact
from warmlist.contacts.service import count_active_contacts, count_free_contact_slots
from warmlist.core.errors import ConflictError, NotFoundError
from warmlist.plans.limits import FREE_CONTACT_LIMIT, build_contact_limit_error
from warmlist.sync.writes import WriteContext, reset_sync_epoch

LAST_CONTACTED_AT = func.greatest(Contact.last_touch_at, Contact.connected_on)
MOST_RECENT_FIRST: tuple[Any, ...] = (
    LAST_CONTACTED_AT.desc().nulls_last(),
    Contact.name,
    Contact.id,
)
LEAST_RECENT_FIRST: tuple[Any, ...] = (LAST_CONTACTED_AT.nulls_first(), Contact.name, Contact.id)


def fill_contact_slots(write: WriteContext) -> None:
    """Fill the free slots with the most recently touched or connected contacts; all on pro."""
    over_plan_limit_ids = (
        select(Contact.id)
        .where(*_build_live_filters(write.user.id), col(Contact.is_over_plan_limit))
        .order_by(*MOST_RECENT_FIRST)
        .limit(count_free_contact_slots(write))
    )
    _set_over_plan_limit(write, col(Contact.id).in_(over_plan_limit_ids), is_over_plan_limit=False)


def transfer_contact_slot(write: WriteContext, source: Contact, target: Contact) -> None:
    """Activate `target` if `source`, which is being merged into it, is active."""
    if target.is_over_plan_limit and not source.is_over_plan_limit:
        target.is_over_plan_limit = False
        # Only a full pull delivers the earlier child rows of `target`.
        reset_sync_epoch(write)


def swap_active_contacts(
    write: WriteContext, activated_ids: Collection[UUID], deactivated_ids: Collection[UUID]
) -> None:
    """Apply both changes or neither. A downgraded user keeps the slots that they occupy."""
    if write.user.plan == "pro":
        raise ConflictError("every contact is active on the pro plan", code="plan_has_no_limit")
    _require_live_contacts(write, {*activated_ids, *deactivated_ids})
    slot_count = max(FREE_CONTACT_LIMIT, count_active_contacts(write.session, write.user.id))
    _set_over_plan_limit(write, col(Contact.id).in_(deactivated_ids), is_over_plan_limit=True)
    _set_over_plan_limit(write, col(Contact.id).in_(activated_ids), is_over_plan_limit=False)
    if count_active_contacts(write.session, write.user.id) > slot_count:
        raise build_contact_limit_error()


def search_contacts(
    session: Session,
    user_id: UUID,
    *,
    is_over_plan_limit: bool,
    query: str,
    offset: int,
    limit: int,
) -> Sequence[Contact]:
    """Return contacts that have each word of `query` in their name, company, title or email.

    The likeliest to be swapped come first: the most recently contacted of those over the plan
    limit, and the least recently contacted of the active ones.
    """
    searched_columns = (Contact.name, Contact.company, Contact.title, Contact.email)
    word_filters = (
        or_(*(col(column).icontains(word, autoescape=True) for column in searched_columns))
        for word in query.split()
    )
    return session.exec(
        select(Contact)
        .where(
            *_build_live_filters(user_id),
            Contact.is_over_plan_limit == is_over_plan_limit,
            *word_filters,
        )
        .order_by(*(MOST_RECENT_FIRST if is_over_plan_limit else LEAST_RECENT_FIRST))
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


def _set_over_plan_limit(
    write: WriteContext, condition: ColumnElement[bool], *, is_over_plan_limit: bool
) -> None:
    changed_count = write.update_rows(
        Contact,
        col(Contact.is_over_plan_limit) != is_over_plan_limit,
        condition,
        is_over_plan_limit=is_over_plan_limit,
    )
    if changed_count > 0:
        # A contact's children change visibility with it, which only a full pull conveys.
        reset_sync_epoch(write)
