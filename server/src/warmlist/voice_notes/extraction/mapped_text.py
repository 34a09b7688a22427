"""Text that remembers, through any rewriting, which part of the note each character came from.

After "tmrw" is replaced with "tomorrow", each of the eight characters has the span of "tmrw".
"""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from re import Match, Pattern
from typing import Self

from warmlist.voice_notes.extraction.protocol import Span

# A template for `Match.expand`, or a function of the match.
Replacement = str | Callable[[Match[str]], str]


@dataclass(frozen=True)
class MappedText:
    text: str
    source_spans: list[Span]

    @classmethod
    def from_source(cls, text: str) -> Self:
        return cls(text, [Span(index, index + 1) for index in range(len(text))])

    def get_source_span(self, start: int, end: int) -> Span:
        return Span(self.source_spans[start].start, self.source_spans[end - 1].end)

    def replace_matches(self, pattern: Pattern[str], replacement: Replacement) -> Self:
        return self.replace_ranges(
            (
                *match.span(),
                replacement(match) if callable(replacement) else match.expand(replacement),
            )
            for match in pattern.finditer(self.text)
        )

    def replace_ranges(self, edits: Iterable[tuple[int, int, str]]) -> Self:
        """Apply each `(start, end, text)`. The ranges are in text order, and none is empty."""
        parts: list[str] = []
        spans: list[Span] = []
        offset = 0
        for start, end, text in edits:
            parts += [self.text[offset:start], text]
            spans += self.source_spans[offset:start]
            spans += [self.get_source_span(start, end)] * len(text)
            offset = end
        return type(self)("".join(parts) + self.text[offset:], spans + self.source_spans[offset:])
