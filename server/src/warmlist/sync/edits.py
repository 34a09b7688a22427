"""Applies one device edit to its row."""

from typing import Any

from pydantic.alias_generators import to_camel

from warmlist.core.errors import ApiError, NotFoundError
from warmlist.core.models import VersionedRow
from warmlist.sync.base_schemas import WritableFields
from warmlist.sync.collection import Change, Collection
from warmlist.sync.models import EditStatus
from warmlist.sync.ownership import follow_merges, is_owned_by
from warmlist.sync.references import delete_children, resolve_parent_ids
from warmlist.sync.schemas import Edit, EditHeader
from warmlist.sync.storage_limits import enforce_storage_limits
from warmlist.sync.writes import WriteContext


class ReadOnlyError(ApiError):
    code = "read_only"


def apply_edit(write: WriteContext, collection: Collection[Any], edit: Edit) -> EditStatus:
    """Apply `edit` unless the row is newer. Raises `ApiError` or `ValidationError` to reject."""
    if collection.fields_schema is None:
        raise ReadOnlyError(f"{collection.name} is read-only")
    record = edit.record
    header = EditHeader.model_validate(record)
    # An earlier edit of this push may have changed the row with SQL.
    row: VersionedRow | None = write.session.get(
        collection.model, header.id, populate_existing=True
    )

    if row is None and collection.can_create and not edit.is_update and header.deleted_at is None:
        values = collection.fields_schema.model_validate(record).model_dump()
        _create_row(write, collection, header, values)
        return "applied"
    if row is None and header.deleted_at is not None:
        _create_tombstone(write, collection, header, record)
        return "applied"
    if row is None or not is_owned_by(row, write.user.id):
        raise NotFoundError(f"{collection.name} has no record {header.id}")

    # Checked before following merges: deleting a duplicate must not delete the merged row.
    if header.deleted_at is not None and row.deleted_at is not None:
        return "applied"
    row = follow_merges(write.session, row)
    _validate_deletion_state(collection, row, header)
    if header.updated_at < row.updated_at:
        return "superseded"
    record = _recover_erased_fields(collection, row, header) | record
    _update_row(write, collection, row, header, _validate_changes(collection.fields_schema, record))
    return "applied"


def _validate_deletion_state(
    collection: Collection[Any], row: VersionedRow, header: EditHeader
) -> None:
    if header.deleted_at is not None and not collection.can_delete:
        raise ReadOnlyError(f"records of {collection.name} cannot be deleted")
    is_undelete = collection.can_undelete and "deleted_at" in header.model_fields_set
    if row.deleted_at is not None and not is_undelete and not collection.can_edit_deleted:
        raise ApiError(f"record {row.id} of {collection.name} is deleted", code="record_deleted")


def _recover_erased_fields(
    collection: Collection[Any], row: VersionedRow, header: EditHeader
) -> dict[str, Any]:
    """Return the device's copy of each erased field. Text that `row` still holds may be newer."""
    erased_names = {
        to_camel(name)
        for name, erased_value in collection.erased_values.items()
        if row.deleted_at is not None and getattr(row, name) == erased_value
    }
    return {name: value for name, value in header.snapshot.items() if name in erased_names}


def _validate_changes(schema: type[WritableFields], record: dict[str, Any]) -> dict[str, Any]:
    """Validate only the writable fields that `record` holds."""
    fields = schema.model_construct()
    names = [name for name in schema.model_fields if to_camel(name) in record]
    for name in names:
        setattr(fields, name, record[to_camel(name)])
    return {name: getattr(fields, name) for name in names}


def _create_row(
    write: WriteContext, collection: Collection[Any], header: EditHeader, values: dict[str, Any]
) -> None:
    values |= resolve_parent_ids(write, collection, None, values)
    row = collection.model(
        id=header.id,
        user_id=write.user.id,
        created_at=header.created_at or write.now,
        updated_at=header.updated_at,
        **values,
    )
    previous_values = {name: None for name, value in values.items() if value is not None}
    _save_change(write, collection, Change(row, is_new=True, previous_values=previous_values))


def _create_tombstone(
    write: WriteContext, collection: Collection[Any], header: EditHeader, record: dict[str, Any]
) -> None:
    row = collection.build_tombstone(write, record) if collection.build_tombstone else None
    if row is None:
        raise NotFoundError(f"{collection.name} has no record {header.id}")
    row.sqlmodel_update(header.model_dump(include={"id", "updated_at", "deleted_at"}))
    write.save_row(row)
    write.session.flush()


def _update_row(
    write: WriteContext,
    collection: Collection[Any],
    row: VersionedRow,
    header: EditHeader,
    values: dict[str, Any],
) -> None:
    values |= resolve_parent_ids(write, collection, row, values)
    values["deleted_at"] = row.deleted_at if collection.can_edit_deleted else header.deleted_at
    previous_values = {
        name: getattr(row, name) for name, value in values.items() if getattr(row, name) != value
    }
    row.sqlmodel_update({**values, "updated_at": header.updated_at})
    _save_change(write, collection, Change(row, is_new=False, previous_values=previous_values))
    if row.deleted_at is not None:
        delete_children(write, collection, [row.id])


def _save_change(write: WriteContext, collection: Collection[Any], change: Change[Any]) -> None:
    with write.session.no_autoflush:
        if collection.before_save:
            collection.before_save(write, change)
        enforce_storage_limits(write, collection, change)
    if change.row.deleted_at is not None and not collection.can_undelete:
        change.row.sqlmodel_update(dict(collection.erased_values))
    write.save_row(change.row)
    write.session.flush()
    if collection.after_save:
        collection.after_save(write, change)
