"""Matches actions that the user owns: deliveries, reviews, replies and investigations."""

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
from warmlist.drafts.assistant.noun_phrases import NounPhrase, parse_noun_phrase

_PREPARATION = (
    r"(?:prepare|draft|(?:put|pull) together|write(?: up)?|finish|update|revise|redo|sign"
    r"|(?:work|draw|price|type|mock) up|dig (?:out|up)|print)"
)
_SEND_VERB = rf"(?:send|get|e-?mail|text|post)(?: it| them| that)?(?: over| back)?(?: to {THEM})?"
# "Send her the deck we discussed"
_DELIVER = compile_action(
    r"(?:(?:re)?send|e-?mail|mail|share|forward|ship|courier|owe|promised|propose|pass (?:along|on)"
    rf"|(?:get(?: back to)?|give|text|lend|write|shoot|flick|post)(?= {THEM} ))"
    rf"(?: over| through| across| out)?(?: {THEM})?(?: over| with)? (?P<object>.+?)"
    rf"(?: over| out)?(?: (?:to|with) {THEM})?"
    r"(?: (?:that )?(?:we|I|s?he|they) \w+ed(?: about| for)?)?"
)
# "Get the quote over to him", "Dig out the plan and send it", "Write up a plan for her"
_DELIVER_INDIRECTLY = compile_action(
    rf"(?:get|{_PREPARATION}) (?P<object>.+?)"
    rf"(?: and {_SEND_VERB}| (?:over |back |out )?to {THEM}| for {THEM})"
)
# "Put together a proposal"
_PREPARE = compile_action(rf"(?!sign|update {THEIR}){_PREPARATION} (?P<object>.+)")
# "Look over her brief"
_REVIEW = compile_action(
    r"(?:review|read|proofread|(?:take a |have a )?look (?:at|over|through)|go through"
    rf"|give feedback on) (?P<object>{THEIR} .+)"
)
# "Drop off the samples", "Take the forms round"
_DROP_OFF = compile_action(
    rf"(?:drop (?:off|round|by)|(?:drop|take)(?=.* (?:off|round|over)$)|bring {THEM})"
    r" (?P<object>.+?)(?: (?:off|round|over))?"
)
_RETURN = compile_action(rf"(?:return|give back|bring back) (?P<object>{THEIR} .+)")
# "Get back to her on timing", "Let him know about the date", "Give her an answer"
_REPLY = compile_action(
    rf"(?:(?:get back|come back|reply|respond)(?: to {THEM})?|let {THEM} know|update {THEM}"
    rf"|(?:give|send|owe) {THEM} an (?:answer|update))(?: (?:about|on|re) (?P<object>.+))?"
)
# "Look into the reporting issue", "Find out about the warranty for her"
_INVESTIGATE = compile_action(
    rf"(?:look into(?=.* (?:issue|bug|question|for {THEM})$)|(?:find out about|check on|check)"
    rf"(?=.* for {THEM}$)) (?P<object>.+?)(?: for {THEM})?"
)

# Gifts and greeting cards are excluded, because a draft must not announce them.
_GIFT_OR_CARD = compile_action(
    r"thank|birthday|gift|(?:christmas|holiday) card|congrat|handwritten|(?:quick|a"
    r"|welcome) (?:note|card)"
)
# In "forward her resume" and "get her number", "her" is the owner and not the recipient.
_CONTACTS_OWN = compile_action(
    rf"(?:get|share|forward|post|pass \w+) {THEIR} (?!(?:an?|the|some|my|our|that|two|three)\b)"
    rf"|\w+ {THEIR} (?:cv|resume|portfolio|application|details|references?)\b"
)
_CLIENT_DOCUMENT = re.compile(
    r"proposal|quot|estimate|contract|mock-?up|scope|SOW|options|paperwork|listings"
)
_CONTACT_DETAILS = re.compile(r"[A-Z][a-z]+'s (?:phone number|number|email|(?:contact )?details)")


def match_delivery(action: str) -> ContentItem | None:
    match = (
        _DELIVER_INDIRECTLY.fullmatch(action)
        or _DELIVER.fullmatch(action)
        or _PREPARE.fullmatch(action)
        or _REVIEW.fullmatch(action)
    )
    phrase = _parse_deliverable(match["object"]) if match else None
    if match is None or phrase is None or _CONTACTS_OWN.match(action):
        return None
    # "Update the notes" is an internal task. Only _CLIENT_DOCUMENT implies a delivery.
    if match.re is _PREPARE and not _CLIENT_DOCUMENT.search(phrase.words):
        return None
    return _create_deliverable_item("review" if match.re is _REVIEW else "delivery", phrase)


def match_drop_off(action: str) -> ContentItem | None:
    match = _DROP_OFF.fullmatch(action)
    phrase = _parse_deliverable(match["object"]) if match else None
    return _create_deliverable_item("drop_off", phrase) if phrase else None


def match_return(action: str) -> ContentItem | None:
    phrase = parse_object(_RETURN.fullmatch(action), vocabulary.BORROWED_OBJECTS)
    return _create_deliverable_item("return", phrase) if phrase else None


def match_reply(action: str) -> ContentItem | None:
    match = _REPLY.fullmatch(action)
    if phrase := parse_object(match, vocabulary.FOLLOW_UP_SUBJECTS):
        return create_item("reply", phrase.words, subject=phrase.subject_text)
    # "Let her know about X" may be news of the user's own, which the contact has not asked for.
    is_announcement = match and match["object"] and action.lower().startswith(("let", "update"))
    return create_item("late_reply", "reply") if match and not is_announcement else None


def match_investigation(action: str) -> ContentItem | None:
    phrase = parse_object(_INVESTIGATE.fullmatch(action), vocabulary.FOLLOW_UP_SUBJECTS)
    if phrase is None:
        return None
    return create_item("investigation", phrase.words, subject=phrase.subject_text)


def _parse_deliverable(text: str) -> NounPhrase | None:
    if _GIFT_OR_CARD.search(text):
        return None
    if _CONTACT_DETAILS.fullmatch(text):
        owner, _, words = text.partition(" ")
        return NounPhrase(owner, words, is_plural=words.endswith("s"), is_shortened=False)
    return parse_noun_phrase(text, vocabulary.DELIVERABLES, keeps_names=True)


def _create_deliverable_item(phrase_key: str, phrase: NounPhrase) -> ContentItem:
    pronoun = "them" if phrase.is_plural else "it"
    return create_item(phrase_key, phrase.words, item=phrase.definite_text, pronoun=pronoun)
