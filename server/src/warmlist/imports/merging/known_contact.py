"""The part of a contact that imports read and write, and how a row changes it."""

from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from warmlist.contacts.names import is_placeholder_name
from warmlist.core.text import split_folded_words
from warmlist.imports.rows import ImportRow

# Bounds a contact's row when many import rows share one key.
MAX_ALTERNATE_COUNT = 50


@dataclass(slots=True)
class KnownContact:
    """Each field is a column of `contacts`."""

    id: UUID
    name: str
    email: str | None = None
    phone: str | None = None
    company: str | None = None
    title: str | None = None
    profile_url: str | None = None
    birthday: str | None = None
    connected_on: date | None = None
    alternate_names: list[str] = field(default_factory=list)
    alternate_emails: list[str] = field(default_factory=list)
    alternate_phones: list[str] = field(default_factory=list)
    sources: list[str] = field(default_factory=list)
    external_ids: dict[str, list[str]] = field(default_factory=dict)
    sent_mail_count: int = 0
    edited_fields: list[str] = field(default_factory=list)
    merged_into_id: UUID | None = None
    is_deleted: bool = False


def build_contact(contact_id: UUID, row: ImportRow, source: str) -> KnownContact:
    return KnownContact(
        id=contact_id,
        name=row.name,
        email=row.emails[0] if row.emails else None,
        phone=row.phones[0] if row.phones else None,
        company=row.company,
        title=row.title,
        profile_url=row.profile_url,
        birthday=row.birthday,
        connected_on=row.connected_on,
        alternate_emails=list(row.emails[1:]),
        alternate_phones=list(row.phones[1:]),
        sources=[source],
        external_ids={source: [row.external_id]},
        sent_mail_count=row.sent_mail_count,
    )


def could_be_same_person(contact: KnownContact, row: ImportRow) -> bool:
    """Return False if both have a name from a source, and they share no word of it and no key."""
    if row.name == contact.name or "name" in contact.edited_fields:
        return True
    if is_placeholder_name(row.name) or is_placeholder_name(contact.name):
        return True
    row_values = {*split_folded_words(row.name), *row.emails, *row.phones, row.profile_url} - {None}
    return not row_values.isdisjoint(
        [
            *split_folded_words(" ".join([contact.name, *contact.alternate_names])),
            *(contact.email, *contact.alternate_emails, contact.phone, *contact.alternate_phones),
            contact.profile_url,
        ]
    )


def merge_row(contact: KnownContact, row: ImportRow, source: str) -> bool:
    """Add what `row` knows to `contact` and return whether anything changed.

    A changed title or company is left to the signal check, which compares it with its history.
    """
    is_known_row = row.external_id in contact.external_ids.get(source, ())
    # When a contact comes from one record alone, that record's corrections replace its values.
    is_only_origin = contact.external_ids == {source: [row.external_id]}
    alternate_lists = (contact.alternate_names, contact.alternate_emails, contact.alternate_phones)
    can_replace = is_only_origin and max(map(len, alternate_lists)) < MAX_ALTERNATE_COUNT
    changes = [
        _merge_name(contact, row.name, is_known_row, can_replace),
        _merge_keys(contact, "email", row.emails, is_known_row, can_replace),
        _merge_keys(contact, "phone", row.phones, is_known_row, can_replace),
        _fill_empty_fields(contact, row),
        _add_value(contact.sources, source),
        _add_value(contact.external_ids.setdefault(source, []), row.external_id),
        row.sent_mail_count > contact.sent_mail_count,
    ]
    contact.sent_mail_count = max(contact.sent_mail_count, row.sent_mail_count)
    return any(changes)


def _merge_name(contact: KnownContact, name: str, is_known_row: bool, can_replace: bool) -> bool:
    is_edited = "name" in contact.edited_fields
    if name == contact.name or name in contact.alternate_names or is_placeholder_name(name):
        return False
    if is_edited and is_known_row:
        return False
    if not is_edited and (can_replace or is_placeholder_name(contact.name)):
        name, contact.name = contact.name, name
        if not is_placeholder_name(name):
            contact.alternate_names.append(name)
        return True
    return _add_value(contact.alternate_names, name)


def _merge_keys(
    contact: KnownContact,
    field_name: str,
    values: tuple[str, ...],
    is_known_row: bool,
    can_replace: bool,
) -> bool:
    """Merge emails or phones. Values that do not become the primary one stay for matching."""
    primary_value: str | None = getattr(contact, field_name)
    alternates: list[str] = getattr(contact, f"alternate_{field_name}s")
    is_edited = field_name in contact.edited_fields
    new_values = [value for value in values if value != primary_value and value not in alternates]
    if not new_values or (is_edited and is_known_row):
        return False
    is_outdated = can_replace and primary_value not in values and new_values[0] == values[0]
    if not is_edited and (primary_value is None or is_outdated):
        setattr(contact, field_name, new_values.pop(0))
        alternates.extend(filter(None, [*new_values, primary_value]))
        return True
    added_values = [value for value in new_values if _add_value(alternates, value)]
    return bool(added_values)


def _fill_empty_fields(contact: KnownContact, row: ImportRow) -> bool:
    has_changed = False
    for field_name in ("company", "title", "profile_url", "birthday", "connected_on"):
        value = getattr(row, field_name)
        is_empty = getattr(contact, field_name) is None
        if value is not None and is_empty and field_name not in contact.edited_fields:
            setattr(contact, field_name, value)
            has_changed = True
    return has_changed


def _add_value(values: list[str], value: str) -> bool:
    if value in values or len(values) >= MAX_ALTERNATE_COUNT:
        return False
    values.append(value)
    return True
