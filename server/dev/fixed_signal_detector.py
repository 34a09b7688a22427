from sqlmodel import col, select

from warmlist.contacts.models import Contact
from warmlist.signals.events import DetectedSignal, SignalEvent, SignalKind
from warmlist.sync.writes import WriteContext


class FixedSignalDetector:
    """Gives the user's first three contacts one signal of each type."""

    def detect_signals(self, write: WriteContext) -> list[DetectedSignal]:
        events = [
            SignalEvent(
                kind=SignalKind.PROMOTION,
                occurred_on=write.today,
                previous_title="Manager",
                title="Director",
            ),
            SignalEvent(
                kind=SignalKind.NEW_COMPANY,
                occurred_on=write.today,
                previous_company="Northwind",
                company="Globex",
            ),
            SignalEvent(kind=SignalKind.ANNIVERSARY, occurred_on=write.today, year_count=5),
        ]
        contact_ids = write.session.exec(
            select(Contact.id)
            .where(Contact.user_id == write.user.id, col(Contact.deleted_at).is_(None))
            .order_by(col(Contact.created_at), col(Contact.name))
            .limit(len(events))
        )
        return [
            DetectedSignal(contact_id, f"fixed:{event.kind}", event)
            for contact_id, event in zip(contact_ids, events, strict=False)
        ]
