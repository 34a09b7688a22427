from datetime import date

import pytest

from tests.drafts.samples import TODAY
from warmlist.drafts.assistant.follow_ups import find_follow_up
from warmlist.drafts.generator import FollowUpFact


def find_remark(text, due_date=None):
    return find_follow_up([FollowUpFact(text, due_date)], "Maya Okafor", TODAY)


@pytest.mark.parametrize(
    ("text", "slot", "expected_value"),
    [
        ("call back Friday about pricing", "call", "a call about pricing"),
        ("Call about her attitude", "call", "a call"),
        ("Send proposal", "item", "the proposal"),
        ("I need to send Maya the revised quote by Friday", "item", "the revised quote"),
        ("Send her the Henderson case study", "item", "the Henderson case study"),
        ("Send her the bog-standard deck", "item", "the deck"),
        ("Send over a quote for their kitchen", "item", "the quote for your kitchen"),
        ("Share the q3 report with her", "item", "the Q3 report"),
        ("Send notes and slides", "pronoun", "them"),
        ("Send the quote, she'll never pay that", "item", "the quote"),
        ("Send her the podcast episode we discussed", "item", "the podcast episode"),
        ("Get back to her with the numbers", "item", "the numbers"),
        ("Get back to her on timing", "subject", "timing"),
        ("Invite her to our client dinner", "event", "our client dinner"),
        ("Invite her to lunch", "meeting", "lunch"),
        ("Congratulate her on the award", "name", "award"),
        ("Review her deck", "item", "your deck"),
        ("Chase unpaid invoice", "subject", "the invoice"),
        ("Follow up on the proposal", "subject", "the proposal"),
        ("Ask about her trip to Japan", "place", "Japan"),
        ("Ask how the marathon went", "event", "the marathon"),
        ("Introduce her to Sam Lee", "person", "Sam Lee"),
        ("Book demo", "meeting", "a demo"),
        ("Coffee next week", "meeting", "coffee"),
        ("Invite to the spring workshop", "event", "the spring workshop"),
        ("Thank her for the referral", "favor", "the referral"),
    ],
)
def test_follow_up_is_rephrased_for_the_contact(text, slot, expected_value):
    assert find_remark(text).slots[slot] == expected_value


@pytest.mark.parametrize(
    "text",
    [
        "Send the deck to Bob",
        "Send Bob the deck",
        "Send thank you note",
        "Send flowers",
        "Send the quote only if she signs",
        "Don't send the pricing",
        "Call her boss about the contract",
        "Call Tom about pricing",
        "Check her references",
        "Check in after her surgery",
        "Get intro to their CFO",
        "Raise our rates next time",
        "Board meeting",
        "She will send the contract",
        "...",
    ],
)
def test_follow_up_that_is_not_for_the_contacts_eyes_is_left_out(text):
    assert find_remark(text) is None


@pytest.mark.parametrize(
    ("due_date", "expected_key", "expected_deadline"),
    [
        (date(2027, 1, 11), "delivery_late", None),
        (date(2027, 1, 12), "delivery_deadline", "today"),
        (date(2027, 1, 13), "delivery_deadline", "by tomorrow"),
        (date(2027, 1, 18), "delivery_deadline", "by Monday"),
        (date(2027, 1, 19), "delivery_soon", None),
        (None, "delivery_soon", None),
    ],
)
def test_deadline_is_named_only_within_the_coming_week(due_date, expected_key, expected_deadline):
    remark = find_remark("Send the deck", due_date)

    assert (remark.phrase_keys[1], remark.slots.get("deadline")) == (
        expected_key,
        expected_deadline,
    )


def test_follow_up_due_in_months_is_not_a_reason_to_write():
    assert find_remark("Send the deck", date(2027, 4, 1)) is None
