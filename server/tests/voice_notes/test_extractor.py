from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from warmlist.voice_notes.extraction.extractor import RuleBasedExtractor

WEDNESDAY = date(2027, 1, 13)


def extract_items(text, contact_name="Maya Okafor"):
    items = RuleBasedExtractor().extract_items(text, WEDNESDAY, contact_name, "US")
    return [(item.kind, item.text, item.due_date and item.due_date.isoformat()) for item in items]


@pytest.mark.parametrize(
    "text",
    [
        "Good coffee with Maya. Call back Friday about pricing. Their spring rollout starts "
        "March third, budget is approved, and she's training for her first marathon.",
        "good coffee with maya call back friday about pricing their spring rollout starts "
        "march third budget is approved and she's training for her first marathon",
    ],
)
def test_note_gives_all_four_kinds_with_or_without_punctuation(text):
    assert extract_items(text) == [
        ("followup", "Call back about pricing", "2027-01-15"),
        ("date", "Spring rollout starts", "2027-03-03"),
        ("context", "Budget is approved", None),
        ("interest", "Training for her first marathon", None),
    ]


@pytest.mark.parametrize(
    ("text", "expected_text", "expected_date"),
    [
        ("remind me to send maya the deck tomorrow", "Send Maya the deck", "2027-01-14"),
        ("Remind me on Friday to chase the deposit", "Chase the deposit", "2027-01-15"),
        ("sign off needed from him by fri", "Waiting for sign off", "2027-01-15"),
        ("he needs to sign the waiver", "Waiting for him to sign the waiver", None),
        ("call back in a month or so", "Call back", "2027-02-13"),
        ("try fri", "Try", "2027-01-15"),
        ("I owe her the case study", "Send her the case study", None),
        ("I owe him a call about the warranty", "Call him about the warranty", None),
        ("I said I'd introduce him to Lee next week", "Introduce him to Lee", "2027-01-18"),
        ("he'll get back to me in two weeks", "Hear back from him", "2027-01-27"),
        ("She's going to send the brief", "Waiting for her to send the brief", None),
        ("She asked me to recommend a realtor", "Recommend a realtor", None),
        ("Maya wants a quote by Monday", "Send a quote", "2027-01-18"),
        ("Um, so, I need to, uh, recalculate the fee", "Recalculate the fee", None),
        ("Check in early next week", "Check in", "2027-01-18"),
        ("Send the NDA. She needs it by Friday.", "Send the NDA", "2027-01-15"),
        ("Call him Tuesday, no wait, Monday", "Call him", "2027-01-18"),
        ("If I don't hear by Friday, call her", "Call her if I don't hear", "2027-01-15"),
        ("send the deck we discussed", "Send the deck we discussed", None),
        ("Send the deck, pricing and quote", "Send the deck, pricing and quote", None),
        ("Send the notes from Tuesday's call", "Send the notes from Tuesday's call", None),
        ("She wants a quote. Send it tomorrow.", "Send a quote", "2027-01-14"),
        ("I do need to email him on Friday", "Email him", "2027-01-15"),
        ("I've also got to book a table", "Book a table", None),
        ("I should be able to get him the figures by Friday", "Get him the figures", "2027-01-15"),
        ("Wants a demo mid February, I'll set that up", "Set up a demo", "2027-02-15"),
        ("She owes me the data, should have it by Friday", "Waiting for the data", "2027-01-15"),
        ("good chat worth checking in with the cto in q2", "Check in with the CTO", "2027-04-01"),
        ("call black friday about pricing", "Call back about pricing", "2027-01-15"),
        ("they call back friday about pricing", "Call back about pricing", "2027-01-15"),
        (
            "good coffee with my call back friday about pricing",
            "Call back about pricing",
            "2027-01-15",
        ),
        ("Badger him about the deposit on Monday", "Badger him about the deposit", "2027-01-18"),
        (
            "Maya to confirm headcount by Friday",
            "Waiting for Maya to confirm headcount",
            "2027-01-15",
        ),
        ("The permit has to be filed by Friday", "Permit has to be filed", "2027-01-15"),
        ("I haven't sent the receipts yet", "Send the receipts", None),
        ("Told Maya she'd have the draft by the 30th", "Send Maya the draft", "2027-01-30"),
        (
            "The insurance certificate, she needs that by Monday",
            "The insurance certificate",
            "2027-01-18",
        ),
        ("She's resending it tomorrow", "Waiting for her to resend it", "2027-01-14"),
        (
            "Next step with Maya is a site visit. Aiming for Friday.",
            "Set up a site visit",
            "2027-01-15",
        ),
        ("Call her in the morning", "Call her", "2027-01-14"),
    ],
)
def test_commitment_becomes_one_follow_up(text, expected_text, expected_date):
    assert extract_items(text) == [("followup", expected_text, expected_date)]


