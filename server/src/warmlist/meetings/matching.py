"""Finds the contact that a person in a calendar is."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple, Self
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from warmlist.contacts.match_keys import build_full_name_key, hash_key
from warmlist.contacts.names import ParsedName, parse_name
from warmlist.core.match_key_secrets import read_match_key_secret
from warmlist.core.users import User

_SELECT_CONTACTS = text("""
    SELECT id, name, array_remove(email || alternate_emails, NULL) FROM contacts
    WHERE user_id = :user_id AND deleted_at IS NULL
""").execution_options(yield_per=2000)
_SELECT_REMOVED_HASHES = text("""
    SELECT unnest(removed_key_hashes), deleted_at IS NOT NULL FROM contacts
    WHERE user_id = :user_id AND removed_key_hashes <> '{}'
""")


class KnownPerson(NamedTuple):
    contact_id: UUID
    name: str
    emails: list[str]


class ContactMatcher:
    def __init__(
        self,
        people: Iterable[KnownPerson],
        secret: UUID,
        removed_hashes: Iterable[tuple[str, bool]] = (),
    ) -> None:
        self.secret = secret
        self._is_deleted_by_hash = dict(removed_hashes)
        # Lists, which take a third of a set's memory.
        self._ids_by_email: dict[str, list[UUID]] = defaultdict(list)
        self._ids_by_name: dict[ParsedName, list[UUID]] = defaultdict(list)
        for contact_id, name, emails in people:
            for email in emails:
                self._ids_by_email[email].append(contact_id)
            if (parsed_name := parse_name(name)).is_full:
                self._ids_by_name[parsed_name].append(contact_id)

    @classmethod
    def load(cls, session: Session, user: User) -> Self:
        """Load the user's contacts, also those over the plan limit."""
        session.flush()
        connection, parameters = session.connection(), {"user_id": user.id}
        removed_hashes = connection.execute(_SELECT_REMOVED_HASHES, parameters).all()
        people = map(KnownPerson._make, connection.execute(_SELECT_CONTACTS, parameters))
        return cls(people, read_match_key_secret(session, user), map(tuple, removed_hashes))

    def find_contact_id(self, name: str, email: str | None) -> UUID | None:
        """Match by email, or else by a full name that only one contact has."""
        name_ids = set(self._ids_by_name.get(parse_name(name), ()))
        if email in self._ids_by_email:
            email_ids = set(self._ids_by_email[email])
            contact_ids = email_ids if len(email_ids) == 1 else email_ids & name_ids
        else:
            contact_ids = set() if email and self._is_deleted_key(email) else name_ids
        return next(iter(contact_ids)) if len(contact_ids) == 1 else None

    def is_deleted(self, name: str, email: str | None) -> bool:
        """Return whether the email, or else the full name, belongs only to a deleted contact."""
        if email in self._ids_by_email:
            return False
        if email is not None and self._is_deleted_key(email):
            return True
        is_name_in_use = parse_name(name) in self._ids_by_name
        return not is_name_in_use and self._is_deleted_key(build_full_name_key(name))

    def is_stranger(self, name: str, email: str) -> bool:
        """Return whether no contact has, or ever had, this email, and none has this name."""
        return not (
            email in self._ids_by_email
            or parse_name(name) in self._ids_by_name
            or hash_key(self.secret, email) in self._is_deleted_by_hash
        )

    def _is_deleted_key(self, key: str) -> bool:
        return self._is_deleted_by_hash.get(hash_key(self.secret, key), False)
