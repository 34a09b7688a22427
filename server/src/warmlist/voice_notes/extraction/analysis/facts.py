"""Classifies a clause that holds no commitment.

"She plays golf" is an interest, "budget is approved" is context, and "good call with Maya" is
phatic: a formula without content.
"""

from warmlist.voice_notes.extraction.lexicon.vocabulary import ADVERBS, HOBBY
from warmlist.voice_notes.extraction.protocol import ExtractionKind
from warmlist.voice_notes.patterns import (
    build_alternation,
    compile_pattern,
    compile_phrase,
    join_forms,
)

INTEREST_CUE = build_alternation(
    r"""(?:loves?|likes|enjoys?|adores?)(?! (?:the|our|my|it|that|us|me|what|how)\b), fan, buff,
    (?:is|are|really|big|very|getting|gotten|got|super) into, passionate about, obsessed with,
    keen on, interested in, curious about, crazy about, mad about, training for, hobby, hobbies,
    (?:is|are|been|started) learning, collects, plays, coaches, volunteers,
    (?:took|taken|taking) up, avid, enthusiast, (?:free|spare) time, favou?rite, season tickets?,
    nerd, spends (?:\w+ )?weekends, read(?:s|ing) a lot"""
)
INTEREST = compile_phrase(rf"(?<!would ){INTEREST_CUE}|{HOBBY}")
NEGATED_INTEREST = compile_phrase(r"not|never|hates?|\w+n't|no longer")
PAST_ENCOUNTER = build_alternation(
    """coffee, lunch, dinner, breakfast, drinks?, chat, call, meeting, conversation, catch[ -]?up,
    talk, visit, session, demo, time, one, zoom, note, notes, update, debrief, recap"""
)
POSITIVE_ADJECTIVE = build_alternation(
    "good, great, nice, lovely, quick, productive, short, long, fun, brief, useful, fine"
)
COMPLETION_VERB = build_alternation(
    "had, finished, did, left, wrapped up, got out of, got back from, back from, out of"
)
ENCOUNTER_VERB = build_alternation(
    """met, saw, spoke, talked, chatted, caught up, ran into, bumped into, sat down,
    left(?! (?:an? |it |voicemail|message)), leaving,
    (?:got )?off the phone"""
)
META_COMMENT = build_alternation(
    """that is (?:it|all|about it|everything), thanks, bye, nothing, all good, will see, testing,
    no action, no follow[ -]?up, not much, done and dusted, fingers crossed, don't think,
    wouldn't hold, (?:he |she |they )?(?:said|says) (?:thanks|hi|hello), was like, should$,
    (?:that|this) (?:was|is)(?! (?:the|a|an|his|her|their|why|because|when)\\b), give me a,
    will be honest, (?:there is )?no need, (?:don't|do not) need, no rush"""
)
# "a really good phone call"
ENCOUNTER_PHRASE = (
    r"(?:an? |the |my |our )?(?:really |very |pretty )?"
    rf"(?:{POSITIVE_ADJECTIVE} )*(?:voice |phone )?{PAST_ENCOUNTER}"
)
# "with Maya", "this morning", but not "with Maya about pricing"
WHO_OR_WHEN = r"(?: (?:with|about|on|from|for|after)\b(?!.* about ).*| today| yesterday| this \w+)"
PHATIC_FORMS = [
    # "Had a good coffee with Maya"
    rf"(?:{COMPLETION_VERB} )?{ENCOUNTER_PHRASE}{WHO_OR_WHEN}?$",
    # "Met Maya", unless it says where or what about
    rf"{ENCOUNTER_VERB}\b(?!.* about )(?!.* (?:at|through|via) (?:the|a)\b)",
    # "Good to see her"
    rf"{POSITIVE_ADJECTIVE} (?:to (?:see|meet|catch)|seeing|meeting|catching|guy|day|stuff)\b",
    # "The call went well", "It is overdue", "I think so"
    rf"(?:the )?{PAST_ENCOUNTER}(?: with \w+)? (?:went|was)(?: \w+){{1,3}}$",
    r"(?:it|that|this|know|think|hope|guess|apologi[sz]ed|would rather)(?: \w+){0,3}$",
    # "Finished the Acme call"
    rf"{COMPLETION_VERB} (?:the|my|our) \w+ {PAST_ENCOUNTER}$",
    r"(?:went|ran) (?:long|over|well|fine|great)$",
    rf"{META_COMMENT}\b",
]
PHATIC_CLAUSE = compile_pattern(
    rf"(?:(?:\w+ and i|i|we) )?(?:have |am )?{ADVERBS}{join_forms(*PHATIC_FORMS)}"
)
# A longer clause says something, however it opens.
MAX_PHATIC_WORD_COUNT = 7
# The words after the formula: "spoke | with Maya".
MAX_PHATIC_REMAINDER_WORD_COUNT = 2


def classify_fact(clause: str) -> ExtractionKind | None:
    """Return INTEREST or CONTEXT, or None if `clause` has no content to extract."""
    if INTEREST.search(clause) and not NEGATED_INTEREST.search(clause) and not is_phatic(clause):
        return ExtractionKind.INTEREST
    return None if _is_only_phatic(clause) else ExtractionKind.CONTEXT


def is_phatic(clause: str) -> bool:
    return bool(PHATIC_CLAUSE.match(clause))


def _is_only_phatic(clause: str) -> bool:
    match = PHATIC_CLAUSE.match(clause)
    if not match or len(clause.split()) > MAX_PHATIC_WORD_COUNT:
        return False
    return len(clause[match.end() :].split()) <= MAX_PHATIC_REMAINDER_WORD_COUNT
