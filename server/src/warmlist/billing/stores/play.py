"""Verifies a Play purchase token by asking Google for the subscription's current state."""

import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from warmlist.billing.stores.play_api import PlayApiClient
from warmlist.billing.verification import (
    PRO_PRODUCT_IDS,
    InvalidReceiptError,
    PurchaseState,
    Store,
    StoreUnavailableError,
    VerifiedNotification,
    VerifiedPurchase,
)

PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]{0,1999}")
MAX_LINKED_PURCHASE_COUNT = 3
# A cancelled subscription has only stopped renewing. On hold, paused and expired give no access.
STATES_WITH_ACCESS = frozenset(
    {
        "SUBSCRIPTION_STATE_ACTIVE",
        "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
        "SUBSCRIPTION_STATE_CANCELED",
    }
)


class _Resource(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class _LineItem(_Resource):
    product_id: str
    expiry_time: AwareDatetime | None = None


class _AccountIdentifiers(_Resource):
    obfuscated_external_account_id: str = ""


class _OutOfAppPurchaseContext(_Resource):
    """Describes the expired subscription that the user bought again in the Play Store."""

    expired_external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    expired_purchase_token: str | None = None


class _Subscription(_Resource):
    subscription_state: str
    line_items: list[_LineItem]
    acknowledgement_state: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    out_of_app_purchase_context: _OutOfAppPurchaseContext = _OutOfAppPurchaseContext()
    # The subscription that this one replaced before it expired, as in a change of plan.
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None


@dataclass(frozen=True)
class PlayVerifier:
    api: PlayApiClient
    accepts_test_purchases: bool

    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedPurchase:
        subscription = self._fetch_subscription(receipt)
        if subscription.test_purchase is not None and not self.accepts_test_purchases:
            raise InvalidReceiptError("test purchases are not accepted")
        line_item = _find_pro_line_item(subscription)
        expires_at = line_item.expiry_time or now
        return VerifiedPurchase(
            store=Store.PLAY,
            purchase_id=receipt,
            product_id=line_item.product_id,
            user_id=self._find_user_id(subscription),
            state=_compute_state(subscription.subscription_state, expires_at, now),
            expires_at=expires_at,
            stated_at=now,
            needs_acknowledgement=(
                subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
            ),
            previous_purchase_id=(
                subscription.linked_purchase_token
                or subscription.out_of_app_purchase_context.expired_purchase_token
            ),
        )

    def verify_notification(self, signed_payload: str, now: datetime) -> VerifiedNotification:
        raise InvalidReceiptError("Play does not sign notifications; call verify_receipt")

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        self.api.acknowledge_subscription(purchase.product_id, purchase.purchase_id)

    def _find_user_id(self, subscription: _Subscription) -> UUID | None:
        """Follow `linkedPurchaseToken` until a subscription names an account."""
        for _ in range(MAX_LINKED_PURCHASE_COUNT):
            if _parse_user_id(subscription) or subscription.linked_purchase_token is None:
                break
            try:
                subscription = self._fetch_subscription(subscription.linked_purchase_token)
            except InvalidReceiptError:
                # Play no longer answers for a token that expired more than 60 days ago.
                break
        return _parse_user_id(subscription)

    def _fetch_subscription(self, purchase_token: str) -> _Subscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("receipt is not a Play purchase token")
        try:
            return _Subscription.model_validate_json(self.api.fetch_subscription(purchase_token))
        except ValidationError:
            # The cause would put the response body, which may hold a token, in the log.
            raise StoreUnavailableError("the subscriptionsv2.get response is malformed") from None


def _find_pro_line_item(subscription: _Subscription) -> _LineItem:
    for line_item in subscription.line_items:
        if line_item.product_id in PRO_PRODUCT_IDS:
            return line_item
    raise InvalidReceiptError("lineItems contains no Pro product")


def _parse_user_id(subscription: _Subscription) -> UUID | None:
    identifiers = subscription.external_account_identifiers
    expired = subscription.out_of_app_purchase_context.expired_external_account_identifiers
    try:
        return UUID(
            identifiers.obfuscated_external_account_id or expired.obfuscated_external_account_id
        )
    except ValueError:
        return None


def _compute_state(subscription_state: str, expires_at: datetime, now: datetime) -> PurchaseState:
    """Play reports a refund that revokes access as an expiry, so no state is REFUNDED."""
    if subscription_state == "SUBSCRIPTION_STATE_PENDING":
        return PurchaseState.PENDING
    if subscription_state in STATES_WITH_ACCESS and expires_at > now:
        return PurchaseState.ACTIVE
    return PurchaseState.EXPIRED
