"""Loads the word lists and the phrase sets."""

import re
import tomllib
from importlib.resources import files
from typing import Any


def load_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((files(__package__) / "data" / file_name).read_text(encoding="utf-8"))


PHRASE_SETS = {
    key: phrase_set
    for prefix in ("purpose", "signal", "follow_up")
    for key, phrase_set in load_data_file(f"{prefix}_phrases.toml").items()
}
_TERMS = {
    name: [term.strip() for term in re.split(r"[,\n]", terms) if term.strip()]
    for name, terms in load_data_file("terms.toml").items()
}


def _compile_terms(*list_names: str) -> re.Pattern[str]:
    terms = sorted((term for name in list_names for term in _TERMS[name]), key=len, reverse=True)
    alternatives = "|".join(re.escape(term).replace(r"\*", r"\w*") for term in terms)
    return re.compile(rf"(?<![\w-])(?:{alternatives})(?![\w-])", re.I)


JUDGEMENT = _compile_terms("judgement")
JUDGEMENT_MODIFIER = _compile_terms("judgement_modifiers")
HARDSHIP = _compile_terms("hardship")
SECRECY = _compile_terms("secrecy")
SENSITIVE = _compile_terms("hardship", "sensitive")
PRIVATE = _compile_terms("judgement", "hardship", "sensitive", "secrecy")
REVERSAL = _compile_terms("reversal")
RELATIVE = _compile_terms("relatives")
THIRD_PARTY = _compile_terms("relatives", "associates")
AGENT = _compile_terms("agents")
PERSON = _compile_terms("agents", "relatives", "associates")
GESTURE = _compile_terms("gestures")
INTERNAL_VERB = _compile_terms("internal_verbs")
DELIVERABLE = _compile_terms("deliverables")
MEETING = _compile_terms("meetings")
PROJECT = _compile_terms("projects")
WORK_SUBJECT = _compile_terms("projects", "deliverables", "meetings")
ROLE = _compile_terms("roles")

# Each maps a term as it may be typed or transcribed to the term as it is written.
PLACES = {place.lower().removeprefix("the "): place for place in _TERMS["places"]}
ACTIVITIES = {activity.lower(): activity for activity in _TERMS["activities"]}
ACTIVITIES |= dict(synonym.split(" = ") for synonym in _TERMS["activity_synonyms"])
