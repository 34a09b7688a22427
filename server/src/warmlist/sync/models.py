from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import JSON, String
from sqlmodel import Field, SQLModel

EditStatus = Literal["applied", "superseded", "rejected"]


class EditOutcome(SQLModel, table=True):
    """The result of an edit, kept so that repeating its `edit_id` changes nothing."""

    __tablename__ = "edit_outcomes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    edit_id: UUID = Field(primary_key=True)
    status: EditStatus = Field(sa_type=String)
    # Not JSONB, which refuses the NUL character that a validation message can quote.
    error: dict[str, Any] | None = Field(default=None, sa_type=JSON(none_as_null=True))
    created_at: datetime = Field(index=True)
