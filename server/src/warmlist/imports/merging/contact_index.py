"""Finds the contacts that an import row matches."""

import re
from collections.abc import Iterator
from dataclasses import replace
from datetime import date
from typing import TypeVar
from uuid import UUID

from warmlist.contacts.names import are_names_compatible, is_placeholder_name
from warmlist.contacts.normalization import LINKEDIN_PROFILE_URL_PREFIX
from warmlist.core.text import fold_text
from warmlist.imports.merging.known_contact import KnownContact, could_be_same_person
from warmlist.imports.parsing.columns import WARMLIST_ID_HEADER_KEY
from warmlist.imports.rows import ImportRow

# Past this many names, a number is a switchboard and only an identical name matches.
MAX_COMPARED_NAME_COUNT = 10

_Key = TypeVar("_Key")
_OWN_ID_PATTERN = re.compile(
    rf"(?:urn:uuid|{WARMLIST_ID_HEADER_KEY}):([0-9a-f]{{8}}(?:-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}})"
)


class ContactIndex:
    """One user's contacts by key, for an import from `source`. Deleted contacts are included."""

    def __init__(self, source: str) -> None:
        self.source = source
        self.live_contact_count = 0
        self._contacts: dict[UUID, KnownContact] = {}
        self._ids_by_external_id: dict[str, UUID] = {}
        # Emails and LinkedIn URLs identify one person.
        self._ids_by_personal_key: dict[str, UUID] = {}
        # Phone numbers and other URLs can be an office's, so each maps folded names to contacts.
        self._ids_by_shared_key: dict[str, dict[str, UUID]] = {}
        self._ids_by_connection: dict[tuple[str, date], UUID] = {}

    def add_contact(self, contact: KnownContact) -> None:
        """Index a new contact, or the current state and new keys of a known one."""
        previous_state = self._contacts.get(contact.id)
        was_live = previous_state is not None and not previous_state.is_deleted
        self.live_contact_count += (not contact.is_deleted) - was_live
        self._contacts[contact.id] = contact
        personal_url, shared_url = _classify_url(contact.profile_url)
        if personal_url:
            self._set_holder(self._ids_by_personal_key, personal_url, contact)
        # A merge gives the target every other key.
        if contact.merged_into_id is not None:
            return
        for external_id in contact.external_ids.get(self.source, ()):
            self._set_holder(self._ids_by_external_id, external_id, contact)
        for key in filter(None, (contact.email, *contact.alternate_emails)):
            self._set_holder(self._ids_by_personal_key, key, contact)
        for key in filter(None, (shared_url, contact.phone, *contact.alternate_phones)):
            holders = self._ids_by_shared_key.setdefault(key, {})
            for name in (contact.name, *contact.alternate_names):
                self._set_holder(holders, _build_name_key(name), contact)
        if contact.connected_on is not None:
            connection = (fold_text(contact.name), contact.connected_on)
            self._set_holder(self._ids_by_connection, connection, contact)

    def disambiguate_external_id(self, row: ImportRow) -> ImportRow:
        """Extend the row's id by its name if another person has that id, as in a second CRM."""
        holder_id = self._ids_by_external_id.get(row.external_id)
        if holder_id is None or could_be_same_person(self._follow_merges(holder_id), row):
            return row
        return replace(row, external_id=f"{row.external_id}|{fold_text(row.name)}")

    def find_matches(self, row: ImportRow) -> Iterator[KnownContact]:
        """Yield the contact of each key that `row` matches, highest priority first."""
        return map(self._follow_merges, filter(None, self._find_ids(row)))

    def find_phone_matches(self, contact: KnownContact) -> list[KnownContact]:
        """Return the contacts that any phone of `contact` matches under any of its names."""
        phones = tuple(filter(None, (contact.phone, *contact.alternate_phones)))
        names = (contact.name, *contact.alternate_names) if phones else ()
        return [
            match
            for name in names
            if not is_placeholder_name(name)
            for match in self.find_matches(ImportRow(name, external_id="", phones=phones))
        ]

    def _find_ids(self, row: ImportRow) -> Iterator[UUID | None]:
        yield self._ids_by_external_id.get(row.external_id)
        # Warmlist's exports carry each contact's id.
        own_id_match = _OWN_ID_PATTERN.fullmatch(row.external_id)
        if own_id_match and (own_id := UUID(own_id_match[1])) in self._contacts:
            yield own_id
        personal_url, shared_url = _classify_url(row.profile_url)
        if personal_url:
            yield self._ids_by_personal_key.get(personal_url)
        if shared_url:
            yield from self._find_shared_key_ids(shared_url, row)
        for email in row.emails:
            yield self._ids_by_personal_key.get(email)
        for phone in row.phones:
            yield from self._find_shared_key_ids(phone, row)
        if row.connected_on is not None:
            yield self._find_connection_id(row, row.connected_on)

    def _find_shared_key_ids(self, key: str, row: ImportRow) -> Iterator[UUID | None]:
        holders = self._ids_by_shared_key.get(key)
        if holders is None:
            return
        row_name = _build_name_key(row.name)
        if row_name:
            yield holders.get(row_name)
        if len(holders) > MAX_COMPARED_NAME_COUNT:
            return
        has_one_holder = len(set(holders.values())) == 1
        for name, contact_id in holders.items():
            contact = self._contacts[contact_id]
            if row_name and name:
                is_match = are_names_compatible(row_name, name)
            else:
                is_nameless = not row_name or is_placeholder_name(contact.name)
                is_match = is_nameless and has_one_holder and not (row.emails and contact.email)
            if is_match:
                yield contact_id

    def _find_connection_id(self, row: ImportRow, connected_on: date) -> UUID | None:
        """Match a network export that has URLs with one that has none."""
        contact_id = self._ids_by_connection.get((fold_text(row.name), connected_on))
        if contact_id is None or (row.profile_url and self._contacts[contact_id].profile_url):
            return None
        return contact_id

    def _set_holder(self, holders: dict[_Key, UUID], key: _Key, contact: KnownContact) -> None:
        """Give `key` to the first live contact that has it."""
        holder_id = holders.setdefault(key, contact.id)
        is_taken = holder_id is not contact.id
        if is_taken and self._contacts[holder_id].is_deleted and not contact.is_deleted:
            holders[key] = contact.id

    def _follow_merges(self, contact_id: UUID) -> KnownContact:
        contact = self._contacts[contact_id]
        while contact.merged_into_id is not None:
            contact = self._contacts[contact.merged_into_id]
        return contact


def _classify_url(url: str | None) -> tuple[str | None, str | None]:
    """Return `url` as a (personal key, shared key) pair with at most one member set."""
    if url is not None and url.startswith(LINKEDIN_PROFILE_URL_PREFIX):
        return url.lower(), None
    return None, url


def _build_name_key(name: str) -> str:
    return "" if is_placeholder_name(name) else fold_text(name)
