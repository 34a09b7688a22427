"""Removes the rows that an import created, from every collection with an `import_id` column."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, exists, func, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from warmlist.contacts.collections import CONTACTS
from warmlist.contacts.models import Contact
from warmlist.imports.models import Import, ImportMerge
from warmlist.signals.models import ProfileObservation
from warmlist.sync.bulk import is_among
from warmlist.sync.collection import Collection
from warmlist.sync.registry import get_collections
from warmlist.sync.writes import WriteContext
from warmlist.voice_notes.models import VoiceNote


def remove_contacts(write: WriteContext, import_id: UUID, changed_ids: Sequence[UUID]) -> int:
    """Remove the import's contacts that nobody has added to, and count them.

    A contact that an earlier Undo kept only for this import's sake, one of `changed_ids`, goes too.
    """
    undone_ids = select(col(Import.id)).where(
        col(Import.user_id) == write.user.id, col(Import.undo_status) == "done"
    )
    is_created = or_(
        col(Contact.import_id) == import_id,
        and_(col(Contact.import_id).in_(undone_ids), is_among(col(Contact.id), changed_ids)),
    )
    removable_ids = write.session.scalars(
        select(col(Contact.id)).where(
            col(Contact.user_id) == write.user.id,
            col(Contact.deleted_at).is_(None),
            is_created,
            func.cardinality(Contact.edited_fields) == 0,
            func.cardinality(Contact.sources) <= 1,
            col(Contact.id).not_in(_select_mixed_contact_ids(write)),
            col(Contact.referred_by_contact_id).is_(None),
            col(Contact.id).not_in(_select_referrer_ids(write)),
            *_build_childless_filters(write, CONTACTS, import_id),
            *(
                ~exists().where(col(log.contact_id) == Contact.id, col(log.import_id) != import_id)
                for log in (ImportMerge, ProfileObservation)
            ),
            # A deleted note's row must outlive its audio file.
            ~exists().where(
                col(VoiceNote.contact_id) == Contact.id, col(VoiceNote.audio_path).is_not(None)
            ),
        )
    ).all()
    connection = write.session.connection()
    return sum(
        connection.execute(
            delete(Contact).where(
                col(Contact.user_id) == write.user.id, is_among(id_column, removable_ids)
            )
        ).rowcount
        for id_column in (col(Contact.merged_into_id), col(Contact.id))
    )


def count_kept_contacts(write: WriteContext, import_id: UUID) -> int:
    """Count the import's contacts that remain, on their own or merged into another."""
    target = aliased(Contact)
    has_live_target = exists().where(
        col(target.id) == Contact.merged_into_id, col(target.deleted_at).is_(None)
    )
    return write.session.scalars(
        select(func.count()).where(
            col(Contact.user_id) == write.user.id,
            col(Contact.import_id) == import_id,
            col(Contact.deleted_at).is_(None) | has_live_target,
        )
    ).one()


def remove_other_rows(write: WriteContext, import_id: UUID) -> None:
    """Remove the import's touches, tags and the like. Children go before their parents."""
    for collection in reversed(list(get_collections(write.session))):
        if collection is not CONTACTS and "import_id" in collection.table.c:
            statement = delete(collection.table).where(
                collection.owner_column == write.user.id,
                _belongs_to_import(write, collection, import_id),
                *_build_childless_filters(write, collection, import_id),
            )
            write.session.connection().execute(statement)


def _select_mixed_contact_ids(write: WriteContext) -> Select[UUID]:
    """Select the contacts into which the user merged a contact of another origin."""
    source, target = aliased(Contact), aliased(Contact)
    return select(col(target.id)).where(
        col(source.user_id) == write.user.id,
        col(source.merged_into_id) == target.id,
        col(source.import_id).is_distinct_from(target.import_id),
    )


def _select_referrer_ids(write: WriteContext) -> Select[UUID | None]:
    referred = aliased(Contact)
    referrer_id = col(referred.referred_by_contact_id)
    return select(referrer_id).where(
        col(referred.user_id) == write.user.id, referrer_id.is_not(None)
    )


def _belongs_to_import(
    write: WriteContext, collection: Collection[Any], import_id: UUID
) -> ColumnElement[bool]:
    """A row that the user has edited, or has created a second time, is the user's."""
    columns = collection.table.c
    conditions = [columns.import_id.is_not_distinct_from(import_id)]
    if collection.can_create:
        conditions.append(
            (columns.updated_at == columns.created_at) | columns.deleted_at.is_not(None)
        )
    if "merged_into_id" in columns:
        duplicates = collection.table.alias().c
        merge_target_ids = select(duplicates.merged_into_id).where(
            duplicates.user_id == write.user.id,
            duplicates.merged_into_id.is_not(None),
            duplicates.import_id.is_distinct_from(import_id),
        )
        conditions.append(columns.id.not_in(merge_target_ids))
    return and_(*conditions)


def _build_childless_filters(
    write: WriteContext, parent: Collection[Any], import_id: UUID
) -> Iterator[ColumnElement[bool]]:
    """Yield the conditions that every live child of a `parent` row belongs to the import."""
    collections = get_collections(write.session)
    for child in collections:
        columns = child.table.c
        for column_name, child_parent in collections.get_parents(child).items():
            if child_parent is parent and child.can_create:
                conditions = [
                    columns[column_name] == parent.table.c.id,
                    columns.deleted_at.is_(None),
                ]
                if "import_id" in columns:
                    conditions.append(~_belongs_to_import(write, child, import_id))
                yield ~exists().where(*conditions)
