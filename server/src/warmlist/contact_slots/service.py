"""Decides which contacts are active and which are over the plan limit."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, literal
from sqlmodel import Session, col, or_, select

from warmlist.contacts.deferral import HAS_LOGGED_TOUCH
from warmlist.contacts.models import Contact
from warmlist.contacts.ordering import HIGHEST_TIER_FIRST, LOWEST_TIER_FIRST, MOST_RELEVANT_FIRST
from warmlist.contacts.service import count_active_contacts, count_free_contact_slots
from warmlist.contacts.visibility import IS_ACTIVE_CLAUSE
from warmlist.core.errors import ConflictError, NotFoundError
from warmlist.core.search_text import build_search_filter
from warmlist.plans.limits import FREE_CONTACT_LIMIT, build_contact_limit_error
from warmlist.sync.writes import WriteContext, reset_sync_epoch

_IS_PICKED = or_(
    and_(col(Contact.tier) != "other", literal("tier") == any_(col(Contact.edited_fields))),
    col(Contact.cadence_days).is_not(None),
)


def fill_contact_slots(write: WriteContext, *conditions: ColumnElement[bool]) -> int:
    """Fill the free slots with the most relevant contacts that meet `conditions`; all on pro.

    Return the number of contacts activated.
    """
    over_plan_limit_ids = (
        select(Contact.id)
        .where(*_build_live_filters(write.user.id), col(Contact.is_over_plan_limit), *conditions)
        .order_by(*HIGHEST_TIER_FIRST)
        .limit(count_free_contact_slots(write))
    )
    return _set_over_plan_limit(
        write, col(Contact.id).in_(over_plan_limit_ids), is_over_plan_limit=False
    )


def activate_picks(write: WriteContext, picked_ids: Collection[UUID]) -> tuple[int, int]:
    """Give the picks the free slots, then those of the least relevant unpicked contacts.

    Return how many picks were activated, and how many stay over the plan limit.
    """
    activated_count = fill_contact_slots(write, col(Contact.id).in_(picked_ids))
    remaining_ids = write.session.exec(
        select(Contact.id)
        .where(col(Contact.id).in_(picked_ids), col(Contact.is_over_plan_limit))
        .order_by(*HIGHEST_TIER_FIRST)
    ).all()
    displaced_ids = write.session.exec(
        select(Contact.id)
        .where(Contact.user_id == write.user.id, IS_ACTIVE_CLAUSE)
        .where(col(Contact.is_archived) | ~_IS_PICKED)
        .order_by(col(Contact.is_archived).desc())
        # The contacts that the user has touched or typed go last.
        .order_by(HAS_LOGGED_TOUCH, col(Contact.import_id).is_(None), *LOWEST_TIER_FIRST)
        .limit(len(remaining_ids))
    ).all()
    swap_count = len(displaced_ids)
    if swap_count > 0:
        swap_active_contacts(write, remaining_ids[:swap_count], displaced_ids)
    return activated_count + swap_count, len(remaining_ids) - swap_count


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
    require_live_contacts(write, {*activated_ids, *deactivated_ids})
    slot_count = max(FREE_CONTACT_LIMIT, count_active_contacts(write.session, write.user.id))
    _set_over_plan_limit(write, col(Contact.id).in_(deactivated_ids), is_over_plan_limit=True)
    _set_over_plan_limit(write, col(Contact.id).in_(activated_ids), is_over_plan_limit=False)
    if count_active_contacts(write.session, write.user.id) > slot_count:
        raise build_contact_limit_error()


def search_contacts(
    session: Session,
    user_id: UUID,
    *,
    is_over_plan_limit: bool | None,
    query: str,
    offset: int,
    limit: int,
) -> Sequence[Contact]:
    """Return contacts that have each word of `query` in their name, company, title or email.

    With `is_over_plan_limit`, the likeliest to be swapped come first: the highest of those over
    the plan limit, or the lowest of the active ones. Without it, the most relevant do, and the
    archived ones are left out.
    """
    searched_columns = (Contact.name, Contact.company, Contact.title, Contact.email)
    statement = select(Contact).where(
        *_build_live_filters(user_id), build_search_filter(query, *searched_columns)
    )
    if is_over_plan_limit is None:
        statement = statement.where(~col(Contact.is_archived))
        order = MOST_RELEVANT_FIRST
    else:
        statement = statement.where(Contact.is_over_plan_limit == is_over_plan_limit)
        order = HIGHEST_TIER_FIRST if is_over_plan_limit else LOWEST_TIER_FIRST
    return session.exec(statement.order_by(*order).offset(offset).limit(limit)).all()


def _build_live_filters(user_id: UUID) -> tuple[ColumnElement[bool], ...]:
    return col(Contact.user_id) == user_id, col(Contact.deleted_at).is_(None)


def require_live_contacts(write: WriteContext, contact_ids: set[UUID]) -> None:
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
) -> int:
    changed_count = write.update_rows(
        Contact,
        col(Contact.is_over_plan_limit) != is_over_plan_limit,
        condition,
        is_over_plan_limit=is_over_plan_limit,
    )
    if changed_count > 0:
        # A contact's children change visibility with it, which only a full pull conveys.
        reset_sync_epoch(write)
    return changed_count
