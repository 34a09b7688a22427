from collections.abc import Collection
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select
from sqlmodel import Session, col

from warmlist.core.errors import NotFoundError
from warmlist.core.models import MergeableRow, SyncedRow, VersionedRow

RowT = TypeVar("RowT", bound=VersionedRow)


def is_owned_by(row: VersionedRow, user_id: UUID) -> bool:
    return (row.user_id if isinstance(row, SyncedRow) else row.id) == user_id


def load_rows(session: Session, model: type[RowT], row_ids: Collection[UUID]) -> dict[UUID, RowT]:
    """Return the rows by id, whoever owns them. Objects that `session` holds are refreshed."""
    if not row_ids:
        return {}
    rows = session.scalars(_build_row_query(model), {"row_ids": list(row_ids)})
    return {row.id: row for row in rows}


@cache
def _build_row_query(model: type[VersionedRow]) -> Select[Any]:
    is_requested = col(model.id) == any_(bindparam("row_ids", type_=ARRAY(Uuid)))
    return select(model).where(is_requested).execution_options(populate_existing=True)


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
