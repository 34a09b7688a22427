"""Splits vCard 2.1, 3.0 and 4.0 text into cards and properties. It never raises."""

import binascii
import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from functools import lru_cache

_LINE_PATTERN = re.compile(r"([^\r\n]*)(?:\r{0,2}\n|\r|$)")
# Files that are joined without a line break give "END:VCARDBEGIN:VCARD".
_MARKER_PATTERN = re.compile(
    r"\s*(?:END:VCARD|(?:END:VCARD)?\ufeff?(?P<start>BEGIN:VCARD))[\s\x00\x1a]*", re.IGNORECASE
)
_PROPERTY_PATTERN = re.compile(r'(?:[\w-]+\.)?([\w-]+)(;(?:[^":]|"[^"]*"){0,500})?:')
_PARAMETER_PATTERN = re.compile(r';(?:([\w-]+)=)?((?:[^";]|"[^"]*")*)')
_ENCODED_BYTES_PATTERN = re.compile(r"(?:=[0-9A-Fa-f]{2}|[ -<>-~])+")
_ESCAPE_PATTERN = re.compile(r"\\([\\,;:nN])")
_UNRANKED = 1000
_MAX_VALUE_LENGTH = 5000


@dataclass(frozen=True, slots=True)
class Parameters:
    """`types` holds TYPE values and the bare parameters of vCard 2.1, in lower case."""

    types: frozenset[str]
    values: dict[str, str]
    preference_rank: int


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


def read_cards(text: str, property_names: Collection[str]) -> Iterator[Card]:
    """Yield each card's properties by upper-case name, keeping only `property_names`."""
    card: Card | None = None
    agent_depth = 0
    previous_line = ""
    for line in _unfold_lines(text):
        marker = _MARKER_PATTERN.fullmatch(line)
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
            _add_property(card, line, property_names)
        previous_line = line[:7]
    if card is not None:
        yield card


def _unfold_lines(text: str) -> Iterator[str]:
    parts: list[str] = []
    is_quoted_printable = False
    for match in _LINE_PATTERN.finditer(text):
        line = match[1]
        has_soft_break = is_quoted_printable and parts[-1].rstrip().endswith("=")
        if has_soft_break and not _MARKER_PATTERN.fullmatch(line):
            parts[-1] = parts[-1].rstrip().removesuffix("=")
            parts.append(line.lstrip() if line.lstrip().startswith("=") else line)
        elif line.startswith((" ", "\t")) and parts:
            parts.append(line[1:])
        elif line:
            yield "".join(parts)
            parts = [line]
            is_quoted_printable = "QUOTED-PRINTABLE" in line.partition(":")[0].upper()
    yield "".join(parts)


def _add_property(card: Card, line: str, property_names: Collection[str]) -> None:
    match = _PROPERTY_PATTERN.match(line)
    if match is None or (name := match[1].upper()) not in property_names:
        return
    parameters = _parse_parameters(match[2] or "")
    value = line[match.end() : match.end() + _MAX_VALUE_LENGTH]
    if "quoted-printable" in (parameters.values.get("encoding"), *parameters.types):
        value = _decode_quoted_printable(value, parameters.values.get("charset", "utf-8"))
    group = line[: match.start(1)].lower()
    card.setdefault(name, []).append(Property(group, parameters, value))


@lru_cache(maxsize=256)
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


def _decode_quoted_printable(value: str, charset: str) -> str:
    """Decode the ASCII runs of `value`. Other characters were decoded with the file."""

    def decode_run(match: re.Match[str]) -> str:
        encoded_bytes = binascii.a2b_qp(match[0])
        try:
            return encoded_bytes.decode(charset)
        except (LookupError, ValueError):
            # Outlook omits CHARSET when it writes its default code page.
            return encoded_bytes.decode("windows-1252", errors="replace")

    return _ENCODED_BYTES_PATTERN.sub(decode_run, value)


def _unescape(value: str) -> str:
    if "\\" not in value:
        return value
    return _ESCAPE_PATTERN.sub(lambda match: "\n" if match[1] in "nN" else match[1], value)
