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


# "Send her the deck we discussed"
_DELIVER = _compile(
    rf"(?:(?:re)?send|e-?mail|share|forward|owe|promised|propose|get(?: back to)?(?= {_THEM} ))"
    rf"(?: over| through| across)?(?: {_THEM})?(?: over| with)? (?P<object>.+?)"
    rf"(?: over)?(?: (?:to|with) {_THEM})?(?: (?:that )?(?:we|I|s?he|they) \w+ed(?: about| for)?)?"
)
# "Put together a proposal"
_PREPARE = _compile(
    r"(?:prepare|draft|(?:put|pull) together|write(?: up)?|finish|update|revise) (?P<object>.+?)"
    rf"(?: for {_THEM})?"
)
# "Look over her brief"
_REVIEW = _compile(
    r"(?:review|read|look (?:at|over)|give feedback on) (?P<object>(?:her|his|their) .+)"
)
# "Call back about pricing"
_CALL = _compile(
    rf"(?:(?:call|ring|phone)(?: {_THEM})?(?: ?back)?|give {_THEM} a (?:call|ring)"
    rf"|(?:talk|speak)(?: (?:to|with) {_THEM})?)(?: {_ABOUT} (?P<object>.+))?"
)
# "Get back to her on timing"
_REPLY = _compile(rf"(?:get back|reply|respond)(?: to {_THEM})? (?:about|on|re) (?P<object>.+)")
# "Follow up with him about the quote"
_CHECK = _compile(
    r"(?:follow[ -]?up|check(?: in| back|(?= on| with))|chase(?: up)?|circle back|touch base"
    r"|reach out|ping|nudge|e-?mail|text|message|remind|confirm|discuss)"
    rf"(?: (?:with |to )?{_THEM})?(?: {_ABOUT})? (?P<object>.+)"
)
# "Ask about her trip", "Ask how the launch went"
_ASK = _compile(
    rf"(?:ask|check|find out)(?: {_THEM})? (?:about (?P<object>.+)|how (?P<past>.+) went)"
)
# "Book a demo", "Coffee"
_MEET = _compile(
    r"(?:(?P<verb>schedule|book|set up|arrange|organi[sz]e|plan|grab|get together for|get|have"
    rf"|meet(?: {_THEM})? for|(?:take|invite) {_THEM}(?: out)? (?:to|for)) )?"
    rf"(?P<object>.+?)(?: with {_THEM})?(?: to (?:discuss|talk about|go over|say) .+)?"
)
# "Introduce her to Sam Lee"
_INTRODUCE = _compile(
    rf"(?:introduce {_THEM}|intro(?:duce)?(?: {_THEM})?|connect {_THEM}|put {_THEM} in touch"
    r"|make (?:an|the) intro(?:duction)?) (?:to|with) (?P<object>.+?)(?: (?:at|from|about) .+)?"
)
_INVITE = _compile(rf"invite(?: {_THEM})? to (?P<object>.+)")
_THANK = _compile(rf"(?:thank(?: {_THEM})?|say thanks|say thank you) for (?P<object>.+)")
_CONGRATULATE = _compile(
    rf"congratulate(?: {_THEM})? on (?:the|her|his|their) "
    r"(?P<object>promotion|award|new role|launch|opening|wedding|engagement|new baby|book)"
)

# A thank-you note or a gift is spoiled by announcing it.
_GESTURE = _compile(
    r"thank|birthday|gift|(?:christmas|holiday) card|congrat|handwritten|(?:quick|a"
    r"|welcome) (?:note|card)"
)
_CLIENT_DOCUMENT = re.compile(r"proposal|quot|estimate|contract|mock-?up|scope|SOW")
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
    match = _REPLY.fullmatch(action) or _CHECK.fullmatch(action)
    phrase = parse_noun_phrase(match["object"], vocabulary.FOLLOW_UP_SUBJECTS) if match else None
    if match is None or phrase is None:
        return None
    subject = phrase.definite_text if phrase.determiner else phrase.text
    phrase_key = "reply" if match.re is _REPLY else "check_in"
    return _create_remark(phrase_key, phrase.words, {"subject": subject})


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
    if not _PERSON_NAME.fullmatch(person):
        phrase = parse_noun_phrase(person, vocabulary.PROFESSIONS)
        # "Her accountant" would be an introduction that the user hopes to receive.
        if phrase is None or phrase.determiner not in ("my", "our", "a", "an"):
            return None
        person = phrase.text
    return Remark(("introduction",), f"Introduction to {person}", {"person": person})


def match_invitation(action: str) -> Remark | None:
    match = _INVITE.fullmatch(action)
    heads = vocabulary.EVENTS | {"launch", "opening", "breakfast", "lunch", "dinner"}
    phrase = parse_noun_phrase(match["object"], heads) if match else None
    # "Invite her to lunch" proposes a meeting, unlike "invite her to our client lunch".
    if phrase is None or not phrase.determiner:
        return None
    return _create_remark("event_invitation", phrase.words, {"event": phrase.definite_text})


def match_thanks(action: str) -> Remark | None:
    match = _THANK.fullmatch(action)
    phrase = parse_noun_phrase(match["object"], vocabulary.FOLLOW_UP_SUBJECTS) if match else None
    slots = {"favor": phrase.definite_text} if phrase else {}
    return _create_remark("thanks", phrase.words, slots) if phrase else None


def match_congratulation(action: str) -> Remark | None:
    match = _CONGRATULATE.fullmatch(action)
    return _create_remark("congratulation", match["object"].lower(), {}) if match else None


def _create_remark(phrase_key: str, name: str, slots: dict[str, str]) -> Remark:
    return Remark((phrase_key,), f"{capitalize_first(name)} follow-up", {**slots, "name": name})
