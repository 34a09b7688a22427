import datetime
from uuid import UUID

from warmlist.core.schemas import ApiSchema, CalendarDate
from warmlist.shortlists.models import ShortlistItemState, ShortlistReason
from warmlist.sync.base_schemas import ContactChildRecord, SyncedRecord, WritableFields


class ShortlistRecord(SyncedRecord):
    date: datetime.date


class ShortlistItemFields(WritableFields):
    state: ShortlistItemState
    snoozed_until: CalendarDate | None = None


class ShortlistItemRecord(ContactChildRecord):
    shortlist_id: UUID
    date: datetime.date
    rank: int
    reason: ShortlistReason
    state: ShortlistItemState
    snoozed_until: datetime.date | None


class ShortlistEntry(ApiSchema):
    id: UUID
    contact_id: UUID
    rank: int
    reason: ShortlistReason
    state: ShortlistItemState


class ShortlistResponse(ApiSchema):
    date: datetime.date
    items: list[ShortlistEntry]
