"""Finds the stored files that no record names."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlmodel import Session

from warmlist.auth.deleted_accounts import is_account_deleted
from warmlist.core.context import AppContext
from warmlist.core.users import User
from warmlist.sync.registry import get_collections


def delete_orphaned_files(context: AppContext) -> None:
    """Delete what a process stored and was killed before recording.

    The files of an account that is only missing stay: the server may be on the wrong database.
    """
    for user_id in context.storage.list_user_ids():
        if context.shutdown_event.is_set():
            return
        with context.open_session() as session:
            if session.get(User, user_id) is None and not is_account_deleted(session, user_id):
                continue
            keys = _load_storage_keys(session, user_id)
        context.storage.delete_unreferenced_files(user_id, keys)


def _load_storage_keys(session: Session, user_id: UUID) -> set[str]:
    queries = (
        select(collection.table.c[collection.storage_key_field]).where(
            collection.owner_column == user_id, collection.table.c.deleted_at.is_(None)
        )
        for collection in get_collections(session)
        if collection.storage_key_field
    )
    return set(session.scalars(union_all(*queries)))
