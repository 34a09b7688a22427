"""Undoes an import in one transaction.

A source joins in by storing `import_id` in the rows that it creates, and by changing existing
contacts through `merging`, which records the values that it replaces.
"""

from sqlmodel import col, delete, select

from warmlist.contact_slots.service import fill_contact_slots
from warmlist.contacts.models import Contact, Touch
from warmlist.contacts.touch_effects import apply_touch_effects
from warmlist.core.errors import ConflictError
from warmlist.imports.events import ImportUndone
from warmlist.imports.history.deleted_rows import discard_deleted_rows
from warmlist.imports.history.undo_rows import (
    count_kept_contacts,
    remove_contacts,
    remove_other_rows,
)
from warmlist.imports.history.undo_values import revert_merges
from warmlist.imports.models import Import, ImportMerge
from warmlist.imports.reports import erase_cell_values
from warmlist.imports.service import rewind_source_connection
from warmlist.jobs.queue import enqueue_task
from warmlist.signals.undo import revert_imported_profiles
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext, reset_sync_epoch

UNDO_TASK = "undo-import"
# A larger import is undone by a worker.
MAX_INLINE_ROW_COUNT = 2000


def start_undo(write: WriteContext, target_import: Import) -> None:
    """Repeating the request changes nothing."""
    if target_import.undo_status is not None:
        return
    if not target_import.is_undoable(write.now):
        raise ConflictError(
            f"import {target_import.id} is running, changed nothing or is too old to undo",
            code="import_not_undoable",
        )
    if target_import.applied_count <= MAX_INLINE_ROW_COUNT:
        undo_import(write, target_import)
    else:
        target_import.undo_status = "running"
        enqueue_task(write.session, UNDO_TASK, write.user.id, {"import_id": str(target_import.id)})


def undo_import(write: WriteContext, target_import: Import) -> None:
    import_id = target_import.id
    changed_ids = revert_merges(write, import_id)
    target_import.restored_contact_count = len(changed_ids)
    target_import.removed_contact_count = remove_contacts(write, import_id, changed_ids)
    publish_event(write, ImportUndone(import_id, target_import.kind))
    touched_ids = write.session.exec(
        select(Touch.contact_id).where(Touch.user_id == write.user.id, Touch.import_id == import_id)
    ).all()
    remove_other_rows(write, import_id)
    revert_imported_profiles(write, import_id)
    apply_touch_effects(write, set(touched_ids))
    _forget_import(write, target_import)
    # The contacts of later imports may have gone over the plan limit for lack of these slots.
    fill_contact_slots(write, col(Contact.created_at) >= target_import.started_at)
    # The removed rows leave no tombstones, which only a full pull conveys.
    reset_sync_epoch(write)


def _forget_import(write: WriteContext, undone_import: Import) -> None:
    """Remove whatever would make the same file import differently a second time."""
    is_created = col(Contact.import_id) == undone_import.id
    is_deleted = col(Contact.deleted_at).is_not(None)
    write.update_rows(Contact, is_created, is_deleted, removed_key_hashes=[])
    if undone_import.kind == "network":
        has_messages = col(Contact.message_count) > 0
        write.update_rows(
            Contact, is_created, has_messages, message_count=0, conversation_month_count=0
        )
    undone_import.kept_contact_count = count_kept_contacts(write, undone_import.id)
    write.session.exec(delete(ImportMerge).where(col(ImportMerge.import_id) == undone_import.id))
    discard_deleted_rows(write.session, undone_import)
    erase_cell_values(undone_import)
    undone_import.latest_connected_on = undone_import.undoable_until = None
    undone_import.undo_status = "done"
    rewind_source_connection(write, undone_import)
