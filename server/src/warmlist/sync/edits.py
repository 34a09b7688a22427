"""Applies a batch of device edits, all of one collection, to their rows."""

from collections.abc import Sequence
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_camel

from warmlist.core.errors import ApiError, NotFoundError
from warmlist.core.models import ContactChildRow, VersionedRow
from warmlist.sync.base_schemas import WritableFields
from warmlist.sync.bulk import save_rows
from warmlist.sync.collection import Change, Collection, DependentEditsError, require_single_edit
from warmlist.sync.models import EditStatus
from warmlist.sync.ownership import follow_merges, is_owned_by, load_rows
from warmlist.sync.references import delete_children, resolve_parent_ids
from warmlist.sync.schemas import Edit, EditHeader
from warmlist.sync.storage_limits import add_usage, enforce_storage_limits
from warmlist.sync.writes import WriteContext


class ReadOnlyError(ApiError):
    code = "read_only"


class _AcceptedEdit(NamedTuple):
    header: EditHeader
    # `None` if the edit creates the row.
    row: VersionedRow | None
    values: dict[str, Any]


def apply_edits(
    write: WriteContext, collection: Collection[Any], edits: Sequence[Edit]
) -> list[EditStatus]:
    """Apply each of `edits` unless its row is newer, and return their statuses.

    Raises `ApiError` or `ValidationError` if any is rejected, and `DependentEditsError` if their
    order matters. The caller must then roll back.
    """
    schema = collection.fields_schema
    if schema is None:
        raise ReadOnlyError(f"{collection.name} is read-only")
    headers = [EditHeader.model_validate(edit.record) for edit in edits]
    row_ids = [header.id for header in headers]
    _require_distinct_ids(row_ids)
    if len({header.deleted_at is None for header in headers}) > 1:
        raise DependentEditsError
    rows = load_rows(write.session, collection.model, row_ids)
    if any(getattr(row, "merged_into_id", None) for row in rows.values()):
        require_single_edit(edits)

    verdicts = [
        _validate_edit(write, collection, schema, edit, header, rows.get(header.id))
        for edit, header in zip(edits, headers, strict=True)
    ]
    if accepted_edits := [item for item in verdicts if isinstance(item, _AcceptedEdit)]:
        resolve_parent_ids(write, collection, [(item.row, item.values) for item in accepted_edits])
        changes = [_build_change(write, collection, item) for item in accepted_edits]
        _save_changes(write, collection, changes)
    return ["applied" if isinstance(item, _AcceptedEdit) else item for item in verdicts]


def _validate_edit(
    write: WriteContext,
    collection: Collection[Any],
    schema: type[WritableFields],
    edit: Edit,
    header: EditHeader,
    row: VersionedRow | None,
) -> _AcceptedEdit | EditStatus:
    """Return the values to save, or the status of an edit that has none."""
    record = edit.record
    if row is None and collection.can_create and not edit.is_update and header.deleted_at is None:
        return _AcceptedEdit(header, None, schema.model_validate(record).model_dump())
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
    return _AcceptedEdit(header, row, _validate_changes(schema, record))


def _require_distinct_ids(row_ids: Sequence[UUID]) -> None:
    if len(set(row_ids)) < len(row_ids):
        raise DependentEditsError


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
    default_fields, aliases = _inspect_schema(schema)
    fields = default_fields.model_copy()
    names = [name for name, alias in aliases.items() if alias in record]
    for name in names:
        setattr(fields, name, record[aliases[name]])
    return {name: getattr(fields, name) for name in names}


@cache
def _inspect_schema(schema: type[WritableFields]) -> tuple[WritableFields, dict[str, str]]:
    return schema.model_construct(), {name: to_camel(name) for name in schema.model_fields}


def _create_tombstone(
    write: WriteContext, collection: Collection[Any], header: EditHeader, record: dict[str, Any]
) -> None:
    row = collection.build_tombstone(write, record) if collection.build_tombstone else None
    if row is None:
        raise NotFoundError(f"{collection.name} has no record {header.id}")
    row.sqlmodel_update(header.model_dump(include={"id", "updated_at", "deleted_at"}))
    write.save_row(row)
    write.session.flush()


def _build_change(
    write: WriteContext, collection: Collection[Any], edit: _AcceptedEdit
) -> Change[Any]:
    header, row, values = edit
    if row is None:
        row = collection.model(
            id=header.id,
            user_id=write.user.id,
            created_at=header.created_at or write.now,
            updated_at=header.updated_at,
            **values,
        )
        given_names = (name for name, value in values.items() if value is not None)
        return Change(row, is_new=True, previous_values=dict.fromkeys(given_names))
    values["deleted_at"] = row.deleted_at if collection.can_edit_deleted else header.deleted_at
    changed_values = {name: value for name, value in values.items() if getattr(row, name) != value}
    previous_values = {name: getattr(row, name) for name in changed_values}
    row.sqlmodel_update({**changed_values, "updated_at": header.updated_at})
    return Change(row, is_new=False, previous_values=previous_values)


def _save_changes(
    write: WriteContext, collection: Collection[Any], changes: Sequence[Change[Any]]
) -> None:
    if issubclass(collection.model, ContactChildRow):
        _require_distinct_ids([change.row.contact_id for change in changes])
    with write.session.no_autoflush:
        if collection.before_save:
            for change in changes:
                collection.before_save(write, change)
        if collection.before_batch_save:
            collection.before_batch_save(write, changes)
        growth = enforce_storage_limits(write, collection, changes)
    for change in changes:
        if change.row.deleted_at is not None and not collection.can_undelete:
            change.row.sqlmodel_update(dict(collection.erased_values))
    save_rows(write, [change.row for change in changes])

    if collection.after_save:
        for change in changes:
            collection.after_save(write, change)
    if collection.after_batch_save:
        collection.after_batch_save(write, changes)
    existing_rows = (change.row for change in changes if not change.is_new)
    if deleted_ids := [row.id for row in existing_rows if row.deleted_at is not None]:
        delete_children(write, collection, deleted_ids)
    add_usage(write, growth)
