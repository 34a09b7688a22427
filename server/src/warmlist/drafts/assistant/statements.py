"""Words a whole clause of a follow-up. Each function returns "" if the clause may be private."""

import re

from warmlist.drafts.assistant import action_rules, vocabulary
from warmlist.drafts.assistant.plain_text import DETERMINER, convert_to_second_person

MAX_WORD_COUNT = 14

_CLAUSE_END = re.compile(r", | (?:but|because|cos|so|before|and(?! ready)|or not|or else)\b")


def word_clause(clause: str) -> str:
    text = _CLAUSE_END.split(clause)[0]
    is_private = vocabulary.JUDGEMENT.search(text) or vocabulary.SENSITIVE.search(text)
    is_too_long = len(text.split()) > MAX_WORD_COUNT
    return "" if is_private or is_too_long else convert_to_second_person(text)


def word_question(clause: str) -> str:
    wording = word_clause(re.sub(r"^if |^does |^(?=s?he |they )", "whether ", clause))
    if re.search(r"\b(?:it|I|we|much|what.* budget|pay|paid|passes|dies)\b", wording):
        return ""
    wording = re.sub(r"^whether (?=ok|happy)", "whether you are ", wording)
    return re.sub(r"^how (?=[a-z]+ went)", "how the ", wording)


def word_news(clause: str) -> str:
    """News that may be unwelcome, or out of date, counts as private."""
    wording = word_clause(clause)
    is_statement = action_rules.STATEMENT.match(wording) or re.search(r" \w+ed\b", wording)
    is_unwelcome = re.search(r"n't\b|\b(?:no|not|never|up)\b|^you\b", wording)
    may_be_stale = re.search(r"\b(?:today|tonight|tomorrow|yesterday|next|this|last)\b", wording)
    if not is_statement or is_unwelcome or may_be_stale:
        return ""
    return _add_article(re.sub(r" has (?=pushed|delayed|booked|postponed)", " has been ", wording))


def word_condition(clause: str) -> str | None:
    """Return the event that an instruction waits for, or None if `clause` names none."""
    match = re.search(r" (?:once|when|as soon as) (.+)", clause)
    if match is None:
        return None
    wording = word_clause(match[1])
    is_work = re.search(rf"{vocabulary.WORK_SUBJECT.pattern}|\b(?:date|slot|part)", wording, re.I)
    if not is_work or re.search(r"\b(?:I|we)\b", wording):
        return " as soon as I can"
    return f" once {_add_article(wording)}"


def _add_article(clause: str) -> str:
    has_subject = re.match(rf"{DETERMINER} |(?:I|we|it|you|there)\b|[A-Z][a-z]", clause)
    return clause if has_subject else f"the {clause}"
