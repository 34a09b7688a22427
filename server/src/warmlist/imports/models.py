from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, String, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from warmlist.contacts.models import SourceKind, Tier
from warmlist.core.clock import get_current_time
from warmlist.core.models import SyncedRow, create_pull_index

ImportStatus = Literal["importing", "done", "failed"]
SourceStatus = Literal["connected", "importing", "done", "failed"]


class SourceConnection(SyncedRow, table=True):
    """The state of one source, which mirrors the latest import that the user started."""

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
    # A scheduled refresh of a connected account, which the user did not start.
    is_refresh: bool = False
    status: ImportStatus = Field(default="importing", sa_type=String)
    error: str | None = None
    progressed_at: datetime = Field(default_factory=get_current_time)

    # Identifies the rows that `processed_count` indexes, so that only the same rows are resumed.
    rows_digest: str | None = None
    total_count: int = 0
    processed_count: int = 0
    created_count: int = 0
    merged_count: int = 0
    other_tier_count: int = 0
    over_plan_limit_count: int = Field(
        default=0, sa_column_kwargs={"name": "over_limit_contact_count"}
    )
    duplicate_pair_count: int = 0
    # False once the user has started the cadence of the created contacts.
    is_cadence_deferred: bool = True
    # A serialized `IssueReport`.
    report: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)


class ImportPayload(SQLModel, table=True):
    """An import's request as compressed JSON. It is deleted when the import ends."""

    __tablename__ = "import_payloads"

    import_id: UUID = Field(foreign_key="imports.id", ondelete="CASCADE", primary_key=True)
    content: bytes
