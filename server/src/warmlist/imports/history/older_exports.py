"""A network export that predates one already imported changes no job, unless the user insists."""

from collections.abc import Iterable

from sqlmodel import col, exists, select, update

from warmlist.contacts.models import Contact
from warmlist.core.errors import ConflictError
from warmlist.imports.models import Import, ImportMerge
from warmlist.imports.rows import ImportRow
from warmlist.signals.check import check_user_signals
from warmlist.signals.dependencies import SignalServices
from warmlist.signals.observations import ImportedProfile, record_imported_profiles
from warmlist.sync.writes import WriteContext


def record_export_date(
    write: WriteContext, current_import: Import, rows: Iterable[ImportRow]
) -> None:
    """Date a network export by its latest connection, since the file carries no date."""
    if current_import.kind != "network":
        return
    dates = {row.connected_on for row in rows if row.connected_on}
    if not dates:
        return
    current_import.latest_connected_on = max(dates)
    has_newer_export = exists().where(
        col(Import.user_id) == write.user.id, col(Import.latest_connected_on) > max(dates)
    )
    current_import.is_older_export = write.session.exec(select(has_newer_export)).one()


def apply_older_export(write: WriteContext, older_import: Import, services: SignalServices) -> None:
    """Apply the export's jobs, and treat it as the newest one from now on."""
    if not older_import.is_older_export or not older_import.is_undoable(write.now):
        raise ConflictError(
            f"import {older_import.id} holds no jobs of an older export", code="import_not_older"
        )
    rows = write.session.exec(
        select(ImportMerge, Contact.title, Contact.company)
        .join(Contact)
        .where(ImportMerge.import_id == older_import.id)
        .order_by(col(ImportMerge.id))
    )
    profiles = [
        ImportedProfile(merge.contact_id, merge.title, merge.company, title, company)
        for merge, title, company in rows
    ]
    record_imported_profiles(write, older_import.kind, older_import.id, profiles)
    check_user_signals(write, services)
    older_import.is_older_export = False
    write.session.exec(
        update(Import)
        .where(
            col(Import.user_id) == write.user.id,
            col(Import.latest_connected_on) > older_import.latest_connected_on,
        )
        .values(latest_connected_on=older_import.latest_connected_on)
    )