@pytest.mark.parametrize(
    "text",
    [
        "No need to call her on Friday",
        "She doesn't want a proposal yet",
        "I called her on Monday and sent the deck",
        "I should have called sooner",
        "Call with Maya went well",
        "They want to hire two people and build a data team",
        "I have to say he was impressive",
        "We may go with the second option",
        "He usually works from home on Friday",
        "We need to march on with the project",
        "She left, so there's no need to follow up next week",
        "She wanted me to call her last week and I did",
        "I'd better not call him this week",
        "I need to remember that she's allergic to peanuts",
        "Great chat on Monday",
        "Look forward to working with her",
        "Do I need to send her anything?",
        "I'll leave her alone for now",
        "You have to let her talk",
        "Works Monday to Thursday",
        "She runs in the morning",
        "Good to talk with Maya",
        "Send the deck. Actually, scratch that.",
    ],
)
def test_text_gives_no_follow_up_and_no_date(text):
    assert [item for item in extract_items(text) if item[0] in ("followup", "date")] == []


def test_leading_date_applies_to_each_action_of_its_sentence():
    assert extract_items("Tomorrow I have to send the contract and call her accountant") == [
        ("followup", "Send the contract", "2027-01-14"),
        ("followup", "Call her accountant", "2027-01-14"),
    ]


def test_each_action_of_run_on_speech_keeps_its_own_date():
    assert extract_items("email the deck by thursday update the forecast by monday") == [
        ("followup", "Email the deck", "2027-01-14"),
        ("followup", "Update the forecast", "2027-01-18"),
    ]


def test_back_reference_counts_from_the_previous_event():
    assert extract_items("Her talk is on February 23rd. Wish her luck the day before.") == [
        ("date", "Talk", "2027-02-23"),
        ("followup", "Wish her luck the day before", "2027-02-22"),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "look up whether his LLC can elect s-corp mid year",
        "check whether the grant closes in april",
        "remind her rent goes up in july",
        "ask about her trip in june",
        "retiring in dec",
        "workshop for 30 ppl in nov",
    ],
)
def test_date_of_a_topic_or_a_circumstance_dates_nothing(text):
    assert [due_date for _, _, due_date in extract_items(text)] == [None]


def test_follow_up_after_another_has_no_date_of_its_own():
    assert extract_items("file it by friday, mail her copies after") == [
        ("followup", "File it", "2027-01-15"),
        ("followup", "Mail her copies after", None),
    ]


@pytest.mark.parametrize("text", ["Invoice 1042 overdue", "Will review done", "Quote accepted"])
def test_noun_with_its_status_is_context(text):
    assert extract_items(text) == [("context", text, None)]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("need her statements, she'll send fri", "Waiting for her to send her statements"),
        ("draft the lease, send it to Jack by fri", "Draft the lease and send it to Jack"),
        ("Wants a quote. Get that to him by Friday.", "Send a quote to him"),
        ("audit report -> him by fri", "Send audit report to him"),
    ],
)
def test_thing_and_its_delivery_are_one_follow_up(text, expected_text):
    assert extract_items(text) == [("followup", expected_text, "2027-01-15")]


def test_lone_deadline_dates_the_follow_up_before_a_remark():
    assert extract_items("redo the estimate, he changed the cabinets. by sunday") == [
        ("followup", "Redo the estimate", "2027-01-17"),
        ("context", "He changed the cabinets", None),
    ]


def test_day_of_the_month_said_on_that_day_is_next_month():
    assert extract_items("remind him on the 13th") == [("followup", "Remind him", "2027-02-13")]


def test_repeated_sentence_gives_one_item():
    assert extract_items("Send the deck. Send the deck.") == [("followup", "Send the deck", None)]


def test_contact_name_is_not_read_as_a_pattern():
    assert extract_items("She loves sailing", "(\\1[") == [("interest", "Loves sailing", None)]


@settings(deadline=None)
@given(st.text(max_size=200), st.text(min_size=1, max_size=20))
def test_any_text_gives_items_that_fit_a_record(text, contact_name):
    items = extract_items(f"remind me to call {text}", contact_name)

    assert all(1 <= len(item_text) <= 500 for _, item_text, _ in items)
