"""What the user waits for: "she needs to sign", "waiting on the brief", "he will get back"."""

from warmlist.voice_notes.extraction.follow_ups.instructions import (
    convert_awaited_gerund,
    describe_awaited_action,
    get_action,
    prefix_object,
)
from warmlist.voice_notes.extraction.follow_ups.rule import build_rule
from warmlist.voice_notes.extraction.follow_ups.rule_fragments import (
    CONTACT_SUBJECT,
    GERUND_ACTION,
    NAMED_DELIVERABLE,
    THIRD_PARTY,
    USER_SUBJECT,
)
from warmlist.voice_notes.extraction.lexicon.cues import FUTURE, PROMISE
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, CONTACT_ACTION
from warmlist.voice_notes.extraction.lexicon.vocabulary import ADVERBS, SUBJECT_PRONOUN
from warmlist.voice_notes.patterns import build_alternation

# "send me the recipe", "let us know"
ACTION_FOR_USER = rf"(?P<action>(?:{ACTION}(?: to)?|let) (?:me|us)\b.*)"
CONTACT_DUTY = r"(?P<action>(?:sign|send|confirm|approve|get back to (?:me|us))\b.*)"
NOT_THE_USER = r"(?!(?:from )?(?:me|us|my|our)\b)"
AWAITED_GERUND = build_alternation(
    """(?:re)?sending, emailing, forwarding, (?:getting|coming) back to, mailing,
    (?:getting|giving|bringing|calling|texting|paying|introducing|letting) (?:me|us)"""
)
# The three parts of "she | owes me | the brief"
DEBTOR = rf"(?:{THIRD_PARTY} |(?=owes (?:me|us)))"
OWES_USER = r"(?:owes(?: me| us)?|(?:owe|(?:has )?promised) (?:me|us))"
OWED_OBJECT = rf"(?P<object>(?!that|to |for |me |us |{SUBJECT_PRONOUN} ).+)"

# The contact must act.
CONTACT_OBLIGATION_RULES = [
    build_rule(
        "she needs to send me the recipe",
        rf"{CONTACT_SUBJECT}(?:will|to|(?:needs|has|is|going) to|should) "
        rf"{ADVERBS}{ACTION_FOR_USER}",
        describe_awaited_action,
    ),
    build_rule(
        "she needs to sign the contract",
        rf"(?P<subject>he|she|they) {ADVERBS}(?:needs?|has|have) to {CONTACT_DUTY}",
        describe_awaited_action,
    ),
    build_rule(
        "send me the brief",
        r"(?P<action>(?:send|get|email|call|let) (?:me|us) (?!to |see|think).+)",
        describe_awaited_action,
    ),
]

# Something is on its way.
WAITING_RULES = [
    build_rule(
        "PO coming",
        rf"(?P<object>{NAMED_DELIVERABLE}) (?:is |are )?(?:coming|on (?:its|the) way|pending)",
        prefix_object("waiting for"),
    ),
    build_rule(
        "waiting on the brief",
        rf"{USER_SUBJECT}(?:am |are )?{ADVERBS}"
        rf"(?P<action>waiting (?:to hear|for|on):? {NOT_THE_USER}.+)",
        get_action,
    ),
]

# The contact has promised or owes something.
CONTACT_PROMISE_RULES = [
    build_rule(
        "he said he would get back to me",
        rf"{CONTACT_SUBJECT}(?:{PROMISE}(?: that)? (?:he|she|they) )?{FUTURE} {ADVERBS}"
        rf"(?P<action>{CONTACT_ACTION}\b.*)",
        describe_awaited_action,
    ),
    build_rule(
        "she is sending the brief",
        rf"{CONTACT_SUBJECT}(?:is|are|will be|is supposed to be) {ADVERBS}"
        rf"(?={AWAITED_GERUND}){GERUND_ACTION}",
        convert_awaited_gerund,
    ),
    build_rule(
        "she owes me the brief",
        rf"{DEBTOR}{ADVERBS}{OWES_USER} (?:for )?{OWED_OBJECT}",
        prefix_object("waiting for"),
    ),
    build_rule(
        "come back to me",
        r"(?P<action>(?:get|come) back to (?:me|us)\b.*)",
        describe_awaited_action,
    ),
    build_rule(
        "awaiting the brief",
        rf"{USER_SUBJECT}(?:am |are )?(?:awaiting|expect) (?P<object>(?!to ).+)",
        prefix_object("waiting for"),
    ),
    build_rule(
        "expect to hear back",
        rf"{USER_SUBJECT}(?:should|will|expect to) (?P<action>hear (?:back|from)\b.*)",
        get_action,
    ),
]
