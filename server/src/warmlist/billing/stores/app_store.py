"""Verifies StoreKit 2 transactions and App Store Server Notifications V2, without network calls."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from warmlist.billing.stores.signed_data import decode_signed_data
from warmlist.billing.verification import (
    APP_STORE_RENEWAL_ALLOWANCE,
    PRO_PRODUCT_IDS,
    InvalidReceiptError,
    PurchaseState,
    Store,
    VerifiedNotification,
    VerifiedPurchase,
)


class _Payload(BaseModel):
    """Dates are Unix times in milliseconds, which Pydantic recognises by their magnitude."""

    model_config = ConfigDict(alias_generator=to_camel)


class _AppPayload(_Payload):
    bundle_id: str
    environment: str


class _Transaction(_AppPayload):
    transaction_id: str
    product_id: str
    signed_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None


class _RenewalInfo(_Payload):
    auto_renew_status: int = 0
    is_in_billing_retry_period: bool = False
    expiration_intent: int | None = None
    grace_period_expires_date: AwareDatetime | None = None

    @property
    def is_renewal_expected(self) -> bool:
        """Auto-renewal stays on after a failed charge, which the other two fields report."""
        has_failed = self.is_in_billing_retry_period or self.expiration_intent is not None
        return self.auto_renew_status == 1 and not has_failed


class _NotificationData(_AppPayload):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class _Notification(_Payload):
    notification_id: Annotated[UUID, Field(alias="notificationUUID")]
    data: _NotificationData | None = None


PayloadT = TypeVar("PayloadT", bound=_Payload)


@dataclass(frozen=True)
class AppStoreVerifier:
    bundle_id: str
    root_certificate_der: bytes
    # "Production", "Sandbox" or both.
    environments: frozenset[str]

    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedPurchase:
        transaction = self._decode_payload(receipt, _Transaction)
        self._require_own_app(transaction)
        if transaction.product_id not in PRO_PRODUCT_IDS:
            raise InvalidReceiptError(f"productId {transaction.product_id!r} is not a Pro product")
        return _build_purchase(transaction, now)

    def verify_notification(self, signed_payload: str, now: datetime) -> VerifiedNotification:
        notification = self._decode_payload(signed_payload, _Notification)
        data = notification.data
        purchase = None if data is None else self._verify_notified_purchase(data, now)
        return VerifiedNotification(notification.notification_id, purchase)

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Do nothing: the app finishes an App Store transaction on the device."""

    def _verify_notified_purchase(
        self, data: _NotificationData, now: datetime
    ) -> VerifiedPurchase | None:
        self._require_own_app(data)
        if data.signed_transaction_info is None:
            return None
        transaction = self._decode_payload(data.signed_transaction_info, _Transaction)
        self._require_own_app(transaction)
        if transaction.product_id not in PRO_PRODUCT_IDS:
            return None
        if data.signed_renewal_info is None:
            return _build_purchase(transaction, now)
        renewal_info = self._decode_payload(data.signed_renewal_info, _RenewalInfo)
        return _build_purchase(transaction, now, renewal_info)

    def _decode_payload(self, signed_data: str, payload_type: type[PayloadT]) -> PayloadT:
        claims = decode_signed_data(signed_data, self.root_certificate_der)
        try:
            return payload_type.model_validate(claims)
        except ValidationError as error:
            raise InvalidReceiptError("signed data lacks a required claim") from error

    def _require_own_app(self, payload: _AppPayload) -> None:
        if payload.bundle_id != self.bundle_id:
            raise InvalidReceiptError(
                f"bundleId must be {self.bundle_id!r}, got {payload.bundle_id!r}"
            )
        if payload.environment not in self.environments:
            raise InvalidReceiptError(f"environment {payload.environment!r} is not accepted")


def _build_purchase(
    transaction: _Transaction, now: datetime, renewal_info: _RenewalInfo | None = None
) -> VerifiedPurchase:
    if transaction.expires_date is None:
        raise InvalidReceiptError("a subscription transaction must have an expiresDate")
    expires_at = transaction.expires_date
    is_renewal_expected = None
    if renewal_info is not None:
        expires_at = max(expires_at, renewal_info.grace_period_expires_date or expires_at)
        is_renewal_expected = renewal_info.is_renewal_expected
    access_ends_at = expires_at + APP_STORE_RENEWAL_ALLOWANCE if is_renewal_expected else expires_at
    if transaction.revocation_date is not None:
        state = PurchaseState.REFUNDED
    elif access_ends_at <= now:
        state = PurchaseState.EXPIRED
    else:
        state = PurchaseState.ACTIVE
    return VerifiedPurchase(
        store=Store.APP_STORE,
        purchase_id=transaction.transaction_id,
        product_id=transaction.product_id,
        user_id=transaction.app_account_token,
        state=state,
        expires_at=expires_at,
        stated_at=transaction.signed_date,
        is_renewal_expected=is_renewal_expected,
    )
