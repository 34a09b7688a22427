import re

import pytest

from tests.drafts.samples import (
    SAM,
    build_follow_up,
    build_note,
    generate_body,
    list_used_labels,
    select_content,
)
from warmlist.drafts.generator import DraftPurpose, FactKind


def list_phrases(text, due_in_days=None, owner="user", **fields):
    content = select_content(follow_ups=[build_follow_up(text, due_in_days, owner)], **fields)
    facts = content.list_used_facts(FactKind.OWED, FactKind.AWAITED)
    return [phrase for fact in facts for phrase in fact.phrases]


@pytest.mark.parametrize(
    ("text", "expected_action"),
    [
        ("the Ferris case study + rate card", "send you the Ferris case study and rate card"),
        ("new listings in Oakwood", "send you the new listings in Oakwood"),
        ("I need to send Maya the revised quote by Friday", "send you the revised quote"),
        ("send maya the timeline", "send you the timeline"),
        ("Send over a quote for their kitchen", "send you a quote for your kitchen"),
        ("Send floor plans, EPC, survey", "send you the floor plans, EPC and survey"),
        ("Send the deck, the quote and the NDA", "send you the deck, the quote and the NDA"),
        ("Quote bathroom refit", "send you the quote for the bathroom refit"),
        ("Text her Gary's number", "send you Gary's number"),
        ("Get back to her with the numbers", "send you the numbers"),
        ("Finish and send the proposal", "send you the proposal"),
        ("Send her CV to Acme", "send your CV to Acme"),
        ("Send Bob the deck", "send Bob the deck"),
        ("Get back to her on timing", "get back to you on timing"),
        ("Review her deck", "get back to you on your deck"),
        ("Intro to Sam Lee", "introduce you to Sam Lee"),
        ("Drop off samples", "drop off the samples"),
        ("Come back to fix the dripping tap", "fix the dripping tap"),
        ("She wants the brochure", "send you the brochure"),
        ("Descale her boiler", "descale your boiler"),
        ("NDA + SOW", "send you the NDA and SOW"),
        ("send the nda", "send you the NDA"),
        ("Send competitor analysis", "send you the competitor analysis"),
        ("Prepare cash flow forecast", "prepare the cash flow forecast"),
        ("Send birthday party quote", "send you the birthday party quote"),
        ("Send the signed monthly report", "send you the signed monthly report"),
        ("Send the dumbed-down version of the roadmap", "send you the roadmap"),
        ("Research mortgage rates for her", "get back to you on the mortgage rates"),
        ("Sow the lawn", "sow the lawn"),
        ("Send the early bird pricing", "send you the early bird pricing"),
        ("Talk to my accountant about her lease", "talk to my accountant about your lease"),
        ("Samples to their warehouse", "send the samples to your warehouse"),
        ("Do her tax return", "do your tax return"),
        ("Raise the invoice", "send you the invoice"),
        ("Remove the scaffolding", "remove the scaffolding"),
        ("Double-check figures", "check the figures"),
    ],
)
def test_what_the_user_owes_is_promised_in_its_own_words(text, expected_action):
    assert [phrase.wording for phrase in list_phrases(text)] == [expected_action]


@pytest.mark.parametrize(
    "text",
    [
        "Send the quote, she'll never pay that",
        "Send the quote (he's a cheapskate)",
        "Send quote - add 15% for the hassle",
        "He's a tightwad, send the quote",
        "Send her the bog-standard quote",
        "Send a higher quote",
        "Send the ghastly quote",
        "Send the preposterous quote",
        "Send the half-baked quote",
        "Send the bloated, shameless quote",
        "Send the quote and beat the competitor",
        "Send the quote with inflated day rate",
        "Send the quote to keep her happy",
        "Send the quote before she forgets again",
        "Send quote and push the premium package",
        "Send quote, tyre kicker",
        "Send the quote for her tired old bungalow",
        "SEND QUOTE ASAP BEFORE HE CHANGES HIS MIND",
    ],
)
def test_private_judgement_is_left_out(text):
    assert [phrase.wording for phrase in list_phrases(text)] == ["send you the quote"]


@pytest.mark.parametrize(
    ("text", "expected_key", "slot", "expected_value"),
    [
        ("call back Friday about pricing", "meeting", "wording", "a quick call about pricing"),
        ("Book demo", "meeting", "wording", "a demo"),
        ("Coffee next week", "meeting", "wording", "coffee"),
        ("Chase unpaid invoice", "status", "thing", "the invoice"),
        ("f/u re proposal", "status", "thing", "the proposal"),
        ("Ask about her trip to Japan", "inquiry", "thing", "your trip to Japan"),
        ("Check in after her board meeting", "inquiry", "thing", "your board meeting"),
        ("Check she got the deck", "question", "wording", "whether you got the deck"),
        ("Drinks when back from leave", "meeting", "wording", "drinks"),
        ("Ask if she needs help", "question", "wording", "whether you need help"),
        ("Ask her for a headshot", "request", "wording", "let me have a headshot"),
        ("Invite her to our client dinner", "invitation", "thing", "our client dinner"),
        ("Congratulate her on the award", "congratulations", "thing", "the award"),
        ("Thank her for her time", "thanks", "thing", "your time"),
        ("Remind him about the session", "reminder", "thing", "the session"),
        ("Aerate lawn", "to_do", "wording", "aerate lawn"),
    ],
)
def test_reminder_is_carried_out_by_the_message(text, expected_key, slot, expected_value):
    (phrase,) = list_phrases(text)

    assert (phrase.key, getattr(phrase, slot)) == (expected_key, expected_value)


