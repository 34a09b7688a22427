"""Deletes what an import keeps for its summary's actions, once their time has passed."""

from sqlmodel import Session, col, delete, select, update

from warmlist.core.clock import get_current_time
from warmlist.imports.history.deleted_rows import SKIPPED_ROW_RETENTION, discard_deleted_rows
from warmlist.imports.models import Import, ImportMerge


def delete_expired_history(session: Session) -> None:
    now = get_current_time()
    for expired_import in session.exec(
        select(Import).where(
            Import.restorable_contact_count > 0,
            Import.status != "importing",
            Import.started_at < now - SKIPPED_ROW_RETENTION,
        )
    ).all():
        discard_deleted_rows(session, expired_import)
    is_expired = (col(Import.undoable_until) < now) & col(Import.undo_status).is_(None)
    expired_ids = select(Import.id).where(is_expired)
    session.exec(delete(ImportMerge).where(col(ImportMerge.import_id).in_(expired_ids)))
    session.exec(update(Import).where(is_expired).values(undoable_until=None))
