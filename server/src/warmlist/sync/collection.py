from collections.abc import Callable, Mapping, Sequence, Sized
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar

from sqlalchemy import Column, ColumnElement, Table

from warmlist.core.models import VersionedRow, get_table
from warmlist.sync.base_schemas import SyncedRecord, WritableFields
from warmlist.sync.writes import WriteContext

RowT = TypeVar("RowT", bound=VersionedRow)


@dataclass(frozen=True)
class Change(Generic[RowT]):
    """One edit's effect on `row`, which already holds the new values."""

    row: RowT
    is_new: bool
    # The earlier value of each changed field, `deleted_at` included; all `None` for a new row.
    previous_values: dict[str, Any]

    def has_changed(self, *field_names: str) -> bool:
        return any(name in self.previous_values for name in field_names)


class DependentEditsError(Exception):
    """The edits of a batch can affect each other, so the push splits the batch."""


def require_single_edit(batch: Sized) -> None:
    if len(batch) > 1:
        raise DependentEditsError


@dataclass(frozen=True, eq=False)
class Collection(Generic[RowT]):
    """Declares how a table syncs. A callback rejects the edit by raising `ApiError`."""

    name: str
    model: type[RowT]
    record_schema: type[SyncedRecord]
    # `None` makes the collection read-only for devices.
    fields_schema: type[WritableFields] | None = None
    can_create: bool = False
    can_delete: bool = False
    can_undelete: bool = False
    # An edit of a deleted row runs the callbacks, and the row stays deleted.
    can_edit_deleted: bool = False
    is_hidden_on_free_plan: bool = False
    # The rows that meet this condition are hidden on the free plan, with their child rows.
    hidden_on_free_plan_if: ColumnElement[bool] | None = None
    # Replaces the user's text in a deleted row, since tombstones are kept. With `can_undelete`,
    # a job does so later, unless the row went with its parent.
    erased_values: Mapping[str, Any] = field(default_factory=dict)
    # The live rows of one account. A creation past it is refused as `too_many_<name>`.
    max_count: int | None = None
    # The column that counts toward the account's text limit. It needs `max_count`.
    text_field: str | None = None
    # The rows whose text is a copy of another record's, which is counted instead.
    is_text_copied: ColumnElement[bool] | None = None
    # The column that holds a key of `FileStorage`. A file that no live row names is deleted.
    storage_key_field: str | None = None
    # Returns the row that a deletion of an unknown id stores, or `None` to reject the deletion.
    # The tombstone makes an upload of that id, which may still be running, a repetition.
    build_tombstone: Callable[[WriteContext, dict[str, Any]], RowT | None] | None = None
    before_save: Callable[[WriteContext, Change[RowT]], None] | None = None
    after_save: Callable[[WriteContext, Change[RowT]], None] | None = None
    # Consecutive edits of different rows and contacts are saved together: all deletions, or none.
    # A callback whose result could then depend on another edit calls `require_single_edit`.
    can_batch: bool = False
    # These take a batch's changes at once, and run after their counterparts above.
    before_batch_save: Callable[[WriteContext, Sequence[Change[RowT]]], None] | None = None
    after_batch_save: Callable[[WriteContext, Sequence[Change[RowT]]], None] | None = None

    @property
    def table(self) -> Table:
        return get_table(self.model)

    @property
    def owner_column(self) -> Column[Any]:
        """The column that holds the owner's id, which in `users` is the primary key."""
        columns = self.table.columns
        return columns.user_id if "user_id" in columns else columns.id
