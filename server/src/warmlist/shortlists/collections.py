from warmlist.contacts.models import Contact
from warmlist.core.errors import InvalidInputError
from warmlist.shortlists.models import Shortlist, ShortlistItem
from warmlist.shortlists.schemas import ShortlistItemFields, ShortlistItemRecord, ShortlistRecord
from warmlist.sync.collection import Change, Collection
from warmlist.sync.writes import WriteContext


def derive_contact_snooze(write: WriteContext, change: Change[ShortlistItem]) -> None:
    """Snooze the contact with the item, and wake it when the snooze is undone."""
    item = change.row
    if item.state == "snoozed":
        if item.snoozed_until is None:
            raise InvalidInputError("snoozedUntil is required when state is snoozed")
    elif change.previous_values.get("state") == "snoozed":
        item.snoozed_until = None
    else:
        return
    contact = write.session.get_one(Contact, item.contact_id)
    contact.snoozed_until = item.snoozed_until
    write.save_row(contact)


SHORTLISTS = Collection(name="shortlists", model=Shortlist, record_schema=ShortlistRecord)

SHORTLIST_ITEMS = Collection(
    name="shortlistItems",
    model=ShortlistItem,
    record_schema=ShortlistItemRecord,
    fields_schema=ShortlistItemFields,
    before_save=derive_contact_snooze,
)
