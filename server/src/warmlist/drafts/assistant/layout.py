"""Formats a draft's body from its greeting, paragraphs and sign-off."""

import re
from collections.abc import Sequence

from warmlist.contacts.form_of_address import get_form_of_address
from warmlist.contacts.name_vocabulary import LEADING_FAMILY_NAMES
from warmlist.contacts.names import NameRelation, compare_names
from warmlist.core.text import fold_text
from warmlist.drafts.assistant.profile import format_name
from warmlist.drafts.assistant.style import DASHES, Style
from warmlist.drafts.assistant.vocabulary import PRIVATE
from warmlist.drafts.generator import DraftChannel, DraftRequest, IntroductionStep, Person

CHAT_CHANNELS = (DraftChannel.SMS, DraftChannel.WHATSAPP)

# 'Robert "Bob" Tindall', "Philippa (Pip) Crane"
_INNER_NICKNAME = re.compile(r"\w+ [\"(\u201c]([A-Z][a-z]+)[\")\u201d] [A-Z]")
_TIME_OF_DAY = re.compile("morning|afternoon|evening", re.I)


def format_body(paragraphs: Sequence[str], style: Style, request: DraftRequest) -> str:
    greeting = _format_greeting(style, request)
    if request.content.channel in CHAT_CHANNELS:
        return _join_inline(greeting, " ".join(paragraphs))
    first, *others = [" ".join(paragraphs)] if style.is_brief else paragraphs
    opening = [_join_inline(greeting, first)] if greeting.endswith(DASHES) else [greeting, first]
    sections = [*opening, *others, _format_sign_off(style, request.content.sender_name)]
    return "\n\n".join(section for section in sections if section)


def _format_greeting(style: Style, request: DraftRequest) -> str:
    content = request.content
    people = [content.contact]
    if content.other_contact and content.introduction_step is IntroductionStep.CONNECT:
        people.append(content.other_contact)
    names = [_get_name(person, is_formal=style.is_formal) for person in people]
    if len(people) > 1 and (len(set(names)) == 1 or None in names):
        names = [format_name(person) for person in people]
    name = " and ".join(filter(None, names))
    word = adjust_time_of_day(style.greeting, request.local_time.hour)
    is_letter_only = word.lower() == "dear" and content.channel in CHAT_CHANNELS
    if is_letter_only or (word.lower() in ("", "dear") and not name):
        word = "Hello"
    return " ".join(part for part in (word, name) if part) + style.punctuation


def _get_name(person: Person, *, is_formal: bool) -> str | None:
    """A nickname may be a private label, unless it is a form of the name or stands inside it."""
    inner_nickname = _INNER_NICKNAME.match(person.name)
    nickname = inner_nickname[1] if inner_nickname else person.nickname or ""
    is_name = inner_nickname or compare_names(nickname, person.name) is NameRelation.ALIKE
    if is_name and not is_formal and not PRIVATE.search(nickname):
        return get_form_of_address(nickname) or get_form_of_address(person.name)
    if fold_text(person.name.partition(" ")[0]) in LEADING_FAMILY_NAMES:
        return format_name(person)
    # "DJ Kofi" with the title "DJ"
    name = person.name if is_formal else person.name.removeprefix(f"{person.title} ")
    return get_form_of_address(name, person.company, prefers_title=is_formal)


def adjust_time_of_day(text: str, hour: int) -> str:
    period = "morning" if hour < 12 else "afternoon" if hour < 18 else "evening"
    return _TIME_OF_DAY.sub(lambda match: period.title() if match[0].istitle() else period, text)


def _format_sign_off(style: Style, sender_name: str) -> str:
    first_name = get_form_of_address(sender_name) or ""
    signature = style.signature or (sender_name if style.is_formal and first_name else first_name)
    return f"{style.closing}\n{signature}".strip().removesuffix(",")


def _join_inline(greeting: str, text: str) -> str:
    continues_sentence = not greeting.endswith(("!", ".")) and not re.match(r"I\b", text)
    first_letter = text[0].lower() if continues_sentence else text[0]
    separator = "" if re.search(r"\w[\u2013\u2014]$", greeting) else " "
    return f"{greeting}{separator}{first_letter}{text[1:]}"
