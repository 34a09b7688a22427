from typing import Annotated

from fastapi import APIRouter, Depends

from dev.demo.account import get_or_create_demo_user
from warmlist.accounts.schemas import SessionResponse
from warmlist.auth.sessions import issue_token
from warmlist.core.context import AppContext
from warmlist.core.dependencies import get_context
from warmlist.services import Services

router = APIRouter()


@router.post("/dev/session")
def create_demo_session(
    context: Annotated[AppContext[Services], Depends(get_context)],
) -> SessionResponse:
    """Sign in to the demo account, and to no other, without a code."""
    user = get_or_create_demo_user(context)
    with context.open_session() as session:
        return SessionResponse(token=issue_token(session, context.settings.secret_key, user.id))
