"""Runs a parsed import in committed batches. A second run resumes where the first stopped."""

import hashlib
from collections.abc import Callable, Sequence
from uuid import UUID

from sqlmodel import func, select

from warmlist.contacts.models import Contact
from warmlist.contacts.visibility import IS_OVER_PLAN_LIMIT_CLAUSE
from warmlist.core.context import AppContext
from warmlist.core.users import User
from warmlist.duplicates.pairs import count_open_pairs
from warmlist.duplicates.scan import detect_duplicates
from warmlist.imports.events import ContactsImported
from warmlist.imports.history.deleted_rows import (
    discard_deleted_rows,
    store_deleted_rows,
    take_deleted_rows,
)
from warmlist.imports.history.older_exports import record_export_date
from warmlist.imports.merging.batch import BatchMerger
from warmlist.imports.models import Import
from warmlist.imports.reports import store_report
from warmlist.imports.row_list import ParsedImport, RowList
from warmlist.imports.rows import ImportRow
from warmlist.imports.service import (
    activate_imported_contacts,
    end_import,
    find_running_import,
    update_source_connection,
)
from warmlist.signals.check import check_user_signals
from warmlist.signals.dependencies import SignalServices
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext, begin_write

# Bounds the time for which a batch holds the user's write lock.
BATCH_SIZE = 2000
MAX_BATCH_TOUCH_COUNT = 5000


def run_import(
    context: AppContext[SignalServices], import_id: UUID, parsed_import: ParsedImport
) -> None:
    """Merge `parsed_import` and end the import. Stops early if the import was ended elsewhere."""
    with context.open_session() as session:
        started_import = session.get_one(Import, import_id)
        user = session.get_one(User, started_import.user_id)
        merger = BatchMerger(session, user, started_import.kind)
        if parsed_import.rows:
            # The slow first load runs without the lock; each batch catches up on later changes.
            merger.refresh_index(session, user)

    rows_digest = _compute_digest(parsed_import.rows)

    def merge_next_batch(write: WriteContext, current_import: Import) -> bool:
        if current_import.rows_digest != rows_digest:
            _restart_import(write, current_import, parsed_import, rows_digest)
        if batch := _slice_batch(parsed_import.rows, current_import.processed_count):
            plan = merger.merge_batch(write, current_import, batch)
            store_deleted_rows(write.session, context.settings, current_import, plan.deleted_rows)
            current_import.processed_count += len(batch)
        return bool(batch)

    _run_batches(context, started_import, merger, merge_next_batch)


def run_restoration(context: AppContext[SignalServices], import_id: UUID) -> None:
    """Merge the rows that the import skipped as deleted, and end it again."""
    with context.open_session() as session:
        started_import = session.get_one(Import, import_id)
        user = session.get_one(User, started_import.user_id)
        merger = BatchMerger(session, user, started_import.kind, should_skip_deleted=False)

    def merge_next_batch(write: WriteContext, current_import: Import) -> bool:
        if batch := take_deleted_rows(write.session, context.settings, current_import):
            merger.merge_batch(write, current_import, batch)
        return bool(batch)

    _run_batches(context, started_import, merger, merge_next_batch)


def _run_batches(
    context: AppContext[SignalServices],
    started_import: Import,
    merger: BatchMerger,
    merge_next_batch: Callable[[WriteContext, Import], bool],
) -> None:
    """Commit after each batch, until `merge_next_batch` returns False because none is left."""
    while True:
        with context.open_session() as session:
            write = begin_write(session, started_import.user_id)
            current_import = find_running_import(write, started_import.id)
            if current_import is None:
                return
            if not merge_next_batch(write, current_import):
                merger.release_index()
                if current_import.created_count > 0 or merger.has_updated_contacts:
                    detect_duplicates(write, current_import.id)
                _finish_import(context, write, current_import)
                return
            current_import.progressed_at = write.now
            update_source_connection(write, current_import)


def _compute_digest(rows: RowList) -> str:
    digest = hashlib.sha256()
    for index, row in enumerate(rows):
        digest.update((f"\n{row.external_id}" if index else row.external_id).encode())
    return digest.hexdigest()


def _restart_import(
    write: WriteContext, current_import: Import, parsed_import: ParsedImport, rows_digest: str
) -> None:
    """Begin at the first row. An account that is fetched again can give other rows."""
    if current_import.rows_digest is not None:
        discard_deleted_rows(write.session, current_import)
    current_import.rows_digest = rows_digest
    current_import.total_count = len(parsed_import.rows)
    current_import.processed_count = 0
    current_import.applied_count = 0
    store_report(current_import, parsed_import.report)
    record_export_date(write, current_import, parsed_import.rows)


def _slice_batch(rows: RowList, start_index: int) -> Sequence[ImportRow]:
    batch = rows.read_page_from(start_index)[:BATCH_SIZE]
    touch_count = 0
    for index, row in enumerate(batch):
        touch_count += len(row.touches)
        if touch_count >= MAX_BATCH_TOUCH_COUNT:
            return batch[: index + 1]
    return batch


def _finish_import(
    context: AppContext[SignalServices], write: WriteContext, current_import: Import
) -> None:
    if current_import.total_count > 0:
        publish_event(write, ContactsImported())
        if write.user.plan == "free":
            activate_imported_contacts(write, current_import)
            current_import.over_plan_limit_count = _count_contacts_over_plan_limit(
                write, current_import
            )
        check_user_signals(write, context.services)
        current_import.duplicate_pair_count = count_open_pairs(write.session, write.user.id)
    end_import(write, current_import)


def _count_contacts_over_plan_limit(write: WriteContext, current_import: Import) -> int:
    return write.session.exec(
        select(func.count()).where(
            Contact.user_id == write.user.id,
            Contact.import_id == current_import.id,
            IS_OVER_PLAN_LIMIT_CLAUSE,
        )
    ).one()
