"""The text on both sides of a gap between two words, and the tests that both kinds of gap use."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property

from warmlist.voice_notes.extraction.analysis.due_dates import select_due_mention
from warmlist.voice_notes.extraction.analysis.trimming import (
    LEADING_FILLER,
    remove_dates,
    remove_mentions,
)
from warmlist.voice_notes.extraction.follow_ups.matching import describe_follow_up
from warmlist.voice_notes.extraction.splitting import clause_endings, clause_starts
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.rule import DateMention


@dataclass(frozen=True)
class WordGap:
    """The examples are for "so send the deck Monday | and call her Friday"."""

    # "so send the deck Monday": back to the start of the current clause.
    preceding_text: str
    # "and call her Friday": a limited number of words, which may run into later clauses.
    following_text: str
    follows_date: bool
    # The date that `following_text` starts with.
    next_mention: DateMention | None
    today: date

    @cached_property
    def clause(self) -> str:
        """The current clause without its filler: "send the deck Monday"."""
        return LEADING_FILLER.sub("", self.preceding_text)

    @cached_property
    def undated_clause(self) -> str:
        """The same without dates: "send the deck"."""
        return remove_dates(self.clause, self.today)

    @cached_property
    def next_clause(self) -> str:
        """The following text without its filler: "call her Friday"."""
        return LEADING_FILLER.sub("", self.following_text)

    @cached_property
    def undated_next_clause(self) -> str:
        """The same without dates: "call her"."""
        return remove_dates(self.next_clause, self.today)

    @property
    def is_marked(self) -> bool:
        """Whether a comma, a colon or a connector such as "and" stands at the gap."""
        has_connector = clause_starts.CONNECTOR_START.match(self.following_text)
        return self.preceding_text.endswith((",", ":")) or bool(has_connector)


def has_own_date(phrase: str, today: date) -> bool:
    """Accept "deck by Friday", but neither "by Friday" nor "Friday's deck"."""
    mentions = find_date_mentions(phrase, today)
    mention = select_due_mention(phrase, mentions)
    return bool(mention and not mention.is_modifier and remove_mentions(phrase, mentions))


def get_first_phrase(text: str) -> str:
    """Return "deck Monday" for "deck Monday call him"."""
    return clause_starts.NEXT_PHRASE.split(text, maxsplit=1)[0]


def may_be_imperative(text: str) -> bool:
    """Accept "book the room", "order parts" and "resend"."""
    return bool(
        clause_starts.PROBABLE_IMPERATIVE.match(text)
        or clause_starts.POSSIBLE_IMPERATIVE.match(text)
        or clause_starts.UNAMBIGUOUS_IMPERATIVE.match(text)
    )


def lacks_object(clause: str) -> bool:
    """Detect a lone verb that shares the next one's object: "fix | and resend the invoice"."""
    if " " in clause or clause.endswith(",") or clause_endings.SELF_CONTAINED.match(clause):
        return False
    return bool(describe_follow_up(clause.rstrip(":")))
