"""Decides what a batch of rows does, without touching the database."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from warmlist.imports.merging.contact_index import ContactIndex
from warmlist.imports.merging.known_contact import KnownContact, build_contact, merge_row
from warmlist.imports.rows import ImportRow, IssueCode, IssueReport
from warmlist.signals.observations import ImportedProfile


@dataclass
class MergePlan:
    # Each new contact, with the row that created it.
    created: dict[UUID, tuple[KnownContact, ImportRow]] = field(default_factory=dict)
    updated: dict[UUID, KnownContact] = field(default_factory=dict)
    # Every row that created or joined a contact, with that contact's id.
    applied_rows: list[tuple[UUID, ImportRow]] = field(default_factory=list)
    profiles: list[ImportedProfile] = field(default_factory=list)
    duplicate_pairs: list[tuple[UUID, UUID]] = field(default_factory=list)


def plan_merge(
    rows: Sequence[ImportRow], index: ContactIndex, report: IssueReport, max_created_count: int
) -> MergePlan:
    """Apply `rows` to `index` in order, and return the changes to store."""
    plan = MergePlan()
    for row in map(index.disambiguate_external_id, rows):
        contact = next(index.find_matches(row), None)
        if contact and contact.is_deleted:
            report.add_issue(IssueCode.DELETED_CONTACT, None, row.name)
        elif contact:
            _join_contact(plan, index, row, contact)
        elif len(plan.created) < max_created_count:
            _create_contact(plan, index, row)
        else:
            report.add_issue(IssueCode.CONTACT_LIMIT_REACHED, None, row.name)
    return plan


def _create_contact(plan: MergePlan, index: ContactIndex, row: ImportRow) -> None:
    contact = build_contact(uuid4(), row, index.source)
    index.add_contact(contact)
    plan.created[contact.id] = (contact, row)
    plan.applied_rows.append((contact.id, row))
    plan.profiles.append(ImportedProfile(contact.id, row.title, row.company, None, None))


def _join_contact(
    plan: MergePlan, index: ContactIndex, row: ImportRow, contact: KnownContact
) -> None:
    plan.applied_rows.append((contact.id, row))
    plan.profiles.append(
        ImportedProfile(contact.id, row.title, row.company, contact.title, contact.company)
    )
    if not merge_row(contact, row, index.source):
        return
    matches = [*index.find_matches(row), *index.find_phone_matches(contact)]
    index.add_contact(contact)
    if contact.id not in plan.created:
        plan.updated[contact.id] = contact
    other_ids = [match.id for match in matches if match.id != contact.id and not match.is_deleted]
    plan.duplicate_pairs += [(contact.id, other_id) for other_id in other_ids]
