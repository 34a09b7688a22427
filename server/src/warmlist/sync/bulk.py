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
from sqlalchemy.orm.attributes import flag_modified, instance_state

from warmlist.core.models import VersionedRow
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


def save_rows(write: WriteContext, rows: Sequence[VersionedRow]) -> None:
    """Stamp and flush new or changed objects of one table, in one statement of each kind."""
    for row in rows:
        write.save_row(row)
    # SQLAlchemy joins only the updates that set the same columns.
    states = [state for state in map(instance_state, rows) if state.persistent]
    changed_names = {name for state in states for name in state.dict.keys() - state.unmodified}
    for state in states:
        for name in changed_names & type(rows[0]).model_fields.keys():
            flag_modified(state.object, name)
    write.session.flush()


def is_among(column: ColumnExpressionArgument[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Return `column = ANY(ids)`. It binds one array, where `IN` is limited to 65,535 values."""
    return any_(literal(list(ids), ARRAY(Uuid))) == column
