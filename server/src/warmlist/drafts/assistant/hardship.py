"""Detects bad news in recent records. It sets a draft's tone, and is never named."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.generator import Fact, FactKind, Phrase
from warmlist.drafts.records import MAX_RECENT_NOTE_AGE_DAYS, DraftRecords

MAX_HARDSHIP_AGE_DAYS = 90

_LOVED_ONE = rf"(?:{vocabulary.RELATIVE.pattern}|\b(?:grand[mpfd]\w+|friend|dog|cat))"
_DEATH = re.compile(
    rf"(?:(?<!my )(?<!our ){_LOVED_ONE}(?: (?-i:[A-Z][a-z]+))?(?: (?:has|was|just|sadly))*"
    rf" (?:died|expired|passed away|passed(?= last | on |[.,]|$))"
    rf"|lost (?:her|his|their) {_LOVED_ONE})\b"
    r"(?![^.]*(?:years? ago|last year|in \d{4}))",
    re.I,
)


def has_recent_hardship(records: DraftRecords) -> bool:
    texts = records.list_note_texts(MAX_HARDSHIP_AGE_DAYS)
    texts += [follow_up.text for follow_up in records.follow_ups]
    return any(vocabulary.HARDSHIP.search(text) for text in texts)


def list_sympathy_facts(records: DraftRecords) -> list[Fact]:
    """Return one fact if a recent note records bad news and none asks for secrecy."""
    text = ". ".join(records.list_note_texts(MAX_RECENT_NOTE_AGE_DAYS))
    is_death = _DEATH.search(text)
    # "Don't bring up the accounts" is about something else.
    is_secret = re.search(rf"{vocabulary.SECRECY.pattern}(?! (?:up )?the )", text, re.I)
    if is_secret or not (is_death or vocabulary.HARDSHIP.search(text)):
        return []
    key, label = ("condolence", "Their loss") if is_death else ("setback", "Their news")
    return [Fact("hardship", FactKind.NOTE, label, (Phrase(key),))]
