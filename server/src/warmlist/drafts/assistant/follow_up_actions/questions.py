"""Matches actions that the contact owns, and questions for the contact."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.content_items import ContentItem
from warmlist.drafts.assistant.follow_up_actions.patterns import (
    ABOUT,
    THEIR,
    THEM,
    compile_action,
    create_item,
    parse_object,
)
from warmlist.drafts.assistant.noun_phrases import parse_noun_phrase
from warmlist.drafts.assistant.topics import match_topic

_WAITING = r"(?:still )?(?:waiting (?:for|on)|awaiting)"
# "Waiting for her to sign the contract", "Ask him to send the brief"
_TASK = compile_action(
    rf"(?:(?P<request>ask|get)|{_WAITING}|remind|nudge|chase) {THEM} to "
    r"(?P<verb>(?:send|email)(?: me| over| back)?|share|forward|sign|review|read|look (?:at|over)"
    r"|confirm|approve|fill (?:in|out)|complete|return|check|try) (?P<object>.+)"
)
_AWAITED_INTRODUCTION = compile_action(
    rf"{_WAITING} {THEM} to (?:intro(?:duce)? me|make (?:an|the) intro(?:duction)?)(?: to .+)?"
)
# "Ask her for a headshot", "Get the brief from him"
_REQUEST = compile_action(
    rf"(?:ask(?: {THEM})? for|get(?=.* from {THEM}$| {THEIR} (?:feedback|thoughts)))"
    rf" (?P<object>.+?)(?: from {THEM})?"
)
# "Waiting on his bank statements", "Hear back from her about the proposal"
_AWAITED_NEWS = compile_action(
    rf"(?:{_WAITING}(?! {THEM} to )|(?:waiting to )?hear(?: back)?(?: from {THEM})? {ABOUT})"
    rf" (?P<object>.+?)(?: from {THEM})?"
)
_AWAITED_REPLY = compile_action(
    rf"(?:waiting to )?hear (?:back|(?:back )?from {THEM})"
    rf"|{_WAITING} {THEM} to (?:let me know|reply|respond|confirm|get back to me)"
)
_ASKING = rf"(?:ask|check|find out|see)(?: (?:with )?{THEM})?"
# "Ask about her trip", "See how the launch went", "Ask how the move is going"
_ASK = compile_action(
    rf"{_ASKING} (?:about (?P<object>.+)|how (?P<past>.+) went"
    r"|how (?P<ongoing>.+) (?:is|are) (?:going|coming along))"
)
_RECEIPT = compile_action(
    rf"(?:{_ASKING}|make sure|confirm)(?: if| whether| that)? (?:s?he|they) (?:got|received)"
    r" (?P<object>.+)"
)
_HELP = compile_action(
    rf"(?:{_ASKING} (?:if|whether) (?:s?he|they) (?:needs?|wants?) (?:any )?help"
    rf"|offer(?: {THEM})?(?: to)? help) with (?P<object>.+)"
)
# "Follow up with him about the quote"
_CHECK = compile_action(
    r"(?:follow[ -]?up|check(?: in| back|(?= on| with))|chase(?: up)?|circle back|touch base"
    rf"|give {THEM} a nudge|reach out|ping|nudge|poke|hassle|e-?mail|text|message|remind|confirm"
    rf"|discuss)(?: (?:with |to )?{THEM})?(?: {ABOUT}| for)? (?P<object>.+)"
)
_OCCASIONS = vocabulary.EVENTS | vocabulary.PROJECTS | vocabulary.OCCASIONS


def match_task(action: str) -> ContentItem | None:
    if _AWAITED_INTRODUCTION.fullmatch(action):
        return create_item("awaited_news", "introduction", subject="the introduction you mentioned")
    match = _TASK.fullmatch(action)
    phrase = parse_object(match, vocabulary.FOLLOW_UP_SUBJECTS)
    if match is None or phrase is None:
        return None
    task = f"{match['verb'].lower()} {phrase.definite_text}"
    return create_item("request" if match["request"] else "awaited_task", phrase.words, task=task)


def match_request(action: str) -> ContentItem | None:
    phrase = parse_object(_REQUEST.fullmatch(action), vocabulary.DELIVERABLES)
    # "Ask for a lower price" must not be shortened to "a price".
    if phrase is None or phrase.is_shortened:
        return None
    return create_item("request", phrase.words, task=f"send me {phrase.text}")


def match_awaited_news(action: str) -> ContentItem | None:
    if _AWAITED_REPLY.fullmatch(action):
        return create_item("awaited_reply", "reply")
    phrase = parse_object(_AWAITED_NEWS.fullmatch(action), vocabulary.FOLLOW_UP_SUBJECTS)
    if phrase is None:
        return None
    return create_item("awaited_news", phrase.words, subject=phrase.subject_text)


def match_question(action: str) -> ContentItem | None:
    match = _ASK.fullmatch(action)
    if match is None:
        return None
    if match["past"]:
        name = parse_occasion(match["past"])
        return create_item("outcome", name, event=f"the {name}") if name else None
    subject = match["object"] or match["ongoing"]
    return match_topic(subject, 0, is_interest=True) or match_check_in(f"follow up on {subject}")


def match_receipt(action: str) -> ContentItem | None:
    phrase = parse_object(_RECEIPT.fullmatch(action), vocabulary.DELIVERABLES)
    return create_item("receipt", phrase.words, item=phrase.definite_text) if phrase else None


def match_help_offer(action: str) -> ContentItem | None:
    phrase = parse_object(_HELP.fullmatch(action), vocabulary.WORK_SUBJECTS)
    return create_item("help", phrase.words, subject=phrase.subject_text) if phrase else None


def match_check_in(action: str) -> ContentItem | None:
    phrase = parse_object(_CHECK.fullmatch(action), vocabulary.FOLLOW_UP_SUBJECTS)
    return create_item("check_in", phrase.words, subject=phrase.subject_text) if phrase else None


def parse_occasion(text: str) -> str | None:
    """Return the name of a race, event or project: "her big launch" gives "launch"."""
    event = re.sub(rf"^(?:the|{THEIR}) ", "", text.lower())
    phrase = parse_noun_phrase(event, _OCCASIONS)
    return vocabulary.RACES.get(event) or (phrase.words if phrase else None)
