"""Derives the people whom the user wrote to from the headers of sent mail."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, tzinfo
from email.errors import HeaderParseError
from email.header import decode_header, make_header
from email.message import Message
from email.parser import HeaderParser
from email.utils import getaddresses, parsedate_to_datetime

from warmlist.connectors.imap import MessageHeaders

# A message with more recipients is a mass mailing.
MAX_RECIPIENT_COUNT = 10
BULK_PRECEDENCES = {"bulk", "list", "junk", "auto_reply"}
AUTOMATED_ADDRESS_PATTERN = re.compile(
    r"""
    (^|[-._+@])(no|do[-._]?not)[-._]?reply([-._+@\d]|$)
    | ^(mailer-daemon|postmaster|bounces?|notifications?|unsubscribe|newsletters?|reply
        |support|helpdesk|listserv|majordomo|emailtosalesforce)[-+@]
    | [-+](list|request|owner|bounces|subscribe|unsubscribe)[-+@]
    | @(lists?|reply|bounces?|unsubscribe|bcc)\.[^.]+\.
    | [@.](googlegroups\.com|groups\.io|pipedrivemail\.com|zendesk\.com)$
    """,
    re.VERBOSE,
)
# Corporate directories write "Chen, Maya"; "Maya Chen, PhD" and "Acme, Inc." do not match.
FAMILY_NAME_FIRST_PATTERN = re.compile(
    r"(?P<family>[^,]+), (?!(?i:jr|sr|ii|iii|phd|md|mba|cpa|esq|inc|llc|ltd)\b)(?P<given>[^,(]+)"
)


@dataclass
class Correspondent:
    email: str
    name: str | None = None
    sent_mail_count: int = 0
    last_sent_at_by_date: dict[date, datetime] = field(default_factory=dict)


def collect_correspondents(
    messages: Iterable[MessageHeaders],
    *,
    account_address: str,
    timezone: tzinfo,
    since: datetime,
) -> list[Correspondent]:
    """Return each recipient with the latest send time of each day in `timezone`."""
    own_addresses = {account_address.lower()}
    correspondents: dict[str, Correspondent] = {}
    parser = HeaderParser()
    for message in messages:
        headers = parser.parsestr(message.text)
        own_addresses.update(_parse_addresses(headers, "From"))
        recipients = _parse_addresses(headers, "To", "Cc", "Bcc")
        sent_at = _get_sent_at(headers, message.stored_at)
        if sent_at < since or len(recipients) > MAX_RECIPIENT_COUNT or _is_automated(headers):
            continue
        local_date = sent_at.astimezone(timezone).date()
        for email, display_name in recipients.items():
            correspondent = correspondents.setdefault(email, Correspondent(email))
            correspondent.name = _decode_name(display_name) or correspondent.name
            correspondent.sent_mail_count += 1
            sent_times = correspondent.last_sent_at_by_date
            sent_times[local_date] = max(sent_at, sent_times.get(local_date, sent_at))
    return [
        correspondent
        for email, correspondent in correspondents.items()
        if email not in own_addresses and not AUTOMATED_ADDRESS_PATTERN.search(email)
    ]


def _parse_addresses(headers: Message, *header_names: str) -> dict[str, str]:
    """Return the display names by lowercase address."""
    values = [value for name in header_names for value in headers.get_all(name, [])]
    # One call per header, because getaddresses rejects all its input when a part is malformed.
    return {
        address.lower(): display_name
        for value in values
        for display_name, address in getaddresses([" ".join(value.split())])
        if "@" in address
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
    return f"{match['given']} {match['family']}" if match else name
