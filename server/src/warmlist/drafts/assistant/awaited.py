"""Reads what the user waits for from the contact."""

import re

from warmlist.drafts.assistant import action_rules as rules
from warmlist.drafts.assistant import actions, own_words, plain_text, vocabulary
from warmlist.drafts.generator import Person, Phrase
from warmlist.voice_notes.extraction.lexicon.cues import FUTURE
from warmlist.voice_notes.extraction.lexicon.verbs import ACTION

# "still waiting for her to", "he said he would"
_PREAMBLE = re.compile(
    r"(?:(?:still )?(?:waiting|wait|awaiting|expecting|chase(?: him)?|needs?)(?: for| on)? )?"
    rf"(?:(?:s?he|they|him|her|them)(?: is| are)? (?=to |said |sending |needs? to |{FUTURE} ))?"
    rf"(?:sending (?:me |over )*|(?P<infinitive>(?:(?:needs? )?to|(?:said \w+ )?{FUTURE}) ))?",
    re.I,
)
# "send me the deck" and "her solicitor to approve the deck" both wait for the deck.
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


def parse_awaited(text: str, contact: Person) -> Phrase:
    sentence = next(iter(plain_text.split_sentences(text, contact)), "")
    plain = re.sub(r"^.*\bowes? (?:me |us )?(?:for )?", "", sentence, flags=re.I)
    plain = plain_text.remove_time_expressions(plain)
    preamble = _PREAMBLE.match(plain)
    rest = own_words.lowercase_first_word(plain[preamble.end() if preamble else 0 :])
    if payment := re.match(r"(?:pay|settle)\b(?: up\b| me\b)?(.*)", rest):
        thing = own_words.build_noun_phrase(payment[1].strip())
        return _build_awaited("awaited_thing", f"payment{thing and f' of {thing}'}")
    if question := _QUESTION.fullmatch(rest):
        return own_words.build_question(question[1])
    if delivery := _DELIVERY.match(rest):
        return _build_awaited("awaited_thing", rest[delivery.end() :])
    if _REPLY.match(rest):
        topic = re.search(rf"{rules.ABOUT} (.+)", rest)
        return _build_awaited("earlier_topic", topic[1] if topic else "")
    if delegated := re.fullmatch(rf"[^\s\d]+(?: \w+)? to {ACTION} (.+)", rest):
        return _build_awaited("awaited_thing", delegated[1])
    if rules.VERB.match(rules.PREDICATE.sub("", rest)) or (preamble and preamble["infinitive"]):
        # Any other verb may be a complaint, as in "stop dithering" or "get her act together".
        is_favor = re.match(rf"(?!get (?!me ))(?:{ACTION}|choose|select|accept)\b", rest)
        return actions.build_request(own_words.word_instruction(rest, "me") if is_favor else "")
    return _build_awaited("awaited_thing", rest)


def _build_awaited(key: str, text: str) -> Phrase:
    thing = own_words.word_expected_thing(rules.PREDICATE.sub("", text))
    thing = re.sub(r"^(the .*) back\b", r"\1", thing).removesuffix(" from you")
    is_person = own_words.is_name(thing) or re.fullmatch(rf"\w+ {vocabulary.PERSON.pattern}", thing)
    is_private = vocabulary.SENSITIVE.search(thing) and not vocabulary.DELIVERABLE.search(thing)
    if (
        not thing
        or is_person
        or is_private
        or "apolog" in thing
        or own_words.STATEMENT.match(thing)
    ):
        return Phrase("follow_up")
    return Phrase(key, thing)
