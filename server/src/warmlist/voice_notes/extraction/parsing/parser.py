"""Says what each clause is, before any item exists.

"I need to call her by Friday" has the role FOLLOW_UP, the action "call her" and Friday as its due
date.
"""

import re
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto

from warmlist.voice_notes.extraction.analysis.due_dates import compute_due_date, select_due_mention
from warmlist.voice_notes.extraction.analysis.trimming import (
    remove_mentions,
    strip_filler,
    strip_reporting_prefix,
)
from warmlist.voice_notes.extraction.follow_ups.matching import (
    describe_follow_up,
    describe_postponed_action,
)
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION
from warmlist.voice_notes.extraction.parsing.clause_forms import (
    CONDITION_CLAUSE,
    DEADLINE_CLAUSE,
    RETRACTION,
    is_list_header,
    is_verb_used_as_noun,
    is_verbless,
)
from warmlist.voice_notes.extraction.splitting.clauses import Clause
from warmlist.voice_notes.patterns import compile_pattern
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.rule import DateMention

# "Before that, read her proposal" counts from the previous item's date.
LEADING_BACK_REFERENCE = compile_pattern(
    r"^(before (?:that|then)|beforehand),? (?!an?\b|the\b)(.+)"
)


class ClauseRole(Enum):
    RETRACTION = auto()  # "scratch that"
    LIST_HEADER = auto()  # "owe him:"
    DEADLINE = auto()  # "she needs it by Friday"
    CONDITION = auto()  # "if I don't hear"
    FOLLOW_UP = auto()  # "send the deck"
    FRAGMENT = auto()  # "revised quote Friday", which has no verb
    FACT = auto()  # "budget is approved"


@dataclass(frozen=True)
class ParsedClause:
    """The examples are for "I must ask by Friday about her March 3 trip"."""

    source: Clause
    text: str
    mentions: list[DateMention]
    # "by Friday"
    due_mention: DateMention | None
    # "I must ask about her March 3 trip"
    text_without_due_date: str
    # "I must ask about her trip"
    text_without_dates: str
    # "ask about her March 3 trip"
    action: str | None

    @property
    def due_date(self) -> date | None:
        return compute_due_date(self.due_mention) if self.due_mention else None

    @property
    def role(self) -> ClauseRole:
        text = self.text_without_due_date
        if RETRACTION.match(self.text):
            return ClauseRole.RETRACTION
        if is_list_header(text, has_colon=self.source.closing_mark == ":"):
            return ClauseRole.LIST_HEADER
        if self.due_date and DEADLINE_CLAUSE.fullmatch(self.text_without_dates):
            return ClauseRole.DEADLINE
        if CONDITION_CLAUSE.match(text):
            return ClauseRole.CONDITION
        if self.action and not is_verb_used_as_noun(text, self.source.is_sentence_start):
            return ClauseRole.FOLLOW_UP
        return ClauseRole.FRAGMENT if is_verbless(text) else ClauseRole.FACT


def parse_clauses(clauses: list[Clause], today: date, contact_name: str) -> list[ParsedClause]:
    parsed_clauses: list[ParsedClause] = []
    for clause in clauses:
        # "She signs by Friday, then I send the link": after a plan, "I send" is a plan too.
        is_next_step = bool(clause.follows_then and parsed_clauses and parsed_clauses[-1].action)
        parsed_clauses.append(_parse_clause(clause, today, contact_name, is_next_step))
    return parsed_clauses


def _parse_clause(
    clause: Clause, today: date, contact_name: str, is_next_step: bool
) -> ParsedClause:
    text = _expand_assignment(strip_reporting_prefix(clause.text), contact_name)
    text = _move_back_reference(text)
    mentions = find_date_mentions(text, today)
    due_mention = select_due_mention(text, mentions)
    text_without_due_date = _remove_due_mention(text, due_mention)
    return ParsedClause(
        source=clause,
        text=text,
        mentions=mentions,
        due_mention=due_mention,
        text_without_due_date=text_without_due_date,
        text_without_dates=remove_mentions(text, mentions),
        action=_describe_action(text_without_due_date, due_mention, is_next_step),
    )


def _describe_action(text: str, due_mention: DateMention | None, is_next_step: bool) -> str | None:
    if due_mention and (action := describe_postponed_action(text, due_mention.preposition)):
        return action
    return describe_follow_up(text, is_dated=due_mention is not None or is_next_step)


def _expand_assignment(clause: str, contact_name: str) -> str:
    """Turn "Sam to send the deck", as minutes put it, into "Sam will send the deck"."""
    first_name = re.escape(contact_name.partition(" ")[0])
    return compile_pattern(rf"^({first_name}|he|she|they|client) to (?={ACTION}\b)").sub(
        r"\1 will ", clause
    )


def _move_back_reference(clause: str) -> str:
    """Turn "before that, read her proposal" into "read her proposal before that"."""
    return LEADING_BACK_REFERENCE.sub(r"\2 \1", clause)


def _remove_due_mention(text: str, mention: DateMention | None) -> str:
    """Keep a date that the action needs: "prepare for Friday's call", "book it for Friday"."""
    if mention is None or mention.is_modifier or mention.preposition == "for":
        return strip_filler(text.strip())
    return remove_mentions(text, [mention])
