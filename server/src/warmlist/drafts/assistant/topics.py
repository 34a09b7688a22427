"""Decides which topics of the notes a draft can raise."""

import re

from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.assistant.hardship import MAX_HARDSHIP_AGE_DAYS
from warmlist.drafts.assistant.note_clauses import Clause, is_doubtful, iterate_clauses
from warmlist.drafts.generator import Fact, FactKind, Phrase
from warmlist.drafts.records import DraftRecords

MAX_FRESH_AGE_DAYS = 6
# By phrase key. An interest does not expire.
MAX_AGE_DAYS = {
    "congratulations": 45,
    "achievement": 45,
    "thanks_for": 90,
    "favor": 30,
    "progress": 120,
    "inquiry": 90,
    "discussed": 90,
    "finished_work": 60,
    "praise": 60,
}

# A clause that cannot undo the news before it: "all well", "so happy", or the names "Ivy and Max".
_HARMLESS_DETAIL = re.compile(
    r"(?i:(?:all|both) (?:doing )?(?:well|healthy)|(?:very |so |v |really )?"
    r"(?:excited|happy|thrilled|proud|chuffed|delighted)|(?:moved in|got the keys)\b.*)"
    r"|(?:[Nn]amed|[A-Z][a-z]+ and) [A-Z][a-z]+"
)


def list_note_facts(records: DraftRecords) -> list[Fact]:
    """Return each topic, newest first, and then each harmless note that has none."""
    clauses = list(iterate_clauses(records))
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
        if not topic or note.noted_on in secret_days:
            continue
        if age_days > MAX_AGE_DAYS.get(topic.key, age_days):
            continue
        is_used = not any(_can_undo(later, clause, topic) for later in clauses[index + 1 :])
        is_used = is_used and not (topic.key == "interest" and has_family_news)
        is_fresh = records.has_recent_conversation and age_days <= MAX_FRESH_AGE_DAYS
        if is_fresh and topic.key in ("interest", "progress", "inquiry"):
            topic = Phrase("just_heard", topic.slots)
        elif topic.key == "achievement":
            topic = Phrase("congratulations", topic.slots)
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


def _can_undo(later: Clause, clause: Clause, topic: Phrase) -> bool:
    """Return True if the words of `later` may have outdated the `topic` of `clause`."""
    is_same_note = later.note.at == clause.note.at
    match topic.key:
        case "interest":
            return bool(vocabulary.REVERSAL.search(later.text)) or (
                is_same_note and not later.topic
            )
        case "discussed" | "finished_work" | "favor" | "praise":
            return is_doubtful(later.text)
        case "thanks_for":
            return bool(vocabulary.REVERSAL.search(later.text))
        case "achievement":
            return not is_same_note or is_doubtful(later.text)
    return not is_same_note or not (later.topic or _HARMLESS_DETAIL.fullmatch(later.text))
