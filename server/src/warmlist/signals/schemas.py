from warmlist.core.schemas import ApiSchema, Instant
from warmlist.signals.events import SignalKind, SignalType
from warmlist.sync.base_schemas import ContactChildRecord, WritableFields


class SignalFields(WritableFields):
    read: bool
    dismissed: bool


class SignalRecord(ContactChildRecord):
    type: SignalType
    kind: SignalKind
    summary: str
    opener: str
    detected_at: Instant
    read: bool
    dismissed: bool


class SignalList(ApiSchema):
    signals: list[SignalRecord]
