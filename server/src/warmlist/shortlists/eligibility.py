"""Loads the few contacts that can make a shortlist, without scanning the user's network."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import text

from warmlist.contacts.models import HAS_DEFERRED_CADENCE, HAS_OWN_CADENCE, HAS_TIER_CADENCE
from warmlist.contacts.visibility import IS_ACTIVE
from warmlist.shortlists.ranking import EligibleContact
from warmlist.sync.writes import WriteContext

FOLLOW_UP_HORIZON = timedelta(days=2)

IS_AVAILABLE = """
    (snoozed_until IS NULL OR snoozed_until <= :today)
    AND contacts.id <> ALL(CAST(:listed_contact_ids AS uuid[]))
"""

# Within a tier, and among deferred contacts, index order is ranking order, so the first
# `:shortlist_size` of each are enough. Contacts with a bonus or their own cadence all compete.
SELECT_ELIGIBLE_CONTACTS = text(f"""
    WITH signalled AS (
        SELECT contact_id FROM signals
        WHERE :has_signals AND user_id = :user_id
          AND deleted_at IS NULL AND NOT read AND NOT dismissed
    ), followed_up AS (
        SELECT contact_id FROM follow_ups
        WHERE user_id = :user_id AND deleted_at IS NULL AND NOT done AND due_date <= :horizon
    ), eligible AS (
        SELECT contact_id FROM signalled
        UNION SELECT contact_id FROM followed_up
        UNION SELECT id FROM contacts WHERE user_id = :user_id AND {HAS_OWN_CADENCE}
        UNION SELECT nearest.id
        FROM (VALUES ('top'), ('warm'), ('other')) AS tiers (name), LATERAL (
            SELECT id FROM contacts
            WHERE user_id = :user_id AND tier = tiers.name
              AND {HAS_TIER_CADENCE} AND {IS_AVAILABLE}
            ORDER BY next_due_at, last_listed_on, id LIMIT :shortlist_size
        ) AS nearest
        UNION (
            SELECT id FROM contacts
            WHERE user_id = :user_id AND {HAS_DEFERRED_CADENCE} AND {IS_AVAILABLE}
            ORDER BY last_listed_on, id LIMIT :shortlist_size
        )
    )
    SELECT id, tier, cadence_days, is_cadence_deferred, next_due_at, last_touch_at, last_listed_on,
           id IN (SELECT contact_id FROM signalled) AS has_unread_signal,
           id IN (SELECT contact_id FROM followed_up) AS has_due_follow_up
    FROM contacts
    WHERE id = ANY(ARRAY(SELECT contact_id FROM eligible)) AND {IS_ACTIVE} AND {IS_AVAILABLE}
""")  # noqa: S608 - only constants are interpolated


def load_eligible_contacts(
    write: WriteContext, listed_contact_ids: list[UUID]
) -> list[EligibleContact]:
    rows = write.session.connection().execute(
        SELECT_ELIGIBLE_CONTACTS,
        {
            "user_id": write.user.id,
            "today": write.today,
            "horizon": write.today + FOLLOW_UP_HORIZON,
            "has_signals": write.user.plan == "pro",
            "shortlist_size": write.user.shortlist_size,
            "listed_contact_ids": listed_contact_ids,
        },
    )
    return [EligibleContact(*row) for row in rows]
