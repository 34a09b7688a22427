"""Selects and orders a draft's content items. `Writer` then chooses their wording."""

from dataclasses import dataclass, replace

from warmlist.drafts.assistant import note_text, openings
from warmlist.drafts.assistant.content_items import ContentItem
from warmlist.drafts.assistant.follow_ups import AWAITED_KEYS, FULFILLMENT_KEYS, find_follow_up
from warmlist.drafts.assistant.style import Length
from warmlist.drafts.assistant.topics import find_topics
from warmlist.drafts.generator import DraftRequest
from warmlist.signals.events import SignalKind

MAX_RECENT_TOUCH_AGE_DAYS = 14

# The actions that the user owns. An outline with a sympathetic tone allows no others.
_USER_ACTION_KEYS = (*FULFILLMENT_KEYS, *FULFILLMENT_KEYS.values(), "call")
# The actions that request something from the contact. A draft with a signal excludes them.
_REQUEST_KEYS = (*AWAITED_KEYS, "request", "check_in")

_NEW_JOB_KINDS = (
    SignalKind.PROMOTION,
    SignalKind.NEW_COMPANY,
    SignalKind.NEW_ROLE,
    SignalKind.ROLE_CHANGE,
)


@dataclass(frozen=True)
class Outline:
    paragraphs: list[list[ContentItem]]
    reason: ContentItem
    """The highest-ranked item, which determines the subject line."""
    has_sympathetic_tone: bool


def build_outline(request: DraftRequest, length: Length) -> Outline:
    """Rank the content in this order: signal, follow-up, note topic, last touch."""
    today, contact = request.today, request.contact
    signal = openings.build_signal_item(request.signal.event, today) if request.signal else None
    has_recent_conversation = openings.has_recent_conversation(request.last_touch, today)
    follow_up = find_follow_up(
        request.follow_ups, contact.name, today, has_recent_conversation=has_recent_conversation
    )
    if signal and follow_up and follow_up.phrase_keys[0] in _REQUEST_KEYS:
        follow_up = None
    is_between_roles = _get_signal_kind(request) is SignalKind.BETWEEN_ROLES
    if is_between_roles or note_text.has_recent_adverse_event(request):
        opening = signal or ContentItem(("thinking_of_you",))
        user_action = (
            follow_up if follow_up and follow_up.phrase_keys[0] in _USER_ACTION_KEYS else None
        )
        paragraphs = [[opening], [user_action or ContentItem(("support",))]]
        return Outline(paragraphs, opening, has_sympathetic_tone=True)

    opening = signal or _choose_opening(request, follow_up)
    topic = _choose_topic(request, follow_up)
    question = topic if topic or follow_up else _choose_question(request)
    closing = follow_up or _choose_closing(request)
    if length is Length.BRIEF:
        paragraphs = [[opening, follow_up or question or closing]]
    elif follow_up and not signal and request.regeneration_index % 2 == 1:
        paragraphs = [[follow_up], [topic or ContentItem(("well_wishes",))]]
    else:
        paragraphs = [[opening, question] if question else [opening], [closing]]
    if length is Length.LONG and _get_signal_kind(request) is not SignalKind.BIRTHDAY:
        paragraphs.append([ContentItem(("parting_after_business" if follow_up else "parting",))])
    reason = signal or follow_up or (topic if topic and topic.is_work_related else opening)
    return Outline(paragraphs, reason, has_sympathetic_tone=False)


def _choose_opening(request: DraftRequest, follow_up: ContentItem | None) -> ContentItem:
    opening = openings.build_last_touch_item(request.last_touch, request.today)
    return opening or ContentItem(("well_wishes" if follow_up else "hello",))


def _choose_topic(request: DraftRequest, follow_up: ContentItem | None) -> ContentItem | None:
    """Select the topic at `regeneration_index`, modulo the number of eligible topics."""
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
        # Work topics are stale after a job change, and unsuitable for a birthday.
        topics = [topic for topic in topics if not topic.is_work_related]
    if request.signal:
        # An achievement topic may duplicate the signal's event.
        topics = [topic for topic in topics if topic.phrase_keys != ("good_news",)]
    if not topics:
        return None
    topic = topics[request.regeneration_index % len(topics)]
    if topic.news and openings.has_recent_conversation(request.last_touch, request.today):
        return replace(topic, phrase_keys=("fresh_news",), slots={"news": topic.news})
    return topic


def _choose_question(request: DraftRequest) -> ContentItem | None:
    kind = _get_signal_kind(request)
    if kind in _NEW_JOB_KINDS:
        return ContentItem(("settling_in",))
    if kind in (SignalKind.BIRTHDAY, SignalKind.RETIREMENT) or _has_recent_touch(request):
        return None
    # A sensitive note may concern the job, so `contact.company` is omitted.
    has_sensitive_note = any(note_text.is_sensitive(note.text) for note in request.notes)
    workplace = None if has_sensitive_note else openings.build_workplace_item(request.contact)
    return workplace or ContentItem(("general_question",))


def _choose_closing(request: DraftRequest) -> ContentItem:
    if _get_signal_kind(request) is SignalKind.BIRTHDAY:
        return ContentItem(("year_ahead",))
    if _has_recent_touch(request):
        return ContentItem(("offer",))
    return ContentItem(("catch_up",))


def _has_recent_touch(request: DraftRequest) -> bool:
    touch = request.last_touch
    return bool(touch and (request.today - touch.occurred_on).days <= MAX_RECENT_TOUCH_AGE_DAYS)


def _get_signal_kind(request: DraftRequest) -> SignalKind | None:
    return request.signal.event.kind if request.signal else None
