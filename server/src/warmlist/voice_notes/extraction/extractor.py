"""The default extractor: normalise, split into clauses, then classify each clause."""

from dataclasses import dataclass, field, replace
from datetime import date

from warmlist.voice_notes.extraction import references
from warmlist.voice_notes.extraction.action_parts import parse_action
from warmlist.voice_notes.extraction.clauses import Clause, split_clauses
from warmlist.voice_notes.extraction.contact_details import find_contact_detail
from warmlist.voice_notes.extraction.due_dates import (
    compute_due_date,
    remove_retracted_dates,
    resolve_back_reference,
    select_due_mention,
    select_event_mention,
)
from warmlist.voice_notes.extraction.facts import classify_fact
from warmlist.voice_notes.extraction.follow_ups import describe_follow_up, is_negated
from warmlist.voice_notes.extraction.normalization import normalize_note
from warmlist.voice_notes.extraction.phrasing import (
    expand_assignment,
    format_event_text,
    format_item_text,
    remove_mentions,
    strip_reporting_prefix,
    strip_subject,
)
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind, Span
from warmlist.voice_notes.patterns import compile_pattern
from warmlist.voice_notes.spoken_dates.grammar import DateMention, find_date_mentions

MAX_ITEM_COUNT = 30
# These prepositions change the meaning of the date, so the phrase stays in the item's text.
RANGE_PREPOSITIONS = {"until", "till", "through", "from", "to", "for", "after"}

CONDITION = compile_pattern(r"(?:if|when|once|after|before|as soon as|unless|next time) ")


class RuleBasedExtractor:
    def extract_items(
        self, text: str, recorded_on: date, contact_name: str, region: str
    ) -> list[ExtractedItem]:
        note = remove_retracted_dates(normalize_note(text, region), recorded_on)
        reader = _NoteReader(recorded_on, contact_name)
        for clause in split_clauses(note, recorded_on):
            reader.read_clause(clause)
        items = (_finish_item(item, contact_name) for item in reader.items)
        unique_items = {(item.kind, item.text, item.due_date): item for item in items if item.text}
        return list(unique_items.values())[:MAX_ITEM_COUNT]


def _finish_item(item: ExtractedItem, contact_name: str) -> ExtractedItem:
    if item.kind is ExtractionKind.FOLLOWUP:
        parts = parse_action(item.text, contact_name)
        item = replace(item, owner=parts.owner, verb=parts.verb, object=parts.object)
    return replace(item, text=format_item_text(item.text, contact_name))


@dataclass
class _NoteReader:
    """Collects items, and carries a date or a condition over to the follow-up that it governs."""

    today: date
    contact_name: str
    items: list[ExtractedItem] = field(default_factory=list)
    leading_date: date | None = None
    condition: str = ""
    span: Span = field(init=False)

    def read_clause(self, clause: Clause) -> None:
        self.span = clause.span
        if clause.is_sentence_start and self.items:
            self.leading_date, self.condition = None, ""
        text = expand_assignment(strip_reporting_prefix(clause.text), self.contact_name)
        text = references.LEADING_BACK_REFERENCE.sub(r"\2 \1", text)
        mentions = find_date_mentions(text, self.today)
        mention = select_due_mention(text, mentions)
        due_date = compute_due_date(mention) if mention else None
        is_removable = mention and not mention.is_modifier and mention.preposition != "for"
        undated_text = remove_mentions(text, [mention] if mention and is_removable else [])
        remark = remove_mentions(text, mentions)

        if references.RETRACTION.match(text):
            self._retract_follow_up()
        elif due_date and references.DEADLINE_CLAUSE.fullmatch(remark):
            self._apply_deadline(due_date, remark)
        elif CONDITION.match(undated_text):
            self.leading_date, self.condition = due_date, undated_text
        elif action := describe_follow_up(undated_text):
            if mention and mention.start == 0:
                self.leading_date = due_date
            self._add_follow_up(action, due_date or self.leading_date or self._infer_date(action))
        else:
            self._add_fact(text, mentions)

    def _add_follow_up(self, action: str, due_date: date | None) -> None:
        previous_action = self.items[-1].text if self._has_open_follow_up() else ""
        is_after_delivery = references.DELIVERY.match(previous_action)
        if is_after_delivery and references.PRONOUN_DELIVERY.fullmatch(action):
            self.items[-1] = replace(self.items[-1], due_date=due_date or self.items[-1].due_date)
            return
        condition = self.condition[:1].lower() + self.condition[1:]
        self.items.append(
            ExtractedItem(ExtractionKind.FOLLOWUP, f"{action} {condition}", self.span, due_date)
        )
        self.condition = ""

    def _infer_date(self, action: str) -> date | None:
        # An event's date takes precedence over another follow-up's.
        recent_items = sorted(self.items[-2:], key=lambda item: item.kind is ExtractionKind.DATE)
        dates = [item.due_date for item in recent_items if item.due_date]
        return resolve_back_reference(action, dates[-1], self.today) if dates else None

    def _has_open_follow_up(self) -> bool:
        return self._get_last_kind() is ExtractionKind.FOLLOWUP

    def _find_undated_follow_up(self) -> int | None:
        """Return the index of the last item, or of the one that the last item comments on."""
        index = len(self.items) - 1
        is_context = self._get_last_kind() is ExtractionKind.CONTEXT
        if is_context and references.MENTIONS_PREVIOUS_ITEM.search(self.items[index].text):
            index -= 1
        is_follow_up = index >= 0 and self.items[index].kind is ExtractionKind.FOLLOWUP
        return index if is_follow_up and self.items[index].due_date is None else None

    def _get_last_kind(self) -> ExtractionKind | None:
        return self.items[-1].kind if self.items else None

    def _retract_follow_up(self) -> None:
        if self._has_open_follow_up():
            self.items.pop()

    def _apply_deadline(self, due_date: date, remark: str) -> None:
        if (index := self._find_undated_follow_up()) is not None:
            self.items[index] = replace(self.items[index], due_date=due_date)
        elif self._get_last_kind() is ExtractionKind.CONTEXT and references.DEMAND.fullmatch(
            remark
        ):
            # "The insurance certificate, he needs that by Monday."
            self.items[-1] = ExtractedItem(
                ExtractionKind.FOLLOWUP, self.items[-1].text, self.span, due_date
            )
        elif references.STATED_DEADLINE.search(remark):
            self.items.append(ExtractedItem(ExtractionKind.DATE, "deadline", self.span, due_date))
        else:
            self.leading_date = due_date

    def _add_fact(self, text: str, mentions: list[DateMention]) -> None:
        mention = None if is_negated(text) else select_event_mention(text, mentions, self.today)
        self.leading_date, self.condition = None, ""
        if detail := find_contact_detail(text, self.contact_name, self.today):
            self.items.append(ExtractedItem(ExtractionKind.CONTEXT, text, self.span, detail=detail))
            return
        kind = classify_fact(text)
        if mention:
            is_range = any(item.preposition in RANGE_PREPOSITIONS for item in mentions)
            event = text if is_range else remove_mentions(text, [mention])
            self.items.append(
                ExtractedItem(
                    ExtractionKind.DATE,
                    format_event_text(event, self.contact_name),
                    self.span,
                    mention.value,
                )
            )
            if kind is not ExtractionKind.INTEREST:
                return
            text = format_event_text(event, self.contact_name)
        if kind:
            self.items.append(
                ExtractedItem(kind, strip_subject(text, self.contact_name), self.span)
            )
