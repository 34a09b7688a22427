from warmlist.contacts.models import Contact
from warmlist.core.schemas import build_field_error
from warmlist.shortlists.models import Shortlist, ShortlistItem
from warmlist.shortlists.schemas import ShortlistItemFields, ShortlistItemRecord, ShortlistRecord
from warmlist.shortlists.settlement import load_current_items, settle_postponed_items
from warmlist.sync.collection import Change, Collection
from warmlist.sync.writes import WriteContext


def prepare_item(write: WriteContext, change: Change[ShortlistItem]) -> None:
    """Record a snooze or a skip on the contact, where it outlasts the item's list."""
    item = change.row
    item.is_acted_on = item.state != "open"
    contact = write.session.get_one(Contact, item.contact_id, populate_existing=True)
    _update_snooze(write, change, contact)
    _update_skip(change, contact)


def _update_snooze(write: WriteContext, change: Change[ShortlistItem], contact: Contact) -> None:
    item = change.row
    if item.state == "snoozed":
        if item.snoozed_until is None:
            raise build_field_error("snoozed_until", "is required when state is snoozed")
        contact.snoozed_until = item.snoozed_until
        write.save_row(contact)
    elif change.previous_values.get("state") == "snoozed":
        # The contact may have been snoozed again since, from a later list.
        if contact.snoozed_until == change.previous_values.get("snoozed_until", item.snoozed_until):
            contact.snoozed_until = None
            write.save_row(contact)
        item.snoozed_until = None


def _update_skip(change: Change[ShortlistItem], contact: Contact) -> None:
    """The edit's own time dates the skip, because the edit can arrive days later."""
    item = change.row
    if contact.skipped_at is not None and contact.skipped_at > item.updated_at:
        return
    if item.state == "skipped":
        contact.skipped_at = item.updated_at
    elif change.previous_values.get("state") == "skipped":
        contact.skipped_at = None


def settle_current_item(write: WriteContext, change: Change[ShortlistItem]) -> None:
    """Carry an edit that was made on an earlier list over to the contact's current item."""
    edited_item = change.row
    items = [
        item
        for item in load_current_items(write)
        if item.contact_id == edited_item.contact_id and item.id != edited_item.id
    ]
    settle_postponed_items(write, items)


SHORTLISTS = Collection(name="shortlists", model=Shortlist, record_schema=ShortlistRecord)

SHORTLIST_ITEMS = Collection(
    name="shortlistItems",
    model=ShortlistItem,
    record_schema=ShortlistItemRecord,
    fields_schema=ShortlistItemFields,
    # A device can snooze or skip an item that a rebuild has dropped in the meantime.
    can_edit_deleted=True,
    before_save=prepare_item,
    after_save=settle_current_item,
)
