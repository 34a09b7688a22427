"""Turns clauses into items, carrying over what one clause leaves to the next."""

from dataclasses import dataclass, field, replace
from datetime import date
from itertools import takewhile
from typing import Any

from warmlist.voice_notes.extraction import ellipsis, references
from warmlist.voice_notes.extraction.action_parts import AWAITED
from warmlist.voice_notes.extraction.clauses import Clause
from warmlist.voice_notes.extraction.contact_details import find_contact_detail
from warmlist.voice_notes.extraction.due_dates import (
    ON_RETURN,
    RELATIVE_OFFSET,
    RETURN,
    compute_due_date,
    resolve_back_reference,
    select_due_mention,
    select_event_mention,
)
from warmlist.voice_notes.extraction.facts import classify_fact, has_verb, is_past_tense
from warmlist.voice_notes.extraction.follow_ups import (
    describe_follow_up,
    describe_postponed_action,
    is_negated,
)
from warmlist.voice_notes.extraction.normalization import BULLET, DASH
from warmlist.voice_notes.extraction.phrasing import (
    expand_assignment,
    format_event_text,
    remove_mentions,
    strip_interest_subject,
    strip_reporting_prefix,
    trim_source_text,
)
from warmlist.voice_notes.extraction.protocol import (
    ContactDetail,
    ExtractedItem,
    ExtractionKind,
    Span,
)
from warmlist.voice_notes.spoken_dates.grammar import find_date_mentions
from warmlist.voice_notes.spoken_dates.rule import DateMention

# These prepositions change the meaning of the date, so the phrase stays in the item's text.
RANGE_PREPOSITIONS = {"until", "till", "through", "from", "to", "for", "after"}


