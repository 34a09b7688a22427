from uuid import UUID

from pydantic import Field

from warmlist.core.schemas import ApiSchema
from warmlist.duplicates.models import DuplicateConfidence, DuplicateReason
from warmlist.sync.base_schemas import ContactChildRecord, WritableFields

MAX_BULK_MERGE_COUNT = 1000


class DuplicatePairFields(WritableFields):
    is_dismissed: bool = False


class DuplicatePairRecord(ContactChildRecord):
    other_contact_id: UUID
    reason: DuplicateReason
    confidence: DuplicateConfidence
    is_dismissed: bool


class MergeRequest(ApiSchema):
    target_contact_id: UUID


class BulkMergeRequest(ApiSchema):
    pair_ids: list[UUID] = Field(max_length=MAX_BULK_MERGE_COUNT)


class BulkMergeResult(ApiSchema):
    merged_count: int
    refused_count: int = Field(description="The pairs whose values one contact has no room for.")


class DuplicateScanResult(ApiSchema):
    new_pair_count: int
