from typing import Annotated

from fastapi import APIRouter, Query

from warmlist.auth.dependencies import CurrentUser
from warmlist.contacts.service import MAX_CONTACTS_PER_USER
from warmlist.core.dependencies import DatabaseSession
from warmlist.core.schemas import ShortText
from warmlist.key_people.schemas import KeyPersonPage, PickRequest, PickResult, TierSuggestions
from warmlist.key_people.service import apply_picks, search_people
from warmlist.key_people.suggestions import suggest_tiers
from warmlist.sync.writes import begin_write

router = APIRouter(tags=["key people"])


@router.get("/imports/tier-suggestions")
def list_tier_suggestions(session: DatabaseSession, user: CurrentUser) -> TierSuggestions:
    """Return the unpicked contacts, also over the plan limit, that the evidence marks as close."""
    return TierSuggestions(suggestions=suggest_tiers(session, user.id))


@router.get("/key-people")
def list_key_people(
    session: DatabaseSession,
    user: CurrentUser,
    query: ShortText = "",
    offset: Annotated[int, Query(ge=0, le=MAX_CONTACTS_PER_USER)] = 0,
) -> KeyPersonPage:
    """Search all contacts, also over the plan limit, most relevant first."""
    return search_people(session, user.id, query, offset)


@router.post("/key-people")
def pick_key_people(body: PickRequest, session: DatabaseSession, user: CurrentUser) -> PickResult:
    """Set tiers, and activate picks in place of the least relevant unpicked contacts."""
    return apply_picks(begin_write(session, user.id), body.picks)
