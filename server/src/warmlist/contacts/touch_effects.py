from collections.abc import Collection
from uuid import UUID

from warmlist.contacts.due_dates import recompute_due_dates
from warmlist.contacts.events import TouchesChanged
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


def apply_touch_effects(write: WriteContext, contact_ids: Collection[UUID]) -> None:
    """Update due dates and run the hooks, after the touches of `contact_ids` changed."""
    recompute_due_dates(write, contact_ids)
    publish_event(write, TouchesChanged(contact_ids))
