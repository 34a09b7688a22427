from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from dev.fixed_draft_generator import FixedDraftGenerator
from tests.drafts.helpers import (
    add_follow_up,
    count_used_drafts,
    create_draft,
    refresh_draft,
    regenerate_draft,
    request_draft,
)
from tests.signals.helpers import create_maya, run_check
from warmlist.drafts.generator import DraftGenerationError, FactKind


class SpyDraftGenerator(FixedDraftGenerator):
    def __init__(self):
        self.requests = []
        self.on_generate = lambda: None

    def generate_draft(self, request):
        self.requests.append(request)
        self.on_generate()
        return super().generate_draft(request)


def raise_generation_error():
    raise DraftGenerationError("no reply")


@pytest.fixture
def generator():
    return SpyDraftGenerator()


@pytest.fixture
def services(services, generator):
    return replace(services, draft_generator=generator)


@pytest.fixture
def account(create_account):
    return create_account(plan="free")


@pytest.fixture
def contact_id(account):
    return create_maya(account)


def test_fourth_draft_of_the_day_is_refused_with_402(account, contact_id):
    responses = [request_draft(account, contact_id) for _ in range(4)]

    assert [response.status_code for response in responses] == [200, 200, 200, 402]
    assert responses[3].json()["details"]["limit"] == "drafts"


