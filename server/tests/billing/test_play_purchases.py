from dataclasses import replace
from datetime import UTC, datetime

import pytest

from tests.billing.support import get_plan, get_usage
from tests.support.jobs import run_job
from warmlist.billing.verification import Store

pytestmark = pytest.mark.usefixtures("set_time")

TOKEN = "abcdefgh.AO-J1Oz_token"
NEXT_DAY = "2027-01-13T09:00Z"


@pytest.fixture
def services(services, play_api):
    return replace(services, receipt_verifiers={Store.PLAY: play_api.build_verifier()})


def submit_token(account):
    return account.client.post("/billing/receipts", json={"store": "play", "receipt": TOKEN})


@pytest.fixture
def subscriber(free_account, play_api):
    """An account whose purchase expires on 2027-02-11 at 09:00 UTC."""
    play_api.set_subscription(TOKEN, free_account.id)
    assert submit_token(free_account).status_code == 200
    return free_account


@pytest.fixture
def run_check_at(set_time, context):
    def run_check(instant):
        set_time(instant)
        run_job(context, "purchase-check")

    return run_check


def test_active_token_upgrades_the_account(subscriber):
    assert get_plan(subscriber) == "pro"


@pytest.mark.usefixtures("subscriber")
def test_redeemed_purchase_is_acknowledged(play_api):
    assert play_api.is_acknowledged(TOKEN) is True


@pytest.mark.parametrize(
    ("state", "expected_code"), [("EXPIRED", "purchase_expired"), ("PENDING", "purchase_pending")]
)
def test_inactive_token_is_refused(free_account, play_api, state, expected_code):
    play_api.set_subscription(TOKEN, free_account.id, state=state)

    assert submit_token(free_account).json()["code"] == expected_code
    assert get_plan(free_account) == "free"


def test_forged_token_is_refused(free_account):
    assert submit_token(free_account).json()["code"] == "invalid_receipt"


def test_token_of_another_user_is_refused_and_unacknowledged(free_account, other_account, play_api):
    play_api.set_subscription(TOKEN, other_account.id)

    assert submit_token(free_account).json()["code"] == "purchase_of_other_account"
    assert play_api.is_acknowledged(TOKEN) is False


def test_outage_is_reported_as_temporary(free_account, play_api):
    play_api.set_subscription(TOKEN, free_account.id)
    play_api.get_error_status = 503

    response = submit_token(free_account)

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_recheck_repeats_a_failed_acknowledgement(free_account, play_api, run_check_at):
    play_api.set_subscription(TOKEN, free_account.id)
    play_api.acknowledge_error_status = 503
    assert submit_token(free_account).json()["plan"] == "pro"
    play_api.acknowledge_error_status = None

    run_check_at(NEXT_DAY)

    assert play_api.is_acknowledged(TOKEN) is True


def test_recheck_downgrades_after_a_refund(subscriber, play_api, run_check_at):
    play_api.set_subscription(TOKEN, subscriber.id, state="EXPIRED", expires_at=datetime.now(UTC))

    run_check_at(NEXT_DAY)

    assert get_plan(subscriber) == "free"


def test_recheck_downgrades_when_the_token_is_gone(subscriber, play_api, run_check_at):
    play_api.get_error_status = 410

    run_check_at(NEXT_DAY)

    assert get_plan(subscriber) == "free"


def test_recheck_records_a_renewal(subscriber, play_api, run_check_at):
    play_api.set_subscription(TOKEN, subscriber.id, expires_at=datetime(2027, 3, 11, tzinfo=UTC))

    run_check_at("2027-02-11T09:00Z")

    assert get_usage(subscriber)["subscription"]["expiresAt"] == "2027-03-11T00:00:00.000Z"


def test_recheck_upgrades_after_a_payment_recovers(subscriber, play_api, run_check_at):
    play_api.set_subscription(TOKEN, subscriber.id, state="ON_HOLD")
    run_check_at("2027-02-12T09:00Z")
    play_api.set_subscription(TOKEN, subscriber.id)

    run_check_at("2027-02-13T09:00Z")

    assert get_plan(subscriber) == "pro"


@pytest.mark.parametrize(
    ("instant", "expected_plan"), [("2027-02-12T08:59Z", "pro"), ("2027-02-12T09:00Z", "free")]
)
def test_outage_extends_an_expired_purchase_by_a_day(
    subscriber, play_api, run_check_at, instant, expected_plan
):
    play_api.get_error_status = 503

    run_check_at(instant)

    assert get_plan(subscriber) == expected_plan
