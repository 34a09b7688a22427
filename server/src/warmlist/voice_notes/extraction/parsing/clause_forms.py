"""The forms of the clauses that depend on another: "scratch that", "owe him:", "due Friday"."""

from warmlist.voice_notes.extraction.analysis.syntax import has_verb, is_negated
from warmlist.voice_notes.extraction.follow_ups.rule_fragments import CONTACT_SUBJECT, USER_SUBJECT
from warmlist.voice_notes.extraction.lexicon.cues import REMINDER, REQUEST_FOR_OBJECT
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    ADVERBS,
    DELIVERABLE,
    NAME,
    THING_PRONOUN,
)
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, join_forms

_WITHDRAWAL = r"(?:never ?mind|(?:i )?(?:already )?did|already done|(?:already )?sent)"
RETRACTION = compile_pattern(
    # "no wait, scratch that"
    r"(?:no,? )?(?:wait,? )?(?:scratch|scrap|cancel|forget|ignore) that",
    # "already sent it"
    rf"{_WITHDRAWAL}(?: that| it)?(?: already)?$",
)

SUPPLYING = r"(?:(?:send|give|get|bring)(?: to)?(?: [^ ]+)?|order|buy|prepare|prep)"
# "todo", "need to"
REMINDER_HEADER = compile_pattern(
    rf"{REMINDER}|to do|next|me|mine|{USER_SUBJECT}(?:need|have|promised) to"
)
LIST_HEADER = compile_pattern(
    REMINDER_HEADER.pattern,
    rf"{USER_SUBJECT}(?:owe|promised|waiting (?:on|for))(?: [^ ]+)?(?: for)?",  # "owe him"
    rf"{USER_SUBJECT}(?:need to |to )?{SUPPLYING}",  # "need to send her"
    rf"{CONTACT_SUBJECT}(?:{REQUEST_FOR_OBJECT}|owes(?: me| us)?|(?:will|to) send)",  # "she wants"
)
# These head a list even without a colon.
BARE_HEADER = compile_pattern(r"to ?dos?|next steps|action items|(?:i )?owe [^ ]+|waiting on")

_SPEAKER = rf"(?:i |we )?{ADVERBS}(?:will |should |need to |have to |got to |can |must )?"
WANTS = r"(?:needs?|wants?|would like|expects?)"

# With its date removed, the clause says that the thing just mentioned has to be done by then.
DEMAND = compile_pattern(
    # "she needs it signed"
    rf"(?:\w+ )?(?:{WANTS}|is expecting) {THING_PRONOUN}(?: \w+)?(?: \w+)?",
    r"(?:\w+ )?(?:needs?|wants?) (?:an? )?(?:answer|reply|response|to know)",  # "wants an answer"
    r"(?:(?:it|that|this|which) (?:is|are) )?due(?: back| in)?(?: to (?:him|her|them))?",  # "due"
    r"(?:the |[^ ]+'s )?deadline(?: for \w+)?(?: is)?(?: noon)?",  # "the deadline is"
    r"(?:all|both|everything)(?: of (?:it|them))?(?: due| done| needed)?|needed",  # "both due"
    # "I will do it"
    rf"{_SPEAKER}(?:do|get|sort|have|fix) {THING_PRONOUN}(?: done| out| sorted| ready)?",
    r"(?:it |that |this )?(?:has|needs) (?:to (?:be|go|happen)(?: \w+)?|\w+ing)",  # "has to go out"
    r"(?:that|it|this) is (?:on me|mine|my job)",  # "that is on me"
)
_TIMING_HEDGE = build_alternation(
    """let's say, remind me, ideally, preferably, realistically, target, works(?: best)?, latest,
    no later, tops, max, for sure, hopefully, best to"""
)
_REPORTED = r"(?:(?:\w+ )?(?:said|says|swore|promised) )"
# With its date removed, the clause only says when the previous follow-up is due.
_TIMING = join_forms(
    _TIMING_HEDGE,
    r"(?:i |we |he |she |they )?(?:said|says)",  # "she said"
    r"(?:i am |we are )?aim(?:ing)?(?: for)?",  # "aiming for"
    r"(?:i|we) (?:will|should|am going to)(?: give \w+)?",  # "I will give it"
    r"(?:it|that) (?:would be|is) (?:best|good|ideal)",  # "that would be best"
    # "we pencilled it in"
    rf"(?:i |we )?(?:have )?(?:pencill?ed|agreed|settled)(?: on| in| {THING_PRONOUN} in)?"
    r"(?: at \w+)?",
    # "she said I should have it back"
    rf"{_REPORTED}?(?:i |we )?(?:should|will|would|expect to) have {THING_PRONOUN}(?: back)?",
    r"(?:i |we )?told (?:him|her|them)(?: yes| sure)?",  # "I told her"
    r"(?:i will |best to )?leave it",  # "best to leave it"
    r"(?:i )?promised(?: him| her| them| it)?",  # "I promised her"
    r"(?:\w+ )?(?:said to )?give (?:him|her|them)",  # "she said to give her"
)
# With its date removed, the clause says when something awaited comes.
ARRIVAL = compile_pattern(
    r"(?:it |they )?(?:should|will) (?:be (?:in|back|ready|here|done)|arrive)|eta|expected"
)
# The empty form is a clause that holds only a date.
DEADLINE_CLAUSE = compile_pattern(DEMAND.pattern, _TIMING, ARRIVAL.pattern, "")

CONDITION_CLAUSE = compile_pattern(r"(?:if|when|once|after|before|as soon as|unless|next time) ")

NOUN_USE = compile_pattern(rf"(?!intro|update|reply|answer){DELIVERABLE} (?:to|due|from)\b")
# At the start of a sentence, a capital does not make "Yard signs" a name and a verb.
PLURAL_NOUN_USE = compile_pattern(rf"{NAME} (?:calls|emails|reviews|signs)\b")


def is_list_header(clause: str, has_colon: bool) -> bool:
    header = LIST_HEADER.fullmatch(clause)
    return bool(header and (has_colon or BARE_HEADER.fullmatch(clause)))


def is_verb_used_as_noun(clause: str, is_sentence_start: bool) -> bool:
    """Tell the thing "quote to Sam" from the instruction "quote the roof"."""
    is_noun = NOUN_USE.match(clause) or (is_sentence_start and PLURAL_NOUN_USE.match(clause))
    return bool(is_noun) and not has_verb(clause)


def is_verbless(clause: str) -> bool:
    return bool(clause) and not has_verb(clause) and not is_negated(clause)
