from uuid import UUID

from warmlist.core.schemas import ApiSchema
from warmlist.duplicates.models import DuplicateConfidence, DuplicateReason
from warmlist.sync.base_schemas import ContactChildRecord, WritableFields


class DuplicatePairFields(WritableFields):
    is_dismissed: bool = False


class DuplicatePairRecord(ContactChildRecord):
    other_contact_id: UUID
    reason: DuplicateReason
    confidence: DuplicateConfidence
    is_dismissed: bool


class MergeRequest(ApiSchema):
    target_contact_id: UUID


class DuplicateScanResult(ApiSchema):
    new_pair_count: int
