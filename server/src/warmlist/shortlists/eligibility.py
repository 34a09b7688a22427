"""Loads the few contacts that can make a shortlist, without scanning the user's network."""

# The statements interpolate constants only.
# ruff: noqa: S608

from collections.abc import Collection
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import TextClause, text

from warmlist.contacts.models import (
    HAS_DEFERRED_CADENCE,
    HAS_OWN_CADENCE,
    HAS_TIER_CADENCE,
    IS_UNTOUCHED_KEY_PERSON,
)
from warmlist.contacts.visibility import IS_ACTIVE
from warmlist.core.clock import get_local_date, get_utc_instant
from warmlist.imports.deferred_cadence import MAX_SMALL_IMPORT_COUNT
from warmlist.meetings.service import list_contacts_meeting_within_cadence
from warmlist.shortlists.ranking import ContactStatus
from warmlist.sync.writes import WriteContext

FOLLOW_UP_HORIZON = timedelta(days=2)

_IS_AVAILABLE = """
    NOT contacts.is_archived
    AND (snoozed_until IS NULL OR snoozed_until <= :today)
    AND (skipped_at IS NULL OR skipped_at < :day_start)
    AND contacts.id <> ALL(CAST(:contact_ids AS uuid[]))
"""
_NEEDS_TOUCH = f"{_IS_AVAILABLE} AND contacts.id <> ALL(CAST(:meeting_contact_ids AS uuid[]))"
_IS_UNREAD_SIGNAL = ":has_signals AND signals.deleted_at IS NULL AND NOT read AND NOT dismissed"
_IS_DUE_FOLLOW_UP = "follow_ups.deleted_at IS NULL AND NOT done AND due_date <= :horizon"

# A tier with more deferred contacts than a small import is an import's default, which says nothing
# about any one of them, so it ranks last, with `other`. The inner ORDER BY selects the index.
_DEFERRED_TIER_RANK = f"""coalesce(array_position(ARRAY(
    SELECT key_tier FROM unnest(ARRAY['top', 'warm']) AS key_tier
    WHERE NOT EXISTS (
        SELECT FROM contacts WHERE user_id = :user_id AND tier = key_tier AND {HAS_DEFERRED_CADENCE}
        ORDER BY last_listed_on OFFSET {MAX_SMALL_IMPORT_COUNT}
    )
    ORDER BY key_tier
), CAST(tier AS text)), 3)"""

_SELECT_STATUSES = f"""
    SELECT id, tier, cadence_days, is_cadence_deferred, relevance, next_due_at, last_touch_at,
           last_listed_on, snoozed_until, skipped_at, {_DEFERRED_TIER_RANK},
           (SELECT count(*) > 0 FROM signals
            WHERE contact_id = contacts.id AND {_IS_UNREAD_SIGNAL}),
           follow_up.due_date, follow_up.created_at
    FROM contacts, LATERAL (
        SELECT max(due_date) AS due_date, max(created_at) AS created_at FROM follow_ups
        WHERE contact_id = contacts.id AND {_IS_DUE_FOLLOW_UP}
    ) AS follow_up
    WHERE {IS_ACTIVE}
"""

_SELECT_BY_ID = text(f"{_SELECT_STATUSES} AND id = ANY(:contact_ids)")

