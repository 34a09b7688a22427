from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Identity, Index, String, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from warmlist.contacts.models import SourceKind, Tier
from warmlist.core.clock import get_current_time
from warmlist.core.models import SyncedRow, create_pull_index

ImportStatus = Literal["importing", "done", "failed"]
SourceStatus = Literal["connected", "importing", "done", "failed"]
MatchedBy = Literal["source_id", "profile_url", "email", "phone", "connection"]


class SourceConnection(SyncedRow, table=True):
    """The state of one source, which mirrors its account, or else its latest import."""

    __tablename__ = "source_connections"
    __table_args__ = (create_pull_index(), UniqueConstraint("user_id", "kind"))

    kind: SourceKind = Field(sa_type=String)
    status: SourceStatus = Field(sa_type=String)
    last_sync_at: datetime | None = None
    error: str | None = None
    account_label: str | None = None
    processed_count: int = 0
    total_count: int = 0
    created_count: int = 0
    last_import_id: UUID | None = None


class Import(SQLModel, table=True):
    __tablename__ = "imports"
    __table_args__ = (Index(None, "progressed_at", postgresql_where=text("status = 'importing'")),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    kind: SourceKind = Field(sa_type=String)
    tier: Tier = Field(sa_type=String)
    # The name of the file or account.
    label: str | None = None
    # A scheduled refresh of a connected account, which the user did not start.
    is_refresh: bool = False
    # It reads a connected account, not a file or a phone.
    is_account: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    status: ImportStatus = Field(default="importing", sa_type=String)
    error: str | None = None
    started_at: datetime = Field(default_factory=get_current_time)
    progressed_at: datetime = Field(default_factory=get_current_time)

    # Identifies the rows that `processed_count` indexes, so that only the same rows are resumed.
    rows_digest: str | None = None
    total_count: int = 0
    processed_count: int = 0
    created_count: int = 0
    # The rows that created or joined a contact.
    applied_count: int = 0
    other_tier_count: int = 0
    over_plan_limit_count: int = Field(
        default=0, sa_column_kwargs={"name": "over_limit_contact_count"}
    )
    duplicate_pair_count: int = 0
    meeting_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    touch_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    # False once the user has started the cadence of the created contacts.
    is_cadence_deferred: bool = True
    # A serialized `IssueReport`.
    report: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)

    latest_connected_on: date | None = None
    is_older_export: bool = False
    # The number of rows in the import's `SkippedRowBatch` rows.
    restorable_contact_count: int = 0

    undoable_until: datetime | None = None
    undo_status: Literal["running", "done"] | None = Field(default=None, sa_type=String)
    removed_contact_count: int = 0
    kept_contact_count: int = 0
    restored_contact_count: int = 0

    def is_undoable(self, now: datetime) -> bool:
        is_recent = self.undoable_until is not None and now < self.undoable_until
        is_idle = self.status != "importing" and self.undo_status is None
        return is_recent and is_idle and (self.applied_count > 0 or self.meeting_count > 0)


class ImportMerge(SQLModel, table=True):
    """A row of an import that joined a contact and brought something new to it."""

    __tablename__ = "import_merges"

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    import_id: UUID = Field(foreign_key="imports.id", ondelete="CASCADE", index=True)
    contact_id: UUID = Field(foreign_key="contacts.id", ondelete="CASCADE", index=True)
    imported_name: str
    matched_by: MatchedBy = Field(sa_type=String)
    # The row's job, which an older export applies only on request.
    title: str | None = None
    company: str | None = None
    # Each `ContactState` field that the row changed, before and after.
    previous_values: dict[str, Any] = Field(sa_type=JSONB)
    written_values: dict[str, Any] = Field(sa_type=JSONB)


class SkippedRowBatch(SQLModel, table=True):
    """The encrypted rows of one batch that belong to deleted contacts."""

    __tablename__ = "skipped_row_batches"

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    import_id: UUID = Field(foreign_key="imports.id", ondelete="CASCADE", index=True)
    content: bytes


class ImportPayload(SQLModel, table=True):
    """An import's request as compressed JSON. It is deleted when the import ends."""

    __tablename__ = "import_payloads"

    import_id: UUID = Field(foreign_key="imports.id", ondelete="CASCADE", primary_key=True)
    content: bytes
