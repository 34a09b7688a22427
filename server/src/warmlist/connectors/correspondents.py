"""Derives the people whom the user wrote to from the headers of sent mail."""

import re
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, tzinfo
from email.errors import HeaderParseError
from email.header import decode_header, make_header
from email.message import Message
from email.parser import HeaderParser
from email.utils import parsedate_to_datetime

from warmlist.connectors.imap import MessageHeaders
from warmlist.connectors.mail_addresses import (
    build_mailbox_key,
    is_automated_address,
    parse_address_header,
)
from warmlist.contacts.comma_names import is_name_and_description
from warmlist.contacts.names import is_full_name

# A message with more recipients is a mass mailing.
MAX_RECIPIENT_COUNT = 10
BULK_PRECEDENCES = {"bulk", "list", "junk", "auto_reply"}
# Corporate directories write "Chen, Maya"; "Maya Chen, PhD" and "Acme, Inc." do not match.
FAMILY_NAME_FIRST_PATTERN = re.compile(
    r"(?P<family>[^,]+), (?!(?i:jr|sr|ii|iii|phd|md|mba|cpa|esq|inc|llc|ltd)\b)(?P<given>[^,(]+)"
)


@dataclass
class Correspondent:
    email: str
    name_counts: Counter[str] = field(default_factory=Counter)
    sent_mail_count: int = 0
    last_sent_at_by_date: dict[date, datetime] = field(default_factory=dict)

    @property
    def name(self) -> str | None:
        """The most used spelling. A full, capitalised name wins over any other."""
        return max(
            self.name_counts,
            key=lambda name: (is_full_name(name), not name.islower(), self.name_counts[name]),
            default=None,
        )


def collect_correspondents(
    messages: Iterable[MessageHeaders],
    *,
    own_mailbox_keys: set[str],
    timezone: tzinfo,
    since: datetime,
) -> list[Correspondent]:
    """Return each recipient with the latest send time of each day in `timezone`.

    The senders of `messages` are added to `own_mailbox_keys`.
    """
    correspondents: dict[str, Correspondent] = {}
    parser = HeaderParser()
    for message in messages:
        headers = parser.parsestr(message.text)
        own_mailbox_keys.update(map(build_mailbox_key, _parse_addresses(headers, "From")))
        recipients = _parse_addresses(headers, "To", "Cc", "Bcc")
        sent_at = _get_sent_at(headers, message.stored_at)
        if sent_at < since or len(recipients) > MAX_RECIPIENT_COUNT or _is_automated(headers):
            continue
        local_date = sent_at.astimezone(timezone).date()
        for email, display_name in recipients.items():
            correspondent = correspondents.setdefault(email, Correspondent(email))
            if name := _decode_name(display_name):
                correspondent.name_counts[name] += 1
            correspondent.sent_mail_count += 1
            sent_times = correspondent.last_sent_at_by_date
            sent_times[local_date] = max(sent_at, sent_times.get(local_date, sent_at))
    return [
        correspondent
        for email, correspondent in correspondents.items()
        if build_mailbox_key(email) not in own_mailbox_keys and not is_automated_address(email)
    ]


def _parse_addresses(headers: Message, *header_names: str) -> dict[str, str]:
    """Return the display names by lowercase address."""
    values = [value for name in header_names for value in headers.get_all(name, [])]
    return {
        address: name for value in values for address, name in parse_address_header(value).items()
    }


def _get_sent_at(headers: Message, stored_at: datetime) -> datetime:
    """Prefer the Date header, because moving mail between providers resets `stored_at`."""
    try:
        sent_at = parsedate_to_datetime(headers.get("Date", ""))
    except (ValueError, OverflowError):
        return stored_at
    return min(sent_at.replace(tzinfo=sent_at.tzinfo or UTC), stored_at)


def _is_automated(headers: Message) -> bool:
    return (
        "List-Id" in headers
        or "List-Unsubscribe" in headers
        or headers.get("Precedence", "").strip().lower() in BULK_PRECEDENCES
        or headers.get("Auto-Submitted", "no").strip().lower() != "no"
    )


def _decode_name(display_name: str) -> str | None:
    try:
        name = str(make_header(decode_header(display_name))).strip(" '\"")
    except (HeaderParseError, LookupError, UnicodeError):
        return None
    if not name or "@" in name:
        return None
    match = FAMILY_NAME_FIRST_PATTERN.fullmatch(name)
    if match is None or is_name_and_description(match["family"], match["given"]):
        return name
    return f"{match['given']} {match['family']}"
