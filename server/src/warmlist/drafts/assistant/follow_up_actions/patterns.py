"""Pattern fragments and constructors that the matchers share."""

import re
from collections.abc import Set

from warmlist.drafts.assistant.content_items import ContentItem, capitalize_first
from warmlist.drafts.assistant.noun_phrases import NounPhrase, parse_noun_phrase

THEM = r"(?:her|him|them)"
THEIR = r"(?:her|his|their)"
TO_DISCUSS = r"to (?:discuss|talk (?:about|through)|go over|go through|review)"
ABOUT = rf"(?:about|on|re:?|regarding|with|{TO_DISCUSS})"


def compile_action(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.I)


def parse_object(match: re.Match[str] | None, heads: Set[str]) -> NounPhrase | None:
    """Parse the `object` group of `match`, if there is one."""
    return parse_noun_phrase(match["object"] or "", heads) if match else None


def create_item(phrase_key: str, name: str, **slots: str) -> ContentItem:
    return ContentItem(
        (phrase_key,), f"{capitalize_first(name)} follow-up", {**slots, "name": name}
    )
