from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from warmlist.contacts.models import Tier
from warmlist.contacts.relevance import Evidence
from warmlist.core.schemas import ApiSchema, Instant

MAX_PICK_COUNT = 1000

SuggestionReason = Literal[
    "crm_customer", "frequent_meetings", "frequent_messages", "frequent_mail", "recent_touch"
]


class PickerContact(ApiSchema):
    contact_id: UUID
    name: str
    title: str | None
    company: str | None
    is_cadence_deferred: bool
    is_over_plan_limit: bool
    evidence: list[Evidence]
    sent_mail_count: int
    message_count: int
    meeting_count: int
    last_touch_at: Instant | None


class KeyPerson(PickerContact):
    tier: Tier


class KeyPersonPage(ApiSchema):
    people: list[KeyPerson]
    next_offset: int | None


class TierSuggestion(PickerContact):
    tier: Literal["top", "warm"]
    reason: SuggestionReason


class TierSuggestions(ApiSchema):
    suggestions: list[TierSuggestion]


class TierPick(ApiSchema):
    contact_id: UUID
    tier: Tier = Field(description="`other` takes a pick back.")


class PickRequest(ApiSchema):
    picks: list[TierPick] = Field(max_length=MAX_PICK_COUNT)

    @model_validator(mode="after")
    def require_distinct_contacts(self) -> Self:
        if len({pick.contact_id for pick in self.picks}) < len(self.picks):
            raise ValueError("picks must not name a contactId twice")
        return self


class PickResult(ApiSchema):
    activated_count: int
    over_plan_limit_pick_count: int = Field(description="The picks for which no slot was left.")
