"""What the contact asks the user for: "she asked me to call", "they need a quote"."""

from warmlist.voice_notes.extraction.follow_ups.instructions import (
    describe_delivery,
    get_action,
    get_imperative,
    prefix_object,
    reverse_request,
)
from warmlist.voice_notes.extraction.follow_ups.rule import build_rule
from warmlist.voice_notes.extraction.follow_ups.rule_fragments import (
    ANY_ACTION,
    CONTACT_SUBJECT,
    DELIVERABLE_OBJECT,
    KNOWN_ACTION,
    NAMED_DELIVERABLE,
    STACKED_CUES,
)
from warmlist.voice_notes.extraction.lexicon.cues import REQUEST, REQUEST_FOR_OBJECT
from warmlist.voice_notes.extraction.lexicon.verbs import MEETING

REQUEST_RULES = [
    build_rule(
        "she asked me to call",
        rf"{CONTACT_SUBJECT}(?:has |is )?{REQUEST} {STACKED_CUES}{KNOWN_ACTION}",
        get_action,
    ),
    build_rule(
        "she said call the office",
        rf"{CONTACT_SUBJECT}(?:said|says) {KNOWN_ACTION}",
        get_imperative,
    ),
    build_rule(
        "she asked me to laminate the menu",
        rf"{CONTACT_SUBJECT}(?:asked|wants?|needs?) me to {ANY_ACTION}",
        get_action,
    ),
    build_rule(
        "he wants to meet",
        rf"{CONTACT_SUBJECT}(?:wants?|would like|would love|asked) to (?P<action>{MEETING}\b.*)",
        get_action,
    ),
    build_rule(
        "she said can you send me the article",
        rf"{CONTACT_SUBJECT}(?:was like|said|asked),? (?:can|could|would) you {KNOWN_ACTION}",
        reverse_request,
    ),
    build_rule(
        "she asked that the invoice go to finance",
        rf"{CONTACT_SUBJECT}(?:has )?(?:asked|requested) that (?P<object>the .+)",
        prefix_object("see that"),
    ),
    build_rule(
        "she is waiting on me for the quote",
        rf"{CONTACT_SUBJECT}(?:is |are )?waiting (?:on|for) (?:me|us) for (?P<object>.+)",
        describe_delivery,
    ),
    build_rule(
        "she needs a decision from me",
        rf"{CONTACT_SUBJECT}(?:has )?{REQUEST_FOR_OBJECT} "
        r"(?P<object>(?!to ).+ from (?:me|us)\b.*)",
        describe_delivery,
    ),
    build_rule(
        "she expects a call",
        rf"{CONTACT_SUBJECT}(?:needs|is expecting|expects) (?P<object>an? (?:call|reply)\b.*)",
        describe_delivery,
    ),
    build_rule(
        "she asked to be added to the newsletter",
        rf"{CONTACT_SUBJECT}(?:has )?"
        r"(?P<action>asked to be (?:taken off|added|removed|sent|put) .+)",
        get_action,
    ),
    build_rule(
        "quote to follow",
        rf"(?P<object>{NAMED_DELIVERABLE}) to (?:follow|go out)",
        describe_delivery,
    ),
    build_rule(
        "she is owed a refund",
        rf"{CONTACT_SUBJECT}(?:is|are) owed (?P<object>.+)",
        describe_delivery,
    ),
    build_rule(
        "they need a quote",
        rf"{CONTACT_SUBJECT}(?:has )?{REQUEST_FOR_OBJECT}:? {DELIVERABLE_OBJECT}",
        describe_delivery,
    ),
    build_rule(
        "he needs the keys asap",
        rf"{CONTACT_SUBJECT}(?:needs?|wants?) (?P<object>(?!to ).+ (?:asap|urgently))",
        describe_delivery,
    ),
    build_rule(
        "she is waiting to hear from me about the lease",
        rf"{CONTACT_SUBJECT}(?:is |are )?waiting to hear from me (?P<object>.+)",
        prefix_object("get back"),
    ),
]
