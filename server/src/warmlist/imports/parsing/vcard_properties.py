"""Splits the decoded lines of a vCard file into cards and properties. It never raises."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import lru_cache

from warmlist.imports.parsing.vcard_lines import MARKER_PATTERN

_PROPERTY_PATTERN = re.compile(r'[\w-]++(?:\.[\w-]+)?(?:;(?:[^":]++|"[^"]*")*+)?:')
# "Call: Tuesday" and "https://…" fit the syntax of a property too.
_PROSE_PATTERN = re.compile(r"[A-Z][a-z]+:(?: |$)|https?://")
_PARAMETER_PATTERN = re.compile(r';(?:([\w-]+)=)?((?:[^";]|"[^"]*")*)')
_LABEL_PARAMETER_PATTERN = re.compile(r';LABEL="([^"]*)"', re.IGNORECASE)
_ESCAPE_PATTERN = re.compile(r'\\([\\,;:"nN])')
_UNRANKED = 1000
_MAX_HEAD_LENGTH = 1000
_MAX_VALUE_LENGTH = 25_000
# These describe the card or its display, not the person.
_METADATA_NAME_PATTERN = re.compile(
    "VERSION|PRODID|REV|CREATED|PROFILE|SOURCE|NAME|CLASS|MAILER|SORT-STRING|CLIENTPIDMAP|"
    "X-(?:AB(?:UID|ADR|SHOWAS)|MS-OL-.*|MS-CARDPICTURE|IMAGE(?:TYPE|HASH)|SHARED-PHOTO.*|"
    "APPLE-SUB.*|ADDRESSING-GRAMMAR|MOZILLA-HTML|EVOLUTION-FILE-AS|IRMC-LUID|CLASS)"
)


@dataclass(frozen=True, slots=True)
class Parameters:
    """`types` holds TYPE values and the bare parameters of vCard 2.1, in lower case."""

    types: frozenset[str]
    values: dict[str, str]
    preference_rank: int


@dataclass(frozen=True, slots=True)
class _PropertyHead:
    group: str
    name: str
    parameters: Parameters
    # vCard 4.0 gives an undivided address as a parameter of ADR, where 3.0 has a property.
    address_label: str


@dataclass(slots=True)
class Property:
    group: str
    parameters: Parameters
    escaped_value: str

    @property
    def text(self) -> str:
        return _unescape(self.escaped_value)

    def split_components(self, separator: str) -> list[str]:
        if "\\" not in self.escaped_value:
            return self.escaped_value.split(separator)
        pattern = rf"{separator}((?:\\.?|[^\\{separator}])*)"
        return [_unescape(part) for part in re.findall(pattern, separator + self.escaped_value)]


Card = dict[str, list[Property]]


def read_cards(lines: Iterable[str]) -> Iterator[Card]:
    """Yield each card's properties by upper-case name, without empty ones and metadata."""
    card: Card | None = None
    agent_depth = 0
    previous_line = ""
    for line in _join_note_lines(lines):
        marker = MARKER_PATTERN.fullmatch(line)
        is_start = marker is not None and marker["start"] is not None
        if is_start and previous_line.upper() == "AGENT:":
            agent_depth += 1
        elif marker and not is_start and agent_depth:
            agent_depth -= 1
        elif marker:
            if card is not None:
                yield card
            card, agent_depth = ({} if is_start else None), 0
        elif card is not None and not agent_depth:
            _add_property(card, line)
        previous_line = line[:7]
    if card is not None:
        yield card


def _join_note_lines(lines: Iterable[str]) -> Iterator[str]:
    """Join the lines of a note whose exporter left its line breaks unescaped."""
    note_lines: list[str] = []
    for line in lines:
        if note_lines:
            is_property = _PROPERTY_PATTERN.match(line) and not _PROSE_PATTERN.match(line)
            if not (is_property or MARKER_PATTERN.fullmatch(line)):
                note_lines.append(line)
                continue
            yield "\n".join(note_lines)
            note_lines = []
        if line.startswith(("NOTE:", "NOTE;", "note:", "note;")):
            note_lines = [line]
        else:
            yield line
    if note_lines:
        yield "\n".join(note_lines)


def _add_property(card: Card, line: str) -> None:
    match = _PROPERTY_PATTERN.match(line, endpos=_MAX_HEAD_LENGTH)
    head = _parse_head(match[0]) if match else None
    if match is None or head is None:
        return
    if head.address_label:
        _add_property(card, f"LABEL:{head.address_label}")
    value = line[match.end() : match.end() + _MAX_VALUE_LENGTH]
    if value.strip("; \t\r\n"):
        card.setdefault(head.name, []).append(Property(head.group, head.parameters, value))


@lru_cache(maxsize=1024)
def _parse_head(text: str) -> _PropertyHead | None:
    """Parse a line up to its value. Return None for metadata."""
    grouped_name, separator, parameter_text = text.removesuffix(":").partition(";")
    group, _, name = grouped_name.upper().rpartition(".")
    if _METADATA_NAME_PATTERN.fullmatch(name):
        return None
    label = _LABEL_PARAMETER_PATTERN.search(text) if name == "ADR" else None
    address_label = label[1].replace("^n", "\n") if label else ""
    return _PropertyHead(group, name, _parse_parameters(separator + parameter_text), address_label)


def _parse_parameters(text: str) -> Parameters:
    types: set[str] = set()
    values: dict[str, str] = {}
    for name, quoted_value in _PARAMETER_PATTERN.findall(text.lower()):
        value = quoted_value.replace('"', "").strip()
        if name in ("", "type"):
            types.update(value.split(","))
        else:
            values[name] = value
    rank_text = values.get("pref", "1" if "pref" in types else "")
    rank = int(rank_text) if re.fullmatch(r"[0-9]{1,3}", rank_text) else _UNRANKED
    return Parameters(frozenset(types), values, rank)


def _unescape(value: str) -> str:
    if "\\" not in value:
        return value
    return _ESCAPE_PATTERN.sub(lambda match: "\n" if match[1] in "nN" else match[1], value)
