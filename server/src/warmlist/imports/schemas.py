from typing import Literal
from uuid import UUID

from pydantic import Field

from warmlist.contacts.models import SourceKind
from warmlist.core.schemas import ApiSchema, Instant
from warmlist.imports.models import ImportStatus, MatchedBy, SourceStatus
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
    is_account: bool = Field(description="It read a connected account, which Undo disconnects.")
    label: str | None = Field(description="The name of the file or account.")
    started_at: Instant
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
    meeting_count: int = Field(description="A calendar's meetings with contacts or suggestions.")
    touch_count: int = Field(description="The touches that the import logged.")
    issues: list[ImportIssue]
    is_older_export: bool
    restorable_contact_count: int = Field(
        description="The deleted contacts that can be added back."
    )
    undo_status: Literal["available", "running", "done", "unavailable"]
    undoable_until: Instant | None
    removed_contact_count: int
    kept_contact_count: int = Field(
        description="Created contacts that Undo kept for their additions."
    )
    restored_contact_count: int


class ImportHistory(ApiSchema):
    imports: list[ImportSummary]


class ImportMergeEntry(ApiSchema):
    contact_id: UUID
    contact_name: str
    imported_name: str
    matched_by: MatchedBy
    is_over_plan_limit: bool


class ImportMergePage(ApiSchema):
    total_count: int
    merges: list[ImportMergeEntry]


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
