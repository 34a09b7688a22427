"""Limits on the records and the text that devices add to an account.

Measuring reads all of an account's rows, so it happens once per `MEASUREMENT_INTERVAL` of pushed
text, and on every write while a limit is near. Only growth is refused.
"""

from collections import Counter
from collections.abc import Sequence
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, func, literal, select, union_all

from warmlist.core.errors import ConflictError
from warmlist.core.users import Plan
from warmlist.sync.collection import Change, Collection
from warmlist.sync.registry import get_collections
from warmlist.sync.writes import WriteContext

MAX_TEXT_BYTES: dict[Plan, int] = {"free": 10_000_000, "pro": 200_000_000}
MEASUREMENT_INTERVAL = 1_000_000
# A collection with a limit up to this one is counted by each write that adds to it.
MAX_EXACT_COUNT = 20_000
# An undeletion or an edit of existing text may take an account this far past a limit.
EXISTING_RECORD_FACTOR = 2
# An edit's `id` and `updatedAt` alone are longer.
MIN_EDIT_LENGTH = 50

# The key in `WriteContext.usage`, beside the collection names.
TEXT_KEY = "text"


def enforce_storage_limits(
    write: WriteContext, collection: Collection[Any], changes: Sequence[Change[Any]]
) -> Counter[str]:
    """Raise `ConflictError` if `changes`, which are not flushed yet, would pass a limit.

    Return their growth, for `add_usage` once they can no longer be rolled back.
    """
    growth: Counter[str] = Counter()
    for change in changes:
        _admit_change(write, collection, change, growth)
    return growth


def add_usage(write: WriteContext, growth: Counter[str]) -> None:
    for key in growth.keys() & write.usage.keys():
        write.usage[key] += growth[key]


def _admit_change(
    write: WriteContext, collection: Collection[Any], change: Change[Any], growth: Counter[str]
) -> None:
    row, previous_values = change.row, change.previous_values
    was_live = not change.is_new and previous_values.get("deleted_at", row.deleted_at) is None
    is_live = row.deleted_at is None
    previous_size = size = 0
    if name := collection.text_field:
        previous_size = was_live * _count_bytes(previous_values.get(name, getattr(row, name)))
        size = is_live * _count_bytes(getattr(row, name))
    added_count, added_size = is_live - was_live, size - previous_size
    growth[collection.name] += added_count
    growth[TEXT_KEY] += added_size

    if added_count > 0 or added_size > 0:
        _measure_account_if_due(write)
    if added_count > 0:
        factor = 1 if change.is_new else EXISTING_RECORD_FACTOR
        _require_record_capacity(write, collection, growth[collection.name], factor)
    if added_size > 0:
        is_new_text = change.is_new or (was_live and previous_size == 0)
        _require_text_capacity(
            write, growth[TEXT_KEY], 1 if is_new_text else EXISTING_RECORD_FACTOR
        )


def require_text_capacity(write: WriteContext, text: str) -> None:
    """Apply the text limit to a route that stores `text` outside a push."""
    write.user.unmeasured_length += len(text)
    _measure_account_if_due(write)
    _require_text_capacity(write, _count_bytes(text), 1)


def _require_record_capacity(
    write: WriteContext, collection: Collection[Any], added_count: int, factor: int
) -> None:
    if collection.max_count is None:
        return
    if collection.name not in write.usage and collection.max_count <= MAX_EXACT_COUNT:
        statement = select(func.count()).where(_is_live_row(write, collection))
        write.usage[collection.name] = write.session.scalars(statement).one()
    if write.usage.get(collection.name, 0) + added_count > collection.max_count * factor:
        raise ConflictError(
            f"an account holds at most {collection.max_count} records of {collection.name}",
            code=f"too_many_{to_snake(collection.name)}",
            details={"limit": collection.max_count},
        )


def _require_text_capacity(write: WriteContext, added_size: int, factor: int) -> None:
    max_bytes = MAX_TEXT_BYTES[write.user.plan]
    if write.usage.get(TEXT_KEY, 0) + added_size > max_bytes * factor:
        raise ConflictError(
            f"an account on the {write.user.plan} plan holds at most {max_bytes} bytes of text",
            code="text_limit_reached",
            details={"maxBytes": max_bytes},
        )


def _measure_account_if_due(write: WriteContext) -> None:
    if write.user.unmeasured_length < MEASUREMENT_INTERVAL or TEXT_KEY in write.usage:
        return
    max_counts = {item: item.max_count for item in get_collections(write.session) if item.max_count}
    queries = (
        select(literal(item.name), func.count(), _sum_text_bytes(item)).where(
            _is_live_row(write, item)
        )
        for item in max_counts
    )
    rows = write.session.connection().execute(union_all(*queries)).all()
    write.usage.update({name: count for name, count, _ in rows})
    write.usage[TEXT_KEY] = sum(size for _, _, size in rows)

    margin = MEASUREMENT_INTERVAL + write.pushed_length
    has_text_room = write.usage[TEXT_KEY] + margin <= MAX_TEXT_BYTES[write.user.plan]
    has_record_room = all(
        write.usage[item.name] + margin // MIN_EDIT_LENGTH <= max_count
        for item, max_count in max_counts.items()
        if max_count > MAX_EXACT_COUNT
    )
    if has_text_room and has_record_room:
        write.user.unmeasured_length = 0


def _sum_text_bytes(collection: Collection[Any]) -> ColumnElement[int]:
    if collection.text_field is None:
        return literal(0)
    total = func.sum(func.octet_length(collection.table.c[collection.text_field]))
    if collection.is_text_copied is not None:
        return func.coalesce(total.filter(~collection.is_text_copied), 0)
    return func.coalesce(total, 0)


def _is_live_row(write: WriteContext, collection: Collection[Any]) -> ColumnElement[bool]:
    return (collection.owner_column == write.user.id) & collection.table.c.deleted_at.is_(None)


def _count_bytes(text: str | None) -> int:
    return len(text.encode(errors="replace")) if text else 0
