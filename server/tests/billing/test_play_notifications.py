"""Play's real-time developer notifications, in the form in which Pub/Sub pushes them."""

import json
from base64 import b64encode
from dataclasses import replace

import pytest
from pydantic import SecretStr

from tests.billing.support import get_plan, set_resubscription, submit_token
from warmlist.billing.verification import Store

SECRET = "s" * 32


@pytest.fixture
def services(services, play_api):
    return replace(services, receipt_verifiers={Store.PLAY: play_api.build_verifier()})


@pytest.fixture(autouse=True)
def notification_secret(settings):
    settings.play_notification_secret = SecretStr(SECRET)


def push_notification(client, secret=SECRET, **fields):
    notification = {"version": "1.0", "packageName": "app.warmlist.test", **fields}
    message = {"data": b64encode(json.dumps(notification).encode()).decode(), "messageId": "1"}
    return client.post(
        "/billing/play-notifications",
        params={"secret": secret},
        json={"message": message, "subscription": "projects/warmlist/subscriptions/play"},
    )


def notify_purchase(client, token, secret=SECRET):
    subscription = {"version": "1.0", "notificationType": 4, "purchaseToken": token}
    return push_notification(client, secret, subscriptionNotification=subscription)


def test_resubscription_is_acknowledged_without_the_app(client, free_account, play_api):
    set_resubscription(play_api, free_account.id)

    notify_purchase(client, "new")

    assert (get_plan(free_account), play_api.is_acknowledged("new")) == ("pro", True)


def test_app_can_submit_a_notified_resubscription(client, free_account, play_api):
    set_resubscription(play_api, free_account.id)
    notify_purchase(client, "new")

    assert submit_token(free_account, "new").status_code == 200


def test_state_comes_from_play_and_not_from_the_notification(client, free_account, play_api):
    play_api.set_subscription("token", free_account.id)
    submit_token(free_account, "token")
    play_api.set_subscription("token", free_account.id, state="EXPIRED")

    notify_purchase(client, "token")

    assert get_plan(free_account) == "free"


def test_pending_purchase_gives_no_plan(client, free_account, play_api):
    play_api.set_subscription("token", free_account.id, state="PENDING")

    notify_purchase(client, "token")

    assert (get_plan(free_account), play_api.is_acknowledged("token")) == ("free", False)


def test_purchase_of_a_deleted_account_is_left_to_be_refunded(client, free_account, play_api):
    set_resubscription(play_api, free_account.id)
    free_account.client.delete("/account")

    response = notify_purchase(client, "new")

    assert (response.status_code, play_api.is_acknowledged("new")) == (204, False)


def test_purchase_without_an_account_is_left_to_be_refunded(client, play_api):
    play_api.set_subscription("token", None)

    response = notify_purchase(client, "token")

    assert (response.status_code, play_api.is_acknowledged("token")) == (204, False)


@pytest.mark.parametrize("failing_call", ["get_error_status", "acknowledge_error_status"])
def test_redelivery_completes_a_push_that_play_failed(client, free_account, play_api, failing_call):
    set_resubscription(play_api, free_account.id)
    setattr(play_api, failing_call, 503)
    assert notify_purchase(client, "new").status_code == 503
    setattr(play_api, failing_call, None)

    notify_purchase(client, "new")

    assert play_api.is_acknowledged("new") is True


def test_unknown_token_is_not_redelivered(client):
    assert notify_purchase(client, "unknown").status_code == 204


def test_console_test_notification_is_accepted(client):
    assert push_notification(client, testNotification={"version": "1.0"}).status_code == 204


@pytest.mark.parametrize("secret", ["", "é" * 32])
def test_wrong_secret_is_refused_before_play_is_called(client, play_api, secret):
    response = notify_purchase(client, "token", secret)

    assert (response.status_code, play_api.issued_token_count) == (401, 0)


def test_every_push_is_refused_without_the_setting(client, settings):
    settings.play_notification_secret = None

    assert notify_purchase(client, "token", secret="").status_code == 401
