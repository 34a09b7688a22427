"""Rewrites a note so that the later stages see one spelling of each construction."""

import re
import unicodedata
from functools import partial

from warmlist.voice_notes.extraction.mapped_text import MappedText, Replacement
from warmlist.voice_notes.extraction.shorthand import ABBREVIATIONS, SYMBOL_REWRITES, UNIT_REWRITES
from warmlist.voice_notes.extraction.verbs import ACTION, PAST, PLAIN_ACTION
from warmlist.voice_notes.extraction.vocabulary import ADVERBS, OBJECT_PRONOUN
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, compile_phrase
from warmlist.voice_notes.spoken_dates.numeric_dates import NUMERIC_DATE, spell_numeric_date
from warmlist.voice_notes.spoken_dates.vocabulary import MONTH, WEEKDAY

# The two marks that a normalised note separates its parts with, besides sentence punctuation.
BULLET = "\u2022"
DASH = "\u2014"

FILLER = build_alternation(
    "u+m+, u+h+m*, er+m*, ah+, hm+, mm+, (?<!let )(?<!do )you know(?! (?:if|who))"
)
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

# Each rewrite is a pattern and its replacement. Rewrites apply in order, each to the whole note.
PUNCTUATION_REWRITES = [
    (r"[\u2018\u2019]", "'"),  # curly apostrophes
    (r"[\u201c\u201d\"]", ""),  # quotation marks
    (r"[^\S\r\n]+", " "),  # tabs and repeated spaces
    # Line breaks, bullets and list numbers all start a list item.
    (r"(?m:^) ?(?:[-*\u2022]|\d\d?[.)]|\[ ?\]) ", f" {BULLET} "),
    (r"[\r\n]+", f" {BULLET} "),
    (r"(?<=\d)\u2013(?=\d)", "-"),  # an en dash in a range of numbers
    # An arrow to a pronoun names the recipient.
    (r" ?(?:\u2192|(?<!-)-+>|=>) ?(?=(?:him|them)\b|her (?:by|on|before)\b)", " to "),
    # dashes, other arrows
    (r"[\u2013\u2014\u2192]|(?<!-)-+>|=>| -+ |(?<=[a-z])--?(?= )|--", f" {DASH} "),
    (r"\u2026|\.{2,}| [/|]/? ", ". "),  # an ellipsis, or a slash between phrases
    # "Dr. Lee", "Jan. 5"
    (rf"\b(mr|mrs|ms|dr|st|vs|approx|inc|appt)\.|\b({MONTH}|{WEEKDAY})\.(?= \d)", r"\1\2"),
    (r"\b(ch|pg|apt|ste|ext|inv|est|rm|ref|vol)\.(?= #?\d)", r"\1"),  # "inv. 1042"
    (r"\b([ap])\. ?m\b\.?", r"\1m"),  # "3 p.m."
    # A long aside is a sentence of its own, and a short one stays in its clause.
    (r"\(((?:[^() ]{1,40} ){3}[^()]{1,300})\)", r". \1. "),
    (r"([,:;.!?])(?: ?[,:;.!?])+", r"\1"),  # "really?!"
    *SYMBOL_REWRITES,
    (rf",? ?(?<![\w'-]){FILLER}(?![\w'-]),?", " "),  # "so, um, call"
]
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
WORD_REWRITES = [
    *UNIT_REWRITES,
    *ABBREVIATIONS,
    *INFORMAL_REWRITES,
    *CONTRACTION_REWRITES,
    (r"i(?!\.e)", "I"),
    # A repeated word or pair of words is a stutter.
    (r"(?!in in\b)([a-z']+(?: [a-z']+){0,2})(?:,? \1)+", r"\1"),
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

LIST_NUMBER = re.compile(r"(?<![^\s:])\(?(?P<number>[0-9][0-9]?)(?:\) ?|\. )(?=\w)")
REPEATED_SPACE = re.compile(" {2,}")
REWRITES: list[tuple[re.Pattern[str], Replacement]] = [
    (re.compile(r".[\u0300-\u036f]{1,4}"), lambda match: unicodedata.normalize("NFC", match[0])),
    *((compile_pattern(pattern), text) for pattern, text in PUNCTUATION_REWRITES),
    (REPEATED_SPACE, " "),
    *((compile_phrase(pattern), text) for pattern, text in WORD_REWRITES + RECOGNITION_REWRITES),
    (REPEATED_SPACE, " "),
]


def _mark_numbered_items(note: MappedText) -> MappedText:
    """Mark "1. a 2. b" as list items. Only a count from 1 is a list: "at 3. Call" is none."""
    edits: list[tuple[int, int, str]] = []
    for match in LIST_NUMBER.finditer(note.text):
        if int(match["number"]) == len(edits) + 1:
            edits.append((*match.span(), f" {BULLET} "))
    return note.replace_ranges(edits) if len(edits) > 1 else note


def normalize_note(text: str, region: str) -> MappedText:
    note = _mark_numbered_items(MappedText.from_source(text))
    note = note.replace_matches(NUMERIC_DATE, partial(spell_numeric_date, region=region))
    for pattern, replacement in REWRITES:
        note = note.replace_matches(pattern, replacement)
    return note
