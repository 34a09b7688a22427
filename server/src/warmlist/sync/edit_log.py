import json
from collections.abc import Mapping
from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, delete

from warmlist.core.clock import get_current_time
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.models import EditOutcome, EditStatus
from warmlist.sync.writes import WriteContext

OUTCOME_LIFETIME = timedelta(days=180)

_SELECT_OUTCOMES = text("""
    SELECT edit_id, status, error FROM edit_outcomes
    WHERE user_id = :user_id AND edit_id = ANY(:edit_ids)
""")
# `error` travels as text, because reading JSON into a record refuses an escaped NUL character.
_INSERT_OUTCOMES = text("""
    INSERT INTO edit_outcomes (edit_id, status, error, user_id, created_at)
    SELECT edit_id, status, CAST(error AS json), :user_id, :now
    FROM json_to_recordset(CAST(:records AS json)) AS record (edit_id uuid, status text, error text)
""")


class Outcome(NamedTuple):
    status: EditStatus
    error: dict[str, Any] | None = None


def load_edit_outcomes(write: WriteContext, edit_ids: list[UUID]) -> dict[UUID, Outcome]:
    rows = write.execute(_SELECT_OUTCOMES, {"edit_ids": edit_ids})
    return {edit_id: Outcome(status, error) for edit_id, status, error in rows}


def save_edit_outcomes(write: WriteContext, outcomes: Mapping[UUID, Outcome]) -> None:
    records = [
        {"edit_id": edit_id, "status": status, "error": json.dumps(error) if error else None}
        for edit_id, (status, error) in outcomes.items()
    ]
    execute_with_records(write, _INSERT_OUTCOMES, records)


def delete_old_edit_outcomes(session: Session) -> None:
    cutoff = get_current_time() - OUTCOME_LIFETIME
    session.exec(delete(EditOutcome).where(col(EditOutcome.created_at) < cutoff))