@pytest.mark.parametrize(
    "text", ["Check in after her surgery", "See if he's actually serious", "Ask about the divorce"]
)
def test_private_reason_to_check_in_is_left_out(text):
    assert [phrase.key for phrase in list_phrases(text, purpose="follow_up")] == ["follow_up"]


@pytest.mark.parametrize(
    "text",
    [
        "Send thank you note",
        "Send flowers",
        "Remember the kids' names",
        "Wish her luck for the marathon",
        "Don't send the pricing",
        "Call her boss about the contract",
        "Raise our rates next time",
        "Find a replacement for her",
        "Ask for a better price",
        "Drop off the eviction letter",
        "Send the fake numbers",
        "Her lease expires",
        "Offer 10% discount if she hesitates",
        "Talk her into the premium package",
        "Give him the bad news",
        "...",
    ],
)
def test_users_own_business_is_left_out(text):
    assert list_phrases(text) == []


@pytest.mark.parametrize(
    ("text", "slot", "expected_value"),
    [
        ("Signed contract", "thing", "the signed contract"),
        ("Feedback on the draft report", "thing", "your feedback on the draft report"),
        ("Overdue invoice 1042", "thing", "invoice 1042"),
        ("Waiting on deposit (always late)", "thing", "the deposit"),
        ("Hear back from her about the proposal", "thing", "the proposal"),
        ("Waiting for Tom to send the deck", "thing", "the deck"),
        ("Waiting for Maya to sign the contract", "wording", "sign the contract"),
        ("She will choose the photos", "wording", "choose the photos"),
        ("Send the contract", "thing", "the contract"),
    ],
)
def test_what_the_contact_owes_is_named(text, slot, expected_value):
    assert [getattr(phrase, slot) for phrase in list_phrases(text, owner="contact")] == [
        expected_value
    ]


@pytest.mark.parametrize(
    ("due_in_days", "expected_key", "expected_deadline"),
    [
        (-1, "late_promise", " shortly"),
        (0, "promise", " today"),
        (1, "promise", " tomorrow"),
        (6, "promise", " by Monday"),
        (60, "promise", " by March 13"),
        (None, "promise", " shortly"),
    ],
)
def test_promise_names_its_date(due_in_days, expected_key, expected_deadline):
    (phrase,) = list_phrases("Send the deck", due_in_days)

    assert (phrase.key, phrase.when) == (expected_key, expected_deadline)


@pytest.mark.parametrize("purpose", sorted(set(DraftPurpose) - {DraftPurpose.SYMPATHY}))
def test_everything_owed_is_named_for_any_purpose_but_sympathy(purpose):
    follow_ups = [build_follow_up("Send the deck", -2), build_follow_up("Order the valve", -1)]

    body = generate_body(purpose=purpose, channel="sms", follow_ups=follow_ups, other_contact=SAM)

    assert re.findall("the deck|the valve", body) == ["the deck", "the valve"]


@pytest.mark.parametrize(("due_in_days", "expected_key"), [(0, "awaited_thing"), (-1, "status")])
def test_contact_is_chased_only_after_their_date(due_in_days, expected_key):
    assert list_phrases("The brief", due_in_days, "contact")[0].key == expected_key


def test_contact_is_not_chased_just_after_a_meeting():
    (phrase,) = list_phrases("The brief", owner="contact", touches=[{"channel": "meeting"}])

    assert phrase.key == "awaited_thing"


@pytest.mark.parametrize("text", ["Chase the invoice", "Call about pricing"])
def test_reminder_due_in_months_is_off(text):
    assert list_phrases(text, 60) == []


def test_nothing_is_chased_in_a_birthday_message():
    follow_ups = [build_follow_up("Chase the invoice"), build_follow_up("Deposit", -1, "contact")]

    assert list_used_labels(follow_ups=follow_ups, signal={"kind": "birthday"}) == ["Birthday"]


def test_birthday_message_announces_no_invoice():
    follow_ups = [build_follow_up("Send the invoice")]

    assert list_used_labels(follow_ups=follow_ups, signal={"kind": "birthday"}) == ["Birthday"]


def test_nothing_is_chased_after_a_bereavement():
    assert list_phrases("Chase the invoice", notes=[build_note("Her father died")]) == []


def test_nothing_is_chased_beside_a_promise_after_a_bereavement():
    follow_ups = [build_follow_up("Send the deck"), build_follow_up("Chase the invoice")]

    labels = list_used_labels(follow_ups=follow_ups, notes=[build_note("Her father died")])

    assert labels == ["Send the deck"]


def test_follow_up_is_offered_but_off_in_a_sympathy_message():
    content = select_content(purpose="sympathy", follow_ups=[build_follow_up("Send the invoice")])

    assert (content.facts[0].label, content.facts[0].is_used) == ("Send the invoice", False)


@pytest.mark.parametrize("purpose", ["thanks", "referral", "visit"])
def test_nothing_is_chased_beside_thanks_or_a_request(purpose):
    assert list_phrases("Invoice 1042", -3, "contact", purpose=purpose) == []


@pytest.mark.parametrize(
    "text", ["Waiting for him to stop dithering", "Waiting for her husband", "Hear back"]
)
def test_wait_that_names_no_thing_gives_a_plain_check_in(text):
    assert [phrase.key for phrase in list_phrases(text, owner="contact")] == ["follow_up"]
