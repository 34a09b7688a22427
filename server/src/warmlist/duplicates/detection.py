"""Finds contacts that may be one person but that no import rule may merge."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Iterable, Iterator, Mapping, Sequence
from itertools import combinations, pairwise
from typing import get_args
from uuid import UUID

from warmlist.contacts.match_keys import KeyKind, list_match_keys
from warmlist.contacts.merging.conflicts import has_email_and_company_conflict
from warmlist.contacts.merging.state import ContactState
from warmlist.contacts.names import (
    NameRelation,
    build_name_key,
    compare_names,
    is_full_name,
)
from warmlist.duplicates.models import DuplicateConfidence, DuplicateReason
from warmlist.duplicates.pairs import Finding, Pair
from warmlist.signals.classification.companies import normalize_company

# Past this many contacts, a number or an address is an office's, and only equal names are paired.
MAX_FULLY_PAIRED_COUNT = 5

_REASON_BY_KEY_KIND: dict[KeyKind, DuplicateReason] = {
    KeyKind.PROFILE_URL: "same_profile_url",
    KeyKind.EMAIL: "same_email",
    KeyKind.ROLE_EMAIL: "same_email",
    KeyKind.PHONE: "same_phone",
}
_CONFIDENCE_RANKS: dict[DuplicateConfidence, int] = {"low": 0, "medium": 1, "high": 2}

_REASONS: tuple[DuplicateReason, ...] = get_args(DuplicateReason)

PairFinding = tuple[ContactState, ContactState, Finding]


def select_findings(pair_findings: Iterable[PairFinding]) -> dict[Pair, Finding]:
    """Return the strongest finding of each pair."""
    findings: dict[Pair, Finding] = {}
    for first, second, finding in pair_findings:
        pair = (first.id, second.id)
        findings[pair] = max(findings.get(pair, finding), finding, key=_rank_finding)
    return _demote_chains(findings)


def _rank_finding(finding: Finding) -> tuple[int, int]:
    return _CONFIDENCE_RANKS[finding.confidence], -_REASONS.index(finding.reason)


def pair_by_key(key: str, contacts: Sequence[ContactState]) -> Iterator[PairFinding]:
    """Pair all the contacts that have `key`, oldest first, if its kind can identify a person."""
    kinds = (kind for kind, other_key in list_match_keys(contacts[0]) if other_key == key)
    kind = next(kinds, None)
    if kind is None or kind not in _REASON_BY_KEY_KIND:
        return
    pairs: Iterable[tuple[ContactState, ContactState]]
    if kind is KeyKind.ROLE_EMAIL or len(contacts) > MAX_FULLY_PAIRED_COUNT:
        pairs = [pair for group in _group_by(contacts, _get_name_key) for pair in pairwise(group)]
    else:
        pairs = combinations(contacts, 2)
    reason = _REASON_BY_KEY_KIND[kind]
    for first, second in pairs:
        yield first, second, Finding(reason, _rate_shared_key(kind, first, second))


def _rate_shared_key(
    kind: KeyKind, first: ContactState, second: ContactState
) -> DuplicateConfidence:
    relation = compare_names(first.name, second.name)
    is_shareable = kind in (KeyKind.PHONE, KeyKind.ROLE_EMAIL)
    if relation is NameRelation.OTHER_PERSON:
        return "medium" if kind is KeyKind.PROFILE_URL else "low"
    if relation is not NameRelation.ALIKE or not _can_be_certain(first, second):
        return "medium"
    return "medium" if is_shareable and has_email_and_company_conflict(first, second) else "high"


def pair_by_name(
    contacts: Sequence[ContactState], import_ids: Mapping[UUID, UUID | None]
) -> Iterator[PairFinding]:
    """Pair each contact of one name with the next one like it, so that n give n - 1 pairs.

    `import_ids` holds the import that created each contact.
    """
    contacts_with_company = [contact for contact in contacts if contact.company]
    for company_contacts in _group_by(contacts_with_company, _get_company_key):
        confidence = _rate_same_company(company_contacts, import_ids)
        for first, second in pairwise(company_contacts):
            yield first, second, Finding("same_name_and_company", confidence)
    if len(contacts) == 2 and _are_indistinguishable(*contacts):
        yield contacts[0], contacts[1], Finding("same_name", "medium")


def _rate_same_company(
    company_contacts: Sequence[ContactState], import_ids: Mapping[UUID, UUID | None]
) -> DuplicateConfidence:
    """One file that lists a name twice may well mean two people."""
    first, second, *others = company_contacts
    import_id = import_ids[first.id]
    is_one_import = import_id is not None and import_id == import_ids[second.id]
    return "medium" if others or is_one_import or not _can_be_certain(first, second) else "high"


def _are_indistinguishable(first: ContactState, second: ContactState) -> bool:
    """Most network rows have no email, so only their name meets the phone's entry for them."""
    has_both_companies = bool(first.company and second.company)
    has_shared_source = not set(first.sources).isdisjoint(second.sources)
    return _can_be_certain(first, second) and not (has_both_companies or has_shared_source)


def _can_be_certain(first: ContactState, second: ContactState) -> bool:
    profile_urls = {url.lower() for url in (first.profile_url, second.profile_url) if url}
    has_full_names = is_full_name(first.name) and is_full_name(second.name)
    return has_full_names and len(profile_urls) < 2


def _demote_chains(findings: dict[Pair, Finding]) -> dict[Pair, Finding]:
    """Leave a contact with two certain partners to the user, as those two may differ."""
    pair_counts = Counter(
        contact_id
        for pair, finding in findings.items()
        if finding.confidence == "high"
        for contact_id in pair
    )
    for pair, finding in findings.items():
        if finding.confidence == "high" and max(pair_counts[pair[0]], pair_counts[pair[1]]) > 1:
            findings[pair] = finding._replace(confidence="medium")
    return findings


def _group_by(
    contacts: Iterable[ContactState], get_key: Callable[[ContactState], Hashable]
) -> list[list[ContactState]]:
    groups = defaultdict(list)
    for contact in contacts:
        groups[get_key(contact)].append(contact)
    return [group for group in groups.values() if len(group) > 1]


def _get_name_key(contact: ContactState) -> str:
    return build_name_key(contact.name)


def _get_company_key(contact: ContactState) -> tuple[str, ...]:
    return tuple(normalize_company(contact.company or ""))
