"""Rows as the JSON records that devices store. PostgreSQL does the serialization."""

import json
from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    Column,
    ColumnElement,
    Numeric,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    exists,
    false,
    func,
    literal_column,
    select,
    true,
)
from sqlmodel import Session, UTCDateTime

from warmlist.core.users import Plan, User
from warmlist.sync.collection import Collection
from warmlist.sync.registry import CollectionRegistry, get_collections

INSTANT_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)


def select_record_columns(collection: Collection[Any]) -> Select[*tuple[Any, ...]]:
    columns = [collection.table.columns[name] for name in collection.record_schema.model_fields]
    return select(*(_format_column(column).label(to_camel(column.name)) for column in columns))


def select_record_json(record_columns: Select[*tuple[Any, ...]]) -> Select[str]:
    return select(cast(func.row_to_json(record_columns.subquery().table_valued()), Text))


def build_visibility_filter(
    collections: CollectionRegistry, collection: Collection[Any], plan: Plan
) -> ColumnElement[bool]:
    """Return the condition for rows that may reach the devices of a user on `plan`."""
    if plan == "pro":
        return true()
    if collection.is_hidden_on_free_plan:
        return false()
    if collection.hidden_on_free_plan_if is not None:
        return ~collection.hidden_on_free_plan_if
    has_hidden_parent = (
        exists().where(parent.table.c.id == collection.table.c[name], parent.hidden_on_free_plan_if)
        for name, parent in collections.get_parents(collection).items()
        if parent.hidden_on_free_plan_if is not None
    )
    return and_(true(), *(~condition for condition in has_hidden_parent))


def load_records(
    session: Session, user: User, collection: Collection[Any], record_ids: Iterable[UUID]
) -> dict[UUID, dict[str, Any]]:
    """Return those of `record_ids` that `user` owns and may see, as JSON records by id."""
    statement = _build_record_query(get_collections(session), collection, user.plan)
    parameters = {"record_ids": list(record_ids), "user_id": user.id}
    records = map(json.loads, session.scalars(statement, parameters))
    return {UUID(record["id"]): record for record in records}


@cache
def _build_record_query(
    collections: CollectionRegistry, collection: Collection[Any], plan: Plan
) -> Select[str]:
    return select_record_json(
        select_record_columns(collection).where(
            collection.table.c.id == any_(bindparam("record_ids", type_=ARRAY(Uuid))),
            collection.owner_column == bindparam("user_id"),
            build_visibility_filter(collections, collection, plan),
        )
    )


def _format_column(column: Column[Any]) -> ColumnElement[Any]:
    """Give instants a fixed width, so that devices can sort them as text. Decimals are text."""
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    return func.to_char(column, INSTANT_FORMAT) if isinstance(column.type, UTCDateTime) else column
