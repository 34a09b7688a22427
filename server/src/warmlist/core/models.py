"""Base classes of the tables."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, Table, text
from sqlmodel import Field, SQLModel

from warmlist.core.clock import get_current_time

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class VersionedRow(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None
    version: int = Field(default=0, sa_type=BigInteger)


class SyncedRow(VersionedRow):
    """A row that a user owns and their devices pull. Its table needs `create_pull_index`."""

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")


class MergeableRow(SyncedRow):
    """A synced row whose tombstone can redirect queued edits to another row of its table."""

    merged_into_id: UUID | None = None


class ContactChildRow(SyncedRow):
    """A synced row that is deleted, and hidden from pulls, together with its contact."""

    contact_id: UUID = Field(foreign_key="contacts.id", ondelete="CASCADE", index=True)


def create_pull_index() -> Index:
    return Index(None, "user_id", "version", "id")


def create_erasure_index(has_text: str) -> Index:
    """Index the tombstones that meet the SQL condition `has_text`, for the job that erases them."""
    return Index(
        None, "deleted_at", postgresql_where=text(f"deleted_at IS NOT NULL AND ({has_text})")
    )


def get_table(model: type[Any]) -> Table:
    return SQLModel.metadata.tables[model.__tablename__]
