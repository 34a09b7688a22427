"""Decides what a draft says and in which order, before any wording is chosen."""

from dataclasses import dataclass, replace

from warmlist.drafts.assistant import note_text, occasions
from warmlist.drafts.assistant.follow_ups import AWAITED_KEYS, find_follow_up
from warmlist.drafts.assistant.remarks import Remark
from warmlist.drafts.assistant.style import Length
from warmlist.drafts.assistant.topics import find_topics
from warmlist.drafts.generator import DraftRequest
from warmlist.signals.events import SignalKind

MAX_RECENT_TOUCH_AGE_DAYS = 14

# In a hard time the user keeps a promise, but does not chase, invite or celebrate.
_PROMISE_KEYS = ("delivery", "review", "reply", "late_reply", "investigation", "call")
# Congratulations that go on to ask for something read as a pretext.
_CHASING_KEYS = (*AWAITED_KEYS, "request", "check_in")

_NEW_JOB_KINDS = (
    SignalKind.PROMOTION,
    SignalKind.NEW_COMPANY,
    SignalKind.NEW_ROLE,
    SignalKind.ROLE_CHANGE,
)


@dataclass(frozen=True)
class Outline:
    paragraphs: list[list[Remark]]
    reason: Remark
    """The main reason to write, which gives the subject."""
    is_subdued: bool


def build_outline(request: DraftRequest, length: Length) -> Outline:
    """Rank the reasons to write: signal, follow-up, remembered topic, last touch."""
    today, contact = request.today, request.contact
    signal = occasions.describe_signal(request.signal.event, today) if request.signal else None
    has_just_spoken = occasions.has_just_spoken(request.last_touch, today)
    follow_up = find_follow_up(
        request.follow_ups, contact.name, today, has_just_spoken=has_just_spoken
    )
    if signal and follow_up and follow_up.phrase_keys[0] in _CHASING_KEYS:
        follow_up = None
    is_between_roles = _get_signal_kind(request) is SignalKind.BETWEEN_ROLES
    if is_between_roles or note_text.has_recent_hardship(request):
        opening = signal or Remark(("thinking_of_you",))
        promise = follow_up if follow_up and follow_up.phrase_keys[0] in _PROMISE_KEYS else None
        paragraphs = [[opening], [promise or Remark(("support",))]]
        return Outline(paragraphs, opening, is_subdued=True)

    opening = signal or _choose_opening(request, follow_up)
    topic = _choose_topic(request, follow_up)
    question = topic if topic or follow_up else _choose_question(request)
    closing = follow_up or _choose_closing(request)
    if length is Length.BRIEF:
        paragraphs = [[opening, follow_up or question or closing]]
    elif follow_up and not signal and request.regeneration_index % 2 == 1:
        paragraphs = [[follow_up], [topic or Remark(("well_wishes",))]]
    else:
        paragraphs = [[opening, question] if question else [opening], [closing]]
    if length is Length.LONG and _get_signal_kind(request) is not SignalKind.BIRTHDAY:
        paragraphs.append([Remark(("parting_after_business" if follow_up else "parting",))])
    reason = signal or follow_up or (topic if topic and topic.is_work_related else opening)
    return Outline(paragraphs, reason, is_subdued=False)


def _choose_opening(request: DraftRequest, follow_up: Remark | None) -> Remark:
    opening = occasions.describe_last_touch(request.last_touch, request.today)
    return opening or Remark(("well_wishes" if follow_up else "hello",))


def _choose_topic(request: DraftRequest, follow_up: Remark | None) -> Remark | None:
    """Each regeneration moves on to the next topic."""
    follow_up_text = (
        " ".join([follow_up.label or "", *follow_up.slots.values()]) if follow_up else ""
    )
    topics = [
        topic
        for topic in find_topics(request.notes, request.contact.name, request.today)
        if topic.label not in request.last_sent_labels
        and (topic.label or "").split()[-1].lower() not in follow_up_text.lower()
    ]
    if _get_signal_kind(request) not in (None, SignalKind.PROMOTION, SignalKind.ANNIVERSARY):
        # Shop talk is out of date after a job change, and out of place on a birthday.
        topics = [topic for topic in topics if not topic.is_work_related]
    if request.signal:
        # The signal is the draft's one piece of good news, and may be the same one.
        topics = [topic for topic in topics if topic.phrase_keys != ("good_news",)]
    if not topics:
        return None
    topic = topics[request.regeneration_index % len(topics)]
    if topic.news and occasions.has_just_spoken(request.last_touch, request.today):
        return replace(topic, phrase_keys=("fresh_news",), slots={"news": topic.news})
    return topic


def _choose_question(request: DraftRequest) -> Remark | None:
    kind = _get_signal_kind(request)
    if kind in _NEW_JOB_KINDS:
        return Remark(("settling_in",))
    if kind in (SignalKind.BIRTHDAY, SignalKind.RETIREMENT) or _has_recent_touch(request):
        return None
    # A delicate note may be about the job, so the employer is not named.
    has_delicate_note = any(note_text.is_delicate(note.text) for note in request.notes)
    workplace = None if has_delicate_note else occasions.describe_workplace(request.contact)
    return workplace or Remark(("general_question",))


def _choose_closing(request: DraftRequest) -> Remark:
    if _get_signal_kind(request) is SignalKind.BIRTHDAY:
        return Remark(("year_ahead",))
    if _has_recent_touch(request):
        return Remark(("offer",))
    return Remark(("catch_up",))


def _has_recent_touch(request: DraftRequest) -> bool:
    touch = request.last_touch
    return bool(touch and (request.today - touch.occurred_on).days <= MAX_RECENT_TOUCH_AGE_DAYS)


def _get_signal_kind(request: DraftRequest) -> SignalKind | None:
    return request.signal.event.kind if request.signal else None
