from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from warmlist.auth.dependencies import CurrentUser
from warmlist.auth.large_bodies import UploadRoute
from warmlist.briefcase import service
from warmlist.briefcase.models import BriefcaseFile
from warmlist.briefcase.schemas import BriefcaseFileRecord, BriefcaseUpload
from warmlist.core.context import AppContext
from warmlist.core.dependencies import Context, DatabaseSession
from warmlist.core.errors import NotFoundError
from warmlist.core.storage import MULTIPART_OVERHEAD_BYTES, StoredFile
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.writes import begin_write

# The desktop client has the same origin, so uploaded HTML or SVG must never run as a page.
DOWNLOAD_HEADERS = {"Content-Security-Policy": "default-src 'none'; sandbox"}

router = APIRouter(prefix="/briefcase", tags=["briefcase"], route_class=UploadRoute)


@router.get("")
def list_briefcase_files(session: DatabaseSession, user: CurrentUser) -> list[BriefcaseFileRecord]:
    """Return the user's files, newest first."""
    files = service.list_files(session, user.id)
    return [BriefcaseFileRecord.model_validate(file) for file in files]


@router.post("", max_body_size=service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_briefcase_file(
    upload: Annotated[BriefcaseUpload, File()], context: Context, user: CurrentUser
) -> BriefcaseFileRecord:
    """Store a file of up to 25 MB. Repeating an `id` changes nothing."""
    stored = await context.storage.save_file(user.id, upload.file, service.MAX_FILE_BYTES)
    file = await run_in_threadpool(_commit_upload, context, user.id, upload, stored)
    return BriefcaseFileRecord.model_validate(file)


@router.get(
    "/{file_id}/content",
    response_class=FileResponse,
    responses={200: {"content": {"*/*": {}}}},
)
def download_briefcase_file(
    file_id: UUID, context: Context, session: DatabaseSession, user: CurrentUser
) -> FileResponse:
    """Stream a file to its owner, as an attachment."""
    file = get_owned_row(session, BriefcaseFile, file_id, user.id)
    path = context.storage.get_path(file.storage_path)
    if not path.is_file():
        raise NotFoundError(f"the content of BriefcaseFile {file_id} is not in storage")
    return FileResponse(path, headers=DOWNLOAD_HEADERS, media_type=file.mime, filename=file.name)


def _commit_upload(
    context: AppContext, user_id: UUID, upload: BriefcaseUpload, stored: StoredFile
) -> BriefcaseFile:
    """Record `stored`, and delete its bytes if the upload is refused or is a repetition."""
    with context.open_session() as session:
        # A failed commit is outside this block: it may have succeeded, so the bytes must stay.
        try:
            file = service.add_file(begin_write(session, user_id), upload, stored)
        except Exception:
            context.storage.delete_file(stored.key)
            raise
    if file.storage_path != stored.key:
        context.storage.delete_file(stored.key)
    return file
