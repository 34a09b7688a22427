"""Supplies the verb that shorthand leaves out. Only a clause without a verb comes here.

After "owe him:", "1) the quote" is "send him the quote". After "send the deck Monday", "contract
Thursday" is "send contract".
"""

from warmlist.voice_notes.extraction.analysis.syntax import DELIVERABLE_PHRASE, NOUN_PHRASE_END
from warmlist.voice_notes.extraction.assembly.state import NoteState
from warmlist.voice_notes.extraction.follow_ups.matching import describe_follow_up
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, CONTACTING
from warmlist.voice_notes.extraction.lexicon.vocabulary import EVENT_NOUN, MODIFIERS
from warmlist.voice_notes.extraction.normalization.marks import BULLET
from warmlist.voice_notes.extraction.parsing.clause_forms import REMINDER_HEADER
from warmlist.voice_notes.extraction.parsing.parser import ParsedClause
from warmlist.voice_notes.extraction.protocol import ExtractionKind
from warmlist.voice_notes.patterns import compile_pattern, compile_phrase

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
FROM_CONTACT = compile_phrase(r"(?:back )?from (?:him|her|them)|^(?:his|her|their)")
# The start of an action, up to its object: "send him", "waiting for Sam to send"
TRANSITIVE_VERB = compile_pattern(
    rf"(?:waiting for (?:[^ ]+ to {ACTION})?|{ACTION}(?: him| them| her(?= (?:an?|the)\b))?)"
)
CONTACTING_VERB = compile_phrase(CONTACTING)
DUE = compile_pattern(r" due\b")


def complete_fragment(state: NoteState, clause: ParsedClause) -> str | None:
    """Return the action that `clause` implies, or None if it implies none."""
    fragment, mention = clause.text_without_due_date, clause.due_mention
    if state.list_header and clause.source.opening_mark == BULLET:
        return _complete_list_entry(fragment, state.list_header)
    if mention is None or mention.is_modifier or EVENT_PHRASE.match(fragment):
        return None
    is_same_sentence = state.has_item_in_sentence()
    previous_action = state.get_last_text(ExtractionKind.FOLLOWUP) if is_same_sentence else ""
    return _complete_dated_fragment(fragment, mention.preposition, previous_action)


def _complete_list_entry(fragment: str, list_header: str) -> str:
    """A header such as "owe him" lends its verb, and one such as "todo" has none to lend."""
    if REMINDER_HEADER.fullmatch(list_header):
        return fragment
    return describe_follow_up(f"{list_header} {fragment}") or fragment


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
