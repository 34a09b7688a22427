"""Helpers that turn word lists into regular expressions."""

import re
from collections.abc import Iterable


def join_alternatives(phrases: Iterable[str]) -> str:
    """Return a group that matches any of `phrases`, trying the longest first."""
    return "(?:" + "|".join(sorted(phrases, key=lambda phrase: (-len(phrase), phrase))) + ")"


def join_forms(*forms: str) -> str:
    """Return a group that matches any of `forms`, trying them in the given order."""
    return "(?:" + "|".join(forms) + ")"


def split_phrases(comma_separated_phrases: str) -> list[str]:
    return [" ".join(phrase.split()) for phrase in comma_separated_phrases.split(",")]


def build_alternation(comma_separated_phrases: str) -> str:
    """Return a group that matches any listed phrase. A phrase may itself be a pattern."""
    return join_alternatives(split_phrases(comma_separated_phrases))


def compile_pattern(*forms: str) -> re.Pattern[str]:
    """Compile a pattern that matches any of `forms`, in upper or lower case."""
    # ASCII keeps case-insensitive matches and digits to the spellings that the tables hold.
    return re.compile(join_forms(*forms), re.IGNORECASE | re.ASCII)


def compile_phrase(*forms: str) -> re.Pattern[str]:
    """Compile `forms` so that a match starts and ends at word boundaries."""
    return compile_pattern(rf"(?<![\w'-]){join_forms(*forms)}(?![\w-])")
