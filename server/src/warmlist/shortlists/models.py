import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, String, UniqueConstraint, false, text
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, SyncedRow, create_pull_index

ShortlistReason = Literal["overdue", "signal", "followup", "upcoming", "deferred"]
ShortlistItemState = Literal["open", "done", "snoozed", "skipped"]

# The reasons of items that only fill a list, as opposed to its candidates.
FILL_REASONS: tuple[ShortlistReason, ...] = ("upcoming", "deferred")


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
    # The contact's `last_touch_at` when the item was listed. Only a later touch settles the item.
    listed_touch_at: datetime.datetime | None = None
    # The user did something about the item, which makes a provisional list final.
    is_acted_on: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
