"""Decides which contact with a key, if any, is the person of an import row."""

from collections.abc import Sequence
from enum import IntEnum

from warmlist.contacts.match_keys import KeyKind
from warmlist.contacts.merging.conflicts import has_any_conflict, has_email_and_company_conflict
from warmlist.contacts.merging.state import ContactState
from warmlist.contacts.names import (
    NameRelation,
    build_name_key,
    compare_names,
    is_full_name,
    is_placeholder_name,
)


class MatchStrength(IntEnum):
    NONE = 0
    # The names say nothing, so the key must belong to a single contact.
    UNOPPOSED = 1
    SAME_GIVEN_NAME = 2
    ALIKE_NAME = 3
    EQUAL_NAME = 4


_STRENGTH_BY_RELATION = {
    NameRelation.OTHER_PERSON: MatchStrength.NONE,
    NameRelation.OTHER_FAMILY_NAME: MatchStrength.SAME_GIVEN_NAME,
    NameRelation.ALIKE: MatchStrength.ALIKE_NAME,
    NameRelation.UNDECIDED: MatchStrength.UNOPPOSED,
}


def choose_contact(
    kind: KeyKind,
    incoming: ContactState,
    candidates: Sequence[ContactState],
    *,
    is_key_of_deleted_contact: bool,
) -> ContactState | None:
    """Return None rather than guess between two contacts, as for "D. Moss" with Dan and Dana."""
    strengths = [_rate_match(kind, incoming, candidate) for candidate in candidates]
    best_strength = max(strengths, default=MatchStrength.NONE)
    if best_strength is MatchStrength.NONE:
        return None
    if best_strength is MatchStrength.UNOPPOSED and (
        len(candidates) > 1 or is_key_of_deleted_contact
    ):
        return None
    if best_strength is not MatchStrength.EQUAL_NAME and strengths.count(best_strength) > 1:
        return None
    return candidates[strengths.index(best_strength)]


def compare_with_names(name: str, known_names: Sequence[str]) -> MatchStrength:
    """Rate `name` against every name of one contact. One that contradicts it outweighs the rest."""
    if is_placeholder_name(name):
        return MatchStrength.UNOPPOSED
    if name in known_names or build_name_key(name) in map(build_name_key, known_names):
        return MatchStrength.EQUAL_NAME
    relations = {compare_names(name, known_name) for known_name in known_names}
    return next(value for relation, value in _STRENGTH_BY_RELATION.items() if relation in relations)


def _rate_match(kind: KeyKind, incoming: ContactState, contact: ContactState) -> MatchStrength:
    if kind is KeyKind.RECORD_ID:
        return _rate_record_id_match(incoming, contact)
    strength = compare_with_names(incoming.name, contact.names)
    if kind in (KeyKind.ROW_ID, KeyKind.PROFILE_URL):
        return max(strength, MatchStrength.UNOPPOSED)
    if kind is KeyKind.CONNECTION:
        return MatchStrength.NONE if incoming.profile_url and contact.profile_url else strength
    if strength is MatchStrength.UNOPPOSED and _are_companies(incoming, contact):
        return MatchStrength.NONE
    if kind is KeyKind.EMAIL:
        return strength
    if strength is MatchStrength.UNOPPOSED and not _can_join_unopposed(kind, incoming, contact):
        return MatchStrength.NONE
    return _restrict_to_one_person(strength, incoming, contact)


def _rate_record_id_match(incoming: ContactState, contact: ContactState) -> MatchStrength:
    """Compare with what sources gave the contact, since the user's own values prove nothing."""
    source_names = contact.alternate_names if "name" in contact.edited_fields else contact.names
    names = source_names or contact.names
    strength = compare_with_names(incoming.name, names)
    if not source_names and _has_shared_value(incoming, contact):
        # Version 0.1.0 kept no source name when the user renamed a contact.
        return max(strength, MatchStrength.ALIKE_NAME)
    if strength is MatchStrength.EQUAL_NAME:
        if "email" in contact.edited_fields or "company" in contact.edited_fields:
            return strength
    elif not (is_full_name(incoming.name) and any(map(is_full_name, names))):
        return MatchStrength.NONE if has_any_conflict(incoming, contact) else strength
    return _restrict_to_one_person(strength, incoming, contact)


def _can_join_unopposed(kind: KeyKind, incoming: ContactState, contact: ContactState) -> bool:
    """A label may join by phone. A nameless row or contact joins only if nothing conflicts."""
    if is_placeholder_name(incoming.name) or is_placeholder_name(contact.name):
        return not has_any_conflict(incoming, contact)
    return kind is KeyKind.PHONE


def _are_companies(incoming: ContactState, contact: ContactState) -> bool:
    return incoming.name == incoming.company and contact.name == contact.company


def _restrict_to_one_person(
    strength: MatchStrength, incoming: ContactState, contact: ContactState
) -> MatchStrength:
    """Apply the stricter rule of the keys that colleagues, relatives and other files share."""
    has_other_family_name = strength is MatchStrength.SAME_GIVEN_NAME
    if has_other_family_name or has_email_and_company_conflict(incoming, contact):
        return MatchStrength.NONE
    return strength


def _has_shared_value(incoming: ContactState, contact: ContactState) -> bool:
    values = {*incoming.emails, *incoming.phones, *incoming.profile_urls, incoming.company} - {None}
    return not values.isdisjoint(
        [*contact.emails, *contact.phones, *contact.profile_urls, contact.company]
    )
