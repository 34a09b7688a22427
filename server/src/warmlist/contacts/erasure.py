"""Deleting a contact erases it: its tombstone keeps only keyed hashes of its match keys."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import SQLModel, delete

from warmlist.contacts.events import ContactsErased
from warmlist.contacts.match_keys import build_deletion_hashes
from warmlist.contacts.merging.state import ContactState
from warmlist.contacts.referrals import erase_referrals
from warmlist.core.match_key_secrets import read_match_key_secret
from warmlist.sync.bulk import is_among
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


def build_tombstone(write: WriteContext, contact: ContactState) -> ContactState:
    hashes = build_deletion_hashes(read_match_key_secret(write.session, write.user), contact)
    return ContactState(contact.id, removed_key_hashes=hashes)


def erase_references(write: WriteContext, contact_ids: Collection[UUID]) -> None:
    """Erase the contacts' referrals, and their rows in every table that only the server holds."""
    for table in SQLModel.metadata.tables.values():
        if "contact_id" in table.c and "version" not in table.c:
            write.session.exec(delete(table).where(is_among(table.c.contact_id, contact_ids)))
    erase_referrals(write, contact_ids)
    publish_event(write, ContactsErased(contact_ids))
