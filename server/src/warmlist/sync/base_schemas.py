"""The base classes of a collection's schemas."""

from uuid import UUID

from pydantic import ConfigDict

from warmlist.core.schemas import ApiSchema, Instant


class SyncedRecord(ApiSchema):
    """What devices receive. Each field names a column of the collection's table."""

    id: UUID
    created_at: Instant
    updated_at: Instant
    deleted_at: Instant | None
    version: int


class ContactChildRecord(SyncedRecord):
    contact_id: UUID


class WritableFields(ApiSchema):
    """What devices may write. A field without a default is required only to create a record."""

    model_config = ConfigDict(validate_assignment=True)
