"""Runs the duplicate detection on the few contacts that share a name or a key."""

from collections import Counter
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select

from warmlist.contacts.merging.store import load_states
from warmlist.contacts.models import Contact
from warmlist.contacts.names import build_name_key
from warmlist.duplicates.detection import find_duplicate_pairs
from warmlist.duplicates.pairs import add_duplicate_pairs
from warmlist.sync.bulk import is_among
from warmlist.sync.writes import WriteContext

_SELECT_NAMES = text("""
    SELECT CAST(id AS text), name FROM contacts WHERE user_id = :user_id AND deleted_at IS NULL
""")
_SELECT_IDS_WITH_SHARED_KEY = text("""
    SELECT unnest(array_agg(id)) FROM contacts,
         unnest(ARRAY[email, phone, lower(profile_url)] || alternate_emails || alternate_phones)
             AS match_key
    WHERE user_id = :user_id AND deleted_at IS NULL AND match_key IS NOT NULL
    GROUP BY match_key HAVING count(*) > 1
""")


def detect_duplicates(write: WriteContext, import_id: UUID | None = None) -> int:
    """Store the user's likely duplicates for review, and return the number of new pairs."""
    candidate_ids = _find_candidate_ids(write)
    if not candidate_ids:
        return 0
    is_candidate = is_among(col(Contact.id), candidate_ids)
    contacts = load_states(write.session, write.user.id, is_candidate)
    import_ids = write.session.exec(select(Contact.id, Contact.import_id).where(is_candidate)).all()
    findings = find_duplicate_pairs(contacts, dict(import_ids))
    return add_duplicate_pairs(write, findings, import_id=import_id)


def _find_candidate_ids(write: WriteContext) -> set[UUID]:
    name_keys = {
        contact_id: build_name_key(name) for contact_id, name in write.execute(_SELECT_NAMES).all()
    }
    name_counts = Counter(name_keys.values())
    same_name_ids = {
        UUID(contact_id) for contact_id, key in name_keys.items() if name_counts[key] > 1
    }
    return same_name_ids.union(write.execute(_SELECT_IDS_WITH_SHARED_KEY).scalars())
