"""Handles Play's real-time developer notifications, which Cloud Pub/Sub pushes.

A notification is unsigned, so only its purchase token is read, and Play is asked for the state.
"""

import secrets
from contextlib import suppress

from pydantic import Base64Bytes, ValidationError
from sqlmodel import Session

from warmlist.billing.purchases import find_owner_id, record_purchase
from warmlist.billing.verification import (
    InvalidReceiptError,
    PurchaseState,
    ReceiptVerifier,
    StoreUnavailableError,
)
from warmlist.core.clock import get_current_time
from warmlist.core.dependencies import Context
from warmlist.core.errors import (
    AccountDeletedError,
    InvalidInputError,
    UnauthorizedError,
    UnavailableError,
)
from warmlist.core.schemas import ApiSchema
from warmlist.sync.writes import begin_write


class _PubSubMessage(ApiSchema):
    data: Base64Bytes


class PubSubPush(ApiSchema):
    message: _PubSubMessage


class _SubscriptionNotification(ApiSchema):
    purchase_token: str


class _DeveloperNotification(ApiSchema):
    # None for the other kinds, such as the Play Console's test notification.
    subscription_notification: _SubscriptionNotification | None = None


async def require_notification_secret(context: Context, secret: str = "") -> None:
    """Keep strangers from using up the daily Play API quota. The query is not logged."""
    expected_secret = context.settings.play_notification_secret
    if expected_secret is None or not secrets.compare_digest(
        secret.encode(), expected_secret.get_secret_value().encode()
    ):
        raise UnauthorizedError("secret must equal PLAY_NOTIFICATION_SECRET")


def process_play_notification(
    session: Session, verifier: ReceiptVerifier, push: PubSubPush
) -> None:
    """Raise only if a redelivery can succeed, because Pub/Sub repeats every failed push."""
    purchase_token = _parse_purchase_token(push)
    if purchase_token is None:
        return
    try:
        with suppress(InvalidReceiptError, AccountDeletedError):
            _apply_purchase(session, verifier, purchase_token)
    except StoreUnavailableError as error:
        raise UnavailableError(str(error), code="store_unavailable") from error


def _parse_purchase_token(push: PubSubPush) -> str | None:
    try:
        notification = _DeveloperNotification.model_validate_json(push.message.data)
    except ValidationError:
        raise InvalidInputError("message.data must be a DeveloperNotification") from None
    subscription = notification.subscription_notification
    return subscription.purchase_token if subscription else None


def _apply_purchase(session: Session, verifier: ReceiptVerifier, purchase_token: str) -> None:
    """Leave a purchase without an account unacknowledged, so that Play refunds it."""
    purchase = verifier.verify_receipt(purchase_token, get_current_time())
    user_id = find_owner_id(session, purchase)
    if user_id is None:
        return
    record_purchase(begin_write(session, user_id), purchase)
    # The acknowledgement's network call must not hold the user lock.
    session.commit()
    if purchase.needs_acknowledgement and purchase.state == PurchaseState.ACTIVE:
        verifier.acknowledge_purchase(purchase)
