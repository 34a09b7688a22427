"""Recognises a clause that commits someone to an action."""

from warmlist.voice_notes.extraction.cues import (
    FUTURE,
    OBLIGATION,
    PROMISE,
    REMINDER,
    REQUEST,
    REQUEST_FOR_OBJECT,
    SUGGESTION,
)
from warmlist.voice_notes.extraction.facts import is_status_report
from warmlist.voice_notes.extraction.instructions import (
    Describer,
    convert_awaited_gerund,
    convert_gerund,
    describe_awaited_action,
    describe_awaited_present,
    describe_delivery,
    describe_omission,
    describe_owed_item,
    get_action,
    get_imperative,
    prefix_object,
    reverse_request,
)
from warmlist.voice_notes.extraction.rule_fragments import (
    AFFIRMATIVE_WORD,
    ANY_ACTION,
    AWAITED_GERUND,
    CUES,
    DELIVERABLE_OBJECT,
    ENCOUNTER,
    GERUND_ACTION,
    GREETING,
    IT_IS,
    KNOWN_ACTION,
    NAME_WORD,
    NAMED_DELIVERABLE,
    NEEDED_OBJECT,
    OTHER,
    PASSIVE_OBLIGATION,
    PERSON,
    PLANNED_GERUND,
    RECIPIENT,
    REMINDER_LEAD,
    SELF,
    THIRD_PARTY,
    UNKNOWN_IMPERATIVE,
)
from warmlist.voice_notes.extraction.verbs import (
    ACTION,
    AWAITED_ACTION,
    AWAITED_VERB,
    FINITE,
    LIFE_EVENT,
    MEETING,
    PLAIN_ACTION,
)
from warmlist.voice_notes.extraction.vocabulary import (
    ADVERBS,
    DELIVERABLE,
    DETERMINER,
    SUBJECT_PRONOUN,
)
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, compile_phrase
from warmlist.voice_notes.spoken_dates.vocabulary import COUNT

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
# With a date, the present tense is a plan: "I send the scope Friday, she signs Monday".
DATED_RULES: list[tuple[str, Describer]] = [
    (rf"i {ADVERBS}(?!{LIFE_EVENT}\b){KNOWN_ACTION}", get_action),
    (
        rf"(?P<subject>{PERSON}) (?P<verb>{AWAITED_VERB})s\b(?P<object>.*)",
        describe_awaited_present,
    ),
    (
        rf"(?P<subject>{PERSON}|they(?= will decide)) {FUTURE} "
        rf"{ADVERBS}(?!{LIFE_EVENT}\b){KNOWN_ACTION}",
        describe_awaited_action,
    ),
    # "No answer. Try Wednesday."
    (r"(?P<action>try)", get_action),
]
# With "until February" removed, these say what to do from then on.
POSTPONEMENT = compile_pattern(
    rf"{SELF}(?:(?:don't|do not|no need to|won't|can't|not to|shouldn't|(?:said|asked me) not to)"
    r" (?:bother (?=\w+ing))?(?P<action>.+)"
    r"|(?:hold off|wait|hold|park (?:it|this)|sit tight|snooze)(?: (?:on|to) (?P<topic>.+))?)"
)
POSTPONING_PREPOSITIONS = {"until", "till"}

