from typing import Any

from sqlmodel import col, exists

from warmlist.briefcase.models import BriefcaseFile
from warmlist.briefcase.schemas import BriefcaseFileFields, BriefcaseFileRecord
from warmlist.briefcase.service import DELETE_CONTENT_TASK
from warmlist.contacts.models import Touch
from warmlist.jobs.queue import enqueue_task
from warmlist.sync.collection import Change, Collection
from warmlist.sync.writes import WriteContext


def update_sharing_touches(write: WriteContext, change: Change[BriefcaseFile]) -> None:
    """A touch holds only the name of the file that it shared, so it follows or loses that name."""
    file = change.row
    if not change.has_changed("name", "deleted_at"):
        return
    previous_name = change.previous_values.get("name", file.name)
    is_name_in_use = exists().where(
        col(BriefcaseFile.user_id) == write.user.id,
        col(BriefcaseFile.name) == previous_name,
        col(BriefcaseFile.id) != file.id,
    )
    write.update_rows(
        Touch,
        col(Touch.shared_file_name) == previous_name,
        ~is_name_in_use,
        shared_file_name=None if file.deleted_at else file.name,
    )


def queue_content_deletion(write: WriteContext, change: Change[BriefcaseFile]) -> None:
    """Leave the bytes to a task, which starts only if the record's deletion commits."""
    if change.row.deleted_at is not None:
        payload = {"storage_path": change.row.storage_path}
        enqueue_task(write.session, DELETE_CONTENT_TASK, write.user.id, payload)


def build_file_tombstone(write: WriteContext, _record: dict[str, Any]) -> BriefcaseFile:
    return BriefcaseFile(user_id=write.user.id, name="", mime="", size_bytes=0, storage_path="")


BRIEFCASE_FILES = Collection(
    name="briefcaseFiles",
    model=BriefcaseFile,
    record_schema=BriefcaseFileRecord,
    fields_schema=BriefcaseFileFields,
    can_delete=True,
    erased_values={"name": ""},
    storage_key_field="storage_path",
    build_tombstone=build_file_tombstone,
    before_save=update_sharing_touches,
    after_save=queue_content_deletion,
)
