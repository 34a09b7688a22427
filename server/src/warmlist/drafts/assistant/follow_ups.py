"""Converts a follow-up's private text into a content item addressed to the contact."""

import re
from collections.abc import Sequence
from dataclasses import replace
from datetime import date

from warmlist.drafts.assistant import note_text
from warmlist.drafts.assistant.content_items import ContentItem
from warmlist.drafts.assistant.follow_up_actions import (
    appointments,
    questions,
    social_actions,
    user_actions,
)
from warmlist.drafts.generator import FollowUpFact

MAX_DAYS_AHEAD = 21
MAX_WEEKDAY_DAYS_AHEAD = 6

_PREAMBLE = re.compile(
    r"^(?:to ?do:? )?(?:(?:i|we)(?:'ll)? )?(?:(?:need to|have to|must|should|will|remember to"
    r"|don't forget to|promised(?: (?:her|him|them))?(?: to| i'd)|said i'd|said i would|please) )?",
    re.I,
)
# "Ask if she needs help" is a question and not a condition.
_CONDITION = re.compile(
    r"\b(?:(?<!ask )(?<!see )(?<!check )(?<!ask her )(?<!ask him )if"
    r"|unless|once|when|only|after|until|not|maybe)\b|n't\b",
    re.I,
)
# The first match wins, so the matchers that accept a bare noun or any verb come last.
_MATCHERS = (
    user_actions.match_reply,
    user_actions.match_investigation,
    questions.match_task,
    questions.match_request,
    user_actions.match_delivery,
    user_actions.match_drop_off,
    user_actions.match_return,
    appointments.match_call,
    appointments.match_walk_through,
    appointments.match_rescheduling,
    appointments.match_invitation,
    appointments.match_informal_meeting,
    questions.match_awaited_news,
    questions.match_receipt,
    questions.match_help_offer,
    questions.match_question,
    social_actions.match_introduction,
    social_actions.match_thanks,
    social_actions.match_congratulation,
    social_actions.match_good_luck,
    questions.match_check_in,
    appointments.match_meeting,
)
# Actions that the contact owns. They are used only after the follow-up's `due_date`.
AWAITED_KEYS = ("awaited_task", "awaited_news", "awaited_reply")
# Maps each phrase key that only promises an action to the key of a message that performs it.
FULFILLMENT_KEYS = {
    "delivery": "handover",
    "review": "feedback",
    "reply": "answer",
    "investigation": "answer",
    "late_reply": "general_answer",
}
# A message with one of these keys leaves its follow-up open.
PROMISE_KEYS = (*FULFILLMENT_KEYS, "drop_off", "return", "introduction")


def find_follow_up(
    follow_ups: Sequence[FollowUpFact],
    contact_name: str,
    today: date,
    *,
    has_recent_conversation: bool = False,
) -> ContentItem | None:
    """Return the item of the first follow-up that matches, and is requested or timely."""
    for follow_up in follow_ups:
        text, due_date = note_text.normalize_text(follow_up.text, contact_name), follow_up.due_date
        item = _match_action(text) if follow_up.owner == "user" else _match_awaited_action(text)
        if item is None:
            continue
        fulfillment_key = FULFILLMENT_KEYS.get(item.phrase_keys[0])
        if follow_up.is_requested and fulfillment_key:
            return replace(item, phrase_keys=(fulfillment_key,), follow_up_id=follow_up.id)
        if follow_up.is_requested or _is_applicable_today(
            item, due_date, today, has_recent_conversation
        ):
            return replace(_add_timing(item, due_date, today), follow_up_id=follow_up.id)
    return None


def _is_applicable_today(
    item: ContentItem, due_date: date | None, today: date, has_recent_conversation: bool
) -> bool:
    if due_date and (due_date - today).days > MAX_DAYS_AHEAD:
        return False
    if item.phrase_keys[0] == "good_luck":
        return due_date is None or due_date >= today
    if item.phrase_keys[0] in AWAITED_KEYS:
        return due_date < today if due_date else not has_recent_conversation
    return True


def _match_action(text: str) -> ContentItem | None:
    reminder = _PREAMBLE.sub("", text)
    sentences = note_text.split_sentences(reminder)
    if not sentences or note_text.is_sensitive(reminder) or _CONDITION.search(reminder):
        return None
    for candidate in [sentences[0], *note_text.split_clauses(sentences[0])[:1]]:
        action = note_text.remove_time_expressions(candidate)
        for matcher in _MATCHERS:
            if item := matcher(action):
                return item
    return None


def _match_awaited_action(text: str) -> ContentItem:
    """Read `text` as the contact's action, so that "Send the contract" is never promised."""
    for candidate in (text, f"waiting for them to {text}", f"waiting for {text}"):
        item = _match_action(candidate)
        if item and item.phrase_keys[0] in AWAITED_KEYS:
            return item
    return ContentItem(("awaited_reply",))


def _add_timing(item: ContentItem, due_date: date | None, today: date) -> ContentItem:
    """Append the phrase key that states or requests a date, if the action takes one."""
    day = _format_upcoming_day(due_date, today) if due_date else None
    match item.phrase_keys[0]:
        case "delivery" if day:
            key, slots = "delivery_deadline", {"deadline": day if day == "today" else f"by {day}"}
        case "delivery":
            key, slots = "delivery_late" if due_date and due_date < today else "delivery_soon", {}
        case "call" if day:
            day = "later today" if day == "today" else day
            key, slots = (
                "proposed_day",
                {"day": day, "on_day": f"on {day}" if day.istitle() else day},
            )
        case "call" | "meeting" | "walk_through" | "rescheduling" | "visit" | "drop_off":
            key, slots = "open_time", {}
        case _:
            return item
    return replace(item, phrase_keys=(*item.phrase_keys, key), slots={**item.slots, **slots})


def _format_upcoming_day(day: date, today: date) -> str | None:
    days_ahead = (day - today).days
    if not 0 <= days_ahead <= MAX_WEEKDAY_DAYS_AHEAD:
        return None
    return {0: "today", 1: "tomorrow"}.get(days_ahead, f"{day:%A}")
