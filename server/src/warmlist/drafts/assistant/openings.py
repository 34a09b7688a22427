"""Builds a draft's opening item from a signal, the last touch or the contact's company."""

from datetime import date

from warmlist.drafts.assistant.content_items import ContentItem
from warmlist.drafts.generator import ContactFact, TouchFact
from warmlist.signals.classification.changes import Profile, find_employment_status, has_value
from warmlist.signals.classification.companies import clean_company, is_named_employer
from warmlist.signals.classification.titles import clean_title
from warmlist.signals.events import SignalEvent, SignalKind

MAX_NAME_LENGTH = 45
MAX_WEEKDAY_AGE_DAYS = 6
MIN_SHORT_GAP_DAYS = 18
MIN_LONG_GAP_DAYS = 60
MAX_MONTH_NAME_AGE_DAYS = 300

_CONVERSATION_CHANNELS = ("meeting", "call")
_SIGNAL_LABELS = {
    SignalKind.PROMOTION: "Promotion",
    SignalKind.NEW_COMPANY: "New job",
    SignalKind.NEW_ROLE: "New role",
    SignalKind.ROLE_CHANGE: "Role change",
    SignalKind.BETWEEN_ROLES: "Role change",
    SignalKind.RETIREMENT: "Retirement",
    SignalKind.BIRTHDAY: "Birthday",
    SignalKind.ANNIVERSARY: "Connection anniversary",
}


def build_signal_item(event: SignalEvent, today: date) -> ContentItem:
    title, company = _format_title(event.title), _format_company(event.company)
    phrase_key: str = event.kind
    if event.kind is SignalKind.NEW_COMPANY and company is None:
        phrase_key = SignalKind.NEW_ROLE
    elif event.kind is SignalKind.BIRTHDAY and today > event.occurred_on:
        phrase_key = "belated_birthday"
    slots = {
        "role": f"your new role as {title}" if title else "your new role",
        "promotion": f"your promotion to {title}" if title else "your promotion",
        "company": company or "",
        "years": "a year" if event.year_count == 1 else f"{event.year_count} years",
    }
    return ContentItem((phrase_key,), _SIGNAL_LABELS[event.kind], slots)


def build_last_touch_item(touch: TouchFact | None, today: date) -> ContentItem | None:
    """Return None for a touch newer than MIN_SHORT_GAP_DAYS, except a recent call or meeting."""
    if touch is None:
        return None
    age_days = (today - touch.occurred_on).days
    if age_days >= MIN_LONG_GAP_DAYS:
        is_this_year = age_days <= MAX_MONTH_NAME_AGE_DAYS
        month = f"{touch.occurred_on:%B}" if is_this_year else f"{touch.occurred_on:%B %Y}"
        return ContentItem(("long_gap",), f"Last in touch in {month}")
    if age_days >= MIN_SHORT_GAP_DAYS:
        return ContentItem(("short_gap",), f"Last in touch {round(age_days / 7)} weeks ago")
    when = _format_recent_day(touch.occurred_on, today)
    if when and touch.channel in _CONVERSATION_CHANNELS:
        return ContentItem(
            (f"recent_{touch.channel}",), f"{touch.channel.title()} {when}", {"when": when}
        )
    return None


def has_recent_conversation(touch: TouchFact | None, today: date) -> bool:
    if touch is None or touch.channel not in _CONVERSATION_CHANNELS:
        return False
    return (today - touch.occurred_on).days <= MAX_WEEKDAY_AGE_DAYS


def build_workplace_item(contact: ContactFact) -> ContentItem | None:
    company = _format_company(contact.company)
    if company is None or find_employment_status(Profile(contact.title, contact.company)):
        return None
    return ContentItem(("workplace",), f"Works at {company}", {"company": company})


def _format_recent_day(day: date, today: date) -> str | None:
    age_days = (today - day).days
    if 0 <= age_days <= MAX_WEEKDAY_AGE_DAYS:
        return {0: "today", 1: "yesterday"}.get(age_days, f"on {day:%A}")
    is_last_week = 0 < age_days <= today.weekday() + 7
    return "last week" if is_last_week else None


def _format_title(title: str | None) -> str | None:
    name = clean_title(title) if title and has_value(title) else ""
    if not 0 < len(name) <= MAX_NAME_LENGTH:
        return None
    if not name.isupper():
        return name
    return " ".join(_normalize_uppercase_word(word) for word in name.split())


def _normalize_uppercase_word(word: str) -> str:
    if word in ("OF", "AND", "FOR", "THE"):
        return word.lower()
    is_acronym = len(word) <= 3 or word in ("CISO", "CHRO", "EMEA", "APAC")
    return word if is_acronym else word.title()


def _format_company(company: str | None) -> str | None:
    if not company or not has_value(company) or not is_named_employer(company):
        return None
    name = clean_company(company)
    return name if len(name) <= MAX_NAME_LENGTH else None
