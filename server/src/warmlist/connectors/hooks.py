from sqlmodel import col, exists, select

from warmlist.connectors.service import disconnect_account, find_account
from warmlist.imports.events import ImportUndone
from warmlist.imports.models import Import
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext


def disconnect_undone_account(write: WriteContext, event: ImportUndone) -> None:
    """A refresh would add the import's people again, and a refresh has no Undo."""
    undone_import = write.session.get_one(Import, event.import_id)
    if not undone_import.is_account or (event.kind != "addressbook" and event.kind != "mail"):
        return
    # Of an account's imports, only the one that connects it has a label.
    has_other_account = exists().where(
        col(Import.user_id) == write.user.id,
        col(Import.kind) == event.kind,
        col(Import.is_account),
        col(Import.label).is_not(None),
        col(Import.status) == "done",
        col(Import.started_at) > undone_import.started_at,
    )
    is_connected = find_account(write.session, write.user.id, event.kind) is not None
    if is_connected and not write.session.exec(select(has_other_account)).one():
        disconnect_account(write, event.kind)


HOOKS = (Hook(ImportUndone, disconnect_undone_account),)
