"""Loads the records that a draft may be based on. Transcripts are never read."""

from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import text
from sqlmodel import Session

from warmlist.contacts.models import Contact
from warmlist.core.errors import NotFoundError
from warmlist.core.users import User
from warmlist.drafts.generator import (
    ContactFact,
    DraftRequest,
    FollowUpFact,
    GeneratedDraft,
    NoteFact,
    SignalFact,
    TouchFact,
)
from warmlist.drafts.schemas import DraftCreation
from warmlist.signals.events import SignalEvent
from warmlist.signals.milestones import UNREAD_MILESTONE_LIFETIME

MAX_JOB_SIGNAL_AGE = timedelta(days=90)

# One round trip. Without a requested signal or follow-up, it takes the newest signal not yet
# answered by a touch.
SELECT_FACTS = text("""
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
            SELECT channel, at FROM touches WHERE contact_id = :contact_id AND deleted_at IS NULL
            ORDER BY at DESC LIMIT 1
        ) AS touch) AS last_touch,
        ARRAY(SELECT to_json(follow_up) FROM (
            SELECT id, text, due_date, owner, coalesce(id = :follow_up_id, false) AS is_requested
            FROM follow_ups
            WHERE contact_id = :contact_id AND deleted_at IS NULL
              AND coalesce(id = :follow_up_id, NOT done AND owner = 'user')
            ORDER BY due_date NULLS LAST, created_at DESC LIMIT 10
        ) AS follow_up) AS follow_ups,
        ARRAY(SELECT to_json(note) FROM (
            SELECT text, recorded_at AS at, kind = 'interest' AS is_interest, rank
            FROM extractions JOIN voice_notes ON voice_notes.id = voice_note_id
            WHERE extractions.contact_id = :contact_id AND extractions.deleted_at IS NULL
              AND accepted AND kind <> 'followup'
            UNION ALL
            SELECT note, at, false, 0 FROM touches
            WHERE contact_id = :contact_id AND deleted_at IS NULL AND note <> ''
            ORDER BY at DESC, is_interest DESC, rank LIMIT 30
        ) AS note) AS notes,
        ARRAY(SELECT to_json(draft) FROM (
            SELECT subject, body, based_on, sent FROM drafts
            WHERE contact_id = :contact_id AND deleted_at IS NULL
            ORDER BY created_at DESC, version DESC LIMIT 8
        ) AS draft) AS drafts
""")


class _Signal(BaseModel):
    id: UUID
    event: SignalEvent
    opener: str


class _Touch(BaseModel):
    channel: str
    at: datetime


class _Note(BaseModel):
    text: str
    at: datetime
    is_interest: bool


class _Draft(BaseModel):
    subject: str | None
    body: str
    based_on: tuple[str, ...]
    sent: bool


class _Facts(BaseModel):
    signal: _Signal | None
    last_touch: _Touch | None
    follow_ups: tuple[FollowUpFact, ...]
    notes: list[_Note]
    drafts: list[_Draft]


def load_draft_request(
    session: Session,
    user: User,
    contact: Contact,
    creation: DraftCreation,
    *,
    now: datetime,
    regeneration_index: int,
) -> tuple[DraftRequest, UUID | None]:
    """Return the generator's input, and the id of the signal in it."""
    parameters = {
        "contact_id": contact.id,
        "signal_id": creation.signal_id,
        "follow_up_id": creation.follow_up_id,
        "is_pro": user.plan == "pro",
        "last_touch_at": contact.last_touch_at,
        "milestone_cutoff": now - UNREAD_MILESTONE_LIFETIME,
        "job_signal_cutoff": now - MAX_JOB_SIGNAL_AGE,
    }
    row = session.connection().execute(SELECT_FACTS, parameters).one()
    facts = _Facts.model_validate(row, from_attributes=True)
    signal, touch, zone = facts.signal, facts.last_touch, ZoneInfo(user.timezone)
    if creation.signal_id and signal is None:
        raise NotFoundError(f"contact {contact.id} has no signal {creation.signal_id}")
    if creation.follow_up_id and not facts.follow_ups:
        raise NotFoundError(f"contact {contact.id} has no follow-up {creation.follow_up_id}")
    request = DraftRequest(
        channel=creation.channel,
        local_time=now.astimezone(zone),
        contact=ContactFact(contact.name, contact.title, contact.company),
        sender_name=user.display_name,
        voice_sample=user.voice_sample,
        signal=SignalFact(signal.event, signal.opener) if signal else None,
        last_touch=TouchFact(touch.channel, touch.at.astimezone(zone).date()) if touch else None,
        follow_ups=facts.follow_ups,
        notes=tuple(
            NoteFact(note.text, note.at.astimezone(zone).date(), note.is_interest)
            for note in facts.notes
        ),
        recent_drafts=tuple(GeneratedDraft(draft.subject, draft.body) for draft in facts.drafts),
        last_sent_labels=next((draft.based_on for draft in facts.drafts if draft.sent), ()),
        regeneration_index=regeneration_index,
        seed=creation.id.int,
    )
    return request, signal.id if signal else None
