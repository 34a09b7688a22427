from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from warmlist.auth.dependencies import CurrentUser
from warmlist.core.dependencies import Context, DatabaseSession
from warmlist.imports import service
from warmlist.imports.dependencies import ImportContext
from warmlist.imports.history.deleted_rows import start_restoration
from warmlist.imports.history.merge_log import list_merges
from warmlist.imports.history.older_exports import apply_older_export
from warmlist.imports.history.undo import start_undo
from warmlist.imports.schemas import ImportHistory, ImportMergePage, ImportSummary
from warmlist.imports.summary import build_summary
from warmlist.sync.writes import begin_write

router = APIRouter(prefix="/imports", tags=["imports"])


@router.get("")
def list_imports(session: DatabaseSession, user: CurrentUser) -> ImportHistory:
    """Return the latest 100 imports that the user started, newest first."""
    imports = service.list_started_imports(session, user.id)
    return ImportHistory(imports=[build_summary(item) for item in imports])


@router.get("/{import_id}/merges")
def list_import_merges(
    import_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
    limit: Annotated[int, Query(ge=1, le=500)] = 100,
) -> ImportMergePage:
    """Return the rows that joined a contact and brought something new to it."""
    owned_import = service.get_owned_import(session, import_id, user.id)
    return list_merges(session, owned_import.id, offset, limit)


@router.post("/{import_id}/undo")
def undo_import(import_id: UUID, session: DatabaseSession, user: CurrentUser) -> ImportSummary:
    """Undo the import. For a large one, `undoStatus` is `running` until a worker has finished."""
    write = begin_write(session, user.id)
    owned_import = service.get_owned_import(session, import_id, user.id)
    start_undo(write, owned_import)
    return build_summary(owned_import)


@router.post("/{import_id}/use-anyway")
def use_older_export(
    import_id: UUID, context: ImportContext, session: DatabaseSession, user: CurrentUser
) -> ImportSummary:
    """Apply the titles and companies of an export that was judged older."""
    write = begin_write(session, user.id)
    owned_import = service.get_owned_import(session, import_id, user.id)
    apply_older_export(write, owned_import, context.services)
    return build_summary(owned_import)


@router.post("/{import_id}/restore-deleted")
def restore_deleted_contacts(
    import_id: UUID, context: Context, session: DatabaseSession, user: CurrentUser
) -> ImportSummary:
    """Import the rows that were skipped as deleted. `status` is `importing` until they are in."""
    write = begin_write(session, user.id)
    owned_import = service.get_owned_import(session, import_id, user.id)
    start_restoration(write, context.settings, owned_import)
    return build_summary(owned_import)
