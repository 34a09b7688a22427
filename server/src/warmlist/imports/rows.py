"""The row type that every source becomes before the merge."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum

from warmlist.contacts.models import Tier, TouchChannel

MAX_IMPORT_ROW_COUNT = 50_000
MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024
MAX_ISSUE_EXAMPLE_COUNT = 5
MAX_UNUSED_NAME_COUNT = 300
MAX_ISSUE_VALUE_LENGTH = 80


@dataclass(frozen=True, slots=True)
class ImportTouch:
    """A past contact with a person. A `date` is a day in the user's time zone."""

    at: datetime | date
    channel: TouchChannel = "other"


@dataclass(slots=True)
class RawContact:
    """A person as a source spells it. `emails`, `phones` and URLs are in order of preference."""

    name: str = ""
    nickname: str = ""
    emails: Sequence[str] = ()
    phones: Sequence[str] = ()
    company: str = ""
    title: str = ""
    location: str = ""
    about: str = ""
    profile_url: str = ""
    website_urls: Sequence[str] = ()
    birthday: str | None = None
    connected_on: date | None = None
    external_id: str = ""
    # Every value of the row or card, imported or not. It identifies a person who has no key.
    source_values: Iterable[str] = ()
    # Warmlist wrote the file, so every value is one that the user chose.
    is_own_export: bool = False
    tags: Sequence[str] = ()
    tier: Tier | None = None
    cadence_days: int | None = None
    is_archived: bool = False
    is_customer: bool | None = None
    touches: Sequence[ImportTouch] = ()
    sent_mail_count: int = 0


@dataclass(slots=True)
class ImportRow:
    """A normalised person. The first email and the first phone are the preferred ones."""

    name: str
    external_id: str
    # The id that the first release derived for this row, where `external_id` differs from it.
    previous_external_id: str | None = None
    row_number: int | None = None
    emails: tuple[str, ...] = ()
    phones: tuple[str, ...] = ()
    company: str | None = None
    title: str | None = None
    nickname: str | None = None
    location: str | None = None
    about: str | None = None
    profile_url: str | None = None
    birthday: str | None = None
    connected_on: date | None = None
    tags: tuple[str, ...] = ()
    tier: Tier | None = None
    cadence_days: int | None = None
    is_archived: bool = False
    # Whether a CRM's stage names a current customer. None if the row has no stage.
    is_customer: bool | None = None
    touches: tuple[ImportTouch, ...] = ()
    sent_mail_count: int = 0
    message_count: int = 0
    conversation_month_count: int = 0


class IssueCode(StrEnum):
    # The row gives no contact.
    NO_CONTACT_DATA = "no_contact_data"
    GROUP_CARD = "group_card"
    DELETED_CONTACT = "deleted_contact"
    CONTACT_LIMIT_REACHED = "contact_limit_reached"
    UNREADABLE_EVENT = "unreadable_event"
    UNREADABLE_RECORD = "unreadable_record"
    # The row is imported without the value.
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    INVALID_PROFILE_URL = "invalid_profile_url"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    FUTURE_DATE = "future_date"
    TOO_MANY_TAGS = "too_many_tags"
    TOO_MANY_VALUES = "too_many_values"
    TEXT_TOO_LONG = "text_too_long"
    # No row is imported with the column or property that the example names.
    UNUSED_COLUMN = "unused_column"
    UNUSED_PROPERTY = "unused_property"


SKIPPED_ROW_CODES = frozenset(
    {
        IssueCode.NO_CONTACT_DATA,
        IssueCode.GROUP_CARD,
        IssueCode.DELETED_CONTACT,
        IssueCode.CONTACT_LIMIT_REACHED,
        IssueCode.UNREADABLE_EVENT,
        IssueCode.UNREADABLE_RECORD,
    }
)


@dataclass(frozen=True, slots=True)
class IssueExample:
    row_number: int | None
    value: str


@dataclass
class IssueReport:
    """Counts the issues of an import by code and keeps the first examples of each."""

    counts: dict[IssueCode, int] = field(default_factory=dict)
    examples: dict[IssueCode, list[IssueExample]] = field(default_factory=dict)

    def add_issue(self, code: IssueCode, row_number: int | None, value: str = "") -> None:
        self.counts[code] = self.counts.get(code, 0) + 1
        examples = self.examples.setdefault(code, [])
        if len(examples) < MAX_ISSUE_EXAMPLE_COUNT:
            examples.append(IssueExample(row_number, _shorten_value(value)))

    def add_unused_name(self, code: IssueCode, name: str) -> None:
        """List a column or property that is left out, once however many rows have it."""
        examples = self.examples.setdefault(code, [])
        example = IssueExample(None, _shorten_value(name))
        if len(examples) < MAX_UNUSED_NAME_COUNT and example not in examples:
            examples.append(example)
            self.counts[code] = len(examples)

    @property
    def skipped_row_count(self) -> int:
        return sum(self.counts.get(code, 0) for code in SKIPPED_ROW_CODES)


def _shorten_value(value: str) -> str:
    return "".join(filter(str.isprintable, value[:MAX_ISSUE_VALUE_LENGTH]))
