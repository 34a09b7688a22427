from sqlmodel import col

from warmlist.contacts.due_dates import compute_next_due_date
from warmlist.contacts.edited_values import apply_edited_values
from warmlist.contacts.events import ContactEdited, TodaysTouchChanged
from warmlist.contacts.models import Contact, FollowUp, Touch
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
from warmlist.core.clock import get_local_date
from warmlist.sync.collection import Change, Collection
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


def prepare_contact(write: WriteContext, change: Change[Contact]) -> None:
    contact = change.row
    if change.is_new:
        require_contact_slot(write)
        require_contact_capacity(write)
    apply_edited_values(write, change)
    if change.has_changed("tier", "cadence_days"):
        contact.is_cadence_deferred = False
        contact.next_due_at = compute_next_due_date(
            contact.last_touch_at or contact.created_at,
            contact.tier,
            contact.cadence_days,
            write.user.timezone,
        )


def publish_contact_edit(write: WriteContext, change: Change[Contact]) -> None:
    publish_event(write, ContactEdited(change.row, change.previous_values))


def apply_touch(write: WriteContext, change: Change[Touch]) -> None:
    contact_id = change.row.contact_id
    if change.is_new:
        write.update_rows(
            Contact,
            col(Contact.id) == contact_id,
            col(Contact.is_cadence_deferred),
            is_cadence_deferred=False,
        )
    if change.has_changed("at", "deleted_at"):
        previous_time = change.previous_values.get("at", change.row.at)
        if previous_time and get_local_date(previous_time, write.user.timezone) == write.today:
            publish_event(write, TodaysTouchChanged(contact_id))
        apply_touch_effects(write, [contact_id])


CONTACTS = Collection(
    name="contacts",
    model=Contact,
    record_schema=ContactRecord,
    fields_schema=ContactFields,
    can_create=True,
    can_delete=True,
    hidden_on_free_plan_if=IS_OVER_PLAN_LIMIT_CLAUSE,
    before_save=prepare_contact,
    after_save=publish_contact_edit,
)

TOUCHES = Collection(
    name="touches",
    model=Touch,
    record_schema=TouchRecord,
    fields_schema=TouchFields,
    can_create=True,
    can_delete=True,
    can_undelete=True,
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
    erased_values={"text": ""},
)
