from uuid import UUID

from sqlmodel import col, select

from warmlist.saved_filters.models import MAX_SAVED_FILTER_COUNT, SavedFilter
from warmlist.saved_filters.schemas import SavedFilterFields, SavedFilterRecord
from warmlist.sync.collection import Change, Collection
from warmlist.sync.ownership import follow_merges
from warmlist.sync.writes import WriteContext
from warmlist.tags.models import Tag


def prepare_saved_filter(write: WriteContext, change: Change[SavedFilter]) -> None:
    if change.has_changed("tag_ids"):
        change.row.tag_ids = _replace_merged_tag_ids(write, change.row.tag_ids)


def _replace_merged_tag_ids(write: WriteContext, tag_ids: list[UUID]) -> list[UUID]:
    """A tag that a device created offline may have been merged into one of the same name."""
    tags = write.session.exec(
        select(Tag).where(Tag.user_id == write.user.id, col(Tag.id).in_(tag_ids))
    ).all()
    target_ids = {tag.id: follow_merges(write.session, tag).id for tag in tags}
    return list(dict.fromkeys(target_ids.get(tag_id, tag_id) for tag_id in tag_ids))


SAVED_FILTERS = Collection(
    name="savedFilters",
    model=SavedFilter,
    record_schema=SavedFilterRecord,
    fields_schema=SavedFilterFields,
    can_create=True,
    can_delete=True,
    max_count=MAX_SAVED_FILTER_COUNT,
    erased_values={"name": "", "search_text": "", "location_keys": []},
    before_save=prepare_saved_filter,
)
