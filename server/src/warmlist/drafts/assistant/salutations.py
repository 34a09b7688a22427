"""Finds the greeting and the sign-off in a voice sample."""

import re
from dataclasses import dataclass

DASHES = ("-", "\u2013", "\u2014")

_GREETING = re.compile(
    r"(?P<word>(?:good )?(?:morning|afternoon|evening)|good day|he+y+a?|hi+(?:ya)?|hello|dear|yo"
    r"|howdy|greetings|g'day|hola|ciao|aloha|ahoy|kia ora|namaste|salaam|shalom|bonjour|hallo)\b"
    r"(?:,? ?[^\s,!:\u2013\u2014-]*(?: [^\s,!:\u2013\u2014-]+){0,2}?"
    r"(?P<punctuation>[,!:]| ?[\u2013\u2014]| -|\.(?=\n)))?",
    re.I,
)
_BARE_NAME_GREETING = re.compile(
    r"[A-Z][a-z]+(?P<punctuation>[,:](?=\n)| ?[\u2013\u2014]| -(?=\s))"
)
_CLOSING = (
    r"(?:with )?(?:(?:best|kind|kindest|warm|warmest) )?(?:regards|wishes)|all (?:the|my) best"
    r"|(?:very )?best|(?:yours )?(?:sincerely|faithfully|truly)|(?:sincerely |respectfully )?yours"
    r"|respectfully|cordially|warmly|cheers|(?:many )?thanks(?: again| so much)?|thank you|thx"
    r"|(?:talk|speak|chat|see you) soon|take care|later|ciao|peace|xo"
    r"(?:xo)?|(?:much |lots of )?love|br"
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


@dataclass(frozen=True)
class Greeting:
    word: str
    """Empty when the user opens with the recipient's name alone."""
    punctuation: str


@dataclass(frozen=True)
class SignOff:
    closing: str | None
    signature: str | None
    may_name_recipient: bool = False
    """`signature` may be the name of the sample's recipient, as in "Thanks Tom!"."""


def split_greeting(sample: str) -> tuple[Greeting | None, str]:
    """Return the greeting that opens `sample` and the text after it."""
    if match := _GREETING.match(sample):
        return Greeting(match["word"], match["punctuation"] or ","), sample[match.end() :].strip()
    if match := _BARE_NAME_GREETING.match(sample):
        return Greeting("", match["punctuation"]), sample[match.end() :].strip()
    return None, sample


def split_sign_off(sample: str) -> tuple[str, SignOff | None]:
    """Return the text before the sign-off of `sample`, and that sign-off."""
    match = next(filter(None, (pattern.search(sample) for pattern in _SIGN_OFF_PATTERNS)), None)
    if match is None:
        return sample, None
    closing = match["closing"]
    if closing and closing[-1].isalpha():
        closing += ","
    if "!" in match[0] and "\n" not in match[0].strip() and closing.endswith(","):
        closing = closing.removesuffix(",") + "!"
    signature = match["signature"].removesuffix(".")
    is_own_line = "\n" in sample[match.end("closing") : match.start("signature")]
    is_certain = is_own_line or signature.startswith(DASHES) or _LETTER_CLOSING.search(closing)
    is_certain = is_certain or (not closing and " " not in signature)
    sign_off = SignOff(closing or None, signature or None, may_name_recipient=not is_certain)
    return sample[: match.start("closing")], sign_off
