"""Decides whether a new title or company is news, and of what kind."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from warmlist.signals.classification.companies import is_name_extension, is_same_company
from warmlist.signals.classification.seniority import compare_seniority
from warmlist.signals.classification.titles import clean_title, is_same_title
from warmlist.signals.classification.tokens import split_tokens
from warmlist.signals.events import SignalKind

MIN_DESCRIPTION_WORD_COUNT = 4

_PLACEHOLDER = re.compile(r"^(n ?a|none|null|unknown|tbd|tbc|not (specified|provided))?$")
_RETIREMENT = re.compile(r"^((semi|happily) )?retired\b|\b(retired|emeritus|emerita)$")
_FORMER_ROLE = re.compile(r"(former|ex)\b", re.I)
_BETWEEN_ROLES = re.compile(
    r"^unemployed\b|\b(open to (work|new|opportunities)|career (break|transition)"
    r"|(seeking|looking for|exploring)\b.*\b(opportunit\w+|roles?|work|position|challenge)"
    r"|between (roles|jobs)|in transition|sabbatical|(garden|gardening|parental|maternity) leave)\b"
)


class Profile(NamedTuple):
    title: str | None
    company: str | None


def classify_change(previous: Profile, current: Profile) -> SignalKind | None:
    """Return the kind of change from `previous` to `current`, or None if nothing changed."""
    has_new_company = has_company_changed(previous, current)
    if not has_new_company and not _has_title_changed(previous, current):
        return None
    if status := find_employment_status(current):
        return None if status is find_employment_status(previous) else status
    if has_new_company:
        return SignalKind.NEW_COMPANY
    if find_employment_status(previous):
        return SignalKind.NEW_ROLE
    seniority_difference = compare_seniority(previous.title or "", current.title or "")
    if seniority_difference > 0:
        return SignalKind.PROMOTION
    return SignalKind.NEW_ROLE if seniority_difference == 0 else SignalKind.ROLE_CHANGE


def apply_company_correction(previous: Profile, edited: Profile) -> Profile:
    """Return `previous` under the company name of `edited`, if the user only changed its length."""
    if previous.company and edited.company and is_name_extension(previous.company, edited.company):
        return previous._replace(company=edited.company)
    return previous


def is_known_change(previous: Profile, current: Profile, known: Iterable[Profile]) -> bool:
    """Return True if the field that changed takes a value that one of `known` already had."""
    if has_company_changed(previous, current):
        return any(
            has_value(profile.company) and not has_company_changed(profile, current)
            for profile in known
        )
    return any(
        has_value(profile.title)
        and not _has_title_changed(profile, current)
        and not has_company_changed(profile, current)
        for profile in known
    )


def find_employment_status(profile: Profile) -> SignalKind | None:
    """Detect a title or company that says the contact is not in a job."""
    fields = [" ".join(split_tokens(value)) for value in profile if value]
    if any(_RETIREMENT.search(field) for field in fields):
        return SignalKind.RETIREMENT
    is_former_role = _FORMER_ROLE.match(clean_title(profile.title or ""))
    if is_former_role or any(_BETWEEN_ROLES.search(field) for field in fields):
        return SignalKind.BETWEEN_ROLES
    return None


def has_value(field: str | None) -> bool:
    return field is not None and not _PLACEHOLDER.match(" ".join(split_tokens(field)))


def has_company_changed(previous: Profile, current: Profile) -> bool:
    before, after = previous.company or "", current.company or ""
    if before == after:
        return False
    return has_value(before) and has_value(after) and not is_same_company(before, after)


def _has_title_changed(previous: Profile, current: Profile) -> bool:
    before, after = previous.title or "", current.title or ""
    if before == after:
        return False
    has_both = has_value(clean_title(before)) and has_value(clean_title(after))
    return has_both and not is_same_title(before, after) and not _adds_description(before, after)


def _adds_description(first: str, second: str) -> bool:
    """Recognise a slogan without a symbol or an English opening: many words, and no new rank."""
    # "Analyst, Office of the CEO" names a department.
    if "," in first + second:
        return False
    shorter, longer = sorted((split_tokens(first), split_tokens(second)), key=len)
    is_extended = longer[: len(shorter)] == shorter
    is_long = len(longer) - len(shorter) >= MIN_DESCRIPTION_WORD_COUNT
    is_job = not any(find_employment_status(Profile(title, None)) for title in (first, second))
    return is_extended and is_long and is_job and compare_seniority(first, second) == 0
