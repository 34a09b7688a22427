"""Decides what a batch of rows does, without writing to the database."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID

from warmlist.contacts.match_keys import KeyKind, MatchKey, list_match_keys
from warmlist.contacts.merging.state import ContactState, find_changed_values, get_state_values
from warmlist.imports.merging.contact_index import ContactIndex, ContactLoader, Match
from warmlist.imports.merging.row_merge import (
    build_contact,
    drop_corrected_values,
    list_truncations,
    merge_row,
)
from warmlist.imports.rows import ImportRow, IssueCode
from warmlist.signals.observations import ImportedProfile


class JoinedRow(NamedTuple):
    """A row that brought something new to a contact."""

    contact_id: UUID
    row: ImportRow
    matched_by: KeyKind
    previous_values: dict[str, Any]
    written_values: dict[str, Any]


@dataclass(frozen=True)
class MergeOptions:
    max_created_count: int
    # An older export adds people and fills gaps, and replaces no value.
    is_older_export: bool = False
    should_skip_deleted: bool = True


@dataclass
class MergePlan:
    # Each new contact, with the row that created it.
    created: dict[UUID, tuple[ContactState, ImportRow]] = field(default_factory=dict)
    updated: dict[UUID, ContactState] = field(default_factory=dict)
    # Every row that created or joined a contact, with that contact's id.
    applied_rows: list[tuple[UUID, ImportRow]] = field(default_factory=list)
    joined_rows: list[JoinedRow] = field(default_factory=list)
    profiles: list[ImportedProfile] = field(default_factory=list)
    duplicate_pairs: list[tuple[UUID, UUID]] = field(default_factory=list)
    # The rows of contacts that the user has deleted, and those past `max_created_count`.
    deleted_rows: list[ImportRow] = field(default_factory=list)
    excess_rows: list[ImportRow] = field(default_factory=list)
    # The rows whose contact had no room for all of their values.
    truncated_rows: list[tuple[IssueCode, ImportRow]] = field(default_factory=list)


def plan_merge(
    rows: Sequence[ImportRow],
    index: ContactIndex,
    load_contacts: ContactLoader,
    options: MergeOptions,
) -> MergePlan:
    """Apply `rows` to `index` in order, and return the changes to store before the next batch."""
    plan = MergePlan()
    states = [build_contact(row, index.source) for row in rows]
    key_lists = list(map(list_match_keys, states))
    index.start_batch(zip(rows, key_lists, strict=True), load_contacts)
    for row, incoming, keys in zip(rows, states, key_lists, strict=True):
        matches = index.find_matches(row, incoming, keys)
        if match := next(matches, None):
            if _join_contact(plan, index, options, row, incoming, match):
                _record_update(plan, index, match.contact, other_matches=matches)
        elif options.should_skip_deleted and index.is_deleted(row, keys):
            plan.deleted_rows.append(row)
        elif len(plan.created) < options.max_created_count:
            _create_contact(plan, index, row, incoming, keys)
        else:
            plan.excess_rows.append(row)
    return plan


def _create_contact(
    plan: MergePlan,
    index: ContactIndex,
    row: ImportRow,
    contact: ContactState,
    keys: list[MatchKey],
) -> None:
    if corrected_contact := index.find_corrected_contact(contact):
        drop_corrected_values(contact, corrected_contact, index.match_key_secret)
        keys = list_match_keys(contact)
        plan.duplicate_pairs.append((contact.id, corrected_contact.id))
    index.add_batch_contact(contact, keys)
    index.imported_ids.add(contact.id)
    plan.created[contact.id] = (contact, row)
    plan.applied_rows.append((contact.id, row))
    plan.profiles.append(ImportedProfile(contact.id, row.title, row.company, None, None))


def _join_contact(
    plan: MergePlan,
    index: ContactIndex,
    options: MergeOptions,
    row: ImportRow,
    incoming: ContactState,
    match: Match,
) -> bool:
    """Return whether the row changed its contact."""
    contact = match.contact
    profile = ImportedProfile(contact.id, row.title, row.company, contact.title, contact.company)
    earlier_values = get_state_values(contact)
    is_first_row = contact.id not in index.imported_ids
    can_correct = is_first_row and not options.is_older_export
    merge_row(contact, incoming, index.match_key_secret, can_correct=can_correct)
    if is_first_row and row.is_customer is not None:
        contact.is_crm_customer = row.is_customer
    previous_values = find_changed_values(earlier_values, contact)
    index.imported_ids.add(contact.id)
    plan.applied_rows.append((contact.id, row))
    plan.truncated_rows += [(code, row) for code in list_truncations(contact, row)]
    if not options.is_older_export:
        plan.profiles.append(profile)
    if previous_values or (options.is_older_export and _has_other_job(row, contact)):
        written_values = {name: getattr(contact, name) for name in previous_values}
        plan.joined_rows.append(
            JoinedRow(contact.id, row, match.kind, previous_values, written_values)
        )
    return bool(previous_values)


def _record_update(
    plan: MergePlan, index: ContactIndex, contact: ContactState, other_matches: Iterable[Match]
) -> None:
    other_ids = [other.contact.id for other in other_matches if other.contact is not contact]
    plan.duplicate_pairs += [(contact.id, other_id) for other_id in other_ids]
    index.add_batch_contact(contact, list_match_keys(contact))
    if contact.id not in plan.created:
        plan.updated[contact.id] = contact


def _has_other_job(row: ImportRow, contact: ContactState) -> bool:
    return row.title not in (None, contact.title) or row.company not in (None, contact.company)
