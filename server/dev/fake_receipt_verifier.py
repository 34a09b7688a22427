"""Accepts the receipts of the app's dev/fakeBilling.ts, which no release verifier does."""

import re
from datetime import datetime, timedelta
from uuid import UUID

from warmlist.billing.verification import (
    PRO_PRODUCT_IDS,
    InvalidReceiptError,
    PurchaseState,
    Store,
    VerifiedNotification,
    VerifiedPurchase,
)

RECEIPT_PATTERN = re.compile(
    r"fake:(?P<user_id>[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}):(?P<product_id>[a-z.]+)"
)


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedPurchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None or match["product_id"] not in PRO_PRODUCT_IDS:
            raise InvalidReceiptError("receipt must be fake:<user id>:<pro product id>")
        duration = timedelta(days=365 if match["product_id"].endswith(".yearly") else 30)
        return VerifiedPurchase(
            store=Store.APP_STORE,
            purchase_id=receipt,
            product_id=match["product_id"],
            user_id=UUID(match["user_id"]),
            state=PurchaseState.ACTIVE,
            expires_at=now + duration,
            stated_at=now,
        )

    def verify_notification(self, signed_payload: str, now: datetime) -> VerifiedNotification:
        raise InvalidReceiptError("the fake store sends no notifications")

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Do nothing: a fake purchase needs no acknowledgement."""
