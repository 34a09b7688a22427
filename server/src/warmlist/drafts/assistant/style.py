"""Infers a writing style from `voice_sample`."""

import re
from dataclasses import dataclass
from functools import lru_cache

MAX_BRIEF_WORD_COUNT = 20
MAX_BRIEF_SENTENCE_WORD_COUNT = 8
DASHES = ("-", "\u2013", "\u2014")

_GREETING = re.compile(
    r"(?P<word>(?:good )?(?:morning|afternoon|evening)|good day|he+y+a?|hi+(?:ya)?|hello|dear|yo"
    r"|howdy|greetings|g'day|hola|ciao|aloha|ahoy|kia ora|namaste|salaam|shalom|bonjour|hallo)\b"
    r"(?:,? ?[^\s,!:\u2013\u2014-]*(?: [^\s,!:\u2013\u2014-]+){0,2}?"
    r"(?P<punctuation>[,!:]| ?[\u2013\u2014]| -|\.(?=\n)))?",
    re.I,
)
_NAME_ALONE = re.compile(r"(?P<word>)[A-Z][a-z]+(?P<punctuation>[,:](?=\n)| ?[\u2013\u2014]| -)")
_CLOSING = (
    r"(?:with )?(?:(?:best|kind|kindest|warm|warmest) )?(?:regards|wishes)|all (?:the|my) best"
    r"|(?:very )?best|(?:yours )?(?:sincerely|faithfully|truly)|(?:sincerely |respectfully )?yours"
    r"|respectfully|cordially|warmly|cheers|(?:many )?thanks(?: again| so much)?|thank you|thx"
    r"|(?:talk|speak|chat|see you) soon|take care|later|ciao|xo(?:xo)?|(?:much |lots of )?love|br"
)
_LETTER_CLOSING = re.compile("regards|wishes|best|sincerely|yours|warmly", re.I)
_KNOWN_CLOSING = rf"(?:^|[^\w\s,] +)(?P<closing>(?i:{_CLOSING})[.!,]*)"
_CAPITALIZED = r"[A-ZÀ-Þ][\w'-]*\.?"
_SIGNATURE = (
    rf"(?P<signature>(?:[-\u2013\u2014~] ?)?(?:{_CAPITALIZED}(?: {_CAPITALIZED}){{0,2}}|[a-z]+)"
    r"(?: x+)?)"
)
_END_OF_LINE = r"[^\w\n?]*$"
_SIGN_OFF_PATTERNS = [
    re.compile(pattern, re.M)
    for pattern in (
        # A known closing, followed by a name on the same line or the next.
        rf"{_KNOWN_CLOSING}(?:[^\w\n]*\n+| (?![a-z])|(?<=,) ){_SIGNATURE}{_END_OF_LINE}",
        # The user's own closing, on a line of its own.
        rf"^(?P<closing>[^\W\d_]+(?: [^\W\d_]+){{0,3}},)\n+{_SIGNATURE}{_END_OF_LINE}",
        # A known closing with no name, or with a placeholder for one.
        rf"{_KNOWN_CLOSING}(?:\s*\[.*\])?(?P<signature>)\W*\Z",
        # A name alone.
        rf"(?:\n|[.!?] (?=[-\u2013\u2014~]))(?P<closing>)(?![a-z]){_SIGNATURE}\Z",
    )
]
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
    greeting: str
    punctuation: str
    closing: str
    signature: str
    """Empty if the sample has none, or if it may name the recipient, as in "Thanks Tom!"."""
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
    is_formal = _is_formal(sample)
    greeting = _GREETING.match(sample) or _NAME_ALONE.match(sample)
    body = sample[greeting.end() :].strip() if greeting else sample
    sign_off = next(filter(None, (pattern.search(body) for pattern in _SIGN_OFF_PATTERNS)), None)
    body = body[: sign_off.start("closing")] if sign_off else body
    # A sample with no sign-off gets no default closing, unless it is formal.
    default_closing = "Kind regards," if is_formal else "" if sample else "Best,"
    return Style(
        greeting=greeting["word"] if greeting else "Dear" if is_formal else "Hi",
        punctuation=(greeting and greeting["punctuation"]) or ",",
        closing=_read_closing(sign_off) if sign_off else default_closing,
        signature=_read_signature(sign_off) if sign_off else "",
        is_formal=is_formal,
        is_brief=bool(sample) and not is_formal and _is_brief(body),
        uses_contractions=not is_formal or bool(_CONTRACTION.search(sample)),
        max_exclamation_count=min(len(re.findall("!+", sample)), 2) if sample else 1,
        emoji=tuple(dict.fromkeys(_EMOJI.findall(sample))),
        is_lowercase=_is_lowercase(sample),
    )


def _read_closing(sign_off: re.Match[str]) -> str:
    mark = "!" if "!" in sign_off[0] and "\n" not in sign_off[0].strip() else ","
    return re.sub(r"(?<=\w)$|,$", mark, sign_off["closing"], count=1)


def _read_signature(sign_off: re.Match[str]) -> str:
    closing, signature = sign_off["closing"], sign_off["signature"].removesuffix(".")
    is_own_line = "\n" in sign_off.string[sign_off.end("closing") : sign_off.start("signature")]
    is_sender = is_own_line or signature.startswith(DASHES) or _LETTER_CLOSING.search(closing)
    return signature if is_sender or (not closing and " " not in signature) else ""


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
