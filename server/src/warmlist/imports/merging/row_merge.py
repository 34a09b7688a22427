"""Turns an import row into a contact, or merges it into one."""

from dataclasses import replace
from operator import attrgetter
from uuid import UUID, uuid4

from warmlist.contacts.match_keys import hash_key
from warmlist.contacts.merging.fields import merge_fields
from warmlist.contacts.merging.state import ALTERNATE_FIELDS, DETAIL_RULES, ContactState
from warmlist.imports.rows import ImportRow

_get_details = attrgetter(*DETAIL_RULES)


def build_contact(row: ImportRow, source: str) -> ContactState:
    return ContactState(
        id=uuid4(),
        name=row.name,
        email=row.emails[0] if row.emails else None,
        phone=row.phones[0] if row.phones else None,
        alternate_emails=list(row.emails[1:]),
        alternate_phones=list(row.phones[1:]),
        sources=[source],
        external_ids={source: [row.external_id]},
        sent_mail_count=row.sent_mail_count,
        is_crm_customer=bool(row.is_customer),
        **dict(zip(DETAIL_RULES, _get_details(row), strict=True)),
    )


def merge_row(
    contact: ContactState, row: ImportRow, source: str, secret: UUID, *, is_first_row: bool
) -> None:
    """Merge `row` into `contact`. `is_first_row` is False if an earlier row joined it."""
    is_known_row = row.external_id in contact.external_ids.get(source, ())
    row = replace(
        row,
        emails=_filter_values(contact, "email", row.emails, secret, is_known_row),
        phones=_filter_values(contact, "phone", row.phones, secret, is_known_row),
    )
    merge_fields(
        contact,
        build_contact(row, source),
        protected_fields=contact.edited_fields,
        is_correction=is_first_row and contact.external_ids == {source: [row.external_id]},
    )
    if is_first_row and row.is_customer is not None:
        contact.is_crm_customer = row.is_customer


def _filter_values(
    contact: ContactState, name: str, values: tuple[str, ...], secret: UUID, is_known_row: bool
) -> tuple[str, ...]:
    """Leave out the emails or phones that the user has removed or overruled."""
    if is_known_row and not {name, ALTERNATE_FIELDS[name]}.isdisjoint(contact.edited_fields):
        return ()
    if not contact.removed_key_hashes:
        return values
    return tuple(
        item for item in values if hash_key(secret, item) not in contact.removed_key_hashes
    )
