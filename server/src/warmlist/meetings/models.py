from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from warmlist.core.models import SyncedRow, create_pull_index

# The predicate of a partial index. A query must contain it literally to use the index.
IS_PENDING = "meetings.deleted_at IS NULL AND NOT meetings.has_ended"


class Meeting(SyncedRow, table=True):
    """One occurrence of a calendar event. A cancelled one is a tombstone, which can be restored."""

    __tablename__ = "meetings"
    __table_args__ = (
        create_pull_index(),
        Index("ix_meetings_pending", "user_id", "ends_at", postgresql_where=text(IS_PENDING)),
    )

    title: str
    starts_at: datetime
    ends_at: datetime
    contact_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    # The user has answered or dismissed "How did it go?".
    is_reviewed: bool = False
    # Its touches have been logged.
    has_ended: bool = False
    # The hashed identity of the event in each feed that reports it, by feed key.
    event_keys: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    # Changes when the event's attendees do.
    attendees_digest: str = ""
    # The highest iCalendar SEQUENCE of the event so far, by which an old file is recognised.
    sequence: int = 0
    import_id: UUID | None = None


class ContactSuggestion(SyncedRow, table=True):
    """A person whom the user meets repeatedly, and who is not a contact."""

    __tablename__ = "contact_suggestions"
    __table_args__ = (create_pull_index(),)

    name: str
    email: str
    # Upcoming meetings too, which `meeting_count` and `last_met_at` leave out.
    meeting_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    meeting_count: int
    last_met_at: datetime
    is_dismissed: bool = False
    import_id: UUID | None = None


class CalendarFeed(SQLModel, table=True):
    """An account, an ICS address or a phone whose events are refreshed."""

    __tablename__ = "calendar_feeds"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    key: str = Field(primary_key=True)
    # The server reads the feed with the user's calendar `ConnectorAccount`.
    is_account: bool
    # The import that connected the feed. Its Undo covers what the refreshes have added.
    import_id: UUID
