"""Reads the owner, verb and object of an instruction."""

from dataclasses import dataclass

from warmlist.contacts.models import FollowUpOwner
from warmlist.voice_notes.extraction.verbs import ACTION, CONTACTING
from warmlist.voice_notes.extraction.vocabulary import DETERMINER, NAME
from warmlist.voice_notes.patterns import (
    compile_pattern,
)

# The forms in which `instructions` phrases what the contact owes.
AWAITED = compile_pattern(
    rf"waiting (?:for|on) (?:[^ ]+ ){{1,3}}?to (?={ACTION}\b|let )",  # "waiting for her to | sign"
    r"(?P<reply>(?:waiting to )?hear(?: back)?(?: from [^ ]+)?)",  # "hear back from her"
    r"waiting (?:for|on) (?P<thing>)",  # "waiting for | the brief"
)
VERB = compile_pattern(rf"(?:{ACTION}|let|owe)(?: (?:back|up|over|out|off))?(?![\w'-])")
RECIPIENT_PRONOUN = r"(?:him|them|me|us|her(?= (?:a|an|the|some|my|our|about|re|on)\b|$))"
RECIPIENT = compile_pattern(
    rf"^(?:with |to )?{RECIPIENT_PRONOUN}\b",  # "him | the deck"
    rf"^{NAME}(?= {DETERMINER} )",  # "Sam | the deck"
    rf"\b(?:to|with|for) {RECIPIENT_PRONOUN}$",  # "the deck | to him"
)
TOPIC = compile_pattern(r"(?:^| )(?:about|re|regarding|on|for) (?P<topic>.+)")
TOPIC_VERB = compile_pattern(rf"(?:{CONTACTING}|ask|talk|speak|check back|circle back)\b")
CONDITION = compile_pattern(
    r"(?:^| )(?:if|when|once|unless|because|so that|as soon as|asap)\b.*",  # "if she signs"
    r" (?:after|before|then)$",
)


@dataclass(frozen=True)
class ActionParts:
    owner: FollowUpOwner
    verb: str | None
    object: str | None


def parse_action(action: str, contact_name: str) -> ActionParts:
    awaited = AWAITED.match(action)
    remainder = action[awaited.end() :] if awaited else action
    is_reply = bool(awaited and awaited["reply"])
    is_thing = bool(awaited and awaited["thing"] is not None)
    verb = None if is_reply or is_thing else VERB.match(remainder)
    words = remainder[verb.end() if verb else 0 :].split()
    complement = CONDITION.sub("", " ".join(words))
    if is_reply or (verb and TOPIC_VERB.match(remainder)):
        complement = _find_topic(complement)
    else:
        complement = _remove_recipient(complement, contact_name.partition(" ")[0].casefold())
    return ActionParts(
        owner="contact" if awaited else "user",
        verb=verb.group().lower() if verb else None,
        object=complement.strip(" ,:") or None,
    )


def _find_topic(complement: str) -> str:
    topic = TOPIC.search(complement)
    return topic["topic"] if topic else ""


def _remove_recipient(complement: str, first_name: str) -> str:
    words = complement.split()
    if words and words[0].casefold() == first_name:
        return " ".join(words[1:])
    if words and words[-1].casefold() == first_name:
        complement = " ".join([*words[:-1], "them"])
    return RECIPIENT.sub("", complement).strip().removeprefix("about ")
