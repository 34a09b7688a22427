"""Finds the topics in notes that a draft can raise. A note's own sentences are never repeated."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from warmlist.drafts.assistant import own_words, vocabulary
from warmlist.drafts.generator import Fact, FactKind, Phrase
from warmlist.drafts.records import DraftRecords, NoteRecord

MAX_HARDSHIP_AGE_DAYS = 90
MAX_BEREAVEMENT_AGE_DAYS = 30
MAX_FRESH_AGE_DAYS = 6
# By phrase key. An interest does not expire.
MAX_AGE_DAYS = {
    "congratulations": 45,
    "thanks_for": 90,
    "progress": 120,
    "inquiry": 90,
    "discussed": 60,
}

_SUBJECT = r"(?:(?:s?he|they) )?(?:(?:is|are|has|have|just|recently|really|also|currently|an?) )*"
_RULES = [
    (key, re.compile(rf"{_SUBJECT}(?:{pattern})", re.I), topic)
    for key, rules in vocabulary.load_data_file("note_rules.toml").items()
    for pattern, topic in rules.items()
]
_MODIFIER = re.compile(r"the|your|our|my|for|new|first|second|third|annual|monthly|[A-Z\d]{2,4}")
_CLAUSE_BREAK = re.compile(r",\s*(?:and )?|:\s+| and (?=\w+ \w)")
_HEDGE = re.compile(
    r"\b(?:but|though|not|never|maybe|might|if|unless|thinks?|too)\b|n't\b|\(", re.I
)
_NAMED_PERSON = re.compile(r"\b(?:[Ww]ith|[Mm]et) [A-Z]")
# A clause that cannot undo the news before it: "all well", or the names "Ivy and Max".
_HARMLESS_DETAIL = re.compile(
    r"(?i:(?:all|both) (?:doing )?(?:well|healthy))|(?:[Nn]amed|[A-Z][a-z]+ and) [A-Z][a-z]+"
)
_DEATH = re.compile(
    rf"(?<!my )(?<!our )(?:{vocabulary.RELATIVE.pattern}|\b(?:grand[mpfd]\w+|friend|dog|cat))"
    r"(?: (?-i:[A-Z][a-z]+))?(?: (?:has|was|just|sadly))*"
    r" (?:died|passed away|passed(?= last)|(?:put down|put to sleep)(?! (?:an?|the|\d+) ))\b"
    r"(?![^.]*(?:years? ago|last year|in \d{4}))",
    re.I,
)


@dataclass(frozen=True)
class _Clause:
    note: NoteRecord
    text: str
    topic: Phrase | None


def has_recent_hardship(records: DraftRecords) -> bool:
    texts = [
        note.text
        for note in records.notes
        if (records.today - note.noted_on).days <= MAX_HARDSHIP_AGE_DAYS
    ]
    texts += [follow_up.text for follow_up in records.follow_ups]
    return any(vocabulary.HARDSHIP.search(text) for text in texts)


def list_bereavement_facts(records: DraftRecords) -> list[Fact]:
    """Return one fact if a recent note records a death and no recent note asks for secrecy."""
    texts = [
        note.text
        for note in records.notes
        if (records.today - note.noted_on).days <= MAX_BEREAVEMENT_AGE_DAYS
    ]
    if not any(map(_DEATH.search, texts)) or any(map(vocabulary.SECRECY.search, texts)):
        return []
    phrases = (Phrase("condolence"),)
    return [Fact("bereavement", FactKind.NOTE, "Their loss", "A recent bereavement", phrases)]


def list_note_facts(records: DraftRecords) -> list[Fact]:
    """Return each topic, newest first, and then each harmless note that has none.

    News is on only if it is in the latest note and only other topics follow it, because any other
    words could undo it.
    """
    clauses = list(_iterate_clauses(records))
    secret_days = {note.noted_on for note in records.notes if vocabulary.SECRECY.search(note.text)}
    # Recent news of the family may be a hardship that no word list has.
    has_family_news = any(
        vocabulary.RELATIVE.search(clause.text) and not clause.topic
        for clause in clauses
        if (records.today - clause.note.noted_on).days <= MAX_HARDSHIP_AGE_DAYS
    )
    facts: dict[str, Fact] = {}
    for index, clause in reversed(list(enumerate(clauses))):
        note, topic, later_clauses = clause.note, clause.topic, clauses[index + 1 :]
        age_days = (records.today - note.noted_on).days
        if not topic or note.noted_on in secret_days:
            continue
        if age_days > MAX_AGE_DAYS.get(topic.key, age_days):
            continue
        if topic.key == "interest":
            is_withdrawn = any(
                vocabulary.REVERSAL.search(later.text)
                or (later.note.at == note.at and not later.topic)
                for later in later_clauses
            )
            is_used = not is_withdrawn and not has_family_news
        elif topic.key in ("discussed", "thanks_for"):
            is_used = not any(_is_doubtful(later.text) for later in later_clauses)
        else:
            is_used = all(
                (later.topic or _HARMLESS_DETAIL.fullmatch(later.text)) and later.note.at == note.at
                for later in later_clauses
            )
        is_fresh = records.has_recent_conversation and age_days <= MAX_FRESH_AGE_DAYS
        if is_fresh and topic.key in ("interest", "progress", "inquiry"):
            topic = Phrase("just_heard", topic.slots)
        label = re.sub(r"^(?:the|your|our|an?) ", "", topic.slots["thing"])
        label = label[0].upper() + label[1:]
        fact_id = f"{note.id}:{sum(other.note is note for other in clauses[:index])}"
        fact = Fact(fact_id, FactKind.NOTE, label, clause.text, (topic,), is_used, note.noted_on)
        facts.setdefault(label, fact)
    worded_note_ids = {clause.note.id for clause in clauses if clause.topic}
    return [
        *facts.values(),
        *(
            Fact(str(note.id), FactKind.NOTE, note.text, note.text, (), False, note.noted_on)
            for note in reversed(records.notes)
            if note.id not in worded_note_ids
            and note.noted_on not in secret_days
            and not vocabulary.PRIVATE.search(note.text)
        ),
    ]


def _is_doubtful(text: str) -> bool:
    return any(
        pattern.search(text) for pattern in (vocabulary.PRIVATE, vocabulary.REVERSAL, _HEDGE)
    )


def _iterate_clauses(records: DraftRecords) -> Iterator[_Clause]:
    """Yield every clause, oldest first. One that may be about someone else has no topic."""
    for note in records.notes:
        has_third_party = False
        if len(note.text) > own_words.MAX_TEXT_LENGTH:
            # The part that is not read could undo the rest.
            yield _Clause(note, note.text, None)
            continue
        for sentence in own_words.split_sentences(note.text, records.contact.name):
            is_eligible = not _is_doubtful(sentence.replace("really ", ""))
            if has_third_party and re.search(r"\b(?:s?he|they)\b", sentence, re.I):
                is_eligible = False
            for text in _CLAUSE_BREAK.split(sentence):
                yield _Clause(note, text, _match_topic(text) if is_eligible else None)
                if vocabulary.THIRD_PARTY.search(text) or _NAMED_PERSON.search(text):
                    has_third_party, is_eligible = True, False


def _match_topic(clause: str) -> Phrase | None:
    plain = own_words.remove_time_expressions(clause)
    for key, pattern, topic in _RULES:
        match = pattern.fullmatch(plain)
        if match and (thing := _name_topic(topic, match[1]) if pattern.groups else topic):
            return Phrase(key, {"thing": thing})
    return None


def _name_topic(list_name: str, text: str) -> str | None:
    """Return `text` as a noun phrase, if the word list `list_name` covers it."""
    if list_name == "activities":
        return vocabulary.ACTIVITIES.get(text.lower().partition(" and ")[0])
    if list_name == "places":
        place = vocabulary.PLACES.get(text.lower().removeprefix("the "))
        return place and f"your trip to {place}"
    thing = own_words.build_noun_phrase(re.sub(r"^an? ", "the ", text))
    nouns = vocabulary.PROJECT if list_name == "projects" else vocabulary.WORK_SUBJECT
    words = thing.split()
    is_listed = all(nouns.fullmatch(word) or _MODIFIER.fullmatch(word) for word in words)
    if not words or not is_listed or not nouns.fullmatch(words[-1]):
        return None
    is_language = words == ["the", text] and text.istitle()
    return f"your {text}" if is_language else thing
