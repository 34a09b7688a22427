"""Infers a writing style from `voice_sample`."""

import re
from dataclasses import dataclass
from functools import lru_cache

from warmlist.drafts.assistant.salutations import Greeting, SignOff, split_greeting, split_sign_off

MAX_BRIEF_WORD_COUNT = 20
MAX_BRIEF_SENTENCE_WORD_COUNT = 8

_FORMAL_MARKER = re.compile(
    r"\b(dear|sincerely|faithfully|respectfully|cordially|(?:kind|kindest|best|warm) regards"
    r"|i trust|finds you well|i am writing|convenien\w+|please (?:do not|find|advise)|further to"
    r"|pleasure|pleased|grateful|delighted|regarding|would welcome|should you|look forward"
    r"|mrs?|ms|(?<!not )(?<!too )(?<!never )formal)\b",
    re.I,
)
_CASUAL_MARKER = re.compile(
    r"\b(he+y+a?|hiya|yo|howdy|cheers|gonna|wanna|gotta|lol|haha\w*|btw|tbh|lmk|thx|ya|u|ur|mate"
    r"|dude|awesome|super|stoked|cool|grab|no worries|ages|omg|xo+|casual|informal|chatty)\b|!!",
    re.I,
)
_CONTRACTION = re.compile(
    r"\w(?:n't|'(?:m|re|ve|ll|d))\b|\b(?:it|that|how|what|let|there|here)'s\b|\b(?:im|dont|ive)\b",
    re.I,
)
_UNCONTRACTED_FORM = re.compile(
    r"\b(?:i am|i will|i would|i have (?:been|not|\w+ed)|(?:you|we) are|it is|it has|cannot"
    r"|(?:do|did|does|have|is|will) not)\b",
    re.I,
)
_EMOJI = re.compile(r"[\U0001f300-\U0001faff\u2600-\u27bf]|(?<!\S)[:;]-?[)D]")
_SUBJECT_LINE_OR_QUOTES = re.compile(r"^subject:.*\n+|^[\"\u201c]|[\"\u201d]$", re.I)


@dataclass(frozen=True)
class Style:
    greeting: Greeting
    sign_off: SignOff
    is_formal: bool
    is_brief: bool
    uses_contractions: bool
    max_exclamation_count: int
    emoji: tuple[str, ...]
    is_lowercase: bool

    def apply_case(self, text: str) -> str:
        return text.lower() if self.is_lowercase else text


@lru_cache(maxsize=256)
def infer_style(voice_sample: str) -> Style:
    """An empty `voice_sample` gives an informal style of regular length."""
    lines = (line.strip() for line in voice_sample.replace("\u2019", "'").strip().splitlines())
    sample = _SUBJECT_LINE_OR_QUOTES.sub("", "\n".join(lines))
    sample = sample.title() if sample.isupper() else sample
    greeting, remainder = split_greeting(sample)
    body, sign_off = split_sign_off(remainder)
    is_formal = _is_formal(sample)
    # A sample with no sign-off gets no default closing, unless it is formal.
    default_closing = "Kind regards," if is_formal else None if sample else "Best,"
    return Style(
        greeting=greeting or Greeting("Dear" if is_formal else "Hi", ","),
        sign_off=sign_off or SignOff(default_closing, None),
        is_formal=is_formal,
        is_brief=bool(sample) and not is_formal and _is_brief(body),
        uses_contractions=not is_formal or bool(_CONTRACTION.search(sample)),
        max_exclamation_count=min(len(re.findall("!+", sample)), 2) if sample else 1,
        emoji=tuple(dict.fromkeys(_EMOJI.findall(sample))),
        is_lowercase=_is_lowercase(sample),
    )


def _is_brief(body: str) -> bool:
    word_counts = [len(sentence.split()) for sentence in re.split(r"[.!?\n]", body)]
    is_short = sum(word_counts) <= MAX_BRIEF_WORD_COUNT
    return is_short and max(word_counts) <= MAX_BRIEF_SENTENCE_WORD_COUNT


def _is_formal(sample: str) -> bool:
    formal_count = len(_FORMAL_MARKER.findall(sample))
    casual_count = len(_CASUAL_MARKER.findall(sample))
    formal_count += bool(_UNCONTRACTED_FORM.search(sample)) and not _CONTRACTION.search(sample)
    casual_count += bool(_EMOJI.search(sample)) + _is_lowercase(sample) + (sample.count("!") > 1)
    return formal_count - casual_count >= 2


def _is_lowercase(sample: str) -> bool:
    initials = re.findall(r"(?:^|[.!?\n]\s*)([^\W\d_])", sample)
    return bool(initials) and all(initial.islower() for initial in initials)
