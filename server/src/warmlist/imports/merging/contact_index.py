"""Finds the contacts that an import row matches."""

import re
from collections.abc import Callable, Collection, Iterable, Iterator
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
from warmlist.imports.merging.key_directory import MAX_CONTACTS_PER_KEY, KeyDirectory
from warmlist.imports.merging.matching import MatchStrength, choose_contact, compare_with_names
from warmlist.imports.parsing.columns import WARMLIST_ID_HEADER_KEY
from warmlist.imports.rows import ImportRow

# Returns the whole states of the live contacts with the given ids.
ContactLoader = Callable[[Collection[UUID]], Iterable[ContactState]]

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
    """One user's contacts by match key, for one import from `source`.

    It holds the keys of every contact, and the states only of those that the current batch finds.
    """

    def __init__(self, source: str, match_key_secret: UUID) -> None:
        self.source = source
        self.match_key_secret = match_key_secret
        # The contacts that earlier rows of this import created or joined.
        self.imported_ids: set[UUID] = set()
        self._directory = KeyDirectory()
        self._batch_contacts: dict[UUID, ContactState] = {}
        self._load_contacts: ContactLoader = lambda _ids: ()
        self._merge_target_ids: dict[UUID, UUID | None] = {}
        self._deletion_hashes: set[str] = set()
        self._ids_by_removed_hash: dict[str, UUID] = {}

    def __len__(self) -> int:
        return len(self._directory)

    def add_stored_contact(self, contact: ContactState) -> None:
        """Replace the keys of a contact that was just read. Its `KEY_FIELDS` are enough."""
        self._directory.remove_contact(contact.id)
        self._add_keys(contact, list_match_keys(contact))

    def add_batch_contact(self, contact: ContactState, keys: list[MatchKey]) -> None:
        """Index a contact that the current batch has created or changed."""
        self._batch_contacts[contact.id] = contact
        self._add_keys(contact, keys)

    def add_tombstone(self, tombstone: Tombstone) -> None:
        self._directory.remove_contact(tombstone.id)
        self._merge_target_ids[tombstone.id] = tombstone.merged_into_id
        self._deletion_hashes.update(tombstone.key_hashes)

    def start_batch(
        self, keyed_rows: Iterable[tuple[ImportRow, list[MatchKey]]], load_contacts: ContactLoader
    ) -> None:
        """Drop the previous batch's states, and load in one call those that the rows can find."""
        self._batch_contacts, self._load_contacts = {}, load_contacts
        contact_ids: set[UUID] = set()
        for row, keys in keyed_rows if self._directory else ():
            contact_ids.update(self._list_exported_ids(row), self._list_previous_ids(row))
            for _, key in keys:
                contact_ids.update(self._list_candidate_ids(key, row.name))
        self._get_contacts(contact_ids)

    def find_matches(
        self, row: ImportRow, incoming: ContactState, keys: list[MatchKey]
    ) -> Iterator[Match]:
        """Yield the contact of each of the row's `keys`, highest priority first."""
        for contact in self._get_contacts(self._list_exported_ids(row)):
            if compare_with_names(row.name, contact.names):
                yield Match(contact, KeyKind.RECORD_ID)
        for kind, key in keys:
            if candidate_ids := self._list_candidate_ids(key, row.name):
                candidates = self._filter_candidates(kind, key, candidate_ids, row.name)
                is_deleted_key = self._is_deleted_address(kind, key)
                if chosen_contact := choose_contact(
                    kind, incoming, candidates, is_key_of_deleted_contact=is_deleted_key
                ):
                    yield Match(chosen_contact, kind)
        for contact in self._get_contacts(self._list_previous_ids(row)):
            if contact.id not in self.imported_ids:
                yield Match(contact, KeyKind.ROW_ID)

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
            for contact in self._get_contacts(self._list_live_ids(contact_id)):
                if compare_with_names(incoming.name, contact.names) >= MatchStrength.ALIKE_NAME:
                    return contact
        return None

    def _is_deleted_address(self, kind: KeyKind, key: str) -> bool:
        return (
            kind in (KeyKind.EMAIL, KeyKind.PHONE)
            and hash_key(self.match_key_secret, key) in self._deletion_hashes
        )

    def _add_keys(self, contact: ContactState, keys: list[MatchKey]) -> None:
        self._directory.add_keys(contact, keys)
        for removed_hash in contact.removed_key_hashes:
            self._ids_by_removed_hash[removed_hash] = contact.id

    def _get_contacts(self, contact_ids: Collection[UUID]) -> list[ContactState]:
        if not contact_ids:
            return []
        contacts = self._batch_contacts
        if missing_ids := [contact_id for contact_id in contact_ids if contact_id not in contacts]:
            contacts.update((contact.id, contact) for contact in self._load_contacts(missing_ids))
        return [contacts[contact_id] for contact_id in contact_ids]

    def _list_live_ids(self, contact_id: UUID | None) -> list[UUID]:
        return [contact_id] if contact_id and contact_id in self._directory else []

    def _list_exported_ids(self, row: ImportRow) -> list[UUID]:
        return self._list_live_ids(self._follow_merges(_parse_own_id(row)))

    def _list_previous_ids(self, row: ImportRow) -> list[UUID]:
        if not row.previous_external_id:
            return []
        _, key = build_id_key(self.source, row.previous_external_id)
        return self._directory.list_ids(key)

    def _list_candidate_ids(self, key: str, name: str) -> list[UUID]:
        contact_ids = self._directory.list_ids(key)
        if not self._directory.has_overflowed(key):
            return contact_ids
        return list(dict.fromkeys(contact_ids + self._directory.list_overflow_ids(key, name)))

    def _filter_candidates(
        self, kind: KeyKind, key: str, candidate_ids: list[UUID], name: str
    ) -> list[ContactState]:
        candidates = self._get_contacts(candidate_ids)
        if len(candidates) >= MAX_CONTACTS_PER_KEY or self._directory.has_overflowed(key):
            name_key = build_name_key(name)
            return [
                candidate
                for candidate in candidates
                if name_key in map(build_name_key, candidate.names)
            ]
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