@dataclass
class NoteReader:
    note: str
    today: date
    contact_name: str
    items: list[ExtractedItem] = field(default_factory=list)
    # "Tomorrow, send the deck and call her"
    leading_date: date | None = None
    # "If I don't hear," waits for the action that it governs.
    condition: Clause | None = None
    # "Owe him:" governs the list items after it.
    list_header: str = ""
    # The index in `items` of the current sentence's first item.
    sentence_index: int = 0

    def read_clauses(self, clauses: list[Clause]) -> list[ExtractedItem]:
        for clause in clauses:
            if clause.is_sentence_start:
                self._end_sentence()
            self._read_clause(clause)
        self._end_sentence()
        return self.items

    def _end_sentence(self) -> None:
        self._release_condition()
        # A date that is a sentence by itself ("Friday - send the deck") leads the next one.
        if len(self.items) > self.sentence_index:
            self.leading_date = None
        self.sentence_index = len(self.items)

    def _read_clause(self, clause: Clause) -> None:
        text = expand_assignment(strip_reporting_prefix(clause.text), self.contact_name)
        text = references.move_back_reference(text)
        mentions = find_date_mentions(text, self.today)
        mention = select_due_mention(text, mentions)
        due_date = compute_due_date(mention) if mention else None
        undated_text = _remove_due_mention(text, mention)
        remark = remove_mentions(text, mentions)

        if references.RETRACTION.match(text):  # "Scratch that"
            self._retract_follow_up()
        elif ellipsis.is_list_header(undated_text, clause.closing_mark == ":"):  # "Owe him:"
            self.list_header, self.leading_date = undated_text, due_date
        elif due_date and references.DEADLINE_CLAUSE.fullmatch(remark):  # "Needs it by Friday"
            self._apply_deadline(clause, due_date, remark)
        elif references.CONDITION.match(undated_text):  # "If I don't hear"
            self._release_condition()
            self.leading_date, self.condition = due_date, replace(clause, text=undated_text)
        elif action := self._describe_action(clause, undated_text, mention):  # "Send the deck"
            if mention and mention.start == 0:
                self.leading_date = due_date
            self._add_follow_up(clause, action, due_date or self.leading_date)
        else:  # "Budget is approved"
            self._add_fact(clause, text, mentions)

    def _describe_action(
        self, clause: Clause, text: str, mention: DateMention | None
    ) -> str | None:
        if mention and (action := describe_postponed_action(text, mention.preposition)):
            return action
        header = self.list_header if clause.opening_mark == BULLET else ""
        is_coordinated = self._has_open_follow_up() and len(self.items) > self.sentence_index
        previous_action = self.items[-1].text if is_coordinated else ""
        # "She signs by Friday, then I send the link"
        is_next_step = is_coordinated and self._get_source_text(clause).lower().startswith("then ")
        return ellipsis.complete_fragment(
            text, mention, header, previous_action
        ) or describe_follow_up(text, is_dated=mention is not None or is_next_step)

    def _add_follow_up(self, clause: Clause, action: str, due_date: date | None) -> None:
        due_date = due_date or self._infer_date(action)
        previous_action = self.items[-1].text if self._has_open_follow_up() else ""
        if text := references.merge_actions(previous_action, action):
            self._extend_item(-1, clause, text=text, due_date=due_date or self.items[-1].due_date)
            return
        span = clause.span
        if self.condition:
            action = _append_condition(action, self.condition)
            span, self.condition = Span(self.condition.span.start, span.end), None
        self.items.append(ExtractedItem(ExtractionKind.FOLLOWUP, action, span, due_date))

    def _infer_date(self, action: str) -> date | None:
        # An event's date takes precedence over another follow-up's.
        recent_items = sorted(self.items[-3:], key=lambda item: item.kind is ExtractionKind.DATE)
        dated_items = [item for item in recent_items if item.due_date]
        return resolve_back_reference(action, dated_items[-1], self.today) if dated_items else None

    def _release_condition(self) -> None:
        """No action followed the condition, so it ends the follow-up before it, or is a fact."""
        condition, self.condition = self.condition, None
        if condition is None:
            return
        if self._has_open_follow_up():
            item = self.items[-1]
            text = _append_condition(item.text, condition)
            self._extend_item(-1, condition, text=text, due_date=item.due_date or self.leading_date)
        else:
            self._add_verbatim_item(ExtractionKind.CONTEXT, condition)
        self.leading_date = None

    def _retract_follow_up(self) -> None:
        if self._has_open_follow_up():
            self.items.pop()

    def _apply_deadline(self, clause: Clause, due_date: date, remark: str) -> None:
        """Give `due_date` to the item that a clause such as "she needs it by Friday" is about."""
        # "Friday - call him" is about what follows.
        is_heading = not remark and clause.closing_mark and clause.opening_mark != DASH
        indexes = [] if is_heading else self._find_undated_follow_ups(clause, remark)
        for index in indexes:
            self._extend_item(index, clause, kind=ExtractionKind.FOLLOWUP, due_date=due_date)
        if not indexes:
            self._add_deadline_item(clause, due_date, remark)

    def _add_deadline_item(self, clause: Clause, due_date: date, remark: str) -> None:
        """Read a deadline that no earlier follow-up takes."""
        topic = self.items[-1].text if self._get_last_kind() is ExtractionKind.CONTEXT else ""
        is_demand = references.DEMAND.fullmatch(remark)
        if action := references.describe_request(remark, topic):
            # "Quoted 12k. Needs it in writing tomorrow."
            self._add_follow_up(clause, action, due_date)
        elif topic and is_demand:
            # "The insurance certificate, he needs that by Monday"
            self._date_demanded_topic(clause, due_date, remark)
        elif topic and clause.opening_mark == DASH and not has_verb(topic):
            # "Site visit - Thursday"
            self._extend_item(-1, clause, kind=ExtractionKind.DATE, due_date=due_date, detail=None)
        elif is_demand and (action := describe_follow_up(remark)):
            # "I will sort it by Friday"
            self._add_follow_up(clause, action, due_date)
        elif references.STATED_DEADLINE.search(remark):
            # "The deadline is Friday"
            self.items.append(ExtractedItem(ExtractionKind.DATE, "deadline", clause.span, due_date))
        else:
            self.leading_date = due_date

    def _date_demanded_topic(self, clause: Clause, due_date: date, remark: str) -> None:
        """Turn the last item from context into a follow-up, or an event if it is a statement."""
        topic = self.items[-1].text
        is_event = remark == "due" and has_verb(topic)
        kind = ExtractionKind.DATE if is_event else ExtractionKind.FOLLOWUP
        text = f"{topic}, due" if remark == "due" else topic
        self._extend_item(-1, clause, kind=kind, text=text, due_date=due_date, detail=None)

    def _find_undated_follow_ups(self, clause: Clause, remark: str) -> list[int]:
        """Return the indexes of the follow-ups that `remark` can refer to."""
        index = len(self.items) - 1
        if references.EVERY_ITEM.match(remark):
            return list(takewhile(self._is_undated_list_entry, range(index, -1, -1)))
        is_context = self._get_last_kind() is ExtractionKind.CONTEXT
        # "Redo the estimate, he changed the cabinets. By Sunday."
        is_bare_deadline = not remark and clause.text.lower().startswith("by ")
        if is_context and (
            is_bare_deadline or references.MENTIONS_PREVIOUS_ITEM.search(self.items[index].text)
        ):
            index -= 1
        if index < 0 or not self._is_undated_follow_up(index):
            return []
        is_unrelated = references.ARRIVAL.fullmatch(remark) and not AWAITED.match(
            self.items[index].text
        )
        return [] if is_unrelated else [index]

    def _add_fact(self, clause: Clause, text: str, mentions: list[DateMention]) -> None:
        self._release_condition()
        self.leading_date = None
        detail = find_contact_detail(text, self.contact_name, self.today)
        kind = ExtractionKind.CONTEXT if detail else classify_fact(text)
        is_birthday = detail and detail.field == "birthday"
        event = None if is_birthday else self._find_event(clause, text, mentions)
        if event:
            self._date_follow_up_on_return(event)
            self.items.append(event)
        if kind and (detail or kind is ExtractionKind.INTEREST or not event):
            self._add_verbatim_item(kind, clause, detail)

    def _date_follow_up_on_return(self, event: ExtractedItem) -> None:
        """Date "call when she's back" from a later "she returns on the 8th"."""
        is_waiting = self.items and self._is_undated_follow_up(-1)
        if is_waiting and ON_RETURN.search(self.items[-1].text) and RETURN.search(event.text):
            self.items[-1] = replace(self.items[-1], due_date=event.due_date)

    def _find_event(
        self, clause: Clause, text: str, mentions: list[DateMention]
    ) -> ExtractedItem | None:
        if is_negated(text):
            return None
        if mention := select_event_mention(text, mentions, self.today):
            is_range = any(item.preposition in RANGE_PREPOSITIONS for item in mentions)
            text = text if is_range else remove_mentions(text, [mention])
            event_date: date | None = mention.value
        else:
            is_relative = RELATIVE_OFFSET.search(text) and not is_past_tense(text)
            event_date = self._infer_date(text) if is_relative else None
        if event_date is None:
            return None
        event = format_event_text(text, self.contact_name)
        return ExtractedItem(ExtractionKind.DATE, event, clause.span, event_date)

    def _add_verbatim_item(
        self, kind: ExtractionKind, clause: Clause, detail: ContactDetail | None = None
    ) -> None:
        text = trim_source_text(self._get_source_text(clause))
        if kind is ExtractionKind.INTEREST:
            text = strip_interest_subject(text)
        self.items.append(ExtractedItem(kind, text, clause.span, detail=detail))

    def _get_source_text(self, clause: Clause) -> str:
        return self.note[clause.span.start : clause.span.end]

    def _extend_item(self, index: int, clause: Clause, **changes: Any) -> None:
        item = self.items[index]
        self.items[index] = replace(item, span=Span(item.span.start, clause.span.end), **changes)

    def _is_undated_follow_up(self, index: int) -> bool:
        item = self.items[index]
        return item.kind is ExtractionKind.FOLLOWUP and item.due_date is None

    def _is_undated_list_entry(self, index: int) -> bool:
        item = self.items[index]
        is_thing = ellipsis.DELIVERABLE_PHRASE.match(item.text) and not has_verb(item.text)
        return self._is_undated_follow_up(index) or bool(is_thing and not item.due_date)

    def _has_open_follow_up(self) -> bool:
        return self._get_last_kind() is ExtractionKind.FOLLOWUP

    def _get_last_kind(self) -> ExtractionKind | None:
        return self.items[-1].kind if self.items else None


def _remove_due_mention(text: str, mention: DateMention | None) -> str:
    """Keep a date that the action needs: "prepare for Friday's call", "book it for Friday"."""
    if mention is None or mention.is_modifier or mention.preposition == "for":
        return remove_mentions(text, [])
    return remove_mentions(text, [mention])


def _append_condition(action: str, condition: Clause) -> str:
    return f"{action} {condition.text[:1].lower()}{condition.text[1:]}"
