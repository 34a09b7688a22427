"""Returns the values that an import wrote to what they were, unless they have changed since."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlmodel import col, select

from warmlist.contacts.match_keys import drop_removed_values
from warmlist.contacts.merging.state import (
    ALTERNATE_FIELDS,
    ContactState,
    get_key_values,
    set_key_values,
)
from warmlist.contacts.merging.store import load_states, update_states
from warmlist.contacts.models import Contact
from warmlist.core.match_key_secrets import read_match_key_secret
from warmlist.imports.models import ImportMerge
from warmlist.sync.bulk import is_among
from warmlist.sync.writes import WriteContext

# Bounds the memory: a merge holds a contact's notes before and after.
CONTACTS_PER_QUERY = 500


def revert_merges(write: WriteContext, import_id: UUID) -> list[UUID]:
    """Revert the contacts that the import changed but did not create, and return their ids."""
    contact_ids = write.session.exec(
        select(ImportMerge.contact_id).where(ImportMerge.import_id == import_id).distinct()
    ).all()
    changed_ids = []
    for start_index in range(0, len(contact_ids), CONTACTS_PER_QUERY):
        batch_ids = contact_ids[start_index : start_index + CONTACTS_PER_QUERY]
        changed_ids += _revert_contacts(write, import_id, batch_ids)
    return changed_ids


def _revert_contacts(
    write: WriteContext, import_id: UUID, contact_ids: Sequence[UUID]
) -> list[UUID]:
    is_of_contacts = is_among(col(ImportMerge.contact_id), contact_ids)
    merges = write.session.exec(
        select(ImportMerge.contact_id, ImportMerge.previous_values, ImportMerge.written_values)
        .where(ImportMerge.import_id == import_id, is_of_contacts)
        .order_by(col(ImportMerge.id).desc())
    ).all()
    changed_contacts = load_states(
        write.session,
        write.user.id,
        is_among(col(Contact.id), contact_ids),
        col(Contact.import_id).is_distinct_from(import_id),
    )
    contacts = {contact.id: contact for contact in changed_contacts}
    for contact_id, previous_values, written_values in merges:
        if contact := contacts.get(contact_id):
            _revert_values(contact, previous_values, written_values)
    secret = read_match_key_secret(write.session, write.user)
    for contact in changed_contacts:
        _repair_contact(contact, secret)
    update_states(write, changed_contacts)
    return list(contacts)


def _revert_values(
    contact: ContactState, previous_values: Mapping[str, Any], written_values: Mapping[str, Any]
) -> None:
    # A primary value that the import moved to the alternates is not one of its additions.
    moved_values = [previous_values.get(name) for name in ("name", *ALTERNATE_FIELDS)]
    for name, written_value in written_values.items():
        value, previous_value = getattr(contact, name), previous_values[name]
        if isinstance(value, list):
            value = _remove_additions(value, previous_value + moved_values, written_value)
        elif isinstance(value, dict):
            value = {
                key: _remove_additions(
                    items, previous_value.get(key, []), written_value.get(key, [])
                )
                for key, items in value.items()
            }
        elif name not in contact.edited_fields and to_jsonable_python(value) == written_value:
            value = previous_value
        setattr(contact, name, value)


def _remove_additions(items: list[str], previous: list[str], written: list[str]) -> list[str]:
    return [item for item in items if item in previous or item not in written]


def _repair_contact(contact: ContactState, secret: UUID) -> None:
    """Reconcile the reverted values with what the user and later imports have done since."""
    contact.external_ids = {source: ids for source, ids in contact.external_ids.items() if ids}
    contact.sources = list(dict.fromkeys([*contact.sources, *contact.external_ids]))
    if "name" not in contact.edited_fields:
        contact.alternate_names = [name for name in contact.alternate_names if name != contact.name]
    for name in ALTERNATE_FIELDS.keys() - contact.edited_fields:
        values = dict.fromkeys(get_key_values(contact, name))
        set_key_values(contact, name, drop_removed_values(secret, contact, values))
