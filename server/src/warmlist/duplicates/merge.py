"""Merges one contact into another without losing any of its records."""

from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlmodel import SQLModel, col, or_, select, update

from warmlist.contact_slots.service import fill_contact_slots, transfer_contact_slot
from warmlist.contacts.due_dates import TIER_CADENCE_DAYS
from warmlist.contacts.models import Contact
from warmlist.contacts.names import is_placeholder_name
from warmlist.contacts.touch_effects import apply_touch_effects
from warmlist.core.errors import InvalidInputError
from warmlist.core.models import get_table
from warmlist.duplicates.models import DuplicatePair
from warmlist.duplicates.pairs import add_duplicate_pairs
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.writes import WriteContext

_FILLED_FIELDS = (
    *("email", "phone", "company", "title", "profile_url", "birthday"),
    *("connected_on", "cadence_days"),
)

# The tombstone redirects queued edits of a tag link to the target's link.
_MERGE_SHARED_TAG_LINKS = text("""
    UPDATE contact_tags AS link SET deleted_at = :now, merged_into_id = kept.id
    FROM contact_tags AS kept
    WHERE link.contact_id = :source_id AND link.deleted_at IS NULL
      AND kept.contact_id = :target_id AND kept.deleted_at IS NULL AND kept.tag_id = link.tag_id
""")
_DELETE_SHARED_SHORTLIST_ITEMS = text("""
    UPDATE shortlist_items AS item SET deleted_at = :now
    FROM shortlist_items AS kept
    WHERE item.contact_id = :source_id AND item.deleted_at IS NULL
      AND kept.contact_id = :target_id AND kept.deleted_at IS NULL
      AND kept.shortlist_id = item.shortlist_id
""")

# A signal's key starts with its contact's id. An event that both contacts have stays once.
_REKEY_SIGNALS = text("""
    UPDATE signals AS signal
    SET source_key = CASE WHEN kept.id IS NULL THEN moved.new_key ELSE signal.source_key END,
        deleted_at = CASE WHEN kept.id IS NULL THEN signal.deleted_at ELSE :now END
    FROM (
        SELECT id,
               replace(source_key, CAST(contact_id AS text), CAST(:target_id AS text))
                   AS new_key
        FROM signals WHERE contact_id = :source_id
    ) AS moved
    LEFT JOIN signals AS kept ON kept.source_key = moved.new_key AND kept.id <> moved.id
    WHERE signal.id = moved.id
""")


def merge_pair(write: WriteContext, pair_id: UUID, target_id: UUID) -> None:
    """Merge the pair's other contact into `target_id`, whose non-empty fields win."""
    pair = get_owned_row(write.session, DuplicatePair, pair_id, write.user.id)
    contact_ids = {pair.contact_id, pair.other_contact_id}
    if target_id not in contact_ids:
        raise InvalidInputError(f"targetContactId must be in pair {pair_id}, got {target_id}")
    (source_id,) = contact_ids - {target_id}
    source, target = (
        get_owned_row(write.session, Contact, contact_id, write.user.id)
        for contact_id in (source_id, target_id)
    )
    transfer_contact_slot(write, source, target)
    _merge_fields(source, target)
    _merge_keys(source, target)
    source.deleted_at, source.merged_into_id = write.now, target.id
    write.save_row(source)
    write.save_row(target)
    _move_pairs(write, source.id, target.id)
    _move_children(write, source.id, target.id)
    apply_touch_effects(write, [target.id])
    fill_contact_slots(write)


def _merge_fields(source: Contact, target: Contact) -> None:
    taken_fields = [
        name
        for name in _FILLED_FIELDS
        if getattr(target, name) is None and getattr(source, name) is not None
    ]
    if is_placeholder_name(target.name) and not is_placeholder_name(source.name):
        taken_fields.append("name")
    if TIER_CADENCE_DAYS[source.tier] < TIER_CADENCE_DAYS[target.tier]:
        taken_fields.append("tier")
    for name in taken_fields:
        setattr(target, name, getattr(source, name))
    target.edited_fields = sorted(
        {*target.edited_fields, *set(source.edited_fields) & {*taken_fields}}
    )
    target.is_cadence_deferred &= source.is_cadence_deferred
    target.sent_mail_count += source.sent_mail_count


def _merge_keys(source: Contact, target: Contact) -> None:
    """Give the target every key of the source, so that later imports find the target."""
    for name in ("name", "email", "phone"):
        list_name = f"alternate_{name}s"
        values = [*getattr(target, list_name), getattr(source, name), *getattr(source, list_name)]
        alternates = (value for value in values if value not in (None, getattr(target, name)))
        setattr(target, list_name, list(dict.fromkeys(alternates)))
    target.sources = _join_lists(target.sources, source.sources)
    target.external_ids = {
        kind: _join_lists(target.external_ids.get(kind, []), source.external_ids.get(kind, []))
        for kind in target.external_ids | source.external_ids
    }


def _join_lists(first: list[Any], second: list[Any]) -> list[Any]:
    return list(dict.fromkeys([*first, *second]))


def _move_pairs(write: WriteContext, source_id: UUID, target_id: UUID) -> None:
    """Replace the source's pairs with pairs of the target, keeping each "Keep both" answer."""
    pairs = write.session.exec(
        select(DuplicatePair).where(
            or_(DuplicatePair.contact_id == source_id, DuplicatePair.other_contact_id == source_id),
            col(DuplicatePair.deleted_at).is_(None),
        )
    ).all()
    for pair in pairs:
        pair.deleted_at = write.now
        write.save_row(pair)
        (other_id,) = {pair.contact_id, pair.other_contact_id} - {source_id}
        if other_id != target_id:
            reasons = {(target_id, other_id): pair.reason}
            add_duplicate_pairs(write, reasons, is_dismissed=pair.is_dismissed)


def _move_children(write: WriteContext, source_id: UUID, target_id: UUID) -> None:
    """Repoint every table that references contacts, including tables added later."""
    parameters = {"source_id": source_id, "target_id": target_id}
    write.execute(_MERGE_SHARED_TAG_LINKS, parameters)
    write.execute(_DELETE_SHARED_SHORTLIST_ITEMS, parameters)
    write.execute(_REKEY_SIGNALS, parameters)
    for table in SQLModel.metadata.tables.values():
        if "contact_id" in table.c and table is not get_table(DuplicatePair):
            stamp = write.version_stamp if "version" in table.c else {}
            write.session.connection().execute(
                update(table)
                .where(table.c.contact_id == source_id)
                .values(contact_id=target_id, **stamp)
            )
