"""Writes contacts as vCard 3.0, the version that iOS, Android, Google and Outlook all read."""

import re
from collections.abc import Iterable, Iterator
from typing import TextIO

from warmlist.exports.contacts import ExportedContact
from warmlist.exports.names import split_name

MAX_LINE_BYTE_COUNT = 75
# vCard 3.0 has no date without a year; this is Apple's convention for one.
OMITTED_YEAR = "1604"

# One byte short of the limit, for a continuation's space, and not before a UTF-8 trailing byte.
_SEGMENT_PATTERN = re.compile(rb".{1,%d}(?![\x80-\xbf])" % (MAX_LINE_BYTE_COUNT - 1))
_ESCAPES = str.maketrans(
    {"\\": r"\\", ",": r"\,", ";": r"\;", **dict.fromkeys("\n\r\x85\u2028\u2029", r"\n")}
)


def write_contacts_vcard(output: TextIO, contacts: Iterable[ExportedContact]) -> None:
    for contact in contacts:
        output.write("".join(f"{_fold_line(line)}\r\n" for line in _build_lines(contact)))


def _build_lines(contact: ExportedContact) -> Iterator[str]:
    yield from ("BEGIN:VCARD", "VERSION:3.0", f"UID:urn:uuid:{contact.id}")
    parts = split_name(contact.name, contact.company)
    name_components = (parts.family, parts.given, parts.middle, parts.prefix, parts.suffix)
    yield f"N:{';'.join(map(_escape_text, name_components))}"
    properties = [
        ("FN", contact.name),
        ("NICKNAME", contact.nickname),
        ("EMAIL;TYPE=INTERNET,PREF", contact.email),
        *(("EMAIL;TYPE=INTERNET", email) for email in contact.alternate_emails),
        ("TEL;TYPE=VOICE,PREF", contact.phone),
        *(("TEL;TYPE=VOICE", phone) for phone in contact.alternate_phones),
        ("ORG", contact.company),
        ("TITLE", contact.title),
        ("NOTE", contact.about),
        ("X-WARMLIST-STAGE", contact.is_crm_customer and "customer"),
        ("X-WARMLIST-TIER", contact.tier),
        ("X-WARMLIST-CADENCE-DAYS", contact.cadence_days),
        ("X-WARMLIST-ARCHIVED", contact.is_archived and "yes"),
        ("X-WARMLIST-CONNECTED-ON", contact.connected_on),
        ("X-WARMLIST-LAST-CONTACTED", contact.last_contacted_on),
        ("X-WARMLIST-REFERRED-BY", contact.referrer_name),
        ("X-WARMLIST-PROFILE-URL", contact.profile_url),
    ]
    yield from (f"{name}:{_escape_text(str(value))}" for name, value in properties if value)
    if contact.location:
        # The location is one free line, which address books show whole as the city.
        yield f"ADR:;;;{_escape_text(contact.location)};;;"
    if contact.profile_url:
        yield f"URL:{contact.profile_url}"
    if contact.birthday:
        yield _format_birthday(contact.birthday)
    if contact.tags:
        yield f"CATEGORIES:{','.join(map(_escape_text, contact.tags))}"
    yield "END:VCARD"


def _format_birthday(birthday: str) -> str:
    if birthday.startswith("--"):
        return f"BDAY;X-APPLE-OMIT-YEAR={OMITTED_YEAR}:{OMITTED_YEAR}{birthday[1:]}"
    return f"BDAY:{birthday}"


def _escape_text(value: str) -> str:
    return value.replace("\r\n", "\n").translate(_ESCAPES)


def _fold_line(line: str) -> str:
    """Break `line` at the byte limit, never inside a character."""
    encoded_line = line.encode()
    if len(encoded_line) <= MAX_LINE_BYTE_COUNT:
        return line
    return b"\r\n ".join(_SEGMENT_PATTERN.findall(encoded_line)).decode()
