from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, func, select

from warmlist.briefcase.file_metadata import normalize_file_name, normalize_mime
from warmlist.briefcase.models import BriefcaseFile
from warmlist.briefcase.schemas import BriefcaseUpload
from warmlist.core.errors import ConflictError
from warmlist.core.storage import StoredFile
from warmlist.sync.ownership import find_repeated_row
from warmlist.sync.writes import WriteContext

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_BRIEFCASE_BYTES = 2 * 1024 * 1024 * 1024
MAX_FILE_COUNT = 5000
DELETE_CONTENT_TASK = "delete-briefcase-content"


def list_files(session: Session, user_id: UUID) -> Sequence[BriefcaseFile]:
    return session.exec(
        select(BriefcaseFile)
        .where(BriefcaseFile.user_id == user_id, col(BriefcaseFile.deleted_at).is_(None))
        .order_by(col(BriefcaseFile.created_at).desc(), col(BriefcaseFile.id))
    ).all()


def add_file(write: WriteContext, upload: BriefcaseUpload, stored: StoredFile) -> BriefcaseFile:
    """Create the record for `stored`. A repeated `upload.id` returns the earlier record instead."""
    if earlier_file := find_repeated_row(write.session, BriefcaseFile, upload.id, write.user.id):
        return earlier_file

    _require_free_space(write, stored.size_bytes)
    name = normalize_file_name(upload.name or upload.file.filename)
    file = BriefcaseFile(
        id=upload.id,
        user_id=write.user.id,
        created_at=upload.created_at or write.now,
        updated_at=upload.created_at or write.now,
        name=name,
        mime=normalize_mime(upload.file.content_type, name),
        size_bytes=stored.size_bytes,
        storage_path=stored.key,
    )
    write.save_row(file)
    return file


def _require_free_space(write: WriteContext, size_bytes: int) -> None:
    file_count, used_bytes = write.session.exec(
        select(func.count(), func.coalesce(func.sum(BriefcaseFile.size_bytes), 0)).where(
            BriefcaseFile.user_id == write.user.id, col(BriefcaseFile.deleted_at).is_(None)
        )
    ).one()
    if file_count >= MAX_FILE_COUNT:
        raise ConflictError(
            f"a briefcase holds at most {MAX_FILE_COUNT} files",
            code="too_many_briefcase_files",
            details={"limit": MAX_FILE_COUNT},
        )
    if used_bytes + size_bytes > MAX_BRIEFCASE_BYTES:
        raise ConflictError(
            f"a briefcase holds at most {MAX_BRIEFCASE_BYTES} bytes, and {used_bytes} are used",
            code="briefcase_full",
            details={"maxBytes": MAX_BRIEFCASE_BYTES},
        )
