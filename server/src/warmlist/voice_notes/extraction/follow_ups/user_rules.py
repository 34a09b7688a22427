"""What the user commits to: "remind me to call", "I owe her the deck", "I need to call"."""

from warmlist.voice_notes.extraction.follow_ups.instructions import (
    convert_gerund,
    describe_delivery,
    describe_omission,
    describe_owed_item,
    get_action,
    prefix_object,
)
from warmlist.voice_notes.extraction.follow_ups.rule import build_rule
from warmlist.voice_notes.extraction.follow_ups.rule_fragments import (
    ANY_ACTION,
    DELIVERABLE_OBJECT,
    GERUND_ACTION,
    KNOWN_ACTION,
    NAMED_DELIVERABLE,
    STACKED_CUES,
    USER_SUBJECT,
)
from warmlist.voice_notes.extraction.lexicon.cues import OBLIGATION, PROMISE, REMINDER, SUGGESTION
from warmlist.voice_notes.extraction.lexicon.verbs import PLAIN_ACTION
from warmlist.voice_notes.extraction.lexicon.vocabulary import ADVERBS, DELIVERABLE, DETERMINER
from warmlist.voice_notes.patterns import build_alternation
from warmlist.voice_notes.spoken_dates.vocabulary import COUNT

# "remind me", "next step for me is", "todo:"
REMINDER_LEAD = rf"{REMINDER}(?: is)?(?: for me)?[:,]?(?: is| are)?"
PLANNED_ENCOUNTER = build_alternation(
    "call, ring, email, text, nudge, visit, chat, demo, meeting, follow[ -]up, try"
)
RECIPIENT = r"(?P<recipient>(?!to\b)[^ ]+)"
# "I owe her one"
NOT_A_FIGURATIVE_DEBT = r"(?!(?:one|big time|a lot)$)"
# Only these cues are the user's without "I": "need to call", "promised to call".
EXPLICIT_OR_IMPLIED_I = r"(?:i |(?=need|must|have|got|prom))"
IT_IS = rf"(?:it )?(?:is |(?:might|would|may) be )?{ADVERBS}"
PLANNED_GERUND = build_alternation(
    """sending, calling, emailing, following, introducing, getting back, dropping, putting,
    drafting, ringing, texting, writing, preparing, bringing, mailing, posting, chasing, quoting"""
)


# The user asks to be reminded.
REMINDER_RULES = [
    build_rule(
        "remind me to call her",
        rf"{USER_SUBJECT}{STACKED_CUES}{REMINDER_LEAD} (?:to|i|we) {STACKED_CUES}{ANY_ACTION}",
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
        rf"{USER_SUBJECT}{PROMISE}(?: that)? (?:i|we) (?:would|will|could|can) "
        rf"{STACKED_CUES}{ANY_ACTION}",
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
        rf"{USER_SUBJECT}{STACKED_CUES}(?:get a?round to|(?:have been|keep) putting off) "
        rf"{GERUND_ACTION}",
        convert_gerund,
    ),
]

# The user must, may or plans to act.
USER_OBLIGATION_RULES = [
    build_rule(
        "I need to call her",
        rf"{EXPLICIT_OR_IMPLIED_I}{ADVERBS}{OBLIGATION} {STACKED_CUES}{ANY_ACTION}",
        get_action,
    ),
    build_rule(
        "we should meet",
        rf"(?:{USER_SUBJECT}{OBLIGATION}|{SUGGESTION}|me to) {STACKED_CUES}{KNOWN_ACTION}",
        get_action,
    ),
    build_rule(
        "I could introduce him",
        rf"{USER_SUBJECT}(?:can|could|might|may) {STACKED_CUES}(?P<action>{PLAIN_ACTION}\b.*)",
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
