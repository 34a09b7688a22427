from warmlist.calendars.service import undo_calendar_import
from warmlist.imports.events import ContactsImported, ImportUndone
from warmlist.meetings.service import replace_missing_contacts
from warmlist.meetings.suggestions import resolve_suggestions
from warmlist.sync.hooks import Hook
from warmlist.sync.writes import WriteContext


def link_imported_people(write: WriteContext, _event: ContactsImported) -> None:
    resolve_suggestions(write)


def undo_meetings(write: WriteContext, event: ImportUndone) -> None:
    if event.kind == "calendar":
        undo_calendar_import(write, event.import_id)
    else:
        replace_missing_contacts(write)


HOOKS = (Hook(ContactsImported, link_imported_people), Hook(ImportUndone, undo_meetings))
