"""Loads and saves many meetings at once, and keeps their touches in step."""

from collections.abc import Collection
from dataclasses import dataclass, field, fields
from datetime import datetime
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import ColumnExpressionArgument, select, text
from sqlmodel import col

from warmlist.core.models import get_table
from warmlist.meetings.models import Meeting
from warmlist.meetings.touches import update_meeting_touches
from warmlist.sync.writes import WriteContext


@dataclass(slots=True)
class MeetingState:
    """Each field is a column of `meetings`. Lists and dicts are replaced, never changed."""

    starts_at: datetime
    ends_at: datetime
    import_id: UUID | None
    id: UUID = field(default_factory=uuid4)
    title: str = ""
    contact_ids: list[UUID] = field(default_factory=list)
    is_reviewed: bool = False
    event_keys: dict[str, str] = field(default_factory=dict)
    attendees_digest: str = ""
    sequence: int = 0
    deleted_at: datetime | None = None

    def cancel(self, now: datetime) -> None:
        self.title, self.contact_ids, self.attendees_digest = "", [], ""
        self.deleted_at = self.deleted_at or now


_FIELD_NAMES = [item.name for item in fields(MeetingState)]

_WITH_RECORDS = """
    WITH record AS (
        SELECT *, deleted_at IS NULL AND ends_at <= :now AS has_ended
        FROM json_to_recordset(CAST(:records AS json)) AS record (
            id uuid, title text, starts_at timestamptz, ends_at timestamptz, contact_ids uuid[],
            is_reviewed boolean, event_keys jsonb, attendees_digest text, import_id uuid,
            deleted_at timestamptz, sequence integer
        )
    )
"""

# A touch whose time the user has changed stays where it is.
_MOVE_TOUCHES = """, moved_touch AS (
        UPDATE touches SET at = record.starts_at, version = :version
        FROM record JOIN meetings USING (id)
        WHERE touches.meeting_id = record.id AND record.has_ended
          AND touches.at = meetings.starts_at AND touches.at <> record.starts_at
        RETURNING touches.contact_id
    )
"""

_UPSERT_MEETINGS = """, saved_meeting AS (
        INSERT INTO meetings (
            id, title, starts_at, ends_at, contact_ids, is_reviewed, event_keys, attendees_digest,
            import_id, deleted_at, sequence, has_ended, user_id, version, created_at, updated_at
        )
        SELECT *, :user_id, :version, :now, :now FROM record
        ON CONFLICT (id) DO UPDATE SET
            title = excluded.title, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
            contact_ids = excluded.contact_ids, is_reviewed = excluded.is_reviewed,
            event_keys = excluded.event_keys, attendees_digest = excluded.attendees_digest,
            import_id = excluded.import_id, deleted_at = excluded.deleted_at,
            sequence = excluded.sequence, has_ended = excluded.has_ended, version = excluded.version
    )
    SELECT DISTINCT contact_id FROM moved_touch
"""

_SAVE_MEETINGS = text(_WITH_RECORDS + _MOVE_TOUCHES + _UPSERT_MEETINGS)


def load_meetings(
    write: WriteContext, *conditions: ColumnExpressionArgument[bool]
) -> list[MeetingState]:
    """Load the user's meetings that meet `conditions`, cancelled ones too."""
    write.session.flush()
    columns = [get_table(Meeting).c[name] for name in _FIELD_NAMES]
    statement = select(*columns).where(col(Meeting.user_id) == write.user.id, *conditions)
    return [MeetingState(*row) for row in write.session.connection().execute(statement)]


def save_meetings(write: WriteContext, meetings: Collection[MeetingState]) -> int:
    """Store `meetings`, correct their touches, and return the number of new touches."""
    if not meetings:
        return 0
    moved_contact_ids = write.execute(_SAVE_MEETINGS, {"records": to_json(list(meetings)).decode()})
    return update_meeting_touches(
        write, [meeting.id for meeting in meetings], set(moved_contact_ids.scalars())
    )


def cancel_meetings(write: WriteContext, *conditions: ColumnExpressionArgument[bool]) -> None:
    meetings = load_meetings(write, col(Meeting.deleted_at).is_(None), *conditions)
    for meeting in meetings:
        meeting.cancel(write.now)
    save_meetings(write, meetings)
