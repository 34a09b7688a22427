"""Rephrases a matched commitment as an instruction: "I owe her a call" becomes "call her"."""

from re import Match

from warmlist.voice_notes.extraction.follow_ups.rule import Describer
from warmlist.voice_notes.extraction.lexicon.verbs import FINITE, VERB_BY_GERUND
from warmlist.voice_notes.extraction.lexicon.vocabulary import (
    DETERMINER,
    NAME,
    SUBJECT_PRONOUN,
    SUBORDINATOR,
)
from warmlist.voice_notes.patterns import build_alternation, compile_pattern, compile_phrase

OBJECT_BY_SUBJECT = {"he": "him", "she": "her", "they": "them"}

VERB_BY_PARTICIPLE = {
    "sent": "send",
    "emailed": "email",
    "replied": "reply",
    "answered": "answer",
    "invoiced": "invoice",
    "thanked": "thank",
}

COMPLEMENT_WORD = rf"(?!(?:{SUBORDINATOR}|{SUBJECT_PRONOUN}|{DETERMINER})\b)[^ ]+"
PARTICIPLE_BEFORE_NOUN = r"\w+ed (?!by\b|to\b|\w+ly\b)[a-z]"
# A first word that is followed by its own verb is a noun: "call with Maya went well".
NOUN_WITH_VERB = compile_phrase(
    rf"\w+(?: up| in)?(?: (?:with|from|of|for)(?: {COMPLEMENT_WORD}){{1,2}})?"
    rf" (?!{PARTICIPLE_BEFORE_NOUN}){FINITE}"
)
NOT_AN_INSTRUCTION = compile_phrase(
    # A noun phrase: "email from her", "phone number"
    r"(?:call|email|text|message|demo|visit|talk|request|quote|invoice|order) (?:from|of)",
    r"(?:contact|phone|email) (?:number|address|info)",
    r"call with|book club|price point|phone call|sign[ -]off|start (?:date|up)",
    # A noun and its state: "email preferred", "order sent"
    r"[a-z]+ (?:too|very|only|any ?time|best|preferred|ok|okay|fine|good|great|done|tight)",
    r"[a-z]+ (?:high|low|pending|tbd|tbc|overdue)",
    r"order (?:done|sent|booked)$",
    # A figure of speech: "thank god", "wish I had", "trust me", "take it easy"
    r"thank (?:you|god)(?! note| card)",
    r"(?:wish|say|see) (?:i|we|you|he|she|they)",
    r"[a-z]+ me",
    r"(?:keep|take|play) (?:it|that|things) (?!to|up|out|for|back)\w+$",
    r"keep in mind|hold off|keep (?:him|her|them) (?:on|in|warm)",
    # A verb without the object or particle that makes it a task: "go live", "work trip"
    r"(?:do|go|let|say|see|work|price|post)$",
    r"go(?! (?:to|over|through|back|see|and|round|by|out|visit|get|look)\b)",
    r"work(?! (?:on|out|up|with|through) )",
)
# These open a compound noun ("test results") unless an object or a particle follows.
COMPOUND_NOUN_START = compile_phrase(
    build_alternation(
        """test, scan, set, record, source, credit, charge, process, release, help, hit, pop, slack,
        log, bug, feature, export"""
    )
    + rf" (?!(?:{DETERMINER}|him|them|it|up|out|over|round|in|by|{NAME})\b)\w+"
)
LEADING_DETERMINER = compile_pattern(rf"^{DETERMINER} ")
CONTACT_NOUN = compile_phrase(r"(?:an? )?(?:quick |phone )*(call|email|reply|text|visit)(?: back)?")
NOT_SENDABLE = compile_phrase(
    r"(?:lunch|dinner|coffee|drinks?|beer|favou?r|apology)(?! invit)|dollars|bucks|\$\d+"
)
FROM_USER = compile_pattern(r" from (?:me|us)\b")
APPOINTMENT = compile_phrase("demo|walkthrough|call ?back")
REPLY = compile_phrase("(?:get|come) back(?: to (?:me|us))?|revert")


def get_action(match: Match[str]) -> str:
    return match["action"]


def get_imperative(match: Match[str]) -> str | None:
    action = match["action"]
    exclusions = (NOUN_WITH_VERB, COMPOUND_NOUN_START, NOT_AN_INSTRUCTION)
    return None if any(pattern.match(action) for pattern in exclusions) else action


def prefix_object(prefix: str) -> Describer:
    return lambda match: f"{prefix} {match['object']}"


def describe_owed_item(match: Match[str]) -> str:
    recipient, owed_item = match["recipient"].rstrip(":"), match["object"]
    if contact_noun := CONTACT_NOUN.match(owed_item):
        verb = contact_noun[1].replace("reply", "reply to")
        return f"{verb} {recipient}{owed_item[contact_noun.end() :]}"
    return f"{'owe' if NOT_SENDABLE.search(owed_item) else 'send'} {recipient} {owed_item}"


def describe_delivery(match: Match[str]) -> str:
    deliverable = FROM_USER.sub("", match["object"])
    if contact_noun := CONTACT_NOUN.match(deliverable):
        return deliverable[contact_noun.start(1) :]
    return f"{'set up' if APPOINTMENT.search(deliverable) else 'send'} {deliverable}"


def describe_omission(match: Match[str]) -> str | None:
    """Turn "I haven't sent the receipts yet" into "send the receipts"."""
    verb = VERB_BY_PARTICIPLE.get(match["verb"].lower())
    return f"{verb} {match['object'].removesuffix(' yet')}" if verb else None


def reverse_request(match: Match[str]) -> str:
    """Turn the contact's own words, "send me the article", into "send the article"."""
    return match["action"].replace(" me ", " ", 1)


def describe_awaited_action(match: Match[str]) -> str:
    """Turn "she will sign" into "waiting for her to sign"."""
    return _phrase_awaited_action(match["action"], match.groupdict().get("subject") or "they")


def describe_awaited_present(match: Match[str]) -> str:
    return _phrase_awaited_action(match["verb"] + match["object"], match["subject"])


def convert_awaited_gerund(match: Match[str]) -> str | None:
    action = convert_gerund(match)
    return _phrase_awaited_action(action, match["subject"] or "they") if action else None


def _phrase_awaited_action(action: str, subject: str) -> str:
    subject = OBJECT_BY_SUBJECT.get(subject.lower(), subject)
    subject = LEADING_DETERMINER.sub(lambda determiner: determiner.group().lower(), subject)
    if reply := REPLY.match(action):
        return f"hear back from {subject}{action[reply.end() :]}"
    return f"waiting for {subject} to {action}"


def convert_gerund(match: Match[str]) -> str | None:
    gerund, separator, remainder = match["action"].partition(" ")
    verb = VERB_BY_GERUND.get(gerund.lower())
    return f"{verb}{separator}{remainder}" if verb else None