def test_twenty_concurrent_requests_give_three_drafts(account, contact_id):
    with ThreadPoolExecutor(20) as pool:
        responses = list(pool.map(lambda _: request_draft(account, contact_id), range(20)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 17
    assert len(account.list_records("drafts")) == 3


def test_concurrent_regenerations_stay_within_the_allowance(account, contact_id):
    drafts = [create_draft(account, contact_id) for _ in range(3)]

    with ThreadPoolExecutor(10) as pool:
        responses = list(pool.map(lambda _: regenerate_draft(account, drafts[0]), range(10)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 7


def test_fourth_regeneration_counts_as_a_new_draft(account, contact_id):
    draft = create_draft(account, contact_id)
    used_counts = []

    for _ in range(5):
        draft = regenerate_draft(account, draft).json()
        used_counts.append(count_used_drafts(account))

    assert used_counts == [1, 1, 1, 2, 2]


def test_form_for_another_channel_is_not_a_regeneration(account, contact_id):
    draft = create_draft(account, contact_id)

    for channel in ("sms", "email", "email", "sms"):
        regenerate_draft(account, draft, channel=channel)

    assert count_used_drafts(account) == 1


def test_regenerating_a_draft_that_the_user_wrote_uses_quota(account, contact_id):
    regenerate_draft(
        account, account.save("drafts", contactId=contact_id, channel="sms", body="Hi")
    )

    assert count_used_drafts(account) == 1


def test_repeated_id_succeeds_at_the_limit(account, contact_id):
    drafts = [create_draft(account, contact_id) for _ in range(3)]

    assert request_draft(account, contact_id, id=drafts[2]["id"]).status_code == 200


def test_failure_is_503_and_uses_no_quota(account, contact_id, generator):
    generator.on_generate = raise_generation_error

    response = request_draft(account, contact_id)

    assert (response.status_code, response.json()["code"]) == (503, "assistant_unavailable")
    assert count_used_drafts(account) == 0


def test_request_over_the_limit_does_not_reach_the_generator(account, contact_id, generator):
    for _ in range(4):
        request_draft(account, contact_id)

    assert len(generator.requests) == 3


def test_user_can_write_while_the_generator_runs(account, contact_id, generator):
    with ThreadPoolExecutor(1) as pool:
        generator.on_generate = lambda: pool.submit(account.create_contact, "Ben").result(20)
        create_draft(account, contact_id)

    assert len(account.list_records("contacts")) == 2


def test_contact_deleted_during_generation_gets_no_draft(account, contact_id, generator):
    generator.on_generate = lambda: account.delete("contacts", contact_id)

    assert request_draft(account, contact_id).status_code == 404
    assert count_used_drafts(account) == 0


def test_locked_signal_does_not_reach_the_generator(account, contact_id, generator):
    account.save("contacts", id=contact_id, title="Director")
    run_check(account)

    create_draft(account, contact_id)

    assert generator.requests[0].content.list_used_facts(FactKind.SIGNAL) == []


def test_changing_purpose_uses_no_draft_and_no_regeneration(account, contact_id):
    draft = create_draft(account, contact_id)

    for purpose in ("thanks", "visit", "referral", "sympathy", "catch_up", None, None, None):
        draft = regenerate_draft(account, draft, purpose=purpose).json()

    assert count_used_drafts(account) == 1


def test_switching_a_fact_is_allowed_at_the_limit(account, contact_id):
    follow_up_id = add_follow_up(account, contact_id, "Send the deck")
    draft = [create_draft(account, contact_id) for _ in range(3)][-1]

    for is_used in (False, True, False, True, False):
        response = regenerate_draft(account, draft, factChoices={follow_up_id: is_used})
        draft = response.json()

    assert response.status_code == 200


def test_rewrite_past_the_limit_is_refused_with_429(account, contact_id):
    draft = create_draft(account, contact_id)

    statuses = [regenerate_draft(account, draft, purpose="thanks").status_code for _ in range(51)]

    assert statuses == [200] * 50 + [429]


def test_draft_covers_nothing_once_one_of_its_forms_is_sent(account, contact_id):
    draft = create_draft(account, contact_id)
    sent_draft = regenerate_draft(account, draft, purpose="thanks").json()
    account.save("drafts", id=sent_draft["id"], sent=True)

    regenerate_draft(account, draft, purpose="visit")

    assert count_used_drafts(account) == 2


def test_both_messages_of_an_introduction_are_one_draft(account, contact_id):
    other_id = account.create_contact("Sam Lee")["id"]
    ask = create_draft(account, contact_id, purpose="introduction", otherContactId=other_id)
    account.save("drafts", id=ask["id"], sent=True)

    assert regenerate_draft(account, ask, introductionStep="connect").status_code == 200
    assert count_used_drafts(account) == 1


def test_message_to_both_on_a_later_day_uses_no_draft(set_time, account, contact_id):
    other_id = account.create_contact("Sam Lee")["id"]
    ask = create_draft(account, contact_id, purpose="introduction", otherContactId=other_id)
    account.save("drafts", id=ask["id"], sent=True)
    set_time("2027-02-02T09:00Z")

    assert regenerate_draft(account, ask, introductionStep="connect").status_code == 200
    assert count_used_drafts(account) == 0


def test_refresh_on_the_same_day_uses_no_draft(account, contact_id):
    draft = create_draft(account, contact_id)
    add_follow_up(account, contact_id, "Send the deck")

    assert refresh_draft(account, draft)["id"] != draft["id"]
    assert count_used_drafts(account) == 1


def test_refresh_on_a_later_day_uses_one_draft_of_that_day(set_time, account, contact_id):
    draft = create_draft(account, contact_id)
    set_time("2027-02-02T09:00Z")

    regenerate_draft(account, refresh_draft(account, draft), purpose="thanks")

    assert count_used_drafts(account) == 1


def test_draft_of_an_earlier_day_is_not_refreshed_at_the_limit(set_time, account, contact_id):
    draft = create_draft(account, contact_id)
    set_time("2027-02-02T09:00Z")
    for _ in range(3):
        create_draft(account, contact_id)

    assert regenerate_draft(account, draft, isRefresh=True).status_code == 402


def test_erased_draft_can_still_be_regenerated_at_no_cost(account, contact_id):
    other_id = account.create_contact("Sam Lee")["id"]
    ask = create_draft(account, contact_id, purpose="introduction", otherContactId=other_id)
    account.delete("contacts", other_id)

    assert regenerate_draft(account, ask).json()["purpose"] == "catch_up"
    assert count_used_drafts(account) == 1
