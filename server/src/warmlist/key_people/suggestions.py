"""Suggests top and warm contacts from CRM customers, meetings, messages, mail and touches."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel import Session

from warmlist.core.clock import get_current_time
from warmlist.key_people.schemas import SuggestionReason, TierSuggestion

MAX_SUGGESTION_COUNT = 50
# More weekly contacts than this would leave a week's shortlists little room for anyone else.
MAX_TOP_SUGGESTION_COUNT = 25
MIN_TOP_MAIL_COUNT = 10
MIN_WARM_MAIL_COUNT = 3
MIN_TOP_MONTH_COUNT = 10
MIN_WARM_MONTH_COUNT = 3
# One month fewer is enough with this many messages and a recent touch: a new relationship.
MIN_NEW_MESSAGE_COUNT = 20
NEW_RELATIONSHIP_RECENCY = timedelta(days=60)
MIN_TOP_MEETING_COUNT = 6
MIN_WARM_MEETING_COUNT = 2
TOP_RECENCY = timedelta(days=90)
WARM_RECENCY = timedelta(days=180)
CORRESPONDENCE_RECENCY = timedelta(days=365)

# An hourly refresh sees only new mail, so the days with a mail touch can outnumber the count.
_SELECT_CANDIDATES = text("""
    SELECT id AS contact_id, name, title, company, evidence, last_touch_at, is_crm_customer,
           tier AS current_tier, is_cadence_deferred, is_over_plan_limit, history.sent_mail_count,
           message_count, conversation_month_count, meeting_count, has_frequent_messages
    FROM contacts, LATERAL (
        SELECT greatest(contacts.sent_mail_count, count(*) FILTER (WHERE source = 'mail'))
                   AS sent_mail_count,
               max(at) FILTER (WHERE source IS NULL OR source NOT IN ('mail', 'network'))
                   AS last_other_touch_at
        FROM touches WHERE contact_id = contacts.id AND deleted_at IS NULL
    ) AS history, LATERAL (
        SELECT conversation_month_count
                   + (message_count >= :min_message_count AND last_touch_at >= :new_cutoff)::integer
                   >= :min_month_count AS has_frequent_messages
    ) AS messages
    WHERE user_id = :user_id AND deleted_at IS NULL AND cadence_days IS NULL
      AND NOT is_archived AND NOT is_tier_confirmed
      AND (
          tier = 'other' OR is_cadence_deferred
          OR is_crm_customer AND tier = 'warm' AND 'tier' <> ALL(edited_fields)
      )
      AND (is_crm_customer OR last_touch_at >= :correspondence_cutoff)
      AND (
          is_crm_customer OR has_frequent_messages OR history.sent_mail_count >= :min_mail_count
          OR meeting_count >= :min_meeting_count OR last_other_touch_at >= :warm_cutoff
      )
    ORDER BY relevance DESC, last_touch_at DESC NULLS LAST, id
    LIMIT :limit
""")

Candidate = Row[*tuple[Any, ...]]


def suggest_tiers(session: Session, user_id: UUID) -> list[TierSuggestion]:
    now = get_current_time()
    parameters = {
        "user_id": user_id,
        "correspondence_cutoff": now - CORRESPONDENCE_RECENCY,
        "warm_cutoff": now - WARM_RECENCY,
        "new_cutoff": now - NEW_RELATIONSHIP_RECENCY,
        "min_mail_count": MIN_WARM_MAIL_COUNT,
        "min_month_count": MIN_WARM_MONTH_COUNT,
        "min_message_count": MIN_NEW_MESSAGE_COUNT,
        "min_meeting_count": MIN_WARM_MEETING_COUNT,
        "limit": MAX_SUGGESTION_COUNT,
    }
    rows = session.connection().execute(_SELECT_CANDIDATES, parameters).all()
    top_ids = [row.contact_id for row in rows if _is_top(row, now)][:MAX_TOP_SUGGESTION_COUNT]
    return [
        TierSuggestion(
            **row._asdict(),
            tier="top" if row.contact_id in top_ids else "warm",
            reason=_get_reason(row),
        )
        for row in rows
    ]


def _is_top(row: Candidate, now: datetime) -> bool:
    is_frequent = (
        row.sent_mail_count >= MIN_TOP_MAIL_COUNT
        or row.conversation_month_count >= MIN_TOP_MONTH_COUNT
        or row.meeting_count >= MIN_TOP_MEETING_COUNT
    )
    is_frequent_and_recent = is_frequent and row.last_touch_at >= now - TOP_RECENCY
    return bool(row.is_crm_customer or row.current_tier == "top" or is_frequent_and_recent)


def _get_reason(row: Candidate) -> SuggestionReason:
    if row.is_crm_customer:
        return "crm_customer"
    if row.meeting_count >= MIN_WARM_MEETING_COUNT:
        return "frequent_meetings"
    if row.has_frequent_messages:
        return "frequent_messages"
    return "frequent_mail" if row.sent_mail_count >= MIN_WARM_MAIL_COUNT else "recent_touch"
