"""Erases the text of deleted records that a device could still have restored."""

from contextlib import suppress
from datetime import timedelta
from typing import Any

from apscheduler.triggers.interval import IntervalTrigger
from sqlalchemy import ColumnElement, and_, or_, select

from warmlist.contacts.events import TextErased
from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.core.errors import AccountBusyError, AccountDeletedError
from warmlist.core.models import ContactChildRow
from warmlist.jobs.definitions import ScheduledJob
from warmlist.sync.collection import Collection
from warmlist.sync.hooks import publish_event
from warmlist.sync.registry import get_collections
from warmlist.sync.writes import begin_write

ERASURE_DELAY = timedelta(hours=1)


def erase_deleted_records(context: AppContext) -> None:
    with context.open_session() as session:
        pending_erasures = [
            (collection, user_id)
            for collection in get_collections(session)
            if collection.can_undelete and collection.erased_values
            for user_id in session.scalars(
                select(collection.owner_column).where(_needs_erasure(collection)).distinct()
            )
        ]
    for collection, user_id in pending_erasures:
        with suppress(AccountBusyError, AccountDeletedError), context.open_session() as session:
            write, needs_erasure = begin_write(session, user_id), _needs_erasure(collection)
            if issubclass(collection.model, ContactChildRow):
                publish_event(write, TextErased(collection.table, needs_erasure))
            write.update_rows(collection.model, needs_erasure, **collection.erased_values)


def _needs_erasure(collection: Collection[Any]) -> ColumnElement[bool]:
    columns = collection.table.c
    return and_(
        columns.deleted_at < get_current_time() - ERASURE_DELAY,
        or_(*(columns[name] != value for name, value in collection.erased_values.items())),
    )


SCHEDULED_JOBS = [
    ScheduledJob("erase-deleted-records", erase_deleted_records, IntervalTrigger(minutes=15))
]
