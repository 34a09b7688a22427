"""Formats a draft's body from its greeting, paragraphs and sign-off."""

import re
from collections.abc import Sequence

from warmlist.drafts.assistant.names import get_first_name, get_form_of_address
from warmlist.drafts.assistant.style import Register, Style
from warmlist.drafts.generator import DraftChannel, DraftRequest

_DASHES = ("-", "\u2013", "\u2014")
_TIME_OF_DAY = re.compile("morning|afternoon|evening", re.I)


def format_body(paragraphs: Sequence[str], style: Style, request: DraftRequest) -> str:
    greeting = _format_greeting(style, request)
    if request.channel is DraftChannel.SMS:
        return _join_inline(greeting, " ".join(paragraphs))
    first, *others = paragraphs
    opening = [_join_inline(greeting, first)] if greeting.endswith(_DASHES) else [greeting, first]
    sections = [*opening, *others, _format_sign_off(style, request.sender_name)]
    return "\n\n".join(section for section in sections if section)


def _format_greeting(style: Style, request: DraftRequest) -> str:
    is_formal = style.register is Register.FORMAL
    name = get_form_of_address(request.contact, is_formal=is_formal)
    word = _adjust_time_of_day(style.greeting.word, request.local_time.hour)
    is_letter_only = word.lower() == "dear" and request.channel is DraftChannel.SMS
    needs_name = word.lower() in ("", "dear")
    if is_letter_only or (needs_name and name is None):
        word = "Hello"
    return " ".join(part for part in (word, name) if part) + style.greeting.punctuation


def _adjust_time_of_day(word: str, hour: int) -> str:
    period = "morning" if hour < 12 else "afternoon" if hour < 18 else "evening"
    return _TIME_OF_DAY.sub(lambda match: period.title() if match[0].istitle() else period, word)


def _format_sign_off(style: Style, sender_name: str) -> str:
    is_formal = style.register is Register.FORMAL
    first_name = get_first_name(sender_name) if sender_name else None
    signature = style.sign_off.signature or (
        sender_name if is_formal and first_name else first_name
    )
    closing = style.sign_off.closing
    if closing and signature:
        return f"{closing}\n{signature}"
    return signature or (closing or "").removesuffix(",")


def _join_inline(greeting: str, text: str) -> str:
    continues_sentence = not greeting.endswith(("!", ".")) and not re.match(r"I\b", text)
    first_letter = text[0].lower() if continues_sentence else text[0]
    separator = "" if re.search(r"\w[\u2013\u2014]$", greeting) else " "
    return f"{greeting}{separator}{first_letter}{text[1:]}"
