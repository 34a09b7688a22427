"""Turns the contacts that the app read from the phone into import rows."""

from collections.abc import Sequence
from datetime import date

from warmlist.imports.parsing.dates import parse_birthday
from warmlist.imports.parsing.normalize_rows import RowCollector
from warmlist.imports.rows import ParsedImport, RawContact
from warmlist.imports.schemas import LabeledValue, PhoneBirthday, PhoneContact


def parse_phone_contacts(
    contacts: Sequence[PhoneContact], phone_region: str, today: date
) -> ParsedImport:
    collector = RowCollector(phone_region)
    for collector.row_number, contact in enumerate(contacts, start=1):
        birthday_text = _format_birthday(contact.birthday) if contact.birthday else ""
        collector.add_contact(
            RawContact(
                name=contact.name or f"{contact.given_name or ''} {contact.family_name or ''}",
                emails=_remove_fax_numbers(contact.emails or ()),
                phones=_remove_fax_numbers(contact.phones or ()),
                company=contact.company or "",
                title=contact.title or "",
                website_urls=contact.urls or (),
                birthday=collector.read_date(parse_birthday, birthday_text, None, today),
                external_id=_build_external_id(contact),
            )
        )
    return collector.parsed_import


def _build_external_id(contact: PhoneContact) -> str:
    """Ignore Android's ids: they count from 1 on every device, so a new phone reuses them."""
    return "" if contact.id is None or contact.id.isdigit() else contact.id


def _remove_fax_numbers(entries: Sequence[LabeledValue | str]) -> list[str]:
    return [
        entry if isinstance(entry, str) else entry.value
        for entry in entries
        if isinstance(entry, str) or "fax" not in (entry.label or "").lower()
    ]


def _format_birthday(birthday: PhoneBirthday) -> str:
    year = "-" if birthday.year is None else f"{birthday.year:04}"
    return f"{year}-{birthday.month:02}-{birthday.day:02}"
