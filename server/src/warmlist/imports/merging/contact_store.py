"""Reads and writes `KnownContact` values in bulk."""

# The statements interpolate constant column names only.
# ruff: noqa: S608

from collections.abc import Iterator, Mapping
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from warmlist.contacts.due_dates import compute_next_due_date
from warmlist.imports.deferred_cadence import is_large_import
from warmlist.imports.merging.known_contact import KnownContact
from warmlist.imports.merging.plan import MergePlan
from warmlist.imports.models import Import
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

# In the order of the fields of `KnownContact`.
_COLUMN_TYPES = {
    "id": "uuid",
    "name": "text",
    "email": "text",
    "phone": "text",
    "company": "text",
    "title": "text",
    "profile_url": "text",
    "birthday": "text",
    "connected_on": "date",
    "alternate_names": "text[]",
    "alternate_emails": "text[]",
    "alternate_phones": "text[]",
    "sources": "text[]",
    "external_ids": "jsonb",
    "sent_mail_count": "integer",
}
_COLUMNS = ", ".join(_COLUMN_TYPES)
_COLUMN_DEFINITIONS = ", ".join(f"{name} {sql_type}" for name, sql_type in _COLUMN_TYPES.items())
_get_column_values = attrgetter(*_COLUMN_TYPES)

_SELECT_CONTACTS = text(f"""
    SELECT {_COLUMNS}, edited_fields, merged_into_id, deleted_at IS NOT NULL
    FROM contacts WHERE user_id = :user_id AND version > :version
    ORDER BY created_at, id
""")

_INSERT_CONTACTS = text(f"""
    INSERT INTO contacts (
        {_COLUMNS}, tier, cadence_days, last_touch_at, next_due_at, is_cadence_deferred,
        user_id, version, created_at, updated_at, import_id, is_over_plan_limit, edited_fields
    )
    SELECT *, :is_deferred AND (:is_large OR tier = 'other') AND cadence_days IS NULL,
           :user_id, :version, :now, :now, :import_id, :is_over_plan_limit, '{{}}'
    FROM json_to_recordset(CAST(:records AS json)) AS record (
        {_COLUMN_DEFINITIONS},
        tier text, cadence_days integer, last_touch_at timestamptz, next_due_at date
    )
""")

_UPDATE_CONTACTS = text(f"""
    UPDATE contacts
    SET version = :version, {", ".join(f"{name} = record.{name}" for name in _COLUMN_TYPES)}
    FROM json_to_recordset(CAST(:records AS json)) AS record ({_COLUMN_DEFINITIONS})
    WHERE contacts.id = record.id
""")


def load_contacts(session: Session, user_id: UUID, after_version: int) -> Iterator[KnownContact]:
    parameters = {"user_id": user_id, "version": after_version}
    for row in session.connection().execute(_SELECT_CONTACTS, parameters).all():
        yield KnownContact(*row)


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
        records.append(
            _build_record(contact)
            | {
                "tier": tier,
                "cadence_days": row.cadence_days,
                "last_touch_at": last_touch_at,
                "next_due_at": next_due_at,
            }
        )
    parameters = {
        "import_id": current_import.id,
        "is_deferred": current_import.is_cadence_deferred,
        "is_large": is_large_import(current_import),
        "is_over_plan_limit": write.user.plan == "free",
    }
    execute_with_records(write, _INSERT_CONTACTS, records, parameters)


def update_contacts(write: WriteContext, plan: MergePlan) -> None:
    records = [_build_record(contact) for contact in plan.updated.values()]
    execute_with_records(write, _UPDATE_CONTACTS, records)


def _build_record(contact: KnownContact) -> dict[str, object]:
    return dict(zip(_COLUMN_TYPES, _get_column_values(contact), strict=True))
