"""Reads and writes `ContactState` values in bulk."""

# The statements interpolate constant column names only.
# ruff: noqa: S608

from collections.abc import Iterable, Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, Select, select, text
from sqlmodel import Session

from warmlist.contacts.merging.state import KEY_FIELDS, STATE_FIELDS, ContactState, dump_state
from warmlist.contacts.models import Contact
from warmlist.core.models import get_table
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

STREAMED_ROW_COUNT = 2000

_CONTACTS = get_table(Contact)

_UPDATE_STATES = text(f"""
    UPDATE contacts
    SET version = :version, {", ".join(f"{name} = state.{name}" for name in STATE_FIELDS[1:])}
    FROM json_populate_recordset(CAST(NULL AS contacts), CAST(:records AS json)) AS state
    WHERE contacts.id = state.id
""")


def load_states(
    session: Session, user_id: UUID, *conditions: ColumnExpressionArgument[bool]
) -> list[ContactState]:
    """Return the user's live contacts that meet `conditions`, oldest first."""
    statement = _select_contacts(STATE_FIELDS, user_id, conditions)
    return [ContactState(*row) for row in session.connection().execute(statement).all()]


def iterate_key_states(
    session: Session, user_id: UUID, *conditions: ColumnExpressionArgument[bool]
) -> Iterator[ContactState]:
    """Stream the contacts of `load_states` with `KEY_FIELDS` alone. Never store such a state."""
    statement = _select_contacts(KEY_FIELDS, user_id, conditions)
    result = session.connection().execute(statement.execution_options(yield_per=STREAMED_ROW_COUNT))
    for row in result:
        yield ContactState(**dict(zip(KEY_FIELDS, row, strict=True)))


def update_states(write: WriteContext, states: Iterable[ContactState]) -> None:
    execute_with_records(write, _UPDATE_STATES, [dump_state(state) for state in states])


def _select_contacts(
    names: Iterable[str], user_id: UUID, conditions: Iterable[ColumnExpressionArgument[bool]]
) -> Select[Any]:
    return (
        select(*(_CONTACTS.c[name] for name in names))
        .where(_CONTACTS.c.user_id == user_id, _CONTACTS.c.deleted_at.is_(None), *conditions)
        .order_by(_CONTACTS.c.created_at, _CONTACTS.c.id)
    )
