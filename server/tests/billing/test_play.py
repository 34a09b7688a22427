import pickle
from datetime import UTC, datetime
from uuid import UUID

import pytest

from dev.stores.play_api_mock import generate_service_account_key
from warmlist.billing.verification import (
    InvalidReceiptError,
    PurchaseState,
    Store,
    StoreUnavailableError,
    VerifiedPurchase,
)

USER_ID = UUID("7f0b6c1e-5c53-4b5e-9d57-0a8c5a1f2b3c")
TOKEN = "abcdefgh.AO-J1Oz_token"
NOW = datetime(2027, 1, 10, tzinfo=UTC)
YESTERDAY = datetime(2027, 1, 9, tzinfo=UTC)
NEXT_MONTH = datetime(2027, 2, 9, tzinfo=UTC)


def test_active_subscription_gives_active_purchase(play_api):
    play_api.set_subscription(TOKEN, USER_ID, expires_at=NEXT_MONTH)

    assert play_api.build_verifier().verify_receipt(TOKEN, NOW) == VerifiedPurchase(
        store=Store.PLAY,
        purchase_id=TOKEN,
        product_id="warmlist.pro.monthly",
        user_id=USER_ID,
        state=PurchaseState.ACTIVE,
        expires_at=NEXT_MONTH,
        stated_at=NOW,
        needs_acknowledgement=True,
    )


@pytest.mark.parametrize(
    ("subscription_state", "expires_at", "expected_state"),
    [
        ("IN_GRACE_PERIOD", NEXT_MONTH, PurchaseState.ACTIVE),
        ("CANCELED", NEXT_MONTH, PurchaseState.ACTIVE),
        ("CANCELED", YESTERDAY, PurchaseState.EXPIRED),
        ("ON_HOLD", NEXT_MONTH, PurchaseState.EXPIRED),
        ("PAUSED", NEXT_MONTH, PurchaseState.EXPIRED),
        ("EXPIRED", NEXT_MONTH, PurchaseState.EXPIRED),
        ("PENDING", None, PurchaseState.PENDING),
    ],
)
def test_subscription_state_determines_purchase_state(
    play_api, subscription_state, expires_at, expected_state
):
    play_api.set_subscription(TOKEN, USER_ID, state=subscription_state, expires_at=expires_at)

    assert play_api.build_verifier().verify_receipt(TOKEN, NOW).state == expected_state


def test_subscription_without_account_id_has_no_user(play_api):
    play_api.set_subscription(TOKEN, USER_ID, externalAccountIdentifiers={})

    assert play_api.build_verifier().verify_receipt(TOKEN, NOW).user_id is None


def test_unknown_token_is_invalid(play_api):
    with pytest.raises(InvalidReceiptError, match="status 400"):
        play_api.build_verifier().verify_receipt(TOKEN, NOW)


def test_token_of_another_app_is_invalid(play_api):
    play_api.set_subscription(TOKEN, USER_ID)

    with pytest.raises(InvalidReceiptError, match="status 400"):
        play_api.build_verifier(package_name="com.example.other").verify_receipt(TOKEN, NOW)


def test_subscription_to_another_product_is_invalid(play_api):
    play_api.set_subscription(TOKEN, USER_ID, product_id="other.product")

    with pytest.raises(InvalidReceiptError, match="no Pro product"):
        play_api.build_verifier().verify_receipt(TOKEN, NOW)


def test_test_purchase_is_invalid_by_default(play_api):
    play_api.set_subscription(TOKEN, USER_ID, testPurchase={})

    with pytest.raises(InvalidReceiptError, match="test purchases"):
        play_api.build_verifier().verify_receipt(TOKEN, NOW)


def test_test_purchase_is_valid_when_configured(play_api):
    play_api.set_subscription(TOKEN, USER_ID, testPurchase={})
    verifier = play_api.build_verifier(accepts_test_purchases=True)

    assert verifier.verify_receipt(TOKEN, NOW).state == PurchaseState.ACTIVE


@pytest.mark.parametrize("receipt", ["", "..", "a/b", "a?b", "a" * 2001])
def test_malformed_token_is_invalid(play_api, receipt):
    with pytest.raises(InvalidReceiptError, match="not a Play purchase token"):
        play_api.build_verifier().verify_receipt(receipt, NOW)


@pytest.mark.parametrize("status", [401, 403, 429, 503])
def test_api_failure_makes_store_unavailable(play_api, status):
    play_api.set_subscription(TOKEN, USER_ID)
    play_api.get_error_status = status

    with pytest.raises(StoreUnavailableError, match=f"status {status}"):
        play_api.build_verifier().verify_receipt(TOKEN, NOW)


def test_malformed_response_makes_store_unavailable(play_api):
    play_api.subscriptions[TOKEN] = {"kind": "unexpected"}

    with pytest.raises(StoreUnavailableError, match="malformed"):
        play_api.build_verifier().verify_receipt(TOKEN, NOW)


def test_refused_service_account_makes_store_unavailable(play_api):
    other_key = generate_service_account_key()

    with pytest.raises(StoreUnavailableError, match="OAuth token request returned status 400"):
        play_api.build_verifier(key=other_key).verify_receipt(TOKEN, NOW)


def test_acknowledgement_reaches_the_store(play_api):
    play_api.set_subscription(TOKEN, USER_ID)
    verifier = play_api.build_verifier()

    verifier.acknowledge_purchase(verifier.verify_receipt(TOKEN, NOW))

    assert verifier.verify_receipt(TOKEN, NOW).needs_acknowledgement is False


def test_access_token_is_reused(play_api):
    play_api.set_subscription(TOKEN, USER_ID)
    verifier = play_api.build_verifier()

    verifier.verify_receipt(TOKEN, NOW)
    verifier.verify_receipt(TOKEN, NOW)

    assert play_api.issued_token_count == 1


def test_verifier_works_after_pickling_for_a_worker_process(play_api):
    play_api.set_subscription(TOKEN, USER_ID)

    verifier = pickle.loads(pickle.dumps(play_api.build_verifier()))

    assert verifier.verify_receipt(TOKEN, NOW).user_id == USER_ID
