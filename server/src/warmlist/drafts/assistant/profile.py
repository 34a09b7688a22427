"""Words what a contact's fields and signal say, leaving out a slogan or a placeholder."""

import re
from datetime import date

from warmlist.contacts.form_of_address import get_form_of_address
from warmlist.contacts.names import is_full_name
from warmlist.drafts.assistant import vocabulary
from warmlist.drafts.generator import Person, Phrase
from warmlist.signals.classification.changes import Profile, find_employment_status, has_value
from warmlist.signals.classification.companies import clean_company, is_named_employer
from warmlist.signals.classification.titles import clean_title
from warmlist.signals.events import SignalEvent, SignalKind

MAX_NAME_WORD_COUNT = 5

_SLOGAN_WORD = re.compile(r"\b(?:I|[Ww]e|[Yy]our?|[Tt]heir|[Mm]y|\d+x|[Hh]elps?)\b")
# A title with one holder in a company: "is the CFO at Globex".
_UNIQUE_TITLE = re.compile(
    r"(?:C\wO|chief|chair\w*|(?:managing|finance) director|founder|head|owner|president)\b", re.I
)
# "Concreter", "Wedding Florist"
_OCCUPATION = re.compile(r"(?:\w+ )?(?![SJ][eu]nior|Former|Other)\w{3,}(?:er|or|ist|ian)")
_NOT_A_TOWN = re.compile(r"\d|^(?:united|remote|online|worldwide|global|uk$|usa?$)", re.I)


def build_signal_phrase(event: SignalEvent, today: date, *, is_subdued: bool) -> Phrase:
    title, company = format_title(event.title), format_company(event.company)
    kind = find_employment_status(Profile(event.title, event.company)) or event.kind
    if kind == SignalKind.BIRTHDAY:
        key = "belated_birthday" if today > event.occurred_on else "birthday"
        return Phrase("quiet_birthday" if is_subdued else key)
    if kind == SignalKind.ANNIVERSARY:
        years = "a year" if event.year_count == 1 else f"{event.year_count} years"
        return Phrase("quiet_hello" if is_subdued else "anniversary", years)
    if is_subdued or kind in (SignalKind.ROLE_CHANGE, SignalKind.BETWEEN_ROLES):
        return Phrase("quiet_work_news")
    if kind == SignalKind.RETIREMENT:
        return Phrase("retirement")
    if kind == SignalKind.PROMOTION:
        return Phrase("new_job", f"your promotion to {title}" if title else "your promotion")
    if kind == SignalKind.NEW_COMPANY and company:
        return Phrase("new_job", f"your move to {company}")
    return Phrase("new_job", f"your new role as {title}" if title else "your new role")


def format_title(title: str | None) -> str | None:
    name = clean_title(title) if title and has_value(title) else ""
    is_all_caps = name.isupper() and len(name) > len("CISO")
    is_role = vocabulary.ROLE.search(name) or _OCCUPATION.fullmatch(name)
    return name if is_role and not (is_all_caps or _is_slogan(name)) else None


def format_company(company: str | None) -> str | None:
    if not company or not has_value(company) or not is_named_employer(company):
        return None
    name = clean_company(company)
    if name.isupper() and re.search(r"[A-Z]{6}|[A-Z]{4} [A-Z]{4}", name):
        # An export in capitals. A word of up to three letters may be initials.
        name = re.sub(r"[A-Z']{4,}|\b(?:THE|AND|OF|CO)\b", lambda word: word[0].capitalize(), name)
    return None if _is_slogan(name) else name


def format_employer(person: Person) -> str | None:
    has_left = find_employment_status(Profile(person.title, person.company))
    return None if has_left or person.name == person.company else format_company(person.company)


def format_town(location: str | None) -> str | None:
    parts = (part.strip() for part in (location or "").split(","))
    town = next((part for part in parts if part and not _NOT_A_TOWN.search(part)), None)
    if town is None or _is_slogan(town):
        return None
    town = town.title() if town.islower() else town
    return f"the {town}" if town.endswith((" Area", " Region", " Metroplex")) else town


def format_name(person: Person) -> str:
    """Return the name by which a third person can be told of `person`."""
    name = re.split(r"[,(|]| - ", person.name)[0].strip()
    first_name = get_form_of_address(person.name, person.company)
    if is_full_name(name) and first_name and first_name in name:
        return name
    return first_name or re.sub(r"^The ", "the ", name)


def describe_person(person: Person) -> str:
    employer = format_employer(person)
    role = " at ".join(filter(None, (format_title(person.title), employer)))
    return f"{format_name(person)} ({role})" if role else format_name(person)


def build_role_sentence(person: Person) -> str | None:
    title, employer = format_title(person.title), format_employer(person)
    if title:
        article = "an" if re.match(r"[AEIO]|U(?:n[^i]|[pr])|[FHLMNRS][A-Z]", title) else "a"
        article = "the" if employer and _UNIQUE_TITLE.match(title) else article
        title = " ".join([article, *(w.lower() if w.istitle() else w for w in title.split())])
    role = " ".join(filter(None, (title, employer and f"at {employer}")))
    return f"{format_name(person)} is {role}." if role else None


def _is_slogan(name: str) -> bool:
    return len(name.split()) > MAX_NAME_WORD_COUNT or bool(_SLOGAN_WORD.search(name))
