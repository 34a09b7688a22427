"""Adds a follow-up, with the condition that governs it, or merges it into the one before.

"She wants a demo. I'll set that up tomorrow." is one follow-up, and so is "If I don't hear, call".
"""

from warmlist.voice_notes.extraction.assembly.state import NoteState
from warmlist.voice_notes.extraction.lexicon.vocabulary import THING_PRONOUN
from warmlist.voice_notes.extraction.parsing.parser import ParsedClause
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind, Span
from warmlist.voice_notes.patterns import build_alternation, compile_pattern

DELIVERY = compile_pattern("(?:send|set up) ")
_DELIVERING = build_alternation(
    """send, set, do, get, arrange, book, schedule, sort, handle, organi[sz]e, email, mail, post,
    put, ship, drop off, upload, process, take care of,
    have something(?: ready| for (?:her|him|them))?"""
)
_PARTICLE = r"(?: up| out| over| together| done)"
# "send it over to her"
PRONOUN_DELIVERY = compile_pattern(
    rf"{_DELIVERING}(?: it| that| them| those)?{_PARTICLE}?(?P<recipient> to (?:her|him|them))?"
)
RECIPIENT = compile_pattern(r"\b(?:her|him|them|to)\b")
OBJECT_END = compile_pattern(r"(?= (?:before|after|if|when|once) |$)")

PREPARATION = compile_pattern(r"(?:draft|write|prepare|finish|revise|redo|put together) ")
# "send it over to | Jack"
HANDOVER = compile_pattern(r"(?:send|email|get) (?:it|that) (?:over )?to ")

# "get | her statements"
NEEDED_THING = compile_pattern(r"(?:get|waiting (?:for|on)) (?P<object>(?!back\b)(?!.* to ).+)")
# "waiting for her to send | it over"
AWAITED_DELIVERY = compile_pattern(
    r"(?P<lead>waiting for [^ ]+ to (?:send|email|forward|mail|bring))"
    rf"(?: {THING_PRONOUN})?(?: over)?"
)


def add_follow_up(state: NoteState, clause: ParsedClause, action: str) -> None:
    if clause.due_mention and clause.due_mention.start == 0:
        state.leading_date = clause.due_date
    due_date = clause.due_date or state.leading_date or state.infer_date(action)
    if merged_action := _merge_actions(state.get_last_text(ExtractionKind.FOLLOWUP), action):
        due_date = due_date or state.items[-1].due_date
        state.extend_item(-1, clause, text=merged_action, due_date=due_date)
        return
    span = clause.source.span
    if state.condition:
        action = _append_condition(action, state.condition)
        span = Span(state.condition.source.span.start, span.end)
        state.condition = None
    state.items.append(ExtractedItem(ExtractionKind.FOLLOWUP, action, span, due_date))


def release_condition(state: NoteState) -> None:
    """No action followed the condition, so it ends the follow-up before it, or is context."""
    condition = state.condition
    if condition is None:
        return
    if previous_action := state.get_last_text(ExtractionKind.FOLLOWUP):
        action = _append_condition(previous_action, condition)
        due_date = state.items[-1].due_date or state.leading_date
        state.extend_item(-1, condition, text=action, due_date=due_date)
    else:
        text = state.get_verbatim_text(condition)
        state.items.append(ExtractedItem(ExtractionKind.CONTEXT, text, condition.source.span))
    state.condition = state.leading_date = None


def _append_condition(action: str, condition: ParsedClause) -> str:
    text = condition.text_without_due_date
    return f"{action} {text[:1].lower()}{text[1:]}"


def _merge_actions(previous_action: str, action: str) -> str | None:
    """Return one action for both, if `action` only says who delivers the previous object."""
    # "She wants a demo, I will set that up"
    if DELIVERY.match(previous_action) and (delivery := PRONOUN_DELIVERY.fullmatch(action)):
        if not delivery["recipient"] or RECIPIENT.search(previous_action):
            return previous_action
        return OBJECT_END.sub(delivery["recipient"], previous_action, count=1)
    # "Draft the contract, send it to Jack"
    if PREPARATION.match(previous_action) and HANDOVER.match(action):
        return f"{previous_action} and {action}"
    # "Need her statements, she'll send Wednesday"
    needed, awaited = NEEDED_THING.fullmatch(previous_action), AWAITED_DELIVERY.fullmatch(action)
    return f"{awaited['lead']} {needed['object']}" if needed and awaited else None
