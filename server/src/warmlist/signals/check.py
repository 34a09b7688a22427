"""The signal check of one user."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import text

from warmlist.signals.dependencies import OpenerRequest, OpenerWriter, SignalServices
from warmlist.signals.events import DetectedSignal
from warmlist.signals.milestones import mark_expired_milestones_read
from warmlist.signals.summaries import format_summary
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

MAX_NOTE_AGE = timedelta(days=90)

INSERT_SIGNALS = text("""
    INSERT INTO signals (
        id, user_id, version, created_at, updated_at, detected_at, dismissed,
        contact_id, source_key, type, kind, summary, opener, event, read
    )
    SELECT gen_random_uuid(), :user_id, :version, :now, :now, :now, false, signal.*
    FROM json_to_recordset(CAST(:records AS json)) AS signal (
        contact_id uuid, source_key text, type text, kind text, summary text, opener text,
        event jsonb, read boolean
    )
    ON CONFLICT (source_key) DO NOTHING
""")

SELECT_RECENT_NOTES = text("""
    SELECT contact_id, string_agg(text, '. ') AS notes FROM (
        SELECT contact_id, note AS text FROM touches
        WHERE contact_id = ANY(:contact_ids) AND deleted_at IS NULL AND note <> '' AND at > :cutoff
        UNION ALL
        SELECT contact_id, text FROM extractions
        WHERE contact_id = ANY(:contact_ids) AND deleted_at IS NULL AND accepted
          AND created_at > :cutoff
    ) AS note GROUP BY contact_id
""")


def check_user_signals(write: WriteContext, services: SignalServices) -> int:
    """Store what the signal detector finds, and return the number of new signals."""
    mark_expired_milestones_read(write)
    signals = services.signal_detector.detect_signals(write)
    return store_signals(write, signals, services.draft_generator)


def store_signals(
    write: WriteContext, signals: Sequence[DetectedSignal], opener_writer: OpenerWriter
) -> int:
    notes_by_contact_id = _load_recent_notes(write, [signal.contact_id for signal in signals])
    records = [
        {
            "contact_id": signal.contact_id,
            "source_key": signal.source_key,
            "type": signal.event.kind.signal_type,
            "kind": signal.event.kind,
            "summary": format_summary(signal.event),
            "opener": opener_writer.write_opener(
                OpenerRequest(
                    signal.event,
                    write.today,
                    write.user.voice_sample,
                    seed=signal.contact_id.int,
                    recent_notes=notes_by_contact_id.get(signal.contact_id, ""),
                )
            ),
            "event": signal.event,
            "read": signal.is_read,
        }
        for signal in signals
    ]
    return execute_with_records(write, INSERT_SIGNALS, records)


def _load_recent_notes(write: WriteContext, contact_ids: list[UUID]) -> dict[UUID, str]:
    if not contact_ids:
        return {}
    parameters = {"contact_ids": contact_ids, "cutoff": write.now - MAX_NOTE_AGE}
    rows = write.session.connection().execute(SELECT_RECENT_NOTES, parameters)
    return {row.contact_id: row.notes for row in rows}
