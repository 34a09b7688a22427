from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from warmlist.core.schemas import WITHOUT_NUL, ApiSchema, LongText, ShortText
from warmlist.drafts.generator import DraftChannel, DraftPurpose, FactKind, IntroductionStep
from warmlist.sync.base_schemas import ContactChildRecord, WritableFields

MAX_FACT_CHOICE_COUNT = 100

FactId = Annotated[str, StringConstraints(min_length=1, max_length=64), WITHOUT_NUL]


class DraftFields(WritableFields):
    contact_id: UUID
    follow_up_id: UUID | None = None
    channel: DraftChannel
    subject: ShortText | None = None
    body: LongText
    is_edited: bool = False
    sent: bool = False


class DraftFact(ApiSchema):
    """Something that the user can switch on or off. A follow-up's fact has the follow-up's id."""

    id: str
    kind: FactKind
    label: str
    is_used: bool


class DraftRecord(ContactChildRecord):
    signal_id: UUID | None
    follow_up_id: UUID | None
    parent_draft_id: UUID | None
    channel: DraftChannel
    purpose: DraftPurpose | None
    other_contact_id: UUID | None
    introduction_step: IntroductionStep | None
    topic: str | None
    subject: str | None
    body: str
    facts: list[DraftFact]
    based_on: list[str]
    is_generated: bool
    is_edited: bool
    is_promise: bool
    sent: bool


class DraftChoices(ApiSchema):
    """What the user chose. A field that is left out keeps the choice made for the parent draft."""

    purpose: DraftPurpose | None = None
    fact_choices: dict[FactId, bool] = Field(default_factory=dict, max_length=MAX_FACT_CHOICE_COUNT)
    other_contact_id: UUID | None = None
    introduction_step: IntroductionStep | None = None
    topic: ShortText | None = None


class DraftCreation(DraftChoices):
    id: UUID
    contact_id: UUID
    channel: DraftChannel
    signal_id: UUID | None = None
    follow_up_id: UUID | None = None
    parent_draft_id: UUID | None = None
    is_refresh: bool = False
    # Asks for other wording, even if the channel differs from that of the parent draft.
    is_regeneration: bool = False
    template_id: UUID | None = None


class AssistantResponse(ApiSchema):
    third_party_host: str | None
