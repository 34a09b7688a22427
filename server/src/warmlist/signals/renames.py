"""Tells a company that changed its name from one that its people have left."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from warmlist.signals.classification.changes import Profile, classify_change
from warmlist.signals.classification.companies import is_named_employer, normalize_company
from warmlist.sync.writes import WriteContext

MIN_WITNESS_COUNT = 2

# Only a network export keeps a company current, and it leaves an edited one alone.
_COUNT_REMAINING_CONTACTS = text("""
    SELECT company, count(*) FROM contacts
    WHERE user_id = :user_id AND deleted_at IS NULL AND company = ANY(:companies)
      AND 'network' = ANY(sources) AND 'company' <> ALL(edited_fields)
    GROUP BY company
""")


class Move(NamedTuple):
    contact_id: UUID
    previous: Profile
    current: Profile


def find_renames(write: WriteContext, moves: Iterable[Move]) -> set[Move]:
    """Return the `moves` that are only a new name. The contacts must hold their new companies.

    A witness made the move with an unchanged title. A rename has several witnesses, and more of
    them than contacts who remain at the previous company.
    """
    groups = [
        group for group in _group_moves(moves) if _count_witnesses(group) >= MIN_WITNESS_COUNT
    ]
    if not groups:
        return set()
    companies = list({move.previous.company for group in groups for move in group})
    rows = write.execute(_COUNT_REMAINING_CONTACTS, {"companies": companies})
    remaining_counts = Counter[str | None](dict(rows.all()))
    renames: set[Move] = set()
    for group in groups:
        spellings = {move.previous.company for move in group}
        if _count_witnesses(group) > sum(remaining_counts[name] for name in spellings):
            renames.update(group)
    return renames


def _group_moves(moves: Iterable[Move]) -> Iterable[list[Move]]:
    """Group by the pair of companies. "Self-employed" and "Stealth" are no company."""
    groups = defaultdict(list)
    for move in moves:
        companies = (move.previous.company or "", move.current.company or "")
        if all(map(is_named_employer, companies)):
            groups[tuple("".join(normalize_company(name)) for name in companies)].append(move)
    return groups.values()


def _count_witnesses(moves: list[Move]) -> int:
    return len({move.contact_id for move in moves if _has_same_title(move)})


def _has_same_title(move: Move) -> bool:
    return (
        classify_change(move.previous._replace(company=move.current.company), move.current) is None
    )
