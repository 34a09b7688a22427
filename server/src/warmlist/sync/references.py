"""Foreign keys between synced tables: checking parents and cascading deletions."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlmodel import update

from warmlist.core.errors import ApiError, InvalidInputError
from warmlist.core.models import VersionedRow
from warmlist.sync.collection import Collection
from warmlist.sync.ownership import follow_merges, is_owned_by
from warmlist.sync.registry import COLLECTIONS
from warmlist.sync.writes import WriteContext


@cache
def get_parent_collections(collection: Collection[Any]) -> dict[str, Collection[Any]]:
    """Map each cascading foreign key column, except the owner, to the collection it references."""
    return {
        foreign_key.parent.name: parent
        for foreign_key in collection.table.foreign_keys
        for parent in COLLECTIONS
        if foreign_key.references(parent.table)
        and foreign_key.ondelete == "CASCADE"
        and foreign_key.parent is not collection.owner_column
    }


def resolve_parent_ids(
    write: WriteContext,
    collection: Collection[Any],
    row: VersionedRow | None,
    values: dict[str, Any],
) -> dict[str, UUID]:
    """Return the ids of the live parents that `values` name, after following merges."""
    parent_ids = {}
    for column_name, parent_collection in get_parent_collections(collection).items():
        current_id = getattr(row, column_name, None)
        requested_id = values.get(column_name, current_id)
        if requested_id is None:
            continue
        parent_id = _get_live_parent_id(write, parent_collection, requested_id)
        if row is not None and parent_id != current_id:
            raise InvalidInputError(f"{column_name} cannot change after creation")
        parent_ids[column_name] = parent_id
    return parent_ids


def delete_children(write: WriteContext, collection: Collection[Any], row_id: UUID) -> None:
    for child in COLLECTIONS:
        for column_name, parent in get_parent_collections(child).items():
            if parent is collection:
                columns = child.table.c
                write.session.exec(
                    update(child.model)
                    .where(columns[column_name] == row_id)
                    .values(deleted_at=write.now, version=write.version, **child.erased_values)
                )


def _get_live_parent_id(write: WriteContext, collection: Collection[Any], row_id: UUID) -> UUID:
    parent: VersionedRow | None = write.session.get(collection.model, row_id)
    if parent is None or not is_owned_by(parent, write.user.id):
        raise ApiError(f"{collection.name} has no record {row_id}", code="parent_not_found")
    parent = follow_merges(write.session, parent)
    if parent.deleted_at is not None:
        raise ApiError(f"record {row_id} of {collection.name} is deleted", code="parent_deleted")
    return parent.id
