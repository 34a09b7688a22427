"""Loads the word lists and the phrase sets."""

import re
import tomllib
from importlib.resources import files
from itertools import groupby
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


def _compile_terms(*list_names: str, extra: str = "(?!)") -> re.Pattern[str]:
    """Match any term of the lists, or the pattern `extra`. A branch for each initial is faster."""
    terms = sorted((term for name in list_names for term in _TERMS[name]), reverse=True)
    pattern = "|".join(
        f"{initial}(?:{'|'.join(re.escape(term[1:]) for term in group)})"
        for initial, group in groupby(terms, key=lambda term: term[0])
    )
    pattern = pattern.replace(r"\*", r"\w*").replace("'", "['\u2019]?")
    return re.compile(rf"(?<![\w-])(?=\w)(?:{pattern}|{extra})(?![\w-])", re.I)


DELIVERABLE = _compile_terms("deliverables", "acronyms")
WORK_SUBJECT = _compile_terms("projects", "meetings", extra=DELIVERABLE.pattern)
_TRADE_TERM = rf"{_compile_terms('trade_terms').pattern}(?! (?:\w+ )?{WORK_SUBJECT.pattern})"
JUDGEMENT = _compile_terms("judgement", "epithets", extra=_TRADE_TERM)
HARDSHIP = _compile_terms("hardship", extra="dying(?! to | for )|sick(?! of )")
SENSITIVE = _compile_terms("sensitive", extra=f"{HARDSHIP.pattern}|{_TRADE_TERM}")
SECRECY = _compile_terms("secrecy")
PRIVATE = _compile_terms("judgement", "epithets", "secrecy", extra=SENSITIVE.pattern)
JUDGEMENT_MODIFIER = _compile_terms("judgement_modifiers")
NEUTRAL_MODIFIER = _compile_terms("neutral_modifiers")
EPITHET = _compile_terms("epithets")
CANCELLATION = _compile_terms("cancellation")
REVERSAL = _compile_terms("reversal", "cancellation")
RELATIVE = _compile_terms("relatives")
THIRD_PARTY = _compile_terms("relatives", "associates", extra=r"(?:with|met) (?-i:[A-Z])\w*")
AGENT = _compile_terms("agents")
PERSON = _compile_terms("agents", "relatives", "associates")
GESTURE = _compile_terms("gestures")
INTERNAL_VERB = _compile_terms("internal_verbs")
INTERNAL_WORK = _compile_terms("internal_work")
SERVICE_VERB = _compile_terms("service_verbs")
ACRONYM = re.compile(rf"{_compile_terms('acronyms').pattern}(?! the )", re.I)
MEETING = _compile_terms("meetings")
PROJECT = _compile_terms("projects")
ROLE = _compile_terms("roles")

# Each maps a term as it may be typed or transcribed to the term as it is written.
_CITIES = [zone.split("/")[-1].replace("_", " ") for zone in available_timezones() if "/" in zone]
_PLACE_NAMES = [*_CITIES, *Locale("en").territories.values()]
PLACES = {place.lower(): place for place in _PLACE_NAMES}
ABBREVIATIONS = dict(entry.split(" = ") for entry in _TERMS["abbreviations"])
ACTIVITIES = {e.split(" = ")[0].lower(): e.split(" = ")[-1] for e in _TERMS["activities"]}
