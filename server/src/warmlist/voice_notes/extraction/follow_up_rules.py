"""The forms of a commitment, in the order in which they are tried.

A rule is an example clause, a pattern that must match the whole clause, and the function that
rephrases the match as an instruction. A test checks that no earlier rule takes a rule's example.
"""

from dataclasses import dataclass
from re import Pattern

from warmlist.voice_notes.extraction.cues import (
    FUTURE,
    OBLIGATION,
    PROMISE,
    REMINDER,
    REQUEST,
    REQUEST_FOR_OBJECT,
    SUGGESTION,
)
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
    ACTION_FOR_USER,
    AFFIRMATIVE_WORD,
    ANY_ACTION,
    AWAITED_GERUND,
    CONTACT_DUTY,
    CONTACT_SUBJECT,
    CUES,
    DEBTOR,
    DELIVERABLE_OBJECT,
    EXPLICIT_OR_IMPLIED_I,
    GERUND_ACTION,
    GREETING,
    IT_IS,
    KNOWN_ACTION,
    NAME_WORD,
    NAMED_DELIVERABLE,
    NEEDED_OBJECT,
    NO_SUBJECT,
    NOT_A_FIGURATIVE_DEBT,
    NOT_THE_USER,
    OWED_OBJECT,
    OWES_USER,
    PASSIVE_OBLIGATION,
    PERSON,
    PLANNED_ENCOUNTER,
    PLANNED_GERUND,
    RECIPIENT,
    REMINDER_LEAD,
    UNKNOWN_IMPERATIVE,
    USER_SUBJECT,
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
)
from warmlist.voice_notes.patterns import compile_pattern
from warmlist.voice_notes.spoken_dates.vocabulary import COUNT


@dataclass(frozen=True)
class FollowUpRule:
    example: str
    pattern: Pattern[str]
    describe: Describer


def build_rule(example: str, pattern: str, describe: Describer) -> FollowUpRule:
    return FollowUpRule(example, compile_pattern(pattern), describe)


# The user asks to be reminded.
REMINDER_RULES = [
    build_rule(
        "remind me to call her",
        rf"{USER_SUBJECT}{CUES}{REMINDER_LEAD} (?:to|i|we) {CUES}{ANY_ACTION}",
        get_action,
    ),
    build_rule("todo: call her", rf"{REMINDER_LEAD} {KNOWN_ACTION}", get_action),
    build_rule(
        "next step is a call with her boss",
        rf"{REMINDER} is (?P<object>an? (?:\w+ )?{PLANNED_ENCOUNTER}\b.*)",
        prefix_object("set up"),
    ),
    build_rule(
        "todo: slides for the board",
        rf"(?:{REMINDER}: (?!no |not |s?he )|(?=make sure ))(?P<action>.+)",
        get_action,
    ),
    build_rule(
        "remind me about the invoice",
        r"remind me (?:about|of) (?P<object>.+)",
        prefix_object("follow up on"),
    ),
    build_rule(
        "don't forget her birthday",
        r"(?:don't|do not) forget (?P<object>.+)",
        prefix_object("remember"),
    ),
]

# The user has promised or owes something.
USER_PROMISE_RULES = [
    build_rule(
        "I said I would call her",
        rf"{USER_SUBJECT}{PROMISE}(?: that)? (?:i|we) (?:would|will|could|can) {CUES}{ANY_ACTION}",
        get_action,
    ),
    build_rule(
        "I told her she would have the deck",
        rf"{USER_SUBJECT}(?:told|promised) {RECIPIENT} (?:that )?(?:he|she|they) "
        r"(?:would|will|could) (?:have|get|see) (?P<object>.+)",
        describe_owed_item,
    ),
    build_rule(
        "I haven't sent the receipts yet",
        rf"(?:i|we) {ADVERBS}(?:never|haven't|have not) {ADVERBS}(?P<verb>\w+) (?P<object>.+)",
        describe_omission,
    ),
    build_rule(
        "I have a quote to finish",
        rf"(?:i|we) {ADVERBS}have (?P<action>{DETERMINER} [^,]+ to (?:do|finish|send)\b.*)",
        get_action,
    ),
    build_rule(
        "I said she would hear from me",
        rf"{USER_SUBJECT}{PROMISE} (?:he|she|they) (?:would|will) hear (?:back )?from "
        r"(?:me|us)(?P<object>.*)",
        prefix_object("get back to them"),
    ),
    build_rule(
        "I owe a quote",
        rf"{USER_SUBJECT}owe (?!him|her|them)(?P<object>(?:an? )?{DELIVERABLE}\b.*)",
        describe_delivery,
    ),
    build_rule(
        "I owe her the deck",
        rf"{USER_SUBJECT}owe {RECIPIENT} {NOT_A_FIGURATIVE_DEBT}(?P<object>.+)",
        describe_owed_item,
    ),
    build_rule(
        "I promised her the deck",
        rf"{USER_SUBJECT}promised {RECIPIENT} (?P<object>(?!that){DETERMINER} .+)",
        describe_owed_item,
    ),
    build_rule(
        "I promised her two samples",
        rf"{USER_SUBJECT}promised (?P<recipient>him|her|them) (?P<object>{COUNT} .+)",
        describe_owed_item,
    ),
    build_rule(
        "I promised a quote",
        rf"{USER_SUBJECT}promised (?P<object>(?!to )(?:an? |some |{NAMED_DELIVERABLE}).*)",
        describe_delivery,
    ),
    build_rule(
        "I promised her that parking is free",
        rf"{USER_SUBJECT}promised(?: \w+)? that (?P<object>.+)",
        prefix_object("make sure"),
    ),
    build_rule(
        "I keep putting off calling her",
        rf"{USER_SUBJECT}{CUES}(?:get a?round to|(?:have been|keep) putting off) {GERUND_ACTION}",
        convert_gerund,
    ),
]

