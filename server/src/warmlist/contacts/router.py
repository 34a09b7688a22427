from fastapi import APIRouter
from sqlmodel import col

from warmlist.auth.dependencies import CurrentUser
from warmlist.contacts.deletion import delete_contacts
from warmlist.contacts.models import Contact
from warmlist.contacts.schemas import DeletionRequest, DeletionResult
from warmlist.contacts.visibility import IS_OVER_PLAN_LIMIT_CLAUSE
from warmlist.core.dependencies import DatabaseSession
from warmlist.sync.bulk import is_among
from warmlist.sync.writes import begin_write

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.post("/delete-over-plan-limit")
def delete_contacts_over_plan_limit(
    body: DeletionRequest, session: DatabaseSession, user: CurrentUser
) -> DeletionResult:
    """Delete contacts that no device holds. An id of any other contact is ignored."""
    id_filters = [] if body.contact_ids is None else [is_among(col(Contact.id), body.contact_ids)]
    write = begin_write(session, user.id)
    deleted_count = delete_contacts(write, IS_OVER_PLAN_LIMIT_CLAUSE, *id_filters)
    return DeletionResult(deleted_count=deleted_count)
