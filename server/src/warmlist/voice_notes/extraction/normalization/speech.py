"""Rewrites of spoken forms: "gonna", "she's", and a recogniser's "cold bag" for "call back"."""

from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, PAST, PLAIN_ACTION
from warmlist.voice_notes.extraction.lexicon.vocabulary import ADVERBS, OBJECT_PRONOUN
from warmlist.voice_notes.patterns import build_alternation
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH, WEEKDAY

ADJECTIVE = build_alternation(
    "interested, excited, worried, based, married, supposed, concerned, obsessed"
)
PARTICIPLE = rf"(?:been|done|gone|taken|seen|(?!{ADJECTIVE}\b){PAST})"
# After one of these, "Maya's" means "Maya is" and is not a possessive.
PREDICATE = build_alternation(
    r"""sending, a, an, the, not, on, in, into, off, out, up, away, back, due, gone, really, very,
    still, also, interested, keen, happy, next, tomorrow, going, leaving, moving, getting, having,
    looking, \w+ing (?:for|to|a|an|the|me|his|her|their|about)"""
)
OBJECT_START = build_alternation("me, us, to, a, an, the, his, her, their")
SCHEDULED_NOUN = build_alternation(
    "slot, session, meeting, call, appointment, class, lesson, shift, order"
)
OPENING_INSTRUCTION = build_alternation(
    f"""call back (?:on |by )?(?:{WEEKDAY}|tomorrow|next|about|in), remind me to,
    (?:send|email|ask|introduce) (?:him|her), follow up (?:with|on) (?:him|her|them)"""
)
INFORMAL_REWRITES = [
    ("gonna", "going to"),
    ("wanna", "want to"),
    ("gotta", "got to"),
    ("hafta", "have to"),
    ("lemme", "let me"),
    ("imma|i'?mma", "I will"),
    (r"(fix|go)in'?(?= to\b)", r"\1ing"),  # "fixin' to"
    ("e[- ]mail", "email"),
    # "set a reminder"
    ("(?:set|put|add|make) (?:in )?(?:a )?reminder(?: in)?(?: for)?", "remind me"),
    (r"(to|will|should|must) follow-?up", r"\1 follow up"),  # "to follow-up"
    ("should i", "I should"),
    ("(do|does|did|has|have|is|wo)nt", r"\1n't"),  # "dont"
    ("(s?he)s", r"\1's"),  # "shes"
    ("they(ll|re)", r"they'\1"),  # "theyll"
    ("lets(?= (?:meet|talk|catch|set|do|get|say))", "let's"),  # "lets meet"
    # "check-in Friday", but not the noun in "check-in call"
    (r"(follow|check|double)-?(up|in|check)(?! (?:call|email|meeting|visit|is|was)\b|:)", r"\1 \2"),
]
CONTRACTION_REWRITES = [
    (r"(i|we|he|she|they|it)'ll", r"\1 will"),
    (r"(i|we|he|she|they|it)'d", r"\1 would"),
    (r"(i|we|they)'ve", r"\1 have"),
    (r"(we|they)'re", r"\1 are"),
    (r"i'?m", "I am"),
    (rf"(he|she)'s(?= {ADVERBS}{PARTICIPLE}\b)", r"\1 has"),  # "she's moved"
    (rf"it's(?= {ADVERBS}(?:been|got|had|gone|taken)\b)", "it has"),  # "it's been"
    (r"(he|she|it|that|there)'s", r"\1 is"),
    # "Maya's got", "Maya's sent the"
    (rf"(?!let)(\w+)'s(?= {ADVERBS}(?:got|been|had|asked|{PAST} {OBJECT_START})\b)", r"\1 has"),
    # "Maya's away", but not "Maya's Friday slot"
    (rf"(?!let)(\w+)'s(?= (?:{PREDICATE}|{MONTH}|{WEEKDAY}(?! {SCHEDULED_NOUN}))\b)", r"\1 is"),
    (r"(?!let)(\w+)'ll", r"\1 will"),  # "Maya'll"
]
# Homophones that a speech recogniser writes for the words of a commitment.
RECOGNITION_REWRITES = [
    (r"(remind me|need|forget|remember|promised) (?:two|too)", r"\1 to"),  # "need two"
    # "remain me to call"
    (rf"(?:reminds|reminded|remain|we mind) me to(?= {ACTION}\b)", "remind me to"),
    (rf"(?:aisle|isle|ill)(?= {ACTION}\b)", "I will"),  # "aisle send"
    (rf"I (?:oh|o)(?= {OBJECT_PRONOUN}\b)", "I owe"),  # "I oh her"
    (rf"said I(?= {PLAIN_ACTION}\b)", "said I would"),  # "said I send"
    # "told her eyed call"
    (rf"(said|(?:told|promised) \w+) (?:eyed|id)(?= {ACTION}\b)", r"\1 I would"),
    (r"(to|will|would|should|must) (?:sent|cent|scent|sand)", r"\1 send"),  # "to cent"
    (r"(?:heal|heel|hill)(?= get back)", "he will"),  # "heel get back"
    (r"shell(?= get back| send)", "she will"),  # "shell send"
    (r"(?:call|cold|coal) (?:black|bag|bad|pack)", "call back"),  # "cold bag"
    # The recogniser often hears a short word in the breath before the first one.
    (rf"^(?:they|the|a|that|it) ({OPENING_INSTRUCTION})", r"\1"),
    # "paul back Friday", but not "Paul back from leave"
    (r"^(?:paul|all|cole|col|cold)(?= back (?!in\b|from\b|yesterday\b|last\b|and\b))", "call"),
    # "With Maya. Call back" is heard as "with my call back".
    (r"(with (?:my|our|the|a)) (call back)", r"\1. \2"),
    (r"(by|next|until) money", r"\1 Monday"),
    (r"(by|on|next|until) (?:thirsty|first day)", r"\1 Thursday"),
    (r"(?:fry|fried|freight) day", "Friday"),
    (r"(?:two|to) morrow", "tomorrow"),
    (r"to (?:a|e) male", "to email"),
    (rf"({MONTH}) (?:heard|herd)", r"\1 third"),  # "March heard"
    (r"next weak", "next week"),
    (rf"(?:buy|bye)(?= (?:{WEEKDAY}|tomorrow|the end of)\b)", "by"),  # "buy Friday"
]
