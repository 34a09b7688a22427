"""Whether a clause can end. The patterns see the text before a gap: "I need to | ..."."""

from re import Pattern

from warmlist.voice_notes.extraction.lexicon.cues import OBLIGATION, REMINDER, SUGGESTION
from warmlist.voice_notes.extraction.lexicon.verbs import (
    ACTION,
    AUXILIARY,
    CONTACTING,
    PAST,
    THIRD_PERSON,
)
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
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
from warmlist.voice_notes.patterns import (
    build_alternation,
    compile_pattern,
    compile_phrase,
    join_forms,
)


def _compile_ending(*forms: str) -> Pattern[str]:
    return compile_phrase(f"{join_forms(*forms)}$")


FREQUENCY = build_alternation("never, always, usually, often, sometimes, rarely, mostly")

# Opens an inner clause: "ask | whether ...", "she | said ...".
EMBEDDING_WORD = compile_phrase(rf"(?:(?!that){SUBORDINATOR}|until|{REPORTING_VERB})(?= |$)")
# A cue whose action is still to come.
CUE_ONLY = compile_pattern(
    rf"^(?:(?:i|we) )?(?:{OBLIGATION} )?{REMINDER}(?: for me)?(?: is| are)?[:,]?$",  # "remind me"
    r"^(?:i |we )?owe \w+:$",  # "owe him:"
)
# An object that ends on one of these is complete, so a verb after it is no part of it.
CLOSED_OBJECT = _compile_ending(
    DELIVERABLE,
    rf"him|them|{CONTACTING} her|it|back|asap",  # "call her"
    r"\d+ ?[ap]m",  # "at 3pm"
    r"(?:day|week)s? (?:before|after|later)",  # "two days later"
)
OPEN_WORD = join_forms(
    rf"{SUBJECT_PRONOUN}(?: (?:will|would|should|must|can|could|might|{ADVERB}))?",  # "she might"
    rf"(?:i|we) (?:have|will|would)(?: {ADVERB})*",  # "I will also"
    r"the|an?|their|my|our|of|and|or|very|no|not|i am|is|are",
    rf"(?!that){SUBORDINATOR}",  # "because"
    r"(?<!thank )you|might be",
    r"(?:need|have|got|going|want|me) to",
)
# No clause ends on these words.
OPEN_ENDING = _compile_ending(rf"{OPEN_WORD},?")
# A subject after these words starts an embedded clause.
EMBEDDING_ENDING = _compile_ending(
    REPORTING_VERB,  # "tell her | I am late"
    r"(?<!about )(?<!on )that",  # not "call about that | she is keen"
    r"before|after|until|till|as|than|like|time",  # "call before | she leaves"
    r"everything|(?<!hear )anything|something|suggested|asked",  # "something | she said"
    r"(?:^|to |and )(?:check|ensure|confirm)",  # "need to check | she has it"
)
# A verb after these words is an infinitive, a noun or someone's habit.
IMPERATIVE_BLOCKER = _compile_ending(
    rf"to|{AUXILIARY}|{ADVERB}|{FREQUENCY}",  # "they want to | call"
    rf"(?!her|that){DETERMINER}",  # "the | call"
    rf"{OBLIGATION}|{SUGGESTION}|help(?: \w+)?|let \w+|may|cannot",  # "let him | call"
    r"you|who|people|for|per|double|prefers|likes|hates|by|via",  # "prefers | email"
    r"(?:i|we) go",  # "I go | see him"
    rf"(?:an?|the|our|their|next) {NOUN_MODIFIER}",  # "a quick | call"
)
# A noun after these words is an object.
OBJECT_EXPECTED = _compile_ending(
    PREPOSITION,  # "ask about | the budget"
    rf"(?<!the ){ACTION}|{AUXILIARY}|{THIRD_PERSON}",  # "review | the budget"
    rf"{ADVERB}|{FREQUENCY}|{REPORTING_VERB}|{OBLIGATION}",  # "she said | the budget"
    rf"that|his|(?:{PREPOSITION}|and) her",  # "about her | budget"
    # "send Sam | the budget"
    rf"(?:send|sent|give|get|show|email|owe) (?:{OBJECT_PRONOUN}|(?!it|th|over|out)\w+)",
)
# The object has only begun.
NOUN_EXPECTED = _compile_ending(
    rf"{PREPOSITION}|{ACTION}|{THIRD_PERSON}|{PAST}|{DETERMINER}",  # "ask about | test results"
    r"new|final|full|\w+'s|need|good|great|big|small|bulk|up|out",  # "new | order form"
)
# These verbs need no object, so they share none with the next verb: "call | and send the deck".
SELF_CONTAINED = compile_phrase(rf"{CONTACTING}|re-\w+|invoice")
USER_PLAN = join_forms(
    r"(?:i|we)\b",
    r".*\b(?:me|us) to\b",  # "she wants me to"
    r".*\b(?:i|we) (?:would|could|should)\b",  # "she said I should"
    rf"{REMINDER}|{OBLIGATION}|{ACTION}\b",  # "need to", "call"
)
# "They want to hire | and build a team": the second verb is theirs too.
THIRD_PARTY_PLAN = compile_pattern(
    rf"(?!{USER_PLAN})(?:they\b|.*\b(?:to|will|would|can|could|might|should)\b)"
)
