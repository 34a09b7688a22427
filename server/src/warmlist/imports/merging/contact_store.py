"""Inserts an import's new contacts, and reads the tombstones that it must respect."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, select

from warmlist.contacts.due_dates import compute_next_due_date
from warmlist.contacts.merging.state import STATE_FIELDS, dump_state
from warmlist.contacts.models import Contact
from warmlist.imports.deferred_cadence import is_large_import
from warmlist.imports.merging.contact_index import Tombstone
from warmlist.imports.merging.plan import MergePlan
from warmlist.imports.models import Import
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

_SCHEDULE_FIELDS = ("tier", "cadence_days", "is_archived", "last_touch_at", "next_due_at")
_COLUMNS = ", ".join([*STATE_FIELDS, *_SCHEDULE_FIELDS])

_INSERT_CONTACTS = text(f"""
    INSERT INTO contacts (
        {_COLUMNS}, is_cadence_deferred,
        user_id, version, created_at, updated_at, import_id, is_over_plan_limit
    )
    SELECT {_COLUMNS}, :is_deferred AND (:is_large OR tier = 'other') AND cadence_days IS NULL,
           :user_id, :version, :now, :now, :import_id, :is_over_plan_limit
    FROM json_populate_recordset(CAST(NULL AS contacts), CAST(:records AS json))
""")  # noqa: S608 - only constants are interpolated


def load_tombstones(session: Session, user_id: UUID, after_version: int) -> list[Tombstone]:
    statement = select(Contact.id, Contact.merged_into_id, Contact.removed_key_hashes).where(
        Contact.user_id == user_id,
        Contact.version > after_version,
        col(Contact.deleted_at).is_not(None),
    )
    return [Tombstone(*row) for row in session.exec(statement)]


def insert_contacts(
    write: WriteContext,
    current_import: Import,
    plan: MergePlan,
    last_touch_times: Mapping[UUID, datetime],
) -> None:
    """On the free plan the contacts start over the limit; the import's end activates some."""
    records = []
    for contact, row in plan.created.values():
        tier = row.tier or current_import.tier
        last_touch_at = last_touch_times.get(contact.id)
        next_due_at = compute_next_due_date(
            last_touch_at or write.now, tier, row.cadence_days, write.user.timezone
        )
        schedule = {
            "tier": tier,
            "cadence_days": row.cadence_days,
            "is_archived": row.is_archived,
            "last_touch_at": last_touch_at,
            "next_due_at": next_due_at,
        }
        records.append(dump_state(contact) | schedule)
    parameters = {
        "import_id": current_import.id,
        "is_deferred": current_import.is_cadence_deferred,
        "is_large": is_large_import(current_import),
        "is_over_plan_limit": write.user.plan == "free",
    }
    execute_with_records(write, _INSERT_CONTACTS, records, parameters)
