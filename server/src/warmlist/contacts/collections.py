from collections.abc import Sequence

from warmlist.contacts.deferral import apply_schedule_edits
from warmlist.contacts.edited_values import apply_edited_values
from warmlist.contacts.erasure import build_tombstone, erase_references
from warmlist.contacts.events import ContactsEdited, MeetingTouchLogged, TouchTextChanged
from warmlist.contacts.merging.state import find_changed_values, get_state_values, read_state
from warmlist.contacts.models import Contact, FollowUp, Touch
from warmlist.contacts.referrals import resolve_referrer
from warmlist.contacts.schemas import (
    ContactFields,
    ContactRecord,
    FollowUpFields,
    FollowUpRecord,
    TouchFields,
    TouchRecord,
)
from warmlist.contacts.service import require_contact_capacity, require_contact_slots
from warmlist.contacts.touch_effects import apply_touch_effects
from warmlist.contacts.visibility import IS_OVER_PLAN_LIMIT_CLAUSE
from warmlist.sync.collection import Change, Collection, require_single_edit
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


def prepare_contacts(write: WriteContext, changes: Sequence[Change[Contact]]) -> None:
    if new_count := sum(change.is_new for change in changes):
        require_contact_slots(write, new_count)
        require_contact_capacity(write, new_count)
    for change in changes:
        if change.has_changed("referred_by_contact_id"):
            # The referrer may be another contact of the batch.
            require_single_edit(changes)
            resolve_referrer(write, change.row)
        apply_edited_values(write, change)
    apply_schedule_edits(write, changes)
    for change in changes:
        if change.row.deleted_at is not None:
            _erase_contact(write, change.row)


def _erase_contact(write: WriteContext, contact: Contact) -> None:
    state = read_state(contact)
    tombstone_values = get_state_values(build_tombstone(write, state))
    contact.sqlmodel_update(find_changed_values(tombstone_values, state))


def finish_contact_edits(write: WriteContext, changes: Sequence[Change[Contact]]) -> None:
    if changes[0].row.deleted_at is None:
        publish_event(write, ContactsEdited(changes))
    else:
        erase_references(write, [change.row.id for change in changes])


def apply_touches(write: WriteContext, changes: Sequence[Change[Touch]]) -> None:
    for change in changes:
        if change.is_new and change.row.channel == "meeting":
            # Linking it to its meeting can change the touches of the other attendees.
            require_single_edit(changes)
            publish_event(write, MeetingTouchLogged(change.row))
    if moved_touches := [item.row for item in changes if item.has_changed("at", "deleted_at")]:
        apply_touch_effects(write, {touch.contact_id for touch in moved_touches})
    for change in changes:
        if change.has_changed("note") or (change.row.note and change.has_changed("deleted_at")):
            publish_event(write, TouchTextChanged(change.row))


def set_completion_time(write: WriteContext, change: Change[FollowUp]) -> None:
    """Keep `completed_at` consistent with `done`, which earlier apps send alone."""
    follow_up = change.row
    if not follow_up.done:
        follow_up.completed_at = None
    elif follow_up.completed_at is None:
        follow_up.completed_at = follow_up.updated_at


CONTACTS = Collection(
    name="contacts",
    model=Contact,
    record_schema=ContactRecord,
    fields_schema=ContactFields,
    can_create=True,
    can_delete=True,
    hidden_on_free_plan_if=IS_OVER_PLAN_LIMIT_CLAUSE,
    can_batch=True,
    before_batch_save=prepare_contacts,
    after_batch_save=finish_contact_edits,
)

TOUCHES = Collection(
    name="touches",
    model=Touch,
    record_schema=TouchRecord,
    fields_schema=TouchFields,
    can_create=True,
    can_delete=True,
    can_undelete=True,
    max_count=2_000_000,
    text_field="note",
    erased_values={"note": None, "shared_file_name": None},
    can_batch=True,
    after_batch_save=apply_touches,
)

FOLLOW_UPS = Collection(
    name="followUps",
    model=FollowUp,
    record_schema=FollowUpRecord,
    fields_schema=FollowUpFields,
    can_create=True,
    can_delete=True,
    can_undelete=True,
    max_count=200_000,
    text_field="text",
    erased_values={"text": ""},
    before_save=set_completion_time,
    can_batch=True,
)
