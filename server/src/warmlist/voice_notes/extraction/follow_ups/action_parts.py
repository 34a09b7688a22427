"""Reads the owner, verb and object of an instruction.

"Waiting for her to sign the lease" has the owner "contact", the verb "sign" and the object "the
lease".
"""

from dataclasses import dataclass

from warmlist.contacts.models import FollowUpOwner
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION, CONTACTING
from warmlist.voice_notes.extraction.lexicon.vocabulary import DETERMINER, NAME
from warmlist.voice_notes.patterns import compile_pattern

# The three forms in which `instructions` phrases what the contact owes.
# "waiting for her to | sign"
AWAITED_ACTION = compile_pattern(rf"waiting (?:for|on) (?:[^ ]+ ){{1,3}}?to (?={ACTION}\b|let )")
# "hear back from her | about pricing"
AWAITED_REPLY = compile_pattern(r"(?:waiting to )?hear\b(?: back)?(?: from [^ ]+)?")
# "waiting for | the brief"
AWAITED_OBJECT = compile_pattern(r"waiting (?:for|on) ")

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


def is_awaited(action: str) -> bool:
    return bool(AWAITED_REPLY.match(action) or AWAITED_OBJECT.match(action))


def parse_action(action: str, contact_name: str) -> ActionParts:
    if lead := AWAITED_ACTION.match(action):
        return _parse_verb_phrase("contact", action[lead.end() :], contact_name)
    if lead := AWAITED_REPLY.match(action):
        return ActionParts("contact", None, _find_topic(action[lead.end() :]))
    if lead := AWAITED_OBJECT.match(action):
        return ActionParts("contact", None, _find_object(action[lead.end() :], contact_name))
    return _parse_verb_phrase("user", action, contact_name)


def _parse_verb_phrase(owner: FollowUpOwner, phrase: str, contact_name: str) -> ActionParts:
    verb = VERB.match(phrase)
    if verb is None:
        return ActionParts(owner, None, _find_object(phrase, contact_name))
    complement = phrase[verb.end() :]
    if TOPIC_VERB.match(phrase):
        return ActionParts(owner, verb.group().lower(), _find_topic(complement))
    return ActionParts(owner, verb.group().lower(), _find_object(complement, contact_name))


def _find_topic(complement: str) -> str | None:
    """Return "pricing" for "her about pricing"."""
    topic = TOPIC.search(_remove_condition(complement))
    return (topic["topic"].strip(" ,:") or None) if topic else None


def _find_object(complement: str, contact_name: str) -> str | None:
    """Return "the deck" for "her the deck" and for "the deck to Maya"."""
    first_name = contact_name.partition(" ")[0].casefold()
    return _remove_recipient(_remove_condition(complement), first_name).strip(" ,:") or None


def _remove_condition(complement: str) -> str:
    return CONDITION.sub("", " ".join(complement.split()))


def _remove_recipient(complement: str, first_name: str) -> str:
    words = complement.split()
    if words and words[0].casefold() == first_name:
        return " ".join(words[1:])
    if words and words[-1].casefold() == first_name:
        complement = " ".join([*words[:-1], "them"])
    return RECIPIENT.sub("", complement).strip().removeprefix("about ")
