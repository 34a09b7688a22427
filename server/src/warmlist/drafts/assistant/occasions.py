"""The remarks that open a draft: a signal, the last conversation, or the time that has passed."""

from datetime import date

from warmlist.drafts.assistant.remarks import Remark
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

_SPOKEN_CHANNELS = ("meeting", "call")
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


def describe_signal(event: SignalEvent, today: date) -> Remark:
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
    return Remark((phrase_key,), _SIGNAL_LABELS[event.kind], slots)


def describe_last_touch(touch: TouchFact | None, today: date) -> Remark | None:
    """Return None when the last touch is not worth a mention: a recent message, say."""
    if touch is None:
        return None
    age_days = (today - touch.occurred_on).days
    if age_days >= MIN_LONG_GAP_DAYS:
        is_this_year = age_days <= MAX_MONTH_NAME_AGE_DAYS
        month = f"{touch.occurred_on:%B}" if is_this_year else f"{touch.occurred_on:%B %Y}"
        return Remark(("long_gap",), f"Last in touch in {month}")
    if age_days >= MIN_SHORT_GAP_DAYS:
        return Remark(("short_gap",), f"Last in touch {round(age_days / 7)} weeks ago")
    when = _format_recent_day(touch.occurred_on, today)
    if when and touch.channel in _SPOKEN_CHANNELS:
        return Remark(
            (f"recent_{touch.channel}",), f"{touch.channel.title()} {when}", {"when": when}
        )
    return None


def has_just_spoken(touch: TouchFact | None, today: date) -> bool:
    if touch is None or touch.channel not in _SPOKEN_CHANNELS:
        return False
    return (today - touch.occurred_on).days <= MAX_WEEKDAY_AGE_DAYS


def describe_workplace(contact: ContactFact) -> Remark | None:
    company = _format_company(contact.company)
    if company is None or find_employment_status(Profile(contact.title, contact.company)):
        return None
    return Remark(("workplace",), f"Works at {company}", {"company": company})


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
    return " ".join(_fix_shouted_word(word) for word in name.split())


def _fix_shouted_word(word: str) -> str:
    if word in ("OF", "AND", "FOR", "THE"):
        return word.lower()
    is_acronym = len(word) <= 3 or word in ("CISO", "CHRO", "EMEA", "APAC")
    return word if is_acronym else word.title()


def _format_company(company: str | None) -> str | None:
    if not company or not has_value(company) or not is_named_employer(company):
        return None
    name = clean_company(company)
    return name if len(name) <= MAX_NAME_LENGTH else None
