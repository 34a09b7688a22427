from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from warmlist.contacts.visibility import IS_OVER_PLAN_LIMIT
from warmlist.duplicates.models import DuplicateConfidence, DuplicateReason
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

Pair = tuple[UUID, UUID]

_INSERT_PAIRS = text("""
    INSERT INTO duplicate_pairs (
        contact_id, other_contact_id, reason, confidence, is_dismissed, import_id,
        id, user_id, version, created_at, updated_at
    )
    SELECT least(first_id, second_id), greatest(first_id, second_id), reason,
           confidence, false, :import_id, gen_random_uuid(), :user_id, :version, :now, :now
    FROM json_to_recordset(CAST(:records AS json))
         AS record (first_id uuid, second_id uuid, reason text, confidence text)
    ON CONFLICT DO NOTHING
""")

_COUNT_OPEN_PAIRS = text(f"""
    SELECT count(*) FROM duplicate_pairs AS pair
    WHERE user_id = :user_id AND deleted_at IS NULL AND NOT is_dismissed AND NOT (
        SELECT bool_or({IS_OVER_PLAN_LIMIT}) FROM contacts
        WHERE id IN (pair.contact_id, pair.other_contact_id)
    )
""")  # noqa: S608 - only constants are interpolated


class Finding(NamedTuple):
    reason: DuplicateReason
    confidence: DuplicateConfidence


def add_duplicate_pairs(
    write: WriteContext, findings: Mapping[Pair, Finding], *, import_id: UUID | None
) -> int:
    """Store the pairs that were never stored before, and return how many those are."""
    records = [
        {"first_id": first_id, "second_id": second_id, **finding._asdict()}
        for (first_id, second_id), finding in findings.items()
    ]
    return execute_with_records(write, _INSERT_PAIRS, records, {"import_id": import_id})


def count_open_pairs(session: Session, user_id: UUID) -> int:
    """Count the pairs that the review shows."""
    count: int = session.connection().execute(_COUNT_OPEN_PAIRS, {"user_id": user_id}).scalar_one()
    return count
