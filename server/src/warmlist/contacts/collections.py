from collections.abc import Callable
from functools import partial

from sqlmodel import col

from warmlist.contacts.due_dates import compute_next_due_date
from warmlist.contacts.events import ContactEdited, TodaysTouchChanged
from warmlist.contacts.models import Contact, FollowUp, Touch
from warmlist.contacts.normalization import (
    normalize_email,
    normalize_phone_number,
    normalize_profile_url,
)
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
from warmlist.core.schemas import build_validation_error
from warmlist.sync.collection import Change, Collection
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


def prepare_contact(write: WriteContext, change: Change[Contact]) -> None:
    contact = change.row
    if change.is_new:
        require_contact_slot(write)
        require_contact_capacity(write)
    _normalize_changed_fields(change, write.user.phone_region)
    contact.alternate_emails = _keep_replaced_value(change, "email", contact.alternate_emails)
    contact.alternate_phones = _keep_replaced_value(change, "phone", contact.alternate_phones)
    edited_fields = change.previous_values.keys() & ContactFields.model_fields
    contact.edited_fields = sorted({*contact.edited_fields, *edited_fields})
    if change.has_changed("tier", "cadence_days"):
        contact.is_cadence_deferred = False
        contact.next_due_at = compute_next_due_date(
            contact.last_touch_at or contact.created_at,
            contact.tier,
            contact.cadence_days,
            write.user.timezone,
        )


def _normalize_changed_fields(change: Change[Contact], phone_region: str) -> None:
    """Store blank text as null, and reject a value that its normalizer refuses."""
    normalizers: dict[str, Callable[[str], str | None]] = {
        "email": normalize_email,
        "phone": partial(normalize_phone_number, region=phone_region),
        "profile_url": normalize_profile_url,
        "company": str.strip,
        "title": str.strip,
    }
    for name, normalize in normalizers.items():
        if change.has_changed(name):
            value = getattr(change.row, name)
            normalized_value = normalize(value) if value else None
            if value and normalized_value is None:
                raise build_validation_error([{"loc": [name], "msg": "is not valid"}])
            setattr(change.row, name, normalized_value)


def _keep_replaced_value(change: Change[Contact], name: str, alternates: list[str]) -> list[str]:
    """Return `alternates` with the value that the edit replaced, so that imports still match it."""
    value, previous_value = getattr(change.row, name), change.previous_values.get(name)
    if value is None or previous_value is None:
        return alternates
    return [item for item in dict.fromkeys([*alternates, previous_value]) if item != value]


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
