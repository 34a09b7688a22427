"""Word lists. A word from a note reaches a draft only if one of the allowlists contains it."""

import re
import tomllib
from importlib.resources import files
from typing import Any


def load_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((files(__package__) / "data" / file_name).read_text(encoding="utf-8"))


def _load_term_lists(file_name: str) -> dict[str, list[str]]:
    return {
        name: [term.strip() for term in re.split(r"[,\n]", terms) if term.strip()]
        for name, terms in load_data_file(file_name).items()
    }


def _index_by_lowercase(terms: list[str]) -> dict[str, str]:
    """Map each term as it may be typed or transcribed to the term as it is written."""
    return {term.lower().removeprefix("the "): term for term in terms}


def _compile_terms(terms: list[str]) -> re.Pattern[str]:
    alternatives = "|".join(re.escape(term).replace(r"\*", r"\w*") for term in terms)
    return re.compile(rf"\b(?:{alternatives})\b")


_WORK = _load_term_lists("work_terms.toml")
DELIVERABLES = frozenset(_WORK["deliverables"])
PROJECTS = frozenset(_WORK["projects"])
EVENTS = frozenset(_WORK["events"])
MEETINGS = frozenset(_WORK["meetings"])
MASS_NOUNS = frozenset(_WORK["mass_nouns"])
WORK_SUBJECTS = DELIVERABLES | PROJECTS | EVENTS | MASS_NOUNS | frozenset(_WORK["subjects"])
FOLLOW_UP_SUBJECTS = WORK_SUBJECTS | MEETINGS | frozenset(_WORK["follow_up_subjects"])
VENTURES = frozenset(_WORK["ventures"])
PROFESSIONS = frozenset(_WORK["professions"])
BORROWED_OBJECTS = frozenset(_WORK["lendables"])
OCCASIONS = frozenset(_WORK["occasions"])
MODIFIERS = (FOLLOW_UP_SUBJECTS | VENTURES | PROFESSIONS | BORROWED_OBJECTS | OCCASIONS).union(
    _WORK["modifiers"]
)
ACRONYMS = _index_by_lowercase(_WORK["acronyms"])

_PERSONAL = _load_term_lists("personal_terms.toml")
ACTIVITIES = _index_by_lowercase(_PERSONAL["activities"])
INSTRUMENTS = _index_by_lowercase(_PERSONAL["instruments"])
TASTES = _index_by_lowercase(_PERSONAL["tastes"])
SPECTATOR_SPORTS = _index_by_lowercase(_PERSONAL["spectator_sports"])
TEAMS = _index_by_lowercase(_PERSONAL["teams"])
LANGUAGES = _index_by_lowercase(_PERSONAL["languages"])
PLACES = _index_by_lowercase(_PERSONAL["places"])
RACES = _index_by_lowercase(_PERSONAL["races"])
ACTIVITY_BY_SYNONYM = dict(term.split(" = ") for term in _PERSONAL["activity_synonyms"])

_PRIVATE = _load_term_lists("private_terms.toml")
SECRECY = _compile_terms(_PRIVATE["secrecy"])
ADVERSE_EVENT = _compile_terms(_PRIVATE["adverse_events"])
SENSITIVE = _compile_terms(_PRIVATE["adverse_events"] + _PRIVATE["sensitive"])
REVERSAL = _compile_terms(_PRIVATE["reversal"])
THIRD_PARTY = _compile_terms(_PRIVATE["third_party"])
