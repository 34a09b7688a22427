"""Recognises a clause that commits someone to an action."""

from warmlist.voice_notes.extraction.cues import (
    FUTURE,
    OBLIGATION,
    PROMISE,
    REMINDER,
    REQUEST,
    SUGGESTION,
    WISH,
)
from warmlist.voice_notes.extraction.instructions import (
    Describer,
    convert_gerund,
    describe_awaited_action,
    describe_debt,
    describe_delivery,
    get_action,
    get_imperative,
    prefix_object,
)
from warmlist.voice_notes.extraction.verbs import (
    ACTION,
    AUXILIARY,
    AWAITED_ACTION,
    MEETING,
    NON_ACTION,
    PLAIN_ACTION,
)
from warmlist.voice_notes.extraction.vocabulary import (
    ADVERBS,
    DELIVERABLE,
    DETERMINER,
    POSSESSIVE,
    PREPOSITION,
    SUBJECT_PRONOUN,
)
from warmlist.voice_notes.patterns import any_of, compile_pattern, compile_phrase

NAME_WORD = rf"(?!(?:{SUBJECT_PRONOUN}|{AUXILIARY}|it|that|this|nobody|no|not|never)\b)[^ ]+"
THIRD_PARTY = rf"(?:he|she|they|will|(?:{POSSESSIVE} |the )?{NAME_WORD}(?: {NAME_WORD})??)"
# A subject is optional, because people leave it out: "Need to call", "Wants a quote".
SELF = rf"(?:(?:i|we) )?{ADVERBS}(?:have (?=\w+ed\b|told|said))?"
OTHER = rf"(?:(?P<subject>{THIRD_PARTY}) )??{ADVERBS}"
# Any number of cues can stack: "I said I would try to remember to call".
CUES = rf"(?:{ADVERBS}{OBLIGATION} )*{ADVERBS}"
REMINDER_LEAD = rf"{REMINDER}(?: is)?(?: for me)?[:,]?(?: is| are)?"
NOT_A_VERB = rf"(?:{ADVERBS}{NON_ACTION}|{DETERMINER}|{PREPOSITION}|{SUBJECT_PRONOUN}|{OBLIGATION})"
# Not "going to Chicago": a verb is in lower case and has an object.
PLAUSIBLE_VERB = r"(?-i:[a-z])[\w-]* \w"
# After an unambiguous cue any word is taken for the verb, so the lexicon is not a limit.
ANY_ACTION = rf"(?P<action>(?!(?:{NOT_A_VERB}|it)(?!\w))(?:{ACTION}\b|{PLAUSIBLE_VERB}).*)"
KNOWN_ACTION = rf"(?P<action>(?!{NON_ACTION}(?!\w))(?:{ACTION}|{MEETING})\b.*)"
GERUND_ACTION = r"(?P<action>\w+ing\b.*)"
PLANNED_GERUND = any_of(
    "sending, calling, emailing, following, introducing, getting back, dropping, putting, drafting"
)
NAMED_DELIVERABLE = rf"(?:(?!(?:{PREPOSITION}|no)\b)[^ ]+ ){{0,3}}{DELIVERABLE}\b"
DELIVERABLE_OBJECT = rf"(?P<object>{NAMED_DELIVERABLE}.*)"
RECIPIENT = r"(?P<recipient>(?!to\b)[^ ]+)"
AFFIRMATIVE_WORD = r"(?!not|never|\w+n't|if)[^ ]+"

NEGATION = compile_phrase(
    rf"(?:there is |{SUBJECT_PRONOUN} )?{ADVERBS}"
    + any_of(
        """no (?:need|rush|point|reason|follow[ -]?up|action|next steps?), nothing, not,
        (?:don't|do not)(?! (?:let me )?forget), (?:shouldn't|should not|won't|will not), never,
        (?:am|are) not, no longer, (?:would|had) better not, needn't,
        (?:decided|agreed|said|asked me|told me) not to"""
    )
)

