"""What starts an import, and the preview of it."""

from collections.abc import Sequence
from typing import Annotated, ClassVar, Literal, TypeVar
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime, Field, Json, RootModel, TypeAdapter

from warmlist.contacts.models import Tier
from warmlist.contacts.normalization import MAX_PROFILE_URL_LENGTH
from warmlist.core.schemas import ApiSchema, build_field_error
from warmlist.core.streamed_schemas import STREAMED_TEXT, StreamedArray, StreamedSchema
from warmlist.imports.account_credentials import AccountCredentials
from warmlist.imports.errors import require_row_count_within_limit
from warmlist.imports.parsing.columns import ContactField
from warmlist.imports.parsing.dates import DateOrder
from warmlist.imports.parsing.encodings import TextEncoding
from warmlist.imports.parsing.table_layout import MAX_COLUMN_COUNT, require_line_count_within_limit

MAX_FILE_NAME_LENGTH = 255
MAX_MESSAGE_COUNT = 200_000

ItemT = TypeVar("ItemT")
# Without it, each invalid item costs an error object.
FailFastList = Annotated[list[ItemT], Field(fail_fast=True)]
TableKind = Literal["network", "crm_csv"]
FileKind = Literal["network", "crm_csv", "addressbook"]
TableRow = Annotated[list[str], Field(max_length=MAX_COLUMN_COUNT, fail_fast=True)]
TableRows = Annotated[
    Sequence[TableRow], Field(description="The cells of each row, as in the file.")
]


class MappedColumn(ApiSchema):
    index: int = Field(ge=0, lt=MAX_COLUMN_COUNT)
    field: ContactField


ColumnMappingList = Annotated[
    list[MappedColumn], Field(max_length=MAX_COLUMN_COUNT, fail_fast=True)
]


class LabeledValue(ApiSchema):
    value: str
    label: str | None = None


class PhoneBirthday(ApiSchema):
    year: int | None = None
    month: int = Field(description="1 is January.")
    day: int


class PhoneAddress(ApiSchema):
    street: str | None = None
    city: str | None = None
    region: str | None = None
    country: str | None = None


class PhoneContact(ApiSchema):
    id: str | None = None
    name: str | None = None
    prefix: str | None = None
    given_name: str | None = None
    family_name: str | None = None
    nickname: str | None = None
    company: str | None = None
    title: str | None = None
    note: str | None = None
    emails: FailFastList[LabeledValue | str] | None = None
    phones: FailFastList[LabeledValue | str] | None = None
    addresses: FailFastList[PhoneAddress] | None = None
    urls: FailFastList[str] | None = None
    groups: FailFastList[str] | None = None
    birthday: PhoneBirthday | None = None


class NetworkMessage(ApiSchema):
    """A sent message of a conversation between the user and one person, without its text."""

    profile_url: str = Field(max_length=MAX_PROFILE_URL_LENGTH, description="The other person's.")
    at: AwareDatetime
    is_outgoing: bool


def _require_message_count_within_limit(message_count: int) -> None:
    if message_count > MAX_MESSAGE_COUNT:
        raise build_field_error("body.messages", f"must have at most {MAX_MESSAGE_COUNT} items")


_STREAMED_ROWS = StreamedArray(
    TypeAdapter(TableRow), require_line_count_within_limit, is_plain_json=True
)


class ImportOptions(ApiSchema):
    tier: Tier = "other"
    file_name: str | None = Field(default=None, max_length=MAX_FILE_NAME_LENGTH)
    date_order: DateOrder | None = Field(
        default=None, description="Applies to date columns whose values leave the order open."
    )


class ImportRequest(ImportOptions, StreamedSchema):
    """`network` and `crm_csv` take `rows`; `phone` takes `contacts`; `mail` and `addressbook`
    take `account`. `network` also takes `messages`."""

    streamed_arrays: ClassVar = {
        "rows": _STREAMED_ROWS,
        "messages": StreamedArray(TypeAdapter(NetworkMessage), _require_message_count_within_limit),
        "contacts": StreamedArray(TypeAdapter(PhoneContact), require_row_count_within_limit),
    }

    rows: TableRows | None = None
    column_mapping: ColumnMappingList | None = None
    messages: Sequence[NetworkMessage] | None = Field(default=None, max_length=MAX_MESSAGE_COUNT)
    contacts: Sequence[PhoneContact] | None = None
    account: AccountCredentials | None = None
    has_notes_consent: bool | None = Field(
        default=None, description="An address book's `account` also gives notes and cities."
    )


class StoredImportRequest(ImportRequest):
    """A request as its job reads it, with the content of an uploaded file."""

    streamed_arrays: ClassVar = {**ImportRequest.streamed_arrays, "vcard_parts": STREAMED_TEXT}

    # The bytes of a compacted .vcf file as UTF-8, with a surrogate escape for each that is not.
    vcard_parts: Sequence[str] | None = None
    # The same in one string, as version 0.1.0 queued it.
    vcard_text: str | None = None
    encoding: TextEncoding | None = None


class FilePreviewUpload(ApiSchema):
    file: UploadFile = Field(description="A .vcf for `addressbook`, otherwise an .xlsx.")
    encoding: TextEncoding | None = Field(
        default=None, description="Replaces the detected encoding of a .vcf."
    )
    sheet_name: str | None = None


class UploadedColumnMapping(RootModel[ColumnMappingList]):
    """A model of its own, because a form field of a list type is read as a repeated field."""


class FileUpload(FilePreviewUpload, ImportOptions):
    column_mapping: Json[UploadedColumnMapping] | None = None


class ImportAccepted(ApiSchema):
    id: UUID


class ImportPreviewRequest(StreamedSchema):
    streamed_arrays: ClassVar = {"rows": _STREAMED_ROWS}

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
    columns: list[ColumnPreview] = Field(description="Empty for a .vcf.")
    accented_names: list[str] = Field(description="The first names with non-ASCII text, as read.")
    encoding: str | None = Field(
        description="What a .vcf was read as. Null if `encoding` changes nothing."
    )
    sheet_name: str | None
    sheet_names: list[str]
