"""Words a matched commitment as an instruction: "I owe her a call" becomes "call her"."""

from collections.abc import Callable
from re import Match

from warmlist.voice_notes.extraction.verbs import FINITE, VERB_BY_GERUND
from warmlist.voice_notes.extraction.vocabulary import DETERMINER, SUBJECT_PRONOUN, SUBORDINATOR
from warmlist.voice_notes.patterns import any_of, compile_pattern, compile_phrase

# None means that the match is not a commitment after all.
Describer = Callable[[Match[str]], str | None]

OBJECT_BY_SUBJECT = {"he": "him", "she": "her", "they": "them"}

NAME_WORD = rf"(?!(?:{SUBORDINATOR}|{SUBJECT_PRONOUN}|{DETERMINER})\b)[^ ]+"
PARTICIPLE_BEFORE_NOUN = r"\w+ed (?!by\b|to\b|\w+ly\b)[a-z]"
# A first word that is followed by its own verb is a noun: "call with Maya went well".
NOUN_WITH_VERB = compile_phrase(
    rf"\w+(?: up| in)?(?: (?:with|from|of|for)(?: {NAME_WORD}){{1,2}})?"
    rf" (?!{PARTICIPLE_BEFORE_NOUN}){FINITE}"
)
NOT_AN_INSTRUCTION = compile_phrase(
    any_of(
        """(?:call|email|text|message|demo|visit|talk|request|quote|invoice|order) (?:from|of),
        call with, thank (?:you|god)(?! note| card), (?:do|go|let|say|see|work|price|post)$,
        (?:wish|say|see) (?:i|we|you|he|she|they), (?:contact|phone|email) (?:number|address|info),
        [a-z]+ me, book club, price point, phone call, sign[ -]off, start (?:date|up),
        work(?! (?:on|out|up|with|through) )"""
    )
)
LEADING_DETERMINER = compile_pattern(rf"^{DETERMINER} ")
CONTACT_NOUN = compile_phrase(r"(?:an? )?(?:quick |phone )*(call|email|reply|text|visit)(?: back)?")
NOT_SENDABLE = compile_phrase(
    r"lunch|dinner|coffee|drinks?|beer|favou?r|apology|dollars|bucks|\$\d+"
)
APPOINTMENT = compile_phrase("demo|walkthrough|call ?back")
REPLY = compile_phrase("(?:get|come) back(?: to (?:me|us))?")


def get_action(match: Match[str]) -> str:
    return match["action"]


def get_imperative(match: Match[str]) -> str | None:
    action = match["action"]
    return None if NOUN_WITH_VERB.match(action) or NOT_AN_INSTRUCTION.match(action) else action


def prefix_object(prefix: str) -> Describer:
    return lambda match: f"{prefix} {match['object']}"


def describe_debt(match: Match[str]) -> str:
    recipient, owed = match["recipient"], match["object"]
    if contact_noun := CONTACT_NOUN.match(owed):
        verb = contact_noun[1].replace("reply", "reply to")
        return f"{verb} {recipient}{owed[contact_noun.end() :]}"
    return f"{'owe' if NOT_SENDABLE.search(owed) else 'send'} {recipient} {owed}"


def describe_delivery(match: Match[str]) -> str:
    deliverable = match["object"].replace(" from me", "").replace(" from us", "")
    return f"{'set up' if APPOINTMENT.search(deliverable) else 'send'} {deliverable}"


def describe_awaited_action(match: Match[str]) -> str:
    action, subject = match["action"], match["subject"] or "they"
    subject = OBJECT_BY_SUBJECT.get(subject.lower(), subject)
    subject = LEADING_DETERMINER.sub(lambda determiner: determiner.group().lower(), subject)
    if reply := REPLY.match(action):
        return f"hear back from {subject}{action[reply.end() :]}"
    return f"waiting for {subject} to {action}"


def convert_gerund(match: Match[str]) -> str | None:
    gerund, separator, remainder = match["action"].partition(" ")
    verb = VERB_BY_GERUND.get(gerund.lower())
    return f"{verb}{separator}{remainder}" if verb else None
