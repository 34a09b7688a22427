"""Deletes many contacts at once, with the same effects as a device's edit of each."""

from sqlalchemy import ColumnExpressionArgument
from sqlmodel import col

from warmlist.contacts.collections import CONTACTS
from warmlist.contacts.erasure import build_tombstone, erase_references
from warmlist.contacts.merging.store import load_states, update_states
from warmlist.contacts.models import Contact
from warmlist.sync.bulk import is_among
from warmlist.sync.references import delete_children
from warmlist.sync.writes import WriteContext


def delete_contacts(write: WriteContext, *conditions: ColumnExpressionArgument[bool]) -> int:
    """Delete and erase the user's live contacts that meet `conditions`, and count them."""
    contacts = load_states(write.session, write.user.id, *conditions)
    contact_ids = [contact.id for contact in contacts]
    write.update_rows(Contact, is_among(col(Contact.id), contact_ids), deleted_at=write.now)
    update_states(write, [build_tombstone(write, contact) for contact in contacts])
    erase_references(write, contact_ids)
    delete_children(write, CONTACTS, contact_ids)
    return len(contact_ids)
