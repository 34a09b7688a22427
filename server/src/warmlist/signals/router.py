from fastapi import APIRouter

from warmlist.accounts.dependencies import CurrentUser
from warmlist.billing.quotas import require_pro_plan
from warmlist.dependencies import DatabaseSession
from warmlist.signals.schemas import SignalList
from warmlist.signals.service import list_visible_signals

router = APIRouter(tags=["signals"])


@router.get("/signals")
def list_signals(session: DatabaseSession, user: CurrentUser) -> SignalList:
    require_pro_plan(user, "signals")
    return SignalList.model_validate({"signals": list_visible_signals(session, user.id)})
