from collections.abc import Sequence
from typing import ClassVar, Self

from fastapi import UploadFile
from pydantic import Field, SecretStr, TypeAdapter, field_validator, model_validator

from warmlist.calendars.events import require_event_count_within_limit
from warmlist.core.schemas import ApiSchema
from warmlist.core.streamed_schemas import StreamedArray, StreamedSchema
from warmlist.imports.account_credentials import AccountCredentials, parse_feed_url
from warmlist.imports.input_schemas import MAX_FILE_NAME_LENGTH


class PhoneAttendee(ApiSchema):
    name: str | None = None
    email: str | None = None
    is_current_user: bool = False
    is_resource: bool = False
    is_declined: bool = False


class PhoneEvent(ApiSchema):
    """One occurrence. Times are ISO instants, and an event with an invalid one is reported."""

    id: str
    occurrence_starts_at: str | None = Field(
        default=None, description="For an occurrence of a series, its start before any move."
    )
    title: str | None = None
    starts_at: str
    ends_at: str
    is_all_day: bool = False
    is_cancelled: bool = False
    attendees: list[PhoneAttendee] = Field(
        default_factory=list, fail_fast=True, description="With the organizer."
    )


_STREAMED_EVENTS = StreamedArray(TypeAdapter(PhoneEvent), require_event_count_within_limit)


class CalendarImportRequest(StreamedSchema):
    """Takes exactly one of `account` (CalDAV), `url` (a secret ICS address) and `events`."""

    streamed_arrays: ClassVar = {"events": _STREAMED_EVENTS}

    account: AccountCredentials | None = None
    url: SecretStr | None = Field(
        default=None, max_length=2000, description="An https or webcal URL."
    )
    events: Sequence[PhoneEvent] | None = Field(
        default=None, description="All events from a year back to two weeks ahead."
    )
    device_id: str = Field(
        default="", max_length=100, description="Keeps the `events` of two phones apart."
    )
    is_refresh: bool = Field(
        default=False, description="The phone sends its `events` again without the user asking."
    )

    @field_validator("url")
    @classmethod
    def validate_url(cls, url: SecretStr | None) -> SecretStr | None:
        if url is not None:
            parse_feed_url(url.get_secret_value())
        return url

    @model_validator(mode="after")
    def require_one_input(self) -> Self:
        input_count = sum(value is not None for value in (self.account, self.url, self.events))
        if input_count != 1:
            raise ValueError(f"expected one of account, url and events, got {input_count}")
        return self


class StoredCalendar(StreamedSchema):
    """A file's or a phone's events, as the import job reads them."""

    streamed_arrays: ClassVar = {"events": _STREAMED_EVENTS}

    ics_text: str | None = None
    events: Sequence[PhoneEvent] = Field(default_factory=list)
    device_id: str = ""


class CalendarUpload(ApiSchema):
    file: UploadFile = Field(description="An .ics file.")
    file_name: str | None = Field(default=None, max_length=MAX_FILE_NAME_LENGTH)
