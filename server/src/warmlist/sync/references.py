"""Foreign keys between synced tables: checking parents and cascading deletions."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from warmlist.core.errors import ApiError
from warmlist.core.models import VersionedRow
from warmlist.core.schemas import build_field_error
from warmlist.sync.bulk import is_among
from warmlist.sync.collection import Collection
from warmlist.sync.ownership import follow_merges, is_owned_by, load_rows
from warmlist.sync.registry import get_collections
from warmlist.sync.writes import WriteContext


def resolve_parent_ids(
    write: WriteContext,
    collection: Collection[Any],
    edited_rows: Sequence[tuple[VersionedRow | None, dict[str, Any]]],
) -> None:
    """Set each parent column in the values of each row to a live parent, after following merges."""
    for name, parent_collection in get_collections(write.session).get_parents(collection).items():
        requested_ids = [values.get(name, getattr(row, name, None)) for row, values in edited_rows]
        parents = load_rows(
            write.session, parent_collection.model, set(filter(None, requested_ids))
        )
        for (row, values), requested_id in zip(edited_rows, requested_ids, strict=True):
            if requested_id is None:
                continue
            values[name] = _get_live_parent_id(write, parent_collection, parents, requested_id)
            if row is not None and values[name] != getattr(row, name):
                raise build_field_error(name, "cannot change after creation")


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


def _get_live_parent_id(
    write: WriteContext,
    collection: Collection[Any],
    parents: Mapping[UUID, VersionedRow],
    row_id: UUID,
) -> UUID:
    parent = parents.get(row_id)
    if parent is None or not is_owned_by(parent, write.user.id):
        raise ApiError(f"{collection.name} has no record {row_id}", code="parent_not_found")
    parent = follow_merges(write.session, parent)
    if parent.deleted_at is not None:
        raise ApiError(f"record {row_id} of {collection.name} is deleted", code="parent_deleted")
    return parent.id
