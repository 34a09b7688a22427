"""Turns the bytes of a vCard file into unfolded, decoded lines. It never raises.

vCard 2.1 gives each line an encoding of its own, so a file cannot be decoded as a whole. Until
its line is decoded, a byte above 127 is held as a surrogate escape.
"""

import binascii
import codecs
import re
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass

from warmlist.imports.parsing.encodings import detect_encoding, get_codec_name

# Files that are joined without a line break give "END:VCARDBEGIN:VCARD".
MARKER_PATTERN = re.compile(
    r"\s*(?:END:VCARD|(?:END:VCARD)?(?:\ufeff|\udcef\udcbb\udcbf)?(?P<start>BEGIN: ?VCARD))"
    r"[\s\x00\x1a]*",
    re.IGNORECASE,
)
# Apple's Address Book writes UTF-16 without a byte order mark; the "B" begins "BEGIN:VCARD".
_UTF16_CODECS_BY_PREFIX = {
    codecs.BOM_UTF16_LE: "utf-16",
    codecs.BOM_UTF16_BE: "utf-16",
    b"B\0": "utf-16-le",
    b"\0B": "utf-16-be",
}
_MEDIA_PATTERN = re.compile(
    rb"\n(?:[\w-]+\.)?(PHOTO|LOGO|SOUND|KEY)[;:].*(?:\n[ \t].*)*+", re.IGNORECASE
)
_INDENTED_CARD_PATTERN = re.compile(rb"BEGIN:VCARD(?=(\n[ \t]+)\w)(?:\1.*)++", re.IGNORECASE)
_ENCODING_PARAMETER_PATTERN = re.compile(rb"CHARSET=|QUOTED-PRINTABLE", re.IGNORECASE)
_CHARSET_PATTERN = re.compile(r';CHARSET="?([\w-]+)', re.IGNORECASE)
_UNDECODED_RUN_PATTERN = re.compile("[\x00-\x7f\udc80-\udcff]+")
_UNDECODED_BYTE_PATTERN = re.compile("[\udc80-\udcff]")
_MAX_SAMPLE_LINE_COUNT = 2000


@dataclass(frozen=True)
class DecodedLines:
    lines: list[str]
    # The encoding of the lines that declare none. None if no line depends on it.
    encoding: str | None
    # The lines that depend on `encoding`, or else all that have non-ASCII text.
    accented_lines: list[str]


def compact_vcard_file(content: bytes) -> bytes:
    """Return `content` with LF line ends, without indents and the data of pictures and sounds."""
    if utf16_codec := _UTF16_CODECS_BY_PREFIX.get(content[:2]):
        content = content.decode(utf16_codec, errors="replace").encode()
    for line_end in (b"\r\r\n", b"\r\n", b"\r"):
        content = content.replace(line_end, b"\n")
    # Indented properties would read as continuations of the BEGIN line.
    content = _INDENTED_CARD_PATTERN.sub(lambda card: card[0].replace(card[1], b"\n"), content)
    return _MEDIA_PATTERN.sub(rb"\n\1:omitted", content)


def decode_vcard_lines(content: bytes, region: str, encoding: str | None = None) -> DecodedLines:
    """Decode a compacted file. `encoding` replaces the detection, not a line's own CHARSET."""
    lines = list(_unfold_lines(_escape_bytes(content)))
    # An editor that saves the file as UTF-8 leaves its CHARSET parameters as they were.
    if _detect_line_encoding(lines, region) == "utf-8":
        lines = [_restore_bytes(line).decode(errors="replace") for line in lines]
    if _ENCODING_PARAMETER_PATTERN.search(content):
        lines = [_apply_declared_encoding(line) for line in lines]
    detected_encoding = _detect_line_encoding(lines, region)
    if detected_encoding is None:
        return DecodedLines(lines, None, [line for line in lines if not line.isascii()])
    encoding = encoding or detected_encoding
    decoded_lines = [_decode_runs(line, encoding) for line in lines]
    changed_lines = [new for old, new in zip(lines, decoded_lines, strict=True) if new != old]
    return DecodedLines(decoded_lines, encoding, changed_lines)


def _unfold_lines(text: str) -> Iterator[str]:
    parts: list[str] = []
    is_quoted_printable = False
    for line in text.split("\n"):
        has_soft_break = is_quoted_printable and parts[-1].rstrip().endswith("=")
        if has_soft_break and not MARKER_PATTERN.fullmatch(line):
            parts[-1] = parts[-1].rstrip().removesuffix("=")
            parts.append(line.lstrip() if line.lstrip().startswith("=") else line)
        elif line.startswith((" ", "\t")) and parts:
            parts.append(line[1:])
        elif line:
            yield "".join(parts)
            parts = [line]
            is_quoted_printable = "=" in line and _is_quoted_printable(line.partition(":")[0])
    yield "".join(parts)


def _is_quoted_printable(line_head: str) -> bool:
    return "QUOTED-PRINTABLE" in line_head.upper()


def _apply_declared_encoding(line: str) -> str:
    head, _, value = line.partition(":")
    if ";" not in head:
        return line
    if _is_quoted_printable(head):
        value = _UNDECODED_RUN_PATTERN.sub(
            lambda run: _escape_bytes(binascii.a2b_qp(_restore_bytes(run[0]))), value
        )
    if charset := _CHARSET_PATTERN.search(head):
        # A line whose CHARSET is wrong counts as one without a CHARSET.
        with suppress(LookupError, ValueError):
            value = _decode_runs(value, charset[1], errors="strict")
    return f"{head}:{value}"


def _detect_line_encoding(lines: Sequence[str], region: str) -> str | None:
    """Return None if no line has an undecoded byte."""
    undecoded_lines = [line for line in lines if _has_undecoded_byte(line)]
    sample = "\n".join(undecoded_lines[:_MAX_SAMPLE_LINE_COUNT])
    return detect_encoding(sample.encode(errors="surrogateescape"), region) if sample else None


def _has_undecoded_byte(text: str) -> bool:
    return not text.isascii() and _UNDECODED_BYTE_PATTERN.search(text) is not None


def _decode_runs(text: str, encoding: str, errors: str = "replace") -> str:
    if not _has_undecoded_byte(text):
        return text
    codec_name = get_codec_name(encoding)
    return _UNDECODED_RUN_PATTERN.sub(
        lambda run: _restore_bytes(run[0]).decode(codec_name, errors), text
    )


def _escape_bytes(content: bytes) -> str:
    return content.decode("ascii", errors="surrogateescape")


def _restore_bytes(text: str) -> bytes:
    return text.encode("ascii", errors="surrogateescape")
