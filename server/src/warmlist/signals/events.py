"""What happened to a contact, in the structured form that summaries and drafts are written from."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, ConfigDict


class SignalType(StrEnum):
    JOB_CHANGE = "job_change"
    PROMOTION = "promotion"
    MILESTONE = "milestone"


class SignalKind(StrEnum):
    """Refines `SignalType`, because not every job change calls for congratulations."""

    PROMOTION = "promotion"
    NEW_COMPANY = "new_company"
    NEW_ROLE = "new_role"
    ROLE_CHANGE = "role_change"
    BETWEEN_ROLES = "between_roles"
    RETIREMENT = "retirement"
    BIRTHDAY = "birthday"
    ANNIVERSARY = "anniversary"

    @property
    def signal_type(self) -> SignalType:
        if self is SignalKind.PROMOTION:
            return SignalType.PROMOTION
        if self in (SignalKind.BIRTHDAY, SignalKind.ANNIVERSARY):
            return SignalType.MILESTONE
        return SignalType.JOB_CHANGE


class SignalEvent(BaseModel):
    model_config = ConfigDict(frozen=True)

    kind: SignalKind
    occurred_on: date
    previous_title: str | None = None
    previous_company: str | None = None
    title: str | None = None
    company: str | None = None
    year_count: int | None = None


@dataclass(frozen=True)
class DetectedSignal:
    contact_id: UUID
    # Tells this event from the contact's others, so that detecting it again adds nothing.
    key: str
    event: SignalEvent
    # A read signal is in the feed, but does not make its contact a shortlist candidate.
    is_read: bool = False

    @property
    def source_key(self) -> str:
        return f"{self.contact_id}:{self.key}"
