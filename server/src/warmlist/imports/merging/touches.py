"""Imported touches: at most one per contact and local day, however often it is imported."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from warmlist.contacts.models import TouchChannel
from warmlist.core.clock import get_local_date, get_utc_instant, truncate_to_milliseconds
from warmlist.imports.merging.plan import MergePlan
from warmlist.imports.models import Import
from warmlist.imports.rows import ImportTouch
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

# Noon stays on the same day in most time zones that the user can move to.
UNTIMED_TOUCH_HOUR = 12

# A deleted touch of this source counts, so that a re-import does not bring it back.
_SELECT_TOUCHES = text("""
    SELECT contact_id, at FROM touches
    WHERE contact_id = ANY(:contact_ids) AND (deleted_at IS NULL OR source = :source)
""")

_INSERT_TOUCHES = text("""
    INSERT INTO touches (
        contact_id, at, channel, id, source, import_id, user_id, version, created_at, updated_at
    )
    SELECT *, gen_random_uuid(), :source, :import_id, :user_id, :version, :now, :now
    FROM json_to_recordset(CAST(:records AS json))
         AS record (contact_id uuid, at timestamptz, channel text)
""")


class NewTouch(NamedTuple):
    contact_id: UUID
    at: datetime
    channel: TouchChannel


def find_new_touches(write: WriteContext, plan: MergePlan, source: str) -> list[NewTouch]:
    """Return the plan's touches on days that have none yet, oldest first."""
    timezone = write.user.timezone
    touches = [
        NewTouch(contact_id, _get_touch_time(write, touch), touch.channel)
        for contact_id, row in plan.applied_rows
        for touch in row.touches
    ]
    touches.sort(key=lambda touch: touch.at)
    touches_by_day = {
        (touch.contact_id, get_local_date(touch.at, timezone)): touch for touch in touches
    }
    existing_ids = {touch.contact_id for touch in touches} - plan.created.keys()
    for contact_day in _load_touch_days(write, list(existing_ids), source):
        touches_by_day.pop(contact_day, None)
    return list(touches_by_day.values())


def insert_touches(
    write: WriteContext, current_import: Import, touches: Sequence[NewTouch]
) -> None:
    records = [touch._asdict() for touch in touches]
    parameters = {"source": current_import.kind, "import_id": current_import.id}
    execute_with_records(write, _INSERT_TOUCHES, records, parameters)


def _get_touch_time(write: WriteContext, touch: ImportTouch) -> datetime:
    if isinstance(touch.at, datetime):
        return min(truncate_to_milliseconds(touch.at), write.now)
    return min(get_utc_instant(touch.at, write.user.timezone, UNTIMED_TOUCH_HOUR), write.now)


def _load_touch_days(
    write: WriteContext, contact_ids: list[UUID], source: str
) -> list[tuple[UUID, date]]:
    if not contact_ids:
        return []
    parameters = {"contact_ids": contact_ids, "source": source}
    rows = write.session.connection().execute(_SELECT_TOUCHES, parameters)
    return [(contact_id, get_local_date(at, write.user.timezone)) for contact_id, at in rows]
