from uuid import UUID

from sqlalchemy import String, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field

from warmlist.core.models import SyncedRow, create_pull_index

MAX_SAVED_FILTER_COUNT = 50


class SavedFilter(SyncedRow, table=True):
    """A named search of the contact list. Devices evaluate it; the server only stores it."""

    __tablename__ = "saved_filters"
    __table_args__ = (create_pull_index(),)

    name: str
    search_text: str = ""
    tiers: list[str] = Field(default_factory=list, sa_column=Column(ARRAY(String), nullable=False))
    # The id of a deleted tag stays and matches nobody. Without it, the filter could match everyone.
    tag_ids: list[UUID] = Field(default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False))
    location_keys: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(String), nullable=False)
    )
    sources: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(String), nullable=False)
    )
    is_archived: bool = False
