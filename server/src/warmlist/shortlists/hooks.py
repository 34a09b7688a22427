from warmlist.accounts.events import UserScheduleChanged
from warmlist.contacts.events import ContactsEdited, TouchesChanged
from warmlist.meetings.events import MeetingsChanged
from warmlist.shortlists.building import delete_future_lists
from warmlist.shortlists.schedule import schedule_next_shortlist
from warmlist.shortlists.service import replace_items_with_meetings
from warmlist.shortlists.settlement import (
    load_current_items,
    settle_postponed_items,
    settle_touched_items,
)
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext


def apply_touches(write: WriteContext, event: TouchesChanged) -> None:
    items = [item for item in load_current_items(write) if item.contact_id in event.contact_ids]
    settle_touched_items(write, items, event.reverted_contact_ids)


def apply_contact_snoozes(write: WriteContext, event: ContactsEdited) -> None:
    if contact_ids := {item.row.id for item in event.changes if item.has_changed("snoozed_until")}:
        items = [item for item in load_current_items(write) if item.contact_id in contact_ids]
        settle_postponed_items(write, items)


def apply_schedule_change(write: WriteContext, event: UserScheduleChanged) -> None:
    schedule_next_shortlist(write.user, write.now)
    # After a move west, an earlier list is current again and has missed the edits made since.
    if delete_future_lists(write):
        items = load_current_items(write)
        settle_postponed_items(write, items)
        settle_touched_items(write, items, reverted_contact_ids=())


def apply_meetings(write: WriteContext, _event: MeetingsChanged) -> None:
    replace_items_with_meetings(write)


HOOKS = (
    Hook(MeetingsChanged, apply_meetings),
    Hook(TouchesChanged, apply_touches),
    Hook(ContactsEdited, apply_contact_snoozes),
    Hook(UserScheduleChanged, apply_schedule_change),
)
