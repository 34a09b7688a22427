"""Matches introductions, thanks, congratulations and good wishes."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.content_items import ContentItem
from warmlist.drafts.assistant.follow_up_actions.patterns import (
    THEIR,
    THEM,
    compile_action,
    create_item,
    parse_object,
)
from warmlist.drafts.assistant.follow_up_actions.questions import parse_occasion
from warmlist.drafts.assistant.noun_phrases import parse_noun_phrase

# "Introduce her to Sam Lee"
_INTRODUCE = compile_action(
    rf"(?:introduce {THEM}|intro(?:duce)?(?: {THEM})?|connect {THEM}|put {THEM} in touch"
    r"|make (?:an|the) intro(?:duction)?) (?:to|with) (?P<object>.+?)(?: (?:at|from|about) .+)?"
)
_THANK = compile_action(
    rf"(?:thank(?: {THEM})?|say thanks|say thank you) for (?P<object>.+?)(?: to (?-i:[A-Z]).+)?"
)
_CONGRATULATE = compile_action(
    rf"congratulate(?: {THEM})? on (?:making (?P<rank>partner)|(?:the|{THEIR}) (?P<object>"
    r"promotion|award|launch|opening|wedding|engagement|book|graduation|marathon|funding|win"
    r"|(?:work )?anniversary|new (?:role|baby|house|home|office|shop|store|website)))"
)
_WISH_LUCK = compile_action(rf"wish {THEM} (?:good )?luck (?:for|with|on|at|in) (?P<object>.+)")
_PERSON_NAME = re.compile(r"[A-Z][a-z]+(?: [A-Z][a-z]+)?")


def match_introduction(action: str) -> ContentItem | None:
    match = _INTRODUCE.fullmatch(action)
    person = match["object"] if match else ""
    if not _PERSON_NAME.fullmatch(person):
        phrase = parse_noun_phrase(person, vocabulary.PROFESSIONS)
        # "Her accountant" would be an introduction that the user hopes to receive.
        if phrase is None or phrase.determiner not in ("my", "our", "a", "an"):
            return None
        person = phrase.text
    return ContentItem(("introduction",), f"Introduction to {person}", {"person": person})


def match_thanks(action: str) -> ContentItem | None:
    heads = vocabulary.FOLLOW_UP_SUBJECTS | {"time", "hospitality"}
    phrase = parse_object(_THANK.fullmatch(action), heads)
    return create_item("thanks", phrase.words, favor=phrase.subject_text) if phrase else None


def match_congratulation(action: str) -> ContentItem | None:
    match = _CONGRATULATE.fullmatch(action)
    if match is None:
        return None
    return create_item("congratulation", (match["object"] or "promotion").lower())


def match_good_luck(action: str) -> ContentItem | None:
    match = _WISH_LUCK.fullmatch(action)
    name = parse_occasion(match["object"]) if match else None
    return create_item("good_luck", name, event=f"the {name}") if name else None
