from datetime import UTC, datetime
from uuid import UUID

import jwt
import pytest

from dev.stores.app_store_signer import AppStoreSigner, to_milliseconds
from warmlist.billing.verification import (
    InvalidReceiptError,
    PurchaseState,
    Store,
    VerifiedNotification,
    VerifiedPurchase,
)

USER_ID = UUID("7f0b6c1e-5c53-4b5e-9d57-0a8c5a1f2b3c")
NOTIFICATION_ID = UUID("002e14d5-51f5-4503-b5a8-c3a1af68eb20")
NOW = datetime(2027, 1, 10, tzinfo=UTC)
YESTERDAY = datetime(2027, 1, 9, tzinfo=UTC)
NEXT_MONTH = datetime(2027, 2, 9, tzinfo=UTC)


def test_valid_transaction_gives_active_purchase(signer):
    receipt = signer.sign_transaction(
        USER_ID, signedDate=to_milliseconds(YESTERDAY), expiresDate=to_milliseconds(NEXT_MONTH)
    )

    assert signer.build_verifier().verify_receipt(receipt, NOW) == VerifiedPurchase(
        store=Store.APP_STORE,
        purchase_id="2000000001",
        product_id="warmlist.pro.monthly",
        user_id=USER_ID,
        state=PurchaseState.ACTIVE,
        expires_at=NEXT_MONTH,
        stated_at=YESTERDAY,
    )


@pytest.mark.parametrize(
    ("claims", "expected_state"),
    [
        ({"expiresDate": to_milliseconds(NOW)}, PurchaseState.EXPIRED),
        ({"revocationDate": to_milliseconds(YESTERDAY)}, PurchaseState.REFUNDED),
    ],
)
def test_transaction_dates_determine_state(signer, claims, expected_state):
    receipt = signer.sign_transaction(USER_ID, **claims)

    assert signer.build_verifier().verify_receipt(receipt, NOW).state == expected_state


@pytest.mark.parametrize(
    ("claims", "expected_message"),
    [
        ({"bundleId": "com.example.other"}, "bundleId must be"),
        ({"environment": "Sandbox"}, "environment 'Sandbox'"),
        ({"environment": "Xcode"}, "environment 'Xcode'"),
        ({"productId": "other.product"}, "not a Pro product"),
        ({"expiresDate": None}, "must have an expiresDate"),
        ({"transactionId": None}, "lacks a required claim"),
    ],
)
def test_transaction_with_unexpected_claim_is_invalid(signer, claims, expected_message):
    receipt = signer.sign_transaction(USER_ID, **claims)

    with pytest.raises(InvalidReceiptError, match=expected_message):
        signer.build_verifier().verify_receipt(receipt, NOW)


def test_sandbox_transaction_is_valid_when_configured(signer):
    receipt = signer.sign_transaction(USER_ID, environment="Sandbox")
    verifier = signer.build_verifier(environments=["Production", "Sandbox"])

    assert verifier.verify_receipt(receipt, NOW).state == PurchaseState.ACTIVE


def test_chain_from_another_root_is_invalid(signer):
    receipt = AppStoreSigner().sign_transaction(USER_ID)

    with pytest.raises(InvalidReceiptError, match="no valid path"):
        signer.build_verifier().verify_receipt(receipt, NOW)


def test_foreign_leaf_on_trusted_intermediate_is_invalid(signer):
    untrusted_signer = AppStoreSigner()
    untrusted_signer.encoded_chain[1:] = signer.encoded_chain[1:]

    with pytest.raises(InvalidReceiptError, match="no valid path"):
        signer.build_verifier().verify_receipt(untrusted_signer.sign_transaction(USER_ID), NOW)


def test_trusted_chain_with_foreign_signature_is_invalid(signer):
    untrusted_signer = AppStoreSigner()
    untrusted_signer.encoded_chain = signer.encoded_chain

    with pytest.raises(InvalidReceiptError, match="not a valid App Store JWS"):
        signer.build_verifier().verify_receipt(untrusted_signer.sign_transaction(USER_ID), NOW)


@pytest.mark.parametrize("missing_marker", ["leaf_oid", "intermediate_oid"])
def test_chain_without_marker_extension_is_invalid(missing_marker):
    signer = AppStoreSigner(**{missing_marker: None})

    with pytest.raises(InvalidReceiptError, match="lacks the extension"):
        signer.build_verifier().verify_receipt(signer.sign_transaction(USER_ID), NOW)


def test_chain_that_expired_before_signing_is_invalid():
    signer = AppStoreSigner(expires_at=YESTERDAY)
    receipt = signer.sign_transaction(USER_ID, signedDate=to_milliseconds(NOW))

    with pytest.raises(InvalidReceiptError, match="no valid path"):
        signer.build_verifier().verify_receipt(receipt, NOW)


def test_unsigned_transaction_is_invalid(signer):
    claims = jwt.decode(signer.sign_transaction(USER_ID), options={"verify_signature": False})
    receipt = jwt.encode(claims, None, "none", {"x5c": signer.encoded_chain})

    with pytest.raises(InvalidReceiptError):
        signer.build_verifier().verify_receipt(receipt, NOW)


@pytest.mark.parametrize("encoded_chain", [[], ["AAAA"], ["!", "!", "!"], ["AAAA"] * 3, "text"])
def test_malformed_chain_is_invalid(signer, encoded_chain):
    untrusted_signer = AppStoreSigner()
    untrusted_signer.encoded_chain = encoded_chain

    with pytest.raises(InvalidReceiptError):
        signer.build_verifier().verify_receipt(untrusted_signer.sign_transaction(USER_ID), NOW)


@pytest.mark.parametrize("receipt", ["", "receipt", "a.b.c", "é.é.é"])
def test_text_that_is_no_jws_is_invalid(signer, receipt):
    with pytest.raises(InvalidReceiptError):
        signer.build_verifier().verify_receipt(receipt, NOW)


def test_notification_without_transaction_has_no_purchase(signer):
    payload = signer.sign_notification("TEST", NOTIFICATION_ID)

    notification = signer.build_verifier().verify_notification(payload, NOW)

    assert notification == VerifiedNotification(NOTIFICATION_ID, purchase=None)


def test_grace_period_extends_notified_purchase(signer):
    payload = signer.sign_notification(
        "DID_FAIL_TO_RENEW",
        signedTransactionInfo=signer.sign_transaction(
            USER_ID, expiresDate=to_milliseconds(YESTERDAY)
        ),
        signedRenewalInfo=signer.sign_claims(
            {"gracePeriodExpiresDate": to_milliseconds(NEXT_MONTH)}
        ),
    )

    purchase = signer.build_verifier().verify_notification(payload, NOW).purchase

    assert (purchase.state, purchase.expires_at) == (PurchaseState.ACTIVE, NEXT_MONTH)


def test_notification_for_another_app_is_invalid(signer):
    payload = signer.sign_notification("TEST", bundleId="com.example.other")

    with pytest.raises(InvalidReceiptError, match="bundleId must be"):
        signer.build_verifier().verify_notification(payload, NOW)


def test_notification_with_forged_transaction_is_invalid(signer):
    payload = signer.sign_notification(
        "DID_RENEW", signedTransactionInfo=AppStoreSigner().sign_transaction(USER_ID)
    )

    with pytest.raises(InvalidReceiptError, match="no valid path"):
        signer.build_verifier().verify_notification(payload, NOW)
