"""Writes all of a user's records as one JSON object with an array for each collection."""

from typing import TextIO

from sqlmodel import Session

from warmlist.core.database import begin_snapshot
from warmlist.core.users import User
from warmlist.exports.contacts import FETCH_SIZE
from warmlist.sync.records import select_record_columns, select_record_json
from warmlist.sync.registry import get_collections


def write_records_json(output: TextIO, session: Session, user: User) -> None:
    """Contacts over the plan limit are included. Signals stay locked on the free plan."""
    # One snapshot, so that no record refers to one that is missing.
    begin_snapshot(session)
    output.write("{")
    for collection_index, collection in enumerate(get_collections(session)):
        output.write(f'{"," if collection_index else ""}\n"{collection.name}": [')
        if user.plan == "pro" or not collection.is_hidden_on_free_plan:
            columns = collection.table.c
            record_columns = (
                select_record_columns(collection)
                .where(collection.owner_column == user.id, columns.deleted_at.is_(None))
                .order_by(columns.created_at, columns.id)
            )
            statement = select_record_json(record_columns).execution_options(yield_per=FETCH_SIZE)
            for record_index, record in enumerate(session.scalars(statement)):
                output.write(f"{',' if record_index else ''}\n{record}")
        output.write("]")
    output.write("\n}\n")
