"""Finds the topics that a draft can raise in the notes, with the patterns of note_rules.toml."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from itertools import count

from warmlist.drafts.assistant import own_words, plain_text, vocabulary
from warmlist.drafts.assistant.hardship import MAX_HARDSHIP_AGE_DAYS
from warmlist.drafts.generator import Fact, FactKind, Phrase
from warmlist.drafts.records import MAX_RECENT_CONVERSATION_AGE_DAYS, DraftRecords, NoteRecord

_SUBJECT = r"(?:(?:s?he|they|is|are|has|have|just|recently|really|also|currently|an?|big) )*"
_RULES = [
    (key, re.compile(rf"{_SUBJECT}(?:{pattern})", re.I), topic)
    for key, rules in vocabulary.load_data_file("note_rules.toml").items()
    for pattern, topic in rules.items()
]
# By topic key. An interest does not expire.
_MAX_AGE_DAYS = {"congratulations": 45, "achievement": 45, "praise": 60, "progress": 120}
_MAX_AGE_DAYS |= dict.fromkeys(("thanks", "inquiry", "discussed"), 90)
_MODIFIER = re.compile(r"the|y?our|my|for|new|first|second|\d[nr]d|annual|monthly|[A-Z\d]{2,4}")
_CLAUSE_BREAK = re.compile(r",\s+(?:and )?|:\s+| and (?=\w+ \w)")
_DOUBT = re.compile(
    r"\b(?:but|though|not|never|maybe|might|if|unless|thinks?|too|nearly|almost)\b|n't\b|\("
    rf"|{vocabulary.PRIVATE.pattern}|{vocabulary.REVERSAL.pattern}",
    re.I,
)
# A clause that cannot undo the news before it.
_HARMLESS_DETAIL = re.compile(
    r"(?:all|both) (?:doing )?(?:well|healthy)|(?:very |so |v |really )?"
    r"(?:excited|happy|thrilled|proud|chuffed|delighted)|(?:moved in|got the keys)\b.*",
    re.I,
)


@dataclass(frozen=True)
class _Clause:
    note: NoteRecord
    index: int
    text: str
    topic: Phrase | None

    @cached_property
    def is_doubtful(self) -> bool:
        return bool(_DOUBT.search(self.text))


def list_note_facts(records: DraftRecords) -> list[Fact]:
    """Return each topic, newest first, and then each harmless note that has none."""
    clauses = [clause for note in records.notes for clause in _iterate_clauses(note, records)]
    secret_days = {note.noted_on for note in records.notes if vocabulary.SECRECY.search(note.text)}
    # Recent news of the family may be a hardship that no word list has.
    has_family_news = any(
        vocabulary.RELATIVE.search(clause.text) and not clause.topic
        for clause in clauses
        if (records.today - clause.note.noted_on).days <= MAX_HARDSHIP_AGE_DAYS
    )
    facts: dict[str, Fact] = {}
    for index, clause in reversed(list(enumerate(clauses))):
        note, topic = clause.note, clause.topic
        age_days = (records.today - note.noted_on).days
        is_expired = topic and age_days > _MAX_AGE_DAYS.get(topic.key, age_days)
        if not topic or is_expired or note.noted_on in secret_days:
            continue
        label = re.sub(r"^(?:(?:the|y?our|an?) )?(.)", lambda match: match[1].upper(), topic.thing)
        if label in facts:
            continue
        is_used = not any(_can_undo(later, note, topic.key) for later in clauses[index + 1 :])
        is_used = is_used and not (topic.key == "interest" and has_family_news)
        is_fresh = records.has_recent_conversation and age_days <= MAX_RECENT_CONVERSATION_AGE_DAYS
        key = "congratulations" if topic.key == "achievement" else topic.key
        key = "just_heard" if is_fresh and key in ("interest", "progress", "inquiry") else key
        fact_id, phrases = f"{note.id}:{clause.index}", (Phrase(key, topic.thing),)
        facts[label] = Fact(fact_id, FactKind.NOTE, label, phrases, is_used, note.noted_on)
    worded_note_ids = {clause.note.id for clause in clauses if clause.topic}
    return [*facts.values()] + [
        Fact(str(note.id), FactKind.NOTE, note.text, (), False, note.noted_on, text=note.text)
        for note in reversed(records.notes)
        if note.id not in worded_note_ids
        and note.noted_on not in secret_days
        and not vocabulary.PRIVATE.search(note.text)
    ]


def _can_undo(later: _Clause, note: NoteRecord, key: str) -> bool:
    """Return True if the words of `later` may have outdated the topic `key` of `note`."""
    is_same_note = later.note.at == note.at
    match key:
        case "interest" | "thanks":
            is_reversed = later.is_doubtful and vocabulary.REVERSAL.search(later.text)
            return bool(is_reversed) or (key == "interest" and is_same_note and not later.topic)
        case "discussed" | "praise" | "achievement":
            return later.is_doubtful or (key == "achievement" and not is_same_note)
    return not is_same_note or not (later.topic or _HARMLESS_DETAIL.fullmatch(later.text))


def _iterate_clauses(note: NoteRecord, records: DraftRecords) -> Iterator[_Clause]:
    """A clause that may be about someone else has no topic."""
    if len(note.text) > plain_text.MAX_TEXT_LENGTH:
        # The part that is not read could undo the rest.
        yield _Clause(note, 0, note.text, None)
        return
    has_third_party, indexes = False, count()
    for sentence in plain_text.split_sentences(note.text, records.contact):
        is_ambiguous = has_third_party and re.search(r"\b(?:s?he|they)\b", sentence, re.I)
        is_eligible = not is_ambiguous and not _DOUBT.search(sentence.replace("really ", ""))
        for text in _CLAUSE_BREAK.split(sentence):
            topic = _match_topic(plain_text.remove_time_expressions(text))
            # Thanks repeat no word of the note, so a remark beside them does no harm.
            is_thanks = topic and topic.key == "thanks" and not has_third_party
            yield _Clause(note, next(indexes), text, topic if is_eligible or is_thanks else None)
            if vocabulary.THIRD_PARTY.search(text):
                has_third_party, is_eligible = True, False


def _match_topic(clause: str) -> Phrase | None:
    for key, pattern, topic in _RULES:
        match = pattern.fullmatch(clause)
        if match and (thing := _name_topic(topic, match[1].strip()) if pattern.groups else topic):
            return Phrase(key, thing)
    return None


def _name_topic(check: str, text: str) -> str | None:
    """Return `text` as a noun phrase, if it passes the `check` that note_rules.toml names."""
    if check == "activity":
        return vocabulary.ACTIVITIES.get(text.lower().partition(" and ")[0])
    if check == "place":
        place = vocabulary.PLACES.get(text.lower().removeprefix("the "))
        return place and f"your trip to {place}"
    definite_text = re.sub(r"^an? ", "the ", own_words.lowercase_first_word(text))
    thing = own_words.build_noun_phrase(definite_text)
    if check == "document":
        return thing if vocabulary.DELIVERABLE.search(thing) else None
    # A project, or anything that is someone's own, may be private unless every word is listed.
    nouns = vocabulary.PROJECT if check == "project" else vocabulary.WORK_SUBJECT
    *modifiers, noun = thing.split(" ")
    is_personal = check == "project" or re.search(r"\byour\b|'s\b", thing)
    is_listed = all(nouns.fullmatch(word) or _MODIFIER.fullmatch(word) for word in modifiers)
    return thing if nouns.fullmatch(noun) and (is_listed or not is_personal) else None
