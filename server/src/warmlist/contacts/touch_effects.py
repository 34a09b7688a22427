from collections.abc import Collection
from uuid import UUID

from warmlist.contacts.deferral import recompute_deferrals
from warmlist.contacts.due_dates import recompute_due_dates
from warmlist.contacts.events import TouchesChanged
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


def apply_touch_effects(write: WriteContext, contact_ids: Collection[UUID]) -> None:
    """Update deferrals and due dates and run the hooks, after touches of `contact_ids` changed."""
    recompute_deferrals(write, contact_ids)
    reverted_contact_ids = recompute_due_dates(write, contact_ids)
    publish_event(write, TouchesChanged(contact_ids, reverted_contact_ids))
