"""Writes contacts as a CSV file that a CRM reads, a spreadsheet shows as text, and imports back."""

from collections.abc import Sequence
from typing import TextIO

from sqlmodel import Session

from warmlist.core.database import begin_snapshot
from warmlist.core.users import User
from warmlist.exports.contacts import (
    ExportedContact,
    count_alternate_columns,
    load_exported_contacts,
)
from warmlist.exports.csv_format import create_csv_writer, escape_cells
from warmlist.exports.names import split_name
from warmlist.imports.parsing.emails_and_phones import LIST_SEPARATOR

_HEADERS = (
    *("Name", "First Name", "Last Name", "Suffix", "Nickname", "Email", "Phone", "Company"),
    *("Job Title", "Location", "Notes", "Profile URL", "Birthday", "Lifecycle Stage", "Tier"),
    *("Cadence Days", "Archived", "Tags", "Last Contacted", "Connected On", "Warmlist ID"),
    "Referred By",
)


def write_contacts_csv(output: TextIO, session: Session, user: User) -> None:
    """Give each further email and phone a column, because a CRM takes one value from a cell."""
    begin_snapshot(session)
    email_count, phone_count = count_alternate_columns(session, user)
    headers = [
        *_HEADERS,
        *_number_columns("Email", [""] * email_count),
        *_number_columns("Phone", [""] * phone_count),
    ]
    contacts = load_exported_contacts(session, user)
    create_csv_writer(output, headers).writerows(map(_build_row, contacts))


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
        "Referred By": contact.referrer_name,
        "Tags": f" {LIST_SEPARATOR} ".join(contact.tags),
        **_number_columns("Email", contact.alternate_emails),
    }
    return {
        **escape_cells(texts),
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
