"""How a contact's touches and edits end or restore its deferred cadence."""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel import col, exists, select

from warmlist.contacts.due_dates import compute_next_due_date
from warmlist.contacts.models import Contact, Tier, Touch
from warmlist.sync.bulk import execute_with_records, is_among
from warmlist.sync.collection import Change
from warmlist.sync.writes import WriteContext

SCHEDULE_FIELDS = ("tier", "cadence_days")

# The user logged a touch, as opposed to importing one.
HAS_LOGGED_TOUCH = exists().where(
    col(Touch.contact_id) == Contact.id,
    col(Touch.source).is_(None),
    col(Touch.deleted_at).is_(None),
)

_SELECT_TOUCH_HISTORIES = text("""
    SELECT id, tier, cadence_days, import_id, last_touch_at,
           is_cadence_deferred, is_deferral_suspended, history.*
    FROM contacts, LATERAL (
        SELECT max(at) AS latest_touch_at,
               count(*) FILTER (WHERE source IS NULL) > 0 AS has_logged_touch
        FROM touches WHERE contact_id = contacts.id AND deleted_at IS NULL
    ) AS history
    WHERE id = ANY(:contact_ids)
""")

_UPDATE_DEFERRALS = text("""
    UPDATE contacts
    SET is_cadence_deferred = record.is_deferred, is_deferral_suspended = record.is_suspended,
        version = :version
    FROM json_to_recordset(CAST(:records AS json))
         AS record (id uuid, is_deferred boolean, is_suspended boolean)
    WHERE contacts.id = record.id
""")


def apply_schedule_edits(write: WriteContext, changes: Sequence[Change[Contact]]) -> None:
    """Derive deferrals and due dates after a device's edits. An explicit deferral flag wins."""
    field_names = (*SCHEDULE_FIELDS, "is_cadence_deferred")
    changes = [change for change in changes if change.has_changed(*field_names)]
    deferrable_ids = _find_deferrable_ids(write, [change.row for change in changes])
    for change in changes:
        _apply_schedule_edit(write, change, is_deferrable=change.row.id in deferrable_ids)


def _apply_schedule_edit(
    write: WriteContext, change: Change[Contact], *, is_deferrable: bool
) -> None:
    contact = change.row
    contact.next_due_at = compute_next_due_date(
        contact.last_touch_at or contact.created_at,
        contact.tier,
        contact.cadence_days,
        write.user.timezone,
    )
    contact.is_deferral_suspended = False
    if not change.has_changed("is_cadence_deferred"):
        contact.is_cadence_deferred = is_deferrable
    edited_fields = set(contact.edited_fields) - {"is_cadence_deferred"}
    if contact.is_cadence_deferred:
        # The pick is undone, so the import's switch applies to the contact again.
        edited_fields -= set(SCHEDULE_FIELDS)
    elif change.has_changed("is_cadence_deferred"):
        # Ending the deferral picks the tier that the contact has.
        edited_fields.add("tier")
    contact.edited_fields = sorted(edited_fields)


def recompute_deferrals(write: WriteContext, contact_ids: Collection[UUID]) -> None:
    """Derive the flags from changed touches. `last_touch_at` must still hold its earlier value."""
    write.session.flush()
    records = []
    for row in write.execute(_SELECT_TOUCH_HISTORIES, {"contact_ids": list(contact_ids)}):
        has_deferral = _has_deferral(write, row)
        is_deferred = has_deferral and not row.has_logged_touch
        is_suspended = has_deferral and row.has_logged_touch
        if (is_deferred, is_suspended) != (row.is_cadence_deferred, row.is_deferral_suspended):
            records.append({"id": row.id, "is_deferred": is_deferred, "is_suspended": is_suspended})
    execute_with_records(write, _UPDATE_DEFERRALS, records)


def _has_deferral(write: WriteContext, row: Row[*tuple[Any, ...]]) -> bool:
    """Return whether the contact is deferred for as long as it has no logged touch."""
    if row.is_deferral_suspended:
        return True
    if row.is_cadence_deferred:
        # Only an imported date defers a contact that the user typed, and it ends with that date.
        is_date_removed = row.last_touch_at is not None and row.latest_touch_at is None
        return row.import_id is not None or not is_date_removed
    is_first_touch_imported = row.last_touch_at is None and not row.has_logged_touch
    return is_first_touch_imported and _is_quarterly_and_due(
        write, row.tier, row.cadence_days, row.latest_touch_at
    )


def _is_quarterly_and_due(
    write: WriteContext, tier: Tier, cadence_days: int | None, touch_time: datetime | None
) -> bool:
    if tier != "other" or cadence_days is not None or touch_time is None:
        return False
    return compute_next_due_date(touch_time, tier, None, write.user.timezone) <= write.today


def _find_deferrable_ids(write: WriteContext, contacts: Sequence[Contact]) -> set[UUID]:
    due_ids = [
        contact.id
        for contact in contacts
        if _is_quarterly_and_due(write, contact.tier, contact.cadence_days, contact.last_touch_at)
    ]
    if not due_ids:
        return set()
    statement = select(Contact.id).where(is_among(col(Contact.id), due_ids), ~HAS_LOGGED_TOUCH)
    return set(write.session.exec(statement))
