"""Fills a template's fields. The app repeats this, on `test/fixtures/rule-cases/templates.json`."""

import re
from collections.abc import Mapping

# A field's value by its name. A missing field is absent or `None`.
FieldValues = Mapping[str, str | None]

# "{company}", or "{company|your team}" with the text for a contact who has no company.
_FIELD = re.compile(
    r"\{(?P<name>first name|full name|company|title|city)(?:\|(?P<fallback>[^{}\n]{0,60}))?\}",
    re.I | re.A,
)
_SENTENCE_BREAK = re.compile(r"(?<=[.!?]) (?![^{}]{0,60}\})")

# A missing field is marked "\0name\0" while its sentence is rewritten. No stored text holds NUL.
_NAME = "\0(?:first|full) name\0"
_REWRITES = [
    (re.compile(pattern, re.I | re.A), replacement)
    for pattern, replacement in (
        # "Dear {first name}," gives "Hello,".
        (rf"^dear {_NAME}", "Hello"),
        # "{company}'s launch" gives "your launch".
        ("\0(?:first name|full name|company)\0['\u2019]s", "your"),
        # "{first name}, are you free?" gives "are you free?".
        (f"^{_NAME}[ ,:!\u2013\u2014-]*", ""),
        # "Thanks, {first name}!" gives "Thanks!", and "An idea for {first name}" gives "An idea".
        (f"(?:,| for| to| with| and)? ?{_NAME}", ""),
        # "the {company} team" gives "the team".
        (r"\b(the|your|our|my) " "\0(?:company|city)\0(?= [a-z])", r"\1"),
        ("\0company\0", "your company"),
        ("\0city\0", "your area"),
        # "life as {title}" gives "life".
        (" as (?:an? |the )?\0title\0", ""),
    )
]


def render_template(text: str, values: FieldValues) -> str:
    """Reword each sentence that has a missing field, or leave it out if no rewrite applies."""
    lines = [(line, _rewrite_line(line, values)) for line in text.split("\n")]
    kept_text = "\n".join(new_line for line, new_line in lines if new_line or not line)
    tidy_text = re.sub(r"\n{3,}", "\n\n", kept_text).strip()
    return _FIELD.sub(lambda field: _get_field_text(field, values), tidy_text)


def _rewrite_line(line: str, values: FieldValues) -> str:
    sentences = (_rewrite_sentence(sentence, values) for sentence in _SENTENCE_BREAK.split(line))
    return " ".join(sentence for sentence in sentences if sentence)


def _rewrite_sentence(sentence: str, values: FieldValues) -> str:
    def mark_if_missing(field: re.Match[str]) -> str:
        return field[0] if _find_value(field, values) else f"\0{field['name'].lower()}\0"

    marked_sentence = _FIELD.sub(mark_if_missing, sentence)
    rewritten = marked_sentence
    for pattern, replacement in _REWRITES:
        rewritten = pattern.sub(replacement, rewritten)
    if "\0" in rewritten:
        return ""
    return rewritten[:1].upper() + rewritten[1:] if marked_sentence[:1] == "\0" else rewritten


def _find_value(field: re.Match[str], values: FieldValues) -> str:
    return values.get(field["name"].lower()) or (field["fallback"] or "").strip()


def _get_field_text(field: re.Match[str], values: FieldValues) -> str:
    """The full stop of "Acme Inc." is dropped at the end of a sentence, which has its own."""
    value = _find_value(field, values)
    return value.removesuffix(".") if field.string.startswith(".", field.end()) else value
