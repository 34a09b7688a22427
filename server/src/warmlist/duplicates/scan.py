"""Runs the duplicate detection on the groups of contacts that share a name or a key."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select

from warmlist.contacts.merging.state import ContactState
from warmlist.contacts.merging.store import iterate_key_states
from warmlist.contacts.models import Contact
from warmlist.contacts.names import build_name_key
from warmlist.duplicates.detection import PairFinding, pair_by_key, pair_by_name, select_findings
from warmlist.duplicates.pairs import add_duplicate_pairs
from warmlist.sync.bulk import is_among
from warmlist.sync.writes import WriteContext

# Bounds the states in memory when most contacts have a duplicate.
GROUPS_PER_QUERY = 2000

# A name key or a match key, and the ids of the contacts that have it, as text.
Group = tuple[str, list[str]]

_SELECT_NAMES = text("""
    SELECT CAST(id AS text), name FROM contacts WHERE user_id = :user_id AND deleted_at IS NULL
""")
_SELECT_KEY_GROUPS = text("""
    SELECT lower(match_key), array_agg(CAST(id AS text)) FROM contacts,
         unnest(
             ARRAY[email, phone, profile_url]
             || alternate_emails || alternate_phones || alternate_profile_urls
         ) AS match_key
    WHERE user_id = :user_id AND deleted_at IS NULL AND match_key IS NOT NULL
    GROUP BY lower(match_key) HAVING count(*) > 1
""")


def detect_duplicates(write: WriteContext, import_id: UUID | None = None) -> int:
    """Store the user's likely duplicates for review, and return the number of new pairs."""
    return add_duplicate_pairs(write, select_findings(_find_pairs(write)), import_id=import_id)


def _find_pairs(write: WriteContext) -> Iterator[PairFinding]:
    key_groups = [(key, ids) for key, ids in write.execute(_SELECT_KEY_GROUPS)]
    for groups in _split_groups(key_groups):
        for key, contacts in _load_groups(write, groups):
            yield from pair_by_key(key, contacts)
    for groups in _split_groups(_list_name_groups(write)):
        is_member = is_among(col(Contact.id), _list_member_ids(groups))
        statement = select(Contact.id, Contact.import_id).where(is_member)
        import_ids = dict(write.session.exec(statement).all())
        for _, contacts in _load_groups(write, groups):
            yield from pair_by_name(contacts, import_ids)


def _list_name_groups(write: WriteContext) -> list[Group]:
    ids_by_key = defaultdict(list)
    for contact_id, name in write.execute(_SELECT_NAMES):
        ids_by_key[build_name_key(name)].append(contact_id)
    return [(key, ids) for key, ids in ids_by_key.items() if len(ids) > 1]


def _split_groups(groups: Sequence[Group]) -> Iterator[Sequence[Group]]:
    for start_index in range(0, len(groups), GROUPS_PER_QUERY):
        yield groups[start_index : start_index + GROUPS_PER_QUERY]


def _list_member_ids(groups: Iterable[Group]) -> list[UUID]:
    return [UUID(contact_id) for _, ids in groups for contact_id in ids]


def _load_groups(
    write: WriteContext, groups: Sequence[Group]
) -> Iterator[tuple[str, list[ContactState]]]:
    """Yield each group's key with its contacts, oldest first."""
    is_member = is_among(col(Contact.id), _list_member_ids(groups))
    contacts = list(iterate_key_states(write.session, write.user.id, is_member))
    index_by_id = {str(contact.id): index for index, contact in enumerate(contacts)}
    for key, ids in groups:
        yield key, [contacts[index] for index in sorted({index_by_id[item] for item in ids})]
