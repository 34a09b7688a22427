"""Turns a follow-up, which is the user's private reminder, into something to say."""

import re
from collections.abc import Sequence
from dataclasses import replace
from datetime import date

from warmlist.drafts.assistant import note_text
from warmlist.drafts.assistant.follow_up_actions import courtesies, plans, promises, questions
from warmlist.drafts.assistant.remarks import Remark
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
    promises.match_reply,
    promises.match_investigation,
    questions.match_task,
    questions.match_request,
    promises.match_delivery,
    promises.match_drop_off,
    promises.match_return,
    plans.match_call,
    plans.match_walk_through,
    plans.match_rescheduling,
    plans.match_invitation,
    plans.match_get_together,
    questions.match_awaited_news,
    questions.match_receipt,
    questions.match_help_offer,
    questions.match_question,
    courtesies.match_introduction,
    courtesies.match_thanks,
    courtesies.match_congratulation,
    courtesies.match_good_luck,
    questions.match_check_in,
    plans.match_meeting,
)
# The contact is not chased until the day that they named has passed.
AWAITED_KEYS = ("awaited_task", "awaited_news", "awaited_reply")


def find_follow_up(
    follow_ups: Sequence[FollowUpFact],
    contact_name: str,
    today: date,
    *,
    has_just_spoken: bool = False,
) -> Remark | None:
    """Return the remark for the first follow-up that is due soon and can be phrased safely."""
    for follow_up in follow_ups:
        if follow_up.due_date and (follow_up.due_date - today).days > MAX_DAYS_AHEAD:
            continue
        remark = _match_action(note_text.normalize_text(follow_up.text, contact_name))
        if remark and _is_timely(remark, follow_up.due_date, today, has_just_spoken):
            return _add_timing(remark, follow_up.due_date, today)
    return None


def _is_timely(remark: Remark, due_date: date | None, today: date, has_just_spoken: bool) -> bool:
    if remark.phrase_keys[0] == "good_luck":
        return due_date is None or due_date >= today
    if remark.phrase_keys[0] in AWAITED_KEYS:
        return due_date < today if due_date else not has_just_spoken
    return True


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
        case "call" | "meeting" | "walk_through" | "rescheduling" | "visit" | "drop_off":
            key, slots = "open_time", {}
        case _:
            return remark
    return replace(remark, phrase_keys=(*remark.phrase_keys, key), slots={**remark.slots, **slots})


def _format_upcoming_day(day: date, today: date) -> str | None:
    days_ahead = (day - today).days
    if not 0 <= days_ahead <= MAX_WEEKDAY_DAYS_AHEAD:
        return None
    return {0: "today", 1: "tomorrow"}.get(days_ahead, f"{day:%A}")
