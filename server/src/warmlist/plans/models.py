from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, String
from sqlmodel import Field, SQLModel


class QuotaKind(StrEnum):
    DRAFTS = "drafts"
    VOICE_EXTRACTIONS = "voice_extractions"


class QuotaReservation(SQLModel, table=True):
    """One unit of a free allowance, held by a draft or a voice note even after its deletion."""

    __tablename__ = "quota_reservations"
    __table_args__ = (Index(None, "user_id", "kind", "period_ends_at"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    kind: QuotaKind = Field(sa_type=String, primary_key=True)
    resource_id: UUID = Field(primary_key=True)
    period_ends_at: datetime
    period_timezone: str
