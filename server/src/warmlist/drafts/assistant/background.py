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
    SignalKind.NEW_COMPANY: "New job",
    SignalKind.BETWEEN_ROLES: "Role change",
    SignalKind.ANNIVERSARY: "Connection anniversary",
}


def list_signal_facts(
    records: DraftRecords, purpose: DraftPurpose, *, is_subdued: bool
) -> list[Fact]:
    if records.signal is None:
        return []
    event = records.signal.event
    phrases = (profile.build_signal_phrase(event, records.today, is_subdued=is_subdued),)
    label = _SIGNAL_LABELS.get(event.kind, event.kind.replace("_", " ").capitalize())
    is_used = purpose is not DraftPurpose.SYMPATHY
    return [Fact("signal", FactKind.SIGNAL, label, phrases, is_used, event.occurred_on)]


def list_background_facts(
    records: DraftRecords, purpose: DraftPurpose, other_facts: list[Fact], *, is_subdued: bool
) -> list[Fact]:
    facts = []
    used_kinds = {fact.kind for fact in other_facts if fact.is_used}
    is_quiet = is_subdued or purpose is DraftPurpose.SYMPATHY or FactKind.SIGNAL in used_kinds
    if touch := _build_touch_fact(records):
        is_social = purpose in (DraftPurpose.CATCH_UP, DraftPurpose.VISIT)
        has_follow_up = not used_kinds.isdisjoint((FactKind.OWED, FactKind.AWAITED))
        is_terse = has_follow_up and infer_style(records.voice_sample).is_brief
        is_suitable = is_social or touch.phrases[0].key != "long_gap"
        facts.append(replace(touch, is_used=is_suitable and not (is_quiet or is_terse)))
    if company := profile.format_employer(records.contact):
        # A private note may be about the job, and a recent one may have answered the question.
        is_private = any(vocabulary.PRIVATE.search(note.text) for note in records.notes)
        has_recent_note = records.list_note_texts(MAX_RECENT_NOTE_AGE_DAYS)
        is_known = has_recent_note or records.has_recent_conversation
        is_unsuitable = is_quiet or used_kinds or is_private or is_known
        is_used = purpose is DraftPurpose.CATCH_UP and not is_unsuitable
        phrases = (Phrase("workplace", company),)
        facts.append(Fact("company", FactKind.COMPANY, f"Works at {company}", phrases, is_used))
    if purpose is DraftPurpose.VISIT and (town := profile.format_town(records.contact.location)):
        phrases = (Phrase("visit", town),)
        has_moved = any(_RELOCATION.search(note.text) for note in records.notes)
        facts.append(Fact("location", FactKind.LOCATION, f"In {town}", phrases, not has_moved))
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
        phrase = Phrase("recent_conversation", wording=verb, when=f" {when}")
    elif (records.today - last_day).days >= MIN_LONG_GAP_DAYS:
        label, phrase = f"Last in touch in {touch.occurred_on:%B %Y}", Phrase("long_gap")
    else:
        return None
    return Fact("last_touch", FactKind.LAST_TOUCH, label, (phrase,), day=touch.occurred_on)
