"""Passes each clause to the handler of its role, which adds an item or changes an earlier one.

In "Send the deck. She needs it by Friday.", the first clause adds a follow-up and the second
dates it.
"""

from datetime import date

from warmlist.voice_notes.extraction.assembly.actions import add_follow_up, release_condition
from warmlist.voice_notes.extraction.assembly.deadlines import apply_deadline
from warmlist.voice_notes.extraction.assembly.facts import add_fact
from warmlist.voice_notes.extraction.assembly.fragments import complete_fragment
from warmlist.voice_notes.extraction.assembly.state import NoteState
from warmlist.voice_notes.extraction.parsing.parser import ClauseRole, ParsedClause
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind


def assemble_items(
    clauses: list[ParsedClause], note: str, today: date, contact_name: str
) -> list[ExtractedItem]:
    state = NoteState(note, today, contact_name)
    for clause in clauses:
        if clause.source.is_sentence_start:
            _end_sentence(state)
        _read_clause(state, clause)
    _end_sentence(state)
    return state.items


def _read_clause(state: NoteState, clause: ParsedClause) -> None:
    match clause.role:
        case ClauseRole.FOLLOW_UP:
            _add_action_or_fact(state, clause, clause.action)
        case ClauseRole.FRAGMENT:
            # "Quote to Sam" has an action of its own, for when nothing supplies a verb.
            _add_action_or_fact(state, clause, complete_fragment(state, clause) or clause.action)
        case ClauseRole.FACT:
            add_fact(state, clause)
        case ClauseRole.DEADLINE:
            apply_deadline(state, clause)
        case ClauseRole.CONDITION:
            release_condition(state)
            state.condition, state.leading_date = clause, clause.due_date
        case ClauseRole.LIST_HEADER:
            state.list_header, state.leading_date = clause.text_without_due_date, clause.due_date
        case ClauseRole.RETRACTION:
            if state.get_last_text(ExtractionKind.FOLLOWUP):
                state.items.pop()


def _add_action_or_fact(state: NoteState, clause: ParsedClause, action: str | None) -> None:
    if action:
        add_follow_up(state, clause, action)
    else:
        add_fact(state, clause)


def _end_sentence(state: NoteState) -> None:
    release_condition(state)
    # A date that is a sentence by itself ("Friday - send the deck") leads the next one.
    if state.has_item_in_sentence():
        state.leading_date = None
    state.sentence_start_index = len(state.items)
