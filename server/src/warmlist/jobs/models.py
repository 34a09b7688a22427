from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class Task(SQLModel, table=True):
    """A unit of work for a worker process. The row is deleted when the work ends."""

    __tablename__ = "tasks"
    __table_args__ = (Index(None, "user_id", "name", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    name: str
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    payload: dict[str, Any] = Field(sa_type=JSONB)
    attempt_count: int = 0
    # While a worker holds the task, this is the end of its lease.
    available_at: datetime
