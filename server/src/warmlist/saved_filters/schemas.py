from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from warmlist.contacts.models import SourceKind, Tier
from warmlist.core.schemas import WITHOUT_NUL
from warmlist.sync.base_schemas import SyncedRecord, WritableFields

MAX_VALUE_COUNT = 100

# `manual` selects the contacts that no import has touched.
SourceFilter = Literal[SourceKind, "manual"]
LocationKey = Annotated[str, StringConstraints(max_length=1000), WITHOUT_NUL]


class SavedFilterFields(WritableFields):
    name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), WITHOUT_NUL
    ]
    search_text: Annotated[str, StringConstraints(max_length=200), WITHOUT_NUL] = ""
    tiers: list[Tier] = Field(default_factory=list, max_length=MAX_VALUE_COUNT)
    tag_ids: list[UUID] = Field(default_factory=list, max_length=MAX_VALUE_COUNT)
    location_keys: list[LocationKey] = Field(default_factory=list, max_length=MAX_VALUE_COUNT)
    sources: list[SourceFilter] = Field(default_factory=list, max_length=MAX_VALUE_COUNT)
    is_archived: bool = False


class SavedFilterRecord(SyncedRecord):
    name: str
    search_text: str
    tiers: list[Tier]
    tag_ids: list[UUID]
    location_keys: list[str]
    sources: list[SourceFilter]
    is_archived: bool
