"""Loads the records that a draft may be based on. Transcripts are never read."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlmodel import Session

from warmlist.contacts.models import Contact
from warmlist.core.errors import NotFoundError
from warmlist.core.users import User
from warmlist.drafts.generator import Person
from warmlist.drafts.records import DraftRecords
from warmlist.drafts.schemas import DraftCreation
from warmlist.signals.milestones import UNREAD_MILESTONE_LIFETIME

MAX_JOB_SIGNAL_AGE = timedelta(days=90)

# One round trip, whose columns are fields of `DraftRecords`. Without a requested signal or
# follow-up, it takes the newest signal not yet answered by a touch.
SELECT_RECORDS = text("""
    SELECT
        (SELECT to_json(signal) FROM (
            SELECT id, event, opener FROM signals
            WHERE contact_id = :contact_id AND deleted_at IS NULL AND :is_pro AND coalesce(
                id = :signal_id,
                CAST(:follow_up_id AS uuid) IS NULL AND NOT dismissed AND detected_at > greatest(
                    :last_touch_at,
                    CASE type WHEN 'milestone' THEN :milestone_cutoff ELSE :job_signal_cutoff END
                )
            )
            ORDER BY detected_at DESC, type = 'milestone' LIMIT 1
        ) AS signal) AS signal,
        (SELECT to_json(touch) FROM (
            SELECT channel, note, CAST(timezone(:timezone, at) AS date) AS occurred_on FROM touches
            WHERE contact_id = :contact_id AND deleted_at IS NULL ORDER BY at DESC LIMIT 1
        ) AS touch) AS last_touch,
        ARRAY(SELECT to_json(follow_up) FROM (
            SELECT id, text, created_at, due_date, owner,
                coalesce(id = :follow_up_id, false) AS is_requested
            FROM follow_ups
            WHERE contact_id = :contact_id AND deleted_at IS NULL AND NOT done
              -- A date from a note, such as "Lease expires", is nothing that the user owes.
              AND (id = :follow_up_id OR NOT EXISTS (
                  SELECT FROM extractions WHERE extractions.id = follow_ups.id AND kind = 'date'
              ))
            ORDER BY is_requested DESC, due_date NULLS LAST, created_at, id LIMIT 10
        ) AS follow_up) AS follow_ups,
        EXISTS(
            SELECT FROM follow_ups WHERE id = :follow_up_id AND contact_id = :contact_id
        ) AS has_requested_follow_up,
        ARRAY(SELECT to_json(note) FROM (
            SELECT *, CAST(timezone(:timezone, at) AS date) AS noted_on FROM (
                SELECT extractions.id, text, recorded_at AS at, rank
                FROM extractions JOIN voice_notes ON voice_notes.id = voice_note_id
                WHERE extractions.contact_id = :contact_id AND extractions.deleted_at IS NULL
                  AND accepted AND kind <> 'followup' AND NOT is_touch_note
                UNION ALL
                SELECT id, note, at, 0 FROM touches
                WHERE contact_id = :contact_id AND deleted_at IS NULL AND note <> ''
                ORDER BY at DESC, rank DESC LIMIT 30
            ) AS latest_note
        ) AS note ORDER BY at, rank, id) AS notes,
        (SELECT CAST(timezone(:timezone, max(recorded_at)) AS date) FROM voice_notes
            WHERE contact_id = :contact_id AND deleted_at IS NULL
        ) AS last_noted_on,
        coalesce((
            SELECT based_on FROM drafts
            WHERE contact_id = :contact_id AND deleted_at IS NULL AND sent
            ORDER BY created_at DESC, version DESC LIMIT 1
        ), '{}') AS last_sent_labels,
        ARRAY(
            SELECT json_build_object('subject', subject, 'body', body) FROM drafts
            WHERE contact_id = :contact_id AND deleted_at IS NULL
            ORDER BY created_at DESC, version DESC LIMIT 8
        ) AS contact_drafts,
        ARRAY(
            SELECT json_build_object('subject', subject, 'body', left(body, 1000)) FROM drafts
            WHERE user_id = :user_id AND deleted_at IS NULL ORDER BY version DESC LIMIT 24
        ) AS account_drafts
""")

_RECORDS_ADAPTER = TypeAdapter(DraftRecords)


def load_draft_records(
    session: Session,
    user: User,
    creation: DraftCreation,
    *,
    contact: Contact,
    other_contact: Contact | None,
    now: datetime,
) -> DraftRecords:
    parameters = {
        "user_id": user.id,
        "timezone": user.timezone,
        "contact_id": contact.id,
        "signal_id": creation.signal_id,
        "follow_up_id": creation.follow_up_id,
        "is_pro": user.plan == "pro",
        "last_touch_at": contact.last_touch_at,
        "milestone_cutoff": now - UNREAD_MILESTONE_LIFETIME,
        "job_signal_cutoff": now - MAX_JOB_SIGNAL_AGE,
    }
    row = session.connection().execute(SELECT_RECORDS, parameters).mappings().one()
    if creation.signal_id and row["signal"] is None:
        raise NotFoundError(f"contact {contact.id} has no signal {creation.signal_id}")
    if creation.follow_up_id and not row["has_requested_follow_up"]:
        raise NotFoundError(f"contact {contact.id} has no follow-up {creation.follow_up_id}")
    return _RECORDS_ADAPTER.validate_python(
        {
            **row,
            "today": now.astimezone(ZoneInfo(user.timezone)).date(),
            "contact": _build_person(contact),
            "other_contact": other_contact and _build_person(other_contact),
            "sender_name": user.display_name,
            "voice_sample": user.voice_sample,
        }
    )


def _build_person(contact: Contact) -> Person:
    return Person(contact.name, contact.nickname, contact.title, contact.company, contact.location)
