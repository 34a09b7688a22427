"""Reads what the user waits for from the contact."""

import re

from warmlist.drafts.assistant import action_rules as rules
from warmlist.drafts.assistant import own_words, plain_text, vocabulary
from warmlist.drafts.assistant.actions import (
    Action,
    build_question,
    word_expected_thing,
    word_instruction,
)
from warmlist.drafts.generator import Person
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION

# "still waiting for her to", "he said he would", "she owes me"
_PREAMBLE = re.compile(
    r"(?:(?:still )?(?:waiting|wait|awaiting|expecting|chase(?: him)?|needs?)(?: (?:for|on))? )?"
    rf"(?:(?:s?he|they|{rules.THEM})(?: is| are)? "
    r"(?=to |will |owe|going |promised |said |sending |meant |supposed |needs? to ))?"
    r"(?:owes? |sending (?:me |over )*"
    r"|(?P<infinitive>(?:going |promised |meant |supposed |needs? )?to |will |said \w+ would ))?",
    re.I,
)
# "send me the deck" and "her solicitor to send the deck" both wait for the deck.
_DELIVERY = re.compile(
    r"(?:(?:\S+ ){1,2}to )?(?:send|e-?mail|forward|share|(?:revert|get back to me|come back) with)"
    r"(?: over| me| us)* (?!it\b|them\b)"
)
_QUESTION = re.compile(
    r"(?:(?:to )?(?:hear|confirm|decide|let me know|tell me|get back to me)"
    rf"(?: (?:with|about|on))? )?({rules.EMBEDDED_QUESTION})"
)
_REPLY = re.compile(
    r"(?:hear|get back|come back|revert|let me know|decide|think|have a think|make up|reply|call"
    r"|a call|talk|speak|ask|check with|contact)\b"
)


def parse_awaited_action(text: str, contact: Person) -> Action:
    sentence = next(iter(plain_text.split_sentences(text, contact)), "")
    plain = re.sub(
        r"^.*\bowes? (?:me|us) (?:for )?", "", plain_text.remove_time_expressions(sentence)
    )
    preamble = _PREAMBLE.match(plain)
    rest = own_words.lowercase_first_word(plain[preamble.end() if preamble else 0 :])
    if re.match(r"pay(?: up\b|(?: me)?(?=$|,| on | by ))", rest):
        return Action("awaited_thing", "payment")
    if payment := re.match(r"(?:pay|settle)(?: me)? (.+)", rest):
        return _build_awaited(
            "awaited_thing", f"payment of {own_words.build_noun_phrase(payment[1])}"
        )
    if question := _QUESTION.fullmatch(rest):
        return build_question(question[1])
    if delivery := _DELIVERY.match(rest):
        return _build_awaited("awaited_thing", rest[delivery.end() :])
    if _REPLY.match(rest):
        topic = re.search(rf"{rules.ABOUT} (.+)", rest)
        return _build_awaited("earlier_topic", topic[1] if topic else "")
    # Someone else is to act for the contact, as in "her solicitor to approve the contract".
    if delegated := re.fullmatch(rf"[^\s\d]+(?: \w+)? to {ACTION} (.+)", rest):
        return _build_awaited("awaited_thing", delegated[1])
    if rules.VERB.match(rules.PREDICATE.sub("", rest)) or (preamble and preamble["infinitive"]):
        # Any other verb may be a complaint, as in "stop dithering" or "get her act together".
        is_favor = re.match(rf"(?!get (?!me ))(?:{ACTION}|choose|select|accept)\b", rest)
        wording = word_instruction(rest, "me") if is_favor else ""
        return Action("request", wording=wording) if wording else Action("check_in")
    return _build_awaited("awaited_thing", rest)


def _build_awaited(kind: str, text: str) -> Action:
    thing = word_expected_thing(rules.PREDICATE.sub("", text))
    thing = re.sub(r"^(the .*) back\b", r"\1", thing).removesuffix(" from you")
    is_person = own_words.is_name(thing) or re.fullmatch(rf"\w+ {vocabulary.PERSON.pattern}", thing)
    is_private = vocabulary.SENSITIVE.search(thing) and not vocabulary.DELIVERABLE.search(thing)
    if not thing or is_person or is_private or "apolog" in thing or rules.STATEMENT.match(thing):
        return Action("check_in")
    return Action(kind, thing)
