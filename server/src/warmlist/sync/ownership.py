from typing import TypeVar
from uuid import UUID

from sqlmodel import Session

from warmlist.core.errors import NotFoundError
from warmlist.core.models import MergeableRow, SyncedRow, VersionedRow

RowT = TypeVar("RowT", bound=VersionedRow)


def is_owned_by(row: VersionedRow, user_id: UUID) -> bool:
    return (row.user_id if isinstance(row, SyncedRow) else row.id) == user_id


def follow_merges(session: Session, row: RowT) -> RowT:
    """Return the row that `row` was merged into, or `row` itself."""
    while isinstance(row, MergeableRow) and row.merged_into_id is not None:
        row = session.get_one(type(row), row.merged_into_id)
    return row


def get_owned_row(session: Session, model: type[RowT], row_id: UUID, user_id: UUID) -> RowT:
    """Return the user's live row with `row_id`, following merges, or raise `NotFoundError`."""
    row = session.get(model, row_id, populate_existing=True)
    if row is not None and is_owned_by(row, user_id):
        row = follow_merges(session, row)
        if row.deleted_at is None:
            return row
    raise NotFoundError(f"{model.__name__} {row_id} does not exist")


def find_repeated_row(
    session: Session, model: type[RowT], row_id: UUID, user_id: UUID
) -> RowT | None:
    """Return the row that an earlier request with `row_id` created, even if it is deleted."""
    row = session.get(model, row_id)
    if row is not None and not is_owned_by(row, user_id):
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row
