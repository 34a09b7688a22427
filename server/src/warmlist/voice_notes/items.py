"""Stores a note's items, and keeps them and their follow-ups in step with its text.

Extracting again is a three-way merge of the items of the previous text, the items of the new text,
and the stored rows. A stored value that differs from the previous item's is the user's, and stays.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlmodel import Session, col, select

from warmlist.contacts.models import FollowUp
from warmlist.sync.writes import WriteContext
from warmlist.voice_notes.covered_contacts import find_named_contact_id, list_covered_contacts
from warmlist.voice_notes.extraction.protocol import ExtractedItem
from warmlist.voice_notes.models import Extraction, VoiceNote
from warmlist.voice_notes.pairing import (
    MIN_CORRECTION_SIMILARITY,
    MIN_DUPLICATE_SIMILARITY,
    compute_similarity,
    pair_items,
)

FOLLOW_UP_KINDS = ("followup", "date")
FOLLOW_UP_FIELDS = ("text", "due_date", "owner")
ITEM_FIELDS = ("kind", *FOLLOW_UP_FIELDS)


def list_extractions(session: Session, note_id: UUID) -> Sequence[Extraction]:
    return session.exec(
        select(Extraction)
        .where(Extraction.voice_note_id == note_id, col(Extraction.deleted_at).is_(None))
        .order_by(col(Extraction.rank))
    ).all()


def create_follow_up(write: WriteContext, extraction: Extraction) -> None:
    """The follow-up takes the item's id, so no repeated or concurrent review adds a second one."""
    if extraction.kind in FOLLOW_UP_KINDS and write.session.get(FollowUp, extraction.id) is None:
        write.save_row(
            FollowUp(
                id=extraction.id,
                user_id=extraction.user_id,
                contact_id=extraction.contact_id,
                # The device's time, so that its later offline edits are not superseded.
                updated_at=extraction.updated_at,
                **_get_values(extraction, FOLLOW_UP_FIELDS),
            )
        )


def merge_items(
    write: WriteContext,
    note: VoiceNote,
    previous_items: Sequence[ExtractedItem],
    items: Sequence[ExtractedItem],
) -> None:
    rows = list_extractions(write.session, note.id)
    items_by_rank, previous_by_rank = dict(enumerate(items)), dict(enumerate(previous_items))
    previous_ranks = pair_items(items_by_rank, previous_by_rank, MIN_CORRECTION_SIMILARITY)
    extracted_rows = _find_extracted_rows(previous_by_rank, rows)

    new_items: dict[int, ExtractedItem] = {}
    for rank, item in items_by_rank.items():
        if rank not in previous_ranks:
            new_items[rank] = item
            continue
        previous_item = previous_items[previous_ranks[rank]]
        row = extracted_rows.get(previous_ranks[rank])
        if row is None:
            # The user declined the previous item, so only a changed one is offered again.
            if _get_values(item) != _get_values(previous_item):
                new_items[rank] = item
        elif _is_new_promise(write, row, previous_item, item):
            new_items[rank] = item
        else:
            _update_item(write, row, previous_item, item)
            row.sqlmodel_update(_get_parts(note, item, row.text))
            row.rank = rank
            rows = [other for other in rows if other is not row]

    for previous_rank, row in extracted_rows.items():
        is_unedited = _get_values(row) == _get_values(previous_items[previous_rank])
        if previous_rank not in previous_ranks.values() and is_unedited and not row.accepted:
            row.deleted_at = write.now
    for rank, row in enumerate(rows, start=len(items)):
        row.rank = rank
        write.save_row(row)
    _add_items(write, note, new_items, [row for row in rows if row.deleted_at is None])


def _find_extracted_rows(
    items_by_rank: dict[int, ExtractedItem], rows: Sequence[Extraction]
) -> dict[int, Extraction]:
    """By rank, the row that each item became. A row that the user reworded still has its rank."""
    indexes = pair_items(items_by_rank, dict(enumerate(rows)), MIN_DUPLICATE_SIMILARITY)
    rows_by_rank = {
        row.rank: row for index, row in enumerate(rows) if index not in indexes.values()
    }
    rows_by_rank |= {rank: rows[index] for rank, index in indexes.items()}
    return {rank: row for rank, row in rows_by_rank.items() if rank in items_by_rank}


def _is_new_promise(
    write: WriteContext, row: Extraction, previous_item: ExtractedItem, item: ExtractedItem
) -> bool:
    """A follow-up that is done or deleted cannot take over an item with another meaning."""
    follow_up = write.session.get(FollowUp, row.id)
    is_closed = follow_up is not None and (follow_up.done or follow_up.deleted_at is not None)
    return is_closed and compute_similarity(previous_item, item) < MIN_DUPLICATE_SIMILARITY


def _update_item(
    write: WriteContext, row: Extraction, previous_item: ExtractedItem, item: ExtractedItem
) -> None:
    previous_values = _get_values(row, FOLLOW_UP_FIELDS)
    _apply_correction(row, _get_values(previous_item), _get_values(item))
    write.save_row(row)

    follow_up = write.session.get(FollowUp, row.id)
    if follow_up is None:
        if row.accepted:
            create_follow_up(write, row)
    elif not follow_up.done and follow_up.deleted_at is None:
        if row.kind in FOLLOW_UP_KINDS:
            _apply_correction(follow_up, previous_values, _get_values(row, FOLLOW_UP_FIELDS))
        elif _get_values(follow_up, FOLLOW_UP_FIELDS) == previous_values:
            follow_up.deleted_at = write.now
        write.save_row(follow_up)


def _apply_correction(
    row: Extraction | FollowUp, previous_values: dict[str, Any], values: dict[str, Any]
) -> None:
    for name, value in values.items():
        if getattr(row, name) == previous_values[name]:
            setattr(row, name, value)


def _add_items(
    write: WriteContext,
    note: VoiceNote,
    items_by_rank: dict[int, ExtractedItem],
    other_rows: Sequence[Extraction],
) -> None:
    """Store the items, except those that the user has already added as one of `other_rows`."""
    duplicates = pair_items(items_by_rank, dict(enumerate(other_rows)), MIN_DUPLICATE_SIMILARITY)
    contacts = list_covered_contacts(write.session, note)
    for rank, item in items_by_rank.items():
        if rank not in duplicates:
            write.save_row(
                Extraction(
                    user_id=note.user_id,
                    contact_id=find_named_contact_id(item.text, contacts) or note.contact_id,
                    voice_note_id=note.id,
                    rank=rank,
                    **_get_values(item),
                    **_get_parts(note, item, item.text),
                )
            )


def _get_parts(note: VoiceNote, item: ExtractedItem, stored_text: str) -> dict[str, Any]:
    is_reworded = stored_text != item.text
    return {
        "source_text": (note.transcript or "")[item.span.start : item.span.end] or None,
        "verb": None if is_reworded else item.verb,
        "object": None if is_reworded else item.object,
    }


def _get_values(
    source: ExtractedItem | Extraction | FollowUp, names: Sequence[str] = ITEM_FIELDS
) -> dict[str, Any]:
    return {name: getattr(source, name) for name in names}
