import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, String, UniqueConstraint, text
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, SyncedRow, create_pull_index

ShortlistReason = Literal["overdue", "signal", "followup", "upcoming", "deferred"]
ShortlistItemState = Literal["open", "done", "snoozed", "skipped"]


class Shortlist(SyncedRow, table=True):
    __tablename__ = "shortlists"
    __table_args__ = (
        create_pull_index(),
        UniqueConstraint("user_id", "date"),
        Index(None, "user_id", postgresql_where=text("is_email_pending")),
    )

    date: datetime.date
    # `None` until the shortlist hour; then whether the morning email is still to be sent.
    is_email_pending: bool | None = None


class ShortlistItem(ContactChildRow, table=True):
    __tablename__ = "shortlist_items"
    __table_args__ = (create_pull_index(),)

    shortlist_id: UUID = Field(foreign_key="shortlists.id", ondelete="CASCADE", index=True)
    date: datetime.date
    rank: int
    reason: ShortlistReason = Field(sa_type=String)
    state: ShortlistItemState = Field(default="open", sa_type=String)
    snoozed_until: datetime.date | None = None
