"""Purposes, fact choices, introductions and refreshing, through the API."""

import re
from collections import Counter

import pytest

from tests.drafts.helpers import (
    add_follow_up,
    create_draft,
    refresh_draft,
    regenerate_draft,
    request_draft,
)
from tests.drafts.samples import FORMAL_SAMPLE
from tests.signals.helpers import promote_maya
from tests.support.accounts import format_days_ago
from tests.support.database_dump import find_in_dump


@pytest.fixture
def contact_id(account):
    return account.create_contact()["id"]


@pytest.fixture
def sam_id(account):
    return account.create_contact("Sam Quillon")["id"]


@pytest.fixture
def introduction(account, contact_id, sam_id):
    return create_draft(account, contact_id, purpose="introduction", otherContactId=sam_id)


def test_owed_follow_up_is_a_used_fact_and_a_promise(account, contact_id):
    follow_up_id = add_follow_up(account, contact_id, "Send the deck")

    draft = create_draft(account, contact_id)

    expected_fact = {"id": follow_up_id, "kind": "owed", "label": "Send the deck", "isUsed": True}
    assert draft["facts"] == [expected_fact]
    assert (draft["followUpId"], draft["isPromise"]) == (follow_up_id, True)


def test_fact_that_is_switched_off_stays_off_for_another_purpose(account, contact_id):
    follow_up_id = add_follow_up(account, contact_id, "Send the deck")
    draft = create_draft(account, contact_id, factChoices={follow_up_id: False})

    draft = regenerate_draft(account, draft, purpose="visit").json()

    assert "deck" not in draft["body"]
    assert (draft["followUpId"], draft["facts"][0]["isUsed"]) == (None, False)


def test_switching_a_fact_keeps_the_other_sentences(account, contact_id):
    follow_up_id = add_follow_up(account, contact_id, "Send the deck")
    draft = create_draft(account, contact_id, purpose="referral")

    adjusted = regenerate_draft(account, draft, factChoices={follow_up_id: False}).json()

    paragraphs = [text for text in draft["body"].split("\n\n") if "deck" not in text]
    assert (adjusted["subject"], adjusted["body"].split("\n\n")) == (draft["subject"], paragraphs)


@pytest.mark.parametrize(("age_days", "expected_is_used"), [(3, False), (1, True)])
def test_cancellation_is_compared_with_the_offline_creation_time(
    account, contact_id, age_days, expected_is_used
):
    account.log_touch(contact_id, days_ago=2, note="Project cancelled")
    add_follow_up(account, contact_id, "Send the deck", createdAt=format_days_ago(age_days))

    assert create_draft(account, contact_id)["facts"][0]["isUsed"] is expected_is_used


def test_regeneration_keeps_the_purpose(account, contact_id):
    draft = create_draft(account, contact_id, purpose="referral")

    assert regenerate_draft(account, draft).json()["purpose"] == "referral"


def test_signal_keeps_its_opener_for_another_purpose(account):
    signal = promote_maya(account)
    draft = create_draft(account, signal["contactId"], signalId=signal["id"])

    draft = regenerate_draft(account, draft, signalId=signal["id"], purpose="visit").json()

    assert signal["opener"] in draft["body"]


@pytest.mark.parametrize(
    ("text", "is_expected_promise"),
    [
        ("Return her book", True),
        ("Introduce her to Sam", True),
        ("Send the deck", False),
        ("Get back to her on pricing", False),
        ("Follow up about the quote", False),
        ("Send flowers", False),
    ],
)
def test_requested_action_is_a_promise_if_no_message_performs_it(
    account, contact_id, text, is_expected_promise
):
    follow_up_id = add_follow_up(account, contact_id, text, dueDate="2027-09-01")

    draft = create_draft(account, contact_id, followUpId=follow_up_id)

    assert (draft["followUpId"], draft["isPromise"]) == (follow_up_id, is_expected_promise)


def test_requested_delivery_is_a_cover_note(account, contact_id):
    follow_up_id = add_follow_up(account, contact_id, "Send the quote", dueDate="2027-01-11")

    body = create_draft(account, contact_id, followUpId=follow_up_id)["body"]

    assert re.search(r"(sending|to send) (you|over) the quote\.", body)


def test_requested_follow_up_excludes_an_unanswered_signal(account):
    contact_id = promote_maya(account)["contactId"]
    follow_up_id = add_follow_up(account, contact_id, "Follow up about the quote")

    assert create_draft(account, contact_id, followUpId=follow_up_id)["signalId"] is None


