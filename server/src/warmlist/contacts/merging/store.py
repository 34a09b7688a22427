"""Reads and writes `ContactState` values in bulk."""

# The statements interpolate constant column names only.
# ruff: noqa: S608

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, select, text
from sqlmodel import Session

from warmlist.contacts.merging.state import STATE_FIELDS, ContactState, dump_state
from warmlist.contacts.models import Contact
from warmlist.core.models import get_table
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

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
    statement = (
        select(*(_CONTACTS.c[name] for name in STATE_FIELDS))
        .where(_CONTACTS.c.user_id == user_id, _CONTACTS.c.deleted_at.is_(None), *conditions)
        .order_by(_CONTACTS.c.created_at, _CONTACTS.c.id)
    )
    return [ContactState(*row) for row in session.connection().execute(statement).all()]


def update_states(write: WriteContext, states: Iterable[ContactState]) -> None:
    execute_with_records(write, _UPDATE_STATES, [dump_state(state) for state in states])
