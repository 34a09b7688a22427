"""Lists the facts that a draft can use, and applies the user's choices to the defaults."""

import re
from dataclasses import replace
from datetime import date, timedelta

from warmlist.drafts.assistant import hardship, own_words, profile, topics, vocabulary
from warmlist.drafts.assistant.follow_ups import COMMITMENT_KEYS, build_follow_up_fact, is_cancelled
from warmlist.drafts.assistant.style import infer_style
from warmlist.drafts.generator import (
    DraftChannel,
    DraftContent,
    DraftPurpose,
    Fact,
    FactKind,
    IntroductionStep,
    Phrase,
)
from warmlist.drafts.records import DraftRecords, NoteRecord
from warmlist.drafts.schemas import DraftChoices
from warmlist.signals.events import SignalKind

MAX_NOTE_FACT_COUNT = 6
MAX_RECENT_TOUCH_AGE_DAYS = 14
MAX_RECENT_NOTE_AGE_DAYS = 30
MIN_LONG_GAP_DAYS = 60

_RELOCATION = re.compile(r"\b(?:mov(?:ed|ing)|relocat\w+) (?:back )?to\b", re.I)
_BILLING = re.compile(r"\b(?:invoice|bill|payment|paid)s?\b", re.I)
_SIGNAL_LABELS = {
    SignalKind.PROMOTION: "Promotion",
    SignalKind.NEW_COMPANY: "New job",
    SignalKind.NEW_ROLE: "New role",
    SignalKind.ROLE_CHANGE: "Role change",
    SignalKind.BETWEEN_ROLES: "Role change",
    SignalKind.RETIREMENT: "Retirement",
    SignalKind.BIRTHDAY: "Birthday",
    SignalKind.ANNIVERSARY: "Connection anniversary",
}
_CHASING_KEYS = ("status", "awaited_thing", "awaited_reply", "reminder", "request")
_CHASING_PURPOSES = (DraftPurpose.FOLLOW_UP, DraftPurpose.CATCH_UP)
_NEWS_KEYS = ("congratulations", "progress", "inquiry")
# The phrase keys of the note topics that each purpose raises by itself.
_TOPIC_KEYS = {
    DraftPurpose.CATCH_UP: (*_NEWS_KEYS, "interest", "just_heard", "finished_work", "discussed"),
    DraftPurpose.FOLLOW_UP: ("congratulations", "finished_work", "discussed"),
    DraftPurpose.REFERRAL: ("thanks_for", "finished_work"),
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
    topic_keys = _TOPIC_KEYS.get(purpose, ())
    if is_subdued:
        topic_keys = tuple(key for key in topic_keys if key in ("thanks_for", "favor"))
    if choices.purpose is None:
        topic_keys = tuple(key for key in topic_keys if key != "favor")
    if any(
        fact.is_used and fact.phrases and fact.phrases[0].key != "follow_up" for fact in follow_ups
    ):
        topic_keys = tuple(key for key in topic_keys if key not in ("discussed", "finished_work"))
    facts = [
        *_list_signal_facts(records, purpose, is_subdued=is_subdued),
        *(hardship.list_sympathy_facts(records) if purpose is DraftPurpose.SYMPATHY else ()),
        *(_apply_purpose(fact, records, purpose, is_personal=is_personal) for fact in follow_ups),
        *_list_cancellation_facts(records, purpose),
        *_choose_topic(notes[:MAX_NOTE_FACT_COUNT], records, topic_keys),
    ]
    facts += _list_background_facts(records, purpose, facts, is_subdued=is_subdued)
    step = None
    if purpose is DraftPurpose.INTRODUCTION:
        step = choices.introduction_step or IntroductionStep.ASK
        facts = _adapt_to_introduction(facts, records, step)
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
    keys = {phrase.key for fact in follow_ups if fact.is_used for phrase in fact.phrases}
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


def _list_signal_facts(
    records: DraftRecords, purpose: DraftPurpose, *, is_subdued: bool
) -> list[Fact]:
    if records.signal is None:
        return []
    event = records.signal.event
    phrase = profile.build_signal_phrase(event, records.today)
    phrases = (profile.subdue_signal_phrase(phrase) if is_subdued else phrase,)
    label, text = _SIGNAL_LABELS[event.kind], event.model_dump_json(exclude_none=True)
    is_used = purpose is not DraftPurpose.SYMPATHY
    return [Fact("signal", FactKind.SIGNAL, label, text, phrases, is_used, event.occurred_on)]


def _apply_purpose(
    fact: Fact, records: DraftRecords, purpose: DraftPurpose, *, is_personal: bool
) -> Fact:
    """Sympathy has no business. Otherwise a commitment stays on, and a chase only where it fits."""
    keys = {phrase.key for phrase in fact.phrases}
    is_requested = any(item.is_requested and str(item.id) == fact.id for item in records.follow_ups)
    can_chase = purpose in _CHASING_PURPOSES
    is_suitable = not is_personal and (can_chase or keys.isdisjoint(_CHASING_KEYS))
    is_bill_beside_signal = bool(records.signal and _BILLING.search(fact.text))
    is_commitment = not keys.isdisjoint(COMMITMENT_KEYS) and not is_bill_beside_signal
    is_kept = is_requested or is_suitable or is_commitment or "recovery_check" in keys
    return (
        fact if is_kept and purpose is not DraftPurpose.SYMPATHY else replace(fact, is_used=False)
    )


def _list_cancellation_facts(records: DraftRecords, purpose: DraftPurpose) -> list[Fact]:
    """Return one fact if a recent note has called off every open follow-up."""
    follow_ups = records.follow_ups
    if not follow_ups or not all(is_cancelled(item, records) for item in follow_ups):
        return []
    text = " ".join(note.text for note in _list_recent_notes(records))
    if not vocabulary.CANCELLATION.search(text) or vocabulary.SECRECY.search(text):
        return []
    if _BILLING.search(text):
        return []
    is_requested = any(item.is_requested for item in follow_ups)
    is_used = purpose in _CHASING_PURPOSES and not is_requested and not records.signal
    return [
        Fact(
            "on_hold", FactKind.NOTE, "Their update", "Plans changed", (Phrase("on_hold"),), is_used
        )
    ]


def _list_recent_notes(records: DraftRecords) -> list[NoteRecord]:
    cutoff = records.today - timedelta(days=MAX_RECENT_NOTE_AGE_DAYS)
    return [note for note in records.notes if note.noted_on >= cutoff]


def _choose_topic(notes: list[Fact], records: DraftRecords, keys: tuple[str, ...]) -> list[Fact]:
    """Leave one topic on: the first of the phrase `keys` that was not in the last sent draft."""
    if records.signal:
        # News in a note may repeat the signal, or be outdated by it.
        keys = tuple(key for key in keys if key == "interest")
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


def _list_background_facts(
    records: DraftRecords, purpose: DraftPurpose, other_facts: list[Fact], *, is_subdued: bool
) -> list[Fact]:
    facts = []
    used_kinds = {fact.kind for fact in other_facts if fact.is_used}
    is_quiet = is_subdued or purpose is DraftPurpose.SYMPATHY or FactKind.SIGNAL in used_kinds
    if touch := _build_touch_fact(records):
        is_gap = touch.phrases[0].key == "long_gap"
        is_business = purpose not in (DraftPurpose.CATCH_UP, DraftPurpose.VISIT)
        has_follow_up = not used_kinds.isdisjoint((FactKind.OWED, FactKind.AWAITED))
        is_needless = (is_gap and is_business) or (
            has_follow_up and infer_style(records.voice_sample).is_brief
        )
        is_on_hold = any(fact.id == "on_hold" for fact in other_facts)
        facts.append(replace(touch, is_used=not (is_quiet or is_needless or is_on_hold)))
    if company := profile.format_employer(records.contact):
        # A private note may be about the job, and a recent one may have answered the question.
        has_private_note = any(vocabulary.PRIVATE.search(note.text) for note in records.notes)
        is_used = purpose is DraftPurpose.CATCH_UP and not (
            is_quiet
            or used_kinds
            or has_private_note
            or records.has_recent_conversation
            or _list_recent_notes(records)
        )
        phrases = (Phrase("workplace", {"company": company}),)
        label = f"Works at {company}"
        facts.append(Fact("company", FactKind.COMPANY, label, label, phrases, is_used))
    if purpose is DraftPurpose.VISIT and (town := profile.format_town(records.contact.location)):
        phrases = (Phrase("visit", {"place": town}),)
        has_moved = any(_RELOCATION.search(note.text) for note in records.notes)
        facts.append(
            Fact("location", FactKind.LOCATION, f"In {town}", town, phrases, not has_moved)
        )
    return facts


def _build_touch_fact(records: DraftRecords) -> Fact | None:
    touch, age_days = records.last_touch, records.last_touch_age_days
    if touch is None or age_days is None:
        return None
    # A later note may describe a conversation that has no touch.
    last_day = max(touch.occurred_on, records.last_noted_on or date.min)
    if records.has_recent_conversation:
        when = {0: "today", 1: "yesterday"}.get(age_days, "the other day")
        verb = "see" if touch.channel == "meeting" else "speak with"
        label = f"{touch.channel.title()} {when if age_days < 2 else f'on {touch.occurred_on:%A}'}"
        phrase = Phrase("recent_conversation", {"verb": verb, "when": when})
    elif (records.today - last_day).days >= MIN_LONG_GAP_DAYS:
        label, phrase = f"Last in touch in {touch.occurred_on:%B %Y}", Phrase("long_gap")
    else:
        return None
    return Fact("last_touch", FactKind.LAST_TOUCH, label, label, (phrase,), day=touch.occurred_on)


def _adapt_to_introduction(
    facts: list[Fact], records: DraftRecords, step: IntroductionStep
) -> list[Fact]:
    """The message itself stands for a follow-up to make this introduction.

    The message to both has no other fact, because the second person reads it too.
    """
    other_name = profile.format_name(records.other_contact) if records.other_contact else ""
    first_name, is_ask = other_name.partition(" ")[0], step is IntroductionStep.ASK
    adapted_facts = []
    for fact in facts:
        is_introduction = any(
            word in fact.label.lower() for word in ("intro", "connect", "in touch")
        )
        if fact.kind is FactKind.OWED and is_introduction and first_name in fact.label:
            phrases = _word_introduction_reason(fact.label)
            adapted_facts.append(replace(fact, phrases=phrases, is_promise=is_ask))
        elif is_ask:
            adapted_facts.append(fact)
    return adapted_facts


def _word_introduction_reason(text: str) -> tuple[Phrase, ...]:
    """Take the reason from a follow-up such as "Intro Alicia to Kyle re the remortgage"."""
    match = re.search(r" (?:for|about|re:?) (.+)", text)
    thing = own_words.build_noun_phrase(match[1]) if match else ""
    # "your" would be ambiguous in a message to two people.
    if not thing or vocabulary.PRIVATE.search(text) or re.search(r"\byour?\b|^an? ", thing):
        return ()
    return (Phrase("introduction_reason", {"thing": thing}),)
