"""Decides whether two names can belong to one person."""

import re
from collections.abc import Sequence
from enum import Enum, auto
from functools import lru_cache
from itertools import product
from typing import NamedTuple

from warmlist.contacts.name_vocabulary import (
    CJK_TITLES,
    FAMILY_NAME_PARTICLES,
    FORMAL_NAMES_BY_NICKNAME,
    GIVEN_NAMES,
    HONORIFICS,
    LABEL_WORDS,
    LEADING_FAMILY_NAMES,
    PHONE_TYPE_WORDS,
    POSTNOMINALS,
    ROLE_WORD_GROUPS,
    SUFFIXES,
    SURNAME_LIKE_LABEL_WORDS,
)
from warmlist.core.text import fold_text, split_folded_words

_REMARK_PATTERN = re.compile(r"\([^()]*\)|\"[^\"]*\"|“[^”]*”")
_APOSTROPHE_PATTERN = re.compile(r"['’]")
# Letters that folding leaves, because Unicode does not decompose them.
_PLAIN_LETTERS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"})
# The "e" that replaces an umlaut, as in "Juergen".
_UMLAUT_PATTERN = re.compile(r"(?<=[aou])e(?=.)")
# Han, kana and Hangul characters.
_CJK_PATTERN = re.compile(
    "[\u3005\u3040-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3\U00020000-\U000323af]+"
)


class NameRelation(Enum):
    ALIKE = auto()
    # One of the two is a placeholder, a single word or a label, which contradicts nothing.
    UNDECIDED = auto()
    OTHER_FAMILY_NAME = auto()
    OTHER_PERSON = auto()


class ParsedName(NamedTuple):
    # Folded, given name first, without honorifics, postnominals and the suffix.
    words: tuple[str, ...]
    suffix: str = ""
    is_label: bool = False
    # A Chinese, Japanese or Korean full name, which is one word however it is spaced.
    is_cjk: bool = False

    @property
    def is_full(self) -> bool:
        return self.is_cjk or (len(self.words) > 1 and not self.is_label)


def is_placeholder_name(name: str) -> bool:
    """Return True for the email or phone number that names a contact with no name."""
    return ("@" in name and " " not in name) or (name.startswith("+") and name[1:].isdigit())


@lru_cache(maxsize=4096)
def parse_name(name: str) -> ParsedName:
    if is_placeholder_name(name):
        return ParsedName(())
    plain_name = _APOSTROPHE_PATTERN.sub("", _REMARK_PATTERN.sub(" ", name))
    if _CJK_PATTERN.search(plain_name):
        romanized_name = _CJK_PATTERN.sub(" ", plain_name)
        romanized_word_count = len(_split_name(romanized_name))
        if romanized_word_count == 0:
            return _parse_cjk_name(plain_name)
        if romanized_word_count > 1:
            plain_name = romanized_name
    head, *tails = plain_name.split(",")
    if tails and _can_precede_qualifications(head):
        tails = [tail for tail in tails if not tail.isupper() or fold_text(tail) in SUFFIXES]
    head_words, tail_words = _split_name(head), _split_name(" ".join(tails))
    suffix = next((SUFFIXES[word] for word in head_words[1:] + tail_words if word in SUFFIXES), "")
    # What remains after a comma is the given name, as in "Lee, Ann".
    given_words = [word for word in tail_words if word not in SUFFIXES and word not in LABEL_WORDS]
    words = (*given_words, *head_words[:1], *(w for w in head_words[1:] if w not in SUFFIXES))
    if len(words) > 2 and words[-1] in PHONE_TYPE_WORDS:
        words = words[:-1]
    if not tails and _starts_with_family_name(head):
        words = (*words[1:], *words[:1])
    if len(words) == 1 and (honorifics := HONORIFICS.intersection(split_folded_words(head))):
        # Only the honorific tells "Mr Lee" from "Mrs Lee".
        return ParsedName((*sorted(honorifics), *words), suffix, is_label=True)
    return ParsedName(words, suffix, _is_label(words))


def is_full_name(name: str) -> bool:
    return parse_name(name).is_full


def build_name_key(name: str) -> str:
    """Return a key that is equal for spellings of one name, such as "Lee, Ann" and "Dr Ann Lee"."""
    parsed_name = parse_name(name)
    return " ".join([*sorted(parsed_name.words), parsed_name.suffix]).strip() or name


def compare_names(first_name: str, second_name: str) -> NameRelation:
    first, second = parse_name(first_name), parse_name(second_name)
    if not first.words or not second.words:
        return NameRelation.UNDECIDED
    if first.is_full and second.is_full:
        return _compare_full_names(first, second)
    shorter_words, longer_words = sorted((first.words, second.words), key=len)
    if all(_has_variant(word, longer_words) for word in shorter_words):
        return NameRelation.ALIKE
    if _have_other_roles(first.words, second.words):
        return NameRelation.OTHER_PERSON
    return NameRelation.UNDECIDED


def is_poorer_name(name: str, current_name: str) -> bool:
    """Return True if `name` has fewer written-out words, or has lost accents or letter case."""
    return _rank_name(name) < _rank_name(current_name)


def list_given_name_forms(word: str) -> frozenset[str]:
    """Return the folded given name `word`, and the formal names that it can be short for."""
    return FORMAL_NAMES_BY_NICKNAME.get(word, frozenset()) | {word}


def _parse_cjk_name(name: str) -> ParsedName:
    text = "".join(_CJK_PATTERN.findall(name))
    if len(text) == 1 or text in LABEL_WORDS or text.endswith(CJK_TITLES):
        return ParsedName((text,), is_label=True)
    # Sources put the family name first or last, and both orders have the same rotations.
    first_rotation = min(text[index:] + text[:index] for index in range(len(text)))
    return ParsedName((first_rotation,), is_cjk=True)


