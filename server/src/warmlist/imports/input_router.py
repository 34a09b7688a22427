"""The routes that preview and start an import."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, File
from sqlmodel import Session

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.auth.large_bodies import ImportRoute
from warmlist.contacts.models import SourceKind
from warmlist.core.clock import get_current_time, get_local_date
from warmlist.core.dependencies import DatabaseSession
from warmlist.core.rate_limits import RateLimit
from warmlist.core.storage import MULTIPART_OVERHEAD_BYTES
from warmlist.core.text import clean_text
from warmlist.core.users import User
from warmlist.imports import service
from warmlist.imports.dependencies import ImportContext
from warmlist.imports.input_schemas import (
    FileKind,
    FilePreviewUpload,
    FileUpload,
    ImportAccepted,
    ImportPreview,
    ImportPreviewRequest,
    ImportRequest,
    StoredImportRequest,
    TableKind,
)
from warmlist.imports.inputs import open_input, require_contacts, require_input_of_kind
from warmlist.imports.preview import build_table_preview
from warmlist.imports.rows import MAX_IMPORT_BYTE_COUNT
from warmlist.imports.uploads import preview_upload, read_upload
from warmlist.sync.writes import begin_write

# A larger input is parsed only by the job, which fails it with the same code.
MAX_PRECHECKED_ROW_COUNT = 200
MAX_UPLOAD_BYTE_COUNT = MAX_IMPORT_BYTE_COUNT + MULTIPART_OVERHEAD_BYTES
IMPORT_RATE_LIMIT = RateLimit("imports", max_requests=120, window=timedelta(minutes=10))
PREVIEW_RATE_LIMIT = RateLimit("import previews", max_requests=120, window=timedelta(minutes=10))

router = APIRouter(prefix="/imports", tags=["imports"], route_class=ImportRoute)


@router.post(
    "/{kind}/preview",
    max_body_size=MAX_IMPORT_BYTE_COUNT,
    dependencies=[Depends(limit_user_requests(PREVIEW_RATE_LIMIT))],
)
def preview_import(kind: TableKind, body: ImportPreviewRequest) -> ImportPreview:
    """Find the header row and suggest a field for each column. Nothing is stored."""
    return build_table_preview(kind, body.rows)


@router.post(
    "/{kind}/file/preview",
    max_body_size=MAX_UPLOAD_BYTE_COUNT,
    dependencies=[Depends(limit_user_requests(PREVIEW_RATE_LIMIT))],
)
def preview_file_import(
    kind: FileKind, upload: Annotated[FilePreviewUpload, File()], user: CurrentUser
) -> ImportPreview:
    """Describe a .vcf or a sheet of an .xlsx. Nothing is stored."""
    return preview_upload(kind, upload, user.phone_region)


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
            session,
            context.settings,
            user.id,
            kind=kind,
            credentials=body.account,
            tier=body.tier,
            has_notes_consent=bool(body.has_notes_consent),
        )
        return ImportAccepted(id=account_import.id)
    return _queue_import(session, user, kind, StoredImportRequest.model_construct(**dict(body)))


@router.post(
    "/{kind}/file",
    status_code=HTTPStatus.ACCEPTED,
    max_body_size=MAX_UPLOAD_BYTE_COUNT,
    dependencies=[Depends(limit_user_requests(IMPORT_RATE_LIMIT))],
)
def start_file_import(
    kind: FileKind,
    upload: Annotated[FileUpload, File()],
    session: DatabaseSession,
    user: CurrentUser,
) -> ImportAccepted:
    """Queue the import of a .vcf or of a sheet of an .xlsx."""
    return _queue_import(session, user, kind, read_upload(kind, upload))


def _queue_import(
    session: Session, user: User, kind: SourceKind, request: StoredImportRequest
) -> ImportAccepted:
    today = get_local_date(get_current_time(), user.timezone)
    import_input = open_input(kind, request, user.phone_region, today)
    if import_input.row_count <= MAX_PRECHECKED_ROW_COUNT:
        require_contacts(import_input.parse())
    serialized_request = request.compress()
    write = begin_write(session, user.id)
    label = clean_text(request.file_name or "") or None
    new_import = service.start_payload_import(write, kind, request.tier, serialized_request, label)
    return ImportAccepted(id=new_import.id)
