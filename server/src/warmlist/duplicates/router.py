from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.core.dependencies import DatabaseSession
from warmlist.core.rate_limits import RateLimit
from warmlist.duplicates import service
from warmlist.duplicates.scan import detect_duplicates
from warmlist.duplicates.schemas import (
    BulkMergeRequest,
    BulkMergeResult,
    DuplicateScanResult,
    MergeRequest,
)
from warmlist.sync.writes import begin_write

SCAN_RATE_LIMIT = RateLimit("duplicate scans", max_requests=60, window=timedelta(minutes=10))

router = APIRouter(tags=["duplicates"])


@router.post("/duplicates/scan", dependencies=[Depends(limit_user_requests(SCAN_RATE_LIMIT))])
def scan_duplicates(session: DatabaseSession, user: CurrentUser) -> DuplicateScanResult:
    """Look for duplicates now. Every import does this too; the pairs arrive by sync."""
    return DuplicateScanResult(new_pair_count=detect_duplicates(begin_write(session, user.id)))


@router.post("/duplicates/{pair_id}/merge", status_code=HTTPStatus.NO_CONTENT)
def merge_duplicates(
    pair_id: UUID, body: MergeRequest, session: DatabaseSession, user: CurrentUser
) -> None:
    """Merge the pair's other contact into `targetContactId`."""
    service.merge_pair(begin_write(session, user.id), pair_id, body.target_contact_id)


@router.post("/duplicates/merge")
def merge_duplicate_pairs(
    body: BulkMergeRequest, session: DatabaseSession, user: CurrentUser
) -> BulkMergeResult:
    """Merge each pair into its more valuable contact. A pair that is no longer open is skipped."""
    return service.merge_pairs(begin_write(session, user.id), body.pair_ids)


@router.post("/contacts/{contact_id}/merge", status_code=HTTPStatus.NO_CONTENT)
def merge_contact(
    contact_id: UUID, body: MergeRequest, session: DatabaseSession, user: CurrentUser
) -> None:
    """Merge any contact into `targetContactId`, whose non-empty fields win."""
    service.merge_two_contacts(begin_write(session, user.id), contact_id, body.target_contact_id)
