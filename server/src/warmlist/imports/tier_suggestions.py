"""Suggests top and warm contacts from mail frequency and recent touches."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from warmlist.contacts.visibility import IS_ACTIVE
from warmlist.core.clock import get_current_time
from warmlist.imports.schemas import TierSuggestion

MAX_SUGGESTION_COUNT = 50
# More weekly contacts than this would fill a week's shortlists on their own.
MAX_TOP_SUGGESTION_COUNT = 15
MIN_TOP_MAIL_COUNT = 10
MIN_WARM_MAIL_COUNT = 3
TOP_RECENCY = timedelta(days=90)
WARM_RECENCY = timedelta(days=180)
MAIL_RECENCY = timedelta(days=365)

# An hourly refresh sees only new mail, so the days with a mail touch can outnumber the count.
_SELECT_CANDIDATES = text(f"""
    SELECT * FROM (
        SELECT contacts.id, name, company, last_touch_at,
               greatest(sent_mail_count, count(*) FILTER (WHERE source = 'mail')) AS mail_count,
               max(at) FILTER (WHERE source IS DISTINCT FROM 'mail') AS last_other_touch_at
        FROM contacts JOIN touches ON contact_id = contacts.id AND touches.deleted_at IS NULL
        WHERE contacts.user_id = :user_id AND {IS_ACTIVE} AND tier = 'other'
          AND cadence_days IS NULL AND last_touch_at >= :mail_cutoff
        GROUP BY contacts.id
    ) AS candidates
    WHERE mail_count >= :min_mail_count OR last_other_touch_at >= :warm_cutoff
    ORDER BY mail_count DESC, last_touch_at DESC, id
    LIMIT :limit
""")  # noqa: S608 - only constants are interpolated


def suggest_tiers(session: Session, user_id: UUID) -> list[TierSuggestion]:
    now = get_current_time()
    parameters = {
        "user_id": user_id,
        "mail_cutoff": now - MAIL_RECENCY,
        "warm_cutoff": now - WARM_RECENCY,
        "min_mail_count": MIN_WARM_MAIL_COUNT,
        "limit": MAX_SUGGESTION_COUNT,
    }
    rows = session.connection().execute(_SELECT_CANDIDATES, parameters).all()
    top_ids = [
        row.id
        for row in rows
        if row.mail_count >= MIN_TOP_MAIL_COUNT and row.last_touch_at >= now - TOP_RECENCY
    ][:MAX_TOP_SUGGESTION_COUNT]
    return [
        TierSuggestion(
            contact_id=row.id,
            name=row.name,
            company=row.company,
            tier="top" if row.id in top_ids else "warm",
            reason="frequent_mail" if row.mail_count >= MIN_WARM_MAIL_COUNT else "recent_touch",
            sent_mail_count=row.mail_count,
            last_touch_at=row.last_touch_at,
        )
        for row in rows
    ]
