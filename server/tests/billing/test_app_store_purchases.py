from dataclasses import replace
from datetime import datetime
from uuid import uuid4

import pytest

from dev.stores.app_store_signer import AppStoreSigner, to_milliseconds
from tests.billing.support import get_plan, set_plan
from tests.support.jobs import run_job
from warmlist.billing.verification import Store

pytestmark = pytest.mark.usefixtures("set_time")


def parse_milliseconds(instant):
    return to_milliseconds(datetime.fromisoformat(instant))


YESTERDAY = parse_milliseconds("2027-01-11T09:00Z")
EXPIRY = parse_milliseconds("2027-02-11T09:00Z")


@pytest.fixture
def services(services, signer):
    return replace(services, receipt_verifiers={Store.APP_STORE: signer.build_verifier()})


def submit_receipt(account, receipt, store="app_store"):
    return account.client.post("/billing/receipts", json={"store": store, "receipt": receipt})


@pytest.fixture
def notify(client, signer):
    def send_notification(notification_type, transaction, **data):
        payload = signer.sign_notification(
            notification_type, signedTransactionInfo=transaction, **data
        )
        return client.post("/billing/app-store-notifications", json={"signedPayload": payload})

    return send_notification


@pytest.fixture
def subscriber(free_account, signer):
    """An account whose purchase expires on 2027-02-11 at 09:00 UTC."""
    assert submit_receipt(free_account, signer.sign_transaction(free_account.id)).status_code == 200
    return free_account


@pytest.fixture
def notify_renewal_info(subscriber, signer, notify):
    def send_notification(notification_type, **renewal_info):
        transaction = signer.sign_transaction(subscriber.id, expiresDate=EXPIRY)
        notify(notification_type, transaction, signedRenewalInfo=signer.sign_claims(renewal_info))

    return send_notification


def test_valid_receipt_upgrades_the_account(free_account, signer):
    usage = submit_receipt(free_account, signer.sign_transaction(free_account.id)).json()

    assert usage["plan"] == "pro"
    assert usage["subscription"] == {
        "store": "app_store",
        "productId": "warmlist.pro.monthly",
        "expiresAt": "2027-02-11T09:00:00.000Z",
    }


def test_repeated_receipt_succeeds(subscriber, signer):
    assert submit_receipt(subscriber, signer.sign_transaction(subscriber.id)).status_code == 200


@pytest.mark.parametrize(
    ("claims", "expected_code"),
    [
        ({"expiresDate": YESTERDAY}, "purchase_expired"),
        ({"revocationDate": YESTERDAY}, "purchase_refunded"),
        ({"bundleId": "com.example.other"}, "invalid_receipt"),
        ({"appAccountToken": None}, "purchase_of_other_account"),
    ],
)
def test_unusable_receipt_is_refused(free_account, signer, claims, expected_code):
    response = submit_receipt(free_account, signer.sign_transaction(free_account.id, **claims))

    assert response.json()["code"] == expected_code
    assert get_plan(free_account) == "free"


def test_forged_receipt_is_refused(free_account):
    response = submit_receipt(free_account, AppStoreSigner().sign_transaction(free_account.id))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")


def test_receipt_of_the_fake_store_is_refused(free_account):
    response = submit_receipt(free_account, f"fake:{free_account.id}:warmlist.pro.monthly")

    assert response.json()["code"] == "invalid_receipt"


def test_receipt_of_another_user_is_refused(free_account, other_account, signer):
    response = submit_receipt(free_account, signer.sign_transaction(other_account.id))

    assert (response.status_code, response.json()["code"]) == (409, "purchase_of_other_account")
    assert get_plan(free_account) == "free"


def test_store_without_configuration_refuses_receipts(free_account):
    response = submit_receipt(free_account, "token", store="play")

    assert response.json()["code"] == "store_not_configured"


def test_refunded_receipt_downgrades_the_account(subscriber, signer):
    submit_receipt(subscriber, signer.sign_transaction(subscriber.id, revocationDate=YESTERDAY))

    assert get_plan(subscriber) == "free"


def test_refund_notification_downgrades_the_account(subscriber, signer, notify):
    notify("REFUND", signer.sign_transaction(subscriber.id, revocationDate=YESTERDAY))

    assert get_plan(subscriber) == "free"


def test_receipt_from_before_a_refund_is_refused(free_account, signer, notify):
    earlier_receipt = signer.sign_transaction(free_account.id, signedDate=YESTERDAY)
    notify("REFUND", signer.sign_transaction(free_account.id, revocationDate=YESTERDAY))

    assert submit_receipt(free_account, earlier_receipt).json()["code"] == "purchase_refunded"
    assert get_plan(free_account) == "free"


def test_refund_of_an_earlier_period_keeps_the_current_one(subscriber, signer, notify):
    notify("DID_RENEW", signer.sign_transaction(subscriber.id, transactionId="2000000002"))

    notify("REFUND", signer.sign_transaction(subscriber.id, revocationDate=YESTERDAY))

    assert get_plan(subscriber) == "pro"


