from typing import Any
from uuid import UUID

from sqlalchemy import Index, String, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, create_pull_index
from warmlist.drafts.generator import DraftChannel, DraftPurpose, IntroductionStep


class Draft(ContactChildRow, table=True):
    __tablename__ = "drafts"
    __table_args__ = (
        create_pull_index(),
        Index(None, "other_contact_id", postgresql_where=text("other_contact_id IS NOT NULL")),
    )

    signal_id: UUID | None = None
    follow_up_id: UUID | None = None
    parent_draft_id: UUID | None = None
    # The draft whose quota covers this one, which may be itself. `None` if the user wrote it.
    root_draft_id: UUID | None = None
    channel: DraftChannel = Field(sa_type=String)
    purpose: DraftPurpose | None = Field(default=None, sa_type=String)
    # The second person of an introduction.
    other_contact_id: UUID | None = None
    introduction_step: IntroductionStep | None = Field(default=None, sa_type=String)
    # What the user said that the message is about.
    topic: str | None = None
    # A dump of `DraftChoices`, which the draft's children inherit.
    choices: dict[str, Any] = Field(
        default_factory=dict, sa_type=JSONB, sa_column_kwargs={"server_default": "{}"}
    )
    # Equal for two drafts that were written from the same input on the same day.
    input_hash: str | None = None
    # Its input differs from its parent's, so it is not one of the included regenerations.
    is_rewrite: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    subject: str | None = None
    body: str
    # Dumps of `DraftFact`.
    facts: list[dict[str, Any]] = Field(
        default_factory=list, sa_type=JSONB, sa_column_kwargs={"server_default": "[]"}
    )
    based_on: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    is_generated: bool = False
    # The user changed the text after the draft's creation.
    is_edited: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    is_promise: bool = False
    sent: bool = False
