"""Decides whether two names that share a phone number can belong to one person."""

from collections.abc import Sequence

_HONORIFICS = frozenset({"mr", "mrs", "ms", "miss", "mx", "dr", "prof", "phd", "mba", "md", "cpa"})
# Short forms that are not a prefix of the full name.
_FULL_NAME_BY_NICKNAME = {
    "andy": "andrew",
    "becky": "rebecca",
    "beth": "elizabeth",
    "bill": "william",
    "bob": "robert",
    "charlie": "charles",
    "dave": "david",
    "jim": "james",
    "joe": "joseph",
    "kate": "katherine",
    "liz": "elizabeth",
    "maggie": "margaret",
    "mike": "michael",
    "nick": "nicholas",
    "rick": "richard",
    "steve": "stephen",
    "sue": "susan",
    "tom": "thomas",
    "tony": "anthony",
}


def is_placeholder_name(name: str) -> bool:
    """Return True for the email or phone number that names a contact with no name."""
    return ("@" in name and " " not in name) or (name.startswith("+") and name[1:].isdigit())


def are_names_compatible(first_folded_name: str, second_folded_name: str) -> bool:
    """Return True when every word of the shorter name has its own counterpart in the longer."""
    shorter_words, longer_words = sorted(
        (_split_name(first_folded_name), _split_name(second_folded_name)), key=len
    )
    if not any(_is_same_word(word, longer_words) for word in shorter_words):
        return False
    remaining_words = [word for word in longer_words if word not in shorter_words]
    for word in (word for word in shorter_words if word not in longer_words):
        counterpart = next((other for other in remaining_words if _is_variant(word, other)), None)
        if counterpart is None:
            return False
        remaining_words.remove(counterpart)
    return True


def _split_name(folded_name: str) -> list[str]:
    return [word for word in folded_name.split() if word not in _HONORIFICS]


def _is_same_word(word: str, other_words: Sequence[str]) -> bool:
    return len(word) > 1 and word in other_words


def _is_variant(first_word: str, second_word: str) -> bool:
    shorter_word, longer_word = sorted((first_word, second_word), key=len)
    if _FULL_NAME_BY_NICKNAME.get(shorter_word) == longer_word:
        return True
    # One more letter usually makes another name, as in Paul and Paula.
    is_abbreviation = len(shorter_word) == 1 or len(longer_word) - len(shorter_word) > 1
    return is_abbreviation and longer_word.isalpha() and longer_word.startswith(shorter_word)