RULES: list[tuple[str, Describer]] = [
    # "Remind me to call", "Todo: call", "Remind me about the invoice"
    (rf"{SELF}{CUES}{REMINDER_LEAD} (?:to|i|we) {CUES}{ANY_ACTION}", get_action),
    (rf"{REMINDER_LEAD} {KNOWN_ACTION}", get_action),
    (rf"{REMINDER} is (?P<object>an? (?:\w+ )?{ENCOUNTER}\b.*)", prefix_object("set up")),
    (rf"(?:{REMINDER}: (?!no |not |s?he )|(?=make sure ))(?P<action>.+)", get_action),
    (r"remind me (?:about|of) (?P<object>.+)", prefix_object("follow up on")),
    (r"(?:don't|do not) forget (?P<object>.+)", prefix_object("remember")),
    # "I said I would call", "I owe her the deck", "I promised a quote"
    (
        rf"{SELF}{PROMISE}(?: that)? (?:i|we) (?:would|will|could|can) {CUES}{ANY_ACTION}",
        get_action,
    ),
    (
        rf"{SELF}(?:told|promised) {RECIPIENT} (?:that )?(?:he|she|they) (?:would|will|could) "
        r"(?:have|get|see) (?P<object>.+)",
        describe_owed_item,
    ),
    (
        rf"(?:i|we) {ADVERBS}(?:never|haven't|have not) {ADVERBS}(?P<verb>\w+) (?P<object>.+)",
        describe_omission,
    ),
    (
        rf"(?:i|we) {ADVERBS}have (?P<action>{DETERMINER} [^,]+ to (?:do|finish|send)\b.*)",
        get_action,
    ),
    (
        rf"{SELF}{PROMISE} (?:he|she|they) (?:would|will) hear (?:back )?from "
        r"(?:me|us)(?P<object>.*)",
        prefix_object("get back to them"),
    ),
    (rf"{SELF}owe (?!him|her|them)(?P<object>(?:an? )?{DELIVERABLE}\b.*)", describe_delivery),
    (rf"{SELF}owe {RECIPIENT} (?!(?:one|big time|a lot)$)(?P<object>.+)", describe_owed_item),
    (rf"{SELF}promised {RECIPIENT} (?P<object>(?!that){DETERMINER} .+)", describe_owed_item),
    (rf"{SELF}promised (?P<recipient>him|her|them) (?P<object>{COUNT} .+)", describe_owed_item),
    (rf"{SELF}promised (?P<object>(?!to )(?:an? |some |{NAMED_DELIVERABLE}).*)", describe_delivery),
    (rf"{SELF}promised(?: \w+)? that (?P<object>.+)", prefix_object("make sure")),
    (
        rf"{SELF}{CUES}(?:get a?round to|(?:have been|keep) putting off) {GERUND_ACTION}",
        convert_gerund,
    ),
    # "Will call me", "She needs to send me the recipe"
    (
        rf"{OTHER}(?:will|to|(?:needs|has|is|going) to|should) {ADVERBS}"
        rf"(?P<action>(?:{ACTION}(?: to)?|let) (?:me|us)\b.*)",
        describe_awaited_action,
    ),
    (
        rf"(?P<subject>he|she|they) {ADVERBS}(?:needs?|has|have) to "
        rf"(?P<action>(?:sign|send|confirm|approve|get back to (?:me|us))\b.*)",
        describe_awaited_action,
    ),
    (
        r"(?P<subject>)(?P<action>(?:send|get|email|call|let) (?:me|us) (?!to |see|think).+)",
        describe_awaited_action,
    ),
    # "I need to call", "We should meet", "I could introduce him", "I need a copy"
    (rf"(?:i |(?=need|must|have|got|prom)){ADVERBS}{OBLIGATION} {CUES}{ANY_ACTION}", get_action),
    (rf"(?:{SELF}{OBLIGATION}|{SUGGESTION}|me to) {CUES}{KNOWN_ACTION}", get_action),
    (rf"{SELF}(?:can|could|might|may) {CUES}(?P<action>{PLAIN_ACTION}\b.*)", get_action),
    (rf"i {ADVERBS}need {DELIVERABLE_OBJECT}", prefix_object("get")),
    (
        rf"{SELF}need (?P<object>(?:his|her|their) .+|(?!to ).+ (?:from|off) .+)",
        prefix_object("get"),
    ),
    # "Worth checking in", "I am sending the deck"
    (rf"{IT_IS}worth {GERUND_ACTION}", convert_gerund),
    (rf"{IT_IS}(?P<action>(?:worth an?|one more) (?:quick )?{ENCOUNTER}\b.*)", get_action),
    (rf"{SELF}(?:am|are|will be) {ADVERBS}(?={PLANNED_GERUND}){GERUND_ACTION}", convert_gerund),
    (rf"(?={PLANNED_GERUND} (?:him|her|them|the)\b){GERUND_ACTION}", convert_gerund),
    # "Waiting on the brief", "PO coming"
    (
        rf"(?P<object>{NAMED_DELIVERABLE}) (?:is |are )?(?:coming|on (?:its|the) way|pending)",
        prefix_object("waiting for"),
    ),
    (
        rf"{SELF}(?:am |are )?{ADVERBS}"
        r"(?P<action>waiting (?:to hear|for|on):? (?!(?:from )?(?:me|us|my|our)\b).+)",
        get_action,
    ),
    # "She asked me to call", "He wants to meet", "They need a quote"
    (rf"{OTHER}(?:has |is )?{REQUEST} {CUES}{KNOWN_ACTION}", get_action),
    (rf"{OTHER}(?:said|says) {KNOWN_ACTION}", get_imperative),
    (rf"{OTHER}(?:asked|wants?|needs?) me to {ANY_ACTION}", get_action),
    (rf"{OTHER}(?:wants?|would like|would love|asked) to (?P<action>{MEETING}\b.*)", get_action),
    (rf"{OTHER}(?:was like|said|asked),? (?:can|could|would) you {KNOWN_ACTION}", reverse_request),
    (rf"{OTHER}(?:has )?(?:asked|requested) that (?P<object>the .+)", prefix_object("see that")),
    (rf"{OTHER}(?:is |are )?waiting (?:on|for) (?:me|us) for (?P<object>.+)", describe_delivery),
    (
        rf"{OTHER}(?:has )?{REQUEST_FOR_OBJECT} (?P<object>(?!to ).+ from (?:me|us)\b.*)",
        describe_delivery,
    ),
    (
        rf"{OTHER}(?:needs|is expecting|expects) (?P<object>an? (?:call|reply)\b.*)",
        describe_delivery,
    ),
    (
        rf"{OTHER}(?:has )?(?P<action>asked to be (?:taken off|added|removed|sent|put) .+)",
        get_action,
    ),
    (rf"(?P<object>{NAMED_DELIVERABLE}) to (?:follow|go out)", describe_delivery),
    (rf"{OTHER}(?:is|are) owed (?P<object>.+)", describe_delivery),
    (rf"{OTHER}(?:has )?{REQUEST_FOR_OBJECT}:? {DELIVERABLE_OBJECT}", describe_delivery),
    (rf"{OTHER}(?:needs?|wants?) (?P<object>(?!to ).+ (?:asap|urgently))", describe_delivery),
    (rf"{OTHER}(?:is |are )?waiting to hear from me (?P<object>.+)", prefix_object("get back")),
    # "He will get back to me", "She owes me the brief"
    (
        rf"{OTHER}(?:{PROMISE}(?: that)? (?:he|she|they) )?{FUTURE} {ADVERBS}"
        rf"(?P<action>{AWAITED_ACTION}\b.*)",
        describe_awaited_action,
    ),
    (
        rf"{OTHER}(?:is|are|will be|is supposed to be) {ADVERBS}"
        rf"(?={AWAITED_GERUND}){GERUND_ACTION}",
        convert_awaited_gerund,
    ),
    (
        rf"(?:{THIRD_PARTY} |(?=owes (?:me|us))){ADVERBS}"
        r"(?:owes(?: me| us)?|(?:owe|(?:has )?promised) (?:me|us)) "
        rf"(?:for )?(?P<object>(?!that|to |for |me |us |{SUBJECT_PRONOUN} ).+)",
        prefix_object("waiting for"),
    ),
    (r"(?P<subject>)(?P<action>(?:get|come) back to (?:me|us)\b.*)", describe_awaited_action),
    (
        rf"{SELF}(?:am |are )?(?:awaiting|expect) (?P<object>(?!to ).+)",
        prefix_object("waiting for"),
    ),
    (rf"{SELF}(?:should|will|expect to) (?P<action>hear (?:back|from)\b.*)", get_action),
    (rf"(?P<object>{GREETING} (?:note|card|gift|email|text)\b(?! {FINITE}).*)", describe_delivery),
    # "Sign-off needed from him", "Deposit needed"
    (rf"{NEEDED_OBJECT} from (?:him|her|them)", prefix_object("waiting for")),
    (NEEDED_OBJECT, prefix_object("get")),
    # "The quote needs to go out"
    (
        rf"(?!you )(?:the )?(?P<action>(?:{NAME_WORD} ){{1,5}}{PASSIVE_OBLIGATION}\b.*)",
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
    (rf"(?P<action>{UNKNOWN_IMPERATIVE}\b.*)", get_imperative),
]
COMPILED_RULES = [(compile_pattern(pattern), describe) for pattern, describe in RULES]
COMPILED_DATED_RULES = [(compile_pattern(pattern), describe) for pattern, describe in DATED_RULES]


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
    for pattern, describe in COMPILED_RULES + (COMPILED_DATED_RULES if is_dated else []):
        if match := pattern.fullmatch(clause):
            return describe(match)
    return None
