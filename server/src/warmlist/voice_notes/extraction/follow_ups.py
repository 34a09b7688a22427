"""Recognises a clause that commits someone to an action."""

from warmlist.voice_notes.extraction.facts import is_status_report
from warmlist.voice_notes.extraction.follow_up_rules import DATED_RULES, RULES
from warmlist.voice_notes.extraction.rule_fragments import (
    USER_SUBJECT,
)
from warmlist.voice_notes.extraction.vocabulary import (
    ADVERBS,
    SUBJECT_PRONOUN,
)
from warmlist.voice_notes.patterns import (
    build_alternation,
    compile_pattern,
    compile_phrase,
    join_forms,
)

# "no need to call", "I won't chase it", but not "don't forget" or "I never sent it"
NEGATION = compile_phrase(
    rf"(?:there is |{SUBJECT_PRONOUN} )?{ADVERBS}"
    + build_alternation(
        """no (?:need|rush|point|reason|follow[ -]?up|action|next steps?), nothing, not,
        (?:don't|do not)(?! (?:let me )?forget), (?:shouldn't|should not|won't(?! hurt)|will not),
        never(?! (?:sent|replied|emailed|got back)),
        (?:am|are) not, no longer, (?:would|had) better not, needn't,
        (?:decided|agreed|said|asked me|told me) not to, do (?:i|we) (?:need|have) to"""
    )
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


def is_negated(clause: str) -> bool:
    return bool(NEGATION.match(clause))


def describe_postponed_action(clause: str, preposition: str) -> str | None:
    """Turn "don't chase the proposal", whose date came after `preposition`, into "chase ..."."""
    match = POSTPONEMENT.fullmatch(clause)
    if not match or preposition not in POSTPONING_PREPOSITIONS:
        return None
    if match["action"]:
        return describe_follow_up(match["action"])
    topic = match["topic"]
    return (describe_follow_up(topic) or f"follow up on {topic}") if topic else "follow up"


def describe_follow_up(clause: str, *, is_dated: bool = False) -> str | None:
    """Return the action that `clause` commits to, or None. The first matching rule decides."""
    if is_negated(clause) or is_status_report(clause):
        return None
    for rule in RULES + DATED_RULES if is_dated else RULES:
        if match := rule.pattern.fullmatch(clause):
            return rule.describe(match)
    return None
