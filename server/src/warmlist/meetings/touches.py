"""A meeting that has ended has one touch for each of its contacts, and any other has none.

A touch that the user logged or edited is removed only if it has no text and another touch logs the
same meeting. One that the user deleted never returns.
"""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from warmlist.contacts.touch_effects import apply_touch_effects
from warmlist.core.clock import get_local_date
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

_SELECT_ATTENDANCES = text("""
    SELECT meetings.id, contacts.id, starts_at, meetings.import_id
    FROM meetings JOIN contacts ON contacts.id = ANY(contact_ids)
    WHERE meetings.id = ANY(:meeting_ids) AND has_ended AND contacts.deleted_at IS NULL
    ORDER BY starts_at, meetings.id
""")

_SELECT_TOUCHES = """
    SELECT id, meeting_id, contact_id, at, deleted_at IS NOT NULL, note IS NOT NULL,
           coalesce(source = 'calendar' AND updated_at = created_at AND note IS NULL, false)
    FROM touches WHERE
"""
_SELECT_LINKED_TOUCHES = text(_SELECT_TOUCHES + "meeting_id = ANY(:meeting_ids)")
_SELECT_UNLINKED_TOUCHES = text(
    _SELECT_TOUCHES
    + """contact_id = ANY(:contact_ids) AND meeting_id IS NULL AND channel = 'meeting'
         AND deleted_at IS NULL"""
)

# A meeting that is moved to the future takes place anew, whatever the user deleted before.
_UNLINK_POSTPONED_TOMBSTONES = text("""
    UPDATE touches SET meeting_id = NULL, version = :version FROM meetings
    WHERE meetings.id = ANY(:meeting_ids) AND meeting_id = meetings.id
      AND meetings.deleted_at IS NULL AND starts_at > :now AND touches.deleted_at IS NOT NULL
""")

_UPDATE_TOUCHES = text("""
    UPDATE touches SET meeting_id = record.meeting_id, version = :version,
        deleted_at = CASE WHEN is_removed THEN CAST(:now AS timestamptz) END
    FROM json_to_recordset(CAST(:records AS json))
         AS record (id uuid, meeting_id uuid, is_removed boolean)
    WHERE touches.id = record.id
""")

# `updated_at` stays older than any edit that a device has queued.
_CONFIRM_TOUCH = text("""
    UPDATE touches SET updated_at = created_at + interval '1 millisecond', version = :version
    WHERE contact_id = :contact_id AND at = :at AND source = 'calendar' AND updated_at = created_at
""")

_DELETE_REPEATED_TOUCH = text("""
    UPDATE touches SET deleted_at = :now, version = :version FROM touches AS other
    WHERE touches.id = :touch_id AND touches.meeting_id IS NULL AND touches.note IS NULL
      AND other.contact_id = touches.contact_id AND other.id <> touches.id
      AND other.at = touches.at AND other.channel = 'meeting' AND other.deleted_at IS NULL
""")

_INSERT_TOUCHES = text("""
    INSERT INTO touches (
        meeting_id, contact_id, at, import_id,
        id, channel, source, user_id, version, created_at, updated_at
    )
    SELECT *, gen_random_uuid(), 'meeting', 'calendar', :user_id, :version, :now, :now
    FROM json_to_recordset(CAST(:records AS json))
         AS record (meeting_id uuid, contact_id uuid, at timestamptz, import_id uuid)
""")

_UPDATE_MEETING_COUNTS = text("""
    UPDATE contacts SET meeting_count = counted.meeting_count, version = :version
    FROM unnest(CAST(:contact_ids AS uuid[])) AS changed (id), LATERAL (
        SELECT count(*) AS meeting_count FROM touches
        WHERE contact_id = changed.id AND meeting_id IS NOT NULL AND deleted_at IS NULL
    ) AS counted
    WHERE contacts.id = changed.id AND contacts.meeting_count <> counted.meeting_count
""")


class _Attendance(NamedTuple):
    meeting_id: UUID
    contact_id: UUID
    at: datetime
    import_id: UUID | None


class _Touch(NamedTuple):
    id: UUID
    meeting_id: UUID | None
    contact_id: UUID
    at: datetime
    is_deleted: bool
    has_text: bool
    # The calendar logged it, and no device has edited it.
    is_automatic: bool


# By meeting id and contact id.
_TouchesByAttendance = dict[tuple[UUID | None, UUID], _Touch]


