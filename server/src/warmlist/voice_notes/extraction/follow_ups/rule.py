"""A rule is an example clause, a pattern for the whole clause, and a function from `instructions`.

The rule for "I owe her the deck" gives "send her the deck". A test checks that no earlier rule
takes a rule's example.
"""

from collections.abc import Callable
from dataclasses import dataclass
from re import Match, Pattern

from warmlist.voice_notes.patterns import compile_pattern

# None means that the match is not a commitment after all.
Describer = Callable[[Match[str]], str | None]


@dataclass(frozen=True)
class FollowUpRule:
    example: str
    pattern: Pattern[str]
    describe: Describer


def build_rule(example: str, pattern: str, describe: Describer) -> FollowUpRule:
    return FollowUpRule(example, compile_pattern(pattern), describe)
