from datetime import date

import pytest

from tests.drafts.samples import TODAY, build_note, build_signal, generate_draft
from warmlist.drafts.assistant.follow_ups import find_follow_up
from warmlist.drafts.generator import FollowUpFact, TouchFact
from warmlist.signals.events import SignalKind


def find_item(text, due_date=None):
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
        ("Thank her for her time", "favor", "your time"),
        ("Dig out the starter plan and get it over to her", "item", "the starter plan"),
        ("Send three quotes", "item", "the quotes"),
        ("Text her Gary's number", "item", "Gary's number"),
        ("Forward the article on sneaky onboarding", "item", "the article"),
        ("Drop off samples", "item", "the samples"),
        ("Return her ladder", "item", "your ladder"),
        ("Let her know about the start date", "subject", "the start date"),
        ("Look into the reporting issue", "subject", "the reporting issue"),
        ("Waiting for Maya to sign the contract", "task", "sign the contract"),
        ("Waiting on her bank statements", "subject", "your bank statements"),
        ("Hear back from her about the proposal", "subject", "the proposal"),
        ("Ask her for a headshot", "task", "send me a headshot"),
        ("Get her feedback on the prototype", "task", "send me your feedback on the prototype"),
        ("Ask if she needs help with the migration", "subject", "the migration"),
        ("Check whether she got the samples", "item", "the samples"),
        ("Meet to go over the plans", "meeting", "a meeting to go over the plans"),
        ("Walk her through the new dashboard", "subject", "the new dashboard"),
        ("Reschedule lunch", "meeting", "our lunch"),
        ("Play golf with her", "meeting", "a round of golf"),
        ("Wish her luck for the marathon", "event", "the marathon"),
    ],
)
def test_follow_up_is_rephrased_for_the_contact(text, slot, expected_value):
    assert find_item(text).slots[slot] == expected_value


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
        "Forward her resume",
        "Get her number",
        "Find a replacement for her",
        "Ask for a better price",
        "Waiting for Tom to send the deck",
        "Reschedule the dentist",
        "Drop off the eviction letter",
        "Let her know about the reshuffle",
        "Send the fake numbers",
        "...",
    ],
)
def test_follow_up_that_is_private_is_omitted(text):
    assert find_item(text) is None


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
    item = find_item("Send the deck", due_date)

    assert (item.phrase_keys[1], item.slots.get("deadline")) == (
        expected_key,
        expected_deadline,
    )


def test_follow_up_due_in_months_is_not_a_reason_to_write():
    assert find_item("Send the deck", date(2027, 4, 1)) is None


def test_awaited_action_is_omitted_on_the_day_that_they_named():
    assert find_item("Waiting for her to send the brief", TODAY) is None


def test_awaited_action_is_included_after_the_day_that_they_named():
    item = find_item("Waiting for her to send the brief", date(2027, 1, 11))

    assert item.phrase_keys == ("awaited_task",)


def test_awaited_action_is_omitted_just_after_a_meeting():
    draft = generate_draft(
        follow_ups=(FollowUpFact("Waiting for her to send the brief"),),
        last_touch=TouchFact("meeting", TODAY),
    )

    assert draft.based_on == ("Meeting today",)


def test_awaited_action_is_omitted_in_a_birthday_message():
    draft = generate_draft(
        follow_ups=(FollowUpFact("Chase the invoice"),), signal=build_signal(SignalKind.BIRTHDAY)
    )

    assert draft.based_on == ("Birthday",)


def test_awaited_action_is_omitted_after_a_bereavement():
    draft = generate_draft(
        follow_ups=(FollowUpFact("Chase the invoice"),), notes=(build_note("Her father died"),)
    )

    assert draft.based_on == ()


def test_good_luck_is_not_wished_after_its_due_date():
    assert find_item("Wish her luck for the marathon", date(2027, 1, 11)) is None
