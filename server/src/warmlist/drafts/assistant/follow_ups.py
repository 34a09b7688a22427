"""Builds the fact of an open follow-up: how to word it, and whether it is on by default."""

import re
from dataclasses import replace
from datetime import date

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.actions import Action, parse_user_actions
from warmlist.drafts.assistant.awaited import parse_awaited_action
from warmlist.drafts.generator import Fact, FactKind, Phrase
from warmlist.drafts.records import DraftRecords, FollowUpRecord

MAX_WEEKDAY_DISTANCE_DAYS = 6
# A reminder to call, ask or chase that is due later than this is no reason to write today.
MAX_REMINDER_DISTANCE_DAYS = 21

# "Cancelled lunch" and "Meeting was postponed" call off no work.
_MOVED_MEETING = re.compile(
    rf"{vocabulary.CANCELLATION.pattern} (?:\w+ )?{vocabulary.MEETING.pattern}"
    rf"|{vocabulary.MEETING.pattern} (?:\w+ )?{vocabulary.CANCELLATION.pattern}",
    re.I,
)
COMMITMENT_KEYS = ("promise", "late_promise", "to_do", "delivery", "reply", "apology", "news")
_PROMISE_KEYS = ("promise", "late_promise", "to_do", "talk_request")


def build_follow_up_fact(follow_up: FollowUpRecord, records: DraftRecords) -> Fact:
    if follow_up.owner == "contact":
        actions = [parse_awaited_action(follow_up.text, records.contact)]
    else:
        actions = parse_user_actions(follow_up.text, records.contact)
    days_left = (follow_up.due_date - records.today).days if follow_up.due_date else None
    # The promises of one follow-up share its deadline, which is said once.
    actions[1:] = [replace(action, condition="") for action in actions[1:]]
    phrases = tuple(_word_action(action, follow_up, records, days_left) for action in actions)
    keys = {phrase.key for phrase in phrases}
    is_current = days_left is None or days_left <= MAX_REMINDER_DISTANCE_DAYS
    if "good_luck" in keys and days_left is not None and days_left < 0:
        is_current = False
    if "recovery_check" in keys:
        is_current = days_left is not None and days_left <= 0
    safe_words = "; ".join(f"{item.kind}: {item.wording or item.thing}" for item in actions)
    is_safe = not vocabulary.PRIVATE.search(follow_up.text)
    is_due = bool(keys) and (is_current or not keys.isdisjoint(COMMITMENT_KEYS))
    return Fact(
        id=str(follow_up.id),
        kind=FactKind.AWAITED if follow_up.owner == "contact" else FactKind.OWED,
        label=follow_up.text,
        text=safe_words or (follow_up.text if is_safe else ""),
        phrases=phrases,
        is_used=follow_up.is_requested or (is_due and not is_cancelled(follow_up, records)),
        day=follow_up.due_date,
        is_promise=not keys.isdisjoint(_PROMISE_KEYS),
    )


def is_cancelled(follow_up: FollowUpRecord, records: DraftRecords) -> bool:
    return any(
        vocabulary.CANCELLATION.search(_MOVED_MEETING.sub("", note.text))
        for note in records.notes
        if note.at > follow_up.created_at
    )


def _word_action(
    action: Action, follow_up: FollowUpRecord, records: DraftRecords, days_left: int | None
) -> Phrase:
    thing, wording = action.thing, action.wording
    about = f" on {thing}" if thing else ""
    slots = {"thing": thing, "meeting": thing, "action": wording, "clause": wording}
    if action.kind in ("send", "reply") and follow_up.is_requested:
        return Phrase("delivery" if action.kind == "send" else "reply", {**slots, "about": about})
    if action.kind in ("send", "reply", "task"):
        wordings = {"send": f"send you {thing}", "reply": f"get back to you{about}"}
        is_late = days_left is not None and days_left < 0
        deadline = _format_deadline(follow_up.due_date, records.today)
        if action.condition == "" or (action.condition and days_left is None):
            deadline = action.condition
        slots |= {"action": wordings.get(action.kind, wording), "when": deadline}
        return Phrase("late_promise" if is_late else "promise", slots)
    if action.kind in ("awaited_thing", "earlier_topic"):
        # The contact is not chased before their date, nor just after a conversation.
        is_early = records.has_recent_conversation if days_left is None else days_left >= 0
        return Phrase(action.kind if is_early and not follow_up.is_requested else "status", slots)
    if action.kind == "request" and follow_up.owner == "contact" and (days_left or 0) < 0:
        return Phrase("overdue_request", slots)
    if action.kind == "event":
        # Only a due date that has come shows that the event is over.
        is_over = days_left is not None and days_left <= 0
        slots["clause"] = f"how {thing} went"
        return Phrase("question" if is_over else "inquiry", slots)
    if action.kind == "call":
        is_near = days_left is not None and 0 <= days_left <= MAX_WEEKDAY_DISTANCE_DAYS
        day = _format_deadline(follow_up.due_date, records.today).replace(" by ", " on ")
        call = f"a quick call{day if is_near else ''}{thing and f' about {thing}'}"
        return Phrase("meeting", {**slots, "meeting": call})
    return Phrase("follow_up" if action.kind == "check_in" else action.kind, slots)


def _format_deadline(due_date: date | None, today: date) -> str:
    """Return the words that follow a verb phrase."""
    if due_date is None or due_date < today:
        return " shortly"
    days_left = (due_date - today).days
    if days_left > MAX_WEEKDAY_DISTANCE_DAYS:
        return f" by {due_date:%B} {due_date.day}"
    return {0: " today", 1: " tomorrow"}.get(days_left, f" by {due_date:%A}")
