"""Base classes and field types of the API's request and response bodies."""

from collections.abc import Mapping, Sequence
from datetime import UTC, date, datetime
from typing import Annotated, Any, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from warmlist.core.clock import format_instant, get_current_time, truncate_to_milliseconds
from warmlist.core.errors import ApiError, InvalidInputError

MIN_YEAR = 1900
MAX_YEAR = 2200


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiSchema):
    code: str
    message: str
    details: dict[str, Any]

    @classmethod
    def from_error(cls, error: ApiError) -> Self:
        return cls(code=error.code, message=error.message, details=error.details)


def build_validation_error(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Summarize Pydantic `errors` by field, without echoing the rejected values."""
    messages = {
        ".".join(to_camel(str(part)) for part in error["loc"]): error["msg"]
        for error in errors[:10]
    }
    summary = "; ".join(f"{field}: {message}" for field, message in messages.items())
    return InvalidInputError(summary, details={"fields": messages})


def build_field_error(field_name: str, message: str) -> InvalidInputError:
    """Refuse one field, in the shape of a schema error, so that the app can name the field."""
    return build_validation_error([{"loc": [field_name], "msg": message}])


def reject_nul_characters(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain NUL characters")
    return value


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def clamp_to_current_time(value: datetime) -> datetime:
    clamped = min(value, get_current_time())
    validate_year(clamped)
    return truncate_to_milliseconds(clamped.astimezone(UTC))


# Goes last in an `Annotated` string type, so that the length limits reach the OpenAPI file.
WITHOUT_NUL = AfterValidator(reject_nul_characters)

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=255), WITHOUT_NUL]
LongText = Annotated[str, StringConstraints(max_length=10_000), WITHOUT_NUL]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[
    datetime,
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
PastInstant = Annotated[AwareDatetime, AfterValidator(clamp_to_current_time)]
