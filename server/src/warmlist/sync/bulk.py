"""Set-based writes of many rows in one statement."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    ColumnExpressionArgument,
    TextClause,
    Uuid,
    any_,
    literal,
)

from warmlist.sync.writes import WriteContext


def execute_with_records(
    write: WriteContext,
    statement: TextClause,
    records: Sequence[Mapping[str, object]],
    parameters: Mapping[str, object] | None = None,
) -> int:
    """Run `statement` with `:records` as a JSON array, and return the affected row count.

    `:user_id`, `:version` and `:now` come from `write`. Unlike COPY, such a statement can update,
    join and skip conflicts, and its values are serialized in one native call.
    """
    if not records:
        return 0
    all_parameters = {"records": to_json(records).decode(), **(parameters or {})}
    return write.execute(statement, all_parameters).rowcount


def is_among(column: ColumnExpressionArgument[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Return `column = ANY(ids)`. It binds one array, where `IN` is limited to 65,535 values."""
    return any_(literal(list(ids), ARRAY(Uuid))) == column
