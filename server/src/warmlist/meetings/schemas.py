from uuid import UUID

from warmlist.core.schemas import Instant
from warmlist.sync.base_schemas import SyncedRecord, WritableFields


class MeetingFields(WritableFields):
    is_reviewed: bool = False


class MeetingRecord(SyncedRecord):
    title: str
    starts_at: Instant
    ends_at: Instant
    contact_ids: list[UUID]
    is_reviewed: bool


class ContactSuggestionFields(WritableFields):
    is_dismissed: bool = False


class ContactSuggestionRecord(SyncedRecord):
    name: str
    email: str
    meeting_count: int
    last_met_at: Instant
    is_dismissed: bool
