"""Normalizes notes and follow-ups for matching, and filters out sensitive text."""

import re
from collections.abc import Iterator, Sequence
from datetime import timedelta

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.generator import DraftRequest, NoteFact

MAX_ADVERSE_EVENT_AGE = timedelta(days=60)
MAX_TEXT_LENGTH = 1000

_WEEKDAY = r"(?:mon|tues|wednes|thurs|fri|satur|sun)day"
_MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept?(?:ember)?"
    r"|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
_PERIOD = r"(?:day|week|weekend|month|quarter|year|spring|summer|autumn|fall|winter)"
_DAY = r"(?:the )?(?:\d{1,2}(?:st|nd|rd|th)?|(?:twenty[ -])?(?:first|second|third|\w+th))"
_TIME_FORMS = (
    rf"(?:(?:this|next|last|every) )?{_WEEKDAY}(?: morning| afternoon)?",
    rf"(?:this|next|last|every) (?:{_PERIOD}|{_MONTH})",
    rf"{_MONTH} {_DAY}|{_DAY} (?:of )?{_MONTH}|{_MONTH}",
    rf"(?<=of )(?:the )?{_PERIOD}",
    rf"(?<=in )(?:the )?(?:{_PERIOD}|q[1-4])",
    rf"(?<=in )(?:a|a few|a couple of|\d+|two|three|four|six) {_PERIOD}s?",
    r"(?<=on )(?:the )?weekends|at weekends",
    r"\d{1,2}(?::\d\d)? ?[ap]m|(?<=at )(?:\d\d?|noon|two|three|four|five|nine|ten|eleven)",
    r"today|tomorrow|tonight|asap|soon|eod|again",
    r"recently|lately|at the moment|right now|these days",
)
# "by the end of next month", when it ends the clause or comes before a preposition.
_TIME_EXPRESSION = re.compile(
    r"\s+(?:(?:on|by|before|in|at|for|until|around|over) )?(?:the )?(?:(?:early|late|mid|end of) )?"
    rf"(?:the )?(?:{'|'.join(_TIME_FORMS)})"
    r"(?=$| (?:about|re|regarding|to|with|and|on|for|at|in)\b)",
    re.I,
)
_SENTENCE_BREAK = re.compile(r"[.!?;\n]+(?:\s+|$)|\n")
_CLAUSE_BREAK = re.compile(r",\s*(?:and )?|:\s+| and | [-\u2013\u2014] ")
_PRONOUN_SUBJECT = re.compile(r"\b(?:s?he|they)\b", re.I)
_NAMED_PERSON = re.compile(r"\b(?:[Ww]ith|[Mm]et) [A-Z]")
_HEDGE = re.compile(r"\b(?:but|though|although|not|never|maybe|might|if|unless|think)\b|n't\b")


def normalize_text(text: str, contact_name: str) -> str:
    """Replace the contact's name with a pronoun, so that patterns need not know it."""
    normalized_text = re.sub(r"[ \t]+", " ", text[:MAX_TEXT_LENGTH].replace("\u2019", "'")).strip()
    names = [name for name in (contact_name, *contact_name.split()[:1]) if name[:1].isupper()]
    for name in names:
        normalized_text = re.sub(rf"(?<!\w){re.escape(name)}'s\b", "their", normalized_text)
        normalized_text = re.sub(
            rf"(?<=\w ){re.escape(name)}(?![\w-]| [A-Z][a-z]+(?<!day)\b)", "them", normalized_text
        )
        normalized_text = re.sub(
            rf"(?:^|(?<=[.,] )){re.escape(name)}(?= [a-z])", "they", normalized_text
        )
    return normalized_text


def remove_time_expressions(text: str) -> str:
    return _TIME_EXPRESSION.sub("", text)


def is_sensitive(text: str) -> bool:
    lowercase = text.lower()
    return bool(vocabulary.SENSITIVE.search(lowercase) or vocabulary.SECRECY.search(lowercase))


def has_recent_adverse_event(request: DraftRequest) -> bool:
    cutoff = request.today - MAX_ADVERSE_EVENT_AGE
    texts = [note.text for note in request.notes if note.noted_on >= cutoff]
    texts += [follow_up.text for follow_up in request.follow_ups]
    return any(vocabulary.ADVERSE_EVENT.search(text.lower()) for text in texts)


def select_shareable_notes(notes: Sequence[NoteFact]) -> list[NoteFact]:
    """Exclude notes that match REVERSAL, and all notes of a date on which one matches SECRECY."""
    texts = [note.text.replace("\u2019", "'").lower() for note in notes]
    pairs = list(zip(notes, texts, strict=True))
    secret_dates = {note.noted_on for note, text in pairs if vocabulary.SECRECY.search(text)}
    return [
        note
        for note, text in pairs
        if note.noted_on not in secret_dates and not vocabulary.REVERSAL.search(text)
    ]


def split_sentences(text: str) -> list[str]:
    return [sentence.strip() for sentence in _SENTENCE_BREAK.split(text) if sentence.strip()]


def split_clauses(sentence: str) -> list[str]:
    return [clause for clause in _CLAUSE_BREAK.split(sentence) if clause]


def iterate_shareable_clauses(text: str) -> Iterator[str]:
    """Yield the clauses of `text` that are about the contact, and neither sensitive nor hedged.

    After a third party is named, the rest of the sentence and later pronoun subjects are ambiguous
    and skipped. A later sentence without a subject, such as "Loves golf", refers to the contact.
    """
    has_third_party = False
    for sentence in split_sentences(text):
        is_shareable = not is_sensitive(sentence) and not _HEDGE.search(sentence.lower())
        if has_third_party and _PRONOUN_SUBJECT.search(sentence):
            continue
        for clause in split_clauses(sentence):
            if is_shareable:
                yield remove_time_expressions(clause)
            if vocabulary.THIRD_PARTY.search(clause.lower()) or _NAMED_PERSON.search(clause):
                has_third_party = True
                break
