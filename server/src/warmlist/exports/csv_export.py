"""Writes contacts as a CSV file that a spreadsheet shows as text and that imports back."""

import csv
import re
from collections.abc import Callable, Iterable
from typing import TextIO

from warmlist.exports.contacts import ExportedContact
from warmlist.imports.parsing.emails_and_phones import LIST_SEPARATOR

# Excel reads a CSV file as UTF-8 only when it starts with one.
BYTE_ORDER_MARK = "\ufeff"

_FORMULA_START_PATTERN = re.compile(r"\s*'*[=+\-@]|[\t\r]")
_join_values = f" {LIST_SEPARATOR} ".join

_COLUMNS: dict[str, Callable[[ExportedContact], object]] = {
    "Name": lambda contact: contact.name,
    "Email": lambda contact: contact.email,
    "Phone": lambda contact: contact.phone,
    "Company": lambda contact: contact.company,
    "Job Title": lambda contact: contact.title,
    "Profile URL": lambda contact: contact.profile_url,
    "Birthday": lambda contact: contact.birthday,
    "Tier": lambda contact: contact.tier,
    "Cadence Days": lambda contact: contact.cadence_days,
    "Tags": lambda contact: _join_values(contact.tags),
    "Last Contacted": lambda contact: contact.last_contacted_on,
    "Connected On": lambda contact: contact.connected_on,
    "Other Emails": lambda contact: _join_values(contact.alternate_emails),
    "Other Phones": lambda contact: _join_values(contact.alternate_phones),
    "Warmlist ID": lambda contact: contact.id,
}


def write_contacts_csv(output: TextIO, contacts: Iterable[ExportedContact]) -> None:
    output.write(BYTE_ORDER_MARK)
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(_COLUMNS)
    writer.writerows(
        [_format_cell(get_value(contact)) for get_value in _COLUMNS.values()]
        for contact in contacts
    )


def _format_cell(value: object) -> str:
    """Put an apostrophe before text that a spreadsheet would run as a formula."""
    cell = "" if value is None else str(value)
    return f"'{cell}" if _FORMULA_START_PATTERN.match(cell) else cell
