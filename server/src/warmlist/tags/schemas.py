from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from warmlist.core.schemas import WITHOUT_NUL
from warmlist.sync.base_schemas import ContactChildRecord, SyncedRecord, WritableFields
from warmlist.tags.models import DEFAULT_TAG_COLOR


class TagFields(WritableFields):
    name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), WITHOUT_NUL
    ]
    color: Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")] = DEFAULT_TAG_COLOR


class TagRecord(SyncedRecord):
    name: str
    color: str
    merged_into_id: UUID | None


class ContactTagFields(WritableFields):
    contact_id: UUID
    tag_id: UUID


class ContactTagRecord(ContactChildRecord):
    tag_id: UUID
