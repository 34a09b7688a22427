"""Removes the slogans that people put before or after their title or company."""

import re

# Arrows, shapes, dingbats and emoji. A registered sign belongs to its word and is not among them.
_SYMBOLS = "\u2190-\u21ff\u2300-\u23ff\u2500-\u27bf\u2b00-\u2bff\U0001f000-\U0001faff"
_PUNCTUATION = r"(?:[,:;!.]\s|\s[-/~\u2013\u2014]\s)\s*"

# These begin a slogan wherever they stand.
_OPENING = (
    r"(?:helping|empowering|passionate about|dedicated to|committed to|on a mission"
    r"|(?:i|we) (?:help|make|build|turn|teach|love)|we(?:['\u2019]re| are)|now hiring"
    r"|i(?:['\u2019]m| am) hiring|let['\u2019]s|ask me|dm me|based in|available for"
    r"|(?:she|he|they)/(?:her|him|them))\b"
)
# These also begin titles and names ("Building Surveyor"), so they count only after punctuation.
_CONTINUATION = (
    r"(?:(?:building|making|turning|driving|transforming|serving|creating|delivering|bringing"
    r"|guiding|enabling|inspiring|connecting|growing|speciali[sz]ing|your|where|proud)\s+\S+\s+\S"
    r"|(?:we|hiring|open to|award.winning|formerly|previously)\b|top \d|#\w)"
)
_SEPARATOR = re.compile(
    rf"[|•·{_SYMBOLS}]|\s//\s|\s(?={_OPENING}|#[a-z]|ex-\w)|{_PUNCTUATION}(?={_CONTINUATION})",
    re.I,
)
_SLOGAN = re.compile(rf"\W*{_OPENING}", re.I)
# A past job or a personal label is the title only if no other part is: "Ex-Google | Designer".
_SECONDARY_LABEL = re.compile(
    r"(?:ex|former|formerly|previously)\b.*|(?:\w+ )?(?:speaker|author|mentor|podcaster|veteran"
    r"|dad|father|mom|mum|mother|husband|wife|runner|enthusiast)",
    re.I,
)


def split_at_slogans(text: str) -> list[str]:
    return [part.strip() for part in _SEPARATOR.split(text) if any(map(str.isalnum, part))]


def remove_slogans(text: str) -> str:
    """Return the part of `text` that names the job, or "" if every part is a slogan."""
    parts = [part for part in split_at_slogans(text) if not _SLOGAN.match(part)]
    primary_parts = [part for part in parts if not _SECONDARY_LABEL.fullmatch(part)]
    return next(iter(primary_parts or parts), "")
