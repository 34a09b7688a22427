"""The pattern fragments that several rule modules share, such as the subject "she" or "I"."""

from warmlist.voice_notes.extraction.lexicon.cues import OBLIGATION
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, AUXILIARY, MEETING, NON_ACTION
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    ADVERBS,
    DELIVERABLE,
    DETERMINER,
    MODIFIERS,
    POSSESSIVE,
    PREPOSITION,
    SUBJECT_PRONOUN,
)

NAME_WORD = rf"(?!(?:{SUBJECT_PRONOUN}|{AUXILIARY}|it|that|this|nobody|no|not|never)\b)[^ ]+"
# "she", "Maya Chen", "her accountant", and "Will" as a name
THIRD_PARTY = rf"(?:he|she|they|will|(?:{POSSESSIVE} |the )?{NAME_WORD}(?: {NAME_WORD})??)"
# A subject is optional, because people leave it out: "Need to call", "Wants a quote".
USER_SUBJECT = rf"(?:(?:(?:\w+ and )?i|we) )?{ADVERBS}(?:have (?=\w+ed\b|told|said))?"
CONTACT_SUBJECT = rf"(?:(?P<subject>{THIRD_PARTY}) )??{ADVERBS}"
# Any number of cues can stack: "I said I would try to remember to call".
STACKED_CUES = rf"(?:{ADVERBS}{OBLIGATION} )*{ADVERBS}"
NOT_A_VERB = rf"(?:{ADVERBS}{NON_ACTION}|{DETERMINER}|{PREPOSITION}|{SUBJECT_PRONOUN}|{OBLIGATION})"
# Not "going to Chicago": a verb is in lower case and has an object.
PLAUSIBLE_VERB = r"(?-i:[a-z])[\w-]* \w"
# After an unambiguous cue any word is taken for the verb, so the lexicon is not a limit.
ANY_ACTION = rf"(?P<action>(?!(?:{NOT_A_VERB}|it)(?!\w))(?:{ACTION}\b|{PLAUSIBLE_VERB}).*)"
KNOWN_ACTION = rf"(?P<action>(?!{NON_ACTION}(?!\w))(?:{ACTION}|{MEETING})\b.*)"
GERUND_ACTION = r"(?P<action>\w+ing\b.*)"
# "the revised kitchen quote"
NAMED_DELIVERABLE = rf"{MODIFIERS}{DELIVERABLE}\b"
DELIVERABLE_OBJECT = rf"(?P<object>{NAMED_DELIVERABLE}.*)"
