"""Builds the name that a contact is listed under from the parts that a source gives."""

import re
from dataclasses import dataclass

from warmlist.contacts.names import is_placeholder_name

SALUTATIONS = frozenset(
    {"mr", "mrs", "ms", "miss", "mx", "dr", "prof", "rev", "sir", "dame"}
    | {"herr", "frau", "m", "mme", "mlle", "sr", "sra", "dhr", "mevr", "mw", "sig", "dott", "ing"}
)

# Han, Hangul and hiragana. Katakana is excluded: it spells foreign names, in their own order.
_FAMILY_FIRST_SCRIPT_PATTERN = re.compile(
    "[\u3005\u3040-\u309f\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\U00020000-\U0003134f]+"
)


@dataclass(slots=True)
class NameParts:
    """The components of a vCard's N property, in its order."""

    family: str = ""
    given: str = ""
    middle: str = ""
    prefix: str = ""
    suffix: str = ""


def join_name_parts(parts: NameParts) -> str:
    """Omit the prefix, so that the name sorts by given name. The suffix tells relatives apart."""
    if _FAMILY_FIRST_SCRIPT_PATTERN.fullmatch(name := parts.family + parts.middle + parts.given):
        return name
    name = " ".join(filter(None, (parts.given, parts.middle, parts.family)))
    return f"{name} {parts.suffix}".strip() if name else ""


def choose_name(display_name: str, parts: NameParts) -> str:
    """Prefer `display_name`, without its prefix and unless it reads "Lee, Ann" or is an email."""
    joined_name = join_name_parts(parts)
    if not display_name or is_placeholder_name(display_name):
        return joined_name or display_name
    if not (parts.given and parts.family):
        return display_name
    if display_name.startswith(f"{parts.family}, {parts.given}"):
        return joined_name
    # An exporter set to English writes a Japanese name given name first.
    if display_name == f"{parts.given} {parts.family}" and not (parts.middle or parts.suffix):
        return joined_name
    return display_name.removeprefix(f"{parts.prefix} ")