def _starts_with_family_name(name: str) -> bool:
    """Return True for "MOSS Dan", and False for "DAN MOSS", "TJ Moss" and "PROF Dan Moss"."""
    first_word, _, other_words = name.strip().partition(" ")
    is_upper_case_word = first_word.isupper() and first_word.isalpha() and len(first_word) > 2
    return is_upper_case_word and other_words.istitle() and bool(_split_name(first_word))


def _can_precede_qualifications(head: str) -> bool:
    """Return True for the "Ann Lee" of "Ann Lee, SHRM-CP", and False for a family name alone."""
    words = split_folded_words(head)
    return len(words) > 1 and words[0] not in FAMILY_NAME_PARTICLES and not head.isupper()


def _split_name(text: str) -> list[str]:
    words = split_folded_words(text)
    if not text.isascii():
        words = [word.translate(_PLAIN_LETTERS) for word in words if word[0].isalnum()]
    return [word for word in words if word not in HONORIFICS and word not in POSTNOMINALS]


def _is_label(words: Sequence[str]) -> bool:
    has_leading_label = len(words) > 1 and words[0] in SURNAME_LIKE_LABEL_WORDS
    return has_leading_label or not LABEL_WORDS.isdisjoint(words)


def _have_other_roles(first_words: Sequence[str], second_words: Sequence[str]) -> bool:
    """Return True for "Mom" and "Dad", and for "Mr Lee" and "Mrs Lee"."""
    first_roles, second_roles = (
        {group for group in ROLE_WORD_GROUPS if not group.isdisjoint(words)}
        for words in (first_words, second_words)
    )
    return bool(first_roles and second_roles) and first_roles.isdisjoint(second_roles)


def _compare_full_names(first: ParsedName, second: ParsedName) -> NameRelation:
    if first.suffix != second.suffix:
        return NameRelation.OTHER_PERSON
    if sorted(first.words) == sorted(second.words) or _is_respelled(first.words, second.words):
        return NameRelation.ALIKE
    if first.is_cjk or second.is_cjk:
        return NameRelation.OTHER_PERSON
    first_given, *first_middle, first_family = first.words
    second_given, *second_middle, second_family = second.words
    if not _is_variant(first_given, second_given):
        is_reversed = first_family == second_given and _is_variant(first_given, second_family)
        is_reversed |= second_family == first_given and _is_variant(second_given, first_family)
        return NameRelation.ALIKE if is_reversed else NameRelation.OTHER_PERSON
    if first_family == second_family and first_middle and second_middle:
        shorter_middle, longer_middle = sorted((first_middle, second_middle), key=len)
        has_same_middle = all(_has_variant(word, longer_middle) for word in shorter_middle)
        return NameRelation.ALIKE if has_same_middle else NameRelation.OTHER_PERSON
    if _are_family_names_alike(first.words[1:], second.words[1:]):
        return NameRelation.ALIKE
    if _are_family_name_first(first.words, second.words):
        return NameRelation.OTHER_PERSON
    return NameRelation.OTHER_FAMILY_NAME


def _is_respelled(first: Sequence[str], second: Sequence[str]) -> bool:
    """Accept "Maryann" for "Mary-Ann", "Juergen" for "Jürgen", and "J. Robert" for "Robert"."""
    shorter_words, longer_words = sorted((first, second), key=len)
    if len(longer_words[0]) == 1 and longer_words[1:] == shorter_words:
        return True
    first_text, second_text = (
        "".join(_UMLAUT_PATTERN.sub("", word) for word in words) for words in (first, second)
    )
    return first_text == second_text


def _are_family_name_first(first: Sequence[str], second: Sequence[str]) -> bool:
    """Return True if the shared first word is the family name, so that the rest are given names.

    That holds for "Wang Wei" and "Wang Fang", "Moss John" and "Moss Mary", or "Kim Min-jun" and
    "Kim Seo-yeon".
    """
    has_given_names_last = first[-1] in GIVEN_NAMES and second[-1] in GIVEN_NAMES
    has_two_other_words = all(
        len(set(words[1:]) - set(other_words) - FAMILY_NAME_PARTICLES) > 1
        for words, other_words in ((first, second), (second, first))
    )
    return (
        first[0] in LEADING_FAMILY_NAMES
        or (has_given_names_last and first[0] not in GIVEN_NAMES)
        or has_two_other_words
    )


def _are_family_names_alike(first: Sequence[str], second: Sequence[str]) -> bool:
    """Accept an initial, a part of a double name, and other spacing, as in "De Luca"."""
    return (
        first[-1] in second
        or second[-1] in first
        or _is_initial(first[-1], second[-1])
        or _is_respelled(first, second)
    )


def _has_variant(word: str, other_words: Sequence[str]) -> bool:
    return any(_is_variant(word, other_word) for other_word in other_words)


def _is_variant(first_word: str, second_word: str) -> bool:
    forms = product(list_given_name_forms(first_word), list_given_name_forms(second_word))
    return any(first == second or _is_initial(first, second) for first, second in forms)


def _is_initial(first_word: str, second_word: str) -> bool:
    shorter_word, longer_word = sorted((first_word, second_word), key=len)
    is_letter = len(shorter_word) == 1 and shorter_word.islower()
    return is_letter and longer_word.startswith(shorter_word)


def _rank_name(name: str) -> tuple[bool, int, bool, bool]:
    parsed_name = parse_name(name)
    return (
        parsed_name.is_full,
        sum(len(word) > 1 for word in parsed_name.words),
        any(character.isalpha() and not character.isascii() for character in name),
        not (name.isupper() or name.islower()),
    )
