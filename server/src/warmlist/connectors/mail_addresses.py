"""Parses address headers, and recognises aliases and addresses that no person reads."""

import email.utils
import re

# Patched Python releases default to a strict mode, which drops every address of a header that
# has a trailing comma or semicolons. Earlier releases have no `strict` parameter.
LENIENT_OPTIONS = (
    {"strict": False} if getattr(email.utils, "supports_strict_parsing", False) else {}
)
ADDRESS_PATTERN = re.compile(r"[^@\s]+@[^@\s.]+\.[^@\s]+")
DOMAIN_ALIASES = {"googlemail.com": "gmail.com", "me.com": "icloud.com", "mac.com": "icloud.com"}
AUTOMATED_ADDRESS_PATTERN = re.compile(
    r"""
    (^|[-._+@])(no|do[-._]?not)[-._]?reply([-._+@\d]|$)
    # Role mailboxes and relays, with or without a token.
    | ^(mailer-daemon|postmaster|bounces?|notifications?|newsletters?|reply|replies|support
        |helpdesk|listserv|majordomo|emailtosalesforce|receipts?|invoices?|expenses
        |calendar-notification)[-+=@]
    | (^|[-._+])(unsubscribe|unsub|opt-?out)[-._+=@\d]
    | ^(leave|reply)[-._+][^@]*\d
    | [-+](list|request|owner|bounces|subscribe|leave)[-+@]
    # Subdomains that only relay or collect mail.
    | [@.](lists?|reply|replies|bounces?|unsub(scribe)?\d*|bcc|inbound)
        \.(?!(co|com|org)\.\w\w$)[^.]+\.
    | @(marketplace\.amazon|members\.ebay|guest\.(booking|airbnb))\.
    # Groups, help desks, calendar resources, and services that take documents by mail.
    | [@.](googlegroups\.com|groups\.io|pipedrivemail\.com|zendesk\.com|freshdesk\.com
        |intercom-mail\.com|calendar\.google\.com|imip\.me\.com|kindle\.(com|cn)|m\.evernote\.com
        |boards\.trello\.com|todoist\.net)$
    | ^((conf|conference|meeting)[-._]?room|room[-._]?\d)
    # Assistants that join a call to record it.
    | ^(note[-._]?taker@|fred@fireflies\.ai$)
    """,
    re.VERBOSE,
)


def parse_address_header(value: str) -> dict[str, str]:
    """Return the display names by lowercase address."""
    pairs = email.utils.getaddresses([" ".join(value.split())], **LENIENT_OPTIONS)
    return {address.lower(): name for name, address in pairs if ADDRESS_PATTERN.fullmatch(address)}


def build_mailbox_key(address: str) -> str:
    """Return a key that is equal for the spellings that reach one mailbox."""
    local_part, _, domain = address.lower().partition("@")
    local_part = local_part.partition("+")[0]
    domain = DOMAIN_ALIASES.get(domain, domain)
    if domain == "gmail.com":
        local_part = local_part.replace(".", "")
    elif domain.endswith(".fastmail.com"):
        # anything@jo.fastmail.com reaches jo@fastmail.com.
        local_part, _, domain = domain.partition(".")
    return f"{local_part}@{domain}"


def is_automated_address(address: str) -> bool:
    return AUTOMATED_ADDRESS_PATTERN.search(address) is not None
