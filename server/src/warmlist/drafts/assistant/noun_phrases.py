"""Parses a noun phrase from a note and converts it to the second person."""

import re
from collections.abc import Set
from dataclasses import dataclass, replace

from warmlist.drafts.assistant import vocabulary

MAX_WORD_COUNT = 5

_DETERMINERS = {
    **{word: word for word in ("a", "an", "the", "some", "my", "our")},
    **dict.fromkeys(("her", "his", "their"), "your"),
    **dict.fromkeys(("that", "those", "this"), "the"),
}
_FUNCTION_WORD = re.compile(
    r"an?|the|her|his|their|my|our|him|them|s?he|they|i|we|it|to|from|with|without|by|at|in|of|if"
    r"|or|but|not?|is|are|was|were|has|have|had|will|when|that|how|why|what|whether|before|after"
    r"|\w+'\w+"
)
_QUANTITY = re.compile(r"^(?:two|three|four|five|[2-9]|a few|a couple of) ", re.I)
_ARTICLE_FREE_NOUNS = ("feedback", "comments")
# These nouns require a complement: "a copy of", "the name of".
_RELATIONAL_NOUNS = ("copy", "name")
_COMPLEMENT = re.compile(r" (for|on|about|of|(?<=link )to) ", re.I)
_NAME = re.compile(r"[A-Z][a-zA-Z]+|20\d\d")


@dataclass(frozen=True)
class NounPhrase:
    determiner: str
    words: str
    is_plural: bool
    is_shortened: bool
    complement: str = ""

    @property
    def is_users_own(self) -> bool:
        return self.determiner in ("my", "our")

    @property
    def text(self) -> str:
        return " ".join(part for part in (self.determiner, self.words, self.complement) if part)

    @property
    def subject_text(self) -> str:
        """The phrase as a subject of conversation: "pricing", but "the quote" for "a quote"."""
        return self.definite_text if self.determiner else self.text

    @property
    def definite_text(self) -> str:
        is_definite = self.determiner not in ("", "a", "an") or self.words in _ARTICLE_FREE_NOUNS
        return self.text if is_definite else replace(self, determiner="the").text


def parse_noun_phrase(
    text: str, heads: Set[str], *, keeps_names: bool = False
) -> NounPhrase | None:
    """Return the phrase in the second person, or None unless its head noun is in `heads`.

    Modifiers that no allowlist contains are dropped, with everything before them.
    """
    main_text, *complement_parts = _COMPLEMENT.split(text, maxsplit=1)
    phrase = _parse_coordination(main_text, heads, keeps_names)
    if phrase is None or not complement_parts:
        return phrase
    preposition, complement_text = complement_parts
    complement = parse_noun_phrase(complement_text, vocabulary.MODIFIERS)
    # "On remote onboarding" must not become "on the onboarding".
    if complement and (not complement.is_shortened or _has_determiner(complement_text)):
        return replace(phrase, complement=f"{preposition.lower()} {complement.text}")
    # "The deck for Sam" and "the deck for her manager" may not be meant for the contact.
    is_for_third_party = preposition == "for" and (
        complement_text[0].isupper() or vocabulary.THIRD_PARTY.search(complement_text)
    )
    if is_for_third_party or phrase.words in _RELATIONAL_NOUNS:
        return None
    return replace(phrase, is_shortened=True)


def _has_determiner(text: str) -> bool:
    return text.partition(" ")[0].lower() in _DETERMINERS


def _parse_coordination(text: str, heads: Set[str], keeps_names: bool) -> NounPhrase | None:
    first_text, _, second_text = text.partition(" and ")
    first = _parse_simple_phrase(first_text, heads, keeps_names)
    if first is None or not second_text:
        return first
    second = _parse_simple_phrase(second_text, heads, keeps_names)
    if second is None:
        return None
    second_words = second.text if second.determiner in ("a", "an") else second.words
    return replace(first, words=f"{first.words} and {second_words}", is_plural=True)


def _parse_simple_phrase(text: str, heads: Set[str], keeps_names: bool) -> NounPhrase | None:
    words = _QUANTITY.sub("the ", text).split()
    determiner = _DETERMINERS.get(words[0].lower(), "") if words else ""
    words = words[1:] if determiner else words
    head = _find_singular(words[-1], heads) if 0 < len(words) <= MAX_WORD_COUNT else None
    if head is None:
        return None
    kept_words: list[str] = []
    for word in reversed(words):
        if (
            not kept_words
            or _find_singular(word, vocabulary.MODIFIERS)
            or word.lower() in vocabulary.ACRONYMS
        ):
            kept_words.insert(0, vocabulary.ACRONYMS.get(word.lower(), word.lower()))
        elif keeps_names and determiner and _NAME.fullmatch(word):
            kept_words.insert(0, word)
        else:
            break
    dropped_words = words[: len(words) - len(kept_words)]
    # An "-ing" word is a verb, unless it follows "the" or "a": "the dosing cards".
    has_article = determiner in ("the", "a", "an")
    is_verb = any(word.endswith("ing") for word in dropped_words[has_article:])
    if is_verb or any(_FUNCTION_WORD.fullmatch(word.lower()) for word in dropped_words):
        return None
    is_plural = head != words[-1].lower()
    needs_article = not (is_plural or head in vocabulary.MASS_NOUNS)
    if dropped_words and determiner in ("a", "an"):
        determiner = _get_indefinite_article(kept_words[0]) if needs_article else ""
    elif not determiner and (needs_article or dropped_words):
        determiner = "the"
    return NounPhrase(determiner, " ".join(kept_words), is_plural, bool(dropped_words))


def make_indefinite(phrase: NounPhrase) -> NounPhrase:
    """Turn "the demo", parsed from "book demo", into "a demo"."""
    if phrase.determiner != "the" or phrase.is_plural:
        return phrase
    return replace(phrase, determiner=_get_indefinite_article(phrase.words))


def _get_indefinite_article(words: str) -> str:
    starts_with_vowel_sound = re.match(r"[aei]|o(?!ne)|u[np]|[AEFHILMNORSX][A-Z]", words)
    return "an" if starts_with_vowel_sound else "a"


def _find_singular(word: str, nouns: Set[str]) -> str | None:
    lowercase = word.lower()
    forms = (
        lowercase,
        lowercase.removesuffix("s"),
        lowercase.removesuffix("es"),
        re.sub("ies$", "y", lowercase),
    )
    return next((form for form in forms if form in nouns), None)
