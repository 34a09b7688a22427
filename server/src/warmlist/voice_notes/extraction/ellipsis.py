"""Supplies the verb that shorthand leaves out: "owe him: 1) the quote", "contract Thursday"."""

from warmlist.voice_notes.extraction.cues import REMINDER, REQUEST_FOR_OBJECT
from warmlist.voice_notes.extraction.facts import has_verb
from warmlist.voice_notes.extraction.follow_ups import describe_follow_up, is_negated
from warmlist.voice_notes.extraction.rule_fragments import CONTACT_SUBJECT, MODIFIERS, USER_SUBJECT
from warmlist.voice_notes.extraction.verbs import ACTION, CONTACTING
from warmlist.voice_notes.extraction.vocabulary import DELIVERABLE, EVENT_NOUN, PREPOSITION
from warmlist.voice_notes.patterns import compile_pattern, compile_phrase
from warmlist.voice_notes.spoken_dates.rule import DateMention

SUPPLYING = r"(?:(?:send|give|get|bring)(?: to)?(?: [^ ]+)?|order|buy|prepare|prep)"
LIST_HEADER = compile_pattern(
    # "todo"
    rf"(?P<reminder>{REMINDER}|to do|next|me|mine|{USER_SUBJECT}(?:need|have|promised) to)",
    rf"{USER_SUBJECT}(?:owe|promised|waiting (?:on|for))(?: [^ ]+)?(?: for)?",  # "owe him"
    rf"{USER_SUBJECT}(?:need to |to )?{SUPPLYING}",  # "need to send her"
    rf"{CONTACT_SUBJECT}(?:{REQUEST_FOR_OBJECT}|owes(?: me| us)?|(?:will|to) send)",  # "she wants"
)
# These head a list even without a colon.
BARE_HEADER = compile_pattern(r"to ?dos?|next steps|action items|(?:i )?owe [^ ]+|waiting on")
NOUN_PHRASE_END = rf"(?=$|,| (?:{PREPOSITION}|and|due|out|back|asap)\b)"
# "revised quote", "deck to Sam"
DELIVERABLE_PHRASE = compile_pattern(rf"{MODIFIERS}{DELIVERABLE}{NOUN_PHRASE_END}")
MESSAGE_NOUN = r"(?:email|note|card|reminder|text|message|gift|flowers)"
# In "trip to Leeds" and "moving to Leeds", no recipient follows "to".
NOT_A_MOVEMENT = r"(?!\w+ing |back |off |trip |flight |up |down |move |new )"
ADDRESSED_THING = compile_pattern(
    rf"{MODIFIERS}{MESSAGE_NOUN}{NOUN_PHRASE_END}",  # "apology email"
    r"(?:revised|updated|amended) ",  # "revised seating"
    rf"{NOT_A_MOVEMENT}(?:[^ ]+ ){{1,2}}to (?!be )\w+$",  # "pre-auth to insurer"
)
# "site visit", "lunch 12:30"
EVENT_PHRASE = compile_pattern(rf"{MODIFIERS}{EVENT_NOUN}(?:{NOUN_PHRASE_END}| \d)")
# "Quote to Sam" and "intro" are things, and "quote the roof" is an instruction.
NOUN_USE = compile_pattern(rf"(?!intro|update|reply|answer){DELIVERABLE} (?:to|due|from)\b")
FROM_CONTACT = compile_phrase(r"(?:back )?from (?:him|her|them)|^(?:his|her|their)")
# The start of an action, up to its object: "send him", "waiting for Sam to send"
TRANSITIVE_VERB = compile_pattern(
    rf"(?:waiting for (?:[^ ]+ to {ACTION})?|{ACTION}(?: him| them| her(?= (?:an?|the)\b))?)"
)
CONTACTING_VERB = compile_phrase(CONTACTING)
DUE = compile_pattern(r" due\b")


def is_list_header(clause: str, has_colon: bool) -> bool:
    header = LIST_HEADER.fullmatch(clause)
    return bool(header and (has_colon or BARE_HEADER.fullmatch(clause)))


def complete_fragment(
    fragment: str, mention: DateMention | None, list_header: str, previous_action: str
) -> str | None:
    """Return the action of a clause without a verb, or None if it has one or implies none."""
    if not _is_verbless(fragment):
        return None
    if header := LIST_HEADER.fullmatch(list_header):
        action = None if header["reminder"] else describe_follow_up(f"{list_header} {fragment}")
        return action or fragment
    if mention is None or mention.is_modifier or EVENT_PHRASE.match(fragment):
        return None
    return _complete_dated_fragment(fragment, mention.preposition, previous_action)


def _is_verbless(fragment: str) -> bool:
    is_instruction = describe_follow_up(fragment) and not NOUN_USE.match(fragment)
    return bool(fragment) and not (is_instruction or has_verb(fragment) or is_negated(fragment))


def _complete_dated_fragment(fragment: str, preposition: str, previous_action: str) -> str | None:
    """Supply the verb of "signed lease from her Friday" or "revised quote Friday"."""
    is_deliverable = DELIVERABLE_PHRASE.match(fragment) or ADDRESSED_THING.match(fragment)
    if is_deliverable and FROM_CONTACT.search(fragment):
        return f"waiting for {fragment}"
    if not DUE.search(fragment):
        # "Send the deck Monday, pricing Friday"
        verb = TRANSITIVE_VERB.match(previous_action)
        if verb and not CONTACTING_VERB.match(previous_action):
            return f"{verb.group().strip()} {fragment}"
        if is_deliverable and " " in fragment:
            return f"send {fragment}"
    return fragment if is_deliverable or preposition == "by" else None
