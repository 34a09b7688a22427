"""A rule for a date expression, and the mention that a match such as "by Friday" becomes."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date
from re import Pattern

from warmlist.voice_notes.patterns import compile_phrase

# The named groups of a rule's pattern, in lower case. A group that did not match is empty.
Groups = Mapping[str, str]
# Takes the groups and the day of the recording. None means that no such date exists.
Resolver = Callable[[Groups, date], date | None]

# A named day or month this close behind the recording refers to the past, not to next year.
RECENT_PAST_DAYS = 14


@dataclass(frozen=True)
class DateRule:
    # A phrase that `pattern` matches, which a test checks.
    example: str
    pattern: Pattern[str]
    resolve: Resolver
    # Too imprecise to be an event's date ("this summer"), but usable as a due date.
    is_vague: bool = False


def build_day_rule(
    example: str, pattern: str, resolve: Resolver, *, is_vague: bool = False
) -> DateRule:
    return DateRule(example, compile_phrase(pattern), resolve, is_vague)


@dataclass(frozen=True)
class DateMention:
    """A date expression. The span from `start` to `end` includes its preposition."""

    start: int
    end: int
    value: date
    preposition: str
    is_vague: bool
    # The date qualifies a noun: "the Friday meeting".
    is_modifier: bool
    # A word such as "next" or "tomorrow" rules out the past.
    has_future_marker: bool
