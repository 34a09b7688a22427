"""Foreign keys between synced tables: checking parents and cascading deletions."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from warmlist.core.errors import ApiError
from warmlist.core.models import VersionedRow
from warmlist.core.schemas import build_field_error
from warmlist.sync.bulk import is_among
from warmlist.sync.collection import Collection
from warmlist.sync.ownership import follow_merges, is_owned_by
from warmlist.sync.registry import get_collections
from warmlist.sync.writes import WriteContext


def resolve_parent_ids(
    write: WriteContext,
    collection: Collection[Any],
    row: VersionedRow | None,
    values: dict[str, Any],
) -> dict[str, UUID]:
    """Return the ids of the live parents that `values` name, after following merges."""
    parent_ids = {}
    parents = get_collections(write.session).get_parents(collection)
    for column_name, parent_collection in parents.items():
        current_id = getattr(row, column_name, None)
        requested_id = values.get(column_name, current_id)
        if requested_id is None:
            continue
        parent_id = _get_live_parent_id(write, parent_collection, requested_id)
        if row is not None and parent_id != current_id:
            raise build_field_error(column_name, "cannot change after creation")
        parent_ids[column_name] = parent_id
    return parent_ids


def delete_children(
    write: WriteContext, collection: Collection[Any], row_ids: Sequence[UUID]
) -> None:
    collections = get_collections(write.session)
    for child in collections:
        for column_name, parent in collections.get_parents(child).items():
            if parent is collection:
                is_child = is_among(child.table.c[column_name], row_ids)
                write.update_rows(
                    child.model, is_child, deleted_at=write.now, **child.erased_values
                )


def _get_live_parent_id(write: WriteContext, collection: Collection[Any], row_id: UUID) -> UUID:
    parent: VersionedRow | None = write.session.get(collection.model, row_id)
    if parent is None or not is_owned_by(parent, write.user.id):
        raise ApiError(f"{collection.name} has no record {row_id}", code="parent_not_found")
    parent = follow_merges(write.session, parent)
    if parent.deleted_at is not None:
        raise ApiError(f"record {row_id} of {collection.name} is deleted", code="parent_deleted")
    return parent.id
