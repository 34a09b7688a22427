"""Turns vCard 2.1, 3.0 and 4.0 files into import rows."""

import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from functools import partial

from warmlist.core.text import clean_text
from warmlist.imports.errors import ImportInputError, require_row_count_within_limit
from warmlist.imports.parsing import dates
from warmlist.imports.parsing.emails_and_phones import is_fax_label, is_mobile_label, split_values
from warmlist.imports.parsing.locations import Address, choose_location
from warmlist.imports.parsing.names import NameParts, choose_name
from warmlist.imports.parsing.normalize_rows import RowCollector, normalize_tags
from warmlist.imports.parsing.schedule import parse_cadence_days, parse_is_archived, parse_tier
from warmlist.imports.parsing.stages import is_customer_stage
from warmlist.imports.parsing.vcard_lines import VcardChunks, decode_vcard_lines
from warmlist.imports.parsing.vcard_properties import Card, Property, read_cards
from warmlist.imports.row_list import ParsedImport
from warmlist.imports.rows import (
    MAX_IMPORT_ROW_COUNT,
    ImportRow,
    ImportTouch,
    IssueCode,
    RawContact,
)

# A group card has a line for each member.
MAX_CARD_LINE_COUNT = 100_000

_CARD_START_PATTERN = re.compile(rb"BEGIN: ?VCARD", re.IGNORECASE)
_MEMBER_SCHEME_PATTERN = re.compile("^(?:urn:uuid|mailto):")
_ANDROID_NICKNAME_TYPE = "vnd.android.cursor.item/nickname"
_URL_PROPERTY_NAMES = ("URL", "SOCIALPROFILE", "X-SOCIALPROFILE")
_READ_PROPERTY_NAMES = frozenset(
    {
        *("FN", "N", "NICKNAME", "X-NICKNAME", "EMAIL", "TEL", "ORG", "TITLE", "BDAY", "UID"),
        *("ADR", "LABEL", "NOTE", "CATEGORIES", "KIND", "X-ADDRESSBOOKSERVER-KIND", "X-ABLABEL"),
        *("X-ANDROID-CUSTOM", *_URL_PROPERTY_NAMES),
    }
)
_OWN_PROPERTY_PREFIX = "X-WARMLIST-"
# The user's words for the left-out properties whose names do not explain them.
_PROPERTY_LABELS = {
    "IMPP": "Messaging address",
    "X-MAIDENNAME": "Maiden name",
    "X-MS-IMADDRESS": "Messaging address",
    "X-MS-TEL": "Assistant or callback number",
    "GEO": "Map position",
    "TZ": "Time zone",
    "LANG": "Language",
    "RELATED": "Related people",
    "X-ABRELATEDNAMES": "Related people",
    "X-ABDATE": "Other dates",
}


def count_cards(chunks: VcardChunks) -> int:
    """Raise `ImportInputError` if the file has no card, too many, or one with too many lines."""
    card_count = card_line_count = 0
    for chunk in chunks:
        card_end, *cards = _CARD_START_PATTERN.split(chunk, maxsplit=MAX_IMPORT_ROW_COUNT + 1)
        card_count += len(cards)
        require_row_count_within_limit(card_count)
        line_counts = [card_line_count + card_end.count(b"\n")]
        line_counts += [card.count(b"\n") for card in cards]
        if max(line_counts) > MAX_CARD_LINE_COUNT:
            message = f"a card must have at most {MAX_CARD_LINE_COUNT} lines"
            raise ImportInputError("not_vcard", message, MAX_CARD_LINE_COUNT)
        card_line_count = line_counts[-1]
    if card_count == 0:
        code = "not_vcard" if any(map(bytes.strip, chunks)) else "empty_file"
        raise ImportInputError(code, "file has no BEGIN:VCARD line")
    return card_count


def parse_vcard_file(
    chunks: VcardChunks,
    phone_region: str,
    today: date,
    encoding: str | None = None,
    ignored_properties: Sequence[str] = (),
) -> ParsedImport:
    """An issue's row number is its card's position."""
    collector = RowCollector(phone_region)
    group_names_by_member: defaultdict[str, list[str]] = defaultdict(list)
    cards = read_cards(decode_vcard_lines(chunks, phone_region, encoding).lines)
    for card_number, card in enumerate(cards, start=1):
        collector.start_row(card_number)
        for name in ignored_properties:
            card.pop(name, None)
        if _get_text(card, "KIND", "X-ADDRESSBOOKSERVER-KIND").lower() == "group":
            group_name = _read_name(card)
            collector.add_issue(IssueCode.GROUP_CARD, group_name)
            for member in _get_properties(card, "MEMBER", "X-ADDRESSBOOKSERVER-MEMBER"):
                group_names_by_member[_build_member_key(member.text)].append(group_name)
        else:
            collector.add_contact(_read_contact(card, collector, today))
            _report_unused_properties(card, collector)
    if group_names_by_member:
        collector.parsed_import.rows.update_rows(partial(_add_group_tags, group_names_by_member))
    return collector.parsed_import


