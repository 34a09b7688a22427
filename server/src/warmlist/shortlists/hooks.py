from sqlalchemy import text
from sqlmodel import col

from warmlist.accounts.events import UserScheduleChanged
from warmlist.contacts.events import TodaysTouchChanged, TouchesChanged
from warmlist.core.clock import get_utc_instant
from warmlist.shortlists.models import ShortlistItem
from warmlist.shortlists.schedule import schedule_next_shortlist
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext

MARK_ITEMS_DONE = text("""
    UPDATE shortlist_items AS item SET state = 'done', version = :version
    FROM contacts
    WHERE item.contact_id = ANY(:contact_ids) AND item.date = :today AND item.state <> 'done'
      AND contacts.id = item.contact_id AND contacts.last_touch_at >= :day_start
""")


def mark_touched_items_done(write: WriteContext, event: TouchesChanged) -> None:
    parameters = {
        "contact_ids": list(event.contact_ids),
        "today": write.today,
        "day_start": get_utc_instant(write.today, write.user.timezone),
    }
    write.execute(MARK_ITEMS_DONE, parameters)


def reopen_todays_item(write: WriteContext, event: TodaysTouchChanged) -> None:
    """If another touch remains today, `mark_touched_items_done` marks the item done again."""
    write.update_rows(
        ShortlistItem,
        col(ShortlistItem.contact_id) == event.contact_id,
        col(ShortlistItem.date) == write.today,
        col(ShortlistItem.state) == "done",
        state="open",
    )


def reschedule_shortlist(write: WriteContext, event: UserScheduleChanged) -> None:
    schedule_next_shortlist(write.user, write.now)


HOOKS = (
    Hook(TouchesChanged, mark_touched_items_done),
    Hook(TodaysTouchChanged, reopen_todays_item),
    Hook(UserScheduleChanged, reschedule_shortlist),
)
