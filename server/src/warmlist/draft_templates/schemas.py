from typing import Annotated

from pydantic import StringConstraints

from warmlist.core.schemas import WITHOUT_NUL, ShortText
from warmlist.sync.base_schemas import SyncedRecord, WritableFields


class DraftTemplateFields(WritableFields):
    name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60), WITHOUT_NUL
    ]
    subject: ShortText | None = None
    body: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=10_000), WITHOUT_NUL
    ]


class DraftTemplateRecord(SyncedRecord):
    name: str
    subject: str | None
    body: str
