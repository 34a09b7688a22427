"""Reads a JSON document one value at a time.

It uses the json module, because streaming parsers reject unpaired surrogates, which phones send.
"""

import codecs
import json
import re
from collections.abc import Iterable, Iterator
from typing import Any

from warmlist.core.errors import PayloadTooLargeError
from warmlist.core.schemas import build_field_error

_WHITESPACE_PATTERN = re.compile(r"[ \t\r\n]*")
# What a chunk's end can cut off a number, such as "e+" of "1e+5", without making it invalid.
_MAX_NUMBER_SUFFIX_LENGTH = 2
_decoder = json.JSONDecoder()


def count_separators(content: bytes) -> int:
    """Return an upper bound of the values in JSON `content`, without parsing it."""
    return content.count(b",") + content.count(b"[") + content.count(b"{")


class JsonReader:
    def __init__(self, chunks: Iterable[bytes], max_value_length: int | None) -> None:
        self._chunks = codecs.iterdecode(chunks, "utf-8-sig", errors="surrogatepass")
        self._max_value_length = max_value_length
        self._text = ""
        self._index = 0

    def read_keys(self) -> Iterator[str]:
        """Yield each key of the top-level object. The caller must read its value."""
        for _ in self._read_members("{", "}"):
            key, _text = self.read_value()
            if not isinstance(key, str):
                raise _build_syntax_error()
            self._consume(":")
            yield key
        if self.peek_character():
            raise _build_syntax_error()

    def read_items(self) -> Iterator[tuple[Any, str]]:
        """Yield each item of an array, with its JSON text."""
        for _ in self._read_members("[", "]"):
            yield self.read_value()

    def read_value(self) -> tuple[Any, str]:
        """Return the next value and its JSON text."""
        self.peek_character()
        while True:
            try:
                value, end_index = _decoder.raw_decode(self._text, self._index)
            except (ValueError, RecursionError):
                if not self._extend_text():
                    raise _build_syntax_error() from None
                continue
            is_complete = end_index + _MAX_NUMBER_SUFFIX_LENGTH < len(self._text)
            if is_complete or not self._extend_text():
                start_index, self._index = self._index, end_index
                return value, self._text[start_index:end_index]

    def peek_character(self) -> str:
        """Skip whitespace and return the next character, or "" at the end."""
        while (character := self._text[self._index : self._index + 1]) in " \t\r\n":
            if whitespace := character and _WHITESPACE_PATTERN.match(self._text, self._index):
                self._index = whitespace.end()
            elif not self._extend_text():
                break
        return character

    def _read_members(self, opening: str, closing: str) -> Iterator[None]:
        self._consume(opening)
        if self.peek_character() == closing:
            self._consume(closing)
            return
        yield
        while self._consume("," + closing) == ",":
            yield

    def _consume(self, expected_characters: str) -> str:
        character = self.peek_character()
        if not character or character not in expected_characters:
            raise _build_syntax_error()
        self._index += 1
        return character

    def _extend_text(self) -> bool:
        """At least double the unread text, so that a long value is parsed only a few times."""
        unread_length = len(self._text) - self._index
        if self._max_value_length is not None and unread_length > self._max_value_length:
            raise PayloadTooLargeError(
                f"a value must be valid JSON of at most {self._max_value_length} characters"
            )
        parts, added_length = [self._text[self._index :]], 0
        while added_length <= unread_length and (chunk := self._read_chunk()):
            parts.append(chunk)
            added_length += len(chunk)
        if added_length > 0:
            self._text, self._index = "".join(parts), 0
        return added_length > 0

    def _read_chunk(self) -> str:
        try:
            return next(self._chunks, "")
        except UnicodeDecodeError:
            raise _build_syntax_error() from None


def _build_syntax_error() -> Exception:
    return build_field_error("body", "must be a JSON object")
