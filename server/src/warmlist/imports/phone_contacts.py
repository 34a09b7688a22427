"""Turns the contacts that the app read from the phone into import rows."""

from collections.abc import Sequence
from datetime import date

from warmlist.imports.input_schemas import LabeledValue, PhoneAddress, PhoneBirthday, PhoneContact
from warmlist.imports.parsing.dates import parse_birthday
from warmlist.imports.parsing.emails_and_phones import is_fax_label, is_mobile_label
from warmlist.imports.parsing.locations import Address, choose_location
from warmlist.imports.parsing.names import NameParts, choose_name
from warmlist.imports.parsing.normalize_rows import RowCollector
from warmlist.imports.row_list import ParsedImport
from warmlist.imports.rows import RawContact


def parse_phone_contacts(
    contacts: Sequence[PhoneContact], phone_region: str, today: date
) -> ParsedImport:
    collector = RowCollector(phone_region)
    for row_number, contact in enumerate(contacts, start=1):
        collector.start_row(row_number)
        collector.add_contact(_read_contact(contact, collector, today))
    return collector.parsed_import


def _read_contact(contact: PhoneContact, collector: RowCollector, today: date) -> RawContact:
    birthday_text = _format_birthday(contact.birthday) if contact.birthday else ""
    location = choose_location(map(_to_address, contact.addresses)) if contact.addresses else ""
    other_texts = (contact.nickname, contact.company, contact.title, contact.note)
    return RawContact(
        name=choose_name(contact.name or "", _get_name_parts(contact)),
        nickname=contact.nickname or "",
        emails=_rank_values(contact.emails or (), collector),
        phones=_rank_values(contact.phones or (), collector),
        company=contact.company or "",
        title=contact.title or "",
        location=location,
        about=contact.note or "",
        website_urls=contact.urls or (),
        birthday=collector.read_date(parse_birthday, birthday_text, None, today),
        external_id=_build_external_id(contact),
        source_values=filter(None, (*other_texts, location, birthday_text)),
        tags=contact.groups or (),
    )


def _to_address(entry: PhoneAddress) -> Address:
    return Address(entry.city or "", entry.region or "", entry.country or "", entry.street or "")


def _get_name_parts(contact: PhoneContact) -> NameParts:
    return NameParts(
        family=contact.family_name or "",
        given=contact.given_name or "",
        prefix=contact.prefix or "",
    )


def _build_external_id(contact: PhoneContact) -> str:
    """Ignore Android's ids: they count from 1 on every device, so a new phone reuses them."""
    return "" if contact.id is None or contact.id.isdigit() else contact.id


def _rank_values(entries: Sequence[LabeledValue | str], collector: RowCollector) -> list[str]:
    """Return the values of `entries`, mobile ones first, without fax numbers."""
    mobile_values: list[str] = []
    other_values: list[str] = []
    for entry in entries:
        value, label = (entry, "") if isinstance(entry, str) else (entry.value, entry.label or "")
        if is_fax_label(label):
            collector.add_unused_property("Fax")
        else:
            (mobile_values if is_mobile_label(label) else other_values).append(value)
    return mobile_values + other_values


def _format_birthday(birthday: PhoneBirthday) -> str:
    year = "-" if birthday.year is None else f"{birthday.year:04}"
    return f"{year}-{birthday.month:02}-{birthday.day:02}"
