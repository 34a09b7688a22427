"""Lists the facts that a draft can use, and applies the user's choices to the defaults."""

import re
from dataclasses import replace

from warmlist.drafts.assistant import hardship, topics, vocabulary
from warmlist.drafts.assistant.background import (
    MIN_LONG_GAP_DAYS,
    list_background_facts,
    list_signal_facts,
)
from warmlist.drafts.assistant.follow_ups import COMMITMENT_KEYS, build_follow_up_fact, is_cancelled
from warmlist.drafts.assistant.introductions import adapt_to_introduction
from warmlist.drafts.generator import (
    DraftChannel,
    DraftContent,
    DraftPurpose,
    Fact,
    FactKind,
    IntroductionStep,
    Phrase,
)
from warmlist.drafts.records import MAX_RECENT_NOTE_AGE_DAYS, DraftRecords
from warmlist.drafts.schemas import DraftChoices
from warmlist.signals.events import SignalKind

MAX_NOTE_FACT_COUNT = 6
MAX_RECENT_TOUCH_AGE_DAYS = 14

_BILLING = re.compile(r"\b(?:invoice|bill|payment|paid)s?\b", re.I)
_CHASING_KEYS = (
    "status",
    "awaited_thing",
    "earlier_topic",
    "reminder",
    "request",
    "overdue_request",
)
_CHASING_PURPOSES = (DraftPurpose.FOLLOW_UP, DraftPurpose.CATCH_UP)
_NEWS_KEYS = ("congratulations", "progress", "inquiry")
# The phrase keys of the note topics that each purpose raises by itself.
_TOPIC_KEYS = {
    DraftPurpose.CATCH_UP: (*_NEWS_KEYS, "interest", "just_heard", "finished_work", "discussed"),
    DraftPurpose.FOLLOW_UP: ("congratulations", "finished_work", "discussed"),
    DraftPurpose.REFERRAL: ("thanks_for", "praise", "finished_work"),
    DraftPurpose.THANKS: ("thanks_for", "favor", "congratulations", "just_heard", "discussed"),
    DraftPurpose.VISIT: _NEWS_KEYS,
}


def select_content(
    records: DraftRecords, channel: DraftChannel, choices: DraftChoices, *, can_word_any_fact: bool
) -> DraftContent:
    follow_ups = [build_follow_up_fact(follow_up, records) for follow_up in records.follow_ups]
    is_between_roles = records.signal and records.signal.event.kind is SignalKind.BETWEEN_ROLES
    is_subdued = bool(is_between_roles) or hardship.has_recent_hardship(records)
    purpose = choices.purpose or _choose_purpose(records, follow_ups, is_subdued=is_subdued)
    follow_ups = [fact for fact in follow_ups if fact.phrases or (can_word_any_fact and fact.text)]
    notes = [fact for fact in topics.list_note_facts(records) if fact.phrases or can_word_any_fact]
    is_personal = (
        bool(is_subdued or records.signal) and choices.purpose is not DraftPurpose.FOLLOW_UP
    )
    topic_keys = [
        key
        for key in _TOPIC_KEYS.get(purpose, ())
        if _can_raise_topic(key, records, choices, follow_ups, is_subdued=is_subdued)
    ]
    facts = [
        *list_signal_facts(records, purpose, is_subdued=is_subdued),
        *(hardship.list_sympathy_facts(records) if purpose is DraftPurpose.SYMPATHY else ()),
        *(_apply_purpose(fact, records, purpose, is_personal=is_personal) for fact in follow_ups),
        *_list_cancellation_facts(records, purpose),
        *_choose_topic(notes[:MAX_NOTE_FACT_COUNT], records, topic_keys),
    ]
    facts += list_background_facts(records, purpose, facts, is_subdued=is_subdued)
    step = None
    if purpose is DraftPurpose.INTRODUCTION:
        step = choices.introduction_step or IntroductionStep.ASK
        facts = adapt_to_introduction(facts, records, step)
    touch_age_days = records.last_touch_age_days
    return DraftContent(
        channel=channel,
        purpose=purpose,
        today=records.today,
        contact=records.contact,
        sender_name=records.sender_name,
        voice_sample=records.voice_sample,
        facts=tuple(
            replace(fact, is_used=choices.fact_choices.get(fact.id, fact.is_used)) for fact in facts
        ),
        other_contact=records.other_contact,
        introduction_step=step,
        topic=choices.topic,
        is_subdued=is_subdued,
        has_recent_touch=touch_age_days is not None and touch_age_days <= MAX_RECENT_TOUCH_AGE_DAYS,
    )


