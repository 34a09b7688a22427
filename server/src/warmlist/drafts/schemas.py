from uuid import UUID

from warmlist.core.schemas import ApiSchema, LongText, ShortText
from warmlist.drafts.generator import DraftChannel
from warmlist.sync.base_schemas import ContactChildRecord, WritableFields


class DraftFields(WritableFields):
    contact_id: UUID
    follow_up_id: UUID | None = None
    channel: DraftChannel
    subject: ShortText | None = None
    body: LongText
    sent: bool = False


class DraftRecord(ContactChildRecord):
    signal_id: UUID | None
    follow_up_id: UUID | None
    parent_draft_id: UUID | None
    channel: DraftChannel
    subject: str | None
    body: str
    based_on: list[str]
    is_generated: bool
    is_promise: bool
    sent: bool


class DraftCreation(ApiSchema):
    id: UUID
    contact_id: UUID
    channel: DraftChannel
    signal_id: UUID | None = None
    follow_up_id: UUID | None = None
    parent_draft_id: UUID | None = None
