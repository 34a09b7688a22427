"""The protocol that every store's receipt verifier implements."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol
from uuid import UUID

PRO_PRODUCT_IDS = frozenset({"warmlist.pro.monthly", "warmlist.pro.yearly"})
# The App Store repeats a failed notification for 157 hours: after 1, 12, 24, 48 and 72.
APP_STORE_RENEWAL_ALLOWANCE = timedelta(days=7)


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY = "play"


class PurchaseState(StrEnum):
    ACTIVE = "active"
    PENDING = "pending"
    EXPIRED = "expired"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class VerifiedPurchase:
    """What a store states about one purchase of a Pro product in this app."""

    store: Store
    # The App Store's transactionId, or the Play purchase token.
    purchase_id: str
    product_id: str
    # The account that the app named when it started this purchase or the one that it continues.
    user_id: UUID | None
    state: PurchaseState
    expires_at: datetime
    # When the store made this statement. Statements can arrive out of order or be replayed.
    stated_at: datetime
    needs_acknowledgement: bool = False
    # The Play token that this purchase replaces or resubscribes to.
    previous_purchase_id: str | None = None
    # Whether the App Store will charge again at `expires_at`. Only its notifications state this.
    is_renewal_expected: bool | None = None


@dataclass(frozen=True)
class VerifiedNotification:
    notification_id: UUID
    # None for a notification about no Pro purchase, such as the store's test notification.
    purchase: VerifiedPurchase | None


class InvalidReceiptError(Exception):
    """The receipt is malformed, forged, or for another app, environment or product."""


class StoreUnavailableError(Exception):
    """The store gave no usable response, so the same call may succeed later."""


class ReceiptVerifier(Protocol):
    """Raises `InvalidReceiptError` or `StoreUnavailableError`, and never changes a plan."""

    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedPurchase: ...

    def verify_notification(self, signed_payload: str, now: datetime) -> VerifiedNotification: ...

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None: ...
