from warmlist.contacts.deferral import apply_schedule_edit
from warmlist.contacts.edited_values import apply_edited_values
from warmlist.contacts.erasure import build_tombstone, erase_references
from warmlist.contacts.events import ContactEdited, TouchLogged, TouchTextChanged
from warmlist.contacts.merging.state import dump_state, read_state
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
from warmlist.contacts.service import require_contact_capacity, require_contact_slot
from warmlist.contacts.touch_effects import apply_touch_effects
from warmlist.contacts.visibility import IS_OVER_PLAN_LIMIT_CLAUSE
from warmlist.sync.collection import Change, Collection
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


def prepare_contact(write: WriteContext, change: Change[Contact]) -> None:
    if change.is_new:
        require_contact_slot(write)
        require_contact_capacity(write)
    if change.has_changed("referred_by_contact_id"):
        resolve_referrer(write, change.row)
    apply_edited_values(write, change)
    apply_schedule_edit(write, change)
    if change.row.deleted_at is not None:
        change.row.sqlmodel_update(dump_state(build_tombstone(write, read_state(change.row))))


def finish_contact_edit(write: WriteContext, change: Change[Contact]) -> None:
    if change.row.deleted_at is None:
        publish_event(write, ContactEdited(change.row, change.previous_values))
    else:
        erase_references(write, [change.row.id])


def apply_touch(write: WriteContext, change: Change[Touch]) -> None:
    if change.is_new:
        publish_event(write, TouchLogged(change.row))
    if change.has_changed("at", "deleted_at"):
        apply_touch_effects(write, [change.row.contact_id])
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
    before_save=prepare_contact,
    after_save=finish_contact_edit,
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
    after_save=apply_touch,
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
)
