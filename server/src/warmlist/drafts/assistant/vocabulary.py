"""Loads the word lists and the phrase sets."""

import re
import tomllib
from importlib.resources import files
from typing import Any
from zoneinfo import available_timezones

from babel import Locale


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


def _compile_private_terms(*list_names: str) -> re.Pattern[str]:
    trade_term = rf"{_compile_terms('trade_terms').pattern}(?! (?:\w+ )?{WORK_SUBJECT.pattern})"
    return re.compile(f"{_compile_terms(*list_names).pattern}|{trade_term}", re.I)


WORK_SUBJECT = _compile_terms("projects", "deliverables", "document_acronyms", "meetings")
JUDGEMENT = _compile_private_terms("judgement", "epithets")
JUDGEMENT_MODIFIER = _compile_terms("judgement_modifiers")
NEUTRAL_MODIFIER = _compile_terms("neutral_modifiers")
HARDSHIP = re.compile(
    "(?!dying (?:to|for) |sick of )" + _compile_terms("hardship", "medical_procedures").pattern,
    re.I,
)
CANCELLATION = _compile_terms("cancellation")
SECRECY = _compile_terms("secrecy")
SENSITIVE = _compile_private_terms("hardship", "medical_procedures", "sensitive")
PRIVATE = _compile_private_terms(
    "judgement", "epithets", "hardship", "medical_procedures", "sensitive", "secrecy"
)
REVERSAL = _compile_terms("reversal")
RELATIVE = _compile_terms("relatives")
THIRD_PARTY = _compile_terms("relatives", "associates")
AGENT = _compile_terms("agents")
PERSON = _compile_terms("agents", "relatives", "associates")
GESTURE = _compile_terms("gestures")
INTERNAL_VERB = _compile_terms("internal_verbs")
DELIVERABLE = _compile_terms("deliverables", "document_acronyms")
ACRONYM = re.compile(rf"{_compile_terms('document_acronyms').pattern}(?! the )", re.I)
EVENT = _compile_terms("events", "meetings", "projects")
MEETING = _compile_terms("meetings")
APPOINTMENT = _compile_terms("appointments")
MEDICAL_PROCEDURE = _compile_terms("medical_procedures")
INTERNAL_WORK = _compile_terms("internal_work")
SERVICE_VERB = _compile_terms("service_verbs")
EPITHET = _compile_terms("epithets")
PROJECT = _compile_terms("projects")
ROLE = _compile_terms("roles")

# Each maps a term as it may be typed or transcribed to the term as it is written.
_PLACE_NAMES = [
    *(zone.rpartition("/")[2].replace("_", " ") for zone in available_timezones() if "/" in zone),
    *Locale("en").territories.values(),
    *_TERMS["places"],
]
PLACES = {place.lower().removeprefix("the "): place for place in _PLACE_NAMES}
ABBREVIATIONS = dict(entry.split(" = ") for entry in _TERMS["abbreviations"])
GERUNDS_BY_FAVOR_VERB = dict(entry.split(" = ") for entry in _TERMS["favor_verbs"])
ACTIVITIES = {activity.lower(): activity for activity in _TERMS["activities"]}
ACTIVITIES |= dict(synonym.split(" = ") for synonym in _TERMS["activity_synonyms"])
