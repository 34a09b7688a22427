"""The values by which an import finds a contact, and the keyed hashes that outlive them.

The hashes are stored, so a change to a key's form makes imports forget deleted contacts.
"""

import hashlib
from collections.abc import Iterable, Iterator
from datetime import date
from enum import Enum, auto
from uuid import UUID

from warmlist.contacts.merging.state import ContactState
from warmlist.contacts.names import build_name_key, is_full_name, list_given_name_forms, parse_name
from warmlist.contacts.normalization import LINKEDIN_PROFILE_URL_PREFIX
from warmlist.contacts.shared_addresses import is_placeholder_address, is_shared_address
from warmlist.core.text import fold_text

CONTENT_ID_PREFIX = "content:"
HASH_BYTE_COUNT = 12


class KeyKind(Enum):
    # An id that derives from the row itself, and so belongs to one person.
    ROW_ID = auto()
    # An id from a source's own numbering, which another file can reuse.
    RECORD_ID = auto()
    PROFILE_URL = auto()
    WEBSITE_URL = auto()
    EMAIL = auto()
    ROLE_EMAIL = auto()
    PHONE = auto()
    # A name with the day of connection, which joins network exports with and without URLs.
    CONNECTION = auto()


MatchKey = tuple[KeyKind, str]

_PERSONAL_KINDS = (KeyKind.ROW_ID, KeyKind.PROFILE_URL, KeyKind.CONNECTION)
_ADDRESS_KINDS = (KeyKind.EMAIL, KeyKind.PHONE)


def list_match_keys(contact: ContactState) -> list[MatchKey]:
    """Return the keys of `contact`, highest priority first."""
    keys = [
        build_id_key(source, external_id)
        for source, external_ids in contact.external_ids.items()
        for external_id in external_ids
    ]
    for url in contact.profile_urls:
        is_personal = url.startswith(LINKEDIN_PROFILE_URL_PREFIX)
        keys.append((KeyKind.PROFILE_URL if is_personal else KeyKind.WEBSITE_URL, url.lower()))
    for email in contact.emails:
        if not is_shared_address(email):
            keys.append((KeyKind.EMAIL, email))
        elif not is_placeholder_address(email):
            keys.append((KeyKind.ROLE_EMAIL, email))
    keys += [(KeyKind.PHONE, phone) for phone in contact.phones]
    if contact.connected_on is not None:
        keys += [_build_connection_key(name, contact.connected_on) for name in contact.names]
    return keys


def build_id_key(source: str, external_id: str) -> MatchKey:
    is_row_id = source == "network" or external_id.startswith(CONTENT_ID_PREFIX)
    return KeyKind.ROW_ID if is_row_id else KeyKind.RECORD_ID, f"{source} {external_id}"


def hash_key(secret: UUID, value: str) -> str:
    return hashlib.blake2b(
        value.encode(errors="surrogatepass"), key=secret.bytes, digest_size=HASH_BYTE_COUNT
    ).hexdigest()


def drop_removed_values(secret: UUID, contact: ContactState, values: Iterable[str]) -> list[str]:
    """Return the emails or phones among `values` that the user has not removed from `contact`."""
    return [value for value in values if hash_key(secret, value) not in contact.removed_key_hashes]


def build_deletion_hashes(secret: UUID, contact: ContactState) -> list[str]:
    """Return what stays of a deleted contact. A key that others can share is tied to the name."""
    name_signatures = {item for name in contact.names for item in _list_name_signatures(name)}
    has_full_name = any(is_full_name(name) for name in contact.names)
    values = {build_full_name_key(name) for name in contact.names if is_full_name(name)}
    for kind, key in list_match_keys(contact):
        if kind in _PERSONAL_KINDS or kind in _ADDRESS_KINDS:
            values.add(key)
        if kind in _ADDRESS_KINDS and not has_full_name:
            values.add(f"{key} *")
        if kind not in _PERSONAL_KINDS:
            values.update(f"{key} {signature}" for signature in name_signatures)
    return sorted(hash_key(secret, value) for value in values)


def build_full_name_key(name: str) -> str:
    """Only calendars match by a name alone. An import never does."""
    return f"name {build_name_key(name)}"


def list_deletion_probes(secret: UUID, name: str, keys: list[MatchKey]) -> Iterator[str]:
    """Yield each hash that `build_deletion_hashes` gives for a person with `name` and `keys`."""
    name_signatures = _list_name_signatures(name)
    has_full_name = is_full_name(name)
    has_profile_url = any(kind is KeyKind.PROFILE_URL for kind, _ in keys)
    for kind, key in keys:
        if kind is KeyKind.CONNECTION and has_profile_url:
            continue
        if kind in _PERSONAL_KINDS:
            yield hash_key(secret, key)
            continue
        if kind in _ADDRESS_KINDS:
            yield hash_key(secret, f"{key} *" if has_full_name else key)
        yield from (hash_key(secret, f"{key} {signature}") for signature in name_signatures)


def _build_connection_key(name: str, connected_on: date) -> MatchKey:
    return KeyKind.CONNECTION, f"{fold_text(name)}|{connected_on}"


def _list_name_signatures(name: str) -> list[str]:
    """Return strings of which one is shared by a name, its reversal and its nickname forms."""
    words, suffix, *_ = parse_name(name)
    if len(words) < 2:
        return [" ".join(words) or name]
    return [
        " ".join([*sorted([given_name, words[-1]]), suffix])
        for given_name in list_given_name_forms(words[0])
    ]
