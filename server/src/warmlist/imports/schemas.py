from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from warmlist.contacts.models import SourceKind, Tier
from warmlist.core.schemas import ApiSchema, Instant
from warmlist.imports.account_credentials import AccountCredentials
from warmlist.imports.models import ImportStatus, SourceStatus
from warmlist.imports.parsing.columns import ContactField
from warmlist.imports.parsing.dates import DateOrder
from warmlist.imports.rows import IssueCode
from warmlist.sync.base_schemas import SyncedRecord

MAX_COLUMN_COUNT = 2000

TableKind = Literal["network", "crm_csv"]
TableRows = Annotated[
    list[Annotated[list[str], Field(max_length=MAX_COLUMN_COUNT, fail_fast=True)]],
    Field(fail_fast=True, description="The cells of each row, as in the file."),
]


class MappedColumn(ApiSchema):
    index: int = Field(ge=0, lt=MAX_COLUMN_COUNT)
    field: ContactField


class LabeledValue(ApiSchema):
    value: str
    label: str | None = None


class PhoneBirthday(ApiSchema):
    year: int | None = None
    month: int = Field(description="1 is January.")
    day: int


class PhoneContact(ApiSchema):
    id: str | None = None
    name: str | None = None
    given_name: str | None = None
    family_name: str | None = None
    company: str | None = None
    title: str | None = None
    emails: list[LabeledValue | str] | None = None
    phones: list[LabeledValue | str] | None = None
    urls: list[str] | None = None
    birthday: PhoneBirthday | None = None


class ImportRequest(ApiSchema):
    """`network` and `crm_csv` take `rows`; `phone` takes `contacts`; `mail` takes `account`;
    `addressbook` takes `vcardText` or `account`."""

    tier: Tier = "other"
    rows: TableRows | None = None
    column_mapping: list[MappedColumn] | None = Field(default=None, max_length=MAX_COLUMN_COUNT)
    date_order: DateOrder | None = Field(
        default=None, description="Applies to date columns whose values leave the order open."
    )
    vcard_text: str | None = None
    contacts: list[PhoneContact] | None = Field(default=None, fail_fast=True)
    account: AccountCredentials | None = None


class ImportAccepted(ApiSchema):
    id: UUID


class ImportPreviewRequest(ApiSchema):
    rows: TableRows


class ColumnPreview(ApiSchema):
    index: int
    header: str
    sample_values: list[str]
    field: ContactField | None
    is_date_order_ambiguous: bool


class ImportPreview(ApiSchema):
    header_row_index: int | None
    data_row_count: int
    columns: list[ColumnPreview]


class ImportIssueExample(ApiSchema):
    row_number: int | None
    value: str


class ImportIssue(ApiSchema):
    code: IssueCode
    count: int
    is_row_skipped: bool
    examples: list[ImportIssueExample]


class ImportSummary(ApiSchema):
    id: UUID
    kind: SourceKind
    status: ImportStatus
    error: str | None
    processed_count: int
    total_count: int
    created_count: int
    merged_count: int
    skipped_row_count: int
    over_plan_limit_count: int = Field(serialization_alias="overLimitContactCount")
    deferred_contact_count: int = Field(description="The contacts that the switch applies to.")
    is_cadence_deferred: bool
    duplicate_pair_count: int
    issues: list[ImportIssue]


class DeferredCadenceRequest(ApiSchema):
    is_cadence_deferred: bool


class SourceConnectionRecord(SyncedRecord):
    kind: SourceKind
    status: SourceStatus
    last_sync_at: Instant | None
    error: str | None
    account_label: str | None
    processed_count: int
    total_count: int
    created_count: int
    last_import_id: UUID | None
