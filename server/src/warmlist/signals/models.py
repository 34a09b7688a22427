from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, String, false, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from warmlist.core.models import ContactChildRow, create_pull_index
from warmlist.signals.events import SignalKind, SignalType


class Signal(ContactChildRow, table=True):
    __tablename__ = "signals"
    __table_args__ = (
        create_pull_index(),
        Index(
            "ix_signals_unread",
            "user_id",
            postgresql_where=text("deleted_at IS NULL AND NOT read AND NOT dismissed"),
        ),
    )

    type: SignalType = Field(sa_type=String)
    kind: SignalKind = Field(sa_type=String)
    summary: str
    opener: str
    # A serialized `SignalEvent`, from which drafts are written.
    event: dict[str, Any] = Field(sa_type=JSONB)
    source_key: str = Field(unique=True)
    detected_at: datetime
    read: bool = False
    # Only a touch marked the signal read, so deleting that touch makes it unread again.
    is_read_by_touch: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    dismissed: bool = False


class ProfileObservation(SQLModel, table=True):
    """A title and company as one source reported them. A row is added when either changes."""

    __tablename__ = "profile_observations"
    __table_args__ = (
        Index("ix_profile_observations_pending", "contact_id", postgresql_where=text("is_pending")),
    )

    contact_id: UUID = Field(foreign_key="contacts.id", ondelete="CASCADE", primary_key=True)
    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    # A source kind, or "user".
    source: str
    import_id: UUID | None = None
    title: str | None = None
    company: str | None = None
    # The values to compare with. Both are `None` for a baseline.
    previous_title: str | None = None
    previous_company: str | None = None
    # True until the signal check has made that comparison.
    is_pending: bool = False
    # The contact's values that this observation overwrote.
    replaced_title: str | None = None
    replaced_company: str | None = None
