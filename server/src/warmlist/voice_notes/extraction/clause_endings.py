"""Whether a clause can end. The patterns see the text before a gap between two words."""

from warmlist.voice_notes.extraction.cues import OBLIGATION, REMINDER, SUGGESTION
from warmlist.voice_notes.extraction.verbs import (
    ACTION,
    AUXILIARY,
    CONTACTING,
    PAST,
    THIRD_PERSON,
)
from warmlist.voice_notes.extraction.vocabulary import (
    ADVERB,
    DELIVERABLE,
    DETERMINER,
    NOUN_MODIFIER,
    OBJECT_PRONOUN,
    PREPOSITION,
    REPORTING_VERB,
    SUBJECT_PRONOUN,
    SUBORDINATOR,
)
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, compile_phrase

FREQUENCY = build_alternation("never, always, usually, often, sometimes, rarely, mostly")

# Opens an inner clause: "ask | whether ...", "she | said ...".
EMBEDDING_WORD = compile_phrase(rf"(?:(?!that){SUBORDINATOR}|until|{REPORTING_VERB})(?= |$)")
# A cue whose action is still to come: "remind me", "next steps:", "owe him:".
CUE_ONLY = compile_pattern(
    rf"^(?:(?:i|we) )?(?:{OBLIGATION} )?{REMINDER}(?: for me)?(?: is| are)?[:,]?$"
    r"|^(?:i |we )?owe \w+:$"
)
# An object that ends on one of these is complete, so a verb after it is no part of it.
CLOSED_OBJECT = compile_phrase(
    rf"(?:{DELIVERABLE}|him|them|{CONTACTING} her|it|back|asap|\d+ ?[ap]m"
    r"|(?:day|week)s? (?:before|after|later))$"
)
# No clause ends on these words.
OPEN_ENDING = compile_phrase(
    rf"(?:{SUBJECT_PRONOUN}(?: (?:will|would|should|must|can|could|might|{ADVERB}))?"
    rf"|(?:i|we) (?:have|will|would)(?: {ADVERB})*"
    rf"|the|an?|their|my|our|of|and|or|very|no|not|i am|is|are|(?!that){SUBORDINATOR}"
    r"|(?<!thank )you|might be|(?:need|have|got|going|want|me) to),?$"
)
# A subject after these words starts an embedded clause: "tell her | I am late".
EMBEDDING_ENDING = compile_phrase(
    rf"(?:{REPORTING_VERB}|(?<!about )(?<!on )that|before|after|until|till|as|than|like|time"
    r"|everything|(?<!hear )anything|something|suggested|asked"
    r"|(?:^|to |and )(?:check|ensure|confirm))$"
)
# A verb after these words is an infinitive or a noun: "they want to | call", "a quick | call".
IMPERATIVE_BLOCKER = compile_phrase(
    rf"(?:to|{AUXILIARY}|{ADVERB}|{FREQUENCY}|(?!her|that){DETERMINER}|{OBLIGATION}|{SUGGESTION}"
    r"|help(?: \w+)?|let \w+|may|cannot|you|who|people|for|per|double|prefers|likes|hates|by|via"
    rf"|(?:i|we) go|(?:an?|the|our|their|next) {NOUN_MODIFIER})$"
)
# A noun after these words is an object: "ask about | the budget".
OBJECT_EXPECTED = compile_phrase(
    rf"(?:{PREPOSITION}|(?<!the ){ACTION}|{AUXILIARY}|{THIRD_PERSON}|{ADVERB}|{FREQUENCY}"
    rf"|{REPORTING_VERB}|{OBLIGATION}|that|his|(?:{PREPOSITION}|and) her"
    rf"|(?:send|sent|give|get|show|email|owe) (?:{OBJECT_PRONOUN}|(?!it|th|over|out)\w+))$"
)
# The object has only begun: "send | order form", "ask about | test results".
NOUN_EXPECTED = compile_phrase(
    rf"(?:{PREPOSITION}|{ACTION}|{THIRD_PERSON}|{PAST}|{DETERMINER}|new|final|full|\w+'s|need"
    r"|good|great|big|small|bulk|up|out)$"
)
# These verbs need no object, so they share none with the next verb: "call | and send the deck".
SELF_CONTAINED = compile_phrase(rf"{CONTACTING}|re-\w+|invoice")
# "They want to hire | and build a team": the second verb is theirs too.
THIRD_PARTY_PLAN = compile_pattern(
    r"(?!(?:i|we)\b|.*\b(?:me|us) to\b|.*\b(?:i|we) (?:would|could|should)\b"
    rf"|{REMINDER}|{OBLIGATION}|{ACTION}\b)"
    r"(?:they\b|.*\b(?:to|will|would|can|could|might|should)\b)"
)
