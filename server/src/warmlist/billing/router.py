from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.billing import receipts
from warmlist.billing.dependencies import BillingContext
from warmlist.billing.play_notifications import (
    PubSubPush,
    process_play_notification,
    require_notification_secret,
)
from warmlist.billing.schemas import (
    AppStoreNotification,
    ContactSwap,
    PlanUsage,
    ReceiptSubmission,
    SlotContact,
    SlotContactPage,
)
from warmlist.billing.usage import build_plan_usage
from warmlist.billing.verification import Store
from warmlist.contact_slots import service as contact_slots
from warmlist.core.dependencies import DatabaseSession
from warmlist.core.rate_limits import RateLimit
from warmlist.core.schemas import ShortText
from warmlist.sync.writes import begin_write

CONTACT_PAGE_SIZE = 100
MAX_CONTACT_OFFSET = 1_000_000
# Each Play receipt costs a call from the project's daily Play API quota.
RECEIPT_RATE_LIMIT = RateLimit("receipts", max_requests=60, window=timedelta(hours=1))

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/usage")
def get_plan_usage(session: DatabaseSession, user: CurrentUser) -> PlanUsage:
    """Return the plan and how much of each free allowance is used."""
    return build_plan_usage(session, user)


@router.post("/receipts", dependencies=[Depends(limit_user_requests(RECEIPT_RATE_LIMIT))])
def submit_receipt(
    body: ReceiptSubmission, context: BillingContext, session: DatabaseSession, user: CurrentUser
) -> PlanUsage:
    """Verify a store receipt and upgrade the account that made the purchase."""
    verifier = receipts.get_verifier(context.services.receipt_verifiers, body.store)
    receipts.redeem_receipt(session, verifier, user.id, body.receipt)
    return build_plan_usage(session, user)


@router.post("/app-store-notifications", status_code=HTTPStatus.NO_CONTENT)
def receive_app_store_notification(
    body: AppStoreNotification, context: BillingContext, session: DatabaseSession
) -> None:
    """Apply an App Store Server Notification V2. Its signature is its authentication."""
    verifier = receipts.get_verifier(context.services.receipt_verifiers, Store.APP_STORE)
    receipts.process_notification(session, verifier, body.signed_payload)


@router.post(
    "/play-notifications",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(require_notification_secret)],
    # Only Cloud Pub/Sub calls it, with a body that Google defines.
    include_in_schema=False,
)
def receive_play_notification(
    body: PubSubPush, context: BillingContext, session: DatabaseSession
) -> None:
    verifier = receipts.get_verifier(context.services.receipt_verifiers, Store.PLAY)
    process_play_notification(session, verifier, body)


@router.get("/contacts")
def list_slot_contacts(
    session: DatabaseSession,
    user: CurrentUser,
    is_over_plan_limit: Annotated[bool, Query(alias="isHeld")],
    query: ShortText = "",
    offset: Annotated[int, Query(ge=0, le=MAX_CONTACT_OFFSET)] = 0,
) -> SlotContactPage:
    """Search the active contacts, or those over the plan limit."""
    contacts = contact_slots.search_contacts(
        session,
        user.id,
        is_over_plan_limit=is_over_plan_limit,
        query=query,
        offset=offset,
        limit=CONTACT_PAGE_SIZE + 1,
    )
    return SlotContactPage(
        contacts=[SlotContact.model_validate(contact) for contact in contacts[:CONTACT_PAGE_SIZE]],
        next_offset=offset + CONTACT_PAGE_SIZE if len(contacts) > CONTACT_PAGE_SIZE else None,
    )


@router.post("/contact-swaps")
def swap_active_contacts(
    body: ContactSwap, session: DatabaseSession, user: CurrentUser
) -> PlanUsage:
    """Activate `activatedIds` and move `heldIds` over the plan limit, atomically."""
    write = begin_write(session, user.id)
    contact_slots.swap_active_contacts(write, body.activated_ids, body.deactivated_ids)
    return build_plan_usage(session, write.user)
