from uuid import UUID

from pydantic import Field

from warmlist.contacts.models import SourceKind
from warmlist.core.schemas import ApiSchema, Instant
from warmlist.imports.models import ImportStatus, SourceStatus
from warmlist.imports.rows import IssueCode
from warmlist.sync.base_schemas import SyncedRecord


class ImportIssueExample(ApiSchema):
    row_number: int | None
    value: str


class ImportIssue(ApiSchema):
    code: IssueCode
    count: int
    is_row_skipped: bool
    examples: list[ImportIssueExample]


class ImportSummary(ApiSchema):
    id: UUID
    kind: SourceKind
    status: ImportStatus
    error: str | None
    processed_count: int
    total_count: int
    created_count: int
    merged_count: int
    skipped_row_count: int
    over_plan_limit_count: int = Field(serialization_alias="overLimitContactCount")
    deferred_contact_count: int = Field(description="The contacts that the switch applies to.")
    is_cadence_deferred: bool
    duplicate_pair_count: int
    issues: list[ImportIssue]


class DeferredCadenceRequest(ApiSchema):
    is_cadence_deferred: bool


class SourceConnectionRecord(SyncedRecord):
    kind: SourceKind
    status: SourceStatus
    last_sync_at: Instant | None
    error: str | None
    account_label: str | None
    processed_count: int
    total_count: int
    created_count: int
    last_import_id: UUID | None
