"""Applies a push in batches, with the same effect as applying its edits one at a time."""

import math
from collections import defaultdict
from collections.abc import Iterator
from itertools import groupby
from typing import Any
from uuid import UUID

import structlog
from pydantic import ValidationError
from sqlalchemy.exc import DataError, IntegrityError

from warmlist.core.errors import ApiError, ConflictError, InvalidInputError, UnavailableError
from warmlist.core.schemas import ErrorResponse, build_validation_error
from warmlist.sync.collection import DependentEditsError
from warmlist.sync.edit_log import Outcome, load_edit_outcomes, save_edit_outcomes
from warmlist.sync.edits import apply_edits
from warmlist.sync.records import load_records
from warmlist.sync.registry import get_collections
from warmlist.sync.schemas import Edit, EditResult
from warmlist.sync.writes import WriteContext

# A failed batch is split into this many. An edit of a full push is then tried at most four times.
SPLIT_COUNT = 10
REJECTIONS = (ApiError, ValidationError, DataError, IntegrityError)

logger = structlog.get_logger(__name__)


def push_edits(write: WriteContext, edits: list[Edit]) -> list[EditResult]:
    """Apply `edits` in order, each at most once, and return their results in the same order."""
    outcomes = load_edit_outcomes(write, [edit.edit_id for edit in edits])
    new_edits: dict[UUID, Edit] = {}
    for edit in edits:
        if edit.edit_id not in outcomes:
            new_edits.setdefault(edit.edit_id, edit)
    new_outcomes: dict[UUID, Outcome] = {}
    for batch in _group_batches(write, list(new_edits.values())):
        new_outcomes |= _apply_batch(write, batch)
    save_edit_outcomes(write, new_outcomes)
    outcomes |= new_outcomes

    records = _load_current_records(write, edits)
    return [
        EditResult.model_validate(
            {
                "edit_id": edit.edit_id,
                "record": records.get((edit.collection, _parse_record_id(edit))),
                **outcomes[edit.edit_id]._asdict(),
            }
        )
        for edit in edits
    ]


def _group_batches(write: WriteContext, edits: list[Edit]) -> Iterator[list[Edit]]:
    runs = groupby(edits, lambda edit: (edit.collection, edit.record.get("deletedAt") is None))
    for (name, _), run in runs:
        collection = get_collections(write.session).find_collection(name)
        if collection and collection.can_batch:
            yield list(run)
        else:
            yield from ([edit] for edit in run)


def _apply_batch(write: WriteContext, edits: list[Edit]) -> dict[UUID, Outcome]:
    """An edit is rejected only on its own: a larger batch that fails is retried in parts."""
    try:
        return _apply_in_savepoint(write, edits)
    except UnavailableError:
        # The edit is not at fault, so the device must keep it and send it again.
        raise
    except (*REJECTIONS, DependentEditsError) as error:
        if len(edits) == 1:
            return {edits[0].edit_id: _build_rejection(edits[0], error)}
    outcomes: dict[UUID, Outcome] = {}
    part_size = math.ceil(len(edits) / SPLIT_COUNT)
    for start in range(0, len(edits), part_size):
        outcomes |= _apply_batch(write, edits[start : start + part_size])
    return outcomes


def _apply_in_savepoint(write: WriteContext, edits: list[Edit]) -> dict[UUID, Outcome]:
    collection = get_collections(write.session).find_collection(edits[0].collection)
    if collection is None:
        raise InvalidInputError(f"collection {edits[0].collection!r} does not exist")
    with write.session.begin_nested():
        statuses = apply_edits(write, collection, edits)
    return {edit.edit_id: Outcome(status) for edit, status in zip(edits, statuses, strict=True)}


def _build_rejection(edit: Edit, error: Exception) -> Outcome:
    if isinstance(error, ApiError):
        api_error = error
    elif isinstance(error, ValidationError):
        api_error = build_validation_error(error.errors())
    else:
        logger.exception("edit_violates_constraint", collection=edit.collection)
        api_error = ConflictError("record violates a database constraint")
    return Outcome("rejected", ErrorResponse.from_error(api_error).model_dump(mode="json"))


def _load_current_records(
    write: WriteContext, edits: list[Edit]
) -> dict[tuple[str, UUID | None], dict[str, Any]]:
    ids_by_collection = defaultdict(set)
    for edit in edits:
        collection = get_collections(write.session).find_collection(edit.collection)
        if collection and (record_id := _parse_record_id(edit)):
            ids_by_collection[collection].add(record_id)
    return {
        (collection.name, record_id): record
        for collection, record_ids in ids_by_collection.items()
        for record_id, record in load_records(
            write.session, write.user, collection, record_ids
        ).items()
    }


def _parse_record_id(edit: Edit) -> UUID | None:
    try:
        return UUID(str(edit.record.get("id")))
    except ValueError:
        return None
