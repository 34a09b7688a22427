"""A contact's value for each field. The app repeats this, on `rule-cases/template-fields.json`."""

import re

from warmlist.contacts.form_of_address import get_form_of_address
from warmlist.contacts.models import Contact
from warmlist.draft_templates.rendering import FieldValues

MAX_TITLE_WORD_COUNT = 6

# What follows a name, title or company on a profile: "(she/her)", "| Speaker", "- we hire".
_APPENDIX = re.compile(r"\s*(?:[|(\u2022\u00b7]|\s[-\u2013\u2014]\s).*", re.S)
_SLOGAN = re.compile(r"^(?:i|i'm|we|helping|making|building|looking|open to)\b|!", re.I)
_NOT_A_COMPANY = re.compile(r"self[- ]?employed|freelancer?|independent|retired|none|n/a|-+", re.I)
# LinkedIn writes "Greater Boston Area" and "New York City Metropolitan Area".
_AREA_QUALIFIERS = re.compile(
    r"^greater\s+|(?<!^bay)\s+(?:bay\s+|metropolitan\s+|metro\s+)?area$", re.I
)


def get_field_values(contact: Contact) -> FieldValues:
    """A value that would read wrongly in a sentence counts as missing."""
    first_name = get_form_of_address(contact.name, contact.company)
    name = _remove_appendix(contact.name).partition(",")[0]
    company = _remove_appendix(contact.company)
    title = _remove_appendix(contact.title)
    is_job_title = len(title.split(" ")) <= MAX_TITLE_WORD_COUNT and not _SLOGAN.search(title)
    city = (contact.location or "").partition(",")[0].strip()
    return {
        "first name": first_name,
        "full name": name if first_name and name.startswith(first_name) else first_name,
        "company": company if company and not _NOT_A_COMPANY.fullmatch(company) else None,
        "title": title if title and is_job_title else None,
        "city": _AREA_QUALIFIERS.sub("", city) or None,
    }


def _remove_appendix(text: str | None) -> str:
    return _APPENDIX.sub("", text or "").strip()
