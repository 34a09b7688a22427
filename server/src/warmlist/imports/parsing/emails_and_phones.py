"""Finds emails and phone numbers in the text that people and spreadsheets put around them."""

import re
from functools import lru_cache

from warmlist.contacts.normalization import normalize_email, normalize_phone_number

LIST_SEPARATOR = ":::"

_MAX_EMAIL_TEXT_LENGTH = 400
_MAX_PHONE_TEXT_LENGTH = 200
# Fewer digits before a slash are an area code, as in "030 / 23125001".
_MIN_WHOLE_PHONE_DIGIT_COUNT = 8

_FORMATTED_NUMBER_PATTERN = re.compile(r"(\d+)[.,]0{1,2}|\d[.,]\d+[eE]\+?\d+|\d{1,3}(?:,\d{3}){2,}")
_EMAIL_SEPARATOR_PATTERN = re.compile(rf"{LIST_SEPARATOR}|[\s,;|/]")
# A comma or semicolon before an extension or a `tel:` URI parameter separates nothing.
_VALUE_SEPARATOR_PATTERN = re.compile(
    rf"{LIST_SEPARATOR}|[\n|]| or "
    r"| (?=(?i:phone|tel|mobile|cell|fax|work|home|office):)(?<=\d )"
    r"|[;,]++(?! ?(?:ext|phone-context|x\d|\d{1,5}(?:\D|$)(?!\W*\d)))"
)
_AMBIGUOUS_SEPARATOR_PATTERN = re.compile("[/&]")
_EMAIL_DECORATION_PATTERN = re.compile(r"[<(\[:'\"]|\.$")
_DECORATED_EMAIL_PATTERN = re.compile(r"[^\s<>()\[\]\",;:']+(?:'[^\s<>()@',;]+)?@[\w.-]*\w")
# The phone library would dial the letters of a remark as digits. An exponent is not a remark.
_PHONE_REMARK_PATTERN = re.compile(r"(?<=\d)[ ()-]*(?![eE][+-]?\d)[^\W\d].*")
_EXTENSION_PATTERN = re.compile(
    r"(?<=\d)[ ,;(-]*(?:(?:ext[a-zéó]*|x|p|poste|durchwahl|dw|ramal|int)[ .:=]*|[#,;] ?)(\d{1,7})"
    r"\)?(?= *(?:$|[(;]|[^\W\d]))",
    re.IGNORECASE,
)
_MOBILE_LABEL_PATTERN = re.compile(
    "mobi[el]|cell|celular|iphone|handy|portable|m[oó]vil|gsm|komork|мобил|携帯|手[机機]|移动"
)
_REPEATED_DIGIT_PATTERN = re.compile(r"\D*(\d)(?:\D*\1)*\D*")


def restore_digits(text: str) -> str:
    """Undo the number formatting of a phone number or an id, where no digit was lost."""
    match = _FORMATTED_NUMBER_PATTERN.fullmatch(text)
    if match is None:
        return text
    mantissa, _, exponent = text.lower().partition("e")
    digits = match[1] or re.sub(r"\D", "", mantissa)
    return digits if not exponent or exponent.lstrip("+0") == str(len(digits) - 1) else text


def split_values(text: str) -> list[str]:
    """Split a cell or property into its emails or phones: mobiles first, and no fax numbers."""
    if _FORMATTED_NUMBER_PATTERN.fullmatch(text):
        return [restore_digits(text)]
    if text.count("@") > 1:
        return [word for word in _EMAIL_SEPARATOR_PATTERN.split(text) if "@" in word]
    values = _VALUE_SEPARATOR_PATTERN.split(text)
    if "@" in text:
        return values
    phones = [
        phone for value in values for phone in _split_phones(value) if not is_fax_label(phone)
    ]
    return sorted(phones, key=is_mobile_label, reverse=True) if len(phones) > 1 else phones


def is_fax_label(label: str) -> bool:
    return "fax" in label.lower()


@lru_cache(maxsize=256)
def is_mobile_label(label: str) -> bool:
    return _MOBILE_LABEL_PATTERN.search(label.lower()) is not None


def extract_email(text: str) -> str | None:
    """Accept a bare address, a quoted one, `mailto:` and `Name <address>`."""
    is_exchange_path = text.startswith("/")
    if is_exchange_path:
        return None
    if "'" not in (text[0], text[-1]) and (email := normalize_email(text)):
        return email
    if not _EMAIL_DECORATION_PATTERN.search(text):
        return None
    match = _DECORATED_EMAIL_PATTERN.search(text[:_MAX_EMAIL_TEXT_LENGTH])
    return normalize_email(match[0]) if match else None


def split_extension(text: str) -> tuple[str, str | None]:
    """Return a phone's text without its extension, and the extension's digits."""
    match = _EXTENSION_PATTERN.search(text[:_MAX_PHONE_TEXT_LENGTH])
    if match is None or sum(map(str.isdigit, text[: match.start()])) < _MIN_WHOLE_PHONE_DIGIT_COUNT:
        return text, None
    return text[: match.start()] + text[match.end() :], match[1]


def extract_phone(text: str, region: str) -> str | None:
    number_text = _PHONE_REMARK_PATTERN.sub("", text[:_MAX_PHONE_TEXT_LENGTH])
    if _REPEATED_DIGIT_PATTERN.fullmatch(number_text):
        return None
    phone = normalize_phone_number(number_text, region)
    # Most countries dial 00 for "+", but the file need not come from `region`.
    if phone is None and number_text.startswith("00"):
        return normalize_phone_number(number_text.replace("00", "+", 1), region)
    return phone


def _split_phones(text: str) -> list[str]:
    parts = _AMBIGUOUS_SEPARATOR_PATTERN.split(text)
    is_list = len(parts) > 1 and sum(map(str.isdigit, parts[0])) >= _MIN_WHOLE_PHONE_DIGIT_COUNT
    return parts if is_list else [text]
