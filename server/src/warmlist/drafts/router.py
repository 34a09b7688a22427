from fastapi import APIRouter

from warmlist.auth.dependencies import CurrentUser
from warmlist.core.dependencies import DatabaseSession
from warmlist.drafts.assistant.built_in import BuiltInDraftGenerator
from warmlist.drafts.dependencies import DraftContext
from warmlist.drafts.factory import get_third_party_host
from warmlist.drafts.schemas import AssistantResponse, DraftCreation, DraftRecord
from warmlist.drafts.service import create_generated_draft
from warmlist.drafts.template_drafts import create_template_draft

router = APIRouter(tags=["drafts"])


@router.post("/drafts")
def create_draft(
    creation: DraftCreation, session: DatabaseSession, user: CurrentUser, context: DraftContext
) -> DraftRecord:
    """A repeated `id` returns its draft. Regenerate or rewrite with a new `id` and `parentDraftId`.

    With `isRefresh`, the parent itself is returned if it is still current. With `templateId`, the
    user's template is filled instead, which uses no quota.
    """
    if creation.template_id:
        draft = create_template_draft(session, user, creation, creation.template_id)
        return DraftRecord.model_validate(draft)
    is_allowed = get_third_party_host(context.settings) in (None, user.allowed_assistant_host)
    generator = context.services.draft_generator if is_allowed else BuiltInDraftGenerator()
    return DraftRecord.model_validate(create_generated_draft(session, generator, user, creation))


@router.get("/assistant")
def get_assistant(_user: CurrentUser, context: DraftContext) -> AssistantResponse:
    """A third party's model writes only for a user whose `allowedAssistantHost` names it."""
    return AssistantResponse(third_party_host=get_third_party_host(context.settings))
