from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date
from re import Pattern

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


@dataclass(frozen=True)
class DateMention:
    """A date expression. The span from `start` to `end` includes its preposition."""

    start: int
    end: int
    value: date
    preposition: str
    is_vague: bool
    is_modifier: bool
    has_future_marker: bool
