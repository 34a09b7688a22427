"""Finds the contacts that an import row matches."""

import re
from collections.abc import Iterable, Iterator
from typing import NamedTuple
from uuid import UUID

from warmlist.contacts.match_keys import (
    KeyKind,
    MatchKey,
    build_id_key,
    hash_key,
    list_deletion_probes,
    list_match_keys,
)
from warmlist.contacts.merging.state import ContactState
from warmlist.contacts.names import build_name_key
from warmlist.imports.merging.matching import MatchStrength, choose_contact, compare_with_names
from warmlist.imports.parsing.columns import WARMLIST_ID_HEADER_KEY
from warmlist.imports.rows import ImportRow

# A key that this many contacts share, such as an office number, matches only an equal name.
MAX_CONTACTS_PER_KEY = 10

_OWN_ID_PATTERN = re.compile(
    rf"(?:urn:uuid|{WARMLIST_ID_HEADER_KEY}):([0-9a-f]{{8}}(?:-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}})"
)


class Match(NamedTuple):
    contact: ContactState
    kind: KeyKind


class Tombstone(NamedTuple):
    id: UUID
    merged_into_id: UUID | None
    key_hashes: list[str]


class ContactIndex:
    """One user's contacts by match key, for one import from `source`."""

    def __init__(self, source: str, match_key_secret: UUID) -> None:
        self.source = source
        self.match_key_secret = match_key_secret
        # The contacts that earlier rows of this import created or joined.
        self.imported_ids: set[UUID] = set()
        self._contacts: dict[UUID, ContactState] = {}
        self._contacts_by_key: dict[str, tuple[ContactState, ...]] = {}
        self._merge_target_ids: dict[UUID, UUID | None] = {}
        self._deletion_hashes: set[str] = set()
        self._ids_by_removed_hash: dict[str, UUID] = {}

    def __len__(self) -> int:
        return len(self._contacts)

    def add_contact(self, contact: ContactState, keys: list[MatchKey] | None = None) -> None:
        """Index a new contact, a known one's new keys, or a state that replaces an earlier one."""
        self._contacts[contact.id] = contact
        for removed_hash in contact.removed_key_hashes:
            self._ids_by_removed_hash[removed_hash] = contact.id
        for _, key in list_match_keys(contact) if keys is None else keys:
            if not self._add_key(key, contact):
                for name in contact.names:
                    self._add_key(f"{key} {build_name_key(name)}", contact)

    def add_tombstone(self, tombstone: Tombstone) -> None:
        self._contacts.pop(tombstone.id, None)
        self._merge_target_ids[tombstone.id] = tombstone.merged_into_id
        self._deletion_hashes.update(tombstone.key_hashes)

    def find_matches(
        self, row: ImportRow, incoming: ContactState, keys: list[MatchKey]
    ) -> Iterator[Match]:
        """Yield the contact of each of the row's `keys`, highest priority first."""
        exported_id = self._follow_merges(_parse_own_id(row))
        exported_contact = self._contacts.get(exported_id) if exported_id else None
        if exported_contact and compare_with_names(row.name, exported_contact.names):
            yield Match(exported_contact, KeyKind.RECORD_ID)
        for kind, key in keys:
            if key in self._contacts_by_key:
                candidates = self._list_candidates(kind, key, row.name)
                is_deleted_key = self._is_deleted_address(kind, key)
                if contact := choose_contact(
                    kind, incoming, candidates, is_key_of_deleted_contact=is_deleted_key
                ):
                    yield Match(contact, kind)
        if row.previous_external_id:
            _, key = build_id_key(self.source, row.previous_external_id)
            for candidate in self._list_contacts(key):
                if candidate.id not in self.imported_ids:
                    yield Match(candidate, KeyKind.ROW_ID)

    def is_deleted(self, row: ImportRow, keys: list[MatchKey]) -> bool:
        """Return True if the user has deleted the row's person."""
        if not self._deletion_hashes:
            return False
        if row.previous_external_id:
            keys = [*keys, build_id_key(self.source, row.previous_external_id)]
        probes = list_deletion_probes(self.match_key_secret, row.name, keys)
        is_exported = self._follow_merges(_parse_own_id(row)) in self._merge_target_ids
        return is_exported or not self._deletion_hashes.isdisjoint(probes)

    def find_corrected_contact(self, incoming: ContactState) -> ContactState | None:
        """Return the contact of an alike name from which the user removed a value of `incoming`."""
        if not self._ids_by_removed_hash:
            return None
        for value in (*incoming.emails, *incoming.phones):
            contact_id = self._ids_by_removed_hash.get(hash_key(self.match_key_secret, value))
            contact = self._contacts.get(contact_id) if contact_id else None
            if (
                contact
                and compare_with_names(incoming.name, contact.names) >= MatchStrength.ALIKE_NAME
            ):
                return contact
        return None

    def _is_deleted_address(self, kind: KeyKind, key: str) -> bool:
        return (
            kind in (KeyKind.EMAIL, KeyKind.PHONE)
            and hash_key(self.match_key_secret, key) in self._deletion_hashes
        )

    def _add_key(self, key: str, contact: ContactState) -> bool:
        """Return False if `key` is full."""
        if key not in self._contacts_by_key:
            self._contacts_by_key[key] = (contact,)
            return True
        candidates = [
            candidate for candidate in self._list_contacts(key) if candidate is not contact
        ]
        if len(candidates) >= MAX_CONTACTS_PER_KEY:
            return False
        self._contacts_by_key[key] = (*candidates, contact)
        return True

    def _list_contacts(self, key: str) -> list[ContactState]:
        """Leave out the states that an edit, a merge or a deletion has replaced."""
        candidates: Iterable[ContactState] = self._contacts_by_key.get(key, ())
        return [
            candidate for candidate in candidates if self._contacts.get(candidate.id) is candidate
        ]

    def _list_candidates(self, kind: KeyKind, key: str, name: str) -> list[ContactState]:
        candidates = self._list_contacts(key)
        if len(candidates) >= MAX_CONTACTS_PER_KEY:
            name_key = build_name_key(name)
            candidates = [
                candidate
                for candidate in candidates
                if name_key in map(build_name_key, candidate.names)
            ]
            return candidates + self._list_contacts(f"{key} {name_key}")
        if kind in (KeyKind.ROW_ID, KeyKind.PROFILE_URL):
            # A profile can have any other name in another import, but not within one.
            return [
                candidate
                for candidate in candidates
                if candidate.id not in self.imported_ids
                or compare_with_names(name, candidate.names)
            ]
        return candidates

    def _follow_merges(self, contact_id: UUID | None) -> UUID | None:
        while contact_id and (target_id := self._merge_target_ids.get(contact_id)):
            contact_id = target_id
        return contact_id


def _parse_own_id(row: ImportRow) -> UUID | None:
    """Return the contact id that a row of Warmlist's own export carries."""
    match = _OWN_ID_PATTERN.fullmatch(row.external_id)
    return UUID(match[1]) if match else None
