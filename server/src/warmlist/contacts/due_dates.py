from collections.abc import Collection
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import text

from warmlist.contacts.models import Tier
from warmlist.core.clock import get_local_date
from warmlist.sync.writes import WriteContext

TIER_CADENCE_DAYS: dict[Tier, int] = {"top": 7, "warm": 30, "other": 90}

SELECT_SCHEDULES = """
    SELECT id, tier, cadence_days, created_at, last_touch_at, next_due_at,
           (SELECT max(at) FROM touches
            WHERE contact_id = contacts.id AND deleted_at IS NULL) AS latest_touch_at
    FROM contacts
    WHERE deleted_at IS NULL AND
"""
SELECT_USER_SCHEDULES = text(SELECT_SCHEDULES + "user_id = :user_id")
SELECT_CONTACT_SCHEDULES = text(SELECT_SCHEDULES + "id = ANY(:contact_ids)")

UPDATE_SCHEDULES = text("""
    UPDATE contacts
    SET last_touch_at = schedule.last_touch_at, next_due_at = schedule.next_due_at,
        version = :version
    FROM unnest(
        CAST(:ids AS uuid[]), CAST(:last_touch_times AS timestamptz[]), CAST(:due_dates AS date[])
    ) AS schedule (id, last_touch_at, next_due_at)
    WHERE contacts.id = schedule.id
""")


def get_cadence_days(tier: Tier, cadence_days: int | None) -> int:
    return cadence_days or TIER_CADENCE_DAYS[tier]


def compute_next_due_date(
    start_time: datetime, tier: Tier, cadence_days: int | None, timezone: str
) -> date:
    """Return the due date after `start_time`: the latest touch, or else the contact's creation."""
    return get_local_date(start_time, timezone) + timedelta(get_cadence_days(tier, cadence_days))


def recompute_due_dates(
    write: WriteContext, contact_ids: Collection[UUID] | None = None
) -> set[UUID]:
    """Derive `last_touch_at` and `next_due_at` of the user's `contact_ids`, or of all contacts.

    Return the ids of those whose `last_touch_at` moved back.
    Contact objects that the session has already loaded keep their previous values.
    """
    write.session.flush()
    connection = write.session.connection()
    if contact_ids is None:
        rows = connection.execute(SELECT_USER_SCHEDULES, {"user_id": write.user.id})
    else:
        rows = connection.execute(SELECT_CONTACT_SCHEDULES, {"contact_ids": list(contact_ids)})

    ids, last_touch_times, due_dates = [], [], []
    reverted_ids = set()
    for row in rows:
        if row.last_touch_at and (
            not row.latest_touch_at or row.latest_touch_at < row.last_touch_at
        ):
            reverted_ids.add(row.id)
        due_date = compute_next_due_date(
            row.latest_touch_at or row.created_at, row.tier, row.cadence_days, write.user.timezone
        )
        if (row.latest_touch_at, due_date) != (row.last_touch_at, row.next_due_at):
            ids.append(row.id)
            last_touch_times.append(row.latest_touch_at)
            due_dates.append(due_date)
    if ids:
        write.execute(
            UPDATE_SCHEDULES,
            {
                "ids": ids,
                "last_touch_times": last_touch_times,
                "due_dates": due_dates,
            },
        )
    return reverted_ids
