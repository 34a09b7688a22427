"""Handles the receipts that the app submits and the notifications that the App Store sends."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from uuid import UUID

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from warmlist.billing.models import StoreNotification
from warmlist.billing.purchases import find_owner_id, record_purchase
from warmlist.billing.verification import (
    InvalidReceiptError,
    PurchaseState,
    ReceiptVerifier,
    Store,
    StoreUnavailableError,
    VerifiedPurchase,
)
from warmlist.core.clock import get_current_time
from warmlist.core.errors import (
    AccountDeletedError,
    ConflictError,
    InvalidInputError,
    UnavailableError,
)
from warmlist.sync.writes import begin_write

logger = structlog.get_logger(__name__)

REFUSAL_CODES = {
    PurchaseState.PENDING: "purchase_pending",
    PurchaseState.EXPIRED: "purchase_expired",
    PurchaseState.REFUNDED: "purchase_refunded",
}


def get_verifier(verifiers: Mapping[Store, ReceiptVerifier], store: Store) -> ReceiptVerifier:
    if store not in verifiers:
        raise InvalidInputError(f"store {store} is not configured", code="store_not_configured")
    return verifiers[store]


def redeem_receipt(
    session: Session, verifier: ReceiptVerifier, user_id: UUID, receipt: str
) -> None:
    """Upgrade the user if `receipt` proves their active purchase, and raise otherwise.

    Commits `session`, so that a refund is kept despite the error and the acknowledgement's
    network call happens outside the user lock.
    """
    with _translate_verification_errors():
        purchase = verifier.verify_receipt(receipt, get_current_time())
    if find_owner_id(session, purchase) != user_id:
        raise ConflictError(
            "the purchase was not made for this account", code="purchase_of_other_account"
        )

    state = purchase.state
    # An expired receipt is not recorded: it would erase a grace period, which it does not state.
    if state in (PurchaseState.ACTIVE, PurchaseState.REFUNDED):
        state = record_purchase(begin_write(session, user_id), purchase)
        session.commit()
    if state != PurchaseState.ACTIVE:
        raise InvalidInputError(f"the purchase is {state}", code=REFUSAL_CODES[state])
    acknowledge_if_needed(verifier, purchase)


def acknowledge_if_needed(verifier: ReceiptVerifier, purchase: VerifiedPurchase) -> None:
    """Log a failure instead of raising: the daily recheck tries again within Play's three days."""
    if purchase.needs_acknowledgement and purchase.state == PurchaseState.ACTIVE:
        try:
            verifier.acknowledge_purchase(purchase)
        except StoreUnavailableError as error:
            logger.warning("acknowledgement_failed", user_id=purchase.user_id, reason=str(error))


def process_notification(session: Session, verifier: ReceiptVerifier, signed_payload: str) -> None:
    now = get_current_time()
    with _translate_verification_errors():
        notification = verifier.verify_notification(signed_payload, now)
    purchase = notification.purchase
    if purchase is None or purchase.user_id is None:
        return

    inserted_id = session.scalar(
        insert(StoreNotification)
        .values(id=notification.notification_id, received_at=now)
        .on_conflict_do_nothing()
        .returning(col(StoreNotification.id))
    )
    if inserted_id is not None:
        # A subscription can outlive its account, and the store would redeliver on an error.
        with suppress(AccountDeletedError):
            record_purchase(begin_write(session, purchase.user_id), purchase)


@contextmanager
def _translate_verification_errors() -> Iterator[None]:
    try:
        yield
    except InvalidReceiptError as error:
        raise InvalidInputError(str(error), code="invalid_receipt") from error
    except StoreUnavailableError as error:
        raise UnavailableError(str(error), code="store_unavailable") from error
