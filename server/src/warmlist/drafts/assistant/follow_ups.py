"""Builds the fact of an open follow-up: how to word it, and whether it is on by default."""

import re
from dataclasses import replace
from datetime import date

from warmlist.drafts.assistant import own_words, profile, vocabulary
from warmlist.drafts.assistant.actions import parse_user_actions
from warmlist.drafts.assistant.awaited import parse_awaited
from warmlist.drafts.generator import Fact, FactKind, IntroductionStep, Person, Phrase
from warmlist.drafts.records import DraftRecords, FollowUpRecord

MAX_WEEKDAY_DISTANCE_DAYS = 6
# A reminder to call, ask or chase that is due later than this is no reason to write today.
MAX_REMINDER_DISTANCE_DAYS = 21
COMMITMENT_KEYS = ("promise", "late_promise", "to_do", "delivery", "reply", "apology", "news")
BILLING = re.compile(r"\b(?:invoice|bill|payment|paid|pay|deposit|balance|owe)s?\b|[£$€₹]", re.I)

_PAID = re.compile(r"\b(?:already|now|has|have) paid\b|\bpaid (?:up|in full)\b", re.I)
# "Cancelled lunch", "Meeting was postponed" and "She is off to Spain" call off no work.
_OTHER_CHANGE = re.compile(
    rf"{vocabulary.CANCELLATION.pattern} (?:\w+ )?{vocabulary.MEETING.pattern}"
    rf"|{vocabulary.MEETING.pattern} (?:\w+ )?{vocabulary.CANCELLATION.pattern}"
    r"|\boff (?:to|on|sick|work|until|next|this)\b",
    re.I,
)


def build_follow_up_fact(follow_up: FollowUpRecord, records: DraftRecords) -> Fact:
    text, contact, is_owed = follow_up.text, records.contact, follow_up.owner == "user"
    phrases = parse_user_actions(text, contact) if is_owed else [parse_awaited(text, contact)]
    days_left = (follow_up.due_date - records.today).days if follow_up.due_date else None
    phrases = [_apply_due_date(phrase, follow_up, records, days_left) for phrase in phrases]
    keys = {phrase.key for phrase in phrases}
    is_current = (days_left or 0) <= MAX_REMINDER_DISTANCE_DAYS
    is_due = is_current or not keys.isdisjoint(COMMITMENT_KEYS)
    is_used = follow_up.is_requested or (is_due and not is_cancelled(follow_up, records))
    return Fact(
        id=str(follow_up.id),
        kind=FactKind.OWED if is_owed else FactKind.AWAITED,
        label=text,
        phrases=tuple(phrases),
        is_used=is_used and bool(phrases),
        day=follow_up.due_date,
        is_promise=not keys.isdisjoint(("promise", "late_promise", "to_do", "talk_request")),
        text="" if phrases or vocabulary.PRIVATE.search(text) else text,
    )


def is_cancelled(follow_up: FollowUpRecord, records: DraftRecords) -> bool:
    text = ". ".join(note.text for note in records.notes if note.at > follow_up.created_at)
    is_paid = BILLING.search(follow_up.text) and _PAID.search(text)
    return bool(is_paid or vocabulary.CANCELLATION.search(_OTHER_CHANGE.sub("", text)))


def adapt_to_introduction(facts: list[Fact], other: Person, step: IntroductionStep) -> list[Fact]:
    """The message itself stands for a follow-up such as "Intro her to Kyle re the remortgage".

    The message to both has no other fact, because the second person reads it too.
    """
    first_name = re.escape(profile.format_name(other).partition(" ")[0])
    pattern = re.compile(rf"(?=.*(?:intro|connect|in touch)).*?\b{first_name}\b", re.I)
    adapted_facts, is_ask = [], step is IntroductionStep.ASK
    for fact in facts:
        if fact.kind is FactKind.OWED and pattern.match(fact.label):
            reason = re.search(r" (?:for|about|re:?) (.+)", fact.label)
            thing = own_words.build_noun_phrase(reason[1]) if reason else ""
            # "your" would be ambiguous in a message to two people.
            is_unfit = vocabulary.PRIVATE.search(fact.label) or re.search(r"\byour?\b|^an? ", thing)
            phrases = (Phrase("introduction_reason", thing),) if thing and not is_unfit else ()
            adapted_facts.append(replace(fact, phrases=phrases, is_promise=is_ask))
        elif is_ask:
            adapted_facts.append(fact)
    return adapted_facts


def _apply_due_date(
    phrase: Phrase, follow_up: FollowUpRecord, records: DraftRecords, days_left: int | None
) -> Phrase:
    key, thing = phrase.key, phrase.thing
    deadline = follow_up.due_date and _format_deadline(follow_up.due_date, records.today)
    # A draft that the user requests for a delivery or a reply is that delivery or reply.
    if key == "promise" or (key in ("delivery", "reply") and not follow_up.is_requested):
        key = "late_promise" if (days_left or 0) < 0 else "promise"
        return replace(phrase, key=key, when=phrase.when and (deadline or phrase.when))
    if key in ("awaited_thing", "earlier_topic"):
        # The contact is not chased before their date, nor just after a conversation.
        is_early = records.has_recent_conversation if days_left is None else days_left >= 0
        return phrase if is_early and not follow_up.is_requested else Phrase("status", thing)
    if key == "call":
        is_near = deadline and (days_left or 0) <= MAX_WEEKDAY_DISTANCE_DAYS
        day = deadline.replace(" by ", " on ") if deadline and is_near else ""
        return Phrase("meeting", thing, f"a quick call{day}{thing and f' about {thing}'}")
    return phrase


def _format_deadline(due_date: date, today: date) -> str | None:
    """Return the words that follow a verb phrase, or None if `due_date` has passed."""
    days_left = (due_date - today).days
    if days_left > MAX_WEEKDAY_DISTANCE_DAYS:
        return f" by {due_date:%B} {due_date.day}"
    words = {0: " today", 1: " tomorrow"}.get(days_left, f" by {due_date:%A}")
    return words if days_left >= 0 else None
