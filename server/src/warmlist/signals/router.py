from fastapi import APIRouter

from warmlist.auth.dependencies import CurrentUser
from warmlist.core.dependencies import DatabaseSession
from warmlist.plans.limits import require_pro_plan
from warmlist.signals.schemas import SignalList
from warmlist.signals.service import list_visible_signals

router = APIRouter(tags=["signals"])


@router.get("/signals")
def list_signals(session: DatabaseSession, user: CurrentUser) -> SignalList:
    require_pro_plan(user, "signals")
    return SignalList.model_validate({"signals": list_visible_signals(session, user.id)})
