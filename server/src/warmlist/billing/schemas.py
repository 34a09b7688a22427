from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from warmlist.billing.verification import Store
from warmlist.contacts.models import Tier
from warmlist.core.schemas import ApiSchema, Instant
from warmlist.core.users import Plan

MAX_SWAPPED_CONTACT_COUNT = 1000

SignedText = Annotated[str, StringConstraints(min_length=1, max_length=60_000)]
SwappedContactIds = Annotated[set[UUID], Field(max_length=MAX_SWAPPED_CONTACT_COUNT)]


class ContactAllowance(ApiSchema):
    used: int
    limit: int | None
    over_plan_limit_count: int = Field(serialization_alias="heldCount")


class PeriodAllowance(ApiSchema):
    used: int
    limit: int | None
    resets_at: Instant


class Subscription(ApiSchema):
    store: Store
    product_id: str
    expires_at: Instant


class PlanUsage(ApiSchema):
    """A `limit` is null on the pro plan, which does not count drafts or voice extractions."""

    plan: Plan
    contacts: ContactAllowance
    drafts: PeriodAllowance
    voice_extractions: PeriodAllowance
    subscription: Subscription | None


class ReceiptSubmission(ApiSchema):
    store: Store
    receipt: SignedText


class AppStoreNotification(ApiSchema):
    signed_payload: SignedText


class SlotContact(ApiSchema):
    id: UUID
    name: str
    company: str | None
    title: str | None
    tier: Tier


class SlotContactPage(ApiSchema):
    contacts: list[SlotContact]
    next_offset: int | None


class ContactSwap(ApiSchema):
    activated_ids: SwappedContactIds
    deactivated_ids: SwappedContactIds = Field(alias="heldIds")

    @model_validator(mode="after")
    def require_disjoint_ids(self) -> Self:
        if not self.activated_ids.isdisjoint(self.deactivated_ids):
            raise ValueError("activatedIds and heldIds must not share an id")
        return self
