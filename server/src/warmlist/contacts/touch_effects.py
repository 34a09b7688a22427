from collections.abc import Collection
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, update

from warmlist.contacts.due_dates import recompute_due_dates
from warmlist.core.clock import get_utc_instant
from warmlist.shortlists.models import ShortlistItem
from warmlist.sync.writes import WriteContext

MARK_SIGNALS_READ = text("""
    UPDATE signals SET read = true, version = :version
    FROM contacts
    WHERE signals.contact_id = ANY(:contact_ids) AND contacts.id = signals.contact_id
      AND NOT signals.read AND signals.detected_at <= contacts.last_touch_at
""")

MARK_ITEMS_DONE = text("""
    UPDATE shortlist_items AS item SET state = 'done', version = :version
    FROM contacts
    WHERE item.contact_id = ANY(:contact_ids) AND item.date = :today AND item.state <> 'done'
      AND contacts.id = item.contact_id AND contacts.last_touch_at >= :day_start
""")


def apply_touch_effects(write: WriteContext, contact_ids: Collection[UUID]) -> None:
    """Update due dates, signals and today's items after the touches of `contact_ids` changed."""
    recompute_due_dates(write, contact_ids)
    parameters = {
        "contact_ids": list(contact_ids),
        "version": write.version,
        "today": write.today,
        "day_start": get_utc_instant(write.today, write.user.timezone),
    }
    connection = write.session.connection()
    connection.execute(MARK_SIGNALS_READ, parameters)
    connection.execute(MARK_ITEMS_DONE, parameters)


def reopen_todays_item(write: WriteContext, contact_id: UUID) -> None:
    write.session.exec(
        update(ShortlistItem)
        .where(
            col(ShortlistItem.contact_id) == contact_id,
            col(ShortlistItem.date) == write.today,
            col(ShortlistItem.state) == "done",
        )
        .values(state="open", version=write.version)
    )