def _choose_purpose(
    records: DraftRecords, follow_ups: list[Fact], *, is_subdued: bool
) -> DraftPurpose:
    """Return the likeliest purpose. Sympathy is never a guess."""
    keys = _list_used_keys(follow_ups)
    if records.signal or (is_subdued and keys.isdisjoint(COMMITMENT_KEYS)):
        return DraftPurpose.CATCH_UP
    if keys == {"referral"}:
        return DraftPurpose.REFERRAL
    if keys == {"thanks_for"}:
        return DraftPurpose.THANKS
    if not keys and any(is_cancelled(item, records) for item in records.follow_ups):
        return DraftPurpose.CATCH_UP
    if not keys and records.has_recent_conversation:
        # A due follow-up with no phrases may be bad news.
        has_unworded_follow_up = any(
            not fact.phrases and not vocabulary.GESTURE.search(fact.label)
            for fact in follow_ups
            if fact.day and fact.day <= records.today
        )
        return DraftPurpose.FOLLOW_UP if has_unworded_follow_up else DraftPurpose.THANKS
    is_business = keys - {"congratulations", "good_luck", "follow_up"}
    is_check_in = "follow_up" in keys and (records.last_touch_age_days or 0) < MIN_LONG_GAP_DAYS
    return DraftPurpose.FOLLOW_UP if is_business or is_check_in else DraftPurpose.CATCH_UP


def _apply_purpose(
    fact: Fact, records: DraftRecords, purpose: DraftPurpose, *, is_personal: bool
) -> Fact:
    """Sympathy has no business. Otherwise a commitment stays on, and a chase only where it fits."""
    keys = {phrase.key for phrase in fact.phrases}
    is_requested = any(item.is_requested and str(item.id) == fact.id for item in records.follow_ups)
    can_chase = purpose in _CHASING_PURPOSES
    is_suitable = not is_personal and (can_chase or keys.isdisjoint(_CHASING_KEYS))
    is_commitment = not keys.isdisjoint(COMMITMENT_KEYS) and not _clashes_with_signal(fact, records)
    is_kept = is_requested or is_suitable or is_commitment or "recovery_check" in keys
    return (
        fact if is_kept and purpose is not DraftPurpose.SYMPATHY else replace(fact, is_used=False)
    )


def _clashes_with_signal(fact: Fact, records: DraftRecords) -> bool:
    """Return True for a bill, and for work that is owed to the employer whom the contact left."""
    if records.signal is None:
        return False
    event = records.signal.event
    employer = (event.previous_company or records.contact.company or "").partition(" ")[0]
    has_left = event.kind is SignalKind.NEW_COMPANY and employer not in (event.company or "")
    return bool(_BILLING.search(fact.text) or (has_left and employer in fact.label))


def _list_cancellation_facts(records: DraftRecords, purpose: DraftPurpose) -> list[Fact]:
    """Return one fact if a recent note has called off every open follow-up."""
    follow_ups = records.follow_ups
    if not follow_ups or not all(is_cancelled(item, records) for item in follow_ups):
        return []
    text = " ".join(records.list_note_texts(MAX_RECENT_NOTE_AGE_DAYS))
    is_unsayable = vocabulary.SECRECY.search(text) or _BILLING.search(text)
    if is_unsayable or not vocabulary.CANCELLATION.search(text):
        return []
    is_requested = any(item.is_requested for item in follow_ups)
    is_used = purpose in _CHASING_PURPOSES and not is_requested and not records.signal
    phrases = (Phrase("on_hold"),)
    return [Fact("on_hold", FactKind.NOTE, "Their update", "Plans changed", phrases, is_used)]


def _can_raise_topic(
    key: str,
    records: DraftRecords,
    choices: DraftChoices,
    follow_ups: list[Fact],
    *,
    is_subdued: bool,
) -> bool:
    if key in ("thanks_for", "favor"):
        return key == "thanks_for" or choices.purpose is not None
    if key in ("discussed", "finished_work") and _list_used_keys(follow_ups) - {"follow_up"}:
        return False
    # News in a note may repeat the signal, or be outdated by it.
    return not is_subdued and (records.signal is None or key == "interest")


def _list_used_keys(facts: list[Fact]) -> set[str]:
    return {phrase.key for fact in facts if fact.is_used for phrase in fact.phrases}


def _choose_topic(notes: list[Fact], records: DraftRecords, keys: list[str]) -> list[Fact]:
    """Leave one topic on: the first of the phrase `keys` that was not in the last sent draft."""
    follow_up_text = " ".join(follow_up.text for follow_up in records.follow_ups).lower()
    candidates = [
        fact
        for key in keys
        for fact in notes
        if fact.is_used
        and fact.phrases[0].key == key
        and fact.label not in records.last_sent_labels
        and fact.label.split()[-1].lower() not in follow_up_text
    ]
    return [replace(fact, is_used=fact in candidates[:1]) for fact in notes]
