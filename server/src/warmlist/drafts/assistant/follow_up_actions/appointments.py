"""Matches calls, meetings and invitations."""

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.content_items import ContentItem
from warmlist.drafts.assistant.follow_up_actions.patterns import (
    ABOUT,
    THEIR,
    THEM,
    TO_DISCUSS,
    compile_action,
    create_item,
    parse_object,
)
from warmlist.drafts.assistant.noun_phrases import make_indefinite, parse_noun_phrase

# "Call back about pricing"
_CALL = compile_action(
    rf"(?:(?:call|ring|phone)(?: {THEM})?(?: ?back)?|give {THEM} a (?:call|ring|bell|buzz|shout)"
    rf"|return {THEIR} call|(?:talk|speak)(?: (?:to|with) {THEM})?)(?: {ABOUT} (?P<object>.+))?"
)
# "Book a demo", "Coffee"
_MEET = compile_action(
    rf"(?:(?P<verb>book {THEM} in for|schedule|book|set up|arrange|organi[sz]e|plan|grab|get|have"
    rf"|(?:meet(?: up)?|catch up|get together|go(?: out)?)(?: (?:with )?{THEM})? (?:for|over)"
    rf"|(?:take|invite) {THEM}(?: out| over)? (?:to|for)|do(?= lunch| a call)) )?"
    rf"(?P<object>.+?)(?: with {THEM})?(?: {TO_DISCUSS} (?P<agenda>.+)| to say .+)?"
)
# "Meet to go over the plans", "Catch up"
_INFORMAL_MEETING = compile_action(
    rf"(?:meet(?: up)?|catch up|get together|sit down)(?: (?:with )?{THEM})?"
    rf"(?: (?:about|{TO_DISCUSS}) (?P<object>.+))?"
)
# "Walk her through the dashboard", "Go over the results with him"
_WALK_THROUGH = compile_action(
    rf"(?:(?:walk|talk|take) {THEM} through|show {THEM}|go (?:over|through)(?=.* with {THEM}$))"
    rf" (?P<object>.+?)(?: with {THEM})?"
)
_RESCHEDULE = compile_action(
    rf"(?:reschedule|rebook|rearrange)(?: (?:with )?{THEM}| (?P<object>.+?)(?: with {THEM})?)?"
)
_VISIT = compile_action(
    rf"(?:(?:swing|stop|drop|pop) (?:by|in|round)|visit)(?: (?:on |to see )?{THEM}"
    rf"| (?:the|{THEIR}) (?:new )?(?:shop|store|office|studio|site|showroom|farm|clinic))?"
)
_GAME = compile_action(
    rf"(?:play|(?:book|arrange|set up|schedule)(?: a (?:round|game) of)?) "
    rf"(?P<sport>golf|tennis|squash|padel|pickleball)(?: with {THEM})?"
)
_INVITE = compile_action(rf"invite(?: {THEM})? (?:along )?to (?P<object>.+)")
_INVITATION_HEADS = vocabulary.EVENTS | {"launch", "opening", "breakfast", "lunch", "dinner"}


def match_call(action: str) -> ContentItem | None:
    match = _CALL.fullmatch(action)
    if phrase := parse_object(match, vocabulary.FOLLOW_UP_SUBJECTS):
        return create_item("call", phrase.words, call=f"a call about {phrase.text}")
    return create_item("call", "call", call="a call") if match else None


def match_meeting(action: str) -> ContentItem | None:
    match = _MEET.fullmatch(action)
    phrase = parse_object(match, vocabulary.MEETINGS)
    # A dropped word may be the verb: "skip lunch".
    if match is None or phrase is None or phrase.is_shortened:
        return None
    # With no verb, "Board meeting" is the contact's own event.
    if not match["verb"] and phrase.words not in ("coffee", "lunch", "dinner", "drinks"):
        return None
    meeting = make_indefinite(phrase).text + _format_agenda(match["agenda"])
    return create_item("meeting", phrase.words, meeting=meeting)


def match_informal_meeting(action: str) -> ContentItem | None:
    if match := _INFORMAL_MEETING.fullmatch(action):
        agenda = _format_agenda(match["object"])
        name = "meeting" if agenda else "catch-up"
        return create_item("meeting", name, meeting=f"a {name}{agenda}")
    if match := _GAME.fullmatch(action):
        sport = match["sport"].lower()
        unit = "round" if sport == "golf" else "game"
        return create_item("meeting", sport, meeting=f"a {unit} of {sport}")
    return create_item("visit", "visit") if _VISIT.fullmatch(action) else None


def match_walk_through(action: str) -> ContentItem | None:
    heads = vocabulary.WORK_SUBJECTS | vocabulary.VENTURES
    phrase = parse_object(_WALK_THROUGH.fullmatch(action), heads)
    if phrase is None:
        return None
    return create_item("walk_through", phrase.words, subject=phrase.definite_text)


def match_rescheduling(action: str) -> ContentItem | None:
    match = _RESCHEDULE.fullmatch(action)
    if phrase := parse_object(match, vocabulary.MEETINGS):
        return create_item("rescheduling", phrase.words, meeting=f"our {phrase.words}")
    is_bare = match and not match["object"]
    return create_item("rescheduling", "meeting", meeting="our meeting") if is_bare else None


def match_invitation(action: str) -> ContentItem | None:
    phrase = parse_object(_INVITE.fullmatch(action), _INVITATION_HEADS)
    # "Invite her to lunch" proposes a meeting, unlike "invite her to our client lunch".
    if phrase is None or not phrase.determiner:
        return None
    return create_item("event_invitation", phrase.words, event=phrase.definite_text)


def _format_agenda(text: str | None) -> str:
    phrase = parse_noun_phrase(text or "", vocabulary.WORK_SUBJECTS)
    return f" to go over {phrase.subject_text}" if phrase else ""
