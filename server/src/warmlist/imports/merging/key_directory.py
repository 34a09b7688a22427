"""The ids of a user's contacts by match key, in a tenth of the memory of their states."""

from collections.abc import Iterable
from uuid import UUID

from warmlist.contacts.match_keys import MatchKey
from warmlist.contacts.merging.state import ContactState
from warmlist.contacts.names import build_name_key

# A key that this many contacts share, such as an office number, matches only an equal name.
MAX_CONTACTS_PER_KEY = 10


class KeyDirectory:
    """Holds each key as its 64-bit hash.

    A contact's entry is the `UUID` object that it was last added with. Adding it with another
    object, or removing it, outdates its earlier keys without a search for them.
    """

    def __init__(self) -> None:
        self._entries: dict[UUID, UUID] = {}
        self._entries_by_key_hash: dict[int, UUID | tuple[UUID, ...]] = {}
        self._overflowed_key_hashes: set[int] = set()

    def __len__(self) -> int:
        return len(self._entries)

    def __contains__(self, contact_id: UUID) -> bool:
        return contact_id in self._entries

    def add_keys(self, contact: ContactState, keys: Iterable[MatchKey]) -> None:
        """Add `keys` to those that `contact` has. A full key is added together with the name."""
        entry = self._entries.setdefault(contact.id, contact.id)
        for _, key in keys:
            if not self._add_key(key, entry):
                self._overflowed_key_hashes.add(hash(key))
                for name in contact.names:
                    self._add_key(_add_name(key, name), entry)

    def remove_contact(self, contact_id: UUID) -> None:
        self._entries.pop(contact_id, None)

    def list_ids(self, key: str) -> list[UUID]:
        entries = self._entries_by_key_hash.get(hash(key))
        if entries is None:
            return []
        return [
            entry
            for entry in (entries if isinstance(entries, tuple) else (entries,))
            if self._entries.get(entry) is entry
        ]

    def has_overflowed(self, key: str) -> bool:
        """It stays True when a removed contact makes room, because the overflow does not move."""
        return hash(key) in self._overflowed_key_hashes

    def list_overflow_ids(self, key: str, name: str) -> list[UUID]:
        """Return the contacts named `name` for which the full `key` had no room."""
        return self.list_ids(_add_name(key, name))

    def _add_key(self, key: str, entry: UUID) -> bool:
        """Return False if `key` is full."""
        if self._entries_by_key_hash.setdefault(hash(key), entry) is entry:
            return True
        other_entries = [other for other in self.list_ids(key) if other is not entry]
        if len(other_entries) >= MAX_CONTACTS_PER_KEY:
            return False
        self._entries_by_key_hash[hash(key)] = (*other_entries, entry)
        return True


def _add_name(key: str, name: str) -> str:
    return f"{key} {build_name_key(name)}"
