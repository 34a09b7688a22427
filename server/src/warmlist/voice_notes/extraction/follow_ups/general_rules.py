"""Forms without a cue, which are tried last: "deposit needed", "call her", "she signs Monday"."""

from warmlist.voice_notes.extraction.follow_ups.instructions import (
    describe_awaited_action,
    describe_awaited_present,
    describe_delivery,
    get_action,
    get_imperative,
    prefix_object,
)
from warmlist.voice_notes.extraction.follow_ups.rule import build_rule
from warmlist.voice_notes.extraction.follow_ups.rule_fragments import (
    KNOWN_ACTION,
    NAME_WORD,
    NAMED_DELIVERABLE,
    NOT_A_VERB,
    STACKED_CUES,
)
from warmlist.voice_notes.extraction.lexicon.cues import FUTURE, OBLIGATION
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, AUXILIARY, FINITE, LIFE_EVENT
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    ADVERBS,
    NAME,
    SUBORDINATOR,
    TOPIC_NOUN,
)
from warmlist.voice_notes.patterns import build_alternation

GREETING = build_alternation("congrats, congratulations, thank you, sympathy, get well, birthday")
NEEDED_OBJECT = rf"(?P<object>{NAMED_DELIVERABLE}) (?:is |are )?(?:needed|required)"
HAS_TO = r"(?:needs?|has|have|(?:has |have )?got) to"
BE_DELIVERED = r"(?:go (?:out|in|to|off|back)|go$|be (?:\w+ed|sent|done|paid|in$|ready|with|out$))"
CHORE_GERUND = r"(?:chas|sort|send|sign|updat|do|book|fix|check|remind|call|finish|pay|order)ing"
# "Has to be filed", "needs to be with him", "needs chasing"
PASSIVE_OBLIGATION = rf"(?:still )?(?:{HAS_TO} {BE_DELIVERED}|needs? {CHORE_GERUND})"

AFFIRMATIVE_WORD = r"(?!not|never|\w+n't|if)[^ ]+"
NOT_AN_IMPERATIVE = build_alternation(
    r"""\w+(?:ing|s|ly|en|wise), both, all, either, neither, poor, lucky, bless, trust, only, even,
    beat, taught, shown, understood, surprise, reali[sz]e, reckon, remember, regret, respect,
    love, hate, half, twice, double, worth, quite, not, same, near, under, behind, off, up, down"""
)
# The form of an unknown first word, or its object, shows that it is a verb:
# "diarise a call", "reset it", "badger him about it".
NOT_ANOTHER_WORD_CLASS = (
    rf"(?!(?:{NOT_A_VERB}|{SUBORDINATOR}|{FINITE}|{TOPIC_NOUN}|{NOT_AN_IMPERATIVE})\b)"
)
UNKNOWN_IMPERATIVE = NOT_ANOTHER_WORD_CLASS + build_alternation(
    rf"""\w+(?:i[sz]e|ify) (?:an?|the|his|her), re\w+ it,
    [a-z]+ (?:the|his|their)(?!.* {AUXILIARY}\b), [a-z]+ (?:him|them)(?= ),
    [a-z]+ her (?:about|on|for|an?|the|re|up)"""
)

PERSON = rf"(?:he|she|(?!i |we |they |it ){NAME})"
# "She signs Monday" is a promise, and "she flies Monday" is none.
PRESENT_TENSE_PROMISE = build_alternation(
    "call, confirm, decide, deliver, email, pay, review, send, sign"
)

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
        rf"{STACKED_CUES}{KNOWN_ACTION}",
        get_action,
    ),
    build_rule("call her", rf"(?={ACTION}\b){KNOWN_ACTION}", get_imperative),
    build_rule("badger him about it", rf"(?P<action>{UNKNOWN_IMPERATIVE}\b.*)", get_imperative),
]

# Only with a date is the present tense a plan: "I send the scope Friday, she signs Monday".
DATED_RULES = [
    build_rule("I send the scope", rf"i {ADVERBS}(?!{LIFE_EVENT}\b){KNOWN_ACTION}", get_action),
    build_rule(
        "she signs the lease",
        rf"(?P<subject>{PERSON}) (?P<verb>{PRESENT_TENSE_PROMISE})s\b(?P<object>.*)",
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
