from collections.abc import Collection
from uuid import UUID

from sqlalchemy import text

from warmlist.contacts.due_dates import recompute_due_dates
from warmlist.core.clock import get_utc_instant
from warmlist.sync.writes import WriteContext

MARK_SIGNALS_READ = text("""
    UPDATE signals SET read = true, version = :version
    FROM contacts
    WHERE signals.contact_id = ANY(:contact_ids) AND contacts.id = signals.contact_id
      AND NOT signals.read AND signals.detected_at <= contacts.last_touch_at
""")

# Marks the items of contacts with a touch today done, and reopens those whose touch is gone.
UPDATE_ITEM_STATES = text("""
    UPDATE shortlist_items AS item
    SET state = CASE WHEN item.state = 'done' THEN 'open' ELSE 'done' END, version = :version
    FROM contacts
    WHERE item.contact_id = ANY(:contact_ids) AND item.date = :today
      AND contacts.id = item.contact_id
      AND (item.state = 'done') <> coalesce(contacts.last_touch_at >= :day_start, false)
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
    connection.execute(UPDATE_ITEM_STATES, parameters)
