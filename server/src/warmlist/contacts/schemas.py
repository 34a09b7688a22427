from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from warmlist.contacts.models import (
    MAX_ABOUT_LENGTH,
    MAX_ALTERNATE_COUNT,
    FollowUpOwner,
    SourceKind,
    Tier,
    TouchChannel,
    TouchIntroductionStep,
)
from warmlist.contacts.relevance import Evidence
from warmlist.core.schemas import (
    WITHOUT_NUL,
    ApiSchema,
    CalendarDate,
    Instant,
    LongText,
    PastInstant,
    ShortText,
)
from warmlist.sync.base_schemas import ContactChildRecord, SyncedRecord, WritableFields

LEAP_YEAR = "2000"


def validate_birthday(birthday: str) -> str:
    date.fromisoformat(LEAP_YEAR + birthday[1:] if birthday.startswith("--") else birthday)
    return birthday


Birthday = Annotated[
    str,
    StringConstraints(pattern=r"^([0-9]{4}|-)-[0-9]{2}-[0-9]{2}$"),
    AfterValidator(validate_birthday),
]
ProfileUrl = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000), WITHOUT_NUL]
Nickname = Annotated[str, StringConstraints(strip_whitespace=True, max_length=120), WITHOUT_NUL]
About = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_ABOUT_LENGTH), WITHOUT_NUL
]


class ContactFields(WritableFields):
    name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120), WITHOUT_NUL
    ]
    nickname: Nickname | None = None
    email: ShortText | None = None
    phone: ShortText | None = None
    alternate_emails: list[ShortText] = Field(default_factory=list, max_length=MAX_ALTERNATE_COUNT)
    alternate_phones: list[ShortText] = Field(default_factory=list, max_length=MAX_ALTERNATE_COUNT)
    company: ShortText | None = None
    title: ShortText | None = None
    location: ShortText | None = None
    about: About | None = None
    profile_url: ProfileUrl | None = None
    birthday: Birthday | None = None
    connected_on: CalendarDate | None = None
    referred_by_contact_id: UUID | None = None
    tier: Tier = "other"
    cadence_days: int | None = Field(default=None, ge=7, le=365)
    is_cadence_deferred: bool = False
    is_archived: bool = False
    is_tier_confirmed: bool = False
    snoozed_until: CalendarDate | None = None


class ContactRecord(SyncedRecord):
    name: str
    nickname: str | None
    email: str | None
    phone: str | None
    company: str | None
    title: str | None
    location: str | None
    about: str | None
    profile_url: str | None
    birthday: str | None
    connected_on: date | None
    referred_by_contact_id: UUID | None
    alternate_emails: list[str]
    alternate_phones: list[str]
    tier: Tier
    cadence_days: int | None
    is_cadence_deferred: bool
    is_archived: bool
    is_tier_confirmed: bool
    snoozed_until: date | None
    last_touch_at: Instant | None
    next_due_at: date
    relevance: int
    evidence: list[Evidence]
    sent_mail_count: int
    message_count: int
    meeting_count: int
    sources: list[SourceKind]
    external_ids: dict[str, list[str]]
    merged_into_id: UUID | None


class DeletionRequest(ApiSchema):
    contact_ids: list[UUID] | None = Field(
        default=None, max_length=1000, description="Absent for every contact over the plan limit."
    )


class DeletionResult(ApiSchema):
    deleted_count: int


class TouchFields(WritableFields):
    contact_id: UUID
    at: PastInstant
    channel: TouchChannel
    note: LongText | None = None
    shared_file_name: ShortText | None = None
    voice_note_id: UUID | None = None
    introduction_step: TouchIntroductionStep | None = None
    other_contact_id: UUID | None = None


class TouchRecord(ContactChildRecord):
    at: Instant
    channel: TouchChannel
    note: str | None
    shared_file_name: str | None
    voice_note_id: UUID | None
    introduction_step: TouchIntroductionStep | None
    other_contact_id: UUID | None
    source: SourceKind | None
    meeting_id: UUID | None


class FollowUpFields(WritableFields):
    contact_id: UUID
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500), WITHOUT_NUL
    ]
    due_date: CalendarDate | None = None
    done: bool = False
    completed_at: PastInstant | None = None
    owner: FollowUpOwner = "user"


class FollowUpRecord(ContactChildRecord):
    text: str
    due_date: date | None
    done: bool
    completed_at: Instant | None
    owner: FollowUpOwner
