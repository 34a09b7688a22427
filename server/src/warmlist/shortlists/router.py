from fastapi import APIRouter

from warmlist.auth.dependencies import CurrentUser
from warmlist.core.dependencies import DatabaseSession
from warmlist.shortlists.schemas import ShortlistResponse
from warmlist.shortlists.service import omit_archived_items, open_today, rebuild_today

router = APIRouter(tags=["shortlists"])


@router.get("/shortlists/today")
def get_today_shortlist(session: DatabaseSession, user: CurrentUser) -> ShortlistResponse:
    """Return the list that Today shows, building it if needed. It is empty during a pause."""
    return ShortlistResponse.model_validate(omit_archived_items(session, open_today(session, user)))


@router.post("/shortlists/today/rebuild")
def rebuild_today_shortlist(session: DatabaseSession, user: CurrentUser) -> ShortlistResponse:
    """Keep the items that are done, snoozed or skipped, and choose the rest again."""
    return ShortlistResponse.model_validate(
        omit_archived_items(session, rebuild_today(session, user))
    )
