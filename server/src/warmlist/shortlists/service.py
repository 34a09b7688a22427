"""Decides which list Today shows, and when it is built, appended to or chosen again."""

from datetime import date, datetime, timedelta

from sqlalchemy import bindparam
from sqlmodel import Session, col, exists, select

from warmlist.contacts.models import Contact
from warmlist.contacts.visibility import IS_ACTIVE_CLAUSE
from warmlist.core.clock import get_current_time, get_local_date
from warmlist.core.users import User
from warmlist.imports.models import SourceConnection
from warmlist.meetings.service import list_contacts_meeting_within_cadence
from warmlist.shortlists.building import (
    DailyList,
    append_items,
    get_or_create_shortlist,
    replace_items,
)
from warmlist.shortlists.models import FILL_REASONS, Shortlist, ShortlistItem
from warmlist.shortlists.ranking import MIN_SHORTLIST_SIZE
from warmlist.shortlists.schedule import (
    is_before_shortlist_hour,
    is_paused,
    schedule_next_shortlist,
)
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
    .execution_options(populate_existing=True)
)

SELECT_ARCHIVED_IDS = select(Contact.id).where(
    col(Contact.id).in_(bindparam("contact_ids", expanding=True)), Contact.is_archived
)

SELECT_EARLIER_LIST = (
    select(Shortlist.id)
    .where(
        Shortlist.user_id == bindparam("user_id"),
        Shortlist.date < bindparam("date"),
        exists().where(col(ShortlistItem.shortlist_id) == Shortlist.id),
    )
    .order_by(col(Shortlist.date).desc())
    .limit(1)
)


def open_today(session: Session, user: User) -> DailyList:
    """Return the list that Today shows, after completing it if it is short or provisional."""
    now = get_current_time()
    if is_paused(user, now):
        return DailyList(get_local_date(now, user.timezone), [])
    daily_list = _load_visible_list(session, user, now)
    is_full = len(daily_list.items) >= MIN_SHORTLIST_SIZE
    if is_full and not _is_provisional(session, user, daily_list, now):
        return daily_list

    write = begin_write(session, user.id)
    # Another request may have built the list while this one waited for the lock.
    daily_list = _load_visible_list(session, write.user, write.now)
    if not _complete_list(write, daily_list):
        _discard_write(write)
    return daily_list


def rebuild_today(session: Session, user: User) -> DailyList:
    """Keep the items of the visible list that are not open, and choose the rest again."""
    if is_paused(user, get_current_time()):
        return open_today(session, user)
    write = begin_write(session, user.id)
    daily_list = _load_visible_list(session, write.user, write.now)
    kept_items = [item for item in daily_list.items if item.state != "open"]
    if not replace_items(write, daily_list, kept_items):
        _discard_write(write)
    return daily_list


def replace_items_with_meetings(write: WriteContext) -> None:
    """Replace the open items that only ask for a touch with someone whom the user will meet."""
    if is_paused(write.user, write.now):
        return
    daily_list = _load_visible_list(write.session, write.user, write.now)
    meeting_contact_ids = list_contacts_meeting_within_cadence(write)
    kept_items = [
        item
        for item in daily_list.items
        if item.state != "open"
        or item.reason in ("signal", "followup")
        or item.contact_id not in meeting_contact_ids
    ]
    if len(kept_items) < len(daily_list.items):
        replace_items(write, daily_list, kept_items)


def build_scheduled_shortlist(write: WriteContext) -> None:
    """Build the list at the user's shortlist hour, and request its morning email once."""
    if not is_before_shortlist_hour(write.user, write.now) and not is_paused(write.user, write.now):
        _complete_list(write, load_daily_list(write.session, write.user, write.today))
        shortlist = get_or_create_shortlist(write, write.today)
        if shortlist.is_email_pending is None:
            shortlist.is_email_pending = write.user.is_morning_email_enabled
    schedule_next_shortlist(write.user, write.now)


def load_daily_list(session: Session, user: User, list_date: date) -> DailyList:
    items = session.exec(SELECT_ITEMS, params={"user_id": user.id, "date": list_date})
    return DailyList(list_date, list(items))


def omit_archived_items(session: Session, daily_list: DailyList) -> DailyList:
    """An archived contact's item stays stored, so that Undo returns it to its rank, offline too."""
    contact_ids = [item.contact_id for item in daily_list.items]
    archived_ids = session.exec(SELECT_ARCHIVED_IDS, params={"contact_ids": contact_ids}).all()
    items = [item for item in daily_list.items if item.contact_id not in archived_ids]
    return DailyList(daily_list.date, items)


def _load_visible_list(session: Session, user: User, now: datetime) -> DailyList:
    today = get_local_date(now, user.timezone)
    todays_list = load_daily_list(session, user, today)
    if not todays_list.items and is_before_shortlist_hour(user, now):
        yesterdays_list = load_daily_list(session, user, today - timedelta(days=1))
        if yesterdays_list.items:
            return yesterdays_list
    return todays_list


def _complete_list(write: WriteContext, daily_list: DailyList) -> bool:
    """Return whether the list changed."""
    if _should_wait_for_import(write, daily_list):
        return False
    if _is_provisional(write.session, write.user, daily_list, write.now):
        return replace_items(write, daily_list, kept_items=[])
    return len(daily_list.items) < MIN_SHORTLIST_SIZE and append_items(write, daily_list)


def _is_provisional(session: Session, user: User, daily_list: DailyList, now: datetime) -> bool:
    """The account's first list follows its setup while it has a fill item and no action."""
    return (
        daily_list.date == get_local_date(now, user.timezone)
        and any(item.reason in FILL_REASONS for item in daily_list.items)
        and not any(item.is_acted_on for item in daily_list.items)
        and not _has_earlier_list(session, user, daily_list.date)
    )


def _has_earlier_list(session: Session, user: User, list_date: date) -> bool:
    parameters = {"user_id": user.id, "date": list_date}
    return session.exec(SELECT_EARLIER_LIST, params=parameters).first() is not None


def _should_wait_for_import(write: WriteContext, daily_list: DailyList) -> bool:
    """A running import delays changes to a list and a user's first list, but no later one."""
    is_importing = exists().where(
        col(SourceConnection.user_id) == write.user.id, col(SourceConnection.status) == "importing"
    )
    if not write.session.exec(select(is_importing)).one():
        return False
    return bool(daily_list.items) or not _has_earlier_list(
        write.session, write.user, daily_list.date
    )


def _discard_write(write: WriteContext) -> None:
    """A new version would make every device pull although nothing changed."""
    write.session.expunge_all()
    write.session.rollback()