def test_follow_up_of_another_contact_is_not_found(account, contact_id, sam_id):
    follow_up_id = add_follow_up(account, sam_id, "Send the deck")

    assert request_draft(account, contact_id, followUpId=follow_up_id).status_code == 404


def test_introduction_goes_on_to_the_message_to_both(account, introduction, sam_id):
    draft = regenerate_draft(account, introduction, introductionStep="connect").json()

    assert introduction["introductionStep"] == "ask"
    assert draft["otherContactId"] == sam_id
    assert draft["body"].startswith("Hi Maya and Sam,")


def test_second_contact_is_dropped_with_the_purpose(account, introduction):
    draft = regenerate_draft(account, introduction, purpose="thanks").json()

    assert (draft["otherContactId"], draft["introductionStep"]) == (None, None)


def test_introduction_needs_another_contact(account, contact_id):
    responses = [
        request_draft(account, contact_id, purpose="introduction", otherContactId=other_id)
        for other_id in (None, contact_id)
    ]

    assert [list(item.json()["details"]["fields"]) for item in responses] == [
        ["otherContactId"]
    ] * 2


def test_other_users_contact_cannot_be_introduced(account, other_account, contact_id):
    other_id = other_account.create_contact()["id"]

    response = request_draft(account, contact_id, purpose="introduction", otherContactId=other_id)

    assert response.status_code == 404


@pytest.mark.usefixtures("introduction")
def test_deleted_contact_leaves_no_name_in_an_introduction(database_url, account, sam_id):
    account.delete("contacts", sam_id)

    assert find_in_dump(database_url, ["Quillon"]) == []


def test_introduction_follows_a_merge_of_the_second_contact(account, introduction, sam_id):
    target = account.create_contact("Samuel Quillon")

    account.client.post(f"/contacts/{sam_id}/merge", json={"targetContactId": target["id"]})

    assert account.get_record("drafts", introduction["id"])["otherContactId"] == target["id"]


def test_current_draft_is_returned_by_a_refresh(account, contact_id):
    draft = create_draft(account, contact_id)

    assert refresh_draft(account, draft) == draft


def test_regeneration_after_a_change_of_channel_has_other_wording(account, contact_id):
    sms_draft = create_draft(account, contact_id, channel="sms", purpose="thanks")
    email_draft = regenerate_draft(account, sms_draft, channel="email").json()

    response = regenerate_draft(account, email_draft, channel="sms", isRegeneration=True)

    assert response.json()["body"] != sms_draft["body"]


def test_refresh_three_weeks_later_drops_what_has_passed(set_time, account, contact_id):
    account.log_touch(contact_id, days_ago=1, channel="call")
    follow_up_id = add_follow_up(account, contact_id, "Send the deck", dueDate="2027-01-13")
    draft = create_draft(account, contact_id)
    set_time("2027-02-02T09:00Z")
    account.save("followUps", id=follow_up_id, done=True)

    refreshed = refresh_draft(account, draft)

    pattern = "yesterday|deck|tomorrow"
    assert re.findall(pattern, draft["body"]) == ["yesterday", "deck", "tomorrow"]
    assert (refreshed["purpose"], re.findall(pattern, refreshed["body"])) == ("catch_up", [])


def test_refresh_updates_the_time_of_day_in_the_greeting(set_time, account, contact_id):
    (user,) = account.list_records("users")
    account.save("users", id=user["id"], voiceSample="Good morning Sam,\nAll done.")
    draft = create_draft(account, contact_id)
    set_time("2027-01-12T15:00Z")

    assert refresh_draft(account, draft)["body"].startswith("Good afternoon Maya,")


def test_refresh_uses_a_new_tone_sample(account, contact_id):
    draft = create_draft(account, contact_id)
    (user,) = account.list_records("users")
    account.save("users", id=user["id"], voiceSample=FORMAL_SAMPLE)

    assert refresh_draft(account, draft)["body"].startswith("Dear Maya,")


def test_24_contacts_share_no_subject_or_sentence_more_than_5_times(account):
    contact_ids = [
        account.create_contact(f"Ann{letter} Lee")["id"] for letter in "abcdefghijklmnopqrstuvwx"
    ]

    drafts = [create_draft(account, contact_id) for contact_id in contact_ids]

    counts = Counter(draft["subject"] for draft in drafts)
    for draft in drafts:
        counts.update(re.split(r"(?<=[.!?])\s+", " ".join(draft["body"].split("\n\n")[1:-1])))
    assert max(counts.values()) <= 5
