"""Splits notes into clauses, and matches each with the patterns of note_rules.toml."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from warmlist.drafts.assistant import own_words, plain_text, vocabulary
from warmlist.drafts.generator import Phrase
from warmlist.drafts.records import DraftRecords, NoteRecord

_SUBJECT = (
    r"(?:(?:s?he|they) )?(?:(?:is|are|has|have|just|recently|really|also|currently|an?|big) )*"
)
_RULES = [
    (key, re.compile(rf"{_SUBJECT}(?:{pattern})", re.I), topic)
    for key, rules in vocabulary.load_data_file("note_rules.toml").items()
    for pattern, topic in rules.items()
]
_MODIFIER = re.compile(
    r"the|your|our|my|for|new|first|second|third|\dnd|\drd|annual|monthly|[A-Z\d]{2,4}"
)
_CLAUSE_BREAK = re.compile(r",\s+(?:and )?|:\s+| and (?=\w+ \w)")
_HEDGE = re.compile(
    r"\b(?:but|though|not|never|maybe|might|if|unless|thinks?|too|nearly|almost)\b|n't\b|\(", re.I
)
_NAMED_PERSON = re.compile(r"\b(?:[Ww]ith|[Mm]et) [A-Z]")


@dataclass(frozen=True)
class Clause:
    note: NoteRecord
    text: str
    topic: Phrase | None


def is_doubtful(text: str) -> bool:
    return any(
        pattern.search(text) for pattern in (vocabulary.PRIVATE, vocabulary.REVERSAL, _HEDGE)
    )


def iterate_clauses(records: DraftRecords) -> Iterator[Clause]:
    """Yield every clause, oldest first. One that may be about someone else has no topic."""
    for note in records.notes:
        has_third_party = False
        if len(note.text) > plain_text.MAX_TEXT_LENGTH:
            # The part that is not read could undo the rest.
            yield Clause(note, note.text, None)
            continue
        for sentence in plain_text.split_sentences(note.text, records.contact):
            is_eligible = not is_doubtful(sentence.replace("really ", ""))
            if has_third_party and re.search(r"\b(?:s?he|they)\b", sentence, re.I):
                is_eligible = False
            for text in _CLAUSE_BREAK.split(sentence):
                topic = _match_topic(text)
                # Thanks repeat no word of the note, so a remark beside them does no harm.
                is_thanks = topic and topic.key == "thanks_for" and not has_third_party
                yield Clause(note, text, topic if is_eligible or is_thanks else None)
                if vocabulary.THIRD_PARTY.search(text) or _NAMED_PERSON.search(text):
                    has_third_party, is_eligible = True, False


def _match_topic(clause: str) -> Phrase | None:
    plain = plain_text.remove_time_expressions(clause)
    for key, pattern, topic in _RULES:
        match = pattern.fullmatch(plain)
        if match and (thing := _name_topic(topic, match[1].strip()) if pattern.groups else topic):
            return Phrase(key, {"thing": thing})
    return None


def _name_topic(check: str, text: str) -> str | None:
    """Return `text` as a noun phrase, if it passes the `check` that note_rules.toml names."""
    match check:
        case "activity":
            return vocabulary.ACTIVITIES.get(text.lower().partition(" and ")[0])
        case "place":
            place = vocabulary.PLACES.get(text.lower().removeprefix("the "))
            return place and f"your trip to {place}"
        case "favor":
            verb, _, remainder = own_words.trim_phrase(text).partition(" ")
            gerund = vocabulary.GERUNDS_BY_FAVOR_VERB.get(verb.lower())
            return f"{gerund} {remainder}" if gerund and remainder else None
    thing = own_words.build_noun_phrase(
        re.sub(r"^an? ", "the ", own_words.lowercase_first_word(text))
    )
    if check == "work":
        return None if own_words.is_name(thing) else thing
    if check == "document":
        return thing if vocabulary.DELIVERABLE.search(thing) else None
    return _name_listed_subject(thing, text, is_project=check == "project")


def _name_listed_subject(thing: str, text: str, *, is_project: bool) -> str | None:
    """A project, or anything that is someone's own, may be private unless every word is listed."""
    nouns = vocabulary.PROJECT if is_project else vocabulary.WORK_SUBJECT
    words = thing.split()
    if not words or not nouns.fullmatch(words[-1]):
        return None
    is_personal = is_project or re.search(r"\byour\b|'s\b", thing)
    if is_personal and not all(nouns.fullmatch(w) or _MODIFIER.fullmatch(w) for w in words):
        return None
    is_language = is_project and thing == f"the {text.lower()}" and text.istitle()
    return f"your {text}" if is_language else thing
