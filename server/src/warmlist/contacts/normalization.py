"""Canonical forms of the values that identify a contact. Invalid values give None."""

import re
from urllib.parse import quote, unquote, urlsplit

import phonenumbers

from warmlist.core.text import clean_text

MAX_EMAIL_LENGTH = 254
MAX_PHONE_NUMBER_LENGTH = 100
MAX_PROFILE_URL_LENGTH = 500
LINKEDIN_PROFILE_URL_PREFIX = "https://www.linkedin.com/in/"

_HOST_NAME = r"(?:[^\W_](?:[\w-]{0,61}[^\W_])?\.)+[^\W\d_][\w-]{1,62}"
_EMAIL_ATOM = r"[\w!#$%&'*+/=?^`{|}~-]+"
_HOST_NAME_PATTERN = re.compile(_HOST_NAME)
_EMAIL_PATTERN = re.compile(rf"{_EMAIL_ATOM}(?:\.{_EMAIL_ATOM})*@{_HOST_NAME}")
_TYPOGRAPHIC_APOSTROPHE_PATTERN = re.compile("[‘’ʼ]")
_TRAILING_LABEL_PATTERN = re.compile(r" [A-Za-z ()]+$")
_SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d[eE][+-]?\d")
_INTERNATIONAL_DIGITS_PATTERN = re.compile(r"[1-9](?:[ -]?\d){10,14}")
_URL_SCHEME_PATTERN = re.compile(r"[a-zA-Z][a-zA-Z0-9+-]*:")
_LINKEDIN_URL_PATTERN = re.compile(
    r"(?:https?://)?(?:\w+\.)?linkedin\.com/in/([^/?#]+)", re.IGNORECASE
)


def normalize_email(value: str) -> str | None:
    """Return the address in lower case, without what keyboards and copying add to it."""
    email = clean_text(value).lower().removeprefix("mailto:")
    if not email.isascii():
        email = _TYPOGRAPHIC_APOSTROPHE_PATTERN.sub("'", email)
    if len(email) > MAX_EMAIL_LENGTH or not _EMAIL_PATTERN.fullmatch(email):
        return None
    return email


def normalize_phone_number(value: str, region: str) -> str | None:
    """Return the number in E.164 without its extension. `region` applies to national numbers."""
    text = value.strip()
    if len(text) > MAX_PHONE_NUMBER_LENGTH or _SCIENTIFIC_NOTATION_PATTERN.search(text):
        return None
    # The library reads letters as keypad digits, as in 1 800 FLOWERS, so "home" would add 4663.
    text_without_label = _TRAILING_LABEL_PATTERN.sub("", text)
    number = _parse_phone_number(text_without_label, region) or _parse_phone_number(text, region)
    # Spreadsheets drop the plus sign of an international number.
    if _INTERNATIONAL_DIGITS_PATTERN.fullmatch(text) and not _is_assigned_number(number):
        international_number = _parse_phone_number(f"+{text}", region)
        if _is_assigned_number(international_number):
            number = international_number
    if number is None:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_profile_url(value: str) -> str | None:
    """Return an absolute http(s) URL. Every spelling of a LinkedIn profile gives the same URL."""
    text = value.strip()
    if " " in text or not text.isprintable():
        return None
    if match := _LINKEDIN_URL_PATTERN.match(text):
        url: str | None = LINKEDIN_PROFILE_URL_PREFIX + quote(unquote(match[1]), safe="")
    else:
        url = _normalize_web_url(text)
    return url if url is not None and len(url) <= MAX_PROFILE_URL_LENGTH else None


def _parse_phone_number(text: str, region: str) -> phonenumbers.PhoneNumber | None:
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    # Only the length is checked: the library's list of assigned ranges lags behind carriers.
    result = phonenumbers.is_possible_number_with_reason(number)
    return number if result == phonenumbers.ValidationResult.IS_POSSIBLE else None


def _is_assigned_number(number: phonenumbers.PhoneNumber | None) -> bool:
    return number is not None and phonenumbers.is_valid_number(number)


def _normalize_web_url(text: str) -> str | None:
    try:
        parts = urlsplit(text if _URL_SCHEME_PATTERN.match(text) else f"https://{text}")
        port = parts.port
    except ValueError:
        return None
    host = parts.hostname or ""
    if parts.scheme not in ("http", "https") or parts.username is not None:
        return None
    if not _HOST_NAME_PATTERN.fullmatch(host):
        return None
    authority = host if port is None else f"{host}:{port}"
    return parts._replace(netloc=authority, path=parts.path.rstrip("/")).geturl()
