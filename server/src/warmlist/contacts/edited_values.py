"""Normalizes the values of a device's edit of a contact, and records them for later imports."""

from collections.abc import Callable
from dataclasses import replace
from functools import partial
from uuid import UUID

from warmlist.contacts.match_keys import hash_key
from warmlist.contacts.merging.state import ALTERNATE_FIELDS, read_state
from warmlist.contacts.models import Contact
from warmlist.contacts.names import is_placeholder_name
from warmlist.contacts.normalization import (
    normalize_email,
    normalize_phone_number,
    normalize_profile_url,
)
from warmlist.contacts.schemas import ContactFields
from warmlist.core.match_key_secrets import read_match_key_secret
from warmlist.core.schemas import build_validation_error
from warmlist.sync.collection import Change
from warmlist.sync.writes import WriteContext

Normalizer = Callable[[str], str | None]

# Sorting a contact adds nothing to it, so it does not keep the contact when its import is undone.
_TRACKED_FIELDS = ContactFields.model_fields.keys() - {"is_archived", "is_tier_confirmed"}


def apply_edited_values(write: WriteContext, change: Change[Contact]) -> None:
    contact = change.row
    edited_fields = [name for name in change.previous_values if _is_edited(change, name)]
    for name in change.previous_values:
        if getattr(contact, name) == "":
            setattr(contact, name, None)
    normalize_phone = partial(normalize_phone_number, region=write.user.phone_region)
    _normalize_primary_value(change, "profile_url", normalize_profile_url)
    _normalize_key_values(change, "email", "alternate_emails", normalize_email)
    _normalize_key_values(change, "phone", "alternate_phones", normalize_phone)
    if not change.is_new:
        _keep_source_name(change)
        _hash_removed_values(change, read_match_key_secret(write.session, write.user))
    if edited_fields:
        contact.edited_fields = sorted({*contact.edited_fields, *edited_fields})


def _keep_source_name(change: Change[Contact]) -> None:
    """Keep the name that a first rename replaces, so that its source's row still matches."""
    contact = change.row
    if change.has_changed("name") and "name" not in contact.edited_fields:
        source_name = change.previous_values["name"]
        if not is_placeholder_name(source_name):
            contact.alternate_names = [*contact.alternate_names, source_name]


def _hash_removed_values(change: Change[Contact], secret: UUID) -> None:
    """Remember that the user removed an email or a phone, without keeping the value."""
    names = (*ALTERNATE_FIELDS, *ALTERNATE_FIELDS.values())
    if not change.has_changed(*names):
        return
    current = read_state(change.row)
    previous = replace(
        current, **{name: value for name, value in change.previous_values.items() if name in names}
    )
    removed_hashes = {hash_key(secret, value) for value in (*previous.emails, *previous.phones)}
    kept_hashes = {hash_key(secret, value) for value in (*current.emails, *current.phones)}
    change.row.removed_key_hashes = sorted(
        {*current.removed_key_hashes, *removed_hashes} - kept_hashes
    )


def _is_edited(change: Change[Contact], name: str) -> bool:
    is_left_blank = change.is_new and getattr(change.row, name) in ("", [])
    return name in _TRACKED_FIELDS and not is_left_blank


def _normalize_key_values(
    change: Change[Contact], name: str, list_name: str, normalize: Normalizer
) -> None:
    """Normalize the emails or the phones, and keep each value once."""
    if not change.has_changed(name, list_name):
        return
    contact = change.row
    _normalize_primary_value(change, name, normalize)
    alternates = getattr(contact, list_name)
    if change.has_changed(list_name):
        alternates = [_require_valid(list_name, value, normalize) for value in alternates if value]
    primary_value = getattr(contact, name)
    setattr(
        contact, list_name, [item for item in dict.fromkeys(alternates) if item != primary_value]
    )


def _normalize_primary_value(change: Change[Contact], name: str, normalize: Normalizer) -> None:
    if change.has_changed(name) and (value := getattr(change.row, name)):
        setattr(change.row, name, _require_valid(name, value, normalize))


def _require_valid(name: str, value: str, normalize: Normalizer) -> str:
    normalized_value = normalize(value)
    if normalized_value is None:
        raise build_validation_error([{"loc": [name], "msg": "is not valid"}])
    return normalized_value
