from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import bindparam
from sqlmodel import Session, col, exists, select, update

from warmlist.contacts.models import Contact
from warmlist.contacts.visibility import IS_ACTIVE_CLAUSE
from warmlist.core.clock import get_current_time, get_local_date, get_utc_instant
from warmlist.core.users import User
from warmlist.imports.models import SourceConnection
from warmlist.shortlists.eligibility import load_eligible_contacts
from warmlist.shortlists.models import Shortlist, ShortlistItem
from warmlist.shortlists.ranking import MIN_SHORTLIST_SIZE, choose_contacts
from warmlist.shortlists.schedule import is_before_shortlist_hour, schedule_next_shortlist
from warmlist.sync.writes import WriteContext, begin_write

SELECT_ITEMS = (
    select(ShortlistItem)
    .join(Shortlist)
    .join(Contact)
    .where(
        Shortlist.user_id == bindparam("user_id"),
        Shortlist.date == bindparam("date"),
        col(ShortlistItem.deleted_at).is_(None),
        IS_ACTIVE_CLAUSE,
    )
    .order_by(col(ShortlistItem.rank))
)


@dataclass
class DailyList:
    date: date
    items: list[ShortlistItem]


def open_today(session: Session, user: User) -> DailyList:
    """Return the list that Today shows, building it or appending to it if it is short."""
    daily_list = _load_visible_list(session, user, get_current_time())
    if len(daily_list.items) >= MIN_SHORTLIST_SIZE:
        return daily_list

    write = begin_write(session, user.id)
    # Another request may have built the list while this one waited for the lock.
    daily_list = _load_visible_list(session, write.user, write.now)
    listed_count = len(daily_list.items)
    _append_items(write, daily_list)
    if len(daily_list.items) == listed_count:
        # A new version would make every device pull although nothing changed.
        session.expunge_all()
        session.rollback()
    return daily_list


def build_scheduled_shortlist(write: WriteContext) -> None:
    """Build the list at the user's shortlist hour, and request its morning email once."""
    if not is_before_shortlist_hour(write.user, write.now):
        _append_items(write, load_daily_list(write.session, write.user, write.today))
        shortlist = _get_or_create_shortlist(write, write.today)
        if shortlist.is_email_pending is None:
            shortlist.is_email_pending = write.user.is_morning_email_enabled
    schedule_next_shortlist(write.user, write.now)


def load_daily_list(session: Session, user: User, list_date: date) -> DailyList:
    items = session.exec(SELECT_ITEMS, params={"user_id": user.id, "date": list_date})
    return DailyList(list_date, list(items))


def _load_visible_list(session: Session, user: User, now: datetime) -> DailyList:
    today = get_local_date(now, user.timezone)
    todays_list = load_daily_list(session, user, today)
    if not todays_list.items and is_before_shortlist_hour(user, now):
        yesterdays_list = load_daily_list(session, user, today - timedelta(days=1))
        if yesterdays_list.items:
            return yesterdays_list
    return todays_list


def _should_wait_for_import(write: WriteContext, daily_list: DailyList) -> bool:
    """A running import delays appending and a user's first list, but no later day's list."""
    user_id = write.user.id
    is_importing = exists().where(
        col(SourceConnection.user_id) == user_id, col(SourceConnection.status) == "importing"
    )
    if not write.session.exec(select(is_importing)).one():
        return False
    has_any_item = exists().where(col(ShortlistItem.user_id) == user_id)
    return bool(daily_list.items) or not write.session.exec(select(has_any_item)).one()


def _append_items(write: WriteContext, daily_list: DailyList) -> None:
    items = daily_list.items
    if len(items) >= MIN_SHORTLIST_SIZE or _should_wait_for_import(write, daily_list):
        return
    contacts = load_eligible_contacts(write, [item.contact_id for item in items])
    choices = choose_contacts(contacts, write.today, write.user.shortlist_size, len(items))
    if not choices:
        return

    shortlist = _get_or_create_shortlist(write, daily_list.date)
    day_start = get_utc_instant(daily_list.date, write.user.timezone)
    first_rank = items[-1].rank + 1 if items else 1
    for rank, (contact, reason) in enumerate(choices, first_rank):
        is_touched = contact.last_touch_at is not None and contact.last_touch_at >= day_start
        item = ShortlistItem(
            user_id=write.user.id,
            shortlist_id=shortlist.id,
            contact_id=contact.id,
            date=daily_list.date,
            rank=rank,
            reason=reason,
            state="done" if is_touched else "open",
        )
        write.save_row(item)
        items.append(item)
    write.session.exec(
        update(Contact)
        .where(col(Contact.id).in_([contact.id for contact, _ in choices]))
        .values(last_listed_on=daily_list.date)
    )


def _get_or_create_shortlist(write: WriteContext, list_date: date) -> Shortlist:
    shortlist = write.session.exec(
        select(Shortlist).where(Shortlist.user_id == write.user.id, Shortlist.date == list_date)
    ).first()
    if shortlist is None:
        shortlist = Shortlist(user_id=write.user.id, date=list_date)
        write.save_row(shortlist)
        write.session.flush()
    return shortlist
