"""Detects bad news in recent records. It sets a draft's tone, and is never named."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.generator import Fact, FactKind, Phrase
from warmlist.drafts.records import MAX_RECENT_NOTE_AGE_DAYS, DraftRecords

MAX_HARDSHIP_AGE_DAYS = 90

_DEATH = re.compile(
    rf"(?:(?<!my )(?<!our )(?:{vocabulary.RELATIVE.pattern}|\b(?:grand[mpfd]\w+|friend|dog|cat))"
    r"(?: (?-i:[A-Z][a-z]+))?(?: (?:has|was|just|sadly))* (?:died|expired|passed away"
    r"|passed(?= (?:last|on )|[.,]|$))"
    rf"|lost (?:her|his|their) (?:{vocabulary.RELATIVE.pattern}|dog|cat)"
    r"|(?:was|had to (?:be|have [\w ]+)) put (?:down|to sleep))\b"
    r"(?![^.]*(?:years? ago|last year|in \d{4}))",
    re.I,
)
_RECOVERY = re.compile(
    r"\b(?:(?:broke|broken|tore|hurt|did) (?:her|his) (?:ankle|arm|back|foot|hip|knee|leg|wrist)"
    rf"|had (?:\w+ ){{0,3}}{vocabulary.MEDICAL_PROCEDURE.pattern}|recovering|off sick)\b",
    re.I,
)


def has_recent_hardship(records: DraftRecords) -> bool:
    texts = records.list_note_texts(MAX_HARDSHIP_AGE_DAYS)
    texts += [follow_up.text for follow_up in records.follow_ups]
    return any(vocabulary.HARDSHIP.search(text) for text in texts)


def list_sympathy_facts(records: DraftRecords) -> list[Fact]:
    """Return one fact if a recent note records bad news and none asks for secrecy."""
    text = ". ".join(records.list_note_texts(MAX_RECENT_NOTE_AGE_DAYS))
    # "Don't bring up the accounts" is about something else.
    if re.search(rf"{vocabulary.SECRECY.pattern}(?! (?:up )?the )", text, re.I):
        return []
    if _DEATH.search(text):
        key, label, description = "condolence", "Their loss", "A recent bereavement"
    elif _RECOVERY.search(text) and not vocabulary.RELATIVE.search(text):
        key, label, description = "recovery", "Their recovery", "They are recovering"
    elif vocabulary.HARDSHIP.search(text):
        key, label, description = "setback", "Their news", "They have had bad news"
    else:
        return []
    return [Fact("hardship", FactKind.NOTE, label, description, (Phrase(key),))]
