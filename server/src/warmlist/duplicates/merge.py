"""Merges one contact into another without losing any of its values or records."""

from collections.abc import Mapping
from uuid import UUID

from warmlist.contact_slots.service import transfer_contact_slot
from warmlist.contacts.due_dates import TIER_CADENCE_DAYS
from warmlist.contacts.events import ContactsMerged
from warmlist.contacts.merging.fields import append_new_lines, merge_fields
from warmlist.contacts.merging.state import (
    ALTERNATE_FIELDS,
    ContactState,
    dump_state,
    get_key_values,
    read_state,
)
from warmlist.contacts.models import MAX_ABOUT_LENGTH, MAX_ALTERNATE_COUNT, Contact
from warmlist.contacts.referrals import merge_referrals
from warmlist.contacts.touch_effects import apply_touch_effects
from warmlist.core.errors import ConflictError
from warmlist.duplicates.child_rows import move_child_rows
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext


class MergeTooLargeError(ConflictError):
    """One contact has no room for the values of both."""


def merge_contact_rows(write: WriteContext, source: Contact, target: Contact) -> None:
    """Give `target`, whose values win, those of `source`. Call `finish_merges` afterwards."""
    _require_room(source, target)
    transfer_contact_slot(write, source, target)
    values = dump_state(_merge_states(read_state(source), read_state(target)))
    values |= _merge_schedules(source, target)
    taken_fields = [name for name, value in values.items() if value != getattr(target, name)]
    values["edited_fields"] = sorted(
        {*target.edited_fields, *set(source.edited_fields).intersection(taken_fields)}
    )
    target.sqlmodel_update(values)
    source.sqlmodel_update(dump_state(ContactState(source.id)))
    source.deleted_at, source.merged_into_id = write.now, target.id
    write.save_row(source)
    write.save_row(target)


def finish_merges(write: WriteContext, target_ids: Mapping[UUID, UUID]) -> None:
    """Move the records of each merged contact, a key of `target_ids`, to its live target."""
    write.session.flush()
    move_child_rows(write, target_ids)
    merge_referrals(write)
    apply_touch_effects(write, set(target_ids.values()))
    publish_event(write, ContactsMerged(set(target_ids.values())))


def _require_room(source: Contact, target: Contact) -> None:
    about_length = len(append_new_lines(target.about or "", source.about or ""))
    if about_length > MAX_ABOUT_LENGTH:
        message = f"about holds {MAX_ABOUT_LENGTH} characters, got {about_length}"
        raise MergeTooLargeError(message, code="about_too_long")
    states = (read_state(source), read_state(target))
    for name, list_name in ALTERNATE_FIELDS.items():
        values = {value for state in states for value in get_key_values(state, name)}
        if (alternate_count := len(values) - 1) > MAX_ALTERNATE_COUNT:
            message = f"{list_name} holds {MAX_ALTERNATE_COUNT} values, got {alternate_count}"
            raise MergeTooLargeError(message, code="too_many_values")


def _merge_states(source: ContactState, target: ContactState) -> ContactState:
    """Give the target every key of the source too, so that later imports find the target."""
    sent_mail_count = target.sent_mail_count + source.sent_mail_count
    merge_fields(target, source)
    target.sent_mail_count = sent_mail_count
    other_urls = dict.fromkeys([*target.alternate_profile_urls, *source.profile_urls])
    target.alternate_profile_urls = [url for url in other_urls if url != target.profile_url]
    target.removed_key_hashes = sorted({*target.removed_key_hashes, *source.removed_key_hashes})
    return target


def _merge_schedules(source: Contact, target: Contact) -> dict[str, object]:
    is_deferred = target.is_cadence_deferred and source.is_cadence_deferred
    has_deferral = all(
        contact.is_cadence_deferred or contact.is_deferral_suspended for contact in (source, target)
    )
    return {
        "tier": min(target.tier, source.tier, key=TIER_CADENCE_DAYS.__getitem__),
        "cadence_days": target.cadence_days or source.cadence_days,
        "snoozed_until": max(
            filter(None, [target.snoozed_until, source.snoozed_until]), default=None
        ),
        "is_archived": target.is_archived and source.is_archived,
        "is_tier_confirmed": target.is_tier_confirmed or source.is_tier_confirmed,
        "is_cadence_deferred": is_deferred,
        "is_deferral_suspended": has_deferral and not is_deferred,
    }
