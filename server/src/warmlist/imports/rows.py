"""The row type that every source becomes before the merge."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum

from warmlist.contacts.models import Tier, TouchChannel

MAX_IMPORT_ROW_COUNT = 50_000
MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024
MAX_ISSUE_EXAMPLE_COUNT = 5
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
    emails: Sequence[str] = ()
    phones: Sequence[str] = ()
    company: str = ""
    title: str = ""
    profile_url: str = ""
    website_urls: Sequence[str] = ()
    birthday: str | None = None
    connected_on: date | None = None
    external_id: str = ""
    tags: Sequence[str] = ()
    tier: Tier | None = None
    cadence_days: int | None = None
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
    # Whether a CRM's stage names a current customer. None if the row has no stage.
    is_customer: bool | None = None
    is_archived: bool = False
    touches: tuple[ImportTouch, ...] = ()
    sent_mail_count: int = 0


class IssueCode(StrEnum):
    # The row gives no contact.
    NO_CONTACT_DATA = "no_contact_data"
    GROUP_CARD = "group_card"
    DELETED_CONTACT = "deleted_contact"
    CONTACT_LIMIT_REACHED = "contact_limit_reached"
    # The row is imported without the value.
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    INVALID_PROFILE_URL = "invalid_profile_url"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    FUTURE_DATE = "future_date"
    TOO_MANY_TAGS = "too_many_tags"


SKIPPED_ROW_CODES = frozenset(
    {
        IssueCode.NO_CONTACT_DATA,
        IssueCode.GROUP_CARD,
        IssueCode.DELETED_CONTACT,
        IssueCode.CONTACT_LIMIT_REACHED,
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
            printable_value = "".join(filter(str.isprintable, value[:MAX_ISSUE_VALUE_LENGTH]))
            examples.append(IssueExample(row_number, printable_value))

    @property
    def skipped_row_count(self) -> int:
        return sum(self.counts.get(code, 0) for code in SKIPPED_ROW_CODES)


@dataclass
class ParsedImport:
    rows: list[ImportRow] = field(default_factory=list)
    report: IssueReport = field(default_factory=IssueReport)