RULES: list[tuple[str, Describer]] = [
    # "Remind me to call", "Todo: call", "Remind me about the invoice"
    (rf"{SELF}{CUES}{REMINDER_LEAD} (?:to|i|we) {CUES}{ANY_ACTION}", get_action),
    (rf"{REMINDER_LEAD} {KNOWN_ACTION}", get_action),
    (rf"(?:{REMINDER}: |(?=make sure ))(?P<action>.+)", get_action),
    (r"remind me (?:about|of) (?P<object>.+)", prefix_object("follow up on")),
    # "I said I would call", "I owe her the deck", "I promised a quote"
    (
        rf"{SELF}{PROMISE}(?: that)? (?:i|we) (?:would|will|could|can) {CUES}{ANY_ACTION}",
        get_action,
    ),
    (rf"{SELF}owe {RECIPIENT} (?!(?:one|big time|a lot)$)(?P<object>.+)", describe_debt),
    (rf"{SELF}promised {RECIPIENT} (?P<object>(?!that){DETERMINER} .+)", describe_debt),
    (rf"{SELF}promised (?P<object>(?!to )(?:an? |some |{NAMED_DELIVERABLE}).*)", describe_delivery),
    (rf"{SELF}promised(?: \w+)? that (?P<object>.+)", prefix_object("make sure")),
    # "I need to call", "We should meet", "I could introduce him", "I need a copy"
    (rf"(?:i |(?=need|must|have|got|prom)){ADVERBS}{OBLIGATION} {CUES}{ANY_ACTION}", get_action),
    (rf"(?:{SELF}{OBLIGATION}|{SUGGESTION}) {CUES}{KNOWN_ACTION}", get_action),
    (rf"{SELF}(?:can|could|might|may) {CUES}(?P<action>{PLAIN_ACTION}\b.*)", get_action),
    (rf"i {ADVERBS}need {DELIVERABLE_OBJECT}", prefix_object("get")),
    # "Worth checking in", "I am sending the deck"
    (rf"(?:it )?(?:is |(?:might|would|may) be )?{ADVERBS}worth {GERUND_ACTION}", convert_gerund),
    (rf"{SELF}(?:am|are|will be) {ADVERBS}(?={PLANNED_GERUND}){GERUND_ACTION}", convert_gerund),
    # "She asked me to call", "He wants to meet", "They need a quote"
    (rf"{OTHER}(?:has |is )?{REQUEST} {CUES}{KNOWN_ACTION}", get_action),
    (rf"{OTHER}(?:asked|wants?|needs?) me to {ANY_ACTION}", get_action),
    (rf"{OTHER}(?:wants?|would like|would love|asked) to (?P<action>{MEETING}\b.*)", get_action),
    (rf"{OTHER}(?:has )?{WISH} {DELIVERABLE_OBJECT}", describe_delivery),
    (rf"{OTHER}(?:is |are )?waiting to hear from me (?P<object>.+)", prefix_object("get back")),
    # "He will get back to me", "She owes me the brief", "I am waiting for the brief"
    (
        rf"{OTHER}(?:{PROMISE}(?: that)? (?:he|she|they) )?{FUTURE} {ADVERBS}"
        rf"(?P<action>{AWAITED_ACTION}\b.*)",
        describe_awaited_action,
    ),
    (rf"{THIRD_PARTY} {ADVERBS}owes? (?:me|us) (?P<object>.+)", prefix_object("waiting for")),
    (rf"{SELF}(?:am |are )?{ADVERBS}(?P<action>waiting (?:to hear|for|on) .+)", get_action),
    (rf"{SELF}(?:should|will|expect to) (?P<action>hear (?:back|from)\b.*)", get_action),
    # "The quote needs to go out"
    (
        rf"(?P<action>{NAMED_DELIVERABLE} (?:needs?|has|have) to (?:go|be \w+ed|be sent)\b.*)",
        get_action,
    ),
    # "We left it that I would call"
    (
        rf"(?:i|we|the \w+ is) (?:{AFFIRMATIVE_WORD} ){{0,4}}?(?:i|we) (?:would|{OBLIGATION}) "
        rf"{CUES}{KNOWN_ACTION}",
        get_action,
    ),
    # "Call her"
    (rf"(?={ACTION}\b){KNOWN_ACTION}", get_imperative),
]
COMPILED_RULES = [(compile_pattern(pattern), describe) for pattern, describe in RULES]


def is_negated(clause: str) -> bool:
    return bool(NEGATION.match(clause))


def describe_follow_up(clause: str) -> str | None:
    """Return the action that `clause` commits to, or None. The first matching rule decides."""
    if is_negated(clause):
        return None
    for pattern, describe in COMPILED_RULES:
        if match := pattern.fullmatch(clause):
            return describe(match)
    return None
