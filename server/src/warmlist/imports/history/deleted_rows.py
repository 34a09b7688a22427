"""Keeps the rows of deleted contacts that an import skipped, for "Add them back".

They are encrypted and last a day, so that an import does not undo an erasure.
"""

from collections.abc import Sequence
from datetime import timedelta

from cryptography.fernet import Fernet, InvalidToken
from pydantic import TypeAdapter
from sqlmodel import Session, col, delete, select

from warmlist.core.encryption import create_cipher
from warmlist.core.errors import ConflictError
from warmlist.core.settings import Settings
from warmlist.imports.models import Import, SkippedRowBatch
from warmlist.imports.reports import load_report, store_report
from warmlist.imports.rows import ImportRow, IssueCode
from warmlist.jobs.queue import enqueue_task
from warmlist.sync.writes import WriteContext

RESTORATION_TASK = "restore-deleted-contacts"
SKIPPED_ROW_RETENTION = timedelta(days=1)
KEY_CONTEXT = b"warmlist skipped import rows"

_ROWS_ADAPTER = TypeAdapter(list[ImportRow])


def store_deleted_rows(
    session: Session, settings: Settings, current_import: Import, rows: Sequence[ImportRow]
) -> None:
    if rows and not current_import.is_refresh:
        content = _create_cipher(settings).encrypt(_ROWS_ADAPTER.dump_json(list(rows)))
        session.add(SkippedRowBatch(import_id=current_import.id, content=content))
        current_import.restorable_contact_count += len(rows)
        if current_import.total_count == 1 and not current_import.is_account:
            # The file of a single card is usually named after its person.
            current_import.label = None


def start_restoration(write: WriteContext, settings: Settings, ended_import: Import) -> None:
    """Reopen the import, and queue the merge of its stored rows."""
    is_idle = ended_import.status == "done" and ended_import.undo_status is None
    if not (is_idle and _has_readable_rows(write.session, settings, ended_import)):
        raise ConflictError(
            f"import {ended_import.id} holds no rows of deleted contacts", code="nothing_to_restore"
        )
    ended_import.status = "importing"
    report = load_report(ended_import)
    del report.counts[IssueCode.DELETED_CONTACT], report.examples[IssueCode.DELETED_CONTACT]
    store_report(ended_import, report)
    payload = {"import_id": str(ended_import.id)}
    enqueue_task(write.session, RESTORATION_TASK, write.user.id, payload)


def take_deleted_rows(
    session: Session, settings: Settings, current_import: Import
) -> list[ImportRow]:
    """Remove and return the import's first stored batch. It is empty when none remains."""
    batch = _find_first_batch(session, current_import)
    if batch is None:
        return []
    session.delete(batch)
    rows = _ROWS_ADAPTER.validate_json(_create_cipher(settings).decrypt(batch.content))
    current_import.restorable_contact_count -= len(rows)
    return rows


def discard_deleted_rows(session: Session, owning_import: Import) -> None:
    session.exec(delete(SkippedRowBatch).where(col(SkippedRowBatch.import_id) == owning_import.id))
    owning_import.restorable_contact_count = 0


def _find_first_batch(session: Session, owning_import: Import) -> SkippedRowBatch | None:
    return session.exec(
        select(SkippedRowBatch)
        .where(SkippedRowBatch.import_id == owning_import.id)
        .order_by(col(SkippedRowBatch.id))
        .limit(1)
    ).first()


def _has_readable_rows(session: Session, settings: Settings, owning_import: Import) -> bool:
    """Rows that were stored under an earlier SECRET_KEY count as expired."""
    batch = _find_first_batch(session, owning_import)
    if batch is None:
        return False
    try:
        _create_cipher(settings).decrypt(batch.content)
    except InvalidToken:
        return False
    return True


def _create_cipher(settings: Settings) -> Fernet:
    return create_cipher(settings.secret_key.get_secret_value(), KEY_CONTEXT)
