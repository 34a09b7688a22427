"""Writes contacts as vCard 3.0, the version that iOS, Android, Google and Outlook all read."""

from collections.abc import Iterable, Iterator
from typing import TextIO

from warmlist.exports.contacts import ExportedContact

MAX_LINE_BYTE_COUNT = 75
# vCard 3.0 has no date without a year; this is Apple's convention for one.
OMITTED_YEAR = "1604"

_ESCAPES = str.maketrans(
    {"\\": r"\\", ",": r"\,", ";": r"\;", **dict.fromkeys("\n\r\x85\u2028\u2029", r"\n")}
)


def write_contacts_vcard(output: TextIO, contacts: Iterable[ExportedContact]) -> None:
    for contact in contacts:
        output.write("".join(f"{_fold_line(line)}\r\n" for line in _build_lines(contact)))


def _build_lines(contact: ExportedContact) -> Iterator[str]:
    yield from ("BEGIN:VCARD", "VERSION:3.0", f"UID:urn:uuid:{contact.id}")
    given_names, _, last_word = contact.name.rpartition(" ")
    family_name, given_name = (last_word, given_names) if given_names else ("", last_word)
    yield f"N:{_escape_text(family_name)};{_escape_text(given_name)};;;"
    properties = [
        ("FN", contact.name),
        ("EMAIL;TYPE=INTERNET,PREF", contact.email),
        *(("EMAIL;TYPE=INTERNET", email) for email in contact.alternate_emails),
        ("TEL;TYPE=VOICE,PREF", contact.phone),
        *(("TEL;TYPE=VOICE", phone) for phone in contact.alternate_phones),
        ("ORG", contact.company),
        ("TITLE", contact.title),
        ("X-WARMLIST-TIER", contact.tier),
        ("X-WARMLIST-CADENCE-DAYS", contact.cadence_days),
        ("X-WARMLIST-CONNECTED-ON", contact.connected_on),
        ("X-WARMLIST-LAST-CONTACTED", contact.last_contacted_on),
        ("X-WARMLIST-PROFILE-URL", contact.profile_url),
    ]
    yield from (f"{name}:{_escape_text(str(value))}" for name, value in properties if value)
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
    segments = []
    while len(encoded_line := line.encode()) > MAX_LINE_BYTE_COUNT:
        segment = encoded_line[:MAX_LINE_BYTE_COUNT].decode(errors="ignore")
        segments.append(segment)
        line = " " + line[len(segment) :]
    return "\r\n".join([*segments, line])
