"""Keeps the states of the current list's items in step with their contacts."""

from collections.abc import Collection
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from warmlist.core.clock import get_local_date
from warmlist.shortlists.eligibility import load_contact_statuses
from warmlist.shortlists.models import FILL_REASONS, Shortlist, ShortlistItem, ShortlistItemState
from warmlist.shortlists.ranking import ContactStatus, is_candidate
from warmlist.sync.writes import WriteContext

_CURRENT_SHORTLIST_ID = (
    select(Shortlist.id)
    .where(
        Shortlist.user_id == bindparam("user_id"),
        Shortlist.date <= bindparam("today"),
        col(Shortlist.deleted_at).is_(None),
    )
    .order_by(col(Shortlist.date).desc())
    .limit(1)
    .scalar_subquery()
)
_SELECT_CURRENT_ITEMS = (
    select(ShortlistItem)
    .where(
        ShortlistItem.shortlist_id == _CURRENT_SHORTLIST_ID, col(ShortlistItem.deleted_at).is_(None)
    )
    .execution_options(populate_existing=True)
)


def load_current_items(write: WriteContext) -> list[ShortlistItem]:
    """Load the items of the newest list that is not dated after the user's today."""
    parameters = {"user_id": write.user.id, "today": write.today}
    return list(write.session.exec(_SELECT_CURRENT_ITEMS, params=parameters))


def settle_touched_items(
    write: WriteContext, items: Collection[ShortlistItem], reverted_contact_ids: Collection[UUID]
) -> None:
    """Mark items done by their contacts' touches, and reopen those whose touch went away."""
    for item, contact in _pair_with_contacts(write, items):
        if _is_settled_by_touch(write, item, contact):
            _set_state(write, item, contact, "done")
            item.is_acted_on |= not _is_history_entry(write, item, contact)
        elif item.state == "done" and contact.id in reverted_contact_ids:
            _apply_postponement(write, item, contact)


def settle_postponed_items(write: WriteContext, items: Collection[ShortlistItem]) -> None:
    """Snooze, skip or reopen the items that are not done, as their contacts say."""
    for item, contact in _pair_with_contacts(write, items):
        if item.state != "done":
            _apply_postponement(write, item, contact)


def is_on_or_after(write: WriteContext, instant: datetime | None, day: date) -> bool:
    return instant is not None and get_local_date(instant, write.user.timezone) >= day


def _pair_with_contacts(
    write: WriteContext, items: Collection[ShortlistItem]
) -> list[tuple[ShortlistItem, ContactStatus]]:
    if not items:
        return []
    contacts = load_contact_statuses(write, [item.contact_id for item in items])
    return [(item, contacts[item.contact_id]) for item in items if item.contact_id in contacts]


def _is_settled_by_touch(write: WriteContext, item: ShortlistItem, contact: ContactStatus) -> bool:
    if is_on_or_after(write, contact.last_touch_at, item.date):
        return True
    has_new_touch = contact.last_touch_at is not None and (
        item.listed_touch_at is None or contact.last_touch_at > item.listed_touch_at
    )
    # A contact that is still deferred has only been given an imported date.
    is_still_deferred = item.reason == "deferred" and contact.is_cadence_deferred
    return has_new_touch and not is_still_deferred and not is_candidate(contact, write.today)


def _is_history_entry(write: WriteContext, item: ShortlistItem, contact: ContactStatus) -> bool:
    """An old touch on a fill item is a new user's data entry, and must not fix the first list."""
    is_recent = is_on_or_after(write, contact.last_touch_at, item.date - timedelta(days=1))
    return item.reason in FILL_REASONS and not is_recent


def _apply_postponement(write: WriteContext, item: ShortlistItem, contact: ContactStatus) -> None:
    state: ShortlistItemState = "open"
    if contact.snoozed_until is not None and contact.snoozed_until > write.today:
        state = "snoozed"
    elif is_on_or_after(write, contact.skipped_at, write.today):
        state = "skipped"
    _set_state(write, item, contact, state)
    item.is_acted_on = state != "open"


def _set_state(
    write: WriteContext, item: ShortlistItem, contact: ContactStatus, state: ShortlistItemState
) -> None:
    snoozed_until = contact.snoozed_until if state == "snoozed" else None
    if (item.state, item.snoozed_until) != (state, snoozed_until):
        item.state, item.snoozed_until = state, snoozed_until
        write.save_row(item)
