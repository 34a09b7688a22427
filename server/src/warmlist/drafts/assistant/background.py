"""Builds the facts that come from a contact's signal, last touch, company and location."""

import re
from dataclasses import replace
from datetime import date

from warmlist.drafts.assistant import profile, vocabulary
from warmlist.drafts.assistant.style import infer_style
from warmlist.drafts.generator import DraftPurpose, Fact, FactKind, Phrase
from warmlist.drafts.records import MAX_RECENT_NOTE_AGE_DAYS, DraftRecords
from warmlist.signals.events import SignalKind

MIN_LONG_GAP_DAYS = 60

_RELOCATION = re.compile(r"\b(?:mov(?:ed|ing)|relocat\w+) (?:back )?to\b", re.I)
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


def list_signal_facts(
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


def list_background_facts(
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
            or records.list_note_texts(MAX_RECENT_NOTE_AGE_DAYS)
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
        if meal := re.match(r"lunch|coffee|dinner|breakfast", (touch.note or "").lower()):
            verb = f"have {meal[0]} with"
        label = f"{touch.channel.title()} {when if age_days < 2 else f'on {touch.occurred_on:%A}'}"
        phrase = Phrase("recent_conversation", {"verb": verb, "when": when})
    elif (records.today - last_day).days >= MIN_LONG_GAP_DAYS:
        label, phrase = f"Last in touch in {touch.occurred_on:%B %Y}", Phrase("long_gap")
    else:
        return None
    return Fact("last_touch", FactKind.LAST_TOUCH, label, label, (phrase,), day=touch.occurred_on)
