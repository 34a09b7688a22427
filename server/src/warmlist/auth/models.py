from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class AuthSession(SQLModel, table=True):
    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class DeletedAccount(SQLModel, table=True):
    """Outlives the purge, so that a device which was offline still learns of the deletion."""

    __tablename__ = "deleted_accounts"

    # SHA-256 of the user's id.
    user_id_digest: bytes = Field(primary_key=True)
