"""Keeps a large import from making all of its contacts fall due on one day."""

from sqlalchemy import and_, true
from sqlmodel import col, exists, func, select

from warmlist.contacts.models import Contact, Touch
from warmlist.contacts.visibility import IS_OVER_PLAN_LIMIT_CLAUSE
from warmlist.core.errors import ConflictError
from warmlist.imports.models import Import
from warmlist.sync.writes import WriteContext

MAX_UNDEFERRED_CONTACT_COUNT = 100

# A contact that the user has touched or scheduled is never deferred.
_IS_DEFERRABLE = and_(
    col(Contact.tier) == "other",
    col(Contact.cadence_days).is_(None),
    ~col(Contact.edited_fields).op("&&", is_comparison=True)(["tier", "cadence_days"]),
    ~exists().where(col(Touch.contact_id) == Contact.id, col(Touch.source).is_(None)),
)


def is_deferral_due(current_import: Import) -> bool:
    return current_import.other_tier_count > MAX_UNDEFERRED_CONTACT_COUNT


def set_cadence_deferred(write: WriteContext, current_import: Import, is_deferred: bool) -> None:
    """Flag or unflag the contacts that the import created."""
    if is_deferred and not is_deferral_due(current_import):
        raise ConflictError(
            f"import {current_import.id} created at most {MAX_UNDEFERRED_CONTACT_COUNT} "
            "contacts of tier other",
            code="import_not_deferrable",
        )
    write.update_rows(
        Contact,
        col(Contact.import_id) == current_import.id,
        col(Contact.deleted_at).is_(None),
        col(Contact.is_cadence_deferred) != is_deferred,
        _IS_DEFERRABLE if is_deferred else true(),
        is_cadence_deferred=is_deferred,
    )
    current_import.is_cadence_deferred = is_deferred


def defer_contacts_over_plan_limit(write: WriteContext) -> None:
    """Treat the contacts that an upgrade is about to activate as one import.

    The contacts of an import that was itself large keep the flags that its switch set.
    """
    filters = (
        col(Contact.user_id) == write.user.id,
        col(Contact.deleted_at).is_(None),
        IS_OVER_PLAN_LIMIT_CLAUSE,
        _IS_DEFERRABLE,
    )
    over_plan_limit_count = write.session.exec(
        select(func.count(col(Contact.id))).where(*filters)
    ).one()
    if over_plan_limit_count <= MAX_UNDEFERRED_CONTACT_COUNT:
        return
    has_switch = exists().where(
        col(Import.id) == Contact.import_id,
        col(Import.other_tier_count) > MAX_UNDEFERRED_CONTACT_COUNT,
    )
    write.update_rows(Contact, *filters, ~has_switch, is_cadence_deferred=True)
