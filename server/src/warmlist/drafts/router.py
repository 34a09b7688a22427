from fastapi import APIRouter

from warmlist.auth.dependencies import CurrentUser
from warmlist.core.dependencies import DatabaseSession
from warmlist.drafts.dependencies import DraftContext
from warmlist.drafts.schemas import DraftCreation, DraftRecord
from warmlist.drafts.service import create_generated_draft

router = APIRouter(tags=["drafts"])


@router.post("/drafts")
def create_draft(
    creation: DraftCreation, session: DatabaseSession, user: CurrentUser, context: DraftContext
) -> DraftRecord:
    """A repeated `id` returns its draft. Regenerate with a new `id` and `parentDraftId`."""
    draft = create_generated_draft(session, context.services.draft_generator, user, creation)
    return DraftRecord.model_validate(draft)
