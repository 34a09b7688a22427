"""Turns the bytes of a vCard file into unfolded, decoded lines. It never raises.

vCard 2.1 gives each line an encoding of its own, so a file cannot be decoded as a whole. Until
its line is decoded, a byte above 127 is held as a surrogate escape.
"""

import binascii
import codecs
import io
import re
from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from itertools import filterfalse, islice

from warmlist.imports.parsing.encodings import detect_encoding, get_codec_name
from warmlist.imports.parsing.folded_lines import CHUNK_BYTES, join_chunks, split_into_chunks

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


# A compacted file, cut before line feeds that are no folds. It is iterated several times.
VcardChunks = Iterable[bytes]


@dataclass(frozen=True)
class DecodedLines:
    """Both iterators decode the file as they advance."""

    lines: Iterator[str]
    # The encoding of the lines that declare none. None if no line depends on it.
    encoding: str | None
    # The lines that depend on `encoding`, or else all that have non-ASCII text.
    accented_lines: Iterator[str]


def compact_vcard_file(content: bytes) -> Iterator[bytes]:
    """Yield `content` with LF line ends, without indents and the data of pictures and sounds."""
    if utf16_codec := _UTF16_CODECS_BY_PREFIX.get(content[:2]):
        texts = codecs.iterdecode(_split_bytes(content), utf16_codec, errors="replace")
        content = join_chunks(map(str.encode, texts))
    # Chunks are cut at line feeds, which the files of classic Mac OS lack.
    if content.count(b"\r") > 2 * content.count(b"\n"):
        content = _normalize_line_ends(content)
    # A chunk ends before a line feed, so the carriage returns of its last line are left over.
    chunks = (chunk.rstrip(b"\r") for chunk in split_into_chunks(content))
    return map(_compact_chunk, map(_normalize_line_ends, chunks))


def _split_bytes(content: bytes) -> Iterator[bytes]:
    return iter(partial(io.BytesIO(content).read, CHUNK_BYTES), b"")


def _normalize_line_ends(content: bytes) -> bytes:
    return content.replace(b"\r\r\n", b"\n").replace(b"\r\n", b"\n").replace(b"\r", b"\n")


def _compact_chunk(content: bytes) -> bytes:
    # Indented properties would read as continuations of the BEGIN line.
    content = _INDENTED_CARD_PATTERN.sub(lambda card: card[0].replace(card[1], b"\n"), content)
    return _MEDIA_PATTERN.sub(rb"\n\1:omitted", content)


def decode_vcard_lines(
    chunks: VcardChunks, region: str, encoding: str | None = None
) -> DecodedLines:
    """Decode a compacted file. `encoding` replaces the detection, not a line's own CHARSET."""
    # An editor that saves the file as UTF-8 leaves its CHARSET parameters as they were.
    is_utf8 = (
        _is_valid_utf8(chunks) or _detect_line_encoding(_unfold_lines(chunks), region) == "utf-8"
    )
    has_parameters = any(map(_ENCODING_PARAMETER_PATTERN.search, chunks))

    def read_lines() -> Iterator[str]:
        lines = _unfold_lines(chunks)
        if is_utf8:
            lines = (_restore_bytes(line).decode(errors="replace") for line in lines)
        return map(_apply_declared_encoding, lines) if has_parameters else lines

    is_decoded = is_utf8 and not has_parameters
    detected_encoding = None if is_decoded else _detect_line_encoding(read_lines(), region)
    if detected_encoding is None:
        return DecodedLines(read_lines(), None, filterfalse(str.isascii, read_lines()))
    encoding = encoding or detected_encoding
    decode_line = partial(_decode_runs, encoding=encoding)
    undecoded_lines = filter(_has_undecoded_byte, read_lines())
    return DecodedLines(map(decode_line, read_lines()), encoding, map(decode_line, undecoded_lines))


def _is_valid_utf8(chunks: VcardChunks) -> bool:
    """False also for a UTF-8 file with a line that is folded inside a character."""
    try:
        for chunk in chunks:
            chunk.decode()
    except UnicodeDecodeError:
        return False
    return True


def _split_lines(chunks: VcardChunks) -> Iterator[str]:
    for chunk in chunks:
        yield from _escape_bytes(chunk).removeprefix("\n").split("\n")


def _unfold_lines(chunks: VcardChunks) -> Iterator[str]:
    parts: list[str] = []
    is_quoted_printable = False
    for line in _split_lines(chunks):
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


def _detect_line_encoding(lines: Iterable[str], region: str) -> str | None:
    """Return None if no line has an undecoded byte."""
    sample = "\n".join(islice(filter(_has_undecoded_byte, lines), _MAX_SAMPLE_LINE_COUNT))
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
