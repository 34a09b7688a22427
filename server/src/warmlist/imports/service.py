"""The life cycle of an import and of its source connection."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from warmlist.contact_slots.service import fill_contact_slots
from warmlist.contacts.models import Contact, SourceKind, Tier
from warmlist.core.errors import NotFoundError
from warmlist.imports.input_schemas import StoredImportRequest
from warmlist.imports.models import Import, ImportMerge, ImportPayload, SourceConnection
from warmlist.imports.payloads import load_payload, store_payload
from warmlist.jobs.queue import enqueue_task
from warmlist.sync.writes import WriteContext

IMPORT_TASK = "import"
UNDO_PERIOD = timedelta(days=30)
MAX_HISTORY_LENGTH = 100


def create_import(
    write: WriteContext,
    kind: SourceKind,
    tier: Tier,
    *,
    is_refresh: bool = False,
    is_account: bool = False,
) -> Import:
    """Record an import. The caller queues a task with its id under the payload key `import_id`."""
    new_import = Import(
        user_id=write.user.id,
        kind=kind,
        tier=tier,
        is_account=is_account,
        is_refresh=is_refresh,
        undoable_until=None if is_refresh else write.now + UNDO_PERIOD,
        started_at=write.now,
    )
    write.session.add(new_import)
    if not is_refresh and not is_account:
        assign_source_connection(write, new_import)
    write.session.flush()
    return new_import


def assign_source_connection(write: WriteContext, new_import: Import) -> None:
    """Make `new_import` the one that its source shows. A source with an account shows no file."""
    connection = find_source_connection(write, new_import.kind) or SourceConnection(
        user_id=write.user.id, kind=new_import.kind, status="importing"
    )
    if new_import.is_account:
        connection.account_label = new_import.label or connection.account_label
    elif connection.account_label is not None:
        return
    connection.deleted_at = None
    connection.last_import_id = new_import.id
    write.save_row(connection)
    update_source_connection(write, new_import)


def start_payload_import(
    write: WriteContext,
    kind: SourceKind,
    tier: Tier,
    serialized_request: bytes,
    label: str | None,
) -> Import:
    new_import = create_import(write, kind, tier)
    new_import.label = label
    store_payload(write.session, new_import.id, serialized_request)
    enqueue_task(write.session, IMPORT_TASK, write.user.id, {"import_id": str(new_import.id)})
    return new_import


def load_request(session: Session, import_id: UUID) -> StoredImportRequest | None:
    """Return the stored request, or None when the import has ended."""
    content = load_payload(session, import_id)
    return None if content is None else StoredImportRequest.decompress(content)


def get_owned_import(session: Session, import_id: UUID, user_id: UUID) -> Import:
    found_import = session.get(Import, import_id)
    if found_import is None or found_import.user_id != user_id:
        raise NotFoundError(f"Import {import_id} does not exist")
    return found_import


def list_started_imports(session: Session, user_id: UUID) -> Sequence[Import]:
    return session.exec(
        select(Import)
        .where(Import.user_id == user_id, ~col(Import.is_refresh))
        .order_by(col(Import.started_at).desc(), col(Import.id))
        .limit(MAX_HISTORY_LENGTH)
    ).all()


def activate_imported_contacts(write: WriteContext, current_import: Import) -> None:
    """Fill the free slots from this import alone, not with the remains of an unwanted one."""
    joined_ids = select(ImportMerge.contact_id).where(ImportMerge.import_id == current_import.id)
    is_created = col(Contact.import_id) == current_import.id
    fill_contact_slots(write, is_created | col(Contact.id).in_(joined_ids))


def find_running_import(write: WriteContext, import_id: UUID) -> Import | None:
    found_import = write.session.get(Import, import_id, populate_existing=True)
    return found_import if found_import and found_import.status == "importing" else None


def fail_import(write: WriteContext, import_id: UUID, error_code: str) -> None:
    """End a running import as failed. The batches that it has committed stay."""
    if running_import := find_running_import(write, import_id):
        activate_imported_contacts(write, running_import)
        end_import(write, running_import, error_code)


def end_import(write: WriteContext, ended_import: Import, error_code: str | None = None) -> None:
    ended_import.status = "failed" if error_code else "done"
    ended_import.error = error_code
    ended_import.progressed_at = write.now
    # The digest of a small file could confirm a guess at a contact who is later deleted.
    ended_import.rows_digest = None
    write.session.exec(delete(ImportPayload).where(col(ImportPayload.import_id) == ended_import.id))
    update_source_connection(write, ended_import)


def find_source_connection(write: WriteContext, kind: SourceKind) -> SourceConnection | None:
    return write.session.exec(
        select(SourceConnection).where(
            SourceConnection.user_id == write.user.id, SourceConnection.kind == kind
        )
    ).first()


def update_source_connection(write: WriteContext, current_import: Import) -> None:
    """Show `current_import` on its connection, unless the user has started a later import."""
    connection = find_source_connection(write, current_import.kind)
    if connection is None or connection.deleted_at is not None:
        return
    if connection.last_import_id == current_import.id:
        connection.processed_count = current_import.processed_count
        connection.total_count = current_import.total_count
        connection.created_count = current_import.created_count
    elif not _is_refresh_result(current_import, connection):
        return
    connection.status = current_import.status
    connection.error = current_import.error
    if current_import.status == "done":
        connection.last_sync_at = write.now
    write.save_row(connection)


def _is_refresh_result(current_import: Import, connection: SourceConnection) -> bool:
    has_account = connection.account_label is not None
    is_idle = "importing" not in (current_import.status, connection.status)
    return current_import.is_refresh and current_import.is_account == has_account and is_idle


def rewind_source_connection(write: WriteContext, undone_import: Import) -> None:
    """Show the source's previous import instead of `undone_import`."""
    connection = find_source_connection(write, undone_import.kind)
    if connection is None or connection.last_import_id != undone_import.id:
        return
    earlier_imports = (
        item
        for item in list_started_imports(write.session, write.user.id)
        if item.kind == connection.kind and item.status == "done" and item.undo_status is None
    )
    if connection.account_label is not None:
        connection.created_count = undone_import.kept_contact_count
    elif previous_import := next(earlier_imports, None):
        connection.last_import_id = previous_import.id
        update_source_connection(write, previous_import)
        connection.last_sync_at = previous_import.progressed_at
    else:
        connection.deleted_at, connection.last_sync_at = write.now, None
    write.save_row(connection)
