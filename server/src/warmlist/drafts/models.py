from uuid import UUID

from sqlalchemy import String, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, create_pull_index
from warmlist.drafts.generator import DraftChannel


class Draft(ContactChildRow, table=True):
    __tablename__ = "drafts"
    __table_args__ = (create_pull_index(),)

    signal_id: UUID | None = None
    follow_up_id: UUID | None = None
    parent_draft_id: UUID | None = None
    # The draft whose quota covers this one, which may be itself. `None` if the user wrote it.
    root_draft_id: UUID | None = None
    channel: DraftChannel = Field(sa_type=String)
    subject: str | None = None
    body: str
    based_on: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    is_generated: bool = False
    is_promise: bool = False
    sent: bool = False
