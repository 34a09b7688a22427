from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import StringConstraints

from warmlist.briefcase.file_metadata import MAX_NAME_LENGTH
from warmlist.core.schemas import ApiSchema, PastInstant
from warmlist.sync.base_schemas import SyncedRecord, WritableFields

FileName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=MAX_NAME_LENGTH,
        pattern=r"^[^\x00-\x1f\x7f]*$",
    ),
]


class BriefcaseFileRecord(SyncedRecord):
    name: str
    mime: str
    size_bytes: int


class BriefcaseFileFields(WritableFields):
    name: FileName


class BriefcaseUpload(ApiSchema):
    id: UUID
    file: UploadFile
    # Overrides the part's filename, which React Native percent-encodes.
    name: str | None = None
    # The device's time. Edits that it made since then must not be superseded by the upload.
    created_at: PastInstant | None = None