def test_redelivered_notification_changes_nothing(context, free_account, signer, notify):
    notification_id, transaction = uuid4(), signer.sign_transaction(free_account.id)
    notify("SUBSCRIBED", transaction, notification_id=notification_id)
    set_plan(context, free_account, "free")

    response = notify("SUBSCRIBED", transaction, notification_id=notification_id)

    assert (response.status_code, get_plan(free_account)) == (204, "free")


def test_notification_for_an_unknown_account_is_accepted(signer, notify):
    assert notify("DID_RENEW", signer.sign_transaction(uuid4())).status_code == 204


def test_forged_notification_is_refused(client, free_account, signer):
    payload = AppStoreSigner().sign_notification(
        "SUBSCRIBED", signedTransactionInfo=signer.sign_transaction(free_account.id)
    )

    response = client.post("/billing/app-store-notifications", json={"signedPayload": payload})

    assert (response.status_code, get_plan(free_account)) == (422, "free")


@pytest.mark.parametrize(
    ("instant", "expected_plan"), [("2027-02-11T08:59Z", "pro"), ("2027-02-11T09:00Z", "free")]
)
def test_check_downgrades_at_expiry_without_auto_renewal(
    set_time, context, subscriber, notify_renewal_info, instant, expected_plan
):
    notify_renewal_info("DID_CHANGE_RENEWAL_STATUS", autoRenewStatus=0)
    set_time(instant)

    run_job(context, "purchase-check")

    assert get_plan(subscriber) == expected_plan


@pytest.mark.parametrize(
    ("instant", "expected_plan"), [("2027-02-18T08:59Z", "pro"), ("2027-02-18T09:00Z", "free")]
)
def test_check_waits_seven_days_for_a_renewal_notification(
    set_time, context, subscriber, instant, expected_plan
):
    set_time(instant)

    run_job(context, "purchase-check")

    assert get_plan(subscriber) == expected_plan


def test_repeated_receipt_keeps_auto_renewal_off(
    set_time, context, subscriber, signer, notify_renewal_info
):
    notify_renewal_info("DID_CHANGE_RENEWAL_STATUS", autoRenewStatus=0)
    submit_receipt(subscriber, signer.sign_transaction(subscriber.id))
    set_time("2027-02-11T09:00Z")

    run_job(context, "purchase-check")

    assert get_plan(subscriber) == "free"


@pytest.mark.parametrize(
    ("notification_type", "renewal_info", "expected_plan"),
    [
        ("DID_CHANGE_RENEWAL_PREF", {"autoRenewStatus": 1}, "pro"),
        ("DID_FAIL_TO_RENEW", {"autoRenewStatus": 1, "isInBillingRetryPeriod": True}, "free"),
        ("EXPIRED", {"autoRenewStatus": 0, "expirationIntent": 1}, "free"),
    ],
)
def test_notification_after_expiry_downgrades_unless_a_renewal_is_expected(
    set_time, subscriber, notify_renewal_info, notification_type, renewal_info, expected_plan
):
    set_time("2027-02-12T09:00Z")

    notify_renewal_info(notification_type, **renewal_info)

    assert get_plan(subscriber) == expected_plan


def test_refunded_renewal_leaves_no_allowance(set_time, context, subscriber, signer, notify):
    set_time("2027-02-12T09:00Z")
    renewal = {"transactionId": "2000000002", "revocationDate": EXPIRY}
    notify("REFUND", signer.sign_transaction(subscriber.id, **renewal))

    run_job(context, "purchase-check")

    assert get_plan(subscriber) == "free"


def test_renewal_outlasts_the_first_period(set_time, context, subscriber, signer, notify):
    set_time("2027-02-11T01:00Z")
    notify("DID_RENEW", signer.sign_transaction(subscriber.id, transactionId="2000000002"))
    set_time("2027-02-12T09:00Z")

    run_job(context, "purchase-check")

    assert get_plan(subscriber) == "pro"


def test_grace_period_survives_the_expired_receipt(set_time, context, subscriber, signer, notify):
    set_time("2027-02-11T09:05Z")
    grace_period = {"gracePeriodExpiresDate": parse_milliseconds("2027-02-27T09:00Z")}
    notify(
        "DID_FAIL_TO_RENEW",
        signer.sign_transaction(subscriber.id, expiresDate=EXPIRY),
        signedRenewalInfo=signer.sign_claims(grace_period),
    )
    set_time("2027-02-12T09:00Z")

    submit_receipt(subscriber, signer.sign_transaction(subscriber.id, expiresDate=EXPIRY))
    run_job(context, "purchase-check")

    assert get_plan(subscriber) == "pro"


def test_check_keeps_a_plan_set_by_the_operator(set_time, context, subscriber):
    set_time("2027-02-19T09:00Z")
    run_job(context, "purchase-check")
    set_plan(context, subscriber, "pro")

    run_job(context, "purchase-check")

    assert get_plan(subscriber) == "pro"
