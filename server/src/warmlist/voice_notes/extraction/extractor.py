"""The default extractor: normalise, split into clauses, then classify each clause."""

from dataclasses import dataclass, field, replace
from datetime import date

from warmlist.voice_notes.extraction.clauses import Clause, split_clauses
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
    finish_text,
    phrase_event,
    remove_mentions,
    strip_reporting_prefix,
    strip_subject,
)
from warmlist.voice_notes.extraction.protocol import ExtractedItem, ExtractionKind
from warmlist.voice_notes.patterns import any_of, compile_pattern
from warmlist.voice_notes.spoken_dates.grammar import DateMention, find_date_mentions

MAX_ITEM_COUNT = 30
# These prepositions change the meaning of the date, so the phrase stays in the item's text.
RANGE_PREPOSITIONS = {"until", "till", "through", "from", "to", "for", "after"}

CONDITION = compile_pattern(r"(?:if|when|once|after|before|as soon as|unless|next time) ")
# With its date removed, a clause that only says when the previous follow-up is due.
DEADLINE_REMARK = compile_pattern(
    any_of(
        r"""(?:\w+ )?(?:needs?|wants?|would like|expects?) (?:it|that|them|those|this)(?: \w+)?,
        (?:it|that|this|which) (?:is|are) due, due, (?:the )?deadline(?: is| for that is)?,
        (?:i |we )?(?:will |should |need to |can |must )?(?:do|get) (?:it|that)(?: done| out)?,
        (?:it |that )?(?:has|needs) to (?:be|go)(?: \w+)?, let's say, (?:i|we|he|she) said, aim,
        (?:i|we) (?:will|should|am going to)(?: give \w+)?, remind me, ideally, preferably,
        (?:it|that) (?:would be|is) (?:best|good|ideal), works(?: best)?,
        (?:i |we )?(?:should|will|expect to) have (?:it|them|that|those)(?: back)?"""
    )
    + "?"
)
STATED_DEADLINE = compile_pattern(r"\b(?:due|deadline|needs?|wants?|expect)")
RETRACTION = compile_pattern(
    r"(?:no,? )?(?:wait,? )?(?:scratch|cancel|forget|ignore) that"
    r"|(?:never ?mind|(?:i )?(?:already )?did|already done)(?: that| it)?(?: already)?$"
)
# "She wants a demo. I'll set that up tomorrow." is one follow-up.
DELIVERY = compile_pattern("(?:send|set up) ")
PRONOUN_DELIVERY = compile_pattern(
    r"(?:send|set|do|get|arrange|book|schedule|sort|handle|organi[sz]e|email|put|take care of)"
    r"(?: it| that| them| those)?(?: up| out| over| together| done)?(?: to (?:her|him|them))?"
)


class RuleBasedExtractor:
    def extract_items(self, text: str, recorded_on: date, contact_name: str) -> list[ExtractedItem]:
        note = normalize_note(text)
        note = remove_retracted_dates(note, find_date_mentions(note, recorded_on))
        reader = _NoteReader(recorded_on, contact_name)
        for clause in split_clauses(note, recorded_on):
            reader.read_clause(clause)
        items = (replace(item, text=finish_text(item.text, contact_name)) for item in reader.items)
        return [item for item in dict.fromkeys(items) if item.text][:MAX_ITEM_COUNT]


@dataclass
class _NoteReader:
    """Collects items, and carries a date or a condition over to the follow-up that it governs."""

    today: date
    contact_name: str
    items: list[ExtractedItem] = field(default_factory=list)
    leading_date: date | None = None
    condition: str = ""

    def read_clause(self, clause: Clause) -> None:
        if clause.is_sentence_start and self.items:
            self.leading_date, self.condition = None, ""
        text = strip_reporting_prefix(clause.text)
        mentions = find_date_mentions(text, self.today)
        mention = select_due_mention(text, mentions)
        due_date = compute_due_date(mention) if mention else None
        is_removable = mention and not mention.is_modifier and mention.preposition != "for"
        undated_text = remove_mentions(text, [mention] if mention and is_removable else [])

        if RETRACTION.match(text):
            self._retract_follow_up()
        elif due_date and DEADLINE_REMARK.fullmatch(undated_text):
            self._apply_deadline(due_date, undated_text)
        elif CONDITION.match(undated_text):
            self.leading_date, self.condition = due_date, undated_text
        elif action := describe_follow_up(undated_text):
            if mention and mention.start == 0:
                self.leading_date = due_date
            self._add_follow_up(action, due_date or self.leading_date or self._infer_date(action))
        else:
            self._add_fact(text, mentions)

    def _add_follow_up(self, action: str, due_date: date | None) -> None:
        is_after_delivery = self._has_open_follow_up() and DELIVERY.match(self.items[-1].text)
        if is_after_delivery and PRONOUN_DELIVERY.fullmatch(action):
            self.items[-1] = replace(self.items[-1], due_date=due_date or self.items[-1].due_date)
            return
        condition = self.condition[:1].lower() + self.condition[1:]
        self.items.append(ExtractedItem(ExtractionKind.FOLLOWUP, f"{action} {condition}", due_date))
        self.condition = ""

    def _infer_date(self, action: str) -> date | None:
        events = [item for item in self.items[-2:] if item.kind is ExtractionKind.DATE]
        event_date = events[-1].due_date if events else None
        return resolve_back_reference(action, event_date, self.today) if event_date else None

    def _has_open_follow_up(self) -> bool:
        return bool(self.items) and self.items[-1].kind is ExtractionKind.FOLLOWUP

    def _retract_follow_up(self) -> None:
        if self._has_open_follow_up():
            self.items.pop()

    def _apply_deadline(self, due_date: date, remark: str) -> None:
        if self._has_open_follow_up() and self.items[-1].due_date is None:
            self.items[-1] = replace(self.items[-1], due_date=due_date)
        elif STATED_DEADLINE.search(remark):
            self.items.append(ExtractedItem(ExtractionKind.DATE, "deadline", due_date))
        else:
            self.leading_date = due_date

    def _add_fact(self, text: str, mentions: list[DateMention]) -> None:
        mention = None if is_negated(text) else select_event_mention(text, mentions, self.today)
        self.leading_date, self.condition = None, ""
        kind = classify_fact(text)
        if mention:
            is_range = mention.preposition in RANGE_PREPOSITIONS
            event = text if is_range else remove_mentions(text, [mention])
            self.items.append(
                ExtractedItem(
                    ExtractionKind.DATE, phrase_event(event, self.contact_name), mention.value
                )
            )
            if kind is not ExtractionKind.INTEREST:
                return
            text = event
        if kind:
            self.items.append(ExtractedItem(kind, strip_subject(text, self.contact_name)))
