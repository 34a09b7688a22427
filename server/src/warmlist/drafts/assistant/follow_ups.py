"""Turns a follow-up, which is the user's private reminder, into something to say."""

import re
from collections.abc import Sequence
from dataclasses import replace
from datetime import date

from warmlist.drafts.assistant import actions, note_text
from warmlist.drafts.assistant.remarks import Remark
from warmlist.drafts.generator import FollowUpFact

MAX_DAYS_AHEAD = 21
MAX_WEEKDAY_DAYS_AHEAD = 6

_PREAMBLE = re.compile(
    r"^(?:to ?do:? )?(?:(?:i|we)(?:'ll)? )?(?:(?:need to|have to|must|should|will|remember to"
    r"|don't forget to|promised(?: (?:her|him|them))?(?: to| i'd)|said i'd|said i would|please) )?",
    re.I,
)
_CONDITION = re.compile(r"\b(?:if|unless|once|when|only|after|until|not|maybe)\b|n't\b", re.I)
_MATCHERS = (
    actions.match_delivery,
    actions.match_call,
    actions.match_question,
    actions.match_check_in,
    actions.match_introduction,
    actions.match_invitation,
    actions.match_meeting,
    actions.match_thanks,
    actions.match_congratulation,
)


def find_follow_up(
    follow_ups: Sequence[FollowUpFact], contact_name: str, today: date
) -> Remark | None:
    """Return the remark for the first follow-up that is due soon and can be phrased safely."""
    for follow_up in follow_ups:
        if follow_up.due_date and (follow_up.due_date - today).days > MAX_DAYS_AHEAD:
            continue
        if remark := _match_action(note_text.normalize_text(follow_up.text, contact_name)):
            return _add_timing(remark, follow_up.due_date, today)
    return None


def _match_action(text: str) -> Remark | None:
    reminder = _PREAMBLE.sub("", text)
    sentences = note_text.split_sentences(reminder)
    if not sentences or note_text.is_delicate(reminder) or _CONDITION.search(reminder):
        return None
    for candidate in [sentences[0], *note_text.split_clauses(sentences[0])[:1]]:
        action = note_text.remove_time_expressions(candidate)
        for matcher in _MATCHERS:
            if remark := matcher(action):
                return remark
    return None


def _add_timing(remark: Remark, due_date: date | None, today: date) -> Remark:
    """Append the sentence that says or asks when, for the actions that need one."""
    day = _format_upcoming_day(due_date, today) if due_date else None
    match remark.phrase_keys[0]:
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
        case "call" | "meeting":
            key, slots = "open_time", {}
        case _:
            return remark
    return replace(remark, phrase_keys=(*remark.phrase_keys, key), slots={**remark.slots, **slots})


def _format_upcoming_day(day: date, today: date) -> str | None:
    days_ahead = (day - today).days
    if not 0 <= days_ahead <= MAX_WEEKDAY_DAYS_AHEAD:
        return None
    return {0: "today", 1: "tomorrow"}.get(days_ahead, f"{day:%A}")
