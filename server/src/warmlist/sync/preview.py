"""The first page of a long first sync: the records that Today needs, and the size of the rest."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)
from sqlmodel import Session

from warmlist.core.clock import get_current_time
from warmlist.core.users import Plan, User
from warmlist.sync import pull
from warmlist.sync.collection import Collection
from warmlist.sync.cursor import Cursor
from warmlist.sync.records import (
    build_visibility_filter,
    select_record_columns,
    select_record_json,
)
from warmlist.sync.registry import CollectionRegistry, get_collections
from warmlist.sync.schemas import PullMetadata, PullPreview

# A smaller account arrives whole in its first page.
MIN_ACCOUNT_SIZE = pull.PAGE_SIZE + 1
MAX_PREVIEW_SIZE = 5000


@dataclass(frozen=True, eq=False)
class PreviewScope:
    """Selects a preview's records. `conditions` can use the parameters user_id and contact_ids."""

    list_contact_ids: Callable[[Session, User], list[UUID]]
    conditions: Mapping[Collection[Any], ColumnElement[bool]]


def load_preview_page(session: Session, user: User, scope: PreviewScope) -> str | None:
    """Return the JSON text of a `PullResponse`, or `None` if the full pull is a single page."""
    collections = get_collections(session)
    connection = session.connection()
    count_query = _build_count_query(collections, user.plan)
    record_count = connection.execute(count_query, {"user_id": user.id}).scalar_one()
    if record_count < MIN_ACCOUNT_SIZE:
        return None

    contact_ids = scope.list_contact_ids(session, user)
    parameters = {"user_id": user.id, "contact_ids": contact_ids, "row_limit": MAX_PREVIEW_SIZE + 1}
    record_query = _build_record_query(collections, scope, user.plan)
    records = connection.execute(record_query, parameters).all()
    if len(records) > MAX_PREVIEW_SIZE:
        # What remains is the user, tags and the like, whose own limits keep them below the size.
        contact_ids = []
        records = connection.execute(record_query, {**parameters, "contact_ids": []}).all()

    metadata = PullMetadata(
        cursor=Cursor(user.sync_epoch, version=0).encode(),
        has_more=True,
        is_reset=True,
        server_time=get_current_time(),
        preview=PullPreview(record_count=record_count, contact_ids=contact_ids),
    )
    return pull.format_page(collections, metadata, records)


def _build_access_filter(
    collections: CollectionRegistry, collection: Collection[Any], plan: Plan
) -> ColumnElement[bool]:
    is_owned = collection.owner_column == bindparam("user_id")
    return is_owned & build_visibility_filter(collections, collection, plan)


@cache
def _build_count_query(collections: CollectionRegistry, plan: Plan) -> Select[int]:
    counts = union_all(
        *(
            select(func.count().label("record_count"))
            .select_from(collection.table)
            .where(_build_access_filter(collections, collection, plan))
            for collection in collections
        )
    ).subquery()
    return select(func.sum(counts.c.record_count).cast(Integer))


@cache
def _build_record_query(
    collections: CollectionRegistry, scope: PreviewScope, plan: Plan
) -> Select[int, str]:
    """Select (collection index, JSON) in one statement, and so in one snapshot."""
    records = union_all(
        *(
            select_record_json(
                select_record_columns(collection).where(
                    _build_access_filter(collections, collection, plan),
                    scope.conditions[collection],
                )
            ).add_columns(literal_column(str(index), Integer).label("collection_index"))
            for index, collection in enumerate(collections)
            if collection in scope.conditions
        )
    ).subquery()
    record_json, collection_index = records.c
    return select(collection_index, record_json).limit(bindparam("row_limit"))
