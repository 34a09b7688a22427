from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from warmlist.core.clock import get_current_time
from warmlist.sync.models import EditOutcome

OUTCOME_LIFETIME = timedelta(days=180)


def load_edit_outcomes(
    session: Session, user_id: UUID, edit_ids: list[UUID]
) -> dict[UUID, EditOutcome]:
    statement = select(EditOutcome).where(
        EditOutcome.user_id == user_id, col(EditOutcome.edit_id).in_(edit_ids)
    )
    return {outcome.edit_id: outcome for outcome in session.exec(statement)}


def delete_old_edit_outcomes(session: Session) -> None:
    cutoff = get_current_time() - OUTCOME_LIFETIME
    session.exec(delete(EditOutcome).where(col(EditOutcome.created_at) < cutoff))