def _read_contact(card: Card, collector: RowCollector, today: date) -> RawContact:
    last_contacted, connected_on = (
        collector.read_date(dates.parse_past_date, _get_text(card, name), None, today)
        for name in ("X-WARMLIST-LAST-CONTACTED", "X-WARMLIST-CONNECTED-ON")
    )
    is_own_export = "X-WARMLIST-TIER" in card
    company, *departments = _get_components(card, "ORG") or [""]
    if any(departments):
        collector.add_unused_property("Department")
    return RawContact(
        name=_get_text(card, "FN") if is_own_export else _read_name(card),
        nickname=_read_nickname(card, collector),
        emails=_read_ranked_values(card, "EMAIL", collector),
        phones=[text.removeprefix("tel:") for text in _read_ranked_values(card, "TEL", collector)],
        company=company,
        title=_get_text(card, "TITLE"),
        location=_read_location(card, collector) if "ADR" in card or "LABEL" in card else "",
        about="\n\n".join(note.text for note in card.get("NOTE", ())),
        profile_url=_get_text(card, "X-WARMLIST-PROFILE-URL"),
        website_urls=[url.text for url in _get_properties(card, *_URL_PROPERTY_NAMES)],
        birthday=collector.read_date(dates.parse_birthday, _get_birthday_text(card), None, today),
        connected_on=connected_on,
        external_id=_get_text(card, "UID"),
        source_values=(entry.escaped_value for entries in card.values() for entry in entries),
        is_own_export=is_own_export,
        tags=[tag for entry in card.get("CATEGORIES", ()) for tag in entry.split_components(",")],
        tier=parse_tier(_get_text(card, "X-WARMLIST-TIER")),
        cadence_days=parse_cadence_days(_get_text(card, "X-WARMLIST-CADENCE-DAYS")),
        is_archived=parse_is_archived(_get_text(card, "X-WARMLIST-ARCHIVED")),
        is_customer=is_customer_stage(_get_text(card, "X-WARMLIST-STAGE")) or None,
        touches=[ImportTouch(last_contacted)] if last_contacted else (),
    )


def _get_properties(card: Card, *names: str) -> list[Property]:
    return [entry for name in names for entry in card.get(name, ())]


def _get_text(card: Card, *names: str) -> str:
    for name in names:
        if name in card:
            return card[name][0].text.strip()
    return ""


def _get_components(card: Card, name: str) -> list[str]:
    return card[name][0].split_components(";") if name in card else []


def _read_name(card: Card) -> str:
    parts = NameParts(*map(clean_text, _get_components(card, "N")[:5]))
    return choose_name(clean_text(_get_text(card, "FN")), parts)


def _read_nickname(card: Card, collector: RowCollector) -> str:
    nicknames = [entry.text for entry in _get_properties(card, "NICKNAME", "X-NICKNAME")]
    for entry in card.get("X-ANDROID-CUSTOM", ()):
        item_type, *values = entry.split_components(";")
        if item_type == _ANDROID_NICKNAME_TYPE:
            nicknames += values[:1]
        else:
            collector.add_unused_property(_format_label(item_type.rpartition("/")[2]))
    return ", ".join(dict.fromkeys(nicknames))


def _read_location(card: Card, collector: RowCollector) -> str:
    addresses = []
    for entry in sorted(card.get("ADR", ()), key=lambda entry: entry.parameters.preference_rank):
        components = [*entry.split_components(";"), *[""] * 6][:7]
        _, extended_address, street, city, region, _, country = components
        # Gmail puts an undivided address in the extended component.
        street = street or extended_address
        addresses.append(Address(city, region, country, street))
        if street and city:
            collector.add_unused_property("Street address")
    if len(addresses) > 1:
        collector.add_unused_property("Second address")
    addresses += [Address(free_text=label.text) for label in card.get("LABEL", ())]
    return choose_location(addresses)


def _read_ranked_values(card: Card, name: str, collector: RowCollector) -> list[str]:
    """Return the values of `name`: preferred ones, then mobile ones, and no fax numbers."""
    group_labels = {label.group: label.text for label in card.get("X-ABLABEL", ()) if label.group}
    ranked_entries = []
    for entry in card.get(name, ()):
        label = " ".join([*entry.parameters.types, group_labels.get(entry.group, "")])
        if is_fax_label(label):
            collector.add_unused_property("Fax")
        else:
            rank = (entry.parameters.preference_rank, not is_mobile_label(label))
            ranked_entries.append((rank, entry))
    ranked_entries.sort(key=lambda ranked_entry: ranked_entry[0])
    return [value for _, entry in ranked_entries for value in split_values(entry.text)]


def _get_birthday_text(card: Card) -> str:
    text = _get_text(card, "BDAY")
    omitted_year = text and card["BDAY"][0].parameters.values.get("x-apple-omit-year")
    if omitted_year and text.startswith(omitted_year):
        return "--" + text.removeprefix(omitted_year).lstrip("-")
    return text


def _report_unused_properties(card: Card, collector: RowCollector) -> None:
    for name in card:
        if name not in _READ_PROPERTY_NAMES and not name.startswith(_OWN_PROPERTY_PREFIX):
            collector.add_unused_property(_PROPERTY_LABELS.get(name) or _format_label(name))
    for name, label in (("ORG", "Second company"), ("TITLE", "Second title")):
        if len(card.get(name, ())) > 1:
            collector.add_unused_property(label)


def _format_label(property_name: str) -> str:
    return re.sub("[-_]", " ", re.sub("^X-(?:MS-)?", "", property_name)).capitalize()


def _build_member_key(uri: str) -> str:
    return _MEMBER_SCHEME_PATTERN.sub("", uri.strip().lower())


def _add_group_tags(group_names_by_member: dict[str, list[str]], row: ImportRow) -> None:
    for key in (_build_member_key(row.external_id), *row.emails):
        if group_names := group_names_by_member.get(key):
            row.tags = normalize_tags([*row.tags, *group_names])
