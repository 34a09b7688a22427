"""Finds contacts that are probably one person but that no import rule may merge."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from warmlist.core.text import split_folded_words
from warmlist.duplicates.models import DuplicateReason
from warmlist.duplicates.pairs import add_duplicate_pairs
from warmlist.signals.classification.companies import normalize_company
from warmlist.sync.writes import WriteContext

Pair = tuple[UUID, UUID]

_SELECT_NAMES = text("""
    SELECT CAST(id AS text), name, email FROM contacts
    WHERE user_id = :user_id AND deleted_at IS NULL
""")
_SELECT_CANDIDATES = text("""
    SELECT id, name, email, company, profile_url, sources FROM contacts
    WHERE id = ANY(CAST(:contact_ids AS uuid[]))
    ORDER BY created_at, id
""")


class Candidate(NamedTuple):
    id: UUID
    name: str
    email: str | None
    company: str | None
    profile_url: str | None
    sources: list[str]


def detect_duplicates(write: WriteContext) -> int:
    """Store the user's likely duplicates for review, and return the number of new pairs."""
    return add_duplicate_pairs(write, find_duplicate_pairs(_load_candidates(write)))


def find_duplicate_pairs(candidates: Sequence[Candidate]) -> dict[Pair, DuplicateReason]:
    """Pair each candidate with the next one like it, so that n equal contacts give n - 1 pairs."""
    by_email: defaultdict[str, list[UUID]] = defaultdict(list)
    by_name: defaultdict[str, list[Candidate]] = defaultdict(list)
    for candidate in candidates:
        by_name[_build_name_key(candidate.name)].append(candidate)
        if candidate.email:
            by_email[candidate.email].append(candidate.id)

    reasons: dict[Pair, DuplicateReason] = {}
    for namesakes in by_name.values():
        reasons |= dict.fromkeys(_pair_across_sources(namesakes), "same_name")
        reasons |= dict.fromkeys(_pair_by_company(namesakes), "same_name_and_company")
    for contact_ids in by_email.values():
        reasons |= dict.fromkeys(pairwise(contact_ids), "same_email")
    return reasons


def _load_candidates(write: WriteContext) -> list[Candidate]:
    """Load the contacts that share their name or email with another one."""
    connection = write.session.connection()
    first_ids: dict[str, str] = {}
    candidate_ids: set[str] = set()
    name_rows = connection.execute(_SELECT_NAMES, {"user_id": write.user.id}).all()
    for contact_id, name, email in name_rows:
        for key in filter(None, (_build_name_key(name), email)):
            if (first_id := first_ids.setdefault(key, contact_id)) != contact_id:
                candidate_ids.update((first_id, contact_id))
    rows = connection.execute(_SELECT_CANDIDATES, {"contact_ids": list(candidate_ids)})
    return [Candidate(*row) for row in rows]


def _build_name_key(name: str) -> str:
    """Ignore word order, so that "Lee, Ann" equals "Ann Lee"."""
    return " ".join(sorted(split_folded_words(name))) or name


def _pair_by_company(namesakes: Sequence[Candidate]) -> Iterator[Pair]:
    by_company: defaultdict[tuple[str, ...], list[UUID]] = defaultdict(list)
    for candidate in namesakes:
        if candidate.company:
            by_company[tuple(normalize_company(candidate.company))].append(candidate.id)
    for contact_ids in by_company.values():
        yield from pairwise(contact_ids)


def _pair_across_sources(namesakes: Sequence[Candidate]) -> Iterator[Pair]:
    """Pair the only two holders of a full name, when nothing known tells them apart.

    Most network rows have no email, so this is how they meet the phone's entry for one person.
    """
    if len(namesakes) != 2:
        return
    first, second = namesakes
    is_full_name = len(first.name.split()) > 1
    are_distinguishable = (
        (first.company and second.company)
        or (first.profile_url and second.profile_url)
        or set(first.sources) & set(second.sources)
    )
    if is_full_name and not are_distinguishable:
        yield first.id, second.id