# Each LIMIT follows the ranking's own order within its group, so no contact past it can be chosen.
_SELECT_ELIGIBLE = text(f"""
    WITH tiers (name) AS (VALUES ('top'), ('warm'), ('other')), signalled AS (
        SELECT contact.* FROM (
            SELECT DISTINCT contact_id FROM signals WHERE user_id = :user_id AND {_IS_UNREAD_SIGNAL}
        ) AS signal, LATERAL (
            SELECT id, tier, is_cadence_deferred, last_listed_on, relevance FROM contacts
            WHERE id = signal.contact_id AND {IS_ACTIVE} AND {_IS_AVAILABLE} LIMIT 1
        ) AS contact
    ), eligible (contact_id) AS (
        SELECT id FROM signalled WHERE NOT is_cadence_deferred
        UNION (
            SELECT id FROM signalled WHERE is_cadence_deferred
            ORDER BY last_listed_on, {_DEFERRED_TIER_RANK}, relevance DESC, id LIMIT :shortlist_size
        )
        UNION SELECT contact_id FROM follow_ups WHERE user_id = :user_id AND {_IS_DUE_FOLLOW_UP}
        UNION SELECT nearest.id
        FROM (
            SELECT DISTINCT tier, cadence_days FROM contacts
            WHERE user_id = :user_id AND {HAS_OWN_CADENCE}
        ) AS cadences, LATERAL (
            SELECT id FROM contacts
            WHERE user_id = :user_id AND tier = cadences.tier
              AND cadence_days = cadences.cadence_days AND {HAS_OWN_CADENCE} AND {_NEEDS_TOUCH}
            ORDER BY next_due_at, last_listed_on, id LIMIT :shortlist_size
        ) AS nearest
        UNION SELECT nearest.id
        FROM tiers, LATERAL (
            SELECT id FROM contacts
            WHERE user_id = :user_id AND tier = tiers.name
              AND {HAS_TIER_CADENCE} AND {_NEEDS_TOUCH}
            ORDER BY next_due_at, last_listed_on, id LIMIT :shortlist_size
        ) AS nearest
        UNION (
            SELECT id FROM contacts
            WHERE user_id = :user_id AND {IS_UNTOUCHED_KEY_PERSON} AND {_NEEDS_TOUCH}
            ORDER BY tier, last_listed_on, relevance DESC, id LIMIT :shortlist_size
        )
        UNION SELECT deferred.id
        FROM tiers, LATERAL (
            SELECT id FROM contacts
            WHERE user_id = :user_id AND tier = tiers.name
              AND {HAS_DEFERRED_CADENCE} AND {_NEEDS_TOUCH}
            ORDER BY last_listed_on, relevance DESC, id LIMIT :shortlist_size
        ) AS deferred
    )
    {_SELECT_STATUSES} AND id = ANY(ARRAY(SELECT contact_id FROM eligible)) AND {_IS_AVAILABLE}
""")


def load_eligible_contacts(
    write: WriteContext, listed_contact_ids: Collection[UUID]
) -> list[ContactStatus]:
    """Load the best contacts who are not archived, snoozed, skipped today or listed already."""
    meeting_contact_ids = list_contacts_meeting_within_cadence(write)
    contacts = _load_statuses(write, _SELECT_ELIGIBLE, listed_contact_ids, meeting_contact_ids)
    # Someone whom the user is about to meet is listed only for a signal or a follow-up.
    return [
        contact
        for contact in contacts
        if contact.id not in meeting_contact_ids
        or contact.has_unread_signal
        or contact.has_due_follow_up
    ]


def load_contact_statuses(
    write: WriteContext, contact_ids: Collection[UUID]
) -> dict[UUID, ContactStatus]:
    """Load those of `contact_ids` that are active."""
    return {contact.id: contact for contact in _load_statuses(write, _SELECT_BY_ID, contact_ids)}


def _load_statuses(
    write: WriteContext,
    statement: TextClause,
    contact_ids: Collection[UUID],
    meeting_contact_ids: Collection[UUID] = (),
) -> list[ContactStatus]:
    timezone = write.user.timezone
    parameters = {
        "contact_ids": list(contact_ids),
        "meeting_contact_ids": list(meeting_contact_ids),
        "today": write.today,
        "day_start": get_utc_instant(write.today, timezone),
        "horizon": write.today + FOLLOW_UP_HORIZON,
        "has_signals": write.user.plan == "pro",
        "shortlist_size": write.user.shortlist_size,
    }
    write.session.flush()
    statuses = []
    for row in write.execute(statement, parameters):
        *columns, due_date, created_at = row
        columns.append(_is_follow_up_counted(due_date, created_at, row.last_touch_at, timezone))
        statuses.append(ContactStatus(*columns))
    return statuses


def _is_follow_up_counted(
    due_date: date | None, created_at: datetime, last_touch_at: datetime | None, timezone: str
) -> bool:
    """A due follow-up counts until a touch on or after the day on which it began to count."""
    if due_date is None:
        return False
    start_date = max(due_date - FOLLOW_UP_HORIZON, get_local_date(created_at, timezone))
    return last_touch_at is None or get_local_date(last_touch_at, timezone) < start_date
