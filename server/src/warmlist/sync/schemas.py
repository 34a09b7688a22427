from typing import Any
from uuid import UUID

from pydantic import Field, create_model
from pydantic.alias_generators import to_snake

from warmlist.core.schemas import ApiSchema, ErrorResponse, Instant, PastInstant
from warmlist.sync.models import EditStatus
from warmlist.sync.registry import CollectionRegistry

MAX_EDITS_PER_PUSH = 1000


class Edit(ApiSchema):
    edit_id: UUID
    collection: str
    # `record` holds changed fields only, so a missing row is not created from it.
    is_update: bool = False
    # Validated edit by edit, so that a bad record does not block the others.
    record: dict[str, Any]


class EditHeader(ApiSchema):
    """The fields of `Edit.record` that all collections share."""

    id: UUID
    updated_at: PastInstant
    created_at: PastInstant | None = None
    deleted_at: PastInstant | None = None
    # With an undeletion, the record as the device last had it.
    snapshot: dict[str, Any] = Field(default_factory=dict)


class PushRequest(ApiSchema):
    edits: list[Edit] = Field(max_length=MAX_EDITS_PER_PUSH, fail_fast=True)

    def measure_text_length(self) -> int:
        values = (value for edit in self.edits for value in edit.record.values())
        return sum(len(value) for value in values if isinstance(value, str))


class EditResult(ApiSchema):
    edit_id: UUID
    status: EditStatus
    record: dict[str, Any] | None
    error: ErrorResponse | None


class PushResponse(ApiSchema):
    results: list[EditResult]
    server_time: Instant


class PullPreview(ApiSchema):
    """Describes a page that holds Today's records, ahead of a full pull that repeats them."""

    # The number of records in the pages that follow.
    record_count: int
    # The contacts whose records are all in this page.
    contact_ids: list[UUID]


class PullMetadata(ApiSchema):
    cursor: str
    has_more: bool
    is_reset: bool
    server_time: Instant
    preview: PullPreview | None = None


def create_pull_response_schema(collections: CollectionRegistry) -> type[PullMetadata]:
    """Return the schema of a page, whose `changes` has a list of records for each collection."""
    record_lists: dict[str, Any] = {
        to_snake(collection.name): list[collection.record_schema]  # type: ignore[name-defined]
        for collection in collections
    }
    changes_schema = create_model("SyncChanges", __base__=ApiSchema, **record_lists)
    return create_model("PullResponse", __base__=PullMetadata, changes=changes_schema)


class SocketAuthentication(ApiSchema):
    token: str
