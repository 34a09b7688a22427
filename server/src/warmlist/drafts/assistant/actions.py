"""Recognises the action in a follow-up. A matcher returns None for one it cannot phrase."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.noun_phrases import make_indefinite, parse_noun_phrase
from warmlist.drafts.assistant.remarks import Remark, capitalize_first
from warmlist.drafts.assistant.topics import match_topic

_THEM = r"(?:her|him|them)"
_ABOUT = r"(?:about|on|re:?|regarding|with|to (?:discuss|talk about|go over|go through|review))"


def _compile(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.I)


_DELIVER = _compile(
    rf"(?:(?:re)?send|e-?mail|share|forward|owe|promised|get(?= {_THEM} ))"
    r"(?: over| through| across)?"
    rf"(?: (?:him|them|her(?= )))?(?: over)? (?P<object>.+?)(?: over)?(?: (?:to|with) {_THEM})?"
)
_PREPARE = _compile(
    r"(?:prepare|draft|put together|write(?: up)?|finish|update|revise) (?P<object>.+?)"
    rf"(?: for {_THEM})?"
)
_REVIEW = _compile(
    r"(?:review|read|look (?:at|over)|give feedback on) (?P<object>(?:her|his|their) .+)"
)
_CALL = _compile(
    rf"(?:(?:call|ring|phone)(?: {_THEM})?(?: ?back)?|give {_THEM} a (?:call|ring))"
    rf"(?: {_ABOUT} (?P<object>.+))?"
)
_CHECK = _compile(
    r"(?:follow[ -]?up|check(?: in| back|(?= on| with))|chase"
    r"(?: up)?|circle back|touch base|get back|reach out"
    rf"|ping|nudge|e-?mail|text|message|remind|confirm|discuss|talk)(?: (?:with |to )?{_THEM})?"
    rf"(?: {_ABOUT})? (?P<object>.+)"
)
_ASK = _compile(
    rf"(?:ask|check|find out)(?: {_THEM})? (?:about (?P<object>.+)|how (?P<past>.+) went)"
)
_MEET = _compile(
    r"(?:(?P<verb>schedule|book|set up|arrange|organi[sz]e|plan|grab|get|have|meet"
    rf"(?: {_THEM})? for"
    rf"|(?:take|invite) {_THEM}(?: out)? (?:to|for)) )?(?P<object>.+?)(?: with {_THEM})?"
    r"(?: to (?:discuss|talk about|go over) .+)?"
)
_INTRODUCE = _compile(
    rf"(?:introduce {_THEM}|intro(?:duce)?(?: {_THEM})?|connect {_THEM}|put {_THEM} in touch"
    r"|make (?:an|the) intro(?:duction)?) (?:to|with) (?P<object>.+?)(?: (?:at|from|about) .+)?"
)
_INVITE = _compile(rf"invite(?: {_THEM})? to (?P<object>.+)")
_THANK = _compile(rf"(?:thank(?: {_THEM})?|say thanks|say thank you) for (?P<object>.+)")
# A thank-you note or a gift is spoiled by announcing it.
_GESTURE = _compile(r"thank|birthday|gift|christmas|holiday|congrat|handwritten|(?:quick|a) note")
_CLIENT_DOCUMENT = re.compile(r"proposal|quot|estimate|contract|mock-?up")
_PERSON_NAME = re.compile(r"[A-Z][a-z]+(?: [A-Z][a-z]+)?")


def match_delivery(action: str) -> Remark | None:
    match = _DELIVER.fullmatch(action) or _PREPARE.fullmatch(action) or _REVIEW.fullmatch(action)
    if match is None or _GESTURE.search(match["object"]):
        return None
    phrase = parse_noun_phrase(match["object"], vocabulary.DELIVERABLES, keeps_names=True)
    if phrase is None:
        return None
    slots = {"item": phrase.definite_text, "pronoun": "them" if phrase.is_plural else "it"}
    if match.re is _REVIEW:
        return _create_remark("review", phrase.words, slots)
    # "Update the notes" is housekeeping; only these are certainly prepared for the contact.
    if match.re is _PREPARE and not _CLIENT_DOCUMENT.search(phrase.words):
        return None
    return _create_remark("delivery", phrase.words, slots)


def match_call(action: str) -> Remark | None:
    match = _CALL.fullmatch(action)
    if match is None:
        return None
    phrase = parse_noun_phrase(match["object"] or "", vocabulary.FOLLOW_UP_SUBJECTS)
    if phrase is None:
        return _create_remark("call", "call", {"call": "a call"})
    return _create_remark("call", phrase.words, {"call": f"a call about {phrase.text}"})


def match_question(action: str) -> Remark | None:
    match = _ASK.fullmatch(action)
    if match is None:
        return None
    if match["object"]:
        topic = match_topic(match["object"], 0, is_interest=True)
        return topic or match_check_in(f"follow up on {match['object']}")
    event = re.sub(r"^(?:the|her|his|their) ", "", match["past"].lower())
    phrase = parse_noun_phrase(event, vocabulary.EVENTS | vocabulary.PROJECTS | {"presentation"})
    name = vocabulary.RACES.get(event) or (phrase.words if phrase else None)
    if name is None and event.split()[-1] in ("trip", "holiday", "vacation"):
        name = event.split()[-1]
    return _create_remark("outcome", name, {"event": f"the {name}"}) if name else None


def match_check_in(action: str) -> Remark | None:
    match = _CHECK.fullmatch(action)
    phrase = parse_noun_phrase(match["object"], vocabulary.FOLLOW_UP_SUBJECTS) if match else None
    return _create_remark("check_in", phrase.words, {"subject": phrase.text}) if phrase else None


def match_meeting(action: str) -> Remark | None:
    match = _MEET.fullmatch(action)
    phrase = parse_noun_phrase(match["object"], vocabulary.MEETINGS) if match else None
    # A dropped word may be the verb: "skip lunch".
    if match is None or phrase is None or phrase.is_shortened:
        return None
    # With no verb, "Board meeting" is a date in the contact's own calendar.
    if not match["verb"] and phrase.words not in ("coffee", "lunch", "dinner", "drinks"):
        return None
    return _create_remark("meeting", phrase.words, {"meeting": make_indefinite(phrase).text})


def match_introduction(action: str) -> Remark | None:
    match = _INTRODUCE.fullmatch(action)
    person = match["object"] if match else ""
    determiner, _, profession = person.partition(" ")
    is_profession = determiner in ("my", "our", "a", "an") and profession in vocabulary.PROFESSIONS
    if not is_profession and not _PERSON_NAME.fullmatch(person):
        return None
    return Remark(("introduction",), f"Introduction to {person}", {"person": person})


def match_invitation(action: str) -> Remark | None:
    match = _INVITE.fullmatch(action)
    heads = vocabulary.EVENTS | {"launch", "opening"}
    phrase = parse_noun_phrase(match["object"], heads) if match else None
    slots = {"event": phrase.definite_text} if phrase else {}
    return _create_remark("event_invitation", phrase.words, slots) if phrase else None


def match_thanks(action: str) -> Remark | None:
    match = _THANK.fullmatch(action)
    phrase = parse_noun_phrase(match["object"], vocabulary.FOLLOW_UP_SUBJECTS) if match else None
    slots = {"favor": phrase.definite_text} if phrase else {}
    return _create_remark("thanks", phrase.words, slots) if phrase else None


def _create_remark(phrase_key: str, name: str, slots: dict[str, str]) -> Remark:
    return Remark((phrase_key,), f"{capitalize_first(name)} follow-up", {**slots, "name": name})
