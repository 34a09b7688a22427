"""Merges one batch of rows in one transaction."""

from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID

from sqlmodel import Session, col

from warmlist.contacts.merging.state import ContactState
from warmlist.contacts.merging.store import iterate_key_states, load_states, update_states
from warmlist.contacts.models import Contact
from warmlist.contacts.service import MAX_CONTACTS_PER_USER
from warmlist.contacts.touch_effects import apply_touch_effects
from warmlist.core.match_key_secrets import read_match_key_secret
from warmlist.core.users import User
from warmlist.duplicates.pairs import Finding, add_duplicate_pairs
from warmlist.imports.deferred_cadence import defer_created_contacts, is_large_import
from warmlist.imports.history.merge_log import record_merges
from warmlist.imports.merging import contact_store, tags, touches
from warmlist.imports.merging.contact_index import ContactIndex
from warmlist.imports.merging.plan import MergeOptions, MergePlan, plan_merge
from warmlist.imports.models import Import
from warmlist.imports.reports import erase_cell_values, load_report, store_report
from warmlist.imports.rows import ImportRow, IssueCode
from warmlist.signals.observations import record_imported_profiles
from warmlist.sync.bulk import is_among
from warmlist.sync.writes import WriteContext


class BatchMerger:
    """Keeps the user's match keys in memory across batches, so that an import stays linear.

    After a failed batch the index is ahead of the database, and the merger must be discarded.
    """

    def __init__(
        self, session: Session, user: User, source: str, *, should_skip_deleted: bool = True
    ) -> None:
        self._should_skip_deleted = should_skip_deleted
        self._index = ContactIndex(source, read_match_key_secret(session, user))
        self._indexed_epoch = user.sync_epoch
        self._indexed_version = -1
        self.has_updated_contacts = False

    def refresh_index(self, session: Session, user: User) -> None:
        """Index the contacts that changed up to the current version of `user`."""
        if user.sync_epoch != self._indexed_epoch:
            # An Undo removes contacts without leaving tombstones.
            self._index = ContactIndex(self._index.source, self._index.match_key_secret)
            self._indexed_epoch, self._indexed_version = user.sync_epoch, -1
        is_changed = col(Contact.version) > self._indexed_version
        for contact in iterate_key_states(session, user.id, is_changed):
            self._index.add_stored_contact(contact)
        for tombstone in contact_store.load_tombstones(session, user.id, self._indexed_version):
            self._index.add_tombstone(tombstone)
        self._indexed_version = user.sync_version

    def release_index(self) -> None:
        """Free the memory for the steps after the last batch."""
        self._index = ContactIndex(self._index.source, self._index.match_key_secret)
        self._indexed_version = -1

    def merge_batch(
        self, write: WriteContext, current_import: Import, rows: Sequence[ImportRow]
    ) -> MergePlan:
        self.refresh_index(write.session, write.user)
        options = MergeOptions(
            max_created_count=MAX_CONTACTS_PER_USER - len(self._index),
            is_older_export=current_import.is_older_export,
            should_skip_deleted=self._should_skip_deleted,
        )
        plan = plan_merge(rows, self._index, partial(_load_contacts, write), options)
        self.has_updated_contacts |= bool(plan.updated)
        _count_plan(write, current_import, plan)
        _store_plan(write, current_import, plan)
        _store_tags_and_issues(write, current_import, plan)
        return plan


def _load_contacts(write: WriteContext, contact_ids: Collection[UUID]) -> list[ContactState]:
    return load_states(write.session, write.user.id, is_among(col(Contact.id), contact_ids))


def _count_plan(write: WriteContext, current_import: Import, plan: MergePlan) -> None:
    was_large = is_large_import(current_import)
    current_import.created_count += len(plan.created)
    current_import.applied_count += len(plan.applied_rows)
    current_import.other_tier_count += sum(
        (row.tier or current_import.tier) == "other" and row.cadence_days is None
        for _, row in plan.created.values()
    )
    if current_import.is_cadence_deferred and is_large_import(current_import) and not was_large:
        defer_created_contacts(write, current_import)


def _store_plan(write: WriteContext, current_import: Import, plan: MergePlan) -> None:
    source = current_import.kind
    new_touches = touches.find_new_touches(write, plan, source)
    last_touch_times = {touch.contact_id: touch.at for touch in new_touches}
    contact_store.insert_contacts(write, current_import, plan, last_touch_times)
    update_states(write, plan.updated.values())
    touches.insert_touches(write, current_import, new_touches)
    current_import.touch_count += len(new_touches)
    if touched_ids := last_touch_times.keys() - plan.created.keys():
        apply_touch_effects(write, touched_ids)
    record_imported_profiles(write, source, current_import.id, plan.profiles)
    findings = dict.fromkeys(plan.duplicate_pairs, Finding("matched_both", "medium"))
    add_duplicate_pairs(write, findings, import_id=current_import.id)
    if not current_import.is_refresh:
        record_merges(write, current_import.id, plan.joined_rows)


def _store_tags_and_issues(write: WriteContext, current_import: Import, plan: MergePlan) -> None:
    report = load_report(current_import)
    tags.link_tags(write, current_import.id, plan, report)
    for row in plan.excess_rows:
        report.add_issue(IssueCode.CONTACT_LIMIT_REACHED, row.row_number, row.name)
    for code, row in plan.truncated_rows:
        report.add_issue(code, row.row_number, row.name)
    for row in plan.deleted_rows:
        report.add_issue(IssueCode.DELETED_CONTACT, row.row_number)
    store_report(current_import, report)
    if plan.deleted_rows:
        erase_cell_values(current_import, {row.row_number for row in plan.deleted_rows})
