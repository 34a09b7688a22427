"""Suggests a field for each column, from its header and its first values."""

import re
from collections.abc import Sequence

from warmlist.core.text import fold_text
from warmlist.imports.parsing.columns import (
    WHOLE_ADDRESS_PATTERN,
    ColumnMapping,
    ContactField,
    build_header_key,
    map_headers,
)
from warmlist.imports.parsing.names import SALUTATIONS
from warmlist.imports.parsing.stages import is_answer, is_sales_stage

SALESFORCE_ID_PATTERN = re.compile(r"00[3Q][0-9A-Za-z]{12}(?:[0-9A-Za-z]{3})?")

_TITLE_KEYS = ("title", "titre", "titel", "titolo")
# A folded day of the month, which a spreadsheet may have written as "9.0".
_DAY_PATTERN = re.compile(r"\d{0,2}(?: 0+)?")
_CUSTOMER_KEY_PATTERN = re.compile("(?:is)?(?:customer|client)")
_GENERIC_STAGE_PATTERN = re.compile(
    "(?:person|contact|lead|client|customer|account|relationship)?(?:status|type|typ)|relationship"
)
# Yahoo's export, and many a spreadsheet, leave out the word "phone".
_PHONE_LABEL_KEYS = ("home", "work", "office", "business", "direct", "number")
_LINK_KEYS = ("link", "social", "socialmedia", "socialprofile")
_PHONE_VALUE_PATTERN = re.compile(r"'?\+?(?:[ ().-]{0,3}\d){10,15}$")
_PROFILE_VALUE_PATTERN = re.compile(r"linkedin\.com/in/", re.IGNORECASE)


def suggest_column_mapping(
    headers: Sequence[str], sample_rows: Sequence[Sequence[str]]
) -> ColumnMapping:
    """Return the header mapping, corrected where `sample_rows` show another meaning."""
    keys = [build_header_key(header) for header in headers]
    columns = [
        [row[index].strip() if index < len(row) else "" for row in sample_rows]
        for index in range(len(headers))
    ]
    mapping = map_headers(list(map(_correct_header_key, keys, columns)))
    indexes = {field: index for index, field in mapping.items()}
    samples = {field: list(map(fold_text, columns[index])) for field, index in indexes.items()}
    if name_part := _find_name_column_part(samples):
        mapping[indexes[ContactField.NAME]] = name_part
    if _is_birthday_only_a_day(samples):
        mapping[indexes[ContactField.BIRTHDAY]] = ContactField.BIRTH_DAY
    for index, (key, values) in enumerate(zip(keys, columns, strict=True)):
        if index not in mapping and (field := _classify_by_values(key, values, samples)):
            mapping[index] = field
    return dict(sorted(mapping.items()))


def _correct_header_key(key: str, values: Sequence[str]) -> str:
    """Return the key that the column would have if its header had only one meaning."""
    if key in _TITLE_KEYS:
        words = set(fold_text(" ".join(values)).split())
        return "title" if words - SALUTATIONS or (key == "title" and not words) else ""
    if _CUSTOMER_KEY_PATTERN.fullmatch(key) and any(values):
        return "stage" if all(map(is_answer, filter(None, values))) else key
    return key


def _classify_by_values(
    key: str, values: Sequence[str], samples: dict[ContactField, list[str]]
) -> ContactField | None:
    """Classify a column that no header key names. `samples` holds the fields that are mapped."""
    # Any other bare "ID" is left out: two unrelated spreadsheets both count from 1.
    if key == "id" and ContactField.EXTERNAL_ID not in samples:
        is_salesforce_id = any(map(SALESFORCE_ID_PATTERN.fullmatch, values))
        return ContactField.EXTERNAL_ID if is_salesforce_id else None
    if _GENERIC_STAGE_PATTERN.fullmatch(key):
        return ContactField.STAGE if any(map(is_sales_stage, values)) else None
    # Beside a city column, "Address" holds the street.
    if WHOLE_ADDRESS_PATTERN.fullmatch(key) and ContactField.CITY not in samples:
        return ContactField.LOCATION
    # Accounting tools list a "Customer" beside the person to speak to there.
    if _CUSTOMER_KEY_PATTERN.fullmatch(key) and ContactField.COMPANY not in samples:
        names = set(samples.get(ContactField.NAME, ())) - {""}
        return ContactField.COMPANY if names.isdisjoint(map(fold_text, values)) else None
    if key in _PHONE_LABEL_KEYS and _matches_most_values(_PHONE_VALUE_PATTERN, values):
        return ContactField.PHONE
    if key in _LINK_KEYS and any(map(_PROFILE_VALUE_PATTERN.search, values)):
        return ContactField.WEBSITE
    return None


def _matches_most_values(pattern: re.Pattern[str], values: Sequence[str]) -> bool:
    filled_values = list(filter(None, values))
    return 2 * sum(1 for value in filled_values if pattern.match(value)) > len(filled_values)


def _is_birthday_only_a_day(samples: dict[ContactField, list[str]]) -> bool:
    """Detect Thunderbird's "Birth Day", which has the key of "Birthday"."""
    return (
        samples.keys() >= {ContactField.BIRTHDAY, ContactField.BIRTH_MONTH}
        and ContactField.BIRTH_DAY not in samples
        and all(map(_DAY_PATTERN.fullmatch, samples[ContactField.BIRTHDAY]))
    )


def _find_name_column_part(samples: dict[ContactField, list[str]]) -> ContactField | None:
    """Detect a "Name" column that holds half of the name, as beside "Vorname" or "Apellidos"."""
    name_parts = {ContactField.FIRST_NAME, ContactField.LAST_NAME}
    present_parts = name_parts & samples.keys()
    if ContactField.NAME not in samples or len(present_parts) != 1:
        return None
    pairs = zip(samples[ContactField.NAME], samples[next(iter(present_parts))], strict=True)
    if any(part and part in name.split() for name, part in pairs):
        return None
    return (name_parts - present_parts).pop()
