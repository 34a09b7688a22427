"""Reads a clause that holds little but a date: "she needs it by Friday", "both due Monday".

The date goes to the undated follow-up before it. Without one, the clause makes an item itself.
"""

from itertools import takewhile

from warmlist.voice_notes.extraction.analysis.syntax import has_verb, is_bare_deliverable
from warmlist.voice_notes.extraction.assembly.actions import add_follow_up
from warmlist.voice_notes.extraction.assembly.state import NoteState, is_undated_follow_up
from warmlist.voice_notes.extraction.follow_ups.action_parts import is_awaited
from warmlist.voice_notes.extraction.follow_ups.matching import describe_follow_up
from warmlist.voice_notes.extraction.lexicon.vocabulary import THING_PRONOUN
from warmlist.voice_notes.extraction.normalization.marks import DASH
from warmlist.voice_notes.extraction.parsing.clause_forms import ARRIVAL, DEMAND, WANTS
from warmlist.voice_notes.extraction.parsing.parser import ParsedClause
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind
from warmlist.voice_notes.patterns import compile_pattern

EVERY_ITEM = compile_pattern("all|both|everything")
MENTIONS_PREVIOUS_ITEM = compile_pattern(r"\b(?:it|that)\b")
# "she needs it signed", "wants that in writing"
PRONOUN_REQUEST = compile_pattern(
    rf"(?:\w+ )?{WANTS} (?P<object>{THING_PRONOUN}\b(?P<state> \w+ed| done| ready)?.*)"
)
STATED_DEADLINE = compile_pattern(r"\b(?:due|deadline|needs?|wants?|expect)")


def apply_deadline(state: NoteState, clause: ParsedClause) -> None:
    indexes = [] if _is_heading(clause) else _find_referenced_indexes(state, clause)
    for index in indexes:
        state.extend_item(index, clause, kind=ExtractionKind.FOLLOWUP, due_date=clause.due_date)
    if not indexes:
        _read_unattached_deadline(state, clause)


def _is_heading(clause: ParsedClause) -> bool:
    """Detect the date of "Friday - call him", which is about what follows."""
    is_label = bool(clause.source.closing_mark) and clause.source.opening_mark != DASH
    return is_label and not clause.text_without_dates


def _find_referenced_indexes(state: NoteState, clause: ParsedClause) -> list[int]:
    """Return the indexes in `state.items` of the undated items that `clause` is about."""
    items, remark = state.items, clause.text_without_dates
    # "Deck, pricing, all by Friday"
    if EVERY_ITEM.match(remark):
        indexes = reversed(range(len(items)))
        return list(takewhile(lambda index: _is_undated_list_entry(items[index]), indexes))
    index = len(items) - 1
    # "Redo the estimate, he changed the cabinets. By Sunday." skips the comment.
    comment = state.get_last_text(ExtractionKind.CONTEXT)
    is_bare_deadline = not remark and clause.text.lower().startswith("by ")
    if comment and (is_bare_deadline or MENTIONS_PREVIOUS_ITEM.search(comment)):
        index -= 1
    if index < 0 or not is_undated_follow_up(items[index]):
        return []
    # "Should arrive Friday" dates only what the user waits for.
    if ARRIVAL.fullmatch(remark) and not is_awaited(items[index].text):
        return []
    return [index]


def _is_undated_list_entry(item: ExtractedItem) -> bool:
    return is_undated_follow_up(item) or (is_bare_deliverable(item.text) and not item.due_date)


def _read_unattached_deadline(state: NoteState, clause: ParsedClause) -> None:
    remark, due_date = clause.text_without_dates, clause.due_date
    topic = state.get_last_text(ExtractionKind.CONTEXT)
    is_demand = DEMAND.fullmatch(remark)
    if action := _describe_request(remark, topic):
        # "Quoted 12k. Needs it in writing tomorrow."
        add_follow_up(state, clause, action)
    elif topic and is_demand:
        # "The insurance certificate, he needs that by Monday"
        _convert_demanded_topic(state, clause, topic)
    elif topic and clause.source.opening_mark == DASH and not has_verb(topic):
        # "Site visit - Thursday"
        state.extend_item(-1, clause, kind=ExtractionKind.DATE, due_date=due_date, detail=None)
    elif is_demand and (action := describe_follow_up(remark)):
        # "I will sort it by Friday"
        add_follow_up(state, clause, action)
    elif STATED_DEADLINE.search(remark):
        # "The deadline is Friday"
        span = clause.source.span
        state.items.append(ExtractedItem(ExtractionKind.DATE, "deadline", span, due_date))
    else:
        state.leading_date = due_date


def _convert_demanded_topic(state: NoteState, clause: ParsedClause, topic: str) -> None:
    """Turn the last item from context into a follow-up, or an event if it is a statement."""
    is_due = clause.text_without_dates == "due"
    kind = ExtractionKind.DATE if is_due and has_verb(topic) else ExtractionKind.FOLLOWUP
    text = f"{topic}, due" if is_due else topic
    state.extend_item(-1, clause, kind=kind, text=text, due_date=clause.due_date, detail=None)


def _describe_request(remark: str, topic: str) -> str | None:
    """Turn "needs it in writing" into "send it in writing (<topic>)", unless `topic` is a thing."""
    request = PRONOUN_REQUEST.fullmatch(remark)
    if not request or (topic and not has_verb(topic)):
        return None
    action = f"{'get' if request['state'] else 'send'} {request['object']}"
    return f"{action} ({topic})" if topic else action
