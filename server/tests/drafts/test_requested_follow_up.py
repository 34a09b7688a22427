import re
from uuid import uuid4

import pytest

from tests.drafts.helpers import create_draft, request_draft
from tests.signals.helpers import promote_maya


def add_follow_up(account, contact_id, text, **fields):
    follow_up_id = str(uuid4())
    account.save("followUps", id=follow_up_id, contactId=contact_id, text=text, **fields)
    return follow_up_id


@pytest.fixture
def contact_id(account):
    return account.create_contact()["id"]


def test_draft_names_the_follow_up_that_the_assistant_chose(account, contact_id):
    follow_up_id = add_follow_up(account, contact_id, "Follow up about the quote")

    assert create_draft(account, contact_id)["followUpId"] == follow_up_id


def test_unrequested_delivery_is_a_promise(account, contact_id):
    add_follow_up(account, contact_id, "Send the deck")

    assert create_draft(account, contact_id)["isPromise"] is True


@pytest.mark.parametrize(
    ("text", "is_expected_promise"),
    [
        ("Return her book", True),
        ("Drop off the samples", True),
        ("Introduce her to Sam", True),
        ("Send the deck", False),
        ("Follow up about the quote", False),
    ],
)
def test_requested_action_is_a_promise_if_no_message_performs_it(
    account, contact_id, text, is_expected_promise
):
    follow_up_id = add_follow_up(account, contact_id, text)

    draft = create_draft(account, contact_id, followUpId=follow_up_id)

    assert draft["isPromise"] is is_expected_promise


@pytest.mark.parametrize(
    ("text", "expected_pattern"),
    [
        ("Send the quote", r"send.* the quote"),
        ("Look over her proposal", r"(back to you|thoughts) .*your proposal"),
        ("Get back to her on pricing", r"(back to you|answer) .*pricing"),
        ("Get back to her", r"back to you|answer|reply"),
    ],
)
def test_requested_follow_up_is_performed_and_not_promised(
    account, contact_id, text, expected_pattern
):
    follow_up_id = add_follow_up(account, contact_id, text, dueDate="2027-01-11")

    body = create_draft(account, contact_id, followUpId=follow_up_id)["body"]

    assert re.search(expected_pattern, body)
    assert not re.search(r"\b(owe|still|forgotten|soon|shortly|attached)\b", body)


def test_draft_names_no_follow_up_that_it_does_not_mention(account, contact_id):
    add_follow_up(account, contact_id, "Follow up about the quote", dueDate="2027-09-01")

    assert create_draft(account, contact_id)["followUpId"] is None


def test_requested_follow_up_is_used_whatever_its_date(account, contact_id):
    add_follow_up(account, contact_id, "Call about pricing", dueDate="2027-01-13")
    follow_up_id = add_follow_up(account, contact_id, "Send the deck", dueDate="2027-09-01")

    draft = create_draft(account, contact_id, followUpId=follow_up_id)

    assert (draft["followUpId"], draft["basedOn"]) == (follow_up_id, ["Deck follow-up"])


def test_requested_follow_up_excludes_an_unanswered_signal(account):
    contact_id = promote_maya(account)["contactId"]
    follow_up_id = add_follow_up(account, contact_id, "Follow up about the quote")

    assert create_draft(account, contact_id, followUpId=follow_up_id)["signalId"] is None


@pytest.mark.parametrize("text", ["Send the contract", "Waiting for her to send the contract"])
def test_follow_up_that_the_contact_owns_is_asked_for(account, contact_id, text):
    follow_up_id = add_follow_up(account, contact_id, text, owner="contact")

    body = create_draft(account, contact_id, followUpId=follow_up_id)["body"]

    assert "send the contract" in body
    assert "I'll send" not in body


def test_follow_up_of_another_contact_is_not_found(account, contact_id):
    other_id = add_follow_up(account, account.create_contact("Sam Reyes")["id"], "Send the deck")

    assert request_draft(account, contact_id, followUpId=other_id).status_code == 404
