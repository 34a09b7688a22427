from collections import defaultdict
from typing import Any
from uuid import UUID

import structlog
from pydantic import ValidationError
from sqlalchemy.exc import DataError, IntegrityError

from warmlist.core.errors import ApiError, ConflictError, InvalidInputError
from warmlist.core.schemas import ErrorResponse, build_validation_error
from warmlist.sync.edit_log import load_edit_outcomes
from warmlist.sync.edits import apply_edit
from warmlist.sync.models import EditOutcome
from warmlist.sync.records import load_records
from warmlist.sync.registry import get_collections
from warmlist.sync.schemas import Edit, EditResult
from warmlist.sync.writes import WriteContext

logger = structlog.get_logger(__name__)


def push_edits(write: WriteContext, edits: list[Edit]) -> list[EditResult]:
    """Apply `edits` in order, each at most once, and return their results in the same order."""
    outcomes = load_edit_outcomes(write.session, write.user.id, [edit.edit_id for edit in edits])
    for edit in edits:
        if edit.edit_id not in outcomes:
            outcomes[edit.edit_id] = _apply_in_savepoint(write, edit)
    write.session.add_all(outcomes.values())

    records = _load_current_records(write, edits)
    return [
        EditResult.model_validate(
            {
                "edit_id": edit.edit_id,
                "status": outcomes[edit.edit_id].status,
                "error": outcomes[edit.edit_id].error,
                "record": records.get((edit.collection, _parse_record_id(edit))),
            }
        )
        for edit in edits
    ]


def _apply_in_savepoint(write: WriteContext, edit: Edit) -> EditOutcome:
    outcome = EditOutcome(
        user_id=write.user.id, edit_id=edit.edit_id, status="rejected", created_at=write.now
    )
    try:
        collection = get_collections(write.session).find_collection(edit.collection)
        if collection is None:
            raise InvalidInputError(f"collection {edit.collection!r} does not exist")
        with write.session.begin_nested():
            status = apply_edit(write, collection, edit)
    except ApiError as error:
        outcome.error = _serialize_error(error)
    except ValidationError as error:
        outcome.error = _serialize_error(build_validation_error(error.errors()))
    except (DataError, IntegrityError):
        logger.exception("edit_violates_constraint", collection=edit.collection)
        outcome.error = _serialize_error(ConflictError("record violates a database constraint"))
    else:
        outcome.status = status
    return outcome


def _serialize_error(error: ApiError) -> dict[str, Any]:
    return ErrorResponse.from_error(error).model_dump(mode="json")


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
