"""Turns vCard text into import rows."""

import re
from datetime import date

from warmlist.imports.parsing import dates
from warmlist.imports.parsing.emails_and_phones import split_values
from warmlist.imports.parsing.normalize_rows import RowCollector
from warmlist.imports.parsing.schedule import parse_cadence_days, parse_tier
from warmlist.imports.parsing.vcard_properties import Card, read_cards
from warmlist.imports.rows import ImportTouch, IssueCode, ParsedImport, RawContact

_CARD_START_PATTERN = re.compile("BEGIN:VCARD", re.IGNORECASE)
_PROPERTY_NAMES = frozenset(
    {
        *("FN", "N", "NICKNAME", "EMAIL", "TEL", "ORG", "TITLE", "URL", "BDAY", "UID", "KIND"),
        *("CATEGORIES", "SOCIALPROFILE", "X-SOCIALPROFILE", "X-ABLABEL"),
        *("X-ADDRESSBOOKSERVER-KIND", "X-WARMLIST-TIER", "X-WARMLIST-CADENCE-DAYS"),
        *("X-WARMLIST-CONNECTED-ON", "X-WARMLIST-LAST-CONTACTED", "X-WARMLIST-PROFILE-URL"),
    }
)


def count_cards(text: str) -> int:
    return len(_CARD_START_PATTERN.findall(text))


def parse_vcard_text(text: str, phone_region: str, today: date) -> ParsedImport:
    """Parse every card of `text`. Issues carry the card's position as their row number."""
    collector = RowCollector(phone_region)
    for collector.row_number, card in enumerate(read_cards(text, _PROPERTY_NAMES), start=1):
        kind = _get_text(card, "KIND") or _get_text(card, "X-ADDRESSBOOKSERVER-KIND")
        if kind.lower() == "group":
            collector.add_issue(IssueCode.GROUP_CARD, _get_text(card, "FN"))
        else:
            collector.add_contact(_read_contact(card, collector, today))
    return collector.parsed_import


def _read_contact(card: Card, collector: RowCollector, today: date) -> RawContact:
    last_contacted, connected_on = (
        collector.read_date(dates.parse_past_date, _get_text(card, name), None, today)
        for name in ("X-WARMLIST-LAST-CONTACTED", "X-WARMLIST-CONNECTED-ON")
    )
    return RawContact(
        name=_get_text(card, "FN") or _join_name_components(card) or _get_text(card, "NICKNAME"),
        emails=_get_ranked_texts(card, "EMAIL"),
        phones=[text.removeprefix("tel:") for text in _get_ranked_texts(card, "TEL")],
        company=next(iter(_get_components(card, "ORG")), ""),
        title=_get_text(card, "TITLE"),
        profile_url=_get_text(card, "X-WARMLIST-PROFILE-URL"),
        website_urls=[
            url.text
            for name in ("URL", "SOCIALPROFILE", "X-SOCIALPROFILE")
            for url in card.get(name, ())
        ],
        birthday=collector.read_date(dates.parse_birthday, _get_birthday_text(card), None, today),
        connected_on=connected_on,
        external_id=_get_text(card, "UID"),
        tags=[tag for entry in card.get("CATEGORIES", ()) for tag in entry.split_components(",")],
        tier=parse_tier(_get_text(card, "X-WARMLIST-TIER")),
        cadence_days=parse_cadence_days(_get_text(card, "X-WARMLIST-CADENCE-DAYS")),
        touches=[ImportTouch(last_contacted)] if last_contacted else (),
    )


def _get_text(card: Card, name: str) -> str:
    for entry in card.get(name, ()):
        if text := entry.text.strip():
            return text
    return ""


def _get_components(card: Card, name: str) -> list[str]:
    for entry in card.get(name, ()):
        if any(components := entry.split_components(";")):
            return components
    return []


def _join_name_components(card: Card) -> str:
    family_name, given_name, middle_name = [*_get_components(card, "N"), "", "", ""][:3]
    return f"{given_name} {middle_name} {family_name}".strip()


def _get_ranked_texts(card: Card, name: str) -> list[str]:
    """Return the values of `name` by preference, without fax numbers."""
    fax_groups = {
        label.group for label in card.get("X-ABLABEL", ()) if "fax" in label.text.lower()
    } - {""}
    entries = [
        entry
        for entry in card.get(name, ())
        if "fax" not in entry.parameters.types and entry.group not in fax_groups
    ]
    entries.sort(key=lambda entry: entry.parameters.preference_rank)
    return [value for entry in entries for value in split_values(entry.text)]


def _get_birthday_text(card: Card) -> str:
    text = _get_text(card, "BDAY")
    omitted_year = text and card["BDAY"][0].parameters.values.get("x-apple-omit-year")
    if omitted_year and text.startswith(omitted_year):
        return "--" + text.removeprefix(omitted_year).lstrip("-")
    return text
