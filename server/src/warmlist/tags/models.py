from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from warmlist.core.models import ContactChildRow, MergeableRow, create_pull_index

DEFAULT_TAG_COLOR = "#3F668C"
IS_LIVE = text("deleted_at IS NULL")


class Tag(MergeableRow, table=True):
    __tablename__ = "tags"
    __table_args__ = (
        create_pull_index(),
        Index(
            "ix_tags_name", "user_id", text("lower(name)"), unique=True, postgresql_where=IS_LIVE
        ),
    )

    name: str
    color: str = DEFAULT_TAG_COLOR
    import_id: UUID | None = None


class ContactTag(ContactChildRow, MergeableRow, table=True):
    __tablename__ = "contact_tags"
    __table_args__ = (
        create_pull_index(),
        Index(None, "contact_id", "tag_id", unique=True, postgresql_where=IS_LIVE),
    )

    tag_id: UUID = Field(foreign_key="tags.id", ondelete="CASCADE", index=True)
    import_id: UUID | None = None
