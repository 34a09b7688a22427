"""The collections, hooks and jobs that the features declare. `api` lists the routers."""

from warmlist.accounts import jobs as accounts
from warmlist.accounts.collections import USERS
from warmlist.billing import jobs as billing
from warmlist.briefcase import jobs as briefcase
from warmlist.briefcase.collections import BRIEFCASE_FILES
from warmlist.calendars import hooks as calendar_hooks
from warmlist.calendars import jobs as calendars
from warmlist.connectors import hooks as connector_hooks
from warmlist.connectors import jobs as connectors
from warmlist.contacts import jobs as contacts
from warmlist.contacts.collections import CONTACTS, FOLLOW_UPS, TOUCHES
from warmlist.core.context import AppContext
from warmlist.core.database import REQUEST_TIMEOUTS, DatabaseTimeouts, create_database_engine
from warmlist.core.encryption import SERVER_KEYS_KEY, ServerKeys
from warmlist.core.settings import Settings
from warmlist.core.storage import FileStorage
from warmlist.draft_templates.collections import DRAFT_TEMPLATES
from warmlist.drafts import hooks as draft_hooks
from warmlist.drafts.collections import DRAFTS
from warmlist.duplicates.collections import DUPLICATE_PAIRS
from warmlist.imports import hooks as import_hooks
from warmlist.imports import jobs as imports
from warmlist.imports.collections import SOURCE_CONNECTIONS
from warmlist.meetings import hooks as meeting_hooks
from warmlist.meetings import jobs as meetings
from warmlist.meetings.collections import CONTACT_SUGGESTIONS, MEETINGS
from warmlist.saved_filters.collections import SAVED_FILTERS
from warmlist.services import Services
from warmlist.shortlists import hooks as shortlist_hooks
from warmlist.shortlists import jobs as shortlists
from warmlist.shortlists.collections import SHORTLIST_ITEMS, SHORTLISTS
from warmlist.signals import hooks as signal_hooks
from warmlist.signals import jobs as signals
from warmlist.signals.collections import SIGNALS
from warmlist.sync.hooks import HOOKS_KEY
from warmlist.sync.registry import COLLECTIONS_KEY, CollectionRegistry
from warmlist.tags.collections import CONTACT_TAGS, TAGS
from warmlist.voice_notes import hooks as voice_note_hooks
from warmlist.voice_notes import jobs as voice_notes
from warmlist.voice_notes.collections import EXTRACTIONS, NOTE_CONTACTS, VOICE_NOTES
from warmlist.wins.collections import WINS

# Cursors on devices hold indexes into this list, so a new collection goes at the end.
COLLECTIONS = CollectionRegistry(
    [
        USERS,
        SOURCE_CONNECTIONS,
        TAGS,
        CONTACTS,
        SHORTLISTS,
        SHORTLIST_ITEMS,
        CONTACT_TAGS,
        FOLLOW_UPS,
        SIGNALS,
        TOUCHES,
        VOICE_NOTES,
        EXTRACTIONS,
        DRAFTS,
        BRIEFCASE_FILES,
        DUPLICATE_PAIRS,
        MEETINGS,
        CONTACT_SUGGESTIONS,
        WINS,
        SAVED_FILTERS,
        DRAFT_TEMPLATES,
        NOTE_CONTACTS,
    ]
)

HOOKS = (
    *meeting_hooks.HOOKS,
    *signal_hooks.HOOKS,
    *import_hooks.HOOKS,
    *connector_hooks.HOOKS,
    *calendar_hooks.HOOKS,
    *shortlist_hooks.HOOKS,
    *voice_note_hooks.HOOKS,
    *draft_hooks.HOOKS,
)

TASKS = (
    *accounts.TASKS,
    *briefcase.TASKS,
    *calendars.TASKS,
    *connectors.TASKS,
    *imports.TASKS,
    *voice_notes.TASKS,
)

SCHEDULED_JOBS = (
    *accounts.SCHEDULED_JOBS,
    *billing.SCHEDULED_JOBS,
    *connectors.SCHEDULED_JOBS,
    *contacts.SCHEDULED_JOBS,
    *imports.SCHEDULED_JOBS,
    *meetings.SCHEDULED_JOBS,
    *shortlists.SCHEDULED_JOBS,
    *signals.SCHEDULED_JOBS,
    *voice_notes.SCHEDULED_JOBS,
)

SESSION_INFO = {COLLECTIONS_KEY: COLLECTIONS, HOOKS_KEY: HOOKS}


def create_context(
    settings: Settings, services: Services, timeouts: DatabaseTimeouts = REQUEST_TIMEOUTS
) -> AppContext[Services]:
    engine = create_database_engine(settings.database_url, timeouts)
    storage = FileStorage(settings.storage_directory)
    session_info = {**SESSION_INFO, SERVER_KEYS_KEY: ServerKeys.from_settings(settings)}
    return AppContext(settings, services, engine, storage, session_info)
