from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.contacts.models import SourceKind
from warmlist.core.clock import get_current_time, get_local_date
from warmlist.core.dependencies import DatabaseSession
from warmlist.core.rate_limits import RateLimit
from warmlist.imports import service
from warmlist.imports.deferred_cadence import set_cadence_deferred
from warmlist.imports.dependencies import ImportContext
from warmlist.imports.inputs import open_input, require_contacts, require_input_of_kind
from warmlist.imports.preview import build_preview
from warmlist.imports.rows import MAX_IMPORT_BYTE_COUNT
from warmlist.imports.schemas import (
    DeferredCadenceRequest,
    ImportAccepted,
    ImportPreview,
    ImportPreviewRequest,
    ImportRequest,
    ImportSummary,
    TableKind,
)
from warmlist.imports.summary import build_summary
from warmlist.sync.writes import begin_write

# A larger input is parsed only by the job, which fails it with the same code.
MAX_PRECHECKED_ROW_COUNT = 200
IMPORT_RATE_LIMIT = RateLimit("imports", max_requests=120, window=timedelta(minutes=10))
PREVIEW_RATE_LIMIT = RateLimit("import previews", max_requests=120, window=timedelta(minutes=10))

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post(
    "/{kind}/preview",
    max_body_size=MAX_IMPORT_BYTE_COUNT,
    dependencies=[Depends(limit_user_requests(PREVIEW_RATE_LIMIT))],
)
def preview_import(kind: TableKind, body: ImportPreviewRequest) -> ImportPreview:
    """Find the header row and suggest a field for each column. Nothing is stored."""
    return build_preview(kind, body.rows)


@router.post(
    "/{kind}",
    status_code=HTTPStatus.ACCEPTED,
    max_body_size=MAX_IMPORT_BYTE_COUNT,
    dependencies=[Depends(limit_user_requests(IMPORT_RATE_LIMIT))],
)
def start_import(
    kind: SourceKind,
    body: ImportRequest,
    context: ImportContext,
    session: DatabaseSession,
    user: CurrentUser,
) -> ImportAccepted:
    """Queue an import. The wrong file is refused with a code that names the cause."""
    require_input_of_kind(kind, body)
    if body.account is not None and (kind == "addressbook" or kind == "mail"):
        account_import = context.services.connect_account(
            session, context.settings, user.id, kind=kind, credentials=body.account, tier=body.tier
        )
        return ImportAccepted(id=account_import.id)
    today = get_local_date(get_current_time(), user.timezone)
    import_input = open_input(kind, body, user.phone_region, today)
    if import_input.row_count <= MAX_PRECHECKED_ROW_COUNT:
        require_contacts(import_input.parse())
    serialized_request = service.serialize_request(body)
    write = begin_write(session, user.id)
    return ImportAccepted(
        id=service.start_payload_import(write, kind, body.tier, serialized_request).id
    )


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
