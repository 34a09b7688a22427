"""Records the stores' statements about purchases, and derives the plan from them."""

from uuid import UUID

from sqlmodel import Session, col, select, update

from warmlist.billing.models import Purchase
from warmlist.billing.plan_changes import change_plan
from warmlist.billing.verification import PurchaseState, VerifiedPurchase
from warmlist.sync.writes import WriteContext


def find_active_purchase(session: Session, user_id: UUID) -> Purchase | None:
    """Return the user's active purchase that expires last."""
    return session.exec(
        select(Purchase)
        .where(Purchase.user_id == user_id, Purchase.state == PurchaseState.ACTIVE)
        .order_by(col(Purchase.expires_at).desc())
        .limit(1)
    ).first()


def find_owner_id(session: Session, verified: VerifiedPurchase) -> UUID | None:
    """Return the account that the store names, or else the one recorded for the subscription.

    Play names a resubscription's account only until the purchase is acknowledged.
    """
    if verified.user_id is not None:
        return verified.user_id
    for purchase_id in filter(None, (verified.purchase_id, verified.previous_purchase_id)):
        known = session.get(Purchase, (verified.store, purchase_id))
        if known is not None:
            return known.user_id
    return None


def record_purchase(write: WriteContext, verified: VerifiedPurchase) -> PurchaseState:
    """Store `verified` unless a later statement is known, and return the purchase's state.

    The order matters after a refund: the receipt from before it still has a valid signature.
    """
    key = (verified.store, verified.purchase_id)
    known = write.session.get(Purchase, key, populate_existing=True)
    was_active = known is not None and known.state == PurchaseState.ACTIVE
    if known is None or known.stated_at <= verified.stated_at:
        purchase = Purchase.model_validate(verified, update={"user_id": write.user.id})
        if known is not None and verified.is_renewal_expected is None:
            purchase.is_renewal_expected = known.is_renewal_expected
        known = write.session.merge(purchase)

    if known.state == PurchaseState.ACTIVE:
        change_plan(write, "pro")
    elif was_active:
        _downgrade_without_active_purchase(write)
    return PurchaseState(known.state)


def expire_purchase(write: WriteContext, purchase: Purchase) -> None:
    """End an active `purchase`, unless a store has restated it since it was read."""
    changed_count = write.session.exec(
        update(Purchase)
        .where(
            col(Purchase.store) == purchase.store,
            col(Purchase.purchase_id) == purchase.purchase_id,
            col(Purchase.state) == PurchaseState.ACTIVE,
            col(Purchase.stated_at) == purchase.stated_at,
        )
        .values(state=PurchaseState.EXPIRED)
    ).rowcount
    if changed_count > 0:
        _downgrade_without_active_purchase(write)


def _downgrade_without_active_purchase(write: WriteContext) -> None:
    """Called only when a purchase ends, so a plan that the operator set is otherwise kept."""
    if find_active_purchase(write.session, write.user.id) is None:
        change_plan(write, "free")
