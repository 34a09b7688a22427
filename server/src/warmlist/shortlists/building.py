"""Stores the contacts that the ranking chooses as the items of a list."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import count

from sqlalchemy import text
from sqlmodel import col, func, select, update

from warmlist.contacts.models import NEVER_LISTED, Contact
from warmlist.shortlists.eligibility import load_eligible_contacts
from warmlist.shortlists.models import Shortlist, ShortlistItem
from warmlist.shortlists.ranking import (
    ContactStatus,
    choose_contacts,
    count_free_slots,
    get_reason,
)
from warmlist.shortlists.settlement import is_on_or_after
from warmlist.sync.writes import WriteContext

# Lets contacts compete as they did before the lists from `:date` on were built.
_RESTORE_LAST_LISTED_DATES = text("""
    UPDATE contacts SET last_listed_on = coalesce(
        (SELECT max(date) FROM shortlist_items
         WHERE contact_id = contacts.id AND deleted_at IS NULL AND date < :date),
        :never_listed
    )
    WHERE id = ANY(:contact_ids)
""")


@dataclass
class DailyList:
    date: date
    items: list[ShortlistItem]


def append_items(write: WriteContext, daily_list: DailyList) -> bool:
    """Add contacts after the last item, and return whether there were any."""
    first_rank = daily_list.items[-1].rank + 1 if daily_list.items else 1
    new_items = _choose_items(write, daily_list.date, daily_list.items, count(first_rank))
    if not new_items:
        return False
    _delete_other_items(write, daily_list)
    for item in new_items:
        write.save_row(item)
    daily_list.items += new_items
    return True


def replace_items(
    write: WriteContext, daily_list: DailyList, kept_items: Sequence[ShortlistItem]
) -> bool:
    """Choose all but `kept_items` again, and return whether the list changed.

    A contact who is chosen again keeps their item's id, which queued edits may name.
    """
    kept_ids, kept_ranks = {item.id for item in kept_items}, {item.rank for item in kept_items}
    old_items = {item.contact_id: item for item in daily_list.items if item.id not in kept_ids}
    _restore_last_listed_dates(write, list(old_items.values()), daily_list.date)
    free_ranks = (rank for rank in count(1) if rank not in kept_ranks)

    items, has_changed = list(kept_items), False
    for item in _choose_items(write, daily_list.date, kept_items, free_ranks):
        old_item = old_items.get(item.contact_id)
        values = item.model_dump(include={"rank", "reason", "state", "listed_touch_at"})
        stored_item = old_item or item
        if old_item is None or old_item.model_dump(include=set(values)) != values:
            write.save_row(stored_item.sqlmodel_update(values))
            has_changed = True
        items.append(stored_item)
    daily_list.items = sorted(items, key=lambda item: item.rank)
    return _delete_other_items(write, daily_list) > 0 or has_changed


def delete_future_lists(write: WriteContext) -> bool:
    """Delete the lists dated after the user's today, and return whether there were any."""
    is_future = (col(Shortlist.date) > write.today, col(Shortlist.deleted_at).is_(None))
    items = write.session.exec(
        select(ShortlistItem)
        .join(Shortlist)
        .where(
            Shortlist.user_id == write.user.id, *is_future, col(ShortlistItem.deleted_at).is_(None)
        )
    ).all()
    for item in items:
        item.deleted_at = write.now
        write.save_row(item)
    _restore_last_listed_dates(write, items, date.max)
    return write.update_rows(Shortlist, *is_future, deleted_at=write.now) > 0


def get_or_create_shortlist(write: WriteContext, list_date: date) -> Shortlist:
    shortlist = write.session.exec(
        select(Shortlist).where(Shortlist.user_id == write.user.id, Shortlist.date == list_date)
    ).first()
    if shortlist is None or shortlist.deleted_at is not None:
        shortlist = shortlist or Shortlist(user_id=write.user.id, date=list_date)
        shortlist.deleted_at = None
        write.save_row(shortlist)
        write.session.flush()
    return shortlist


def _choose_items(
    write: WriteContext,
    list_date: date,
    listed_items: Sequence[ShortlistItem],
    ranks: Iterator[int],
) -> list[ShortlistItem]:
    """Return unsaved items for the free slots, and record that their contacts are listed."""
    slots = count_free_slots(
        write.user.shortlist_size, len(listed_items), _count_deferred_signals(write, listed_items)
    )
    eligible = load_eligible_contacts(write, [item.contact_id for item in listed_items])
    contacts = choose_contacts(eligible, write.today, slots)
    if not contacts:
        return []
    write.session.exec(
        update(Contact)
        .where(col(Contact.id).in_([contact.id for contact in contacts]))
        .values(last_listed_on=list_date)
    )
    shortlist = get_or_create_shortlist(write, list_date)
    return [_create_item(write, shortlist, contact, next(ranks)) for contact in contacts]


def _create_item(
    write: WriteContext, shortlist: Shortlist, contact: ContactStatus, rank: int
) -> ShortlistItem:
    return ShortlistItem(
        user_id=write.user.id,
        shortlist_id=shortlist.id,
        contact_id=contact.id,
        date=shortlist.date,
        rank=rank,
        reason=get_reason(contact, write.today),
        state="done" if is_on_or_after(write, contact.last_touch_at, shortlist.date) else "open",
        listed_touch_at=contact.last_touch_at,
    )


def _count_deferred_signals(write: WriteContext, items: Sequence[ShortlistItem]) -> int:
    contact_ids = [item.contact_id for item in items if item.reason == "signal"]
    if not contact_ids:
        return 0
    return write.session.exec(
        select(func.count()).where(
            col(Contact.id).in_(contact_ids),
            col(Contact.is_cadence_deferred) | col(Contact.is_deferral_suspended),
        )
    ).one()


def _restore_last_listed_dates(
    write: WriteContext, items: Sequence[ShortlistItem], first_date: date
) -> None:
    write.session.flush()
    write.execute(
        _RESTORE_LAST_LISTED_DATES,
        {
            "contact_ids": [item.contact_id for item in items],
            "date": first_date,
            "never_listed": NEVER_LISTED,
        },
    )


def _delete_other_items(write: WriteContext, daily_list: DailyList) -> int:
    """Items hidden by the plan limit go too, or an upgrade would overfill the list with them."""
    shortlist_ids = select(Shortlist.id).where(
        Shortlist.user_id == write.user.id, Shortlist.date == daily_list.date
    )
    return write.update_rows(
        ShortlistItem,
        col(ShortlistItem.shortlist_id).in_(shortlist_ids),
        col(ShortlistItem.id).not_in([item.id for item in daily_list.items]),
        col(ShortlistItem.deleted_at).is_(None),
        deleted_at=write.now,
    )
