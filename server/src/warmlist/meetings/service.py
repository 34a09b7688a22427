"""What happens to meetings between two reads of a calendar."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select

from warmlist.contacts.due_dates import get_cadence_days
from warmlist.contacts.models import Touch
from warmlist.core.clock import get_local_date
from warmlist.meetings.models import IS_PENDING, Meeting
from warmlist.meetings.store import load_meetings, save_meetings
from warmlist.meetings.suggestions import load_suggestions, update_suggestion_counts
from warmlist.meetings.touches import delete_repeated_touch, update_meeting_touches
from warmlist.sync.writes import WriteContext

_SELECT_NEXT_MEETINGS = text(f"""
    SELECT contacts.id, tier, cadence_days, min(starts_at)
    FROM meetings JOIN contacts ON contacts.id = ANY(contact_ids)
    WHERE meetings.user_id = :user_id AND {IS_PENDING}
    GROUP BY contacts.id
""")  # noqa: S608 (interpolates a constant)

# Each contact that a meeting names and that is gone, with the contact that it was merged into.
_SELECT_MISSING_CONTACTS = text("""
    SELECT attendee.id, merged_into_id
    FROM (SELECT DISTINCT unnest(contact_ids) AS id FROM meetings WHERE user_id = :user_id)
         AS attendee
    LEFT JOIN contacts USING (id)
    WHERE contacts.id IS NULL OR deleted_at IS NOT NULL
""")


def log_ended_meetings(write: WriteContext) -> None:
    save_meetings(write, load_meetings(write, text(IS_PENDING), col(Meeting.ends_at) <= write.now))
    update_suggestion_counts(write)


def list_contacts_meeting_within_cadence(write: WriteContext) -> set[UUID]:
    write.session.flush()
    return {
        contact_id
        for contact_id, tier, cadence_days, starts_at in write.execute(_SELECT_NEXT_MEETINGS)
        if get_local_date(starts_at, write.user.timezone)
        <= write.today + timedelta(get_cadence_days(tier, cadence_days))
    }


def adopt_logged_touch(write: WriteContext, touch: Touch) -> None:
    """Let a meeting touch that a device logged replace the calendar's touch of that day.

    If the user has already logged or confirmed the meeting, as on another device, that touch stays.
    """
    meeting_ids = write.session.exec(
        select(Meeting.id).where(
            Meeting.user_id == write.user.id,
            col(Meeting.contact_ids).contains([touch.contact_id]),
            col(Meeting.starts_at).between(
                touch.at - timedelta(days=1), touch.at + timedelta(days=1)
            ),
        )
    ).all()
    if meeting_ids:
        update_meeting_touches(write, meeting_ids)
        delete_repeated_touch(write, touch.id)


def replace_missing_contacts(write: WriteContext, *, should_erase_titles: bool = False) -> None:
    """Follow merges and drop deleted contacts. A meeting that is left with nobody is deleted."""
    write.session.flush()
    target_ids: dict[UUID, UUID | None] = dict(write.execute(_SELECT_MISSING_CONTACTS).all())
    if not target_ids:
        return
    suggested_ids = {item for person in load_suggestions(write) for item in person.meeting_ids}
    meetings = load_meetings(write, col(Meeting.contact_ids).op("&&")(list(target_ids)))
    for meeting in meetings:
        contact_ids = (target_ids.get(contact_id, contact_id) for contact_id in meeting.contact_ids)
        meeting.contact_ids = sorted(set(filter(None, contact_ids)))
        if should_erase_titles:
            meeting.title = ""
        if not meeting.contact_ids and meeting.id not in suggested_ids:
            meeting.cancel(write.now)
    save_meetings(write, meetings)
