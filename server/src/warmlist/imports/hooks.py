from sqlalchemy import text
from sqlmodel import col, select, update

from warmlist.contacts.events import ContactsErased, ContactsMerged
from warmlist.imports.models import Import, ImportMerge
from warmlist.imports.reports import erase_cell_values
from warmlist.sync.bulk import is_among
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext

_QUOTES_A_CELL = text("""
    jsonb_path_exists(report, '$.examples.*[*] ? (@.row_number != null && @.value != "")')
""")


def erase_quoted_cells(write: WriteContext, _event: ContactsErased) -> None:
    """A report does not know whose cells it quotes, so every one of the user's loses them."""
    statement = select(Import).where(Import.user_id == write.user.id, _QUOTES_A_CELL)
    for quoting_import in write.session.exec(statement).all():
        erase_cell_values(quoting_import)


def erase_card_file_names(write: WriteContext, _event: ContactsErased) -> None:
    """The file of a single card is usually named after its person."""
    write.session.exec(
        update(Import)
        .where(col(Import.user_id) == write.user.id, col(Import.total_count) == 1)
        .where(~col(Import.is_account))
        .values(label=None)
    )


def forget_replaced_values(write: WriteContext, event: ContactsMerged) -> None:
    """After a merge an imported value may be the other contact's too, so Undo must leave it."""
    write.session.exec(
        update(ImportMerge)
        .where(is_among(col(ImportMerge.contact_id), event.target_ids))
        .values(previous_values={}, written_values={})
    )


HOOKS = (
    Hook(ContactsErased, erase_quoted_cells),
    Hook(ContactsErased, erase_card_file_names),
    Hook(ContactsMerged, forget_replaced_values),
)
