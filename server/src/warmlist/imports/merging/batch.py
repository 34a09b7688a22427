"""Merges one batch of rows in one transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session

from warmlist.contacts.service import MAX_CONTACTS_PER_USER
from warmlist.contacts.touch_effects import apply_touch_effects
from warmlist.duplicates.pairs import add_duplicate_pairs
from warmlist.imports.deferred_cadence import defer_created_contacts, is_large_import
from warmlist.imports.merging import contact_store, tags, touches
from warmlist.imports.merging.contact_index import ContactIndex
from warmlist.imports.merging.plan import MergePlan, plan_merge
from warmlist.imports.models import Import
from warmlist.imports.rows import ImportRow
from warmlist.imports.summary import load_report, store_report
from warmlist.signals.observations import record_imported_profiles
from warmlist.sync.writes import WriteContext


class BatchMerger:
    """Keeps the user's contacts in memory across batches, so that an import stays linear.

    After a failed batch the index is ahead of the database, and the merger must be discarded.
    """

    def __init__(self, user_id: UUID, source: str) -> None:
        self._user_id = user_id
        self._index = ContactIndex(source)
        self._indexed_version = -1
        self.has_updated_contacts = False

    def refresh_index(self, session: Session, version: int) -> None:
        """Index the contacts that changed up to `version`, the user's current one."""
        for contact in contact_store.load_contacts(session, self._user_id, self._indexed_version):
            self._index.add_contact(contact)
        self._indexed_version = version

    def merge_batch(
        self, write: WriteContext, current_import: Import, rows: Sequence[ImportRow]
    ) -> None:
        self.refresh_index(write.session, write.version)
        report = load_report(current_import)
        free_capacity = MAX_CONTACTS_PER_USER - self._index.live_contact_count
        plan = plan_merge(rows, self._index, report, free_capacity)
        self.has_updated_contacts |= bool(plan.updated)
        _count_plan(write, current_import, plan)
        _store_plan(write, current_import, plan)
        tags.link_tags(write, plan, report)
        store_report(current_import, report)
        current_import.processed_count += len(rows)


def _count_plan(write: WriteContext, current_import: Import, plan: MergePlan) -> None:
    was_large = is_large_import(current_import)
    current_import.created_count += len(plan.created)
    current_import.merged_count += len(plan.applied_rows) - len(plan.created)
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
    contact_store.update_contacts(write, plan)
    touches.insert_touches(write, new_touches, source)
    if touched_ids := last_touch_times.keys() - plan.created.keys():
        apply_touch_effects(write, touched_ids)
    record_imported_profiles(write, source, current_import.id, plan.profiles)
    add_duplicate_pairs(write, dict.fromkeys(plan.duplicate_pairs, "matched_both"))
