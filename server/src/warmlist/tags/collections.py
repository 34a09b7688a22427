from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select

from warmlist.core.errors import ConflictError
from warmlist.core.models import MergeableRow
from warmlist.sync.bulk import is_among
from warmlist.sync.collection import Change, Collection
from warmlist.sync.writes import WriteContext
from warmlist.tags.models import ContactTag, Tag
from warmlist.tags.schemas import ContactTagFields, ContactTagRecord, TagFields, TagRecord


def deduplicate_tag(write: WriteContext, change: Change[Tag]) -> None:
    """Merge a new tag into the tag of the same name. Reject a rename to a name in use."""
    tag = change.row
    existing_id = write.session.exec(
        select(Tag.id).where(
            Tag.user_id == tag.user_id,
            func.lower(Tag.name) == func.lower(tag.name),
            col(Tag.deleted_at).is_(None),
            Tag.id != tag.id,
        )
    ).first()
    if existing_id is None:
        return
    if not change.is_new:
        raise ConflictError(
            f"tag {existing_id} has the same name",
            code="tag_name_taken",
            details={"fields": {"name": "is the name of another tag"}},
        )
    _mark_merged(write, tag, existing_id)


def deduplicate_contact_tags(write: WriteContext, changes: Sequence[Change[ContactTag]]) -> None:
    links = [change.row for change in changes]
    statement = select(ContactTag.contact_id, ContactTag.tag_id, ContactTag.id).where(
        is_among(col(ContactTag.contact_id), [link.contact_id for link in links]),
        is_among(col(ContactTag.tag_id), {link.tag_id for link in links}),
        col(ContactTag.deleted_at).is_(None),
    )
    live_ids = {
        (contact_id, tag_id): link_id
        for contact_id, tag_id, link_id in write.session.exec(statement)
    }
    for link in links:
        existing_id = live_ids.get((link.contact_id, link.tag_id), link.id)
        if existing_id != link.id:
            _mark_merged(write, link, existing_id)


def _mark_merged(write: WriteContext, row: MergeableRow, target_id: UUID) -> None:
    row.deleted_at = write.now
    row.merged_into_id = target_id


TAGS = Collection(
    name="tags",
    model=Tag,
    record_schema=TagRecord,
    fields_schema=TagFields,
    can_create=True,
    can_delete=True,
    max_count=1000,
    erased_values={"name": ""},
    before_save=deduplicate_tag,
)

CONTACT_TAGS = Collection(
    name="contactTags",
    model=ContactTag,
    record_schema=ContactTagRecord,
    fields_schema=ContactTagFields,
    can_create=True,
    can_delete=True,
    can_undelete=True,
    max_count=1_000_000,
    can_batch=True,
    before_batch_save=deduplicate_contact_tags,
)
