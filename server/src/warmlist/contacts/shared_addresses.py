"""Email addresses that do not identify one person."""

import re

# What people type into a required field, and addresses that nobody reads.
_PLACEHOLDER_PATTERN = re.compile(
    r"(?:no(?:[._-]?(?:e-?mail|mail|reply|address|ne|ne?given))?|do[._-]?not[._-]?reply|unknown"
    r"|n/?a|null|missing|dummy|placeholder|tbd|test|e-?mail|x{3,})\d*@"
)
_ROLE_PATTERN = re.compile(
    r"(?:accounts?|accounting|admin|billing|bookings?|buero|careers|contact[oa]?|contato|enquiries"
    r"|finance|front[._-]?desk|hello|help|hi|hr|info|information|inquiries|jobs|kontakt|mail"
    r"|marketing|office|orders|post|press|reception|reservations|sales|service|shop|studio"
    r"|support|team)(?:[._+-][^@]*)?@"
)


def is_placeholder_address(email: str) -> bool:
    return _PLACEHOLDER_PATTERN.match(email) is not None


def is_shared_address(email: str) -> bool:
    """Return True for a role address such as `info@`, and for a placeholder."""
    return _ROLE_PATTERN.match(email) is not None or is_placeholder_address(email)
