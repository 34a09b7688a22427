"""Turns an import row into a contact, or merges it into one."""

from dataclasses import replace
from operator import attrgetter
from uuid import UUID, uuid4

from warmlist.contacts.match_keys import drop_removed_values
from warmlist.contacts.merging.fields import append_new_lines, merge_fields
from warmlist.contacts.merging.state import (
    ALTERNATE_FIELDS,
    DETAIL_RULES,
    NO_VALUES,
    ContactState,
    get_key_values,
    set_key_values,
)
from warmlist.contacts.models import MAX_ABOUT_LENGTH, MAX_ALTERNATE_COUNT
from warmlist.contacts.names import build_name_key, is_full_name
from warmlist.imports.rows import ImportRow, IssueCode

_get_details = attrgetter(*DETAIL_RULES)


def build_contact(row: ImportRow, source: str) -> ContactState:
    return ContactState(
        id=uuid4(),
        name=row.name,
        email=row.emails[0] if row.emails else None,
        phone=row.phones[0] if row.phones else None,
        alternate_emails=list(row.emails[1:]) or NO_VALUES,
        alternate_phones=list(row.phones[1:]) or NO_VALUES,
        sources=[source],
        external_ids={source: [row.external_id]},
        sent_mail_count=row.sent_mail_count,
        message_count=row.message_count,
        conversation_month_count=row.conversation_month_count,
        is_crm_customer=bool(row.is_customer),
        **dict(zip(DETAIL_RULES, _get_details(row), strict=True)),
    )


def merge_row(
    contact: ContactState, incoming: ContactState, secret: UUID, *, can_correct: bool
) -> None:
    """Merge a row's state. Without `can_correct`, it only adds to `contact`."""
    if contact.edited_fields or contact.removed_key_hashes:
        incoming = _remove_overruled_values(contact, incoming, secret)
    is_same_record = can_correct and contact.external_ids == incoming.external_ids
    merge_fields(
        contact,
        incoming,
        protected_fields=contact.edited_fields,
        is_correction=is_same_record and not _is_informal_rename(contact, incoming),
    )


def drop_corrected_values(
    new_contact: ContactState, corrected_contact: ContactState, secret: UUID
) -> None:
    """Keep the emails and phones removed from `corrected_contact` off its likely duplicate."""
    new_contact.removed_key_hashes = corrected_contact.removed_key_hashes
    for name in ALTERNATE_FIELDS:
        values = drop_removed_values(secret, new_contact, get_key_values(new_contact, name))
        set_key_values(new_contact, name, values)


def list_truncations(contact: ContactState, row: ImportRow) -> list[IssueCode]:
    """Return an issue for each limit at which `contact` lacks something of the merged `row`."""
    codes = []
    about = contact.about or ""
    if len(about) == MAX_ABOUT_LENGTH and append_new_lines(about, row.about or "") != about:
        codes.append(IssueCode.TEXT_TOO_LONG)
    is_full = MAX_ALTERNATE_COUNT in (len(contact.alternate_emails), len(contact.alternate_phones))
    if is_full and not {*row.emails, *row.phones} <= {*contact.emails, *contact.phones}:
        codes.append(IssueCode.TOO_MANY_VALUES)
    return codes


def _is_informal_rename(contact: ContactState, incoming: ContactState) -> bool:
    """A recipient's name is whatever was typed in one message, so it replaces no full name."""
    return (
        incoming.sources == ["mail"]
        and is_full_name(contact.name)
        and build_name_key(incoming.name) != build_name_key(contact.name)
    )


def _remove_overruled_values(
    contact: ContactState, incoming: ContactState, secret: UUID
) -> ContactState:
    """Leave out the emails and phones that the user removed, or edited after this same row."""
    is_known_row = all(
        external_id in contact.external_ids.get(source, ())
        for source, (external_id,) in incoming.external_ids.items()
    )
    allowed = replace(incoming)
    for name, list_name in ALTERNATE_FIELDS.items():
        is_edited = name in contact.edited_fields or list_name in contact.edited_fields
        values = [] if is_known_row and is_edited else get_key_values(incoming, name)
        set_key_values(allowed, name, drop_removed_values(secret, contact, values))
    return allowed
