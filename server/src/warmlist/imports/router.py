from uuid import UUID

from fastapi import APIRouter

from warmlist.auth.dependencies import CurrentUser
from warmlist.core.dependencies import DatabaseSession
from warmlist.imports import service
from warmlist.imports.deferred_cadence import set_cadence_deferred
from warmlist.imports.schemas import (
    DeferredCadenceRequest,
    ImportSummary,
)
from warmlist.imports.summary import build_summary
from warmlist.sync.writes import begin_write

router = APIRouter(prefix="/imports", tags=["imports"])


@router.get("/{import_id}")
def get_import(import_id: UUID, session: DatabaseSession, user: CurrentUser) -> ImportSummary:
    return build_summary(service.get_owned_import(session, import_id, user.id))


@router.put("/{import_id}/deferred-cadence")
def update_deferred_cadence(
    import_id: UUID, body: DeferredCadenceRequest, session: DatabaseSession, user: CurrentUser
) -> ImportSummary:
    """Clear, or set again, the deferred cadence of the contacts that the import created."""
    write = begin_write(session, user.id)
    owned_import = service.get_owned_import(session, import_id, user.id)
    set_cadence_deferred(write, owned_import, body.is_cadence_deferred)
    return build_summary(owned_import)
