"""Finds the action that a clause commits someone to: "I need to call her" gives "call her"."""

from warmlist.voice_notes.extraction.analysis.syntax import is_negated
from warmlist.voice_notes.extraction.follow_ups.contact_rules import (
    CONTACT_OBLIGATION_RULES,
    CONTACT_PROMISE_RULES,
    WAITING_RULES,
)
from warmlist.voice_notes.extraction.follow_ups.general_rules import (
    DATED_RULES,
    FALLBACK_RULES,
    IMPERSONAL_RULES,
)
from warmlist.voice_notes.extraction.follow_ups.request_rules import REQUEST_RULES
from warmlist.voice_notes.extraction.follow_ups.rule_fragments import USER_SUBJECT
from warmlist.voice_notes.extraction.follow_ups.user_rules import (
    REMINDER_RULES,
    USER_OBLIGATION_RULES,
    USER_PROMISE_RULES,
)
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, THIRD_PERSON
from warmlist.voice_notes.extraction.lexicon.vocabulary import ADVERBS, DELIVERABLE, EVENT_NOUN
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, join_forms

# The first matching rule decides.
RULES = [
    *REMINDER_RULES,
    *USER_PROMISE_RULES,
    # Before USER_OBLIGATION_RULES, which would take "will call me" for the user's action.
    *CONTACT_OBLIGATION_RULES,
    *USER_OBLIGATION_RULES,
    # Before REQUEST_RULES, which would take "waiting on the brief" for the contact's request.
    *WAITING_RULES,
    *REQUEST_RULES,
    *CONTACT_PROMISE_RULES,
    *IMPERSONAL_RULES,
    *FALLBACK_RULES,
]

STATUS = build_alternation(
    """done, complete, finished, overdue, unpaid, outstanding, paid, sent, booked, accepted,
    approved, cancell?ed"""
)
NOUN_QUALIFIER = rf"(?!(?:{ACTION}|{THIRD_PERSON}|need|want)\b)[^ ]+ "
NUMBER_OR_PARTY = r"(?:#?\d+ |(?:to|with|for) [^ ]+ )"
# A noun and its state, with "is" left out: "invoice 1042 overdue", but not "get the quote done".
STATUS_REPORT = compile_pattern(
    rf"(?:{NOUN_QUALIFIER})?(?:{DELIVERABLE}|{EVENT_NOUN}) {NUMBER_OR_PARTY}?{ADVERBS}{STATUS}"
)

PROHIBITION = r"(?:don't|do not|no need to|won't|can't|not to|shouldn't|(?:said|asked me) not to)"
PAUSE = r"(?:hold off|wait|hold|park (?:it|this)|sit tight|snooze)"
# With "until February" removed, these say what to do from then on.
POSTPONEMENT = compile_pattern(
    USER_SUBJECT
    + join_forms(
        # "don't chase the proposal"
        rf"{PROHIBITION} (?:bother (?=\w+ing))?(?P<action>.+)",
        # "hold off on the proposal"
        rf"{PAUSE}(?: (?:on|to) (?P<topic>.+))?",
    )
)
POSTPONING_PREPOSITIONS = {"until", "till"}


def describe_follow_up(clause: str, *, is_dated: bool = False) -> str | None:
    """Return the action as an instruction, or None. `clause` comes without its due date."""
    if is_negated(clause) or STATUS_REPORT.fullmatch(clause):
        return None
    for rule in RULES + DATED_RULES if is_dated else RULES:
        if match := rule.pattern.fullmatch(clause):
            return rule.describe(match)
    return None


def describe_postponed_action(clause: str, preposition: str) -> str | None:
    """Turn "don't chase the proposal", whose date came after `preposition`, into "chase ..."."""
    match = POSTPONEMENT.fullmatch(clause)
    if not match or preposition not in POSTPONING_PREPOSITIONS:
        return None
    if match["action"]:
        return describe_follow_up(match["action"])
    topic = match["topic"]
    return (describe_follow_up(topic) or f"follow up on {topic}") if topic else "follow up"
