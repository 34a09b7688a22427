"""The three ways to ask for a merge: one pair, many pairs, and any two contacts."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from warmlist.contacts.models import Contact
from warmlist.core.errors import InvalidInputError
from warmlist.duplicates.merge import MergeTooLargeError, finish_merges, merge_contact_rows
from warmlist.duplicates.models import DuplicatePair
from warmlist.duplicates.schemas import BulkMergeResult
from warmlist.sync.bulk import is_among
from warmlist.sync.ownership import follow_merges, get_owned_row
from warmlist.sync.writes import WriteContext


def merge_pair(write: WriteContext, pair_id: UUID, target_id: UUID) -> None:
    pair = get_owned_row(write.session, DuplicatePair, pair_id, write.user.id)
    contact_ids = {pair.contact_id, pair.other_contact_id}
    if target_id not in contact_ids:
        raise InvalidInputError(f"targetContactId must be in pair {pair_id}, got {target_id}")
    (source_id,) = contact_ids - {target_id}
    merge_two_contacts(write, source_id, target_id)


def merge_two_contacts(write: WriteContext, source_id: UUID, target_id: UUID) -> None:
    """Repeating a merge changes nothing."""
    if source_id == target_id:
        raise InvalidInputError(f"targetContactId must differ from the contact, got {target_id}")
    source, target = (
        get_owned_row(write.session, Contact, contact_id, write.user.id)
        for contact_id in (source_id, target_id)
    )
    if source is not target:
        merge_contact_rows(write, source, target)
        finish_merges(write, {source.id: target.id})


def merge_pairs(write: WriteContext, pair_ids: Sequence[UUID]) -> BulkMergeResult:
    """Merge the open pairs among `pair_ids`."""
    pairs = write.session.exec(
        select(DuplicatePair).where(
            DuplicatePair.user_id == write.user.id,
            is_among(col(DuplicatePair.id), pair_ids),
            col(DuplicatePair.deleted_at).is_(None),
            ~col(DuplicatePair.is_dismissed),
        )
    ).all()
    id_pairs = [(pair.contact_id, pair.other_contact_id) for pair in pairs]
    is_paired = is_among(col(Contact.id), [contact_id for ids in id_pairs for contact_id in ids])
    contacts = {row.id: row for row in write.session.exec(select(Contact).where(is_paired))}
    sources = []
    refused_count = 0
    for contact_ids in id_pairs:
        live_contacts = (
            follow_merges(write.session, contacts[contact_id]) for contact_id in contact_ids
        )
        target, source = sorted(live_contacts, key=_rank_as_target)
        if source is not target:
            try:
                merge_contact_rows(write, source, target)
            except MergeTooLargeError:
                refused_count += 1
            else:
                sources.append(source)
    finish_merges(write, {source.id: follow_merges(write.session, source).id for source in sources})
    return BulkMergeResult(merged_count=len(sources), refused_count=refused_count)


def _rank_as_target(contact: Contact) -> tuple[object, ...]:
    """Prefer the user's own values, then the network's job, which later exports keep current."""
    return (
        -len(contact.edited_fields),
        "network" not in contact.sources,
        contact.created_at,
        contact.id,
    )
