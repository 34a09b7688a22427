"""The pattern fragments that the follow-up rules are assembled from."""

from warmlist.voice_notes.extraction.cues import (
    OBLIGATION,
    REMINDER,
)
from warmlist.voice_notes.extraction.verbs import (
    ACTION,
    AUXILIARY,
    FINITE,
    MEETING,
    NON_ACTION,
)
from warmlist.voice_notes.extraction.vocabulary import (
    ADVERBS,
    DELIVERABLE,
    DETERMINER,
    NAME,
    POSSESSIVE,
    PREPOSITION,
    SUBJECT_PRONOUN,
    SUBORDINATOR,
    TOPIC_NOUN,
)
from warmlist.voice_notes.patterns import build_alternation

NAME_WORD = rf"(?!(?:{SUBJECT_PRONOUN}|{AUXILIARY}|it|that|this|nobody|no|not|never)\b)[^ ]+"
# "she", "Maya Chen", "her accountant", and "Will" as a name
THIRD_PARTY = rf"(?:he|she|they|will|(?:{POSSESSIVE} |the )?{NAME_WORD}(?: {NAME_WORD})??)"
PERSON = rf"(?:he|she|(?!i |we |they |it ){NAME})"
# A subject is optional, because people leave it out: "Need to call", "Wants a quote".
USER_SUBJECT = rf"(?:(?:(?:\w+ and )?i|we) )?{ADVERBS}(?:have (?=\w+ed\b|told|said))?"
CONTACT_SUBJECT = rf"(?:(?P<subject>{THIRD_PARTY}) )??{ADVERBS}"
# Only these cues are the user's without "I": "need to call", "promised to call".
EXPLICIT_OR_IMPLIED_I = r"(?:i |(?=need|must|have|got|prom))"
# An empty `subject` group, which the describers read as "they".
NO_SUBJECT = r"(?P<subject>)"
NOT_THE_USER = r"(?!(?:from )?(?:me|us|my|our)\b)"
# "I owe her one"
NOT_A_FIGURATIVE_DEBT = r"(?!(?:one|big time|a lot)$)"
# The three parts of "she | owes me | the brief"
DEBTOR = rf"(?:{THIRD_PARTY} |(?=owes (?:me|us)))"
OWES_USER = r"(?:owes(?: me| us)?|(?:owe|(?:has )?promised) (?:me|us))"
OWED_OBJECT = rf"(?P<object>(?!that|to |for |me |us |{SUBJECT_PRONOUN} ).+)"
# Any number of cues can stack: "I said I would try to remember to call".
CUES = rf"(?:{ADVERBS}{OBLIGATION} )*{ADVERBS}"
# "remind me", "next step for me is", "todo:"
REMINDER_LEAD = rf"{REMINDER}(?: is)?(?: for me)?[:,]?(?: is| are)?"
NOT_A_VERB = rf"(?:{ADVERBS}{NON_ACTION}|{DETERMINER}|{PREPOSITION}|{SUBJECT_PRONOUN}|{OBLIGATION})"
# Not "going to Chicago": a verb is in lower case and has an object.
PLAUSIBLE_VERB = r"(?-i:[a-z])[\w-]* \w"
# After an unambiguous cue any word is taken for the verb, so the lexicon is not a limit.
ANY_ACTION = rf"(?P<action>(?!(?:{NOT_A_VERB}|it)(?!\w))(?:{ACTION}\b|{PLAUSIBLE_VERB}).*)"
KNOWN_ACTION = rf"(?P<action>(?!{NON_ACTION}(?!\w))(?:{ACTION}|{MEETING})\b.*)"
# "send me the recipe", "let us know"
ACTION_FOR_USER = rf"(?P<action>(?:{ACTION}(?: to)?|let) (?:me|us)\b.*)"
CONTACT_DUTY = r"(?P<action>(?:sign|send|confirm|approve|get back to (?:me|us))\b.*)"
GERUND_ACTION = r"(?P<action>\w+ing\b.*)"
PLANNED_GERUND = build_alternation(
    """sending, calling, emailing, following, introducing, getting back, dropping, putting,
    drafting, ringing, texting, writing, preparing, bringing, mailing, posting, chasing, quoting"""
)
AWAITED_GERUND = build_alternation(
    """(?:re)?sending, emailing, forwarding, (?:getting|coming) back to, mailing,
    (?:getting|giving|bringing|calling|texting|paying|introducing|letting) (?:me|us)"""
)
PLANNED_ENCOUNTER = build_alternation(
    "call, ring, email, text, nudge, visit, chat, demo, meeting, follow[ -]up, try"
)
GREETING = build_alternation("congrats, congratulations, thank you, sympathy, get well, birthday")
HAS_TO = r"(?:needs?|has|have|(?:has |have )?got) to"
BE_DELIVERED = r"(?:go (?:out|in|to|off|back)|go$|be (?:\w+ed|sent|done|paid|in$|ready|with|out$))"
CHORE_GERUND = r"(?:chas|sort|send|sign|updat|do|book|fix|check|remind|call|finish|pay|order)ing"
# "Has to be filed", "needs to be with him", "needs chasing"
PASSIVE_OBLIGATION = rf"(?:still )?(?:{HAS_TO} {BE_DELIVERED}|needs? {CHORE_GERUND})"
# Up to three words before a noun.
MODIFIERS = rf"(?:(?!(?:{PREPOSITION}|no)\b)[^ ]+ ){{0,3}}"
# "the revised kitchen quote"
NAMED_DELIVERABLE = rf"{MODIFIERS}{DELIVERABLE}\b"
DELIVERABLE_OBJECT = rf"(?P<object>{NAMED_DELIVERABLE}.*)"
NEEDED_OBJECT = rf"(?P<object>{NAMED_DELIVERABLE}) (?:is |are )?(?:needed|required)"
RECIPIENT = r"(?P<recipient>(?!to\b)[^ ]+)"
IT_IS = rf"(?:it )?(?:is |(?:might|would|may) be )?{ADVERBS}"
NOT_AN_IMPERATIVE = build_alternation(
    r"""\w+(?:ing|s|ly|en|wise), both, all, either, neither, poor, lucky, bless, trust, only, even,
    beat, taught, shown, understood, surprise, reali[sz]e, reckon, remember, regret, respect,
    love, hate, half, twice, double, worth, quite, not, same, near, under, behind, off, up, down"""
)
# The form of an unknown first word, or its object, shows that it is a verb:
# "diarise a call", "reset it", "badger him about it".
UNKNOWN_VERB = rf"(?!(?:{NOT_A_VERB}|{SUBORDINATOR}|{FINITE}|{TOPIC_NOUN}|{NOT_AN_IMPERATIVE})\b)"
UNKNOWN_IMPERATIVE = UNKNOWN_VERB + build_alternation(
    rf"""\w+(?:i[sz]e|ify) (?:an?|the|his|her), re\w+ it,
    [a-z]+ (?:the|his|their)(?!.* {AUXILIARY}\b), [a-z]+ (?:him|them)(?= ),
    [a-z]+ her (?:about|on|for|an?|the|re|up)"""
)
AFFIRMATIVE_WORD = r"(?!not|never|\w+n't|if)[^ ]+"
