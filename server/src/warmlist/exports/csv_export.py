"""Writes contacts as a CSV file that a CRM reads, a spreadsheet shows as text, and imports back."""

import csv
import re
from collections.abc import Iterable, Sequence
from typing import TextIO

from warmlist.exports.contacts import ExportedContact
from warmlist.exports.names import split_name
from warmlist.imports.parsing.emails_and_phones import LIST_SEPARATOR

# Excel reads a CSV file as UTF-8 only when it starts with one.
BYTE_ORDER_MARK = "\ufeff"

# An import drops an apostrophe before digits, so a typed one gets a second.
_ESCAPED_CELL_PATTERN = re.compile(r"\s*'*[=+\-@]|[\t\r]|'+\d+$")

_HEADERS = (
    *("Name", "First Name", "Last Name", "Suffix", "Nickname", "Email", "Phone", "Company"),
    *("Job Title", "Location", "Notes", "Profile URL", "Birthday", "Lifecycle Stage", "Tier"),
    *("Cadence Days", "Archived", "Tags", "Last Contacted", "Connected On", "Warmlist ID"),
)


def write_contacts_csv(output: TextIO, contacts: Iterable[ExportedContact]) -> None:
    """Give each further email and phone a column, because a CRM takes one value from a cell."""
    contacts = list(contacts)
    email_count = max((len(contact.alternate_emails) for contact in contacts), default=0)
    phone_count = max((len(contact.alternate_phones) for contact in contacts), default=0)
    headers = [
        *_HEADERS,
        *_number_columns("Email", [""] * email_count),
        *_number_columns("Phone", [""] * phone_count),
    ]
    output.write(BYTE_ORDER_MARK)
    writer = csv.DictWriter(output, headers, quoting=csv.QUOTE_ALL, extrasaction="ignore")
    writer.writeheader()
    writer.writerows(map(_build_row, contacts))


def _build_row(contact: ExportedContact) -> dict[str, object]:
    name_parts = split_name(contact.name, contact.company)
    texts = {
        "Name": contact.name,
        "First Name": f"{name_parts.given} {name_parts.middle}".strip(),
        "Last Name": name_parts.family,
        "Suffix": name_parts.suffix,
        "Nickname": contact.nickname,
        "Email": contact.email,
        "Company": contact.company,
        "Job Title": contact.title,
        "Location": contact.location,
        "Notes": contact.about,
        "Profile URL": contact.profile_url,
        "Birthday": contact.birthday,
        "Tags": f" {LIST_SEPARATOR} ".join(contact.tags),
        **_number_columns("Email", contact.alternate_emails),
    }
    return {
        **{header: _escape_cell(text) for header, text in texts.items() if text},
        # A phone is "+" and digits, which can run nothing, and importers refuse an apostrophe.
        "Phone": contact.phone,
        **_number_columns("Phone", contact.alternate_phones),
        "Lifecycle Stage": "Customer" if contact.is_crm_customer else None,
        "Tier": contact.tier,
        "Cadence Days": contact.cadence_days,
        "Archived": "Yes" if contact.is_archived else None,
        "Last Contacted": contact.last_contacted_on,
        "Connected On": contact.connected_on,
        "Warmlist ID": contact.id,
    }


def _number_columns(header: str, further_values: Sequence[str]) -> dict[str, str]:
    return {f"{header} {number}": value for number, value in enumerate(further_values, start=2)}


def _escape_cell(text: str) -> str:
    """Put an apostrophe before text that a spreadsheet would run as a formula."""
    return f"'{text}" if _ESCAPED_CELL_PATTERN.match(text) else text