# These precede USER_OBLIGATION_RULES, which would take "will call me" for the user's action.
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
        rf"{NO_SUBJECT}(?P<action>(?:send|get|email|call|let) (?:me|us) (?!to |see|think).+)",
        describe_awaited_action,
    ),
]

# The user must, may or plans to act.
USER_OBLIGATION_RULES = [
    build_rule(
        "I need to call her",
        rf"{EXPLICIT_OR_IMPLIED_I}{ADVERBS}{OBLIGATION} {CUES}{ANY_ACTION}",
        get_action,
    ),
    build_rule(
        "we should meet",
        rf"(?:{USER_SUBJECT}{OBLIGATION}|{SUGGESTION}|me to) {CUES}{KNOWN_ACTION}",
        get_action,
    ),
    build_rule(
        "I could introduce him",
        rf"{USER_SUBJECT}(?:can|could|might|may) {CUES}(?P<action>{PLAIN_ACTION}\b.*)",
        get_action,
    ),
    build_rule(
        "I need a copy of the lease", rf"i {ADVERBS}need {DELIVERABLE_OBJECT}", prefix_object("get")
    ),
    build_rule(
        "need her tax number",
        rf"{USER_SUBJECT}need (?P<object>(?:his|her|their) .+|(?!to ).+ (?:from|off) .+)",
        prefix_object("get"),
    ),
    build_rule("worth checking in", rf"{IT_IS}worth {GERUND_ACTION}", convert_gerund),
    build_rule(
        "worth a call",
        rf"{IT_IS}(?P<action>(?:worth an?|one more) (?:quick )?{PLANNED_ENCOUNTER}\b.*)",
        get_action,
    ),
    build_rule(
        "I am sending the deck",
        rf"{USER_SUBJECT}(?:am|are|will be) {ADVERBS}(?={PLANNED_GERUND}){GERUND_ACTION}",
        convert_gerund,
    ),
    build_rule(
        "sending her the deck",
        rf"(?={PLANNED_GERUND} (?:him|her|them|the)\b){GERUND_ACTION}",
        convert_gerund,
    ),
]

# These precede REQUEST_RULES, which would take "waiting on the brief" for the contact's request.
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

# The contact asks the user for an action or a thing.
REQUEST_RULES = [
    build_rule(
        "she asked me to call",
        rf"{CONTACT_SUBJECT}(?:has |is )?{REQUEST} {CUES}{KNOWN_ACTION}",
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

# The contact has promised or owes something.
CONTACT_PROMISE_RULES = [
    build_rule(
        "he said he would get back to me",
        rf"{CONTACT_SUBJECT}(?:{PROMISE}(?: that)? (?:he|she|they) )?{FUTURE} {ADVERBS}"
        rf"(?P<action>{AWAITED_ACTION}\b.*)",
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
        rf"{NO_SUBJECT}(?P<action>(?:get|come) back to (?:me|us)\b.*)",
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

# The clause names a thing, and nobody who acts.
IMPERSONAL_RULES = [
    build_rule(
        "sympathy card for her mother",
        rf"(?P<object>{GREETING} (?:note|card|gift|email|text)\b(?! {FINITE}).*)",
        describe_delivery,
    ),
    build_rule(
        "sign-off needed from him",
        rf"{NEEDED_OBJECT} from (?:him|her|them)",
        prefix_object("waiting for"),
    ),
    build_rule("deposit needed", NEEDED_OBJECT, prefix_object("get")),
    build_rule(
        "the quote needs to go out",
        rf"(?!you )(?:the )?(?P<action>(?:{NAME_WORD} ){{1,5}}{PASSIVE_OBLIGATION}\b.*)",
        get_action,
    ),
]

# The least specific patterns come last.
FALLBACK_RULES = [
    build_rule(
        "we left it that I would call",
        rf"(?:i|we|the \w+ is) (?:{AFFIRMATIVE_WORD} ){{0,4}}?(?:i|we) (?:would|{OBLIGATION}) "
        rf"{CUES}{KNOWN_ACTION}",
        get_action,
    ),
    build_rule("call her", rf"(?={ACTION}\b){KNOWN_ACTION}", get_imperative),
    build_rule("badger him about it", rf"(?P<action>{UNKNOWN_IMPERATIVE}\b.*)", get_imperative),
]

RULES = [
    *REMINDER_RULES,
    *USER_PROMISE_RULES,
    *CONTACT_OBLIGATION_RULES,
    *USER_OBLIGATION_RULES,
    *WAITING_RULES,
    *REQUEST_RULES,
    *CONTACT_PROMISE_RULES,
    *IMPERSONAL_RULES,
    *FALLBACK_RULES,
]

# Only with a date is the present tense a plan: "I send the scope Friday, she signs Monday".
DATED_RULES = [
    build_rule("I send the scope", rf"i {ADVERBS}(?!{LIFE_EVENT}\b){KNOWN_ACTION}", get_action),
    build_rule(
        "she signs the lease",
        rf"(?P<subject>{PERSON}) (?P<verb>{AWAITED_VERB})s\b(?P<object>.*)",
        describe_awaited_present,
    ),
    build_rule(
        "she will measure the kitchen",
        rf"(?P<subject>{PERSON}|they(?= will decide)) {FUTURE} "
        rf"{ADVERBS}(?!{LIFE_EVENT}\b){KNOWN_ACTION}",
        describe_awaited_action,
    ),
    build_rule("try", r"(?P<action>try)", get_action),
]