def update_meeting_touches(
    write: WriteContext, meeting_ids: Collection[UUID], moved_contact_ids: Collection[UUID] = ()
) -> int:
    """Add, link and remove the touches of `meeting_ids`, and return the number of new ones."""
    write.session.flush()
    parameters = {"meeting_ids": list(meeting_ids)}
    write.execute(_UNLINK_POSTPONED_TOMBSTONES, parameters)
    attendances = [_Attendance(*row) for row in write.execute(_SELECT_ATTENDANCES, parameters)]
    linked_touches = [_Touch(*row) for row in write.execute(_SELECT_LINKED_TOUCHES, parameters)]
    settled_touches = _choose_linked_touches(linked_touches)
    adopted_touches = _adopt_logged_touches(write, attendances, settled_touches)
    settled_touches |= adopted_touches

    kept_ids, new_attendances = set(), []
    for attendance in attendances:
        if touch := settled_touches.get((attendance.meeting_id, attendance.contact_id)):
            kept_ids.add(touch.id)
        else:
            new_attendances.append(attendance)
    dropped_touches = [
        touch for touch in linked_touches if touch.id not in kept_ids and not touch.is_deleted
    ]
    updates = [
        {"id": touch.id, "meeting_id": None, "is_removed": _is_redundant(touch, settled_touches)}
        for touch in dropped_touches
    ] + [
        {"id": touch.id, "meeting_id": meeting_id, "is_removed": False}
        for (meeting_id, _), touch in adopted_touches.items()
    ]
    execute_with_records(write, _UPDATE_TOUCHES, updates)
    execute_with_records(write, _INSERT_TOUCHES, [item._asdict() for item in new_attendances])

    changes: list[_Touch | _Attendance] = [
        *dropped_touches,
        *adopted_touches.values(),
        *new_attendances,
    ]
    if contact_ids := {*moved_contact_ids, *(change.contact_id for change in changes)}:
        apply_touch_effects(write, contact_ids)
    return len(new_attendances)


def confirm_meeting_touch(write: WriteContext, contact_id: UUID, at: datetime) -> None:
    """Make the calendar's touch count as edited, so that cancelling the event keeps it."""
    write.execute(_CONFIRM_TOUCH, {"contact_id": contact_id, "at": at})


def delete_repeated_touch(write: WriteContext, touch_id: UUID) -> None:
    """Delete a touch without text if another touch of its contact logs the same meeting."""
    write.execute(_DELETE_REPEATED_TOUCH, {"touch_id": touch_id})


def update_meeting_counts(write: WriteContext, contact_ids: Collection[UUID]) -> None:
    write.execute(_UPDATE_MEETING_COUNTS, {"contact_ids": list(contact_ids)})


def _is_redundant(dropped_touch: _Touch, settled_touches: _TouchesByAttendance) -> bool:
    """Return whether the touch is only the calendar's, or repeats its contact's settled touch."""
    settled_touch = settled_touches[dropped_touch.meeting_id, dropped_touch.contact_id]
    is_repeated = settled_touch.id != dropped_touch.id and settled_touch.at == dropped_touch.at
    return dropped_touch.is_automatic or (is_repeated and not dropped_touch.has_text)


def _choose_linked_touches(touches: list[_Touch]) -> _TouchesByAttendance:
    """A merge of two contacts can leave two touches. A live one wins, then the user's."""
    ranked_touches = sorted(
        touches, key=lambda touch: (not touch.is_deleted, not touch.is_automatic, touch.has_text)
    )
    return {(touch.meeting_id, touch.contact_id): touch for touch in ranked_touches}


def _adopt_logged_touches(
    write: WriteContext,
    attendances: list[_Attendance],
    settled_touches: _TouchesByAttendance,
) -> _TouchesByAttendance:
    """Give each meeting touch that the user logged to the nearest meeting of its day."""
    open_attendances: dict[tuple[UUID, date], list[_Attendance]] = defaultdict(list)
    for attendance in attendances:
        touch = settled_touches.get((attendance.meeting_id, attendance.contact_id))
        if touch is None or (touch.is_automatic and not touch.is_deleted):
            day = get_local_date(attendance.at, write.user.timezone)
            open_attendances[attendance.contact_id, day].append(attendance)
    contact_ids = list({contact_id for contact_id, _ in open_attendances})
    adopted_touches: _TouchesByAttendance = {}
    for row in write.execute(_SELECT_UNLINKED_TOUCHES, {"contact_ids": contact_ids}):
        touch = _Touch(*row)
        day = get_local_date(touch.at, write.user.timezone)
        if candidates := open_attendances.get((touch.contact_id, day)):
            distances = [abs(candidate.at - touch.at) for candidate in candidates]
            nearest = candidates.pop(distances.index(min(distances)))
            adopted_touches[nearest.meeting_id, nearest.contact_id] = touch
    return adopted_touches
