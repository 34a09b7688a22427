from datetime import timedelta

from sqlalchemy import exists, func
from sqlmodel import col

from warmlist.contacts.events import ContactsErased, ContactsMerged, TextErased
from warmlist.contacts.models import Contact, Touch
from warmlist.drafts.collections import DRAFTS
from warmlist.drafts.models import Draft
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext

# A device's clock dates the erased record, and the server's clock dates the draft.
MAX_CLOCK_SKEW = timedelta(minutes=1)


def erase_derived_drafts(write: WriteContext, event: TextErased) -> None:
    """Delete the drafts generated while the text existed, unless the user is editing them."""
    source = event.table.c
    could_use_text = exists().where(
        event.condition,
        source.contact_id == Draft.contact_id,
        col(Draft.created_at) >= source.created_at - MAX_CLOCK_SKEW,
        col(Draft.created_at) <= func.coalesce(source.deleted_at, write.now) + MAX_CLOCK_SKEW,
    )
    is_generated = (col(Draft.is_generated), col(Draft.deleted_at).is_(None), could_use_text)
    is_being_edited = ~col(Draft.sent) & col(Draft.is_edited)
    write.update_rows(Draft, *is_generated, is_being_edited, based_on=[], facts=[], input_hash=None)
    write.update_rows(
        Draft, *is_generated, ~is_being_edited, deleted_at=write.now, **DRAFTS.erased_values
    )


def erase_drafts_about_contacts(write: WriteContext, event: ContactsErased) -> None:
    """Delete the drafts to others that name an erased contact, and unlink their introductions."""
    write.update_rows(
        Touch, col(Touch.other_contact_id).in_(event.contact_ids), other_contact_id=None
    )
    write.update_rows(
        Draft,
        col(Draft.other_contact_id).in_(event.contact_ids),
        deleted_at=write.now,
        other_contact_id=None,
        **DRAFTS.erased_values,
    )


def follow_merges(write: WriteContext, event: ContactsMerged) -> None:
    for model in (Draft, Touch):
        write.update_rows(
            model,
            col(model.other_contact_id) == Contact.id,
            col(Contact.merged_into_id).in_(event.target_ids),
            other_contact_id=Contact.merged_into_id,
        )


HOOKS = (
    Hook(TextErased, erase_derived_drafts),
    Hook(ContactsErased, erase_drafts_about_contacts),
    Hook(ContactsMerged, follow_merges),
)
