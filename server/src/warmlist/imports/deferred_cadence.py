"""Keeps an imported backlog from crowding the user's clients off the shortlist."""

from sqlalchemy import and_, true
from sqlmodel import col, exists, func, select

from warmlist.contacts.deferral import HAS_LOGGED_TOUCH, SCHEDULE_FIELDS
from warmlist.contacts.models import Contact
from warmlist.contacts.visibility import IS_OVER_PLAN_LIMIT_CLAUSE
from warmlist.core.errors import ConflictError
from warmlist.imports.models import Import
from warmlist.sync.writes import WriteContext

# Up to this many new contacts, an import defers only those of tier `other`.
MAX_SMALL_IMPORT_COUNT = 100

_IS_DEFERRABLE = and_(
    col(Contact.deleted_at).is_(None),
    ~col(Contact.is_cadence_deferred),
    col(Contact.cadence_days).is_(None),
    ~col(Contact.edited_fields).op("&&", is_comparison=True)(list(SCHEDULE_FIELDS)),
    ~HAS_LOGGED_TOUCH,
)


def is_large_import(current_import: Import) -> bool:
    return current_import.created_count > MAX_SMALL_IMPORT_COUNT


def count_deferrable_contacts(current_import: Import) -> int:
    if is_large_import(current_import):
        return current_import.created_count
    return current_import.other_tier_count


def defer_created_contacts(write: WriteContext, current_import: Import) -> None:
    """Defer the import's contacts that the user has neither touched nor scheduled."""
    write.update_rows(
        Contact,
        col(Contact.import_id) == current_import.id,
        true() if is_large_import(current_import) else col(Contact.tier) == "other",
        _IS_DEFERRABLE,
        is_cadence_deferred=True,
    )


def set_cadence_deferred(write: WriteContext, current_import: Import, is_deferred: bool) -> None:
    """Apply the import summary's switch to the contacts that the import created."""
    if is_deferred and count_deferrable_contacts(current_import) == 0:
        raise ConflictError(
            f"import {current_import.id} created no contact whose cadence can be deferred",
            code="import_not_deferrable",
        )
    current_import.is_cadence_deferred = is_deferred
    if is_deferred:
        defer_created_contacts(write, current_import)
        return
    write.update_rows(
        Contact,
        col(Contact.import_id) == current_import.id,
        col(Contact.deleted_at).is_(None),
        col(Contact.is_cadence_deferred) | col(Contact.is_deferral_suspended),
        is_cadence_deferred=False,
        is_deferral_suspended=False,
    )


def defer_contacts_over_plan_limit(write: WriteContext) -> None:
    """Treat the contacts that an upgrade is about to activate as one import.

    Those whose cadence the user started with their import's switch are left alone.
    """
    over_plan_limit_count = write.session.exec(
        select(func.count(col(Contact.id))).where(
            Contact.user_id == write.user.id,
            col(Contact.deleted_at).is_(None),
            IS_OVER_PLAN_LIMIT_CLAUSE,
        )
    ).one()
    if over_plan_limit_count <= MAX_SMALL_IMPORT_COUNT:
        return
    is_started = exists().where(
        col(Import.id) == Contact.import_id, ~col(Import.is_cadence_deferred)
    )
    write.update_rows(
        Contact, IS_OVER_PLAN_LIMIT_CLAUSE, _IS_DEFERRABLE, ~is_started, is_cadence_deferred=True
    )
