from typing import Literal
from uuid import UUID

from sqlalchemy import String, UniqueConstraint
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, create_pull_index

DuplicateReason = Literal[
    "matched_both",
    "same_profile_url",
    "same_email",
    "same_phone",
    "same_name_and_company",
    "same_name",
]
DuplicateConfidence = Literal["high", "medium", "low"]


class DuplicatePair(ContactChildRow, table=True):
    """Two contacts that may be one person. `contact_id` is the lower of the two ids."""

    __tablename__ = "duplicate_pairs"
    __table_args__ = (create_pull_index(), UniqueConstraint("contact_id", "other_contact_id"))

    other_contact_id: UUID = Field(foreign_key="contacts.id", ondelete="CASCADE", index=True)
    reason: DuplicateReason = Field(sa_type=String)
    confidence: DuplicateConfidence = Field(
        default="medium", sa_type=String, sa_column_kwargs={"server_default": "medium"}
    )
    is_dismissed: bool = False
    # The import that found the pair.
    import_id: UUID | None = None
