"""Reads the values that a table spreads over several columns."""

import re
from collections.abc import Sequence
from datetime import date

from warmlist.core.text import clean_text
from warmlist.imports.parsing.columns import (
    ColumnMapping,
    ContactField,
    find_address_name,
    map_headers,
)
from warmlist.imports.parsing.dates import expand_short_year
from warmlist.imports.parsing.emails_and_phones import restore_digits
from warmlist.imports.parsing.names import NameParts, join_name_parts

ADDRESS_FIELDS = (
    ContactField.CITY,
    ContactField.REGION,
    ContactField.COUNTRY,
    ContactField.LOCATION,
)
_BIRTH_PART_FIELDS = (ContactField.BIRTH_YEAR, ContactField.BIRTH_MONTH, ContactField.BIRTH_DAY)
BIRTHDAY_FIELDS = frozenset({ContactField.BIRTHDAY, *_BIRTH_PART_FIELDS})


def group_address_columns(headers: Sequence[str], mapping: ColumnMapping) -> list[list[int | None]]:
    """Return each address's column indexes, in the order of `ADDRESS_FIELDS`.

    "Home City" belongs with "Home State", and not with "Business State".
    """
    addresses: dict[str, dict[ContactField, int]] = {}
    for index, field in sorted(mapping.items()):
        if field in ADDRESS_FIELDS:
            addresses.setdefault(find_address_name(headers[index]), {}).setdefault(field, index)
    # Salesforce lists the "Other" address before the mailing address.
    names = sorted(addresses, key=lambda name: name == "other")
    return [[addresses[name].get(field) for field in ADDRESS_FIELDS] for name in names]


def build_note_prefix(header: str) -> str:
    """Return "Spouse: " for a column that the user added to the notes, and "" for "Notes"."""
    is_notes_column = map_headers([header]).get(0) is ContactField.ABOUT
    return "" if is_notes_column or not header.strip() else f"{header.strip()}: "


def build_name(texts: dict[ContactField, str]) -> str:
    """Prefer a first and a last name to a name column, which can read "Lee, Ann"."""
    has_both_parts = ContactField.FIRST_NAME in texts and ContactField.LAST_NAME in texts
    if ContactField.NAME in texts and not has_both_parts:
        return texts[ContactField.NAME]
    parts = NameParts(
        family=clean_text(texts.get(ContactField.LAST_NAME, "")),
        given=clean_text(texts.get(ContactField.FIRST_NAME, "")),
        middle=texts.get(ContactField.MIDDLE_NAME, ""),
        suffix=texts.get(ContactField.NAME_SUFFIX, ""),
    )
    return join_name_parts(parts)


def build_birthday_text(texts: dict[ContactField, str], today: date) -> str:
    if ContactField.BIRTHDAY in texts:
        return texts[ContactField.BIRTHDAY]
    year, month, day = (restore_digits(texts.get(field, "")) for field in _BIRTH_PART_FIELDS)
    if month.isdigit() and day.isdigit():
        full_year = expand_short_year(int(year), today) if re.fullmatch("[0-9]{2}", year) else year
        return f"{full_year or '-'}-{month:0>2}-{day:0>2}"
    return f"{day} {month} {year}".strip()
