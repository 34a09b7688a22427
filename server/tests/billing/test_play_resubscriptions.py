"""Purchases made in the Play Store, which carry no `externalAccountIdentifiers`."""

from dataclasses import replace

import pytest

from tests.billing.support import get_plan, set_resubscription, submit_token
from warmlist.billing.verification import Store

pytestmark = pytest.mark.usefixtures("set_time")


@pytest.fixture
def services(services, play_api):
    return replace(services, receipt_verifiers={Store.PLAY: play_api.build_verifier()})


def test_resubscription_upgrades_the_expired_account(free_account, play_api):
    set_resubscription(play_api, free_account.id)

    submit_token(free_account, "new")

    assert get_plan(free_account) == "pro"
    assert play_api.is_acknowledged("new") is True


def test_resubscription_is_accepted_again_after_its_acknowledgement(free_account, play_api):
    set_resubscription(play_api, free_account.id)
    submit_token(free_account, "new")

    assert submit_token(free_account, "new").status_code == 200


def test_acknowledged_resubscription_is_refused_for_another_account(
    free_account, other_account, play_api
):
    set_resubscription(play_api, free_account.id)
    submit_token(free_account, "new")

    assert submit_token(other_account, "new").json()["code"] == "purchase_of_other_account"


def test_resubscription_of_another_account_is_refused(free_account, other_account, play_api):
    set_resubscription(play_api, other_account.id)

    assert submit_token(free_account, "new").json()["code"] == "purchase_of_other_account"


@pytest.mark.parametrize(
    "reference",
    [{"linkedPurchaseToken": "old"}, {"outOfAppPurchaseContext": {"expiredPurchaseToken": "old"}}],
)
def test_recorded_token_names_the_account_after_play_forgets_it(free_account, play_api, reference):
    play_api.set_subscription("old", free_account.id)
    submit_token(free_account, "old")
    del play_api.subscriptions["old"]
    play_api.set_subscription("new", None, **reference)

    assert submit_token(free_account, "new").status_code == 200


def test_linked_tokens_are_followed_to_the_account(free_account, play_api):
    play_api.set_subscription("first", free_account.id, state="EXPIRED")
    play_api.set_subscription("second", None, state="EXPIRED", linkedPurchaseToken="first")
    play_api.set_subscription("new", None, linkedPurchaseToken="second")

    assert submit_token(free_account, "new").status_code == 200


def test_cycle_of_linked_tokens_names_no_account(free_account, play_api):
    play_api.set_subscription("new", None, linkedPurchaseToken="new")

    assert submit_token(free_account, "new").json()["code"] == "purchase_of_other_account"
