from typing import Any

from warmlist.accounts.collections import USERS
from warmlist.briefcase.collections import BRIEFCASE_FILES
from warmlist.contacts.collections import CONTACTS, FOLLOW_UPS, TOUCHES
from warmlist.drafts.collections import DRAFTS
from warmlist.duplicates.collections import DUPLICATE_PAIRS
from warmlist.imports.collections import SOURCE_CONNECTIONS
from warmlist.shortlists.collections import SHORTLIST_ITEMS, SHORTLISTS
from warmlist.signals.collections import SIGNALS
from warmlist.sync.collection import Collection
from warmlist.tags.collections import CONTACT_TAGS, TAGS
from warmlist.voice_notes.collections import EXTRACTIONS, VOICE_NOTES

# Cursors on devices hold indexes into this tuple, so a new collection goes at the end.
COLLECTIONS: tuple[Collection[Any], ...] = (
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
)

COLLECTIONS_BY_NAME = {collection.name: collection for collection in COLLECTIONS}
