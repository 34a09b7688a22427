from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from warmlist.contacts.models import Tier

AccountKind = Literal["addressbook", "mail", "calendar"]


class ConnectorAccount(SQLModel, table=True):
    """A connected account. It is never synced or exported, and new credentials get a new row."""

    __tablename__ = "connector_accounts"
    __table_args__ = (UniqueConstraint("user_id", "kind", "is_candidate"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    kind: AccountKind = Field(sa_type=String)
    # New credentials, which replace the working ones of their kind after a successful read.
    is_candidate: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    # Version 0.1.0 promised not to keep the notes and addresses of an address book.
    has_notes_consent: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    tier: Tier = Field(sa_type=String)
    encrypted_credentials: bytes = Field(repr=False)
    cursor: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    # None until the credentials have worked once, and again after the server refuses them.
    next_refresh_at: datetime | None = Field(default=None, index=True)
    # The end of the delay that the server last asked for with Retry-After.
    throttled_until: datetime | None = None
