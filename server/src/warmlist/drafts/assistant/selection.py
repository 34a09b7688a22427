"""Lists the facts that a draft can use, and applies the user's choices to the defaults."""

from dataclasses import replace

from warmlist.drafts import generator
from warmlist.drafts.assistant import background, follow_ups, hardship, topics
from warmlist.drafts.assistant.follow_ups import COMMITMENT_KEYS
from warmlist.drafts.generator import DraftChannel, DraftContent, DraftPurpose, Fact
from warmlist.drafts.records import DraftRecords
from warmlist.drafts.schemas import DraftChoices
from warmlist.signals.events import SignalKind

MAX_NOTE_FACT_COUNT = 6
MAX_RECENT_TOUCH_AGE_DAYS = 14

_CHASING_KEYS = ("status", "awaited_thing", "earlier_topic", "reminder", "request")
_NEWS_KEYS = ("congratulations", "progress", "inquiry")
# The phrase keys of the note topics that each purpose raises by itself, by priority.
_TOPIC_KEYS = {
    DraftPurpose.CATCH_UP: (*_NEWS_KEYS, "interest", "just_heard", "discussed"),
    DraftPurpose.FOLLOW_UP: ("congratulations", "discussed"),
    DraftPurpose.REFERRAL: ("thanks", "praise"),
    DraftPurpose.THANKS: ("thanks", "congratulations", "just_heard", "discussed"),
    DraftPurpose.VISIT: _NEWS_KEYS,
}


def select_content(
    records: DraftRecords, channel: DraftChannel, choices: DraftChoices, *, can_word_any_fact: bool
) -> DraftContent:
    business = [follow_ups.build_follow_up_fact(item, records) for item in records.follow_ups]
    is_between_roles = records.signal and records.signal.event.kind is SignalKind.BETWEEN_ROLES
    is_subdued = bool(is_between_roles) or hardship.has_recent_hardship(records)
    purpose = choices.purpose or _choose_purpose(records, business, is_subdued=is_subdued)
    business = [fact for fact in business if fact.phrases or (can_word_any_fact and fact.text)]
    notes = [fact for fact in topics.list_note_facts(records) if fact.phrases or can_word_any_fact]
    is_personal = (is_subdued or records.signal) and choices.purpose is not DraftPurpose.FOLLOW_UP
    topic_keys = _list_topic_keys(records, purpose, business, is_subdued=is_subdued)
    facts = [
        *background.list_signal_facts(records, purpose, is_subdued=is_subdued),
        *(hardship.list_sympathy_facts(records) if purpose is DraftPurpose.SYMPATHY else ()),
        *(_apply_purpose(f, records, purpose, is_personal=bool(is_personal)) for f in business),
        *_choose_topic(notes[:MAX_NOTE_FACT_COUNT], records, topic_keys),
    ]
    facts += background.list_background_facts(records, purpose, facts, is_subdued=is_subdued)
    step = None
    if purpose is DraftPurpose.INTRODUCTION and records.other_contact:
        step = choices.introduction_step or generator.IntroductionStep.ASK
        facts = follow_ups.adapt_to_introduction(facts, records.other_contact, step)
    facts = [replace(f, is_used=choices.fact_choices.get(f.id, f.is_used)) for f in facts]
    touch_age_days = records.last_touch_age_days
    return DraftContent(
        channel=channel,
        purpose=purpose,
        today=records.today,
        contact=records.contact,
        sender_name=records.sender_name,
        voice_sample=records.voice_sample,
        facts=tuple(facts),
        other_contact=records.other_contact,
        introduction_step=step,
        topic=choices.topic,
        is_subdued=is_subdued,
        has_recent_touch=touch_age_days is not None and touch_age_days <= MAX_RECENT_TOUCH_AGE_DAYS,
    )


def _choose_purpose(
    records: DraftRecords, business: list[Fact], *, is_subdued: bool
) -> DraftPurpose:
    """Return the likeliest purpose. Sympathy is never a guess."""
    keys = _list_used_keys(business)
    is_cancelled = any(follow_ups.is_cancelled(item, records) for item in records.follow_ups)
    is_quiet = is_subdued and keys.isdisjoint(COMMITMENT_KEYS)
    if records.signal or is_quiet or (is_cancelled and not keys):
        return DraftPurpose.CATCH_UP
    if keys in ({"referral"}, {"thanks"}):
        return DraftPurpose(*keys)
    if not keys and records.has_recent_conversation:
        # A due follow-up with no phrases may be bad news.
        is_due = any(not f.phrases and f.day and f.day <= records.today for f in business)
        return DraftPurpose.FOLLOW_UP if is_due else DraftPurpose.THANKS
    is_long_gap = (records.last_touch_age_days or 0) >= background.MIN_LONG_GAP_DAYS
    keys -= {"congratulations", *(["follow_up"] if is_long_gap else [])}
    return DraftPurpose.FOLLOW_UP if keys else DraftPurpose.CATCH_UP


def _apply_purpose(
    fact: Fact, records: DraftRecords, purpose: DraftPurpose, *, is_personal: bool
) -> Fact:
    """Sympathy has no business. Otherwise a commitment stays on, and a chase only where it fits."""
    keys = {phrase.key for phrase in fact.phrases}
    is_requested = any(item.is_requested and str(item.id) == fact.id for item in records.follow_ups)
    can_chase = purpose in (DraftPurpose.FOLLOW_UP, DraftPurpose.CATCH_UP)
    is_suitable = not is_personal and (can_chase or keys.isdisjoint(_CHASING_KEYS))
    is_commitment = not keys.isdisjoint(COMMITMENT_KEYS) and not _clashes_with_signal(fact, records)
    is_kept = (is_requested or is_suitable or is_commitment) and purpose != DraftPurpose.SYMPATHY
    return replace(fact, is_used=fact.is_used and is_kept)


def _clashes_with_signal(fact: Fact, records: DraftRecords) -> bool:
    """Return True for a bill, and for work that is owed to the employer whom the contact left."""
    if records.signal is None:
        return False
    event = records.signal.event
    employer = (event.previous_company or records.contact.company or "").partition(" ")[0]
    has_left = event.kind is SignalKind.NEW_COMPANY and employer not in (event.company or "")
    is_bill = any(follow_ups.BILLING.search(phrase.wording) for phrase in fact.phrases)
    return is_bill or (has_left and employer in fact.label)


def _list_used_keys(facts: list[Fact]) -> set[str]:
    return {phrase.key for fact in facts if fact.is_used for phrase in fact.phrases}


def _list_topic_keys(
    records: DraftRecords, purpose: DraftPurpose, business: list[Fact], *, is_subdued: bool
) -> list[str]:
    keys = _TOPIC_KEYS.get(purpose, ())
    if is_subdued or records.signal:
        # News in a note may repeat the signal, or be outdated by it.
        return [key for key in keys if key == "thanks" or (key == "interest" and not is_subdued)]
    has_business = _list_used_keys(business) - {"follow_up"}
    return [key for key in keys if not (has_business and key == "discussed")]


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
