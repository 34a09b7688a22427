"""Adds the items of a clause without a commitment: an event, an interest or context.

"She runs a marathon on April 4" gives an event and an interest. Only an event is reworded.
"""

from dataclasses import replace

from warmlist.voice_notes.extraction.analysis.back_references import ON_RETURN
from warmlist.voice_notes.extraction.analysis.facts import classify_fact
from warmlist.voice_notes.extraction.assembly.actions import release_condition
from warmlist.voice_notes.extraction.assembly.contact_details import find_contact_detail
from warmlist.voice_notes.extraction.assembly.events import find_event
from warmlist.voice_notes.extraction.assembly.state import NoteState, is_undated_follow_up
from warmlist.voice_notes.extraction.parsing.parser import ParsedClause
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind
from warmlist.voice_notes.patterns import compile_pattern, compile_phrase

# "she's | into jazz", "he | plays golf"
INTEREST_SUBJECT = compile_pattern(
    r"^s?he(?:(?:['\u2019]s| is)(?= (?:\w+ing|an?|into|really|big)\b)|(?= (?!is|was|has)\w+s\b)) "
)
RETURN = compile_phrase("back|returns?|until|till")


def add_fact(state: NoteState, clause: ParsedClause) -> None:
    release_condition(state)
    state.leading_date = None
    detail = find_contact_detail(clause.text, state.contact_name, state.today)
    is_birthday = detail and detail.field == "birthday"
    event = None if is_birthday else find_event(state, clause)
    if event:
        _date_follow_up_on_return(state, event)
        state.items.append(event)

    kind = ExtractionKind.CONTEXT if detail else classify_fact(clause.text)
    text, span = state.get_verbatim_text(clause), clause.source.span
    if kind is ExtractionKind.INTEREST:
        state.items.append(ExtractedItem(kind, INTEREST_SUBJECT.sub("", text), span))
    elif kind is ExtractionKind.CONTEXT and (detail or not event):
        state.items.append(ExtractedItem(kind, text, span, detail=detail))


def _date_follow_up_on_return(state: NoteState, event: ExtractedItem) -> None:
    """Date "call when she's back" from a later "she returns on the 8th"."""
    if not state.items or not is_undated_follow_up(state.items[-1]):
        return
    if ON_RETURN.search(state.items[-1].text) and RETURN.search(event.text):
        state.items[-1] = replace(state.items[-1], due_date=event.due_date)
