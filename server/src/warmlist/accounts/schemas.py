from datetime import date
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

import phonenumbers
from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from warmlist.accounts.backup_codes import BACKUP_CODE_PATTERN
from warmlist.core.schemas import WITHOUT_NUL, ApiSchema, CalendarDate, ShortText
from warmlist.core.users import Plan
from warmlist.sync.base_schemas import SyncedRecord, WritableFields

CODE_PATTERN = rf"^([0-9]{{6}}|{BACKUP_CODE_PATTERN})$"

get_timezone_names = cache(available_timezones)


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise ValueError(f"timezone must be an IANA time zone name, got {timezone!r}")
    return timezone


def validate_phone_region(phone_region: str) -> str:
    if phone_region not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"phoneRegion must be an ISO 3166 region code, got {phone_region!r}")
    return phone_region


def replace_unknown_timezone(timezone: str) -> str:
    return timezone if timezone in get_timezone_names() else "UTC"


def replace_unknown_phone_region(phone_region: str) -> str:
    return phone_region.upper() if phone_region.upper() in phonenumbers.SUPPORTED_REGIONS else "US"


AccountEmail = Annotated[EmailStr, AfterValidator(str.lower)]
Timezone = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_timezone)]
PhoneRegion = Annotated[
    str, StringConstraints(to_upper=True, max_length=2), AfterValidator(validate_phone_region)
]


class SignInCodeRequest(ApiSchema):
    email: AccountEmail


class SignInCodeResponse(ApiSchema):
    is_backup_code_required: bool = Field(description="The email holds no 6-digit code.")


class SessionRequest(ApiSchema):
    email: AccountEmail
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=CODE_PATTERN)]
    # A device can report a value such as "GMT+01:00" or "419", which must not block sign-in.
    timezone: Annotated[ShortText, AfterValidator(replace_unknown_timezone)]
    phone_region: Annotated[ShortText, AfterValidator(replace_unknown_phone_region)]


class SessionResponse(ApiSchema):
    token: str


class AccountResponse(ApiSchema):
    id: UUID
    email: str
    contact_count: int


class UserFields(WritableFields):
    display_name: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=120), WITHOUT_NUL
    ]
    voice_sample: Annotated[str, StringConstraints(max_length=2000), WITHOUT_NUL]
    shortlist_size: int = Field(ge=5, le=8)
    shortlist_hour: int = Field(ge=0, le=23)
    timezone: Timezone
    phone_region: PhoneRegion
    is_morning_email_enabled: bool
    allowed_assistant_host: ShortText | None
    paused_since: CalendarDate | None = None
    paused_until: CalendarDate | None = None


class UserRecord(SyncedRecord):
    email: str
    display_name: str
    voice_sample: str
    shortlist_size: int
    shortlist_hour: int
    timezone: str
    phone_region: str
    is_morning_email_enabled: bool
    allowed_assistant_host: str | None
    paused_since: date | None
    paused_until: date | None
    plan: Plan
